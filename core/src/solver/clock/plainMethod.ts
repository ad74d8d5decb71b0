import type { Context, Steps } from '../context';
import { hasRepeatingOpenings } from '../problem';
import { draftOf, nodesOf } from '../tour/draft';
import type { Site } from '../tour/site';
import type { Tour } from '../tour/tour';
import { priceOrder } from './price';

/**
 * Nearest-neighbour and 2-opt, with every reversal priced on the true clock. On a short route it
 * sets a floor under the search, whose moves trust the fixed times and near neighbours.
 */
export function* runPlainMethod(context: Context): Steps {
  const { tour, problem, timetable } = context;
  const hasOwnClock = problem.timetable || hasRepeatingOpenings(problem);
  function price(sites: Site[]): number {
    if (!hasOwnClock) return draftOf(tour, sites, problem.lateWeight).cost;
    tour.work += 500 * sites.length;
    return priceOrder(problem, timetable, nodesOf(sites)).cost;
  }
  let order = orderByDrive(tour);
  let cost = price(order);
  for (let before = Infinity; cost < before && !context.isOutOfTime;) {
    before = cost;
    for (let first = 0; first < order.length; first++) {
      for (
        let last = first + 1;
        order[last]?.rank === order[first].rank;
        last++
      ) {
        const tried = order.slice();
        for (let at = first; at <= last; at++)
          tried[at] = order[first + last - at];
        const triedCost = price(tried);
        if (triedCost < cost) [order, cost] = [tried, triedCost];
        if (hasOwnClock) yield;
      }
      yield;
    }
  }
  context.offer(nodesOf(order));
}

function orderByDrive({ start, visits }: Tour): Site[] {
  const order: Site[] = [];
  for (const left = [...visits]; left.length > 0;) {
    const { row } = order[order.length - 1] ?? start;
    const nearest = left.reduce((a, b) =>
      (b.rank - a.rank || row[b.id] - row[a.id]) < 0 ? b : a
    );
    order.push(...left.splice(left.indexOf(nearest), 1));
  }
  return order;
}
