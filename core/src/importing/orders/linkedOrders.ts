import type { Candidate } from '../candidate';

/** Pairs a collection with the one delivery that names its order, or that shares its ID further down and at another door. */
export function linkPairs(stops: Candidate[]): void {
  if (!stops.some(({ task }) => task === 'collection')) return;
  const byId = new Map<string, Candidate[]>();
  for (const stop of stops) {
    const namesakes = byId.get(stop.externalId) ?? [];
    namesakes.push(stop);
    byId.set(stop.externalId, namesakes);
  }
  for (const [id, [stop, next, third]] of byId) {
    const [named, ...alsoNamed] = byId.get(stop.shipment) ?? [];
    if (
      !next &&
      named &&
      alsoNamed.length === 0 &&
      named.task !== stop.task &&
      ['', id].includes(named.shipment)
    )
      stop.shipment = named.shipment = id;
    else if (
      !third &&
      stop.task === 'collection' &&
      next?.task === 'delivery' &&
      next.address !== stop.address &&
      !stop.shipment &&
      !next.shipment
    )
      stop.shipment = next.shipment = id;
  }
}
