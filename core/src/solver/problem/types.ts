import type { Timetable } from '../../schedule';

/**
 * Node 0 is the start, nodes 1 to n are the visits, n + 1 is the end (a column of zeros for an open
 * route) and n + 2 is the depot, where a vehicle reloads. Times count from departure, all in one
 * unit: seconds in the product. The search cannot tell apart times within one unit.
 */
export interface Problem {
  /** Node `i` is `visits[i - 1]`. */
  visits: readonly Visit[];
  vehicles: readonly Vehicle[];
  /** When the end may be reached. Any time if absent. */
  endOpenings?: readonly Opening[];
  pairs?: readonly Pair[];
  lateWeight: number;
  waitWeight: number;
  /** `even-days` also charges every vehicle for the mean of the last finish and the most work that one does. */
  goal?: 'least-driving' | 'even-days';
}

export interface Visit {
  service: number;
  /** In time order. The first that has not closed at the arrival is used, or else the last, late. */
  openings?: readonly Opening[];
  /** 1 high, 0 normal, −1 low */
  priority?: number;
  /** Hard rule within its route: −1 goes first, 1 goes last, 0 anywhere between. */
  placement?: number;
  /** Visits with the same number are served in one call, unless another rule parts them. */
  door?: number;
  /** Brought from the start or the last reload. */
  drop?: Load;
  /** Carried to the next reload or the end. */
  collect?: Load;
  /** On a running route, a delivery is `aboard` (served before any reload) or at the `depot` (after one). */
  goods?: 'aboard' | 'depot';
}

/** `open` may be −Infinity and `close` Infinity. */
export interface Opening {
  open: number;
  close: number;
}

/** Up to three amounts, in the same order everywhere. A missing one is 0, or no limit in a capacity. */
export type Load = readonly number[];

/** Collected at one node and delivered at another, later in the same trip. */
export interface Pair {
  from: number;
  to: number;
  load: Load;
}

/** A drive of this or more, such as Infinity, means that no road leads there. */
export const NO_ROAD = 1e7;

/** `table[from][to]` */
export type DriveTable = readonly ArrayLike<number>[];

export interface Vehicle {
  /** Between nodes, the depot needed only with `reload`. With `approaches`, it is not read. */
  drive?: DriveTable;
  /** Between places: place = 2 × node + approach. An order takes the approaches with the least total. */
  approaches?: DriveTable;
  /** The true clock's usual driving time over the table's. It guides the search only. */
  pace?: number;
  /** An amount may be Infinity. */
  capacity?: Load;
  /** The time that a reload takes. Without it the vehicle does not reload. */
  reload?: number;
  /** What each reload costs besides its driving. */
  reloadCost?: number;
  /** On a running route, what was collected earlier. It stays to the next reload or the end. */
  carried?: Load;
  /** The true clock, where it differs from the table and the openings. It decides the result. Without `approaches`, its places are all of approach 0. */
  timetable?: Timetable;
}

/** For each vehicle, its nodes in driving order without the start and the end. The depot is a reload. */
export type Routes = readonly (readonly number[])[];

export interface Solution {
  /** An empty route costs nothing. */
  routes: number[][];
  /** The visits that fit in no vehicle, in rising order. They add nothing to the cost. */
  unplaced: number[];
  cost: number;
  lateStops: number;
}

/** What a high stop costs in its route's last place, and a low stop in the first: 15 minutes. */
export const PRIORITY_COST = 900;
