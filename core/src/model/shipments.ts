import { greaterLoad, type Load } from './load';
import type { Stop } from './stops';

/** Goods that are collected at one visit and delivered at another. */
export interface Shipment {
  collection: Stop;
  delivery: Stop;
  load: Load;
}

/** `unmatched` has the visits whose key is not that of exactly one collection and one delivery. */
export function shipmentsOf(visits: readonly Stop[]): {
  pairs: Shipment[];
  unmatched: Stop[][];
} {
  const byKey = new Map<string, Stop[]>();
  for (const stop of visits) {
    const key = stop.shipment && stop.shipment.trim().toLowerCase();
    if (key) byKey.set(key, [...(byKey.get(key) ?? []), stop]);
  }
  const pairs: Shipment[] = [];
  const unmatched: Stop[][] = [];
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
