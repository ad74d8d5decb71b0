import { tallyOf, type TalliedRoute } from '@route-optimizer/core/history';
import {
  stopsOf,
  type Plan,
  type Route,
  type Stop,
} from '@route-optimizer/core/planning';
import type { Connection } from '@/shared/storage';

// Stops cross to and from SQLite as one JSON text, since each row and parameter costs a native call.

export async function selectPlan(
  connection: Connection,
  routeId: string
): Promise<Plan | null> {
  const row = await connection.getFirstAsync<{
    body: string;
    visit_ids: string;
    stops: string;
  }>(
    `SELECT body, visit_ids, (SELECT group_concat(body) FROM stops WHERE route_id = routes.id) AS stops
     FROM routes WHERE id = ?`,
    [routeId]
  );
  if (!row) return null;
  const route: Route = JSON.parse(row.body);
  const stops = new Map(
    (JSON.parse(`[${row.stops}]`) as Stop[]).map((stop) => [stop.id, stop])
  );
  function stopWith(id: string): Stop {
    const stop = stops.get(id);
    if (!stop)
      throw new Error(`A stop of "${route.name}" is missing from storage.`);
    return stop;
  }
  return {
    route,
    start: stopWith(route.startStopId),
    visits: (JSON.parse(row.visit_ids) as string[]).map(stopWith),
    end: route.endStopId === null ? null : stopWith(route.endStopId),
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

/** Writes only the stops that are not the same objects as in `before`, and gives the route as lists show it. */
export async function storePlan(
  connection: Connection,
  before: Plan | null,
  plan: Plan
): Promise<TalliedRoute> {
  const tally = tallyOf(plan);
  const routeId = plan.route.id;
  const stops = stopsOf(plan);
  const stored = new Set(before && stopsOf(before));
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
  return { route: plan.route, tally };
}
