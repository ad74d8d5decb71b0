import { rmSync } from 'node:fs';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { type BuildInput, openDatabase } from '../common';
import { cutTiles } from './cutTiles';
import { FeatureSpool } from './featureSpool';
import { readFeatures } from './readFeatures';
import { TILE_FILE } from './tileService';

const READING_SHARE = 0.4;

export async function buildTiles(input: BuildInput): Promise<void> {
  const spoolFile = path.join(input.outputDir, 'features.tmp');
  const spool = new FeatureSpool(spoolFile);
  const db = openDatabase(path.join(input.outputDir, TILE_FILE));
  try {
    await readFeatures(
      {
        ...input,
        onProgress: (done) => input.onProgress(done * READING_SHARE),
      },
      (feature) => spool.add(feature)
    );
    db.exec(`
      PRAGMA journal_mode = OFF;
      CREATE TABLE tile (z INTEGER, x INTEGER, y INTEGER, data BLOB, PRIMARY KEY (z, x, y));
      BEGIN`);
    const insert = db.prepare('INSERT INTO tile VALUES (?, ?, ?, ?)');
    let last: { data: Uint8Array; packed?: Buffer } = {
      data: new Uint8Array(),
    };
    for (const [cell, done] of spool.cells()) {
      for (const [[x, y, z], data] of cutTiles(cell)) {
        // Inside a lake or a forest, tile after tile is the same.
        if (Buffer.compare(data, last.data) !== 0)
          last = { data, packed: gzipSync(data) };
        insert.run(z, x, y, last.packed);
      }
      input.onProgress(READING_SHARE + done * (1 - READING_SHARE));
      await nextTurn(undefined, { signal: input.signal });
    }
    db.exec('COMMIT');
  } finally {
    db.close();
    spool.close();
    rmSync(spoolFile, { force: true });
  }
}
