import { getTile } from '../../api';
import { whenCalm } from '../../lib/turns';
import { tileKey, type TileAddress } from '../messages';
import { readTile, renewTiles, writeTile } from './tileStore';

const MAX_ROUTE_BYTES = 25 * 2 ** 20;
const PARALLEL_FETCHES = 3;

async function fetchTile({ z, x, y }: TileAddress): Promise<Uint8Array> {
  const body: unknown = await getTile(z, x, y, { responseType: 'arraybuffer' });
  return new Uint8Array(body as ArrayBuffer);
}

/**
 * The device's copy, or else the server's; null when neither has it.
 * `region` is null while the server is out of reach, and then nothing is asked of it.
 */
export async function loadStreetTile(
  tile: TileAddress,
  region: string | null
): Promise<Uint8Array | null> {
  // A full or damaged store costs the offline map, not the map.
  const stored = await readTile(tile).catch(() => null);
  if (region === null || stored?.region === region) return stored?.data ?? null;
  try {
    const data = await fetchTile(tile);
    writeTile(tile, { region, data }).catch(() => undefined);
    return data.length === 0 && stored ? stored.data : data;
  } catch {
    return stored?.data ?? null;
  }
}

/** Fetches the tiles that the device lacks, in the order given, until the route has had its share of the store. */
export async function keepStreetTiles(
  tiles: TileAddress[],
  region: string
): Promise<void> {
  const kept = await renewTiles(tiles, region);
  let bytes = [...kept.values()].reduce((sum, size) => sum + size, 0);
  const missing = tiles.filter((tile) => !kept.has(tileKey(tile)));
  async function fetchInTurn(): Promise<void> {
    for (
      let tile = missing.shift();
      tile && bytes < MAX_ROUTE_BYTES;
      tile = missing.shift()
    ) {
      await whenCalm();
      const data = await fetchTile(tile);
      bytes += data.length;
      await whenCalm();
      await writeTile(tile, { region, data });
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_FETCHES }, fetchInTurn));
}
