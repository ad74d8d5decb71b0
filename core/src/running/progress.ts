import { greatCircleKm, type Point } from '../geo';
import {
  type Approach,
  destinationOf,
  findStop,
  legDrivenTo,
  type Plan,
  pointOf,
  serviceOf,
  stateOf,
  statusOf,
  type Stop,
  type StopStatus,
} from '../model';
import { rescheduleRest } from '../planning';
import type { Origin, RoadData } from '../schedule';
import { type IsoInstant, timeOf } from '../time';

// A running route keeps its visits in three groups: those handled, in the order of handling, then
// at most one arrived stop, then the pending ones.

/** A position this near the last stop is still that stop. */
const SAME_PLACE_KM = 0.05;

export interface RunContext extends RoadData {
  now: IsoInstant;
}

export function isOpen({ status }: { status: StopStatus }): boolean {
  return status === 'pending' || status === 'arrived';
}

export function isMissed({ status }: { status: StopStatus }): boolean {
  return status === 'failed' || status === 'skipped';
}

export function openVisits(plan: Plan): Stop[] {
  return plan.visits.filter(({ id }) => isOpen(stateOf(plan, id)));
}

export function currentStop(plan: Plan): Stop | null {
  return statusOf(plan) === 'active' ? (openVisits(plan)[0] ?? null) : null;
}

/** Where the vehicle goes now: to the current stop, back for a reload, or after the last stop to the end. */
export function nextPlace(plan: Plan): Stop | null {
  const stop = currentStop(plan);
  if (!stop) return destinationOf(plan);
  return plan.schedule?.calls[stop.id]?.reload ? plan.start : stop;
}

/** Where and how the vehicle last stood. A stop added offline has no roads yet, so it does not count. */
export function lastReached(plan: Plan): Pick<Origin, 'point' | 'approach'> {
  const event = plan.record?.events.filter(legDrivenTo).pop();
  if (!event) return { point: pointOf(plan.start) };
  return {
    point:
      event.kind === 'attempt'
        ? pointOf(findStop(plan, event.stopId) ?? plan.start)
        : event.point,
    approach: lastApproach(plan),
  };
}

/** A second parcel at one door has a leg of no length, and leaves the vehicle as the first did. */
function lastApproach({ record }: Plan): Approach | undefined {
  const moves = record?.events
    .map(legDrivenTo)
    .filter((leg) => leg && (leg.routing || leg.km > 0));
  return moves?.pop()?.routing?.toApproach;
}

/**
 * Where and when the drive to the pending stops begins: after the service if one is under way, and
 * otherwise at the driver's `position`, where that is given.
 */
export function originOf(
  plan: Plan,
  now: IsoInstant,
  position?: Point | null
): Origin {
  const last = lastReached(plan);
  const stop = currentStop(plan);
  const state = stop && stateOf(plan, stop.id);
  if (stop && state?.status === 'arrived')
    return {
      ...last,
      at: Math.max(
        timeOf(now),
        timeOf(state.arrival.servedAt) + serviceOf(stop)
      ),
    };
  return position &&
    last.point &&
    greatCircleKm(position, last.point) > SAME_PLACE_KM
    ? { point: position, drivenFrom: last.point, at: timeOf(now) }
    : { ...last, at: timeOf(now) };
}

/** The plan as changed at this moment, with what is left timed from then. */
export function retimed(plan: Plan, context: RunContext): Plan {
  const stamped = { ...plan, route: { ...plan.route, updatedAt: context.now } };
  return statusOf(plan) === 'active'
    ? rescheduleRest(stamped, originOf(stamped, context.now), context)
    : stamped;
}
