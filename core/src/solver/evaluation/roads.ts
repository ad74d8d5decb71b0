import { depotNode, endNode } from '../problem/nodes';
import { NO_ROAD, type Problem, type Vehicle } from '../problem/types';
import { validateDrive } from '../problem/validate';
import type { Steps } from '../steps';

/**
 * A vehicle's drive times as the moves read them: between places, whole, at its usual pace. The start
 * and the end have approach 0 only, which stands for the better of the two.
 */
export interface Roads {
  rows: Int32Array[];
  /** By place, its place when the route is driven backwards: the other approach, if that is allowed. */
  twins: number[];
}

/** By vehicle. Like vehicles share theirs. */
export function* readRoads(problem: Problem): Steps<Roads[]> {
  const all: Roads[] = [];
  for (const vehicle of problem.vehicles) {
    const like = problem.vehicles.findIndex(
      ({ drive, approaches, pace }) =>
        drive === vehicle.drive &&
        approaches === vehicle.approaches &&
        pace === vehicle.pace
    );
    all.push(all[like] ?? (yield* roadsOf(problem, vehicle)));
  }
  return all;
}

function* roadsOf(problem: Problem, vehicle: Vehicle): Steps<Roads> {
  const table = vehicle.approaches ?? vehicle.drive ?? [];
  const stride = vehicle.approaches ? 1 : 2;
  const places = Math.min(2 * depotNode(problem) + 2, stride * table.length);
  const end = 2 * endNode(problem);
  const nowhere = new Int32Array(2 * depotNode(problem) + 2).fill(NO_ROAD);
  const rows = Array.from(nowhere, () => nowhere);
  for (let from = 0; from < places; from += stride) {
    if (from >> 1 === end >> 1) continue;
    const row = (rows[from] = nowhere.slice());
    copyRow(table[from / stride], row, from, places, stride, vehicle.pace ?? 1);
    row[end] = Math.min(row[end], row[end + 1]);
    if (from % 8 === 0) yield;
  }
  const outset = (rows[0] = rows[0].map((time, to) =>
    Math.min(time, rows[1][to])
  ));
  // A vehicle that serves no stop stays where it is.
  outset[end] = 0;
  const isAllowed = (place: number): boolean =>
    outset[place] < NO_ROAD && rows[place][end] < NO_ROAD;
  return {
    rows,
    twins: rows.map((_, place) => (isAllowed(place ^ 1) ? place ^ 1 : place)),
  };
}

function copyRow(
  source: ArrayLike<number>,
  row: Int32Array,
  from: number,
  places: number,
  stride: number,
  pace: number
): void {
  const longest = NO_ROAD / Math.max(1, pace);
  for (let to = 2, at = 2 / stride; to < places; to += stride, at++) {
    const time = source[at];
    if (time > 0 && time < longest && time === +time)
      row[to] = time * pace + 0.5;
    else if (time === 0) row[to] = 0;
    else if (time !== Infinity && to >> 1 !== from >> 1)
      validateDrive(time, from >> 1, to >> 1);
  }
}
