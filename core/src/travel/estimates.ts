import { MINUTE } from '../time';
import { Cells, indexAt, type Road } from './Cells';

// A wide table's gaps are estimated by the quickest chain of routed pairs, so an estimate knows
// about seas and mountains as a straight line does not.

/** Between two places. It gives Infinity for those that no chain of roads joins. */
export type Estimator = (from: number, to: number) => Road;

interface Edge extends Road {
  to: number;
}

/** By the point reached. */
interface Chains {
  seconds: number[];
  km: number[];
  longestHop: number[];
}

/**
 * A chain leaves the main road for every stop on it, so only this share of it counts. Its longest
 * hop counts in full: other stops in the same two towns are no nearer.
 */
const DIRECT_SHARE = 0.8;
/** What another approach may add to a pair that is routed in one, so that the routed one is preferred. */
const TURNING = 2 * MINUTE;

/** A pair routed one way stands for the other way too. */
function hopsOf(cells: Cells): Edge[][] {
  const hops = Array.from({ length: cells.pointCount }, (): Edge[] => []);
  for (let from = 0; from < cells.pointCount; from++)
    for (let to = 0; to < from; to++) {
      const [there, back] = [
        cells.quickest(from, to),
        cells.quickest(to, from),
      ];
      const [out, home] = [there ?? back, back ?? there];
      if (out && out.seconds < Infinity) hops[from].push({ ...out, to });
      if (home && home.seconds < Infinity) hops[to].push({ ...home, to: from });
    }
  return hops;
}

/** Dijkstra's method. The frontier is small enough to scan. */
function chainsFrom(hops: readonly Edge[][], from: number): Chains {
  const seconds = hops.map(() => Infinity);
  const km = seconds.slice();
  const longestHop = hops.map(() => 0);
  seconds[from] = km[from] = 0;
  for (const frontier = [from]; frontier.length > 0;) {
    let nearest = 0;
    for (let index = 1; index < frontier.length; index++)
      if (seconds[frontier[index]] < seconds[frontier[nearest]])
        nearest = index;
    const [at] = frontier.splice(nearest, 1);
    for (const hop of hops[at]) {
      if (seconds[at] + hop.seconds >= seconds[hop.to]) continue;
      if (seconds[hop.to] === Infinity) frontier.push(hop.to);
      seconds[hop.to] = seconds[at] + hop.seconds;
      km[hop.to] = km[at] + hop.km;
      longestHop[hop.to] = Math.max(longestHop[at], hop.seconds);
    }
  }
  return { seconds, km, longestHop };
}

export function createEstimator(cells: Cells): Estimator {
  const hops = hopsOf(cells);
  const rows: Road[][] = [];

  function rowFrom(from: number): Road[] {
    const chains = chainsFrom(hops, from);
    const row = hops.map((_, to) => {
      const share =
        DIRECT_SHARE +
        ((1 - DIRECT_SHARE) * chains.longestHop[to]) /
          (chains.seconds[to] || 1);
      return {
        seconds: chains.seconds[to] * share,
        km: chains.km[to] * share,
        urban: 0,
      };
    });
    for (const { to, seconds, km, urban } of hops[from])
      row[to] = {
        seconds: seconds + (cells.quickest(from, to) ? TURNING : 0),
        km,
        urban,
      };
    return row;
  }

  return (fromPlace, toPlace) => {
    if (!cells.allows(fromPlace) || !cells.allows(toPlace))
      return { seconds: Infinity, km: Infinity, urban: 0 };
    const from = indexAt(fromPlace);
    return (rows[from] ??= rowFrom(from))[indexAt(toPlace)];
  };
}
