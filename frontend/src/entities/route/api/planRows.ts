import { type TalliedRoute, tallyOf } from '@route-optimizer/core/history';
import {
  type Plan,
  type Route,
  searchTextOf,
  type Stop,
} from '@route-optimizer/core/model';
import { writeRouteJson, type Connection } from '@/shared/storage';

// Stops cross to and from SQLite as one JSON text, since each row and parameter costs a native call.

export async function selectPlan(
  connection: Connection,
  routeId: string
): Promise<Plan | null> {
  const row = await connection.getFirstAsync<{
    body: string;
    visit_ids: string;
    stops: string;
    schedule: string | null;
    record: string | null;
  }>(
    `SELECT body, visit_ids, (SELECT group_concat(body) FROM stops WHERE route_id = routes.id) AS stops,
       (SELECT value FROM route_records WHERE route_id = routes.id AND name = 'schedule') AS schedule,
       (SELECT value FROM route_records WHERE route_id = routes.id AND name = 'record') AS record
     FROM routes WHERE id = ?`,
    [routeId]
  );
  if (!row) return null;
  const route: Route = JSON.parse(row.body);
  const stops: Stop[] = JSON.parse(`[${row.stops}]`);
  const byId = new Map(stops.map((stop) => [stop.id, stop]));
  function present(stop: Stop | undefined): Stop {
    if (!stop)
      throw new Error(`A stop of "${route.name}" is missing from storage.`);
    return stop;
  }
  return {
    route,
    start: present(stops.find(({ kind }) => kind === 'start')),
    visits: (JSON.parse(row.visit_ids) as string[]).map((id) =>
      present(byId.get(id))
    ),
    end: stops.find(({ kind }) => kind === 'end') ?? null,
    schedule: JSON.parse(row.schedule ?? 'null'),
    record: JSON.parse(row.record ?? 'null'),
  };
}

export async function selectRoutes(
  connection: Connection
): Promise<TalliedRoute[]> {
  const row = await connection.getFirstAsync<{ routes: string | null }>(
    `SELECT group_concat('{"route":' || body || ',"tally":' || tally || '}') AS routes FROM routes`
  );
  return JSON.parse(`[${row?.routes ?? ''}]`);
}

function storedStopsOf({ start, visits, end }: Plan): Stop[] {
  return end ? [start, ...visits, end] : [start, ...visits];
}

/** Writes only the parts that are not the same objects as in `before`, and gives the route as lists show it. */
export async function storePlan(
  connection: Connection,
  before: Plan | null,
  plan: Plan
): Promise<TalliedRoute> {
  const tally = tallyOf(plan);
  const routeId = plan.route.id;
  const stops = storedStopsOf(plan);
  const stored = new Set(before && storedStopsOf(before));
  await connection.runAsync(
    `INSERT INTO routes VALUES (?, ?, ?, ?) ON CONFLICT (id) DO UPDATE
     SET body = excluded.body, tally = excluded.tally, visit_ids = excluded.visit_ids`,
    [
      routeId,
      JSON.stringify(plan.route),
      JSON.stringify(tally),
      JSON.stringify(plan.visits.map(({ id }) => id)),
    ]
  );
  const kept = new Set(stops.map(({ id }) => id));
  const removed = [...stored].map(({ id }) => id).filter((id) => !kept.has(id));
  if (removed.length > 0) {
    await connection.runAsync(
      'DELETE FROM stops WHERE route_id = ? AND id IN (SELECT value FROM json_each(?))',
      [routeId, JSON.stringify(removed)]
    );
  }
  const changed = stops.filter((stop) => !stored.has(stop));
  if (changed.length > 0) {
    await connection.runAsync(
      `INSERT INTO stops SELECT json_extract(value, '$.id'), ?, value FROM json_each(?) WHERE true
       ON CONFLICT (id) DO UPDATE SET route_id = excluded.route_id, body = excluded.body`,
      [routeId, JSON.stringify(changed)]
    );
  }
  for (const part of ['schedule', 'record'] as const)
    if (plan[part] !== (before?.[part] ?? null))
      await writeRouteJson(connection, routeId, part, plan[part]);
  // History searches this, and not the stops of a thousand routes.
  if (tally.status === 'completed')
    await writeRouteJson(
      connection,
      routeId,
      'search',
      plan.visits.map(searchTextOf)
    );
  return { route: plan.route, tally };
}

/** The later parts of a split route that follow this one. */
export async function selectSequelIds(
  connection: Connection,
  routeId: string
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ id: string }>(
    `SELECT id FROM routes WHERE body ->> '$.follows.routeId' = ?`,
    [routeId]
  );
  return rows.map(({ id }) => id);
}
