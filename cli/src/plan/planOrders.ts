import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import {
  type AddressSources,
  geocodePlan,
  stopsNeedingAttention,
} from '@route-optimizer/core/addressing';
import {
  addStops,
  callsAhead,
  createPlan,
  DEFAULT_SERVICE_MIN,
  type Departure,
  type EditContext,
  hasAvoidableLateness,
  MAX_LENGTH,
  MAX_VISITS,
  type Plan,
  setStart,
  type Stop,
  stopsOf,
  type TimedPlan,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import {
  countVehiclesNeeded,
  type FleetGoal,
  optimizePlan,
  sharePlan,
} from '@route-optimizer/core/planning';
import { dateOf } from '@route-optimizer/core/time';
import type { PlanningPorts } from '@route-optimizer/core/travel';
import {
  describeFailure,
  describeRest,
  formatEta,
  METRIC,
  roadNoticesAt,
} from '@route-optimizer/core/wording';
import {
  type Reading,
  toNewStop,
  type CodePage,
} from '@route-optimizer/core/importing';
import { readOrders } from '../read';

interface PlanRequest extends Departure {
  file: string;
  encoding?: CodePage;
  start?: string;
  returnToStart: boolean;
  vehicles: VehicleProfile[];
  fleetGoal: FleetGoal;
  /** Whether a late plan is worth some seconds more, to count the vehicles that would be on time. */
  advises: boolean;
}

export interface PlannedRoute {
  vehicle: VehicleProfile;
  /** Null for a vehicle that is not needed. */
  plan: TimedPlan | null;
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
    {
      ...request,
      name: basename(request.file),
      vehicleProfileId: request.vehicles[0].id,
    },
    context
  );
  const visits = stops.map((stop) => toNewStop(stop, DEFAULT_SERVICE_MIN));
  return addStops(setStart(empty, start, context), visits, context).plan;
}

function describeUnresolved({ location }: Stop): string {
  const matches = (location.status === 'ambiguous' ? location.suggestions : [])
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
): Promise<PlannedRoute[]> {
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

  for (const stop of stopsOf(plan))
    if (stop.location.status === 'ok' && stop.location.readAs)
      warn(`${cite(stop)} was read as ${stop.location.readAs}.`);

  const { vehicles, fleetGoal: goal } = request;
  const job = { plan, vehicle: vehicles[0], table: null };
  const outcome = await (vehicles.length === 1
    ? optimizePlan(job, server)
    : sharePlan({ ...job, vehicles, goal, newId: randomUUID }, server));
  const isTooMuchForOne =
    outcome.kind === 'planned'
      ? request.advises && hasAvoidableLateness(outcome.plan)
      : outcome.kind === 'no-room' && vehicles.length === 1;
  if (isTooMuchForOne) {
    const needed = await countVehiclesNeeded(
      { ...job, table: outcome.table },
      server
    );
    if (needed.kind === 'counted' && (needed.count ?? 0) > 1)
      warn(
        `${needed.count} vehicles like this one could do the day: give --vehicle ${needed.count} times.`
      );
  }
  if (outcome.kind !== 'planned' && outcome.kind !== 'shared')
    throw new PlanRefusal(describeFailure(outcome, plan, 'km'));
  const plans =
    outcome.kind === 'planned'
      ? [outcome.plan]
      : outcome.routes.map((route) => route?.plan ?? null);
  const schedules = plans.flatMap((timed) => timed?.schedule ?? []);
  for (const stop of stopsOf(plan))
    for (const notice of new Set(
      schedules.flatMap((schedule) =>
        roadNoticesAt(stop.id, schedule, request.date, METRIC)
      )
    ))
      warn(`${cite(stop)}: ${notice}.`);
  for (const stop of plan.visits)
    for (const { eta, wait } of schedules.flatMap(
      ({ calls }) => calls[stop.id] ?? []
    ))
      if (
        ['weekly', 'any'].includes(stop.hours.kind) &&
        wait > 0 &&
        dateOf(eta) > request.date
      )
        warn(
          `${cite(stop)} is closed until ${formatEta(eta, request.date, METRIC)}, and the route waits for it.`
        );
  for (const { stop, call } of plans.flatMap((timed) =>
    timed ? callsAhead(timed) : []
  ))
    for (const rest of call.leg.rests)
      if (rest.kind === 'ban')
        warn(`On the way to "${stop.address}": ${describeRest(rest, METRIC)}.`);
  if (schedules.some(({ roadGaps }) => roadGaps.length > 0))
    warn(
      'The map has no usable road that comes closer, so the times allow for going the rest slowly or on foot.'
    );
  if (schedules.some(({ closedRoads }) => closedRoads.length > 0))
    warn(
      'A ban at certain hours keeps this vehicle out when it is due there. Leave at another time, or move the window into the open hours.'
    );
  return vehicles.map((vehicle, index) => ({ vehicle, plan: plans[index] }));
}
