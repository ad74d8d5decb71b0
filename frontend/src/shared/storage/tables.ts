import type { Connection } from './connection';

/** What makes a row a route's, in each table that holds routes. A table comes after those that it refers to. */
export const ROUTE_TABLES = {
  routes: 'id = ?',
  stops: 'route_id = ?',
  proofs: 'stop_id IN (SELECT id FROM stops WHERE route_id = ?)',
  import_batches: 'route_id = ?',
  // The undo step holds only on its own device, the search text is made anew,
  // and a finished drive has no use for 1.5 MB of drive times.
  route_records: `route_id = ? AND name NOT IN ('undo', 'search') AND NOT (name = 'road-table'
    AND (SELECT tally ->> 'status' FROM routes WHERE id = route_id) = 'completed')`,
};

/** The tables outside any route whose rows merge by their key. */
export const DEVICE_TABLES = { address_corrections: 'true' };

/** Bytes are `{ hex }`. */
export type Row = Record<string, unknown>;
export type Tables = Record<string, Row[] | undefined>;
type Selection = Record<string, string>;

const knownColumns = new Map<string, string[]>();

async function columnsOf(
  connection: Connection,
  table: string
): Promise<string[]> {
  const columns =
    knownColumns.get(table) ??
    (
      await connection.getAllAsync<{ name: string }>(
        'SELECT name FROM pragma_table_info(?)',
        [table]
      )
    ).map(({ name }) => name);
  knownColumns.set(table, columns);
  return columns;
}

/** `Tables` as JSON, with whatever columns the database has. */
export async function dumpTables(
  connection: Connection,
  selection: Selection,
  ...values: string[]
): Promise<string> {
  const dumps: string[] = [];
  for (const [table, condition] of Object.entries(selection)) {
    const fields = (await columnsOf(connection, table)).map(
      (name) =>
        `'${name}', iif(typeof(${name}) = 'blob', json_object('hex', hex(${name})), ${name})`
    );
    const dump = await connection.getFirstAsync<{ json: string }>(
      `SELECT json_group_array(json_object(${fields})) AS json FROM ${table} WHERE ${condition}`,
      values
    );
    dumps.push(`"${table}":${dump?.json}`);
  }
  return `{${dumps}}`;
}

/** Adds the rows whose key is free. Names of tables and columns come from the database, never from `tables`. */
export async function insertTables(
  connection: Connection,
  selection: Selection,
  tables: Tables
): Promise<void> {
  for (const table of Object.keys(selection)) {
    const fields = (await columnsOf(connection, table)).map(
      (name) =>
        `coalesce(unhex(value ->> '$.${name}.hex'), value ->> '${name}')`
    );
    await connection.runAsync(
      `INSERT INTO ${table} SELECT ${fields} FROM json_each(?) WHERE true ON CONFLICT DO NOTHING`,
      [JSON.stringify(tables[table] ?? [])]
    );
  }
}

/** False when a row of `tables` went to another route, or nowhere. */
export async function holdsRouteRows(
  connection: Connection,
  routeId: string,
  tables: Tables
): Promise<boolean> {
  for (const [table, condition] of Object.entries(ROUTE_TABLES)) {
    const stored = await connection.getFirstAsync<{ count: number }>(
      `SELECT count(*) AS count FROM ${table} WHERE ${condition}`,
      [routeId]
    );
    if (stored?.count !== (tables[table]?.length ?? 0)) return false;
  }
  return true;
}

/** The ids in `tables` that the database has given to other rows. */
export async function takenIds(
  connection: Connection,
  tables: Tables
): Promise<string[]> {
  const taken: string[] = [];
  for (const table of Object.keys(ROUTE_TABLES)) {
    if (!(await columnsOf(connection, table)).includes('id')) continue;
    const rows = await connection.getAllAsync<{ id: string }>(
      `SELECT id FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify((tables[table] ?? []).map(({ id }) => id))]
    );
    taken.push(...rows.map(({ id }) => id));
  }
  return taken;
}
