import type { Point, StopLocation } from './model';

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;
const COORDINATES =
  /^\(?([+-]?\d{1,2}(?:\.\d+)?)\s*,\s*([+-]?\d{1,3}(?:\.\d+)?)\)?$/;

export function greatCircleKm(from: Point, to: Point): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const narrowing = Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS);
  const haversine = north * north + narrowing * east * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Reads `39.42, -76.78`. Any other text is an address. */
export function parseCoordinates(text: string): Point | null {
  const match = COORDINATES.exec(text.trim());
  if (!match) return null;
  const lat = Number(match[1]);
  const lon = Number(match[2]);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

/** The inverse of `parseCoordinates`, to about a metre. */
export function formatCoordinates({ lat, lon }: Point): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function pointOf({
  lat,
  lon,
}: Pick<StopLocation, 'lat' | 'lon'>): Point | null {
  return lat === null || lon === null ? null : { lat, lon };
}
