import { createRequire } from 'node:module';
import type * as Sqlite from '@photostructure/sqlite';

export interface Statement<Row = unknown> {
  run(...values: unknown[]): { lastInsertRowid: number | bigint };
  get(...values: unknown[]): Row | undefined;
  all(...values: unknown[]): Row[];
  /** Makes each row its first column alone. */
  pluck(): Statement<Row>;
}

export interface Database {
  prepare<Row>(sql: string): Statement<Row>;
  function(name: string, compute: (text: string) => string): void;
  exec(sql: string): void;
  close(): void;
}

/** Not for a worker thread: terminating one in the middle of a call aborts the whole process. */
export function openDatabase(
  path: string,
  options: Sqlite.DatabaseSyncOptions = {}
): Database {
  // Loaded here, so that threads which import this folder never load it.
  const { DatabaseSync, enhance }: typeof Sqlite = createRequire(
    import.meta.url
  )('@photostructure/sqlite');
  // Defensive mode would ignore `journal_mode = OFF`, which every build sets.
  return enhance(new DatabaseSync(path, { defensive: false, ...options }));
}

/** SQLite's own words, since the errors of `all` come without their result code. */
const FAULTS = {
  busy: /database is locked/,
  corrupt: /disk image is malformed/,
  notADatabase: /not a database/,
  disk: /disk is full|disk I\/O error|unable to open database/,
};

export function isSqliteError(
  error: unknown,
  ...kinds: (keyof typeof FAULTS)[]
): boolean {
  const { code, message } = Object(error) as NodeJS.ErrnoException;
  return (
    code === 'ERR_SQLITE_ERROR' &&
    kinds.some((kind) => FAULTS[kind].test(message))
  );
}
