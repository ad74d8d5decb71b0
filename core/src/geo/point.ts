import { distance } from '@turf/distance';

export interface Point {
  lat: number;
  lon: number;
}

export function greatCircleKm(from: Point, to: Point): number {
  return distance([from.lon, from.lat], [to.lon, to.lat]);
}

/** The same for points within about 10 cm. */
export function pointKey({ lat, lon }: Point): string {
  return `${Math.round(lat * 1e6)},${Math.round(lon * 1e6)}`;
}

export function isSamePoint(a: Point | null, b: Point | null): boolean {
  return a !== null && b !== null && pointKey(a) === pointKey(b);
}
