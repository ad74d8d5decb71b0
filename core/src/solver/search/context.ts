import type { Roads } from '../evaluation/roads';
import { solutionOf, totalCost, type Meter } from '../problem/price';
import { findBreach, type Rules } from '../problem/rules';
import type { Problem, Routes, Solution } from '../problem/types';
import type { Random } from '../random';
import type { Tour } from '../evaluation/tour';

/** What the stages of one search share. */
export interface Context {
  problem: Problem;
  rules: Rules;
  roads: Roads[];
  meters: Meter[];
  random: Random;
  /** The tour in hand, which counts the work. */
  tour: Tour;
  /** On the true clock. Null until the first route. */
  best: Solution | null;
  /** The share of the budget that is gone. */
  spent: number;
  isOutOfTime: boolean;
}

/** The cost on the true clock, or Infinity if a leg has no road. */
export function trueCost({ problem, meters }: Context, routes: Routes): number {
  const prices = routes.map((route, vehicle) => meters[vehicle].price(route));
  return prices.some((price) => price.gaps > 0) ? Infinity : totalCost(problem, prices);
}

/** Null if the routes break a hard rule or cannot be driven. */
export function priceIfAllowed({ problem, rules, meters }: Context, routes: Routes): Solution | null {
  if (findBreach(rules, routes)) return null;
  const prices = routes.map((route, vehicle) => meters[vehicle].price(route));
  return prices.some((price) => price.gaps > 0) ? null : solutionOf(problem, routes, prices);
}

/** Makes the routes the best if they are allowed, and serve more stops or cost less. */
export function offer(context: Context, routes: Routes): void {
  const { best, tour, problem } = context;
  const solution = priceIfAllowed(context, routes);
  tour.work += 1500 * problem.visits.length;
  if (solution && (!best || (solution.unplaced.length - best.unplaced.length || solution.cost - best.cost) < 0))
    context.best = solution;
}
