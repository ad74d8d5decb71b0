// A real SQLite database behind the part of expo-sqlite's interface that the app uses.
const Sqlite = require('better-sqlite3');

/** By file name. A test may put its own database here before the first use. */
const databases = new Map();

function bindings(values) {
  return values
    .flat()
    .map((value) => (value instanceof Uint8Array ? Buffer.from(value) : value));
}

function withBytes(row) {
  const entries = Object.entries(row).map(([name, value]) => [
    name,
    Buffer.isBuffer(value) ? new Uint8Array(value) : value,
  ]);
  return Object.fromEntries(entries);
}

async function openDatabaseAsync(fileName) {
  if (!databases.has(fileName)) databases.set(fileName, new Sqlite(':memory:'));
  const database = databases.get(fileName);
  const getAllAsync = async (sql, ...values) =>
    database
      .prepare(sql)
      .all(...bindings(values))
      .map(withBytes);
  return {
    execAsync: async (sql) => void database.exec(sql),
    async prepareAsync(sql) {
      const statement = database.prepare(sql);
      return {
        executeAsync: async (...values) => statement.run(...bindings(values)),
        finalizeAsync: async () => undefined,
      };
    },
    getAllAsync,
    getFirstAsync: async (...query) => (await getAllAsync(...query))[0] ?? null,
    isInTransactionAsync: async () => database.inTransaction,
  };
}

module.exports = { databases, openDatabaseAsync };
