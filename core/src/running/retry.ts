import { isSamePoint } from '../geo';
import {
  attemptsAt,
  type Hours,
  pendingVisits,
  type Plan,
  pointOf,
  shipmentsOf,
  stateOf,
  type Stop,
  type TimeWindow,
  type VisitState,
  zoneOf,
} from '../model';
import { windowAround } from '../schedule';
import {
  clockOf,
  dateOf,
  daysBetween,
  HOUR,
  instantIn,
  type IsoDate,
  type IsoInstant,
  MINUTE,
  type Seconds,
  timeOf,
} from '../time';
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
    ({ id, placement }) =>
      placement === 'last' || (isAboard && plan.schedule?.calls[id]?.reload)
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

/** What is left of a stop's hours from that time, on the day that they next open. Null if they have closed. */
function hoursFrom(plan: Plan, stop: Stop, from: Seconds): Hours | null {
  const zone = zoneOf(plan, stop);
  const windows: TimeWindow[] = [];
  let date: IsoDate | null = null;
  for (let at = from; at < Infinity;) {
    const { opensAt, closesAt } = windowAround(plan, stop, at);
    if (closesAt < at) break;
    const start = instantIn(Math.max(at, opensAt), zone);
    date ??= dateOf(start);
    if (dateOf(start) !== date) break;
    const end = closesAt < Infinity ? instantIn(closesAt, zone) : null;
    windows.push({
      start: clockOf(start),
      end: end && clockOf(end),
      endsAfterDays: end ? daysBetween(date, dateOf(end)) : 0,
    });
    at = closesAt + MINUTE;
  }
  return date ? { kind: 'once', date, windows } : null;
}

/**
 * The plan to search by. The door that has just failed is the nearest and would go first, so it is
 * shut for a while, unless the driver has chosen it.
 */
export function withRetriesHeldBack(plan: Plan): Plan {
  const door = currentDoor(plan);
  const visits = plan.visits.map((stop) => {
    const last = attemptsAt(plan, stop.id).pop();
    if (last?.status !== 'failed' || !last.isRetried || door.includes(stop))
      return stop;
    const hours = hoursFrom(plan, stop, timeOf(last.completedAt) + RETRY_AFTER);
    return hours ? { ...stop, hours } : stop;
  });
  return { ...plan, visits };
}
