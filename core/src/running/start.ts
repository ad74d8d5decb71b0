import {
  departureOf,
  type DriveRecord,
  mapStops,
  type Plan,
  statusOf,
  zoneOf,
} from '../model';
import { reorderPlan, rescheduleRest } from '../planning';
import {
  dateOf,
  daysBetween,
  HOUR,
  instantIn,
  type IsoDate,
  type IsoInstant,
  shiftDate,
  timeAt,
  timeOf,
} from '../time';
import { leftBehind } from './loading';
import { originOf, type RunContext } from './progress';

/** A start this near the departure belongs to it, also across midnight. */
const SAME_SHIFT = 6 * HOUR;

/** The date to offer for a route that is started on another day than its own, or null. */
export function dateToMoveTo(plan: Plan, now: IsoInstant): IsoDate | null {
  const { date, departTime } = plan.route;
  const [time, zone] = [timeOf(now), zoneOf(plan)];
  const late = time - timeOf(departureOf(plan));
  if (Math.abs(late) <= SAME_SHIFT) return null;
  // Setting off early is harmless where no window waits for the route's date.
  if (late < 0 && plan.visits.every(({ hours }) => hours.kind !== 'once'))
    return null;
  const today = dateOf(instantIn(time, zone));
  const day =
    [shiftDate(today, -1), shiftDate(today, 1)].find(
      (near) => Math.abs(time - timeAt(near, departTime, zone)) <= SAME_SHIFT
    ) ?? today;
  return day === date ? null : day;
}

/** The route's windows move with it. One that is dated for a later day is an appointment, and stays. */
function movedTo(plan: Plan, date: IsoDate): Plan {
  const days = daysBetween(plan.route.date, date);
  return mapStops({ ...plan, route: { ...plan.route, date } }, (stop) => {
    const { hours } = stop;
    return hours.kind === 'once' && hours.date && hours.date <= plan.route.date
      ? { ...stop, hours: { ...hours, date: shiftDate(hours.date, days) } }
      : stop;
  });
}

/** Times the route from this moment, and keeps those times to hold the real ones against. */
export function started(
  plan: Plan,
  date: IsoDate | undefined,
  context: RunContext
): Plan {
  if (statusOf(plan) !== 'optimized') return plan;
  const { now } = context;
  const dated = date ? movedTo(plan, date) : plan;
  const ids = plan.visits.map(({ id }) => id);
  const record: DriveRecord = {
    startedAt: instantIn(timeOf(now), zoneOf(plan)),
    numbers: Object.fromEntries(ids.map((id, index) => [id, index + 1])),
    promised: null,
    leftAtDepotIds: leftBehind(plan, 1),
    events: [],
    completion: null,
  };
  const begun = { ...dated, route: { ...dated.route, updatedAt: now }, record };
  const { schedule } = rescheduleRest(begun, originOf(begun, now), context);
  const promised = schedule && {
    etas: Object.fromEntries(ids.map((id) => [id, schedule.calls[id]?.eta])),
    finishAt: schedule.finish.eta,
    pace: schedule.pace,
  };
  return { ...begun, schedule, record: { ...record, promised } };
}

export function canPutBack({ record }: Plan): boolean {
  return (
    record !== null &&
    !record.completion &&
    record.events.every(({ kind }) => kind === 'replanned')
  );
}

/** Takes back Start. The route keeps its order, and is a draft if a stop has no roads yet. */
export function putBack(plan: Plan, context: RunContext): Plan {
  if (!canPutBack(plan)) return plan;
  const route = { ...plan.route, updatedAt: context.now };
  const unstarted = { ...plan, route, record: null };
  const stay = { stopId: '', toIndex: 0 };
  const outcome = reorderPlan(unstarted, stay, context);
  return outcome.kind === 'planned'
    ? outcome.plan
    : { ...unstarted, schedule: null };
}
