import type { Plan, VehicleProfile } from '@route-optimizer/core/model';
import {
  fetchLines,
  type RouteLeg,
  routeLegsOf,
} from '@route-optimizer/core/planning';
import type { RoutedLeg } from '@route-optimizer/core/travel';
import { readRouteJson, userDatabase, writeRouteJson } from '@/shared/storage';
import { planningPorts } from './planningPorts';

/** The line is an encoded polyline, and null where no road leads. */
export type RoadLine = Pick<RoutedLeg, 'line' | 'steps'>;
/** By `legKey`. */
export type RoadLines = Record<string, RoadLine | undefined>;

const RECORD = 'road-lines';
/** Legs of earlier orders that are kept, so that undoing a move needs no connection. */
const SPARE_LEGS = 30;

/** Names all that decides the road between two points, so that a line is shown only with its own times. */
export function legKey({ from, to, routing }: RouteLeg): string {
  return [
    `${from.lat},${from.lon}>${to.lat},${to.lon}`,
    ...Object.values(routing ?? {}),
  ].join('/');
}

export async function loadRoadLines(routeId: string): Promise<RoadLines> {
  return (
    (await userDatabase.read((connection) =>
      readRouteJson<RoadLines>(connection, routeId, RECORD)
    )) ?? {}
  );
}

export function saveRoadLines(
  routeId: string,
  lines: RoadLines
): Promise<void> {
  return userDatabase.write((connection) =>
    writeRouteJson(connection, routeId, RECORD, lines)
  );
}

/** `known` with the lines of the legs that it lacks, as many as the server gave. */
export async function completeRoadLines(
  known: RoadLines,
  legs: RouteLeg[],
  vehicle: VehicleProfile,
  signal?: AbortSignal
): Promise<RoadLines> {
  const needed = new Set(legs.map(legKey));
  const spares = Object.keys(known).filter((key) => !needed.has(key));
  const lines = { ...known };
  for (const key of spares.slice(0, -SPARE_LEGS)) delete lines[key];
  const missing = legs.filter((leg) => !(legKey(leg) in known));
  await fetchLines(
    {
      vehicle,
      legs: missing,
      signal,
      onLeg: ({ line, steps }, index) =>
        (lines[legKey(missing[index])] = { line, steps }),
    },
    planningPorts
  );
  return lines;
}

/** The road of each of `routeLegsOf(plan)`, after fetching and storing what the device lacks. */
export async function gatherRoadLines(
  plan: Plan,
  vehicle: VehicleProfile
): Promise<(RoadLine | undefined)[]> {
  const legs = routeLegsOf(plan);
  let lines = await loadRoadLines(plan.route.id);
  if (legs.some((leg) => !lines[legKey(leg)])) {
    lines = await completeRoadLines(lines, legs, vehicle);
    await saveRoadLines(plan.route.id, lines);
  }
  return legs.map((leg) => lines[legKey(leg)]);
}
