import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  SetupError,
  type Database,
  isSqliteError,
  openDatabase,
} from '../common';

const RETRY_MS = 100;

function tryLock(path: string): Database | undefined {
  let lock: Database | undefined;
  try {
    lock = openDatabase(path, { timeout: 0 });
    lock.exec('BEGIN EXCLUSIVE');
    return lock;
  } catch (error) {
    lock?.close();
    if (isSqliteError(error, 'notADatabase')) truncateSync(path);
    else if (!isSqliteError(error, 'busy'))
      throw new SetupError(
        `${path} does not open: ${(error as Error).message}. See --cache.`
      );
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
