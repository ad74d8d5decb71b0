import type { ClockTime, IsoInstant, Seconds } from '../time';
import type { Load } from './load';

export type Traffic = 'live' | 'typical' | 'none';
export type WeatherKind = 'rain' | 'fog' | 'snow' | 'ice' | 'storm';
/** The direction in which the vehicle stands at a stop, as the server numbers the two. */
export type Approach = 0 | 1;

export interface Rest {
  /** At a `ban`, the vehicle waits for a closed road to open. */
  kind: 'break' | 'daily' | 'weekly' | 'ban';
  startAt: IsoInstant;
  endAt: IsoInstant;
}

export interface Drive {
  km: number;
  drive: Seconds;
}

export interface Leg extends Drive {
  /** Not yet routed: shown as "about". */
  estimated: boolean;
  rests: Rest[];
  /** What the server was asked for these figures, so that the line drawn is of the same road. */
  routing?: {
    fromApproach: Approach;
    toApproach: Approach;
    departAt: IsoInstant;
    takesSeconds?: Seconds;
    /** Of the road table, which is fetched anew for another vehicle or newer traffic. */
    fetchedAt: Seconds;
  };
}

/** A planned arrival. */
export interface Call {
  /** The drive that arrives here. */
  leg: Leg;
  /** When service begins, with the stop's own offset, so its text holds the local day and time. */
  eta: IsoInstant;
  wait: Seconds;
  /** In whole minutes' worth, so 0 when on time. */
  lateBy: Seconds;
  /** On time, but late if the driving before it took 15% longer. */
  isAtRisk: boolean;
  /** On leaving. */
  aboard: Load;
}

export interface VisitCall extends Call {
  /** From 1. Each reload begins another. */
  trip: number;
  /** The return to the start that comes just before this visit. */
  reload?: Call;
}

/** What is planned for the part of a route that is still to drive. */
export interface Schedule {
  /** By stop id. On a running route, a visit whose roads are not known yet has none. */
  calls: Record<string, VisitCall | undefined>;
  /** Its leg is empty on a route that ends at its last stop. */
  finish: Call;
  departureLoad: Load;
  peakLoad: Load;
  traffic: Traffic;
  /** Null when the weather slows nothing. A factor of 1.25 adds 25% to the drive. */
  weather: { kind: WeatherKind | null; factor: number } | null;
  /** The driver's own factor, which is in every drive. */
  pace: number;
  /** The drive in the order entered, or null where that is not known from real roads. */
  entered: Drive | null;
  /** Late stops that would be late even if they went first. */
  outOfReachIds: string[];
  /** A later departure that removes waiting at the first stop and makes nothing late. */
  laterDepartTime: ClockTime | null;
  /** The stops, start and end among them, whose door is far from its road. Farthest first. */
  roadGaps: { stopId: string; metres: number }[];
  /** The stops that are due while a timed ban shuts them in, and its end by the local clock. */
  closedRoads: { stopId: string; until: string | null }[];
}
