import path from 'node:path';
import { openDatabase } from '../common';

export const TILE_FILE = 'tiles.sqlite';

export interface TileService {
  /** A gzipped Mapbox vector tile, or null where nothing is mapped. */
  tile(z: number, x: number, y: number): Uint8Array | null;
  close(): void;
}

/** Throws when the folder holds no readable tiles. */
export function openTiles(dir: string): TileService {
  const db = openDatabase(path.join(dir, TILE_FILE), { readOnly: true });
  try {
    const select = db
      .prepare<Uint8Array>(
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
