import type { Point, Vehicle } from '../generated';
import type { Shift, Span } from './shift';

/** One request's share of an engine. */
export interface Job {
  vehicle: Vehicle;
  /** Requests of one client queue together. */
  client: string;
  signal: AbortSignal;
  /** Current speeds and closures, for an engine that can take them. */
  reports: readonly RoadReport[];
  shift: Shift;
  /** Nobody waits for it, so it may be dropped for other work. */
  isWarmUp?: boolean;
}

export type Hop = readonly [from: Point, to: Point];

/** The road from one point to the next, in that direction. A speed of 0 closes it. */
export interface RoadReport {
  from: Point;
  to: Point;
  /** With the typical traffic of its hour taken out, since that is multiplied in later. */
  speedKmh: number;
}

export interface Kerb {
  /** To the road that the stop is served from, and Infinity beyond MAX_WALK_METRES. */
  metres: number;
  /** The road is known to lead to few others. */
  isolated: boolean;
}

/** Row by row, on empty roads. Infinity where no road leads. */
export interface RoadTable {
  seconds: Float64Array;
  metres: Float64Array;
}

export interface RoadPath {
  seconds: number;
  metres: number;
  /** An encoded polyline with six decimals. */
  line: string;
}

/** A source of road routing. `table` and `paths` take only points that `locate` found a road for. */
export interface RoadEngine {
  locate: (points: Point[], job: Job) => Promise<Kerb[]>;
  table: (sources: Point[], targets: Point[], job: Job) => Promise<RoadTable>;
  paths: (hops: Hop[], job: Job) => Promise<(RoadPath | null)[]>;
  /** When timed bans shut each point in, for an engine that knows them. */
  closures?: (points: Point[], within: Span, job: Job) => Promise<Span[][]>;
  close: () => Promise<void>;
}

export type EngineChoice = (
  vehicle: Vehicle,
  reports: readonly RoadReport[]
) => RoadEngine;

/** A stop farther than this from every road is not served from one. */
export const MAX_WALK_METRES = 1000;

export function emptyTable(rows: number, columns: number): RoadTable {
  return {
    seconds: new Float64Array(rows * columns).fill(Infinity),
    metres: new Float64Array(rows * columns).fill(Infinity),
  };
}
