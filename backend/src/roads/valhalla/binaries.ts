import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { SetupError } from '../../common';

const PLATFORMS = ['linux/x64', 'linux/arm64', 'darwin/arm64'];

export function programPath(
  name: string,
  platform = `${process.platform}/${process.arch}`
): string {
  if (!PLATFORMS.includes(platform)) {
    throw new SetupError(
      `Valhalla has no build for ${platform}, only for ${PLATFORMS.join(', ')}. Use WSL on Windows, or name a remote Valhalla server.`
    );
  }
  const entry = createRequire(import.meta.url).resolve(
    '@valhallajs/valhallajs'
  );
  return join(dirname(entry), platform, name);
}
