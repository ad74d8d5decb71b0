import { contains, type Point } from '@route-optimizer/core/geo';
import {
  type Plan,
  pointOf,
  type Stop,
  stopsOf,
} from '@route-optimizer/core/model';
import type { Status } from '@/shared/api';

type Bounds = Status['region']['bounds'];

/** What the map shows first: the stop, else its best guess, else the route, else the region. */
export function firstView(
  plan: Plan,
  stop: Stop,
  bounds: Bounds | undefined
): Point[] {
  const own =
    pointOf(stop) ??
    (stop.location.status === 'ambiguous' && stop.location.suggestions[0]);
  const others = stopsOf(plan).flatMap((other) => pointOf(other) ?? []);
  const isMapped = (point: Point): boolean =>
    !bounds || contains(bounds, point);
  const mapped = others.filter(isMapped);
  // Swapped coordinates or `0, 0` would open on an empty sea, far from any door of the route.
  if (own && (isMapped(own) || mapped.length === 0))
    return [{ lat: own.lat, lon: own.lon }];
  if (mapped.length > 0) return mapped;
  if (others.length > 0 || !bounds) return others;
  return [
    { lat: bounds.south, lon: bounds.west },
    { lat: bounds.north, lon: bounds.east },
  ];
}
