import type { Bounds, Point } from '../generated';

export function contains(
  { south, west, north, east }: Bounds,
  { lat, lon }: Point
): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}
