import {
  type Capacity,
  hasLoad,
  LOAD_MEASURES,
  type Plan,
  type Stop,
} from '../model';
import { openVisits } from './progress';

/** A route of plain addresses has nothing to load or scan. */
export function hasParcels({ visits }: Plan): boolean {
  return visits.some(
    ({ externalId, extras, load }) =>
      externalId || extras.length > 0 || hasLoad(load)
  );
}

/** Half of a pair is taken aboard on the way. */
export function isLoadedAtStart({ task, shipment }: Stop): boolean {
  return task === 'delivery' && !shipment;
}

/** The deliveries that stay behind when the vehicle is loaded for a trip. */
export function leftBehind({ visits, schedule }: Plan, trip: number): string[] {
  return visits
    .filter(isLoadedAtStart)
    .map(({ id }) => id)
    .filter((id) => (schedule?.calls[id]?.trip ?? 0) > trip);
}

/** What goes aboard for the next stop's trip, in the order of loading: the last stop first. */
export function loadingList(plan: Plan): Stop[] {
  const open = openVisits(plan);
  const reload = open.findIndex(
    ({ id }, index) => index > 0 && plan.schedule?.calls[id]?.reload
  );
  return open
    .slice(0, reload < 0 ? undefined : reload)
    .filter(isLoadedAtStart)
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
