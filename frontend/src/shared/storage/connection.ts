import type {
  SQLiteBindValue,
  SQLiteDatabase,
  SQLiteStatement,
} from 'expo-sqlite';

export interface Connection extends Pick<
  SQLiteDatabase,
  'getFirstAsync' | 'getAllAsync'
> {
  /** For a statement that gives no rows. */
  runAsync(sql: string, values: SQLiteBindValue[]): Promise<void>;
}

/** Keeps each statement that writes, since preparing and ending it are two more trips to SQLite's thread. */
export function connectionTo(file: SQLiteDatabase): Connection {
  const statements = new Map<string, SQLiteStatement>();
  return {
    getFirstAsync: file.getFirstAsync.bind(file),
    getAllAsync: file.getAllAsync.bind(file),
    async runAsync(sql, values) {
      const statement = statements.get(sql) ?? (await file.prepareAsync(sql));
      statements.set(sql, statement);
      try {
        await statement.executeAsync(values);
      } catch (error) {
        // SQLite would report the failure again on the statement's next use, and does so on ending it.
        statements.delete(sql);
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
  };
}
