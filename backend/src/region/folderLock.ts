import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';

const RETRY_MS = 100;

function tryLock(path: string): Database.Database | undefined {
  const lock = new Database(path, { timeout: 0 });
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
