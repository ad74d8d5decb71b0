import { evaluateOrder } from './checker';
import { groupByDoor, placementOf } from './doors';
import type { Problem, Solution } from './problem';

/** Adds `node` to `order` at its cheapest place under the hard rules, and moves no other stop. */
export function bestInsertion(
  problem: Problem,
  order: readonly number[],
  node: number
): Solution {
  const group: number[] = [];
  groupByDoor(problem).forEach((members, index) =>
    members.forEach((m) => (group[m] = index))
  );
  let best: Solution | null = null;
  let fewest = Infinity;
  for (let place = 0; place <= order.length; place++) {
    const tried = [...order.slice(0, place), node, ...order.slice(place)];
    const breaks =
      tried.filter((stop, at) => at > 0 && group[tried[at - 1]] !== group[stop])
        .length +
      tried.length *
        tried.filter(
          (stop, at) =>
            at > 0 &&
            placementOf(problem, tried[at - 1]) > placementOf(problem, stop)
        ).length;
    if (breaks > fewest) continue;
    const solution = evaluateOrder(problem, tried);
    if (!best || breaks < fewest || solution.cost < best.cost) best = solution;
    fewest = breaks;
  }
  return best as Solution;
}
