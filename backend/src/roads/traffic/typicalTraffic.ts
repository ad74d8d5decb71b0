import { readFile } from 'node:fs/promises';
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { SetupError } from '../../common';
import type { Point, TrafficByHour } from '../../generated';
import { localClockMs } from '../rules';

/** Two weeks, so that a route of the greatest length meets a change of the clocks at the right hour. */
const FORECAST_HOURS = 14 * 24;

export const FACTOR_RANGE = { least: 0.5, most: 5 };

const Day = z
  .array(z.number().min(FACTOR_RANGE.least).max(FACTOR_RANGE.most))
  .length(24);
const Week = z.strictObject({
  sunday: Day,
  monday: Day,
  tuesday: Day,
  wednesday: Day,
  thursday: Day,
  friday: Day,
  saturday: Day,
});
const Profile = Week.extend({ rural: Week.optional() });

export const DAY_NAMES = Week.keyof().options;

/** Drive time over that on empty roads, in a city and in open country. */
export interface TrafficFactors {
  urban: number;
  rural: number;
}

/** Factors by day of the week from Sunday and by local hour. */
export type TrafficProfile = Record<keyof TrafficFactors, number[][]>;

// A mid-sized city's week. Only a weekday's night and morning were checked against real trips.
// prettier-ignore
const WEEKDAY = [1, 1, 1, 1, 1, 1, 1.05, 1.15, 1.5, 1.5, 1.4, 1.35, 1.35, 1.35, 1.4, 1.45, 1.55, 1.6, 1.5, 1.3, 1.15, 1.1, 1.05, 1];
// prettier-ignore
const SATURDAY = [1, 1, 1, 1, 1, 1, 1, 1.05, 1.1, 1.15, 1.25, 1.3, 1.3, 1.3, 1.25, 1.25, 1.25, 1.25, 1.2, 1.15, 1.1, 1.05, 1.05, 1];
// prettier-ignore
const SUNDAY = [1, 1, 1, 1, 1, 1, 1, 1, 1.05, 1.05, 1.1, 1.15, 1.2, 1.2, 1.2, 1.2, 1.2, 1.2, 1.15, 1.1, 1.05, 1.05, 1, 1];
const CITY_WEEK = [SUNDAY, ...Array<number[]>(5).fill(WEEKDAY), SATURDAY];
/** How much of a city's delay a road in open country has. */
const RURAL_SHARE_OF_DELAY = 0.06;

export const ESTIMATED_PROFILE: TrafficProfile = {
  urban: CITY_WEEK,
  rural: CITY_WEEK.map((day) =>
    day.map((factor) => 1 + RURAL_SHARE_OF_DELAY * (factor - 1))
  ),
};

export async function readTrafficProfile(
  path: string
): Promise<TrafficProfile> {
  try {
    const text = new TextDecoder().decode(await readFile(path));
    const { rural, ...urban } = Profile.parse(JSON.parse(text));
    return {
      urban: DAY_NAMES.map((day) => urban[day]),
      rural: DAY_NAMES.map((day) => (rural ?? urban)[day]),
    };
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : (error as Error).message;
    throw new SetupError(
      `The traffic profile ${path} must be JSON with 24 factors for each of monday to sunday.\n${reason}`
    );
  }
}

export function isFlat({ urban, rural }: TrafficProfile): boolean {
  return [urban, rural].flat(2).every((factor) => factor === 1);
}

/** For a leg whose `urbanShare` runs from 0 in open country to 1 in a city. */
export function factorFor(
  { urban, rural }: TrafficFactors,
  urbanShare: number
): number {
  return rural + (urban - rural) * urbanShare;
}

export function typicalFactors(
  { urban, rural }: TrafficProfile,
  place: Point,
  ms: number
): TrafficFactors {
  const clock = new Date(localClockMs(place, ms));
  const [day, hour] = [clock.getUTCDay(), clock.getUTCHours()];
  return { urban: urban[day][hour], rural: rural[day][hour] };
}

export function trafficByHour(
  profile: TrafficProfile,
  place: Point,
  departMs: number
): TrafficByHour {
  const hours = Array.from({ length: FORECAST_HOURS }, (_, hour) =>
    typicalFactors(profile, place, departMs + hour * millisecondsInHour)
  );
  return {
    urban: hours.map(({ urban }) => urban),
    rural: hours.map(({ rural }) => rural),
  };
}
