import { lagMin, zoneAt } from '@route-optimizer/core/planning';
import { DAY_MS, HOUR_MS } from '../common';
import type { Point } from '../generated';

const DAY_BEGINS_MS = 6 * HOUR_MS;
const NIGHT_BEGINS_MS = 20 * HOUR_MS;
/** Later than the night begins, which leaves time to end a leg. */
const DAY_ENDS_MS = 22 * HOUR_MS;

/** By the local clock, counted as if it were UTC. */
export interface Span {
  from: number;
  until: number;
}

/**
 * The span in which a departure may be on the road. A matrix cannot know when each of its pairs
 * is driven, so timed bans count for a whole shift.
 */
export type Shift = Span;

/** A day's departures share one shift, so that its legs agree with its matrix. A night's goes on through the next day. */
export function shiftOf(place: Point, departMs: number): Shift {
  const wall = departMs - lagMin(departMs, zoneAt(place)) * 60_000;
  const midnight =
    DAY_MS * Math.floor((wall + DAY_MS - NIGHT_BEGINS_MS) / DAY_MS);
  const isDay = wall >= midnight + DAY_BEGINS_MS;
  return {
    from: midnight + (isDay ? DAY_BEGINS_MS : NIGHT_BEGINS_MS - DAY_MS),
    until: midnight + DAY_ENDS_MS,
  };
}
