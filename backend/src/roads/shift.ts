import { offsetAt, zoneAt } from '@route-optimizer/core/time';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Point } from '../generated';

const DAY_BEGINS_MS = 6 * millisecondsInHour;
const NIGHT_BEGINS_MS = 20 * millisecondsInHour;
/** Later than the night begins, which leaves time to end a leg. */
const DAY_ENDS_MS = 22 * millisecondsInHour;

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
  const wall = departMs + offsetAt(departMs / 1000, zoneAt(place)) * 1000;
  const midnight =
    millisecondsInDay *
    Math.floor(
      (wall + millisecondsInDay - NIGHT_BEGINS_MS) / millisecondsInDay
    );
  const isDay = wall >= midnight + DAY_BEGINS_MS;
  return {
    from:
      midnight + (isDay ? DAY_BEGINS_MS : NIGHT_BEGINS_MS - millisecondsInDay),
    until: midnight + DAY_ENDS_MS,
  };
}
