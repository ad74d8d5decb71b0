import { depotNode } from '../problem/nodes';
import type { Steps } from '../steps';
import { offer, trueCost, type Context } from './context';

/** Every order of seven stops. */
const MOST_PLANS = 5040;

/** Whether the problem has so few plans that all can be priced. */
export function isTiny({ problem, tour, best }: Context): boolean {
  const choices = problem.vehicles.length + (best.unplaced.length ? 1 : 0);
  const plans = problem.visits.reduce(
    (count, _, placed) => count * (placed + choices) * (tour.canReload ? 2 : 1),
    1
  );
  return plans <= MOST_PLANS;
}

/** Prices every plan on the true clock: each visit at each place, after a reload or not. */
export function* tryEveryPlan(context: Context): Steps {
  const { problem, tour } = context;
  const depot = depotNode(problem);
  const routes = problem.vehicles.map((): number[] => []);

  function* place(node: number, unplaced: number): Steps {
    const { best } = context;
    if (unplaced > best.unplaced.length) return;
    if (node > problem.visits.length) {
      if (
        unplaced < best.unplaced.length ||
        trueCost(context, routes) < best.cost
      )
        offer(context, routes);
      return;
    }
    for (const call of tour.canReload ? [[node], [depot, node]] : [[node]]) {
      for (const route of routes) {
        for (let at = route.length; at >= 0; at--) {
          if (route[at - 1] === depot) continue;
          route.splice(at, 0, ...call);
          yield* place(node + 1, unplaced);
          route.splice(at, call.length);
        }
      }
    }
    yield* place(node + 1, unplaced + 1);
    yield;
  }

  yield* place(1, 0);
}
