import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { locationFrom } from '@route-optimizer/core/addressing';
import { greatCircleKm } from '@route-optimizer/core/geo';
import { pointOf } from '@route-optimizer/core/model';
import Papa from 'papaparse';
import { describe, expect, it, onTestFinished } from 'vitest';

import { buildWorld } from './testMap';

const folder = process.env.SHARED_DIR ?? '';

describe.skipIf(!process.env.SHARED_DIR)('real extracts', () => {
  it.each([
    ['osm/baltimore-county', 'osm/baltimore-queries'],
    ['osm/liechtenstein', 'osm/liechtenstein-queries'],
    ['cases/addresses', 'cases/addresses'],
  ])(
    'resolves 98%% of %s, every clean address, and none wrongly',
    { timeout: 60_000 },
    async (extract, queries) => {
      const dir = await mkdtemp(join(tmpdir(), 'geocoding-'));
      onTestFinished(() => rm(dir, { recursive: true }));
      const service = await buildWorld(join(folder, `${extract}.osm.pbf`), dir);
      const csv = await readFile(join(folder, `${queries}.csv`), 'utf8');
      const rows = Papa.parse<Record<string, string>>(csv, {
        header: true,
        skipEmptyLines: true,
      }).data;
      const lists = await service.geocodeBatch({
        queries: rows.map(({ query }) => query),
      });
      service.close();

      const found = lists.map((list) =>
        pointOf({ location: locationFrom(list) })
      );
      const wrong = rows.filter(
        ({ lat, lon }, at) =>
          found[at] &&
          (!lat || greatCircleKm(found[at], { lat: +lat, lon: +lon }) > 0.1)
      );
      const missed = rows.filter(({ lat }, at) => lat && !found[at]);
      expect(wrong).toEqual([]);
      expect(missed.filter(({ kind }) => kind === 'clean')).toEqual([]);
      expect(
        missed.length / rows.filter(({ lat }) => lat).length
      ).toBeLessThanOrEqual(0.02);
    }
  );
});
