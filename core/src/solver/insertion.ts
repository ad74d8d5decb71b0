import { timetableOf } from './clock/fixedTimetable';
import { priceOrder, priorityCost } from './clock/price';
import { groupByDoor, placementOf } from './doors';
import { InvalidProblemError } from './errors';
import { STATE_COST, type Problem, type Solution } from './problem';
import {
  holdsDistinctVisits,
  validateDrive,
  validateProblem,
} from './validate';

/**
 * Adds `node` to `order` at its cheapest place under the hard rules, and moves no other stop. The
 * order may lack further visits, so several new stops can go in one after another.
 */
export function bestInsertion(
  problem: Problem,
  order: readonly number[],
  node: number
): Solution {
  validateProblem(problem);
  if (!holdsDistinctVisits(problem, [...order, node])) {
    throw new InvalidProblemError(
      'bad_order',
      `Stop ${node} and the order must be visits of the problem, each named once`
    );
  }
  const path = [0, ...order, problem.service.length - 1];
  for (let place = 0; place <= order.length; place++) {
    validateDrive(problem, path[place], path[place + 1]);
    validateDrive(problem, path[place], node);
    validateDrive(problem, node, path[place + 1]);
  }
  const breaches = countBreaches(problem, path, node);
  const fewest = Math.min(...breaches);
  const timetable = timetableOf(problem);
  const reached = new Float64Array(timetable.stateSize);
  const state = new Float64Array(timetable.stateSize);
  const priorityAt = (stop: number, place: number): number =>
    priorityCost(problem.priority[stop], place, order.length + 1);
  let othersPriority = 0;
  let best = { place: 0, cost: Infinity };
  timetable.start(reached);
  for (let place = 0; place <= order.length; place++) {
    if (place > 0) {
      timetable.advance(reached, path[place - 1], path[place]);
      othersPriority +=
        priorityAt(path[place], place - 1) - priorityAt(path[place], place);
    }
    if (breaches[place] > fewest) continue;
    const priority = othersPriority + priorityAt(node, place);
    state.set(reached);
    timetable.advance(state, path[place], node);
    for (
      let next = place + 1;
      next < path.length && state[STATE_COST] + priority < best.cost;
      next++
    ) {
      timetable.advance(
        state,
        next === place + 1 ? node : path[next - 1],
        path[next]
      );
    }
    if (state[STATE_COST] + priority < best.cost)
      best = { place, cost: state[STATE_COST] + priority };
  }
  return priceOrder(problem, timetable, [
    ...order.slice(0, best.place),
    node,
    ...order.slice(best.place),
  ]);
}

/** How badly each place breaks the hard rules. Counting, not forbidding, copes with an order that a drag has already bent. */
function countBreaches(
  problem: Problem,
  path: number[],
  node: number
): number[] {
  const doors: number[] = [];
  groupByDoor(problem).forEach((members, door) =>
    members.forEach((member) => (doors[member] = door))
  );
  const end = path[path.length - 1];
  function breach(from: number, to: number): number {
    if (from === 0 || to === end) return 1;
    return (
      (doors[from] === doors[to] ? 0 : 1) +
      (placementOf(problem, from) > placementOf(problem, to) ? 3 : 0)
    );
  }
  return path
    .slice(1)
    .map(
      (to, place) =>
        breach(path[place], node) + breach(node, to) - breach(path[place], to)
    );
}
