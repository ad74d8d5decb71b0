import { costOf, EPSILON, unplacedCost } from '../evaluation/cost';
import { keep, layoutOf, load, revert, routesOf } from '../evaluation/tour';
import { kick } from '../moves/kick';
import { nudge } from '../moves/nudge';
import { STEP_WORK, type Steps } from '../steps';
import type { Heat } from '../tuning';
import { coolFrom } from './anneal';
import { layoutOfRoutes, offer, trueCost, type Context } from './context';

/** A change is put to the true clock if it is within a multiple of the fixed times' usual error: this over the number of sites. */
const DOUBT = 600;
/** The weight of the latest change in the running mean of the fixed times' error. */
const ERROR_MEMORY = 0.05;

/**
 * Anneals the best routes against the true clock. The fixed times only suggest changes, and rule out
 * those that cost more than their own usual error could explain.
 */
export function* polish(context: Context, until: number, heat: Heat): Steps {
  const { tour, random } = context;
  load(tour, layoutOfRoutes(context, context.best.routes));
  tour.loadWeight = Infinity;
  const heatNow = coolFrom(context, until, heat);
  const scale = context.best.cost / (tour.visits.length + 1);
  const unplaced = unplacedCost(tour);
  let fixed = costOf(tour);
  let real = context.best.cost;
  let error = scale;

  function attempt(allowed: number): void {
    const hopeless = fixed + allowed + (DOUBT / tour.visits.length) * error;
    const hasMoved =
      random() < 0.5 ? kick(tour, random, hopeless) : nudge(tour, random);
    while (hasMoved && random() < 0.3) nudge(tour, random);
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
    const temperature = scale * heatNow();
    for (
      const pauseAt = tour.work + STEP_WORK;
      tour.work < pauseAt;
      revert(tour)
    )
      attempt(-temperature * Math.log(1 - random()));
    yield;
  }
}
