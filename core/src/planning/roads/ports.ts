import type {
  IsoInstant,
  Point,
  RoadProblem,
  Traffic,
  VehicleLimits,
  WeatherKind,
} from '../model';

// The bodies of POST /matrix and POST /legs.

export interface MatrixRequest {
  coordinates: Point[];
  vehicle: VehicleLimits;
  departAt: IsoInstant;
  sources?: number[];
  targets?: number[];
}

export interface Conditions {
  traffic: Traffic;
  hourlyFactors: number[];
  weatherFactor: number;
  weather?: { kind: WeatherKind; hours: number };
}

/** By the clock at the place, such as `2027-03-02T22:00`. Its end may not be known. */
export interface Closure {
  from: string;
  until?: string;
}

export interface Matrix extends Conditions {
  minutes: (number | null)[][];
  km: (number | null)[][];
  problems: { index: number; reason: RoadProblem }[];
  roadGaps?: { index: number; metres: number }[];
  closures?: ({ index: number } & Closure)[];
}

export interface LegRequest {
  from: Point;
  to: Point;
  departAt: IsoInstant;
}

export interface LegsRequest {
  vehicle: VehicleLimits;
  legs: LegRequest[];
}

export interface RoutedLeg {
  minutes: number | null;
  km: number | null;
  line: string | null;
}

export interface PlanningPorts {
  /** Each call rejects when it fails or its signal aborts. */
  getMatrix(request: MatrixRequest, signal?: AbortSignal): Promise<Matrix>;
  getLegs(request: LegsRequest, signal?: AbortSignal): Promise<RoutedLeg[]>;
  /** How long a busy server asked us to wait, or null for any other failure. */
  retryAfterMs(error: unknown): number | null;
  /** Milliseconds since 1970. */
  now(): number;
  /** With 0, only lets the screen draw. */
  pause(ms: number): Promise<void>;
}
