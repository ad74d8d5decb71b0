import { InvalidSolutionError } from './errors';
import { evaluateRoutes } from './price';
import { findBrokenRule } from './rules';
import type { Problem, Solution } from './types';

const RELATIVE_TOLERANCE = 1e-9;

/** Throws unless the solution accounts for every visit, obeys every hard rule and costs what it claims. */
export function checkSolution(problem: Problem, solution: Solution): void {
  const broken = findBrokenRule(problem, solution.routes);
  if (broken) throw broken;
  const { cost, lateStops, unplaced } = evaluateRoutes(
    problem,
    solution.routes
  );
  if (unplaced.join() !== solution.unplaced.join()) {
    throw new InvalidSolutionError(
      'stop_lost',
      `The routes leave out stops [${unplaced.join(', ')}], not [${solution.unplaced.join(', ')}]`,
      unplaced
    );
  }
  const agrees =
    Math.abs(cost - solution.cost) <= RELATIVE_TOLERANCE * Math.max(1, cost);
  if (!agrees || lateStops !== solution.lateStops) {
    throw new InvalidSolutionError(
      'wrong_cost',
      `The routes cost ${cost} with ${lateStops} late, not ${solution.cost} with ${solution.lateStops} late`
    );
  }
}
