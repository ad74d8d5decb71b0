import {
  execFile,
  spawn,
  type ChildProcess,
  type StdioOptions,
} from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { build } from 'esbuild';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const WEB_DIR = join(ROOT, 'frontend/dist');
/** By itself Metro uses only one of two cores. */
const WORKERS = Math.min(availableParallelism(), 6);
/** Babel's trees die young, and a larger nursery spares most of their collection. */
export const LARGE_NURSERY = {
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`,
};

/** Runs Expo's command with only the given public settings, since those end up in the bundle. */
export function runExpo(
  args: string[],
  options: { stdio: StdioOptions; env?: NodeJS.ProcessEnv }
): ChildProcess {
  const frontend = join(ROOT, 'frontend');
  const expo = createRequire(join(frontend, 'package.json')).resolve(
    'expo/bin/cli'
  );
  const inherited = Object.entries(process.env).filter(
    ([name]) => !name.startsWith('EXPO_PUBLIC_')
  );
  const env = {
    ...Object.fromEntries(inherited),
    // Offline, Expo counts as signed out, which Expo Go on an iPhone refuses.
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...options.env,
  };
  return spawn(process.execPath, [expo, ...args], {
    ...options,
    cwd: frontend,
    env,
  });
}

function pathsIn(folder: string, recursive: boolean): string[] {
  return readdirSync(join(ROOT, folder), { recursive, encoding: 'utf8' }).map(
    (path) => join(ROOT, folder, path)
  );
}

function isBrowserBuildCurrent(): boolean {
  const page = join(WEB_DIR, 'index.html');
  if (!existsSync(page)) return false;
  const builtAt = statSync(page).mtimeMs;
  return [
    join(ROOT, 'pnpm-lock.yaml'),
    ...pathsIn('frontend', false).filter((path) => statSync(path).isFile()),
    ...pathsIn('frontend/src', true),
    ...pathsIn('core/src', true),
  ].every((path) => statSync(path).mtimeMs <= builtAt);
}

/** One pass of esbuild takes a second, where Metro's minifier takes a third of the export. */
async function minifyScripts(): Promise<void> {
  const folder = join(WEB_DIR, '_expo/static/js/web');
  await build({
    entryPoints: readdirSync(folder).map((name) => join(folder, name)),
    outdir: folder,
    allowOverwrite: true,
    minify: true,
    target: 'es2022',
    // The app's strict tsconfig would put every library in strict mode.
    tsconfigRaw: {},
    logLevel: 'error',
  });
}

/** Exports the app to WEB_DIR if a source file is newer than what is there. */
export async function updateBrowserBuild(signal?: AbortSignal): Promise<void> {
  if (isBrowserBuildCurrent()) return;
  process.stderr.write(
    'Building the app for the browser. The first time takes a minute or two.\n'
  );
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'frontend/scripts/buildMap.ts'],
    { cwd: ROOT, signal }
  );
  // All on stderr, since npm pack's own answer is on stdout.
  const expo = runExpo(
    ['export', '--platform=web', '--no-minify', `--max-workers=${WORKERS}`],
    { stdio: ['ignore', 2, 2], env: LARGE_NURSERY }
  );
  process.once('exit', () => expo.kill());
  const [code] = await once(expo, 'exit', { signal });
  if (code !== 0) throw new Error('The browser build failed.');
  await minifyScripts();
}
