import {
  type ClockTime,
  DAY,
  HOUR,
  type IsoDate,
  shiftDate,
  sinceMidnight,
  type Weekday,
} from '../time';

/** Local to the stop. Either end may be empty. */
export interface TimeWindow {
  start: ClockTime | null;
  end: ClockTime | null;
  /** 1 for a window that ends next day, and more for a span of days. */
  endsAfterDays: number;
}

export interface WeeklyWindow extends TimeWindow {
  /** The days on which it opens. */
  weekdays: Weekday[];
}

/** When a stop can be served. */
export type Hours =
  | { kind: 'any' }
  /** A null date is the route's. */
  | { kind: 'once'; date: IsoDate | null; windows: TimeWindow[] }
  | { kind: 'weekly'; windows: WeeklyWindow[] };

export interface Departure {
  date: IsoDate;
  /** Local to the start. */
  departTime: ClockTime;
}

export const ANY_TIME: Hours = { kind: 'any' };
export const EVERY_DAY: Weekday[] = [1, 2, 3, 4, 5, 6, 7];

const EVENING = 18 * HOUR;
const DAWN = 6 * HOUR;
const NIGHT_SHIFT = 8 * HOUR;

/** One window on the route's date. */
export function between(
  start: ClockTime | null,
  end: ClockTime | null,
  endsAfterDays = 0
): Hours {
  return start === null && end === null
    ? ANY_TIME
    : { kind: 'once', date: null, windows: [{ start, end, endsAfterDays }] };
}

/** The same windows as opening hours for every day. */
export function repeatedDaily(hours: Hours): Hours {
  return hours.kind === 'once'
    ? {
        kind: 'weekly',
        windows: hours.windows.map((window) => ({
          ...window,
          weekdays: EVERY_DAY,
        })),
      }
    : hours;
}

/** The day on which a window without a date opens: the route's, or on a night round that night's. */
export function openingDateOf(
  { start, end, endsAfterDays }: TimeWindow,
  { date, departTime }: Departure
): IsoDate {
  const leaves = sinceMidnight(departTime);
  const closes = end === null ? null : sinceMidnight(end) + endsAfterDays * DAY;
  const isOvernight =
    start !== null && end !== null && endsAfterDays === 1 && end < start;
  if (isOvernight && departTime <= end) return shiftDate(date, -1);
  const begins = sinceMidnight(start ?? end ?? departTime);
  const isInTheNight = begins < DAWN || begins + DAY - leaves <= NIGHT_SHIFT;
  const isPast = closes === null ? begins > 0 : closes < leaves;
  return leaves >= EVENING && isInTheNight && isPast
    ? shiftDate(date, 1)
    : date;
}
