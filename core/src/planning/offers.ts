import {
  departureOf,
  type EditContext,
  lateVisits,
  mapStops,
  type Plan,
  repeatedDaily,
  returnToDraft,
  type Stop,
  stopsOf,
  type VehicleProfile,
} from '../model';
import { dateOf, HOUR, timeOf } from '../time';
import { plainWindowDateOf } from './sequel';

const LONGEST_WITHOUT_REST = 12 * HOUR;

/** The stops whose windows close and came without a date, also where a split has since given them one. */
export function stopsWithPlainWindows(plan: Plan): Stop[] {
  const splitDate = plan.route.follows?.windowDate;
  return stopsOf(plan).filter(
    ({ hours }) =>
      hours.kind === 'once' &&
      (hours.date === null || hours.date === splitDate) &&
      hours.windows.some(({ end }) => end !== null)
  );
}

/** What to offer for an optimized route. Daily hours can help only one that still has visits to make on a later day. */
export function offersFor(
  plan: Plan,
  vehicle: VehicleProfile
): { openingHours: boolean; rests: boolean } {
  const { schedule, record, visits } = plan;
  if (record || !schedule) return { openingHours: false, rests: false };
  const plain = stopsWithPlainWindows(plan);
  const duration = timeOf(schedule.finish.eta) - timeOf(departureOf(plan));
  const onLaterDays = visits.filter(
    ({ id }) => dateOf(schedule.calls[id]?.eta ?? '') > plainWindowDateOf(plan)
  );
  const missesItsDay = lateVisits(plan).some(
    (stop) =>
      plain.includes(stop) &&
      onLaterDays.includes(stop) &&
      (schedule.calls[stop.id]?.lateBy ?? 0) > LONGEST_WITHOUT_REST / 2
  );
  return {
    openingHours:
      missesItsDay ||
      (plain.length > 0 &&
        onLaterDays.length > 0 &&
        duration > LONGEST_WITHOUT_REST),
    rests: vehicle.hours.kind === 'none' && duration > LONGEST_WITHOUT_REST,
  };
}

/** Takes up the offer: every undated window repeats daily. */
export function treatWindowsAsOpeningHours(
  plan: Plan,
  context: Pick<EditContext, 'now'>
): Plan {
  const plain = stopsWithPlainWindows(plan);
  const next = mapStops(plan, (stop) =>
    plain.includes(stop) ? { ...stop, hours: repeatedDaily(stop.hours) } : stop
  );
  return next === plan ? plan : returnToDraft(next, context);
}
