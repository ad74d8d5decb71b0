import { lagMin, zoneAt } from '@route-optimizer/core/planning';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Point } from '../../generated';

/** By the local clock, counted as if it were UTC. */
export interface Span {
  from: number;
  until: number;
}

/** What the clocks of a place show at an instant, counted as if it were UTC. */
export function localClockMs(place: Point, instantMs: number): number {
  return instantMs - lagMin(instantMs, zoneAt(place)) * millisecondsInMinute;
}

export function instantOfClock(place: Point, clockMs: number): number {
  const near = 2 * clockMs - localClockMs(place, clockMs);
  return clockMs + near - localClockMs(place, near);
}
