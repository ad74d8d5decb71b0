import type { Site } from '../evaluation/site';
import { layoutOf, routesOf, type Tour } from '../evaluation/tour';
import type { Steps } from '../steps';
import { layoutOfRoutes, offer, trueCost, type Context } from './context';
import { complete, settle } from './starts';

/** Up to this many sites, 2-opt runs on the true clock. */
const TRUE_CLOCK_SITES = 40;

/** Nearest-neighbour and 2-opt, for one trip. It sets a floor under the search. */
export function* runPlainMethod(context: Context): Steps {
  const { tour } = context;
  if (tour.hasTrips || context.rules.pickups.size > 0) return;
  const order = yield* nearestNeighbour(tour);
  if (order.length <= TRUE_CLOCK_SITES) return yield* runTwoOpt(context, order);
  yield* complete(context, layoutOfRoutes(context, asRoutes(order)));
  yield* settle(tour);
  offer(context, routesOf(tour, layoutOf(tour)));
}

function asRoutes(sites: Site[]): number[][] {
  return [sites.flatMap((site) => site.members)];
}

/** Always on to the nearest site that its placement allows. */
function* nearestNeighbour({ routes, visits }: Tour): Steps<Site[]> {
  const { rows } = routes[0].roads;
  const order: Site[] = [];
  const left = visits.slice();
  for (let place = 0; left.length > 0;) {
    const row = rows[place];
    const [site] = left.splice(indexOfNearest(left, row), 1);
    place =
      row[site.place | 1] < row[site.place & ~1]
        ? site.place | 1
        : site.place & ~1;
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

/** Prices every reversal in full, where the moves trust the fixed times and near neighbours. */
function* runTwoOpt(context: Context, start: Site[]): Steps {
  let order = start;
  let cost = trueCost(context, asRoutes(order));
  for (let hasGained = true; hasGained;) {
    hasGained = false;
    for (let first = 0; first < order.length; first++) {
      for (
        let last = first + 1;
        order[last]?.rank === order[first].rank;
        last++
      ) {
        const tried = order.slice();
        for (let at = first; at <= last; at++)
          tried[at] = order[first + last - at];
        const triedCost = trueCost(context, asRoutes(tried));
        if (triedCost < cost)
          [order, cost, hasGained] = [tried, triedCost, true];
      }
      yield;
    }
  }
  offer(context, asRoutes(order));
}
