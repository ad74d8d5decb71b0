import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { SetupError } from '../common';

const RETRY_MS = 100;

/** The server's first use of SQLite, whose binary an install may have skipped or made for another Node. */
function openLock(path: string): Database.Database {
  try {
    return new Database(path, { timeout: 0 });
  } catch (error) {
    if (error instanceof Database.SqliteError)
      throw new SetupError(`${path} does not open: ${error.message}.`);
    throw new SetupError(
      'SQLite is not built for this version of Node. Allow the install script of better-sqlite3, and run "npm rebuild better-sqlite3".',
      { cause: error }
    );
  }
}

function tryLock(path: string): Database.Database | undefined {
  const lock = openLock(path);
  try {
    return lock.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    const { code } = error as { code?: string };
    if (code === 'SQLITE_NOTADB') truncateSync(path);
    else if (code !== 'SQLITE_BUSY') throw error;
    return undefined;
  }
}

/**
 * Waits for sole use of a folder and returns the function that gives it back. SQLite's lock is the
 * system's own, so it ends with a killed process and never goes stale during a long build.
 */
export async function lockFolder(
  folder: string,
  signal: AbortSignal,
  onWait: () => void
): Promise<() => void> {
  for (let attempt = 0; ; attempt++) {
    const lock = tryLock(join(folder, 'lock'));
    if (lock) return () => lock.close();
    if (attempt === 1) onWait();
    await sleep(RETRY_MS, undefined, { signal });
  }
}
