import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { MapDrawing, seededRandom, StreetGrid } from '../../../demo';
import { buildGraph } from './buildGraph';

const root = await mkdtemp(join(tmpdir(), 'graph-build-'));
afterAll(() => rm(root, { recursive: true }));

const extractPath = join(root, 'map.osm.pbf');
const map = new MapDrawing();
const town = {
  name: 'Elmby',
  postcode: '1',
  centre: { lat: 50, lon: 8 },
  radius: 12,
  curvePoints: 0,
  housesPerBlock: 1,
};
new StreetGrid(map, town, seededRandom(1));
await map.write(extractPath);

async function build(outputDir, stopAt = Infinity) {
  const progress = [];
  await buildGraph({
    extractPath,
    outputDir,
    onProgress(fraction) {
      if (fraction > stopAt) throw new Error('Stopped');
      progress.push(fraction);
    },
  });
  const files = {};
  for (const name of await readdir(outputDir))
    files[name] = await readFile(join(outputDir, name), 'base64');
  return { progress, files };
}

it.each([
  [0.1, 0],
  [0.5, 0.25],
  [0.9, 0.85],
])(
  'goes on after a stop at %f from %f, to the same index',
  async (stopAt, resumesAt) => {
    const whole = await build(await mkdtemp(join(root, 'whole-')));
    const dir = await mkdtemp(join(root, 'stopped-'));
    await expect(build(dir, stopAt)).rejects.toThrow('Stopped');
    const { progress, files } = await build(dir);
    expect(progress[0]).toBeGreaterThanOrEqual(resumesAt);
    expect(progress).toEqual(progress.toSorted((a, b) => a - b));
    expect(files).toEqual(whole.files);
  }
);
