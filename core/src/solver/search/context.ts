import type { Layout, Tour } from '../evaluation/tour';
import { solutionOf, totalCost, type Meter } from '../problem/price';
import { findBreach, type Rules } from '../problem/rules';
import type { Problem, Routes, Solution } from '../problem/types';
import type { Random } from '../random';

/** What the stages of one search share. */
export interface Context {
  problem: Problem;
  rules: Rules;
  meters: Meter[];
  random: Random;
  /** The tour in hand, which counts the work. */
  tour: Tour;
  /** On the true clock. */
  best: Solution;
  /** The best tour of the annealing in hand, for a caller that stops early. */
  unpriced: { tour: Tour; layout: Layout } | null;
  /** The share of the budget that is gone. */
  spent: number;
}

/** What will be spent after this share of the way from now to `until`. */
export function partWay(
  { spent }: Context,
  until: number,
  share: number
): number {
  return spent + share * (until - spent);
}

/** The cost on the true clock, or Infinity if a leg has no road. */
export function trueCost({ problem, meters }: Context, routes: Routes): number {
  const prices = routes.map((route, vehicle) => meters[vehicle].price(route));
  return prices.some((price) => price.gaps > 0)
    ? Infinity
    : totalCost(problem, prices);
}

/** Null if the routes break a hard rule or cannot be driven. */
export function priceIfAllowed(
  { problem, rules, meters }: Context,
  routes: Routes
): Solution | null {
  if (findBreach(rules, routes)) return null;
  const prices = routes.map((route, vehicle) => meters[vehicle].price(route));
  return prices.some((price) => price.gaps > 0)
    ? null
    : solutionOf(problem, routes, prices);
}

/** The routes if they are allowed, and serve more stops or cost less. Otherwise `best`. */
export function betterOf(
  context: Context,
  best: Solution,
  routes: Routes
): Solution {
  const other = priceIfAllowed(context, routes);
  return other &&
    (other.unplaced.length - best.unplaced.length || other.cost - best.cost) < 0
    ? other
    : best;
}

export function offer(context: Context, routes: Routes): void {
  context.best = betterOf(context, context.best, routes);
  context.tour.work += 2000 * context.problem.visits.length;
}

/** The routes with their best approaches. */
export function layoutOfRoutes({ meters }: Context, routes: Routes): Layout {
  return routes.map((route, vehicle) =>
    meters[vehicle].placesOf(route).slice(1, -1)
  );
}
