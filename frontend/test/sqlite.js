// A real SQLite database behind the part of expo-sqlite's interface that the app uses.
const { DatabaseSync } = require('@photostructure/sqlite');

/** By file name. A test may put its own database here before the first use. */
const databases = new Map();

function withBytes(row) {
  const entries = Object.entries(row).map(([name, value]) => [
    name,
    ArrayBuffer.isView(value) ? new Uint8Array(value) : value,
  ]);
  return Object.fromEntries(entries);
}

async function openDatabaseAsync(fileName) {
  if (!databases.has(fileName))
    databases.set(fileName, new DatabaseSync(':memory:'));
  const database = databases.get(fileName);
  const getAllAsync = async (sql, ...values) =>
    database
      .prepare(sql)
      .all(...values.flat())
      .map(withBytes);
  return {
    execAsync: async (sql) => void database.exec(sql),
    async prepareAsync(sql) {
      const statement = database.prepare(sql);
      return {
        executeAsync: async (...values) => statement.run(...values.flat()),
        finalizeAsync: async () => undefined,
      };
    },
    getAllAsync,
    getFirstAsync: async (...query) => (await getAllAsync(...query))[0] ?? null,
    isInTransactionAsync: async () => database.isTransaction,
  };
}

module.exports = { databases, openDatabaseAsync };
