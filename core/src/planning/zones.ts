import moment from 'moment-timezone';
import { pointOf } from './geography';
import type { ClockTime, IsoDate, IsoInstant, StopLocation } from './model';
import { zoneAt as lookUpZone } from '../time';

// Instants are milliseconds since 1970 here. Nothing reads the device's zone or uses Intl.

/** An IANA name, such as `Europe/Berlin`. */
export type Zone = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
const DAY_MIN = 1440;

/** UTC for a place that is not located yet. */
export function zoneAt(place: Pick<StopLocation, 'lat' | 'lon'>): Zone {
  const point = pointOf(place);
  return point ? lookUpZone(point) : 'UTC';
}

// Looking a zone up by name costs more than reading its offset.
const rulesByZone = new Map<Zone, moment.MomentZone>();

/** Minutes behind UTC. */
export function lagMin(ms: number, zone: Zone): number {
  const rules = rulesByZone.get(zone) ?? moment.tz.zone(zone);
  if (!rules) throw new Error(`Unknown time zone ${zone}`);
  rulesByZone.set(zone, rules);
  return rules.utcOffset(ms);
}

/** A time that the clocks skip falls after the change, and one that they repeat is the first. */
export function instantAt(date: IsoDate, time: ClockTime, zone: Zone): number {
  return instantOfWall(
    Date.parse(date) + minutesFromClock(time) * MINUTE_MS,
    zone
  );
}

/** `wall` is a local day and time, counted as if it were UTC. */
export function instantOfWall(wall: number, zone: Zone): number {
  const lagBefore = lagMin(wall - DAY_MS, zone);
  const byOldClock = wall + lagBefore * MINUTE_MS;
  const lagAfter = lagMin(byOldClock, zone);
  const byNewClock = wall + lagAfter * MINUTE_MS;
  return lagMin(byNewClock, zone) === lagAfter ? byNewClock : byOldClock;
}

// A route's ETAs fall on a few days, and a Date is slow to write.
const datesByDay = new Map<number, IsoDate>();

function dateOfWall(wall: number): IsoDate {
  const day = Math.floor(wall / DAY_MS);
  const date = datesByDay.get(day) ?? dateOf(new Date(wall).toISOString());
  datesByDay.set(day, date);
  return date;
}

/** `2027-03-02T14:00:00-05:00`: the text holds the local day and time. */
export function localInstant(ms: number, zone: Zone): IsoInstant {
  const lag = lagMin(ms, zone);
  const wall = ms - lag * MINUTE_MS;
  const minutes = Math.floor(wall / MINUTE_MS);
  const seconds = Math.floor((wall - minutes * MINUTE_MS) / 1000);
  const offset = `${lag > 0 ? '-' : '+'}${clockFromMinutes(Math.abs(lag))}`;
  return `${dateOfWall(wall)}T${clockFromMinutes(minutes)}:${twoDigits(seconds)}${offset}`;
}

/** The day in an instant's own offset. */
export function dateOf(instant: IsoInstant): IsoDate {
  return instant.slice(0, 10);
}

/** The time in an instant's own offset. */
export function clockOf(instant: IsoInstant): ClockTime {
  return instant.slice(11, 16);
}

export function shiftDate(date: IsoDate, days: number): IsoDate {
  return dateOf(new Date(Date.parse(date) + days * DAY_MS).toISOString());
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

function twoDigits(count: number): string {
  return count < 10 ? `0${count}` : `${count}`;
}

export function clockFromMinutes(minutes: number): ClockTime {
  const ofDay = ((Math.floor(minutes) % DAY_MIN) + DAY_MIN) % DAY_MIN;
  return `${twoDigits(Math.floor(ofDay / 60))}:${twoDigits(ofDay % 60)}`;
}

export function minutesFromClock(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function isClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function isIsoDate(text: string): boolean {
  return (
    /^2\d{3}-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(Date.parse(text)) &&
    shiftDate(text, 0) === text
  );
}
