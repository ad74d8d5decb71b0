// Bundles the map's page and the world base into JSON that the app imports.
import { buildSync } from 'esbuild';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { worldTiles } from './worldTiles';

const MAP_FOLDER = path.join(__dirname, '../src/shared/map');

function pageHtml(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(MAP_FOLDER, 'page/main.ts')],
    outdir: 'page',
    write: false,
    bundle: true,
    minify: true,
    target: ['chrome80', 'safari15'],
    // Leaflet's style sheet names pictures for controls that we never show.
    loader: { '.png': 'empty' },
  });
  const [script, style] = ['.js', '.css'].map(
    (ending) => outputFiles.find((file) => file.path.endsWith(ending))!.text
  );
  return readFileSync(path.join(MAP_FOLDER, 'page/index.html'), 'utf8')
    .replace('<!-- style -->', () => `<style>${style}</style>`)
    .replace('<!-- script -->', () => `<script>${script}</script>`);
}

// An unchanged file keeps its date, so that the browser build stays current.
function writeIfChanged(name: string, value: unknown): void {
  const file = path.join(MAP_FOLDER, 'generated', name);
  const json = JSON.stringify(value);
  if (!existsSync(file) || readFileSync(file, 'utf8') !== json)
    writeFileSync(file, json);
}

writeIfChanged('page.json', { html: pageHtml() });
writeIfChanged('world.json', worldTiles());
