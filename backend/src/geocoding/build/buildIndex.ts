import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { type BuildInput, openDatabase } from '../../common';
import { INDEX_FILE, INDEX_SCHEMA, INDEX_VERSION } from '../indexFormat';
import { collect } from './collect';
import { findCrossings } from './findCrossings';
import { SCRATCH_SCHEMA } from './scratch';
import { ScratchWriter } from './ScratchWriter';
import { writeSpots } from './writeSpots';
import { writeTerms } from './writeTerms';

const CACHE_KIB = 32_000;

export async function buildIndex(input: BuildInput): Promise<void> {
  const stage = (from: number, to: number): BuildInput => ({
    ...input,
    onProgress: (done) => input.onProgress(from + done * (to - from)),
  });
  const scratchPath = join(input.outputDir, 'scratch.sqlite');
  const db = openDatabase(join(input.outputDir, INDEX_FILE));
  try {
    db.prepare('ATTACH ? AS scratch').run(scratchPath);
    // A build that fails is thrown away whole, so it needs no journal.
    for (const file of ['main', 'scratch'])
      db.exec(
        `PRAGMA ${file}.journal_mode = OFF; PRAGMA ${file}.synchronous = OFF; PRAGMA ${file}.cache_size = -${CACHE_KIB}`
      );
    db.exec(`BEGIN; ${INDEX_SCHEMA} ${SCRATCH_SCHEMA}`);
    const scratch = new ScratchWriter(db);
    await collect(stage(0, 0.5), scratch);
    findCrossings(db, scratch);
    await writeSpots(db, stage(0.5, 0.9));
    await writeTerms(db, input.signal);
    db.exec(`PRAGMA user_version = ${INDEX_VERSION}; COMMIT`);
    input.onProgress(1);
  } finally {
    db.close();
    await rm(scratchPath, { force: true });
  }
}
