import { parseCoordinates, pointOf } from './geography';
import type {
  Placement,
  Plan,
  Point,
  Stop,
  StopDetails,
  StopKind,
  StopLocation,
} from './model';

/** A stop to add. With coordinates it needs no geocoding. */
export type NewStop = StopDetails & Partial<StopLocation>;

/** An order obeys Go first and Go last if these never fall along it. */
export const PLACEMENT_RANKS: Record<Placement, number> = {
  first: -1,
  any: 0,
  last: 1,
};

export function defaultStopDetails(serviceMin = 0): StopDetails {
  return {
    address: '',
    label: '',
    externalId: '',
    priority: 'normal',
    placement: 'any',
    windowStart: null,
    windowEnd: null,
    windowDate: null,
    windowEndsNextDay: false,
    windowDaily: false,
    serviceMin,
    tags: [],
    note: '',
  };
}

const DETAIL_FIELDS = Object.keys(
  defaultStopDetails()
) as (keyof StopDetails)[];

/** Only the fields that a user types, whatever else `source` carries. */
export function detailsOf(source: StopDetails): StopDetails {
  const entries = DETAIL_FIELDS.map((field) => [field, source[field]]);
  return Object.fromEntries(entries) as StopDetails;
}

export function locatedAt({ lat, lon }: Point): StopLocation {
  return { lat, lon, geocodeStatus: 'ok', suggestions: [] };
}

/** The location given with an address, or written in it, or else one still to be found. */
export function locationFor(
  input: { address: string } & Partial<StopLocation>
): StopLocation {
  const { lat = null, lon = null, geocodeStatus, suggestions = [] } = input;
  if (geocodeStatus === 'ambiguous' || geocodeStatus === 'failed')
    return { lat, lon, geocodeStatus, suggestions };
  const point = pointOf({ lat, lon }) ?? parseCoordinates(input.address);
  return point
    ? locatedAt(point)
    : { lat: null, lon: null, geocodeStatus: 'pending', suggestions: [] };
}

export function createStop(
  id: string,
  routeId: string,
  kind: StopKind,
  input: NewStop
): Stop {
  return {
    id,
    routeId,
    kind,
    ...detailsOf(input),
    ...locationFor(input),
    roadProblem: null,
    sequence: null,
    leg: null,
    eta: null,
    waitMin: 0,
    late: false,
    lateMin: 0,
    status: 'pending',
    onTime: null,
    failReason: null,
    arrivedAt: null,
    completedAt: null,
  };
}

/** The start, the visits in order, and the end if there is one. */
export function stopsOf({ start, visits, end }: Plan): Stop[] {
  return end ? [start, ...visits, end] : [start, ...visits];
}

export function findStop(plan: Plan, stopId: string): Stop | null {
  return stopsOf(plan).find((stop) => stop.id === stopId) ?? null;
}

/** Where the route ends: its end address, its start again, or null for the last visit. */
export function destinationOf({ route, start, end }: Plan): Stop | null {
  return route.returnToStart ? start : end;
}

/** What to call a stop in a message. */
export function stopName(stop: Pick<Stop, 'label' | 'address'>): string {
  return stop.label || stop.address;
}

/** Gives `record` itself when nothing differs, which is how storage knows what not to save. */
export function patched<T extends object>(record: T, changes: Partial<T>): T {
  let result = record;
  for (const field in changes) {
    const value = changes[field];
    const old = record[field];
    if (value === undefined || value === old) continue;
    if (
      typeof value === 'object' &&
      JSON.stringify(value) === JSON.stringify(old)
    )
      continue;
    if (result === record) result = { ...record };
    result[field] = value as T[typeof field];
  }
  return result;
}

/** Gives `plan` itself when no stop changes. */
export function mapStops(plan: Plan, change: (stop: Stop) => Stop): Plan {
  const next = {
    route: plan.route,
    start: change(plan.start),
    visits: plan.visits.map(change),
    end: plan.end && change(plan.end),
  };
  const before = stopsOf(plan);
  return stopsOf(next).every((stop, index) => stop === before[index])
    ? plan
    : next;
}
