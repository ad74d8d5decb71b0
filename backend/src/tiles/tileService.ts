import Database from 'better-sqlite3';
import path from 'node:path';

export const TILE_FILE = 'tiles.sqlite';

export interface TileService {
  /** A gzipped Mapbox vector tile, or null where nothing is mapped. */
  tile(z: number, x: number, y: number): Buffer | null;
  close(): void;
}

/** Throws when the folder holds no readable tiles. */
export function openTiles(dir: string): TileService {
  const db = new Database(path.join(dir, TILE_FILE), { readonly: true });
  try {
    const select = db
      .prepare<[number, number, number], Buffer>(
        'SELECT data FROM tile WHERE z = ? AND x = ? AND y = ?'
      )
      .pluck();
    return {
      tile: (z, x, y) => select.get(z, x, y) ?? null,
      close: () => db.close(),
    };
  } catch (error) {
    db.close();
    throw error;
  }
}
