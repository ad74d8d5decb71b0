import { greatCircleKm } from '../geography';
import type { RoadTable } from './table';

// A wide table's gaps are estimated by the quickest chain of routed pairs, so an estimate knows
// about seas and mountains as a straight line does not.

export interface Figures {
  minutes: number;
  km: number;
}

interface Hop extends Figures {
  to: number;
}

/** A chain leaves the main road for every stop on it, so the direct drive is shorter by about this much. */
const DIRECT_SHARE = 0.85;

/** A pair routed one way stands for the other way too. */
function hopsOf({ points, minutes, km }: RoadTable): Hop[][] {
  const size = points.length;
  return points.map((_, from) => {
    const hops: Hop[] = [];
    for (let to = 0; to < size; to++) {
      const cell =
        minutes[from * size + to] >= 0 ? from * size + to : to * size + from;
      if (to !== from && minutes[cell] < Infinity)
        hops.push({ to, minutes: minutes[cell], km: km[cell] });
    }
    return hops;
  });
}

/** Dijkstra's method. The frontier is small enough to scan. */
function chainsFrom(
  hops: readonly Hop[][],
  from: number
): { minutes: number[]; km: number[] } {
  const minutes = hops.map(() => Infinity);
  const km = minutes.slice();
  minutes[from] = km[from] = 0;
  for (const frontier = [from]; frontier.length > 0;) {
    let nearest = 0;
    for (let index = 1; index < frontier.length; index++)
      if (minutes[frontier[index]] < minutes[frontier[nearest]])
        nearest = index;
    const [at] = frontier.splice(nearest, 1);
    for (const hop of hops[at]) {
      if (minutes[at] + hop.minutes >= minutes[hop.to]) continue;
      if (minutes[hop.to] === Infinity) frontier.push(hop.to);
      minutes[hop.to] = minutes[at] + hop.minutes;
      km[hop.to] = km[at] + hop.km;
    }
  }
  return { minutes, km };
}

/** Gives Infinity for points that no chain of roads joins. */
export function createEstimator(
  table: RoadTable
): (from: number, to: number) => Figures {
  const { points } = table;
  const hops = hopsOf(table);
  let source = -1;
  let chains = { minutes: [0], km: [0] };
  return (from, to) => {
    const back = to * points.length + from;
    if (table.minutes[back] < Infinity)
      return { minutes: table.minutes[back], km: table.km[back] };
    if (from !== source) [source, chains] = [from, chainsFrom(hops, from)];
    return {
      minutes: chains.minutes[to] * DIRECT_SHARE,
      km: Math.max(
        chains.km[to] * DIRECT_SHARE,
        greatCircleKm(points[from], points[to])
      ),
    };
  };
}
