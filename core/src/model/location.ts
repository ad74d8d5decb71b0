import { parseCoordinates, type Point } from '../geo';

export interface Suggestion extends Point {
  address: string;
  exact: boolean;
  /** The name that a typo was read as. */
  readAs?: string;
}

/** What bars a vehicle from a road. `value` is in metres or tonnes, or counts axles. */
export interface RoadLimit {
  kind:
    | 'height'
    | 'width'
    | 'length'
    | 'weight'
    | 'axleLoad'
    | 'axles'
    | 'hazmat'
    | 'tunnel'
    | 'vehicleBan'
    | 'barrier'
    | 'ferry'
    | 'motorway';
  value?: number;
  structure?: 'bridge' | 'tunnel' | 'gate';
  street?: string;
}

export interface RoadProblem {
  reason: 'off_map' | 'far_from_road' | 'no_road' | 'cut_off' | 'toll_only';
  limit?: RoadLimit;
}

export interface Located {
  status: 'ok';
  point: Point;
  readAs?: string;
  /** A remembered correction put it here. */
  isCorrected?: boolean;
  /** Why the route's vehicle cannot serve the point. */
  roadProblem?: RoadProblem;
}

export type StopLocation =
  | Located
  | { status: 'pending' }
  | { status: 'failed' }
  | { status: 'ambiguous'; suggestions: Suggestion[] };

export type GeocodeStatus = StopLocation['status'];

/** A start or an end. */
export interface Place {
  address: string;
  location?: StopLocation;
}

export function locatedAt({ lat, lon }: Point): Located {
  return { status: 'ok', point: { lat, lon } };
}

/** The location given with an address, or written in it, or else one still to be found. */
export function locationFor({ address, location }: Place): StopLocation {
  if (location && location.status !== 'pending')
    return withRoadProblem(location, undefined);
  const point = parseCoordinates(address);
  return point ? locatedAt(point) : { status: 'pending' };
}

export function pointOf({
  location,
}: {
  location: StopLocation;
}): Point | null {
  return location.status === 'ok' ? location.point : null;
}

export function roadProblemOf({
  location,
}: {
  location: StopLocation;
}): RoadProblem | null {
  return (location.status === 'ok' && location.roadProblem) || null;
}

export function withRoadProblem(
  location: StopLocation,
  roadProblem: RoadProblem | undefined
): StopLocation {
  if (location.status !== 'ok') return location;
  const { roadProblem: _old, ...clear } = location;
  return roadProblem ? { ...clear, roadProblem } : clear;
}
