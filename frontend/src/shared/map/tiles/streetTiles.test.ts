import { getTile } from '../../api';
import { keepStreetTiles, loadStreetTile } from './streetTiles';
import { readTile, trimStore, writeTile } from './tileStore';

jest.mock('../../api', () => ({ getTile: jest.fn() }));

const TILE = { z: 14, x: 1, y: 2 };

function serve(...bytes) {
  getTile.mockReset().mockResolvedValue(new Uint8Array(bytes).buffer);
}

async function load(tile, region) {
  const data = await loadStreetTile(tile, region);
  return data && [...data];
}

beforeEach(() => trimStore(0));

test('fetches a tile once, and has it offline', async () => {
  serve(7, 8);
  expect(await load(TILE, 'town')).toEqual([7, 8]);
  expect(await load(TILE, 'town')).toEqual([7, 8]);
  expect(await load(TILE, null)).toEqual([7, 8]);
  expect(await load({ ...TILE, x: 9 }, null)).toBeNull();
  expect(getTile).toHaveBeenCalledTimes(1);
});

test('takes a new region’s tile, but keeps the old one where the new has nothing or fails', async () => {
  await writeTile(TILE, { region: 'town', data: new Uint8Array([1]) });
  getTile.mockReset().mockRejectedValue(new Error('offline'));
  expect(await load(TILE, 'county')).toEqual([1]);
  serve();
  expect(await load(TILE, 'county')).toEqual([1]);
  serve(2);
  expect(await load(TILE, 'state')).toEqual([2]);
});

test('keeps under 30 MB for a route, and fetches nothing twice', async () => {
  const tiles = Array.from({ length: 40 }, (_, x) => ({ ...TILE, x }));
  getTile.mockReset().mockResolvedValue(new ArrayBuffer(2 ** 20));
  await keepStreetTiles(tiles, 'town');
  const fetched = getTile.mock.calls.length;
  await keepStreetTiles(tiles, 'town');
  expect(fetched).toBeGreaterThanOrEqual(25);
  expect(fetched).toBeLessThan(28);
  expect(getTile).toHaveBeenCalledTimes(fetched);
});

test('drops the tiles unused for longest when the store is full', async () => {
  const clock = jest.spyOn(Date, 'now');
  for (const x of [1, 2, 3]) {
    clock.mockReturnValue(x);
    await writeTile(
      { ...TILE, x },
      { region: 'town', data: new Uint8Array(900) }
    );
  }
  clock.mockRestore();
  await keepStreetTiles([{ ...TILE, x: 1 }], 'town');
  await trimStore(2000);
  const kept = await Promise.all(
    [1, 2, 3].map((x) => readTile({ ...TILE, x }))
  );
  expect(kept.map(Boolean)).toEqual([true, false, true]);
});
