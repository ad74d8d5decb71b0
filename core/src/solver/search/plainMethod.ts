import type { Site } from '../evaluation/site';
import type { Tour } from '../evaluation/tour';
import type { Steps } from '../steps';
import { offer, trueCost, type Context } from './context';

/** Always on to the nearest site that its placement allows. */
export function* nearestNeighbour({ routes, visits }: Tour): Steps<Site[]> {
  const { rows } = routes[0].roads;
  const order: Site[] = [];
  const left = visits.slice();
  for (let place = 0; left.length > 0; ) {
    const row = rows[place];
    const [site] = left.splice(indexOfNearest(left, row), 1);
    place = row[site.place | 1] < row[site.place & ~1] ? site.place | 1 : site.place & ~1;
    order.push(site);
    yield;
  }
  return order;
}

function indexOfNearest(sites: Site[], row: Int32Array): number {
  let nearest = 0;
  let least = Infinity;
  let leastRank = Infinity;
  for (let at = 0; at < sites.length; at++) {
    const { place, rank } = sites[at];
    const drive = row[place] < row[place ^ 1] ? row[place] : row[place ^ 1];
    if (rank > leastRank || (rank === leastRank && drive >= least)) continue;
    nearest = at;
    least = drive;
    leastRank = rank;
  }
  return nearest;
}

/**
 * 2-opt with every reversal priced on the true clock. On a short route it sets a floor under the
 * search, whose moves trust the fixed times and near neighbours.
 */
export function* runTwoOpt(context: Context, start: Site[]): Steps {
  const routesOf = (sites: Site[]): number[][] => [sites.flatMap((site) => site.members)];
  let order = start;
  let cost = trueCost(context, routesOf(order));
  for (let hasGained = true; hasGained && !context.isOutOfTime; ) {
    hasGained = false;
    for (let first = 0; first < order.length; first++) {
      for (let last = first + 1; order[last]?.rank === order[first].rank; last++) {
        const tried = order.slice();
        for (let at = first; at <= last; at++) tried[at] = order[first + last - at];
        const triedCost = trueCost(context, routesOf(tried));
        if (triedCost < cost) [order, cost, hasGained] = [tried, triedCost, true];
      }
      yield;
    }
  }
  offer(context, routesOf(order));
}
