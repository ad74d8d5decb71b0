import {
  type Failure,
  findStop,
  formatCount,
  formatNumber,
  MAX_ROUTE_KM,
  type Plan,
  type RoadLimit,
  type RoadProblem,
  stopName,
  toUserUnits,
  unitLabel,
  type Units,
} from '../model';
import { formatDistance } from './format';

const NAMED_STOPS = 5;

const ROAD_PROBLEM_TEXT: Record<RoadProblem['reason'], string> = {
  off_map: 'Outside the map that the server has',
  far_from_road: 'Too far from any road',
  no_road:
    'No road joins it to the other stops. There may be a sea between them',
  cut_off: 'No road for this vehicle joins it to the other stops',
  toll_only: 'Only a toll road leads here',
};

const LIMIT_NAMES: Record<RoadLimit['kind'], string> = {
  height: 'height limit',
  width: 'width limit',
  length: 'length limit',
  weight: 'weight limit',
  axleLoad: 'axle load limit',
  axles: 'axle limit',
  hazmat: 'ban on dangerous goods',
  tunnel: 'tunnel closed to this load',
  vehicleBan: 'ban on this kind of vehicle',
  barrier: 'barrier',
  ferry: 'ferry',
  motorway: 'motorway',
};

/** `3.0 m bridge on Mill Lane` */
function describeLimit(
  { kind, value, structure, street }: RoadLimit,
  units: Units
): string {
  const quantity =
    kind === 'weight' || kind === 'axleLoad' ? 'weight' : 'height';
  const shown = value && toUserUnits(value, quantity, units);
  const size =
    shown &&
    (kind === 'axles'
      ? value
      : `${formatNumber(shown, shown < 1000 ? 1 : 0)} ${unitLabel(quantity, units)}`);
  const name =
    (['height', 'weight', 'barrier'].includes(kind) && structure) ||
    LIMIT_NAMES[kind];
  return [size, name, street && `on ${street}`].filter(Boolean).join(' ');
}

export function describeRoadProblem(
  { reason, limit }: RoadProblem,
  units: Units
): string {
  return (
    ROAD_PROBLEM_TEXT[reason] +
    (limit ? ` (${describeLimit(limit, units)})` : '')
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
  // A route that is under way can be neither split nor shared.
  const advice = (planning: string, driving: string): string =>
    plan.record ? driving : planning;
  const names =
    'stopIds' in failure
      ? listed(
          failure.stopIds.map((stopId) => nameOf(plan, stopId)),
          '; '
        )
      : '';
  switch (failure.kind) {
    case 'server-error':
      return failure.cause;
    case 'far-stops':
      return `${names} ${failure.stopIds.length === 1 ? 'is' : 'are at least'} ${formatDistance(failure.km, units)} from the other stops, and the limit is ${limit}. Check the address, and that the latitude comes first. If it is right, ${advice('split the route', 'remove the stop')}.`;
    case 'too-big':
      return `The load of ${names} is more than the vehicle can carry. Divide it into smaller stops, or use a larger vehicle.`;
    case 'no-room':
      return `There is no room for ${formatCount(failure.stopIds.length, 'stop')}: ${names}. ${advice('Let the vehicle reload, or give it fewer stops', 'Remove or skip what does not fit')}.`;
    case 'overload':
      return `In that order the vehicle is over its capacity${names && ` at ${names}`}.`;
    case 'not-collected':
      return `A shipment must be collected before it is delivered, on the same trip: ${names}.`;
    case 'not-aboard':
      return `The goods are loaded for another trip: ${names}.`;
    case 'blocked':
      return `${failure.blocker.message}.`;
    case 'cancelled':
      return 'Cancelled. Nothing has changed.';
    case 'no-connection':
      return `Needs connection: ${failure.cause}`;
    case 'road-problems': {
      const lines = failure.problems.map(
        ({ stopId, problem }) =>
          `${nameOf(plan, stopId)}: ${describeRoadProblem(problem, units)}.`
      );
      const isOverseas = failure.problems.some(
        ({ problem }) => problem.reason === 'no_road'
      );
      return `${listed(lines, '\n')}\nFix the address, move the pin or remove the stop${isOverseas && !plan.record ? ', or plan each side as its own route' : ''}.`;
    }
    case 'no-road':
      return `No road joins ${names} to the rest of the route. There may be a sea between them. ${advice('Plan each side as its own route', 'Correct or remove the stop')}.`;
    case 'too-long':
      return `This route is ${failure.atLeast ? 'at least ' : ''}${formatExcess(failure.km, units)} long, and the limit is ${limit}. ${advice('Split it into shorter routes', 'Remove a far stop')}.`;
    case 'leg-too-long':
      return `The drive to ${nameOf(plan, failure.stopId)} alone is ${formatExcess(failure.km, units)}, and the limit is ${limit}. ${advice('Add a stop on the way, then split the route', 'Correct or remove the stop')}.`;
  }
}
