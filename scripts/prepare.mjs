// npm builds a package from a git URL through "prepare" alone, but also runs it on every install in
// a checkout. Only in the first case was the install started from some other folder.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { relative } from 'node:path';

const startedFrom = realpathSync(process.env.INIT_CWD ?? '.');
if (relative(process.cwd(), startedFrom).startsWith('..')) {
  const { status } = spawnSync('npm run prepack', {
    shell: true,
    stdio: 'inherit',
  });
  process.exit(status ?? 1);
}
