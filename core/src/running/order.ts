import {
  type Failure,
  pendingVisits,
  type Plan,
  shipmentsOf,
  stateOf,
  statusOf,
  type Stop,
  type VisitState,
} from '../model';
import { reorderPlan } from '../planning';
import { HOUR, type IsoInstant, timeOf } from '../time';
import { doorsAhead } from './door';
import { isMissed, originOf, retimed, type RunContext } from './progress';

/** A route that its last stop has completed can be taken up again within the same shift. */
const REOPENS_FOR = 12 * HOUR;

/**
 * Moves a stop, with the others of its door, to the head of the pending ones: an arrived stop is
 * finished first. Its load can forbid that.
 */
export function doNext(
  plan: Plan,
  stopId: string,
  context: RunContext
): { kind: 'planned'; plan: Plan } | Failure {
  if (!canDoNext(plan, stopId)) return { kind: 'planned', plan };
  const doors = movableDoors(plan);
  const door = doors.find((stops) => stops.some(({ id }) => id === stopId))!;
  const toIndex = plan.visits.indexOf(doors[0][0]);
  const visits = plan.visits.filter((stop) => !door.includes(stop));
  visits.splice(toIndex, 0, ...door);
  // Without their calls they join the trip that they are put in.
  const calls = { ...plan.schedule?.calls };
  for (const { id } of door) delete calls[id];
  return reorderPlan(
    { ...plan, visits, schedule: plan.schedule && { ...plan.schedule, calls } },
    { stopId: door[0].id, toIndex, origin: originOf(plan, context.now) },
    context
  );
}

function movableDoors(plan: Plan): Stop[][] {
  return doorsAhead(plan).filter(
    ([{ id }]) => stateOf(plan, id).status === 'pending'
  );
}

export function canDoNext(plan: Plan, stopId: string): boolean {
  const index = movableDoors(plan).findIndex((door) =>
    door.some(({ id }) => id === stopId)
  );
  return statusOf(plan) === 'active' && index > 0;
}

/** The collection that was failed or skipped, and left this delivery nothing to bring. */
export function missedCollectionOf(plan: Plan, stopId: string): Stop | null {
  const pair = shipmentsOf(plan.visits).pairs.find(
    ({ delivery }) => delivery.id === stopId
  );
  return pair && isMissed(stateOf(plan, pair.collection.id))
    ? pair.collection
    : null;
}

export function canRetry(plan: Plan, stopId: string, now: IsoInstant): boolean {
  const completedAt = plan.record?.completion?.at ?? now;
  return (
    isMissed(stateOf(plan, stopId)) &&
    !missedCollectionOf(plan, stopId) &&
    timeOf(now) - timeOf(completedAt) <= REOPENS_FOR
  );
}

/** Puts a missed stop, and the delivery of its pair, at the end of the trip that has its goods. */
export function retried(plan: Plan, stopId: string, context: RunContext): Plan {
  const { record, schedule } = plan;
  if (!record || !canRetry(plan, stopId, context.now)) return plan;
  const pair = shipmentsOf(plan.visits).pairs.find(
    ({ collection }) => collection.id === stopId
  );
  const again = (
    pair
      ? [pair.collection, pair.delivery]
      : plan.visits.filter(({ id }) => id === stopId)
  ).filter(({ id }) => isMissed(stateOf(plan, id)));
  const ended = new Set<VisitState>(again.map(({ id }) => stateOf(plan, id)));
  const events = record.events.map((event) =>
    event.kind === 'attempt' && ended.has(event)
      ? { ...event, isRetried: true }
      : event
  );
  const isAboard = !record.leftAtDepotIds.includes(stopId);
  const follower = pendingVisits(plan).find(
    ({ id, placement }) =>
      placement === 'last' || (isAboard && schedule?.calls[id]?.reload)
  );
  const visits = plan.visits.filter((stop) => !again.includes(stop));
  visits.splice(
    follower ? visits.indexOf(follower) : visits.length,
    0,
    ...again
  );
  return retimed(
    { ...plan, visits, record: { ...record, events, completion: null } },
    context
  );
}
