import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { scanExtract, type OsmTags } from '@route-optimizer/backend/common';
import { MapDrawing } from '@route-optimizer/backend/demo';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runCommand } from '../testing';
import { normalizeCommand } from '.';

const folder = mkdtempSync(join(tmpdir(), 'normalize-'));

function normalize(input: string, output: string, ...flags: string[]) {
  return runCommand(normalizeCommand(), [
    join(folder, input),
    join(folder, output),
    ...flags,
  ]);
}

beforeAll(async () => {
  const map = new MapDrawing();
  const ends = [9, 9.01].map((lon) => ({ lat: 50, lon }));
  map.way(ends, { highway: 'primary', 'maxweightrating:hgv': '7500 kg' });
  await map.write(join(folder, 'map'));
  writeFileSync(
    join(folder, 'cut'),
    readFileSync(join(folder, 'map')).subarray(0, -9)
  );
  writeFileSync(join(folder, 'page'), '<html>Not found</html>');
});
afterAll(() => rmSync(folder, { recursive: true }));

test.each([
  ['Valhalla', [], { motorcar: 'yes', maxweight: '7.5' }],
  ['OSRM', ['--osrm-vehicle', 'van'], { motorcar: 'yes', name: 'primary: ' }],
])('writes the rules in tags that %s reads', async (name, flags, expected) => {
  expect((await normalize('map', name, ...flags)).exitCode).toBe(0);
  const ways: OsmTags[] = [];
  await scanExtract(
    { extractPath: join(folder, name) },
    { way: ({ tags }) => void ways.push(tags) }
  );
  expect(ways[0]).toMatchObject(expected);
});

test.each([
  ['map', 'map', /exists already/],
  ['missing', 'out', /no such file/],
  ['map', 'missing/out', /no such file or directory/],
  ['cut', 'out', /ends in the middle/],
  ['page', 'out', /not an? .*pbf/i],
])(
  'refuses to turn %s into %s, and leaves nothing behind',
  async (input, output, cause) => {
    const before = readdirSync(folder);
    expect(await normalize(input, output)).toMatchObject({
      exitCode: 1,
      err: expect.stringMatching(cause),
    });
    expect(readdirSync(folder)).toEqual(before);
  }
);
