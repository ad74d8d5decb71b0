export const MAX_VISITS = 200;
export const MAX_ROUTE_KM = 10_000;
export const MAX_SERVICE_MIN = 240;
/** Until the user sets another. */
export const DEFAULT_SERVICE_MIN = 5;
export const MAX_TAGS = 20;

/** In characters. */
export const MAX_LENGTH = {
  name: 100,
  address: 500,
  label: 200,
  externalId: 100,
  tag: 50,
  note: 2000,
} as const;

/** What the roads API accepts. */
export const VEHICLE_RANGES = {
  maxSpeedKmh: { min: 10, max: 250 },
  heightM: { min: 0.5, max: 10 },
  weightT: { min: 0.1, max: 100 },
} as const;

/** Compares whole metres, so that rounding in a sum of legs cannot refuse an exact fit. */
export function exceedsRouteLimit(km: number): boolean {
  return Math.round(km * 1000) > MAX_ROUTE_KM * 1000;
}
