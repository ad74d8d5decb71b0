import { readFile } from 'node:fs/promises';
import { lagMin, zoneAt } from '@route-optimizer/core/planning';
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { SetupError } from '../../common';
import type { Point } from '../../generated';

/** Two weeks, so that a route of the greatest length meets a change of the clocks at the right hour. */
const FORECAST_HOURS = 14 * 24;

const Day = z.array(z.number().min(0.5).max(5)).length(24);
const Profile = z.strictObject({
  sunday: Day,
  monday: Day,
  tuesday: Day,
  wednesday: Day,
  thursday: Day,
  friday: Day,
  saturday: Day,
});

/** Drive time over that on empty roads, by day of the week from Sunday and by local hour. */
export type TrafficProfile = number[][];

// An estimate of a mid-sized city's week, not a measurement.
// prettier-ignore
const WEEKDAY = [1, 1, 1, 1, 1, 1.02, 1.08, 1.2, 1.25, 1.16, 1.11, 1.11, 1.13, 1.13, 1.15, 1.2, 1.26, 1.28, 1.19, 1.1, 1.05, 1.03, 1.02, 1];
// prettier-ignore
const SATURDAY = [1, 1, 1, 1, 1, 1, 1, 1.02, 1.04, 1.07, 1.1, 1.13, 1.14, 1.13, 1.12, 1.11, 1.11, 1.1, 1.09, 1.06, 1.04, 1.03, 1.02, 1];
// prettier-ignore
const SUNDAY = [1, 1, 1, 1, 1, 1, 1, 1, 1.02, 1.03, 1.05, 1.07, 1.08, 1.08, 1.08, 1.08, 1.08, 1.08, 1.07, 1.05, 1.03, 1.02, 1, 1];

export const ESTIMATED_PROFILE: TrafficProfile = [
  SUNDAY,
  WEEKDAY,
  WEEKDAY,
  WEEKDAY,
  WEEKDAY,
  WEEKDAY,
  SATURDAY,
];

export async function readTrafficProfile(
  path: string
): Promise<TrafficProfile> {
  try {
    const days = Profile.parse(JSON.parse(await readFile(path, 'utf8')));
    return Profile.keyof().options.map((day) => days[day]);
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

export function isFlat(profile: TrafficProfile): boolean {
  return profile.every((day) => day.every((factor) => factor === 1));
}

function factorIn(profile: TrafficProfile, zone: string, ms: number): number {
  const clock = new Date(ms - lagMin(ms, zone) * 60_000);
  return profile[clock.getUTCDay()][clock.getUTCHours()];
}

export function typicalFactor(
  profile: TrafficProfile,
  place: Point,
  ms: number
): number {
  return factorIn(profile, zoneAt(place), ms);
}

/** Each hour's factor over that of the first. */
export function hourlyFactors(
  profile: TrafficProfile,
  place: Point,
  departMs: number
): number[] {
  const zone = zoneAt(place);
  const first = factorIn(profile, zone, departMs);
  return Array.from(
    { length: FORECAST_HOURS },
    (_, hour) =>
      factorIn(profile, zone, departMs + hour * millisecondsInHour) / first
  );
}
