/** The one unit of time in core. A moment counts from 1970, or from a trip's departure. */
export type Seconds = number;
/** `2027-03-02` */
export type IsoDate = string;
/** An instant, with `Z` or an offset. */
export type IsoInstant = string;
/** `HH:MM` on a local clock. */
export type ClockTime = string;
/** Monday is 1. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

export const MINUTE: Seconds = 60;
export const HOUR: Seconds = 60 * MINUTE;
export const DAY: Seconds = 24 * HOUR;

/** A date alone gives its midnight in UTC. */
export function timeOf(text: IsoInstant | IsoDate): Seconds {
  return Math.floor(Date.parse(text) / 1000);
}

/** The day in an instant's own offset. */
export function dateOf(instant: IsoInstant): IsoDate {
  return instant.slice(0, 10);
}

/** The time in an instant's own offset. */
export function clockOf(instant: IsoInstant): ClockTime {
  return instant.slice(11, 16);
}

// A route's ETAs fall on a few days, and a Date is slow to write.
const datesByDay = new Map<number, IsoDate>();

export function utcDateAt(time: Seconds): IsoDate {
  const day = Math.floor(time / DAY);
  const date =
    datesByDay.get(day) ?? dateOf(new Date(time * 1000).toISOString());
  datesByDay.set(day, date);
  return date;
}

export function shiftDate(date: IsoDate, days: number): IsoDate {
  return utcDateAt(timeOf(date) + days * DAY);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (timeOf(to) - timeOf(from)) / DAY;
}

export function weekdayOf(date: IsoDate): Weekday {
  return (new Date(date).getUTCDay() || 7) as Weekday;
}

export function twoDigits(count: number): string {
  return count < 10 ? `0${count}` : `${count}`;
}

/** What the clock shows that long after a midnight. */
export function clockAfter(sinceMidnight: Seconds): ClockTime {
  const ofDay = ((Math.floor(sinceMidnight) % DAY) + DAY) % DAY;
  return `${twoDigits(Math.floor(ofDay / HOUR))}:${twoDigits(Math.floor((ofDay % HOUR) / MINUTE))}`;
}

export function sinceMidnight(clock: ClockTime): Seconds {
  return Number(clock.slice(0, 2)) * HOUR + Number(clock.slice(3, 5)) * MINUTE;
}

export function isClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function isIsoDate(text: string): boolean {
  return (
    /^2\d{3}-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(timeOf(text)) &&
    shiftDate(text, 0) === text
  );
}
