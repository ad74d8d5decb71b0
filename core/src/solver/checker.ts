import { groupByDoor, openingsOf, placementOf } from './doors';
import { InvalidSolutionError } from './errors';
import {
  PRIORITY_COST,
  STATE_COST,
  STATE_LATE_STOPS,
  type Problem,
  type Solution,
  type Timetable,
} from './problem';
import { holdsEveryVisitOnce } from './validate';

const RELATIVE_TOLERANCE = 1e-9;

type Totals = Omit<Solution, 'order'>;

/** Throws unless the solution obeys every hard rule and costs what it claims. It shares no arithmetic with the search. */
export function checkSolution(problem: Problem, solution: Solution): void {
  const broken = findBrokenRule(problem, solution.order);
  if (broken) throw broken;
  const { cost, lateStops } = evaluateOrder(problem, solution.order);
  const agrees =
    Math.abs(cost - solution.cost) <= RELATIVE_TOLERANCE * Math.max(1, cost);
  if (!agrees || lateStops !== solution.lateStops) {
    throw new InvalidSolutionError(
      'wrong_cost',
      `The order costs ${cost} with ${lateStops} late, not ${solution.cost} with ${solution.lateStops} late`
    );
  }
}

export function findBrokenRule(
  problem: Problem,
  order: readonly number[]
): InvalidSolutionError | null {
  if (!holdsEveryVisitOnce(problem, order)) {
    return new InvalidSolutionError(
      'not_every_stop_once',
      'The order must hold every stop once'
    );
  }
  const places: number[] = [];
  for (const [place, node] of order.entries()) {
    places[node] = place;
    if (
      place > 0 &&
      placementOf(problem, order[place - 1]) > placementOf(problem, node)
    ) {
      return new InvalidSolutionError(
        'placement_broken',
        `Stop ${node} must come before stop ${order[place - 1]}`
      );
    }
  }
  for (const group of problem.door ? groupByDoor(problem) : []) {
    const held = group.map((node) => places[node]);
    if (Math.max(...held) - Math.min(...held) >= group.length) {
      return new InvalidSolutionError(
        'door_split',
        `Stops ${group.join(', ')} share a door and must stay together`
      );
    }
  }
  return null;
}

/** The whole cost of an order, by the timetable where the problem has one. */
export function evaluateOrder(
  problem: Problem,
  order: readonly number[]
): Solution {
  const path = [0, ...order, problem.service.length - 1];
  const totals = problem.timetable
    ? followTimetable(problem.timetable, path)
    : followFixedTimes(problem, path);
  order.forEach((node, place) => {
    const share = order.length > 1 ? place / (order.length - 1) : 0;
    if (problem.priority[node] > 0) totals.cost += PRIORITY_COST * share;
    if (problem.priority[node] < 0) totals.cost += PRIORITY_COST * (1 - share);
  });
  return { order: [...order], ...totals };
}

function followTimetable(timetable: Timetable, path: number[]): Totals {
  const state = new Float64Array(timetable.stateSize);
  timetable.start(state);
  for (let leg = 1; leg < path.length; leg++)
    timetable.advance(state, path[leg - 1], path[leg]);
  return { cost: state[STATE_COST], lateStops: state[STATE_LATE_STOPS] };
}

function followFixedTimes(problem: Problem, path: number[]): Totals {
  const totals = { cost: 0, lateStops: 0 };
  let eta = 0;
  for (let leg = 1; leg < path.length; leg++) {
    const from = path[leg - 1];
    const drive = problem.drive[from][path[leg]];
    const arrival = eta + problem.service[from] + drive;
    const openings = openingsOf(problem, path[leg]);
    const opening =
      openings.find(({ close }) => arrival <= close) ??
      openings[openings.length - 1];
    eta = Math.max(arrival, opening.open);
    const late = Math.max(0, eta - opening.close);
    totals.cost +=
      drive + problem.waitWeight * (eta - arrival) + problem.lateWeight * late;
    if (late > 0) totals.lateStops++;
  }
  return totals;
}
