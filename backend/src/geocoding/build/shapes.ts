import { greatCircleKm } from '@route-optimizer/core/geo';

import type { LonLat } from '../../common';
import type { Bounds, Point } from '../../generated';

export function toPoint([lon, lat]: LonLat): Point {
  return { lat, lon };
}

export function boundsOf(points: LonLat[]): Bounds {
  const box = { south: 90, west: 180, north: -90, east: -180 };
  for (const [lon, lat] of points) {
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
    box.west = Math.min(box.west, lon);
    box.east = Math.max(box.east, lon);
  }
  return box;
}

export function centreOf(points: LonLat[]): Point {
  const mean = (axis: 0 | 1): number =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { lat: mean(1), lon: mean(0) };
}

function stretchesKm(line: Point[]): number[] {
  return line.slice(1).map((point, at) => greatCircleKm(line[at], point));
}

export function lengthKm(line: Point[]): number {
  return stretchesKm(line).reduce((sum, km) => sum + km, 0);
}

/** The point at a fraction of the line's length. */
export function pointAlong(line: Point[], fraction: number): Point {
  let left = lengthKm(line) * fraction;
  for (const [at, km] of stretchesKm(line).entries()) {
    if (left < km) {
      const [from, to, share] = [line[at], line[at + 1], left / km];
      return {
        lat: from.lat + (to.lat - from.lat) * share,
        lon: from.lon + (to.lon - from.lon) * share,
      };
    }
    left -= km;
  }
  return line[line.length - 1];
}
