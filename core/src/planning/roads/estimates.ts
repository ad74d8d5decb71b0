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

/** By the point reached. */
interface Chains {
  minutes: number[];
  km: number[];
  longestHopMinutes: number[];
}

/**
 * A chain leaves the main road for every stop on it, so only this share of it counts. Its longest
 * hop counts in full: other stops in the same two towns are no nearer.
 */
const DIRECT_SHARE = 0.8;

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
function chainsFrom(hops: readonly Hop[][], from: number): Chains {
  const minutes = hops.map(() => Infinity);
  const km = minutes.slice();
  const longestHopMinutes = hops.map(() => 0);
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
      longestHopMinutes[hop.to] = Math.max(longestHopMinutes[at], hop.minutes);
    }
  }
  return { minutes, km, longestHopMinutes };
}

/** Gives Infinity for points that no chain of roads joins. It is quickest when asked row by row. */
export function createEstimator(
  table: RoadTable
): (from: number, to: number) => Figures {
  const { points } = table;
  const hops = hopsOf(table);
  let source = 0;
  let chains = chainsFrom(hops, source);
  return (from, to) => {
    const back = to * points.length + from;
    if (table.minutes[back] < Infinity)
      return { minutes: table.minutes[back], km: table.km[back] };
    if (from !== source) [source, chains] = [from, chainsFrom(hops, from)];
    const share =
      DIRECT_SHARE +
      ((1 - DIRECT_SHARE) * chains.longestHopMinutes[to]) /
        (chains.minutes[to] || 1);
    return {
      minutes: chains.minutes[to] * share,
      km: Math.max(
        chains.km[to] * share,
        greatCircleKm(points[from], points[to])
      ),
    };
  };
}
