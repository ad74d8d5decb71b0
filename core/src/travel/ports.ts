import type { Point } from '../geo';
import type {
  Approach,
  ResolvedLimits,
  RoadProblem,
  Traffic,
  WeatherKind,
} from '../model';
import type { IsoInstant, Seconds } from '../time';

// The bodies of GET /status, POST /matrix and POST /legs, as far as planning reads them.

export interface Capabilities {
  /** Every pair is routed when all stops are within this of the start. Null is always. */
  fullMatrixKm: number | null;
  pairsPerCall: number;
}

export interface Door extends Point {
  /** The address, from which the server takes the street to stop in. */
  street?: string;
}

export interface MatrixRequest {
  coordinates: Door[];
  vehicle: ResolvedLimits;
  departAt: IsoInstant;
  sources: number[];
  targets: number[];
  approaches: true;
}

export interface Conditions {
  traffic: Traffic;
  /** Factors on empty roads' times, for each hour from the departure's. They repeat after their end. */
  trafficByHour: { urban: number[]; rural: number[] };
  weatherFactor: number;
  weather?: { kind: WeatherKind; hours: number };
}

/** By the clock at the place, such as `2027-03-02T22:00`. Its end may not be known. */
export interface Closure {
  from: string;
  until?: string;
}

/** Base64 of Float32, Float32 and Uint8 cells, with two rows for each source and two columns for each target. */
export type EncodedCells = Record<'seconds' | 'metres' | 'urban', string>;

export interface Matrix extends Conditions {
  approaches?: EncodedCells;
  problems: ({ index: number } & RoadProblem)[];
  roadGaps?: { index: number; metres: number }[];
  closures?: ({ index: number } & Closure)[];
  crossesBans?: boolean;
  /** When the timed bans or live reports behind the cells change. */
  changesAt?: IsoInstant[];
}

export interface LegRequest {
  from: Door;
  to: Door;
  fromApproach?: Approach;
  toApproach?: Approach;
  departAt: IsoInstant;
  takesSeconds?: Seconds;
}

export interface LegsRequest {
  vehicle: ResolvedLimits;
  legs: LegRequest[];
}

export interface TurnStep extends Point {
  turn:
    | 'depart'
    | 'straight'
    | `${'slight-' | '' | 'sharp-'}${'left' | 'right'}`
    | 'u-turn'
    | 'roundabout'
    | 'ferry'
    | 'walk'
    | 'arrive';
  /** After the turn. It may be empty. */
  street: string;
  /** To the next step. */
  metres: number;
  exit?: number;
}

/** Null where no road leads. */
export interface RoutedLeg {
  seconds: Seconds | null;
  km: number | null;
  urban: number | null;
  line: string | null;
  steps: TurnStep[];
  bans?: {
    start: Seconds;
    end: Seconds;
    closed: { from: IsoInstant; until?: IsoInstant }[];
  }[];
}

/** Why a call failed. */
export type CallFault =
  | { kind: 'no-connection' | 'server-error' }
  | { kind: 'busy'; retryAfterMs: number };

export interface PlanningPorts {
  /** Each call rejects when it fails or its signal aborts. */
  getStatus(signal?: AbortSignal): Promise<{ capabilities: Capabilities }>;
  getMatrix(request: MatrixRequest, signal?: AbortSignal): Promise<Matrix>;
  getLegs(request: LegsRequest, signal?: AbortSignal): Promise<RoutedLeg[]>;
  faultOf(error: unknown): CallFault;
  /** Milliseconds since 1970. */
  now(): number;
  /** With 0, only lets the screen draw. */
  pause(ms: number): Promise<void>;
}
