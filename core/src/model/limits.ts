export const MAX_VISITS = 200;
export const MAX_ROUTE_KM = 10_000;
export const MAX_SERVICE_MIN = 240;
/** Until the user sets another. */
export const DEFAULT_SERVICE_MIN = 5;
export const MAX_TAGS = 20;
/** Three for each day of the week. */
export const MAX_WINDOWS = 21;
export const MAX_WINDOW_DAYS = 366;
/** In each measure, for a stop and for a vehicle. */
export const MAX_LOAD = 100_000;

/** In characters. */
export const MAX_LENGTH = {
  name: 100,
  address: 500,
  label: 200,
  externalId: 100,
  phone: 50,
  shipment: 100,
  tag: 50,
  note: 2000,
} as const;

/** What the roads API accepts. */
export const VEHICLE_RANGES = {
  maxSpeedKmh: { min: 10, max: 250 },
  heightM: { min: 0.5, max: 10 },
  widthM: { min: 0.5, max: 8 },
  lengthM: { min: 1, max: 60 },
  weightT: { min: 0.1, max: 100 },
  axles: { min: 2, max: 20 },
  axleLoadT: { min: 0.1, max: 30 },
} as const;

/** Compares whole metres, so that rounding in a sum of legs cannot refuse an exact fit. */
export function exceedsRouteLimit(km: number): boolean {
  return Math.round(km * 1000) > MAX_ROUTE_KM * 1000;
}
