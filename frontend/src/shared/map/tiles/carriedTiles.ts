import type { Point } from '@route-optimizer/core/geo';
import { delay } from '../../lib/turns';
import type { TileAddress } from '../messages';
import { tilesForRoute } from './routeTiles';
import { keepStreetTiles } from './streetTiles';
import {
  readDrawnTiles,
  readTile,
  writeTile,
  type StoredTile,
} from './tileStore';

export type CarriedTile = TileAddress & StoredTile;

/** Leaves a route file small enough for an e-mail. */
const MAX_CARRIED_BYTES = 10 * 2 ** 20;
/** A route can be driven without its map, and the streets at its stops come first. */
const MAX_WAIT_MS = 5000;

/** A route's most useful tiles, for another device. With the server's `region`, missing ones are fetched first. */
export async function storedTilesFor(
  stops: Point[],
  lines: string[],
  region: string | undefined
): Promise<CarriedTile[]> {
  const wanted = await tilesForRoute(stops, lines);
  if (region)
    await Promise.race([
      keepStreetTiles(wanted, region).catch(() => undefined),
      delay(MAX_WAIT_MS),
    ]);
  const stored = await readDrawnTiles(wanted);
  let bytes = 0;
  return stored.filter(
    ({ data }) => (bytes += data.length) <= MAX_CARRIED_BYTES
  );
}

/** Another device's tile never replaces one from this device's server. */
export async function adoptTile(tile: CarriedTile): Promise<void> {
  if (!(await readTile(tile))?.data.length) await writeTile(tile, tile);
}
