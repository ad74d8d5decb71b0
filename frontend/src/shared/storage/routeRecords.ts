import type { Connection } from './connection';

type RecordValue = string | Uint8Array;

/** A named value that lives and dies with its route, such as its road table. */
export async function readRouteRecord<Value extends RecordValue>(
  connection: Connection,
  routeId: string,
  name: string
): Promise<Value | null> {
  const row = await connection.getFirstAsync<{ value: Value }>(
    'SELECT value FROM route_records WHERE route_id = ? AND name = ?',
    [routeId, name]
  );
  return row?.value ?? null;
}

/** Null removes the record. A value that arrives after its route was deleted is dropped. */
export async function writeRouteRecord(
  connection: Connection,
  routeId: string,
  name: string,
  value: RecordValue | null
): Promise<void> {
  await (value === null
    ? connection.runAsync(
        'DELETE FROM route_records WHERE route_id = ? AND name = ?',
        [routeId, name]
      )
    : connection.runAsync(
        'INSERT OR REPLACE INTO route_records SELECT id, ?, ? FROM routes WHERE id = ?',
        [name, value, routeId]
      ));
}

export async function readRouteJson<Value>(
  connection: Connection,
  routeId: string,
  name: string
): Promise<Value | null> {
  return JSON.parse(
    (await readRouteRecord<string>(connection, routeId, name)) ?? 'null'
  );
}

export function writeRouteJson(
  connection: Connection,
  routeId: string,
  name: string,
  value: object | null
): Promise<void> {
  return writeRouteRecord(
    connection,
    routeId,
    name,
    value && JSON.stringify(value)
  );
}
