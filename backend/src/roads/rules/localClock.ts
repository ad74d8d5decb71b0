import { offsetAt, zoneAt } from '@route-optimizer/core/time';
import type { Point } from '../../generated';

/** By the local clock, counted as if it were UTC. */
export interface Span {
  from: number;
  until: number;
}

/** What the clocks of a place show at an instant, counted as if it were UTC. */
export function localClockMs(place: Point, instantMs: number): number {
  return instantMs + 1000 * offsetAt(instantMs / 1000, zoneAt(place));
}

export function instantOfClock(place: Point, clockMs: number): number {
  const near = 2 * clockMs - localClockMs(place, clockMs);
  return clockMs + near - localClockMs(place, near);
}
