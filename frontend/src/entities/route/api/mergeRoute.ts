import {
  covers,
  lineageOf,
  nameOfCopy,
  type Plan,
  type RouteCopy,
} from '@route-optimizer/core/model';
import { randomUUID } from 'expo-crypto';
import {
  dumpTables,
  holdsRouteRows,
  insertTables,
  ROUTE_TABLES,
  takenIds,
  writeRouteJson,
  type Connection,
  type Tables,
} from '@/shared/storage';
import { selectPlan, storePlan } from './planRows';

const RECEIVED = 'received';
const COMPARED_ROWS = {
  routes: 'id = ?',
  route_records: `route_id = ? AND name IN ('record', '${RECEIVED}')`,
};
/** Loading ticks and unsaved proofs, which outlast a newer copy of their route. */
const WORK_IN_HAND = {
  route_records: `route_id = ? AND (name = 'loaded' OR name LIKE 'proof-draft:%')`,
};

export type Merged = { routeId: string } & (
  | { outcome: 'kept' }
  /** `forked` is added beside the device's own copy, as each has work that the other lacks. */
  | { outcome: 'added' | 'updated' | 'forked'; plan: Plan }
);

function copyIn({ routes, route_records }: Tables): RouteCopy | null {
  const textOf = (name: string): string =>
    String(route_records?.find((row) => row.name === name)?.value ?? null);
  if (!routes?.[0]) return null;
  return {
    route: JSON.parse(String(routes[0].body)),
    record: JSON.parse(textOf('record')),
    received: JSON.parse(textOf(RECEIVED)) ?? [],
  };
}

/** An id is a whole string wherever it stands, in a column or in the JSON inside one. */
function withIds(tables: Tables, ids: Map<string, string>): Tables {
  if (ids.size === 0) return tables;
  return JSON.parse(
    JSON.stringify(tables).replace(
      /"([\w-]{1,80})(?=\\?")/g,
      (_, text: string) => `"${ids.get(text) ?? text}`
    )
  );
}

/** Puts the rows in the place of the route's own, and reads them back. */
async function replaceRows(
  connection: Connection,
  routeId: string,
  sent: { id: string; tables: Tables }
): Promise<Plan> {
  const inHand = await dumpTables(connection, WORK_IN_HAND, routeId);
  await connection.runAsync('DELETE FROM routes WHERE id = ?', [routeId]);
  // A stop may have moved to another route here, as when a route is split.
  const taken = await takenIds(connection, sent.tables);
  const ids = new Map(taken.map((id) => [id, randomUUID()]));
  if (routeId !== sent.id) ids.set(sent.id, routeId);
  const tables = withIds(sent.tables, ids);
  await insertTables(connection, ROUTE_TABLES, tables);
  const plan = await selectPlan(connection, routeId);
  if (
    plan?.route.id !== routeId ||
    !(await holdsRouteRows(connection, routeId, tables))
  )
    throw new Error('It has rows of another route.');
  await insertTables(connection, WORK_IN_HAND, JSON.parse(inHand));
  await connection.runAsync(
    'DELETE FROM pending_deletions WHERE route_id = ?',
    [routeId]
  );
  return plan;
}

/**
 * Takes in another device's rows of a route, unless this device has all that they hold.
 * `vehicleId` is asked only then. Reset the queries once the transaction has committed.
 */
export async function mergeRoute(
  connection: Connection,
  sent: { id: string; tables: Tables },
  vehicleId: () => Promise<string>
): Promise<Merged> {
  const copy = copyIn(sent.tables);
  if (!copy) throw new Error('A route is missing.');
  for (let number = 1; ; number++) {
    // A fork's id follows from the route's, so that the same file finds it again.
    const routeId = number === 1 ? sent.id : `${sent.id}_${number}`;
    const own = copyIn(
      JSON.parse(await dumpTables(connection, COMPARED_ROWS, routeId))
    );
    if (own && covers(own, copy)) return { outcome: 'kept', routeId };
    if (own && !covers(copy, own)) continue;
    const stored = await replaceRows(connection, routeId, sent);
    const route = {
      ...stored.route,
      name: nameOfCopy(stored.route.name, number),
      vehicleProfileId: await vehicleId(),
    };
    const plan = { ...stored, route };
    await storePlan(connection, stored, plan);
    await writeRouteJson(connection, routeId, RECEIVED, lineageOf(copy));
    const outcome = own ? 'updated' : number === 1 ? 'added' : 'forked';
    return { outcome, routeId, plan };
  }
}

/** Has the photos of routes that are about to arrive removed, should they not. `mergeRoute` lifts the mark. */
export function markForDeletion(
  connection: Connection,
  routeIds: readonly string[]
): Promise<void> {
  return connection.runAsync(
    'INSERT OR IGNORE INTO pending_deletions SELECT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM routes)',
    [JSON.stringify(routeIds)]
  );
}
