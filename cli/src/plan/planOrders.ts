import { randomUUID } from 'node:crypto';
import {
  type AddressSources,
  geocodePlan,
  stopsNeedingAttention,
} from '@route-optimizer/core/addressing';
import {
  type Reading,
  toNewStop,
  type CodePage,
} from '@route-optimizer/core/importing';
import {
  addStops,
  type ClosedRoads,
  closedRoadsOf,
  createPlan,
  DEFAULT_SERVICE_MIN,
  describeFailure,
  describeRoadGap,
  type EditContext,
  MAX_LENGTH,
  MAX_VISITS,
  optimizePlan,
  type Plan,
  type PlanningPorts,
  type RoadGaps,
  roadGapsOf,
  type RouteFields,
  setStart,
  type Stop,
  stopsOf,
  type VehicleProfile,
} from '@route-optimizer/core/planning';
import { readOrders } from '../read';

export type Departure = Pick<RouteFields, 'date' | 'departTime'>;

interface PlanRequest extends Departure {
  file: string;
  encoding?: CodePage;
  start?: string;
  returnToStart: boolean;
  vehicle: VehicleProfile;
}

export interface PlannedOrders {
  plan: Plan;
  roadGaps: RoadGaps;
  closedRoads: ClosedRoads;
}

export class PlanRefusal extends Error {}

const SUGGESTIONS_SHOWN = 3;

function draftOf(
  request: PlanRequest,
  { stops, start: depot }: Reading,
  context: EditContext
): Plan {
  const start =
    request.start === undefined
      ? depot && toNewStop(depot, 0)
      : { address: request.start };
  if (!start)
    throw new PlanRefusal(
      'Give a start with --start: the file marks no depot.'
    );
  if (start.address.length > MAX_LENGTH.address)
    throw new PlanRefusal(
      `The start can have at most ${MAX_LENGTH.address} characters.`
    );
  if (stops.length === 0)
    throw new PlanRefusal(`${request.file} has no row with an address.`);
  if (stops.length > MAX_VISITS)
    throw new PlanRefusal(
      `${request.file} has ${stops.length} stops, and a route holds at most ${MAX_VISITS}. Move ${stops.length - MAX_VISITS} to another file.`
    );
  const empty = createPlan(
    { ...request, name: request.file, vehicleProfileId: request.vehicle.id },
    context
  );
  const visits = stops.map((stop) => toNewStop(stop, DEFAULT_SERVICE_MIN));
  return addStops(setStart(empty, start, context), visits, context).plan;
}

function describeUnresolved(stop: Stop): string {
  const matches = stop.suggestions
    .slice(0, SUGGESTIONS_SHOWN)
    .map(({ address }) => `"${address}"`);
  return matches.length > 0
    ? `is not a clear match. Did you mean ${matches.join(' or ')}?`
    : 'was not found.';
}

/** The main job: reads, geocodes and optimizes. Whatever stops it is thrown with its cause. */
export async function planOrders(
  request: PlanRequest,
  server: PlanningPorts & AddressSources,
  warn: (warning: string) => void
): Promise<PlannedOrders> {
  const context = { now: new Date().toISOString(), newId: randomUUID };
  const reading = await readOrders(request.file, request.encoding);
  const draft = draftOf(request, reading, context);
  for (const notice of reading.notices) warn(notice);
  for (const row of reading.skippedRows)
    warn(`Row ${row}: skipped, as it has no address.`);
  for (const { row, message } of reading.warnings)
    warn(`Row ${row}: ${message}`);

  const plan = await geocodePlan(draft, server, context);
  function cite(stop: Stop): string {
    const row = reading.stops[plan.visits.indexOf(stop)]?.row;
    return `${row === undefined ? 'The start' : `Row ${row}`}: "${stop.address}"`;
  }
  const unresolved = stopsNeedingAttention(plan).map(
    (stop) => `${cite(stop)} ${describeUnresolved(stop)}`
  );
  if (unresolved.length > 0)
    throw new PlanRefusal(
      [...unresolved, 'Correct each address, or give it as "lat, lon".'].join(
        '\n'
      )
    );

  const outcome = await optimizePlan(
    { plan, vehicle: request.vehicle, table: null },
    server
  );
  if (outcome.kind !== 'planned')
    throw new PlanRefusal(describeFailure(outcome, plan, 'km'));

  const roadGaps = roadGapsOf(plan, outcome.table);
  for (const stop of stopsOf(plan)) {
    const metres = roadGaps.get(stop.id);
    if (metres) warn(`${cite(stop)} is ${describeRoadGap(metres, 'km')}.`);
  }
  if (roadGaps.size > 0)
    warn(
      'The map has no usable road that comes closer, and that last stretch is not in the times. Allow for it in the service time, or give a place to stop as "lat, lon".'
    );
  const closedRoads = closedRoadsOf(outcome.plan, outcome.table);
  for (const stop of stopsOf(plan)) {
    const notice = closedRoads.get(stop.id);
    if (notice) warn(`${cite(stop)}: ${notice}.`);
  }
  if (closedRoads.size > 0)
    warn(
      'A ban at certain hours keeps this vehicle out when it is due there. Leave at another time, or give the stop a window when its road is open.'
    );
  return { plan: outcome.plan, roadGaps, closedRoads };
}
