import type { Point } from './point';

export function contains(
  {
    south,
    west,
    north,
    east,
  }: Record<'south' | 'west' | 'north' | 'east', number>,
  { lat, lon }: Point
): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}
