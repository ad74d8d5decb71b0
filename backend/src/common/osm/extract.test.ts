import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { readExtract, writeExtract } from '..';
import { NodeStore } from './NodeStore';

const outputDir = mkdtempSync(join(tmpdir(), 'extract-'));
const extractPath = join(outputDir, 'test.osm.pbf');
afterAll(() => rmSync(outputDir, { recursive: true }));

test('what is written is read back, with large ids and without missing nodes', async () => {
  const cafe = {
    id: 7,
    lat: -33.8688197,
    lon: 151.2092955,
    tags: { name: 'Café 東京' },
  };
  const far = { id: 12_000_000_001, lat: 89.9, lon: -179.9999999, tags: {} };
  const way = {
    id: 5_000_000_000,
    refs: [far.id, 8, cafe.id],
    tags: { highway: 'service' },
  };
  const relation = {
    id: 3,
    members: [
      { type: 'way', ref: way.id, role: 'outer' },
      { type: 'node', ref: 7, role: '' },
    ],
    tags: { type: 'multipolygon' },
  };
  await writeExtract(extractPath, {
    nodes: [cafe, far],
    ways: [way],
    relations: [relation],
  });

  const seen = [];
  await readExtract(
    { extractPath, outputDir },
    {
      node: (node) => seen.push(node),
      way: (found, points) => seen.push(found, points()),
      relation: (found) => seen.push(found),
    }
  );
  expect(seen).toEqual([
    cafe,
    way,
    [
      [far.lon, far.lat],
      [cafe.lon, cafe.lat],
    ],
    relation,
  ]);
});

test('nodes that outgrow memory are found on disk, in any order', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 4000 }),
      fc.array(fc.nat(12_500), { minLength: 50 }),
      (count, wanted) => {
        const store = new NodeStore(outputDir, 3 * 4096);
        for (let n = 1; n <= count; n++) store.add(3 * n, n, -n);
        const present = wanted.filter(
          (id) => id > 0 && id % 3 === 0 && id <= 3 * count
        );
        expect(store.locate([...wanted, 3 * count])).toEqual(
          [...present, 3 * count].map((id) => [-id / 3 / 1e7, id / 3 / 1e7])
        );
        store.close();
      }
    )
  );
  expect(
    readdirSync(outputDir).filter((name) => name.endsWith('.nodes'))
  ).toEqual([]);
});

test.skipIf(!process.env.SHARED_DIR)(
  'reads an extract from other tools',
  async () => {
    let addresses = 0;
    let missingNodes = 0;
    const count = ({ tags }) =>
      (addresses += Number('addr:housenumber' in tags));
    await readExtract(
      {
        extractPath: join(
          process.env.SHARED_DIR,
          'osm/baltimore-county.osm.pbf'
        ),
        outputDir,
      },
      {
        node: count,
        relation: count,
        way(way, points) {
          count(way);
          missingNodes += way.refs.length - points().length;
        },
      }
    );
    expect({ addresses, missingNodes }).toEqual({
      addresses: 15_771,
      missingNodes: 0,
    });
  }
);
