/**
 * Node 0 is the start, nodes 1 to n are the visits and the last node is the end (a column of zeros
 * for an open route). Times count from departure, all in one unit: seconds in the product.
 */
export interface Problem {
  /** `drive[from][to]` */
  drive: readonly ArrayLike<number>[];
  service: readonly number[];
  open: readonly number[];
  close: readonly (number | null)[];
  /** 1 high, 0 normal, −1 low */
  priority: readonly number[];
  lateWeight: number;
  waitWeight: number;
  /** Hard rule for each node: −1 goes first, 1 goes last, 0 anywhere between. */
  placement?: readonly number[];
  /** Visits with the same number share a door and stay together unless their windows conflict. */
  door?: readonly number[];
  /** For a node whose window repeats: every opening, in time order. `open` and `close` are the first. */
  openings?: readonly (readonly Opening[] | null)[];
  /** The true clock, where it differs from the fixed times above. It decides the result. */
  timetable?: Timetable;
}

export interface Opening {
  open: number;
  close: number;
}

/** Slots of a timetable's state. Slots past these belong to the timetable. */
export const STATE_ETA = 0;
/** Driving, waiting and lateness so far. Priority is left to the solver. */
export const STATE_COST = 1;
export const STATE_LATE_STOPS = 2;

/** Times a route one leg at a time, for rules such as hourly traffic and drivers' rests. */
export interface Timetable {
  stateSize: number;
  /** Writes the state at departure. */
  start(state: Float64Array): void;
  /** Serves `from`, drives to `to` and waits for it to open. */
  advance(state: Float64Array, from: number, to: number): void;
}

export interface Solution {
  /** The visits, 1 to n, in driving order. */
  order: number[];
  cost: number;
  lateStops: number;
}

/** What a high stop costs in the last place, and a low stop in the first: 15 minutes. */
export const PRIORITY_COST = 900;

export function countVisits(problem: Problem): number {
  return problem.service.length - 2;
}

export function hasRepeatingOpenings({ openings }: Problem): boolean {
  return openings?.some((spans) => spans && spans.length > 1) ?? false;
}
