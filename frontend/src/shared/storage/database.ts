import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { connectionTo, type Connection } from './connection';

export interface Database {
  /** Runs after every earlier read and write, so it never sees half a transaction. */
  read<Result>(
    task: (connection: Connection) => Promise<Result>
  ): Promise<Result>;
  /** One transaction. `onCommit` runs before any later task does. Never call `read` or `write` from inside. */
  write<Result>(
    task: (connection: Connection) => Promise<Result>,
    onCommit?: (result: Result) => void
  ): Promise<Result>;
}

export class NewerDatabaseError extends Error {}

/** Opens on first use. Migration N takes the file from version N to N + 1. */
export function defineDatabase(
  fileName: string,
  migrations: readonly string[]
): Database {
  let opened: { file: SQLiteDatabase; connection: Connection } | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(
    task: (connection: Connection, file: SQLiteDatabase) => Promise<Result>
  ): Promise<Result> {
    const result = queue.then(async () => {
      if (!opened) {
        const file = await openMigrated(fileName, migrations);
        opened = { file, connection: connectionTo(file) };
      }
      return task(opened.connection, opened.file);
    });
    queue = result.catch(() => undefined);
    return result;
  }

  return {
    read: enqueue,
    write: (task, onCommit) =>
      enqueue(async (connection, file) => {
        const result = await inTransaction(file, () => task(connection));
        onCommit?.(result);
        return result;
      }),
  };
}

async function openMigrated(
  fileName: string,
  migrations: readonly string[]
): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync(fileName);
  const stored = await connection.getFirstAsync<{ user_version: number }>(
    'PRAGMA user_version'
  );
  const version = stored?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerDatabaseError(
      `${fileName} has format ${version}, and this release reads up to ${migrations.length}.`
    );
  }
  // Deleted addresses and signatures must not linger in the file's free pages.
  await connection.execAsync(
    'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON'
  );
  if (version < migrations.length) {
    const steps = [
      ...migrations.slice(version),
      `PRAGMA user_version = ${migrations.length}`,
    ];
    await inTransaction(connection, () =>
      connection.execAsync(steps.join(';'))
    );
  }
  return connection;
}

// expo-sqlite's own wrapper hides a full disk: SQLite has rolled back already, so its ROLLBACK throws instead.
async function inTransaction<Result>(
  connection: SQLiteDatabase,
  task: () => Promise<Result>
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    if (await connection.isInTransactionAsync())
      await connection.execAsync('ROLLBACK');
    throw error;
  }
}
