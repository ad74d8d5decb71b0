import { formatDistance, formatNumber } from './format';
import { MAX_ROUTE_KM } from './limits';
import type { Plan, RoadProblem, Units } from './model';
import type { OptimizeBlocker } from './readiness';
import { findStop, mapStops, patched, stopName } from './stops';
import { toUserUnits, unitLabel } from './units';

export interface StopProblem {
  /** Null for the driver's own position. */
  stopId: string | null;
  reason: RoadProblem;
}

/** Why a route could not be planned. None of these changes it. */
export type Failure =
  | { kind: 'blocked'; blocker: OptimizeBlocker }
  | { kind: 'cancelled' }
  | { kind: 'no-connection'; cause: string }
  | { kind: 'road-problems'; problems: StopProblem[] }
  /** Each stop has roads, but none leads there from the rest of the route. */
  | { kind: 'no-road'; stopIds: string[] }
  /** With `atLeast`, straight lines proved it and `km` is their length. */
  | { kind: 'too-long'; km: number; atLeast: boolean }
  /** One drive is over the limit, so no split helps. */
  | { kind: 'leg-too-long'; km: number; stopId: string };

/** Carries a failure out of the steps of planning, whose entry points return it as a value. */
export class Refusal extends Error {
  constructor(readonly failure: Failure) {
    super(failure.kind);
  }
}

export function failureOf(error: unknown): Failure {
  if (error instanceof Refusal) return error.failure;
  throw error;
}

const NAMED_STOPS = 5;

export const ROAD_PROBLEM_TEXT: Record<RoadProblem, string> = {
  off_map: 'Outside the map that the server has',
  far_from_road: 'Too far from any road',
  no_road:
    'No road joins it to the other stops. There may be a sea between them',
  cut_off: 'No road for this vehicle joins it to the other stops',
  toll_only: 'Only a toll road leads here',
};

/** Puts a badge on the stops named and takes it off the others. The status is kept. */
export function markRoadProblems(
  plan: Plan,
  problems: readonly StopProblem[]
): Plan {
  return mapStops(plan, (stop) =>
    patched(stop, {
      roadProblem:
        problems.find(({ stopId }) => stopId === stop.id)?.reason ?? null,
    })
  );
}

function nameOf(plan: Plan, stopId: string | null): string {
  const stop = stopId === null ? null : findStop(plan, stopId);
  return stop ? stopName(stop) : 'Your position';
}

function listed(items: string[], separator: string): string {
  const more = items.length - NAMED_STOPS;
  return [
    ...items.slice(0, NAMED_STOPS),
    ...(more > 0 ? [`and ${more} more`] : []),
  ].join(separator);
}

/** Rounds up, so that a length just over the limit never reads as the limit. */
function formatExcess(km: number, units: Units): string {
  const length = Math.ceil(toUserUnits(km, 'distance', units) - 1e-4);
  const limit = Math.round(toUserUnits(MAX_ROUTE_KM, 'distance', units));
  return `${formatNumber(Math.max(length, limit + 1))} ${unitLabel('distance', units)}`;
}

/** Why a move by hand was taken back. */
export function describeRefusedMove(
  failure: Failure,
  plan: Plan,
  units: Units
): string {
  if (failure.kind === 'no-connection')
    return 'The times for that order need a connection.';
  return failure.kind === 'too-long'
    ? `It would make the route ${formatExcess(failure.km, units)} long, and the limit is ${formatDistance(MAX_ROUTE_KM, units)}.`
    : describeFailure(failure, plan, units);
}

export function describeFailure(
  failure: Failure,
  plan: Plan,
  units: Units
): string {
  const limit = formatDistance(MAX_ROUTE_KM, units);
  switch (failure.kind) {
    case 'blocked':
      return `${failure.blocker.message}.`;
    case 'cancelled':
      return 'Cancelled. Nothing has changed.';
    case 'no-connection':
      return `Needs connection: ${failure.cause}`;
    case 'road-problems': {
      const lines = failure.problems.map(
        ({ stopId, reason }) =>
          `${nameOf(plan, stopId)}: ${ROAD_PROBLEM_TEXT[reason]}.`
      );
      const isOverseas = failure.problems.some(
        ({ reason }) => reason === 'no_road'
      );
      return `${listed(lines, '\n')}\nFix the address, move the pin or remove the stop${isOverseas ? ', or plan each side as its own route' : ''}.`;
    }
    case 'no-road': {
      const names = failure.stopIds.map((stopId) => nameOf(plan, stopId));
      return `No road joins ${listed(names, '; ')} to the rest of the route. There may be a sea between them. Plan each side as its own route.`;
    }
    case 'too-long':
      return `This route is ${failure.atLeast ? 'at least ' : ''}${formatExcess(failure.km, units)} long, and the limit is ${limit}. Split it into shorter routes.`;
    case 'leg-too-long':
      return `The drive to ${nameOf(plan, failure.stopId)} alone is ${formatExcess(failure.km, units)}, and the limit is ${limit}. Add a stop on the way, then split the route.`;
  }
}
