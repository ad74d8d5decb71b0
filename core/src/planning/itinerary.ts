import { type EditContext, returnToDraft } from './editing';
import { formatDay, formatDuration } from './format';
import type {
  IsoDate,
  IsoInstant,
  Leg,
  Plan,
  Rest,
  Stop,
  VehicleProfile,
} from './model';
import { hasWindow } from './schedule/windows';
import { plainWindowDateOf } from './sequel';
import { mapStops, stopsOf } from './stops';
import { clockOf, dateOf, MINUTE_MS, minutesFromClock } from './zones';

const LONGEST_WITHOUT_REST_MIN = 12 * 60;

const REST_NAMES = {
  break: 'Break',
  daily: 'Night’s rest',
  weekly: 'Weekly rest',
} as const;

/** What is listed above a stop: the days that begin, the rests taken and the clock changes met on the way to it. */
export type Interlude =
  | { kind: 'day'; date: IsoDate }
  | { kind: 'rest'; rest: Rest }
  | { kind: 'clocks'; forwardMin: number };

/** `Break 10:30–11:15 · 45 min` */
export function describeRest({ kind, startAt, endAt }: Rest): string {
  const minutes = (Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS;
  return `${REST_NAMES[kind]} ${clockOf(startAt)}–${clockOf(endAt)} · ${formatDuration(minutes)}`;
}

function offsetMinOf(instant: IsoInstant): number {
  return (instant[19] === '-' ? -1 : 1) * minutesFromClock(instant.slice(20));
}

/** One list for each visit, and a last one for the finish. Only a route of several days names them. */
export function interludesOf({ route, visits }: Plan): Interlude[][] {
  const arrivals: { leg: Leg | null; eta: IsoInstant | null }[] = [
    ...visits,
    { leg: route.finalLeg, eta: route.finishAt },
  ];
  let day = arrivals.some(({ eta }) => eta && dateOf(eta) !== route.date)
    ? ''
    : route.date;
  let offsetMin = offsetMinOf(route.departAt);
  return arrivals.map(({ leg, eta }) => {
    const interludes: Interlude[] = [];
    function reach(instant: IsoInstant): void {
      const forwardMin = offsetMinOf(instant) - offsetMin;
      if (forwardMin !== 0) interludes.push({ kind: 'clocks', forwardMin });
      offsetMin += forwardMin;
      if (dateOf(instant) === day) return;
      day = dateOf(instant);
      interludes.push({ kind: 'day', date: day });
    }
    for (const rest of leg?.rests ?? []) {
      reach(rest.startAt);
      interludes.push({ kind: 'rest', rest });
    }
    if (eta) reach(eta);
    return interludes;
  });
}

function hasUndatedWindow(stop: Stop): boolean {
  return hasWindow(stop) && stop.windowDate === null && !stop.windowDaily;
}

/** The stops whose window came without a date, also where a split has since given it one. */
export function stopsWithPlainWindows(plan: Plan): Stop[] {
  const splitDate = plan.route.follows?.windowDate;
  return stopsOf(plan).filter(
    (stop) => hasUndatedWindow(stop) || stop.windowDate === splitDate
  );
}

/** What to offer for a timed route. */
export function offersFor(
  plan: Plan,
  vehicle: VehicleProfile
): { openingHours: boolean; rests: boolean } {
  const { route } = plan;
  if (route.status !== 'optimized' || route.finishAt === null)
    return { openingHours: false, rests: false };
  const minutes =
    (Date.parse(route.finishAt) - Date.parse(route.departAt)) / MINUTE_MS;
  const isMetOvernight = (stop: Stop): boolean =>
    stop.windowEndsNextDay && !stop.late;
  return {
    openingHours:
      dateOf(route.finishAt) > plainWindowDateOf(plan) &&
      !stopsWithPlainWindows(plan).every(isMetOvernight),
    rests: vehicle.hours.kind === 'none' && minutes > LONGEST_WITHOUT_REST_MIN,
  };
}

export function askAboutOpeningHours(plan: Plan): string {
  return `Its time windows count only on ${formatDay(plainWindowDateOf(plan))}. Treat them as daily opening hours?`;
}

/** Takes up the offer: every undated window repeats daily. */
export function treatWindowsAsOpeningHours(
  plan: Plan,
  context: Pick<EditContext, 'now'>
): Plan {
  const plain = stopsWithPlainWindows(plan);
  const next = mapStops(plan, (stop) =>
    plain.includes(stop)
      ? { ...stop, windowDate: null, windowDaily: true }
      : stop
  );
  return next === plan ? plan : returnToDraft(next, context);
}

/** Pins undated windows to a date, so that they mean the same on a route of another day. */
export function withDatedWindow(stop: Stop, date: IsoDate): Stop {
  return hasUndatedWindow(stop) ? { ...stop, windowDate: date } : stop;
}

/** Against the order entered. Null when that is unknown. */
export function savingsOf({
  route,
}: Plan): { km: number; driveMin: number } | null {
  const entered = route.report?.entered;
  return entered
    ? {
        km: entered.km - route.totalKm,
        driveMin: entered.driveMin - route.driveMin,
      }
    : null;
}
