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

const RESULT_CODES = { busy: 5, corrupt: 11, notADatabase: 26 };

export function isSqliteError(
  error: unknown,
  ...kinds: (keyof typeof RESULT_CODES)[]
): boolean {
  const { errcode = 0 } = Object(error) as { errcode?: number };
  return kinds.some((kind) => RESULT_CODES[kind] === (errcode & 0xff));
}
