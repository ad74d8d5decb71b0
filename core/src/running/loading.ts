import {
  type Capacity,
  hasLoad,
  LOAD_MEASURES,
  type Plan,
  shipmentsOf,
  stateOf,
  type Stop,
} from '../model';
import { isMissed, openVisits } from './progress';

/** A route of plain addresses has nothing to load or scan. */
export function hasParcels({ visits }: Plan): boolean {
  return visits.some(
    ({ externalId, extras, load }) =>
      externalId || extras.length > 0 || hasLoad(load)
  );
}

/** A pair's goods are taken aboard on the way, unless they were brought back. */
export function isLoadedAtStart(
  { record }: Plan,
  { id, task, shipment }: Stop
): boolean {
  return (
    task === 'delivery' &&
    (!shipment || (record?.leftAtDepotIds ?? []).includes(id))
  );
}

/** The failed and skipped deliveries whose goods exist. */
function undelivered(plan: Plan): Stop[] {
  const uncollected = shipmentsOf(plan.visits)
    .pairs.filter(({ collection }) => isMissed(stateOf(plan, collection.id)))
    .map(({ delivery }) => delivery);
  return plan.visits.filter(
    (stop) =>
      stop.task === 'delivery' &&
      isMissed(stateOf(plan, stop.id)) &&
      !uncollected.includes(stop)
  );
}

/** The undelivered goods aboard. They come off at a reload, since the next trip counts on their room. */
export function unloadingList(plan: Plan): Stop[] {
  return undelivered(plan).filter(
    ({ id }) => !plan.record?.leftAtDepotIds.includes(id)
  );
}

/** The deliveries that stay behind when the vehicle is loaded for a trip. */
export function leftBehind(plan: Plan, trip: number): string[] {
  const later = plan.visits.filter(
    (stop) =>
      isLoadedAtStart(plan, stop) &&
      (plan.schedule?.calls[stop.id]?.trip ?? 0) > trip
  );
  return [...later, ...undelivered(plan)].map(({ id }) => id);
}

/** What goes aboard for the next stop's trip, in the order of loading: the last stop first. */
export function loadingList(plan: Plan): Stop[] {
  const open = openVisits(plan);
  const reload = open.findIndex(
    ({ id }, index) => index > 0 && plan.schedule?.calls[id]?.reload
  );
  return open
    .slice(0, reload < 0 ? undefined : reload)
    .filter((stop) => isLoadedAtStart(plan, stop))
    .reverse();
}

/** The first collection that no longer fits, as when failed deliveries have stayed aboard. */
export function firstWithoutRoom(
  { visits, schedule }: Plan,
  capacity: Capacity
): Stop | undefined {
  return visits.find(({ id, task }) => {
    const aboard = schedule?.calls[id]?.aboard;
    return (
      task === 'collection' &&
      aboard &&
      LOAD_MEASURES.some(
        (measure) => aboard[measure] > (capacity[measure] ?? Infinity)
      )
    );
  });
}
