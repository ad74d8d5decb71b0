import { createRequire } from 'node:module';
import { driveSide, iso1A2Code } from '@rapideditor/country-coder';
import type Holidays from 'date-holidays';
import { millisecondsInDay } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import type { Point } from '../../generated';

const require = createRequire(import.meta.url);

export function drivesOnRight({ lat, lon }: Point): boolean {
  return driveSide([lon, lat]) !== 'left';
}

/** ISO 3166-1, and empty at sea. */
export function countryAt({ lat, lon }: Point): string {
  return iso1A2Code([lon, lat]) ?? '';
}

/** The midnights that begin a country's national holidays, by `country year`. */
const holidays = new LRUCache<string, number[]>({
  max: 200,
  memoMethod(key) {
    const [country, year] = key.split(' ');
    // Loaded on first use: it is large, and most maps name no holiday.
    const Calendar: typeof Holidays = require('date-holidays');
    return new Calendar(country, { types: ['public'] })
      .getHolidays(year)
      .flatMap(({ date, start, end }) =>
        Array.from(
          { length: Math.round((+end - +start) / millisecondsInDay) },
          (_, day) => Date.parse(date.slice(0, 10)) + day * millisecondsInDay
        )
      );
  },
});

export function isPublicHoliday(country: string, midnight: number): boolean {
  const year = new Date(midnight).getUTCFullYear();
  return (
    country !== '' && holidays.memo(`${country} ${year}`).includes(midnight)
  );
}
