import { costOf, EPSILON, unplacedCost } from '../evaluation/cost';
import { keep, layoutOf, load, revert, routesOf } from '../evaluation/tour';
import { kick } from '../moves/kick';
import { nudge } from '../moves/nudge';
import { STEP_WORK, type Steps } from '../steps';
import { HEAT, TUNING } from '../tuning';
import { coolFrom, meanDetour } from './anneal';
import { layoutOfRoutes, offer, trueCost, type Context } from './context';

/** The weight of the latest change in the running mean of the fixed times' error. */
const ERROR_MEMORY = 0.05;

/**
 * Anneals the best routes against the true clock. The fixed times only suggest changes, and rule out
 * those that cost more than their own usual error could explain.
 */
export function* polish(context: Context, until: number): Steps {
  const { tour, random } = context;
  load(tour, layoutOfRoutes(context, context.best.routes));
  tour.loadWeight = Infinity;
  const heatNow = coolFrom(context, until, HEAT.polish);
  const detour = meanDetour(tour);
  const unplaced = unplacedCost(tour);
  let fixed = costOf(tour);
  let real = context.best.cost;
  let error = detour;

  function attempt(allowed: number): void {
    const hopeless = fixed + allowed + TUNING.clockDoubt * error;
    const hasMoved =
      random() < 0.5 ? kick(tour, random, hopeless) : nudge(tour, random);
    if (!hasMoved || costOf(tour) > hopeless || unplacedCost(tour) !== unplaced)
      return;
    if (Math.abs(tour.weighted - fixed) < EPSILON) return;
    const routes = routesOf(tour, layoutOf(tour));
    const tried = trueCost(context, routes);
    tour.work += 900 * tour.visits.length;
    if (tried === Infinity) return;
    error +=
      ERROR_MEMORY * (Math.abs(tried - real - tour.weighted + fixed) - error);
    if (tried > real + allowed) return;
    if (tried < context.best.cost) offer(context, routes);
    keep(tour);
    fixed = tour.weighted;
    real = tried;
  }

  while (context.spent < until) {
    const temperature = detour * heatNow();
    for (
      const pauseAt = tour.work + STEP_WORK;
      tour.work < pauseAt;
      revert(tour)
    )
      attempt(-temperature * Math.log(1 - random()));
    yield;
  }
}
