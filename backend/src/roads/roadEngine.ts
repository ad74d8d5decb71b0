import type { BannedStretch, Door, Limit, Point, Step } from '../generated';
import type { ResolvedVehicle, Span } from './rules';
import { factorFor, type TrafficFactors } from './traffic/typicalTraffic';

/** One request's share of an engine. */
export interface Job {
  vehicle: ResolvedVehicle;
  /** Requests of one client queue together. */
  client: string;
  signal: AbortSignal;
  /** When the request came. */
  askedMs: number;
  /** Current speeds and closures, for an engine that can take them. */
  reports: readonly RoadReport[];
  /** The instant whose timed rules a table obeys. */
  departMs: number;
}

/** The direction in which a vehicle stands at a door. */
export type Approach = 0 | 1;

export interface Hop {
  from: Door;
  to: Door;
  /** The instant whose timed rules this leg obeys. */
  departMs: number;
  /** With traffic and rests, where the caller knows them. */
  arriveMs?: number;
  /** The best one when absent. */
  fromApproach?: Approach;
  toApproach?: Approach;
}

/** The road from one point to the next, in that direction. A speed of 0 closes it. */
export interface RoadReport {
  from: Point;
  to: Point;
  speedKmh: number;
  /** The typical traffic of its hour. */
  typical: TrafficFactors;
}

/** A reported speed with typical traffic taken out, since that is multiplied in later. */
export function reportedKmh(report: RoadReport, urbanShare: number): number {
  return report.speedKmh * factorFor(report.typical, urbanShare);
}

export interface Kerb {
  /** To the road that the stop is served from, and Infinity beyond MAX_WALK_METRES. */
  metres: number;
  /** The road is known to lead to few others. */
  isolated: boolean;
}

/**
 * Door to door on empty roads, and Infinity where no road leads or an approach is not allowed.
 * The cell of approaches a and b is `(2 * source + a) * (2 * targets) + 2 * target + b`.
 */
export interface RoadTable {
  seconds: Float32Array;
  metres: Float32Array;
  /** The urban share of the time, from 0 to 255. */
  urban: Uint8Array;
  /** Some pair has no road but one that a timed ban closes. */
  crossesBans?: true;
}

export interface RoadPath {
  seconds: number;
  metres: number;
  urban: number;
  /** An encoded polyline with six decimals. */
  line: string;
  steps: Step[];
  bans?: BannedStretch[];
}

/** A source of road routing. All but `locate` take only doors that it found a road for. */
export interface RoadEngine {
  locate: (doors: Door[], job: Job) => Promise<Kerb[]>;
  table: (sources: Door[], targets: Door[], job: Job) => Promise<RoadTable>;
  paths: (hops: Hop[], job: Job) => Promise<(RoadPath | null)[]>;
  /** When timed bans shut each door in, by the local clock. */
  closures?: (doors: Door[], within: Span, job: Job) => Promise<Span[][]>;
  /** When a timed rule near the doors changes for this vehicle, by the local clock. */
  changes?: (doors: Door[], within: Span, job: Job) => Promise<number[]>;
  /** What keeps the vehicle from driving between `from` and each of the doors that it is cut off from. */
  barringLimits?: (
    from: Door,
    doors: Door[],
    job: Job
  ) => Promise<(Limit | null)[]>;
  close: () => Promise<void>;
}

/** Refuses a vehicle whose limits no engine would obey. */
export type EngineChoice = (
  vehicle: ResolvedVehicle,
  reports: readonly RoadReport[]
) => Promise<RoadEngine>;

/** A stop farther than this from every road is not served from one. */
export const MAX_WALK_METRES = 1000;
export const FULLY_URBAN = 255;

export function emptyTable(sources: number, targets: number): RoadTable {
  const cells = 4 * sources * targets;
  return {
    seconds: new Float32Array(cells).fill(Infinity),
    metres: new Float32Array(cells).fill(Infinity),
    urban: new Uint8Array(cells),
  };
}

export function cellOf(
  source: number,
  target: number,
  targets: number,
  fromApproach = 0,
  toApproach = 0
): number {
  return (2 * source + fromApproach) * 2 * targets + 2 * target + toApproach;
}
