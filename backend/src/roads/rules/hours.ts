import { createRequire } from 'node:module';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { LRUCache } from 'lru-cache';
import type OpeningHours from 'opening_hours';
import type { Point } from '../../generated';
import { countryAt, isPublicHoliday } from './country';
import { localClockMs, type Span } from './localClock';

/** Whether hours in OpenStreetMap's syntax, such as `Mo-Fr 07:00-09:00`, hold. */
export type InForce = (hours: string) => boolean;

const WEEKDAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const HOLIDAY = /\b(PH|SH)\b(?: ?([+-]\d+) days?)?/gi;
const DAYLIGHT = /sunrise|sunset|dawn|dusk/i;
const DEPENDS_ON_PLACE = new RegExp(`PH|winter|summer|${DAYLIGHT.source}`, 'i');

const require = createRequire(import.meta.url);
const parsed = new LRUCache<string, OpeningHours>({ max: 5000 });
const days = new LRUCache<string, Span[]>({ max: 200_000 });

function parse(hours: string, sunAt?: Point): OpeningHours {
  const key = `${hours} ${sunAt?.lat} ${sunAt?.lon}`;
  // Loaded on first use, since every search thread would pay for it at start.
  const Parser = require('opening_hours');
  const schedule: OpeningHours =
    parsed.get(key) ??
    new Parser(hours, sunAt && { lat: `${sunAt.lat}`, lon: `${sunAt.lon}` });
  parsed.set(key, schedule);
  return schedule;
}

// The parser works by this machine's clock, so a place's clock is passed off as that.
function toMachineDate(clockMs: number): Date {
  return new Date(new Date(clockMs).toISOString().slice(0, -1));
}

function toClockMs(date: Date): number {
  return +date - date.getTimezoneOffset() * millisecondsInMinute;
}

/** Where the sun rises by this machine's clock when it does at `place` by the clock there. */
function sunTwin(place: Point, midnight: number): Point {
  const aheadMs = toClockMs(new Date(midnight)) - localClockMs(place, midnight);
  const lon = place.lon + (360 * aheadMs) / millisecondsInDay;
  return { lat: Math.round(place.lat), lon: Math.round(lon) };
}

/**
 * The same hours for one day, with dates in the parser's form, seasons as months and holidays as
 * weekdays. The parser has the holidays of few countries. School holidays are not known, so every
 * day counts as term time.
 */
function spelledOut(
  hours: string,
  lat: number,
  country: string,
  midnight: number
): string {
  function weekdayOf(day: number): string {
    return WEEKDAYS[new Date(day).getUTCDay()];
  }
  return hours
    .replace(/\d{4}-\d\d-\d\d/g, (day) => format(parseISO(day), 'yyyy MMM dd'))
    .replace(/winter|summer/gi, (season) =>
      /winter/i.test(season) === lat >= 0 ? 'Nov-Apr' : 'May-Oct'
    )
    .replace(HOLIDAY, (_, kind: string, offset = '0') => {
      // Yesterday's hours may run past midnight.
      const matching = [midnight - millisecondsInDay, midnight].filter(
        (day) =>
          /PH/i.test(kind) &&
          isPublicHoliday(country, day - Number(offset) * millisecondsInDay)
      );
      const otherDay = midnight + 3 * millisecondsInDay;
      return (matching.length > 0 ? matching : [otherDay])
        .map(weekdayOf)
        .join();
    });
}

export function isHours(text: string): boolean {
  try {
    parse(spelledOut(text, 0, '', 0)).getState(new Date(0));
    // A comment in quotes says when in words.
    return !text.includes('"');
  } catch {
    return false;
  }
}

/** All that hours depend on at a place, which is nothing unless they name holidays, seasons or the sun. */
export function calendarOf(
  hours: string,
  place: Point
): [country?: string, lat?: number, lon?: number] {
  return DEPENDS_ON_PLACE.test(hours)
    ? [countryAt(place), Math.round(place.lat), Math.round(place.lon)]
    : [];
}

function calendarAt(place: Point): (hours: string, midnight: number) => Span[] {
  const calendars: Record<string, ReturnType<typeof calendarOf>> = {};
  return (hours, midnight) => {
    const calendar = (calendars[hours] ??= calendarOf(hours, place));
    const [country = ''] = calendar;
    const key = `${midnight} ${calendar} ${hours}`;
    let spans = days.get(key);
    if (!spans) {
      spans = parse(
        spelledOut(hours, place.lat, country, midnight),
        DAYLIGHT.test(hours) ? sunTwin(place, midnight) : undefined
      )
        .getOpenIntervals(
          toMachineDate(midnight),
          toMachineDate(midnight + millisecondsInDay)
        )
        .map(([from, until]) => ({
          from: toClockMs(from),
          until: toClockMs(until),
        }));
      days.set(key, spans);
    }
    return spans;
  };
}

/** The times when the hours hold, in order and cut to `within`. */
export function spansOf(hours: string, place: Point, within: Span): Span[] {
  const spansOn = calendarAt(place);
  const spans: Span[] = [];
  const first = within.from - (within.from % millisecondsInDay);
  for (let day = first; day < within.until; day += millisecondsInDay) {
    for (const span of spansOn(hours, day)) {
      const from = Math.max(span.from, within.from);
      const until = Math.min(span.until, within.until);
      const last = spans.at(-1);
      if (last?.until === from) last.until = until;
      else if (from < until) spans.push({ from, until });
    }
  }
  return spans;
}

export function inForceAt(place: Point, instantMs: number): InForce {
  const spansOn = calendarAt(place);
  const clock = localClockMs(place, instantMs);
  return (hours) =>
    spansOn(hours, clock - (clock % millisecondsInDay)).some(
      ({ from, until }) => from <= clock && clock < until
    );
}
