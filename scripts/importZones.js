// Zones for import/no-restricted-paths. They come from listing folders, so a new one is covered at once.
import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

const ROOT = join(import.meta.dirname, '..');
const APP = join(ROOT, 'frontend/src');
const SLICED_LAYERS = ['pages', 'widgets', 'features', 'entities'];
const LAYERS = ['app', ...SLICED_LAYERS, 'shared'];

/** Which other packages each package may import. */
const PACKAGE_USES = {
  core: [],
  backend: ['core'],
  frontend: ['core'],
  cli: ['core', 'backend'],
  bench: ['core', 'backend'],
};

/** A folder of core imports only those before it. */
const CORE_FOLDERS = [
  'geo',
  'time',
  'model',
  'travel',
  'schedule',
  'solver',
  'planning',
  'importing',
  'addressing',
  'running',
  'history',
  'wording',
];

function foldersIn(parent) {
  return readdirSync(parent, { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && entry.name !== 'generated')
    .map((entry) => join(parent, entry.name));
}

const allBut = (folders, one) => folders.filter((folder) => folder !== one);

function packageZones() {
  const names = Object.keys(PACKAGE_USES);
  return Object.entries(PACKAGE_USES).map(([name, uses]) => ({
    target: join(ROOT, name, 'src'),
    from: allBut(names, name)
      .filter((other) => !uses.includes(other))
      .map((other) => join(ROOT, other)),
    message: `${name} may import ${uses.join(' and ') || 'no other package'}.`,
  }));
}

function layerZones() {
  return LAYERS.slice(1).map((layer, above) => ({
    target: join(APP, layer),
    from: LAYERS.slice(0, above + 1).map((higher) => join(APP, higher)),
    message: `Imports point down: ${LAYERS.join(', ')}.`,
  }));
}

/** A folder that is not listed may import no other, so a new one has to be given its place. */
function coreZones() {
  const folders = foldersIn(join(ROOT, 'core/src'));
  return folders.map((folder) => {
    const rank = CORE_FOLDERS.indexOf(basename(folder));
    const allowed = CORE_FOLDERS.slice(0, Math.max(0, rank));
    return {
      target: folder,
      from: allBut(folders, folder).filter(
        (other) => !allowed.includes(basename(other))
      ),
      message: `A folder of core imports only those before it: ${CORE_FOLDERS.join(', ')}.`,
    };
  });
}

function siblingZones() {
  return SLICED_LAYERS.flatMap((layer) =>
    foldersIn(join(APP, layer)).map((slice) => ({
      target: slice,
      from: join(APP, layer),
      except: [slice],
      message:
        'Slices of one layer stay apart: move the common part down, or join them in the page.',
    }))
  );
}

/** A folder with an index.ts is reached only through it, by the other folders and by `outsiders`. */
function indexZones(folders, outsiders) {
  return folders
    .filter((folder) => existsSync(join(folder, 'index.ts')))
    .map((folder) => ({
      target: [...allBut(folders, folder), ...outsiders],
      from: folder,
      except: ['index.ts'],
      message: 'Import another folder through its index.ts.',
    }));
}

/** Who may depend on whom. These bind tests too. */
export const directionZones = [
  ...packageZones(),
  ...layerZones(),
  ...siblingZones(),
];

/** What binds the product alone: a test may reach into any folder of its package. */
export const sourceZones = [
  ...coreZones(),
  ...indexZones(
    LAYERS.slice(1).flatMap((layer) => foldersIn(join(APP, layer))),
    [join(APP, 'app')]
  ),
  ...indexZones(
    ['core', 'backend', 'cli'].flatMap((name) =>
      foldersIn(join(ROOT, name, 'src'))
    ),
    [join(ROOT, 'backend/src/index.ts'), join(ROOT, 'cli/src/main.ts')]
  ),
];
