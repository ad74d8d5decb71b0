// Fills dist/, which is all that the npm package holds: the command, its threads and the browser build.
import {
  cpSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { build, type Metafile } from 'esbuild';
import backend from '../backend/package.json';
import root from '../package.json';
import { ROOT, updateBrowserBuild, WEB_DIR } from './browserBuild';

const DIST = join(ROOT, 'dist');

/** The root's dependencies are the ones that cannot be bundled, as they hold binaries or data files. */
function unbundledPackages(): string[] {
  const tested: Record<string, string> = backend.dependencies;
  for (const [name, version] of Object.entries(root.dependencies)) {
    if (tested[name] !== version)
      throw new Error(
        `${name} must have the same version here as in backend/.`
      );
  }
  return Object.keys(root.dependencies);
}

function licenceNotices({ inputs }: Metafile): string {
  const folders = Object.keys(inputs).flatMap(
    (path) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? []
  );
  return [...new Set(folders)]
    .sort()
    .map((folder) => {
      const read = (file: string): string =>
        readFileSync(join(ROOT, folder, file), 'utf8');
      const { name, version, license } = JSON.parse(read('package.json'));
      const texts = readdirSync(join(ROOT, folder)).filter((file) =>
        /^(licen[cs]e|notice)/i.test(file)
      );
      return [`${name} ${version} (${license})`, ...texts.map(read)].join(
        '\n\n'
      );
    })
    .join('\n\n----\n\n');
}

const workers = readdirSync(join(ROOT, 'backend/src'), {
  recursive: true,
  encoding: 'utf8',
})
  .filter((path) => path.endsWith('.worker.ts'))
  .map((path) => join('backend/src', path));

rmSync(DIST, { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: ROOT,
  entryPoints: ['cli/src/main.ts', ...workers],
  outdir: DIST,
  // Flat, so that a file finds its workers and web/ beside itself.
  entryNames: '[name]',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: unbundledPackages(),
  // Bundled CommonJS libraries still call require() for Node's own modules.
  banner: {
    js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
  },
  metafile: true,
});
writeFileSync(join(DIST, 'THIRD-PARTY-LICENSES.txt'), licenceNotices(metafile));

await updateBrowserBuild();
cpSync(WEB_DIR, join(DIST, 'web'), { recursive: true });
