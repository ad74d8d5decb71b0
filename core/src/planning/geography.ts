import type { Point, StopLocation } from './model';

export { formatCoordinates, greatCircleKm, parseCoordinates } from '../geo';

export function pointOf({
  lat,
  lon,
}: Pick<StopLocation, 'lat' | 'lon'>): Point | null {
  return lat === null || lon === null ? null : { lat, lon };
}
