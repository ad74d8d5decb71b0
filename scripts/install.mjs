// Installs the workspace when the lockfile has changed. Plain JavaScript: it runs before any tool exists.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const root = new URL('..', import.meta.url);
const read = (path) => readFileSync(new URL(path, root), 'utf8');
const INSTALLED_LOCKFILE = 'node_modules/.pnpm/lock.yaml';

if (
  !existsSync(new URL(INSTALLED_LOCKFILE, root)) ||
  read(INSTALLED_LOCKFILE) !== read('pnpm-lock.yaml')
) {
  const { packageManager } = JSON.parse(read('package.json'));
  // Progress goes to stderr, since callers pipe stdout.
  const { status } = spawnSync(
    `npx --yes ${packageManager} install --frozen-lockfile`,
    {
      cwd: root,
      shell: true,
      stdio: ['ignore', 2, 2],
    }
  );
  process.exit(status ?? 1);
}
