import type { Point } from '@route-optimizer/core/geo';
import type { TileAddress } from '../messages';
import { tilesForRoute } from './routeTiles';
import { keepStreetTiles } from './streetTiles';
import { readTile, writeTile, type StoredTile } from './tileStore';

export type CarriedTile = TileAddress & StoredTile;

/** Leaves a route file small enough for an e-mail. */
const MAX_CARRIED_BYTES = 10 * 2 ** 20;

/** A route's most useful tiles, for another device. With the server's `region`, missing ones are fetched first. */
export async function storedTilesFor(
  stops: Point[],
  lines: string[],
  region: string | undefined
): Promise<CarriedTile[]> {
  const wanted = await tilesForRoute(stops, lines);
  // A route can be driven without its map.
  if (region) await keepStreetTiles(wanted, region).catch(() => undefined);
  const tiles: CarriedTile[] = [];
  let bytes = 0;
  for (const address of wanted) {
    const stored = await readTile(address);
    bytes += stored?.data.length ?? 0;
    if (bytes > MAX_CARRIED_BYTES) break;
    if (stored?.data.length) tiles.push({ ...address, ...stored });
  }
  return tiles;
}

/** Another device's tile never replaces one from this device's server. */
export async function adoptTile(tile: CarriedTile): Promise<void> {
  if (!(await readTile(tile))?.data.length) await writeTile(tile, tile);
}
