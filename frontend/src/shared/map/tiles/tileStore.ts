import { defineDatabase } from '../../storage';
import { tileKey, type TileAddress } from '../messages';

export interface StoredTile {
  /** The server's map data when the tile was fetched. */
  region: string;
  /** Empty where nothing is mapped. */
  data: Uint8Array;
}

const MAX_STORE_BYTES = 100 * 2 ** 20;
/** What a row costs beside its data, so that empty tiles count too. */
const ROW_BYTES = 100;
const TRIM_EVERY_BYTES = 2 * 2 ** 20;

// A file of its own: it can be fetched again, and must never hold up a save.
const database = defineDatabase('map-tiles.db', [
  `CREATE TABLE tiles (key TEXT PRIMARY KEY, region TEXT NOT NULL, used_at INTEGER NOT NULL, size INTEGER NOT NULL, data BLOB)`,
]);

// Full at first, so that each launch's first write trims.
let bytesSinceTrim = TRIM_EVERY_BYTES;

export async function readTile(tile: TileAddress): Promise<StoredTile | null> {
  const row = await database.read((connection) =>
    connection.getFirstAsync<{ region: string; data: Uint8Array | null }>(
      'SELECT region, data FROM tiles WHERE key = ?',
      [tileKey(tile)]
    )
  );
  return row && { region: row.region, data: row.data ?? new Uint8Array() };
}

/** In the order given, and in one read, since each would wait behind a download's writes. */
export async function readDrawnTiles(
  tiles: TileAddress[]
): Promise<(TileAddress & StoredTile)[]> {
  const rows = await database.read((connection) =>
    connection.getAllAsync<StoredTile & { position: number }>(
      `SELECT wanted.key AS position, region, data FROM json_each(?) AS wanted
       JOIN tiles ON tiles.key = wanted.value WHERE data IS NOT NULL ORDER BY position`,
      [JSON.stringify(tiles.map(tileKey))]
    )
  );
  return rows.map(({ position, ...stored }) => ({
    ...tiles[position],
    ...stored,
  }));
}

/** An empty tile never replaces a drawn one, which a route from another region may need. */
export async function writeTile(
  tile: TileAddress,
  { region, data }: StoredTile
): Promise<void> {
  const size = data.length + ROW_BYTES;
  await database.write((connection) =>
    connection.runAsync(
      `INSERT INTO tiles VALUES (?, ?, ?, ?, ?) ON CONFLICT DO UPDATE SET region = excluded.region, used_at = excluded.used_at,
        size = iif(excluded.data IS NULL, size, excluded.size), data = coalesce(excluded.data, data)`,
      [tileKey(tile), region, Date.now(), size, data.length > 0 ? data : null]
    )
  );
  bytesSinceTrim += size;
  if (bytesSinceTrim >= TRIM_EVERY_BYTES) await trimStore(MAX_STORE_BYTES);
}

/** Marks tiles as just used, and gives the sizes of those that the region already has here. */
export function renewTiles(
  tiles: TileAddress[],
  region: string
): Promise<Map<string, number>> {
  return database.write(async (connection) => {
    const rows = await connection.getAllAsync<{ key: string; size: number }>(
      'UPDATE tiles SET used_at = ? WHERE region = ? AND key IN (SELECT value FROM json_each(?)) RETURNING key, size',
      [Date.now(), region, JSON.stringify(tiles.map(tileKey))]
    );
    return new Map(rows.map(({ key, size }) => [key, size]));
  });
}

/** Drops the tiles that have gone longest without a route needing them. */
export async function trimStore(maxBytes: number): Promise<void> {
  bytesSinceTrim = 0;
  await database.write((connection) =>
    connection.runAsync(
      `DELETE FROM tiles WHERE key IN (
        SELECT key FROM (SELECT key, sum(size) OVER (ORDER BY used_at DESC, key) AS total FROM tiles) WHERE total > ?)`,
      [maxBytes]
    )
  );
}
