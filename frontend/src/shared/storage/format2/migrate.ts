import { searchTextOf } from '@route-optimizer/core/model';
import type { Connection } from '../connection';
import {
  readRouteJson,
  readRouteRecord,
  writeRouteJson,
  writeRouteRecord,
} from '../routeRecords';
import {
  newRecord,
  newRoute,
  newSchedule,
  newStop,
  newTally,
  newVehicle,
  type OldRoute,
  type OldStop,
} from './plan';
import { newLines, newTable, readOldTable } from './roads';

interface OldPlan {
  route: OldRoute;
  start: OldStop;
  visits: OldStop[];
  end: OldStop | null;
}

interface OldUndo {
  action: { stopId: string };
  before: OldPlan;
  draft?: object;
}

/** A stop that is tried again has a proof for each attempt. */
export const FORMAT_2_TABLES = `
  ALTER TABLE doomed_folders RENAME TO pending_deletions;
  CREATE INDEX routes_by_predecessor ON routes (body ->> '$.follows.routeId');
  ALTER TABLE proofs RENAME TO old_proofs;
  CREATE TABLE proofs (
    stop_id TEXT NOT NULL REFERENCES stops ON DELETE CASCADE,
    attempt INTEGER NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (stop_id, attempt)
  );
  INSERT INTO proofs SELECT stop_id, 1, json_set(
    json_remove(body, '$.lat', '$.lon'),
    '$.attempt', 1,
    '$.position', json(iif(body ->> 'lat' IS NULL, 'null', json_object('lat', body -> 'lat', 'lon', body -> 'lon')))
  ) FROM old_proofs;
  DROP TABLE old_proofs`;

function gapsOf(
  stops: OldStop[],
  byPoint: Record<string, number> = {}
): object[] {
  const keyOf = ({ lat, lon }: OldStop): string =>
    [lat, lon].map((degrees) => Math.round((degrees ?? NaN) * 1e6)).join();
  return stops
    .map((stop) => ({ stopId: stop.id, metres: byPoint[keyOf(stop)] }))
    .filter(({ metres }) => metres)
    .sort((a, b) => b.metres - a.metres);
}

async function convertRoute(
  connection: Connection,
  row: Record<'id' | 'body' | 'tally' | 'visit_ids', string>
): Promise<void> {
  const { id } = row;
  const route: OldRoute = JSON.parse(row.body);
  const bodies = await connection.getAllAsync<{ body: string }>(
    'SELECT body FROM stops WHERE route_id = ?',
    [id]
  );
  const stops = bodies.map(({ body }): OldStop => JSON.parse(body));
  const byId = new Map(stops.map((stop) => [stop.id, stop]));
  const visits = (JSON.parse(row.visit_ids) as string[]).flatMap(
    (stopId) => byId.get(stopId) ?? []
  );
  const stored = await readRouteRecord<Uint8Array>(
    connection,
    id,
    'road-table'
  );
  const table = stored && readOldTable(stored);
  const lines = await readRouteRecord<string>(connection, id, 'road-lines');
  const undo = await readRouteJson<OldUndo>(connection, id, 'undo');
  const gaps = gapsOf(stops, table?.roadGaps);

  await connection.runAsync(
    'UPDATE routes SET body = ?, tally = ? WHERE id = ?',
    [
      JSON.stringify(newRoute(route)),
      JSON.stringify(newTally(route, JSON.parse(row.tally))),
      id,
    ]
  );
  await connection.runAsync(
    `UPDATE stops SET body = value FROM json_each(?) WHERE stops.id = value ->> 'id'`,
    [JSON.stringify(stops.map(newStop))]
  );
  await writeRouteJson(
    connection,
    id,
    'schedule',
    newSchedule(route, visits, gaps)
  );
  await writeRouteJson(connection, id, 'record', newRecord(route, visits));
  if (route.status === 'completed')
    await writeRouteJson(connection, id, 'search', visits.map(searchTextOf));
  if (lines)
    await writeRouteJson(
      connection,
      id,
      'road-lines',
      newLines(lines, route.departAt, table)
    );
  // Only a route that can still be driven as it stands has a use for its old drive times.
  const isInUse =
    route.status === 'optimized' || route.status === 'active' || undo !== null;
  await writeRouteRecord(
    connection,
    id,
    'road-table',
    table && isInUse ? newTable(table) : null
  );
  if (!undo) return;
  const { before, draft, ...step } = undo;
  await writeRouteJson(connection, id, 'undo', {
    ...step,
    drafts: draft && { [step.action.stopId]: draft },
    before: {
      route: newRoute(before.route),
      start: newStop(before.start),
      visits: before.visits.map(newStop),
      end: before.end && newStop(before.end),
      schedule: newSchedule(before.route, before.visits, gaps),
      record: newRecord(before.route, before.visits),
    },
  });
}

/** Parts each route into its request, its schedule and the record of its drive. */
export async function convertToFormat2(connection: Connection): Promise<void> {
  for (const row of await connection.getAllAsync<
    Parameters<typeof convertRoute>[1]
  >('SELECT * FROM routes'))
    await convertRoute(connection, row);
  for (const { id, body } of await connection.getAllAsync<{
    id: string;
    body: string;
  }>('SELECT * FROM vehicles'))
    await connection.runAsync('UPDATE vehicles SET body = ? WHERE id = ?', [
      JSON.stringify(newVehicle(JSON.parse(body))),
      id,
    ]);
}
