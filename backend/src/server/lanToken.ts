import { randomBytes } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SetupError } from '../common';

const TOKEN = /^[\w-]{22,200}$/;

export interface LanToken {
  token: string;
  tokenPath: string;
}

/** The token in `configDir`, made on first use and kept so that phones stay paired. */
export async function lanToken(configDir: string): Promise<LanToken> {
  const path = join(configDir, 'token');
  const fresh = randomBytes(24).toString('base64url');
  await mkdir(configDir, { recursive: true, mode: 0o700 })
    .then(() => writeFile(path, `${fresh}\n`, { flag: 'wx', mode: 0o600 }))
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST')
        throw new SetupError(
          `The token cannot be kept: ${error.message}. Name another folder in ROUTE_OPTIMIZER_CONFIG.`
        );
    });
  const token = (await readFile(path, 'utf8')).trim();
  if (!TOKEN.test(token)) {
    throw new SetupError(
      `${path} must hold 22 to 200 letters, digits, "-" or "_". Delete it to get a new token.`
    );
  }
  return { token, tokenPath: path };
}
