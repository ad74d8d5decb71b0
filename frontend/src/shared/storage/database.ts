import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import PQueue from 'p-queue';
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

/** SQL, and where that cannot do it all, a function that then rewrites the rows. */
type Migration =
  string | { sql: string; convert: (connection: Connection) => Promise<void> };

export class NewerDatabaseError extends Error {}

/** Opens on first use. Migration N takes the file from version N to N + 1. */
export function defineDatabase(
  fileName: string,
  migrations: readonly Migration[]
): Database {
  let opened: { file: SQLiteDatabase; connection: Connection } | null = null;
  const queue = new PQueue({ concurrency: 1 });

  function enqueue<Result>(
    task: (connection: Connection, file: SQLiteDatabase) => Promise<Result>
  ): Promise<Result> {
    return queue.add(
      async () => {
        if (!opened) {
          const file = await openMigrated(fileName, migrations);
          opened = { file, connection: connectionTo(file) };
        }
        return task(opened.connection, opened.file);
      },
      { throwOnTimeout: true }
    );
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
  migrations: readonly Migration[]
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
    await inTransaction(connection, async () => {
      for (const step of migrations.slice(version)) {
        await connection.execAsync(typeof step === 'string' ? step : step.sql);
        if (typeof step !== 'string')
          await step.convert(connectionTo(connection));
      }
      await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
    });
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
