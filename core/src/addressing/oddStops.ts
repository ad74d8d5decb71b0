import { greatCircleKm } from '../geo';
import { median, type Plan, pointOf, type Stop, stopsOf } from '../model';
import { addressKey } from './corrections';

export interface FarStop {
  stop: Stop;
  /** In a straight line to the nearest other place on the route. */
  km: number;
}

export interface RepeatedOrder {
  stop: Stop;
  original: Stop;
}

const FAR_MIN_KM = 15;
const FAR_TIMES_SPREAD = 4;
const FAR_MIN_PLACES = 4;
const SAME_DOOR_KM = 0.02;

/**
 * Visits whose nearest neighbour is several times further away than the route's own spread, so
 * that a town round flags a stop in the next county and a continental tour flags nothing.
 */
export function farStops(plan: Plan): FarStop[] {
  const located = stopsOf(plan).flatMap((stop) => {
    const point = pointOf(stop);
    return point ? [{ stop, ...point }] : [];
  });
  if (located.length < FAR_MIN_PLACES) return [];
  const middle = {
    lat: median(located.map(({ lat }) => lat)),
    lon: median(located.map(({ lon }) => lon)),
  };
  const fromMiddle = located.map((place) => greatCircleKm(middle, place));
  const farKm = Math.max(FAR_MIN_KM, FAR_TIMES_SPREAD * median(fromMiddle));
  return located.flatMap((place, index) => {
    if (place.stop.kind !== 'visit' || fromMiddle[index] < farKm) return [];
    const km = Math.min(
      ...located
        .map((other) => greatCircleKm(place, other))
        .filter((distance) => distance > SAME_DOOR_KM)
    );
    return km >= farKm ? [{ stop: place.stop, km }] : [];
  });
}

/** An ID names an order. Without one, only a stop that repeats another in every respect does. */
function orderKey(stop: Stop): string {
  const id = stop.externalId.trim().toLowerCase();
  return JSON.stringify(
    id
      ? [id, stop.task]
      : [
          addressKey(stop.address),
          addressKey(stop.label),
          stop.note.trim(),
          stop.hours,
          stop.task,
          stop.load,
        ]
  );
}

/** Each visit that repeats an earlier one. Two different orders at one door are not repeats. */
export function repeatedOrders(plan: Plan): RepeatedOrder[] {
  const originals = new Map<string, Stop>();
  return plan.visits.flatMap((stop) => {
    const key = orderKey(stop);
    const original = originals.get(key);
    if (original) return [{ stop, original }];
    originals.set(key, stop);
    return [];
  });
}
