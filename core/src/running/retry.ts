import { isSamePoint } from '../geo';
import {
  attemptsAt,
  pendingVisits,
  type Plan,
  pointOf,
  shipmentsOf,
  stateOf,
  type Stop,
  type VisitState,
} from '../model';
import { HOUR, type IsoInstant, timeOf } from '../time';
import { currentDoor } from './door';
import { isMissed, retimed, type RunContext } from './progress';

/** A route that its last stop has completed can be taken up again within the same shift. */
const REOPENS_FOR = 12 * HOUR;
/** A door that failed is likely to fail again before this. */
const RETRY_AFTER = HOUR;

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

/** The stops of one door that were failed or skipped in the same step as this one, and can be tried again. */
function missedWith(plan: Plan, stopId: string, now: IsoInstant): Stop[] {
  const stepOf = ({ id }: Stop): string => {
    const state = stateOf(plan, id);
    return 'completedAt' in state ? state.status + state.completedAt : '';
  };
  const stop = plan.visits.find(({ id }) => id === stopId)!;
  return plan.visits.filter(
    (other) =>
      other === stop ||
      (isSamePoint(pointOf(other), pointOf(stop)) &&
        stepOf(other) === stepOf(stop) &&
        canRetry(plan, other.id, now))
  );
}

/** The stops, then the deliveries of what they collect. */
function withDeliveries(plan: Plan, stops: readonly Stop[]): Stop[] {
  const deliveries = shipmentsOf(plan.visits)
    .pairs.filter(({ collection }) => stops.includes(collection))
    .map(({ delivery }) => delivery);
  return Array.from(new Set([...stops, ...deliveries]));
}

/** The visits, with these at the end of the trip that has their goods. */
function atEndOfTrip(plan: Plan, stops: readonly Stop[]): Stop[] {
  const isAboard = stops.every(
    ({ id }) => !plan.record?.leftAtDepotIds.includes(id)
  );
  const follower = pendingVisits(plan).find(
    (stop) =>
      !stops.includes(stop) &&
      (stop.placement === 'last' ||
        (isAboard && plan.schedule?.calls[stop.id]?.reload))
  );
  const visits = plan.visits.filter((stop) => !stops.includes(stop));
  visits.splice(
    follower ? visits.indexOf(follower) : visits.length,
    0,
    ...stops
  );
  return visits;
}

/** Puts a missed visit back on the list, for later. */
export function retried(plan: Plan, stopId: string, context: RunContext): Plan {
  const { record } = plan;
  if (!record || !canRetry(plan, stopId, context.now)) return plan;
  const door = missedWith(plan, stopId, context.now);
  const again = withDeliveries(plan, door).filter(({ id }) =>
    isMissed(stateOf(plan, id))
  );
  const ended = new Set<VisitState>(again.map(({ id }) => stateOf(plan, id)));
  const events = record.events.map((event) =>
    event.kind === 'attempt' && ended.has(event)
      ? { ...event, isRetried: true }
      : event
  );
  return retimed(
    {
      ...plan,
      visits: atEndOfTrip(plan, again),
      record: { ...record, events, completion: null },
    },
    context
  );
}

function isRetriedSoon(plan: Plan, stopId: string): boolean {
  const last = attemptsAt(plan, stopId).pop();
  const call = plan.schedule?.calls[stopId];
  return (
    last?.status === 'failed' &&
    call !== undefined &&
    timeOf(call.eta) < timeOf(last.completedAt) + RETRY_AFTER
  );
}

/**
 * The door that has just failed is the nearest, so a search takes it first. This puts it off again,
 * unless the driver is on the way there, and is null if nothing moves. Time the result again.
 */
export function withRetriesPutOff(kept: Plan, found: Plan): Plan | null {
  const nextIds = currentDoor(kept).map(({ id }) => id);
  const hasty = pendingVisits(found).filter(
    ({ id }) => isRetriedSoon(found, id) && !nextIds.includes(id)
  );
  if (hasty.length === 0 || !found.schedule) return null;
  const stops = withDeliveries(found, hasty).filter(
    ({ id }) => stateOf(found, id).status === 'pending'
  );
  // Without their calls they join the trip that they are put in.
  const calls = { ...found.schedule.calls };
  for (const { id } of stops) delete calls[id];
  return {
    ...found,
    visits: atEndOfTrip(found, stops),
    schedule: { ...found.schedule, calls },
  };
}
