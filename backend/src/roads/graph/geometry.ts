import CheapRuler from 'cheap-ruler';
import { UNITS_PER_DEGREE, type LonLat } from '../../common';
import type { Point } from '../../generated';
import type { Network } from './format';

export function lonLatOf({ lat, lon }: Point): LonLat {
  return [lon, lat];
}

export function pointOf([lon, lat]: LonLat): Point {
  return { lat, lon };
}

/** Measures in metres near a line. */
export function rulerFor(line: LonLat[]): CheapRuler {
  return new CheapRuler((line[0][1] + line[line.length - 1][1]) / 2, 'meters');
}

export function metresAlong(line: LonLat[]): number {
  return rulerFor(line).lineDistance(line);
}

/** West, south, east and north of a circle, in UNITS_PER_DEGREE. */
export function boxAround(
  centre: LonLat,
  metres: number
): [number, number, number, number] {
  const [west, south, east, north] = rulerFor([centre])
    .bufferPoint(centre, metres)
    .map((degrees) => degrees * UNITS_PER_DEGREE);
  return [west, south, east, north];
}

/** One of a list of longitudes and latitudes in UNITS_PER_DEGREE. */
export function lonLatAt(points: Int32Array, index: number): LonLat {
  return [
    points[2 * index] / UNITS_PER_DEGREE,
    points[2 * index + 1] / UNITS_PER_DEGREE,
  ];
}

export type Shapes = Pick<Network['segments'], 'firstPoint' | 'points'>;

export function lineOf(
  { firstPoint, points }: Shapes,
  segment: number
): LonLat[] {
  const line: LonLat[] = [];
  for (let at = firstPoint[segment]; at < firstPoint[segment + 1]; at++)
    line.push(lonLatAt(points, at));
  return line;
}
