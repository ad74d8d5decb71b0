import type { Point } from '../geo';
import type { IsoInstant, Seconds } from '../time';
import type { Leg } from './schedule';

export interface Arrival {
  at: IsoInstant;
  /** False when it was only implied by Deliver or Fail, so that `at` is after the service. */
  isTapped: boolean;
  /** When service could begin, after any wait for the window. */
  servedAt: IsoInstant;
  lateBy: Seconds;
  /** As it was last planned. Null for a stop whose roads were never known. */
  leg: Leg | null;
}

interface Ended {
  completedAt: IsoInstant;
  /** The stop was put back on the list afterwards. */
  isRetried?: boolean;
}

interface Served extends Ended {
  arrival: Arrival;
  /** Null without a window. */
  onTime: boolean | null;
}

/** One go at a visit. */
export type Attempt = { kind: 'attempt'; stopId: string } & (
  | { status: 'arrived'; arrival: Arrival }
  | ({ status: 'delivered' } & Served)
  | ({ status: 'failed'; reason: string } & Served)
  | ({ status: 'skipped'; arrival: Arrival | null } & Ended)
);

/** A place reached that is no visit: the start for a reload, or where the driver planned again. */
export interface Waypoint {
  kind: 'reload' | 'replanned';
  at: IsoInstant;
  point: Point;
  leg: Leg | null;
}

export type DriveEvent = Attempt | Waypoint;
export type VisitState = Attempt | { status: 'pending' };
export type StopStatus = VisitState['status'];

export interface Completion {
  at: IsoInstant;
  isEarly: boolean;
  /** The drive to the end address or back to the start, unless the run was cut short. */
  finalLeg: Leg | null;
  /** With that drive. */
  finishAt: IsoInstant;
}

/** What happened on the road. */
export interface DriveRecord {
  startedAt: IsoInstant;
  /** The number on each visit's pin and parcel, by stop id. They never change. */
  numbers: Record<string, number>;
  /** The plan as it stood at Start, to hold the real times against. Null where that was not kept. */
  promised: {
    etas: Record<string, IsoInstant | undefined>;
    finishAt: IsoInstant;
    pace: number;
  } | null;
  /** The deliveries that wait at the start for a later trip. */
  leftAtDepotIds: string[];
  /** In the order in which they happened. */
  events: DriveEvent[];
  completion: Completion | null;
}

export interface Proof {
  id: string;
  stopId: string;
  /** Which of the stop's attempts it is of, from 1. */
  attempt: number;
  /** Names relative to the photo folder, which iOS moves on every update. */
  photoUris: string[];
  signatureSvg: string | null;
  recipientName: string;
  comment: string;
  capturedAt: IsoInstant;
  position: Point | null;
}

const PENDING: VisitState = { status: 'pending' };

// Every row of a list asks for its stop's state.
const statesByEvents = new WeakMap<DriveEvent[], Map<string, VisitState>>();

export function stateOf(
  { record }: { record: DriveRecord | null },
  stopId: string
): VisitState {
  if (!record) return PENDING;
  let states = statesByEvents.get(record.events);
  if (!states) {
    states = new Map();
    for (const event of record.events)
      if (event.kind === 'attempt')
        states.set(
          event.stopId,
          event.status !== 'arrived' && event.isRetried ? PENDING : event
        );
    statesByEvents.set(record.events, states);
  }
  return states.get(stopId) ?? PENDING;
}

export function attemptsAt(
  { record }: { record: DriveRecord | null },
  stopId: string
): Attempt[] {
  return (record?.events ?? []).filter(
    (event): event is Attempt =>
      event.kind === 'attempt' && event.stopId === stopId
  );
}

export function legDrivenTo(event: DriveEvent): Leg | null {
  return event.kind === 'attempt' ? (event.arrival?.leg ?? null) : event.leg;
}
