import type { Point } from '@route-optimizer/core/geo';
import {
  type Plan,
  pointOf,
  type Stop,
  stopsOf,
} from '@route-optimizer/core/model';
import type { Status } from '@/shared/api';

/** What the map shows first: the stop, else its best guess, else the route, else the region. */
export function firstView(
  plan: Plan,
  stop: Stop,
  bounds: Status['region']['bounds'] | undefined
): Point[] {
  const own =
    pointOf(stop) ??
    (stop.location.status === 'ambiguous' && stop.location.suggestions[0]);
  if (own) return [{ lat: own.lat, lon: own.lon }];
  const others = stopsOf(plan).flatMap((other) => pointOf(other) ?? []);
  if (others.length > 0 || !bounds) return others;
  return [
    { lat: bounds.south, lon: bounds.west },
    { lat: bounds.north, lon: bounds.east },
  ];
}
