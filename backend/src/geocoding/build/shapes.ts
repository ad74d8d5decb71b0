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

export function radiusMetres(centre: Point, points: LonLat[]): number {
  return Math.round(
    1000 *
      points.reduce(
        (km, point) => Math.max(km, greatCircleKm(centre, toPoint(point))),
        0
      )
  );
}
