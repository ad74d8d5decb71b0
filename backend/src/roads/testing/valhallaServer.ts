import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { mockServer, type MockServer } from './mockServer';
import { valhallaConfig } from './valhallaConfig';

const METHODS = {
  '/locate': 'locate',
  '/route': 'route',
  '/sources_to_targets': 'matrix',
} as const;

/** Runs Valhalla's own build programs, which its package has for Linux and Apple silicon. */
export async function buildValhallaTiles(
  extractPath: string,
  dir: string
): Promise<void> {
  const entry = createRequire(import.meta.url).resolve(
    '@valhallajs/valhallajs'
  );
  const config = JSON.stringify(valhallaConfig(resolve(dir)));
  await mkdir(dir, { recursive: true });
  for (const program of ['valhalla_build_admins', 'valhalla_build_tiles'])
    await promisify(execFile)(
      join(dirname(entry), process.platform, process.arch, program),
      ['--inline-config', config, resolve(extractPath)],
      { cwd: dir }
    );
}

/** Valhalla itself, behind the paths and the error body of its HTTP service. */
export async function valhallaServer(
  dir: string,
  { maxPairs = 2500, allowsExclusions = true } = {}
): Promise<MockServer> {
  const { Actor } = await import('@valhallajs/valhallajs');
  const config = valhallaConfig(dir);
  const limits = {
    ...(config.service_limits.auto as object),
    max_matrix_location_pairs: maxPairs,
  };
  Object.assign(config.service_limits, {
    auto: limits,
    truck: limits,
    allow_hard_exclusions: allowsExclusions,
  });
  const actor = new Actor(config);
  return mockServer(async ({ pathname }, body) => {
    try {
      return [
        200,
        await actor[METHODS[pathname as keyof typeof METHODS]](
          JSON.parse(body)
        ),
      ];
    } catch (error) {
      const { code, message } = error as Error & { code: number };
      return [
        400,
        {
          error_code: code,
          error: message,
          status_code: 400,
          status: 'Bad Request',
        },
      ];
    }
  });
}
