import { MINUTE, type Seconds } from '../time';
import { ANY_TIME, type Hours } from './hours';
import { type Load, NO_LOAD } from './load';
import { locationFor, type StopLocation } from './location';

export type StopKind = 'start' | 'end' | 'visit';
export type Priority = 'low' | 'normal' | 'high';
export type Placement = 'first' | 'any' | 'last';
/** A delivery is loaded at the start, and a collection is carried to the end. */
export type StopTask = 'delivery' | 'collection';

/** What a user types or imports for a stop. */
export interface StopDetails {
  address: string;
  label: string;
  externalId: string;
  phone: string;
  priority: Priority;
  placement: Placement;
  hours: Hours;
  serviceMin: number;
  task: StopTask;
  /** A collection and a delivery with the same key are a pair. */
  shipment: string;
  load: Load;
  tags: string[];
  note: string;
  /** The imported file's other columns. */
  extras: { name: string; value: string }[];
}

export interface Stop extends StopDetails {
  id: string;
  routeId: string;
  kind: StopKind;
  location: StopLocation;
}

/** A stop to add. Without a location it is looked up by its address. */
export type NewStop = StopDetails & { location?: StopLocation };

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
    phone: '',
    priority: 'normal',
    placement: 'any',
    hours: ANY_TIME,
    serviceMin,
    task: 'delivery',
    shipment: '',
    load: NO_LOAD,
    tags: [],
    note: '',
    extras: [],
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
    location: locationFor(input),
  };
}

export function serviceOf({ serviceMin }: StopDetails): Seconds {
  return serviceMin * MINUTE;
}

/** What to call a stop in a message. */
export function stopName(stop: Pick<Stop, 'label' | 'address'>): string {
  return stop.label || stop.address;
}
