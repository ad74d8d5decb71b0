import {
  fetchLines,
  limitsOf,
  type LegRequest,
  type Route,
  type VehicleProfile,
} from '@route-optimizer/core/planning';
import {
  readRouteRecord,
  userDatabase,
  writeRouteRecord,
} from '@/shared/storage';
import { planningPorts } from './planningPorts';

/** Encoded polylines by leg, null where no road leads. */
export type RoadLines = Record<string, string | null>;

const RECORD = 'road-lines';
/** Legs of earlier orders that are kept, so that undoing a move needs no connection. */
const SPARE_LEGS = 30;

export function legKey({ from, to }: LegRequest): string {
  return `${from.lat},${from.lon}>${to.lat},${to.lon}`;
}

/** Names what decides the road between two points. Lines of another edition are not shown. */
export function editionOf(route: Route, vehicle: VehicleProfile): string {
  return JSON.stringify([
    limitsOf(vehicle),
    route.departAt,
    route.report?.traffic === 'live' && route.optimizedAt,
  ]);
}

export async function loadRoadLines(
  routeId: string,
  edition: string
): Promise<RoadLines> {
  const text = await userDatabase.read((connection) =>
    readRouteRecord<string>(connection, routeId, RECORD)
  );
  const stored =
    text === null
      ? null
      : (JSON.parse(text) as { edition: string; lines: RoadLines });
  return stored?.edition === edition ? stored.lines : {};
}

export function saveRoadLines(
  routeId: string,
  edition: string,
  lines: RoadLines
): Promise<void> {
  return userDatabase.write((connection) =>
    writeRouteRecord(
      connection,
      routeId,
      RECORD,
      JSON.stringify({ edition, lines })
    )
  );
}

/** `known` with the lines of the legs that it lacks, as many as the server gave. */
export async function completeRoadLines(
  known: RoadLines,
  legs: LegRequest[],
  vehicle: VehicleProfile,
  signal: AbortSignal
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
      onLine: (line, index) => (lines[legKey(missing[index])] = line),
    },
    planningPorts
  );
  return lines;
}
