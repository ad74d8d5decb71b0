import { greaterLoad, type Load } from './load';
import type { Stop } from './stops';

/** Goods that are collected at one visit and delivered at another. */
export interface Shipment<Visit = Stop> {
  collection: Visit;
  delivery: Visit;
  load: Load;
}

function keyOf(shipment: string): string {
  return shipment && shipment.trim().toLowerCase();
}

export function stopsOfShipment(
  visits: readonly Stop[],
  shipment: string
): Stop[] {
  return visits.filter((stop) => keyOf(stop.shipment) === keyOf(shipment));
}

/** `unmatched` has the visits whose key is not that of exactly one collection and one delivery. */
export function shipmentsOf<
  Visit extends Pick<Stop, 'shipment' | 'task' | 'load'>,
>(
  visits: readonly Visit[]
): {
  pairs: Shipment<Visit>[];
  unmatched: Visit[][];
} {
  const byKey = new Map<string, Visit[]>();
  for (const stop of visits) {
    const key = keyOf(stop.shipment);
    if (key && !byKey.get(key)?.push(stop)) byKey.set(key, [stop]);
  }
  const pairs: Shipment<Visit>[] = [];
  const unmatched: Visit[][] = [];
  for (const stops of byKey.values()) {
    const collection = stops.find(({ task }) => task === 'collection');
    const delivery = stops.find(({ task }) => task === 'delivery');
    // A file may give the load on either row.
    if (collection && delivery && stops.length === 2)
      pairs.push({
        collection,
        delivery,
        load: greaterLoad(collection.load, delivery.load),
      });
    else unmatched.push(stops);
  }
  return { pairs, unmatched };
}
