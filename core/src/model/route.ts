import {
  instantIn,
  type IsoDate,
  type IsoInstant,
  type Seconds,
  timeAt,
  type Zone,
  zoneAt,
} from '../time';
import type { Departure } from './hours';
import { pointOf } from './location';
import type { Stop } from './stops';

export type RouteGoal = 'finish-sooner' | 'drive-less';

/** A drive and the work at its end. */
export interface Stint {
  leftAt: Seconds;
  drive: Seconds;
  arrivedAt: Seconds;
  doneAt: Seconds;
}

/** The part before this one of a split route, as it was when this one was planned. */
interface Predecessor {
  routeId: string;
  finishAt: IsoInstant;
  /** The date that the split gave to windows without one. */
  windowDate: IsoDate;
  /** Of all the earlier parts, counted from 1970. They count towards the driver's hours. */
  drives: Stint[];
}

export interface Route extends Departure {
  id: string;
  name: string;
  goal: RouteGoal;
  vehicleProfileId: string;
  returnToStart: boolean;
  follows?: Predecessor;
  /** The same for the routes that one list was shared into. */
  fleetId?: string;
  /** The visits that have been optimized, in the order in which they were first listed. */
  enteredIds: string[];
  optimizedAt: IsoInstant | null;
  createdAt: IsoInstant;
  updatedAt: IsoInstant;
}

/** What the user asked for. */
export interface RouteRequest {
  route: Route;
  start: Stop;
  /** In driving order. */
  visits: Stop[];
  /** Kept, but not driven to, while the route returns to its start. */
  end: Stop | null;
}

/** Where the route ends: its end address, its start again, or null for the last visit. */
export function destinationOf({
  route,
  start,
  end,
}: RouteRequest): Stop | null {
  return route.returnToStart ? start : end;
}

/** The start, the visits in order, and the end address if the route goes there. */
export function stopsOf({ route, start, visits, end }: RouteRequest): Stop[] {
  return end && !route.returnToStart
    ? [start, ...visits, end]
    : [start, ...visits];
}

export function findStop(request: RouteRequest, stopId: string): Stop | null {
  return stopsOf(request).find((stop) => stop.id === stopId) ?? null;
}

/** A stop that is not located goes by the route's clock, and a route with no located stop by UTC. */
export function zoneOf(request: RouteRequest, stop = request.start): Zone {
  const point = pointOf(stop) ?? stopsOf(request).map(pointOf).find(Boolean);
  return point ? zoneAt(point) : 'UTC';
}

export function departureOf(request: RouteRequest): IsoInstant {
  const { date, departTime } = request.route;
  const zone = zoneOf(request);
  return instantIn(timeAt(date, departTime, zone), zone);
}
