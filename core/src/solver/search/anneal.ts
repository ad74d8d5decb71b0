import { costOf, EPSILON, meritOf, unplacedCost } from '../evaluation/cost';
import { NEVER } from '../evaluation/site';
import {
  keep,
  layoutOf,
  revert,
  type Layout,
  type Tour,
} from '../evaluation/tour';
import { descend } from '../moves/descent';
import { kick } from '../moves/kick';
import { enqueueChanges } from '../moves/queue';
import { tryRelief } from '../moves/relieve';
import { STEP_WORK, type Steps } from '../steps';
import { TUNING, type Heat } from '../tuning';
import type { Context } from './context';

const LEAST_WEIGHT = 0.025;

/** A tour that was met. */
export interface Draft {
  layout: Layout;
  merit: number;
}

function draftOf(tour: Tour): Draft {
  return { merit: meritOf(tour), layout: layoutOf(tour) };
}

/** How much longer the tour's drives are than the shortest from each site: the scale of its choices. */
function meanDetour({ visits }: Tour): number {
  let sum = 1;
  for (let at = 0; at < visits.length; at++) {
    const { isRemoved, drive, successors } = visits[at];
    if (!isRemoved && successors && drive > successors.drive)
      sum += drive - successors.drive;
  }
  return sum / (visits.length + 1);
}

/** Gives the heat at any moment from now to `until`. */
export function coolFrom(
  context: Context,
  until: number,
  { hot, cold }: Heat
): () => number {
  const began = context.spent;
  return () =>
    hot * (cold / hot) ** ((context.spent - began) / (until - began));
}

/** Simulated annealing from the loaded tour until `until` of the budget is spent. Gives the best tour met. */
export function* anneal(
  context: Context,
  until: number,
  heat: Heat
): Steps<Draft> {
  const { tour, random, problem } = context;
  const heatNow = coolFrom(context, until, heat);
  const detour = meanDetour(tour);
  let best = draftOf(tour);
  let { cost, late, excess } = tour;
  let unplaced = unplacedCost(tour);
  let kicks = 0;
  let leastLate = context.best.lateStops > 0 ? late : 0;
  let loadWeight = TUNING.firstLoadWeight * detour;
  const isOverloaded = leastLate > Math.abs(cost);
  tour.lateWeight = isOverloaded
    ? problem.lateWeight
    : Math.min(problem.lateWeight, TUNING.firstLateWeight);
  while (context.spent < until) {
    leastLate = Math.min(leastLate, late);
    // Where unavoidable lateness dwarfs the driving, so do the differences between tours.
    const scale =
      detour +
      (TUNING.latenessHeat * tour.lateWeight * leastLate) / tour.visits.length;
    const temperature = scale * heatNow();
    for (const pauseAt = tour.work + STEP_WORK; tour.work < pauseAt;) {
      // An overload would make room for any unplaced stop.
      tour.loadWeight = unplaced > 0 && excess === 0 ? Infinity : loadWeight;
      const before = cost + tour.lateWeight * late + loadWeight * excess;
      const limit = before - temperature * Math.log(1 - random());
      const hopeless =
        unplaced > 0 ? Number.MAX_VALUE : limit + TUNING.descentHope * scale;
      if (kick(tour, random, hopeless) && costOf(tour) < Infinity) {
        if (Math.abs(tour.weighted - before) > EPSILON) {
          enqueueChanges(tour);
          let reliefs = isOverloaded ? 0 : TUNING.mostReliefs;
          do while (!descend(tour, false)) yield;
          while (
            tour.late > 0 &&
            tour.cost < limit &&
            reliefs-- > 0 &&
            tryRelief(tour, limit - tour.cost)
          );
        }
        if (meritOf(tour, best.merit) < best.merit - EPSILON)
          best = draftOf(tour);
        if (tour.weighted + (unplacedCost(tour) - unplaced) <= limit) {
          keep(tour);
          ({ cost, late, excess } = tour);
          unplaced = unplacedCost(tour);
        }
      }
      revert(tour);
      // A weight that goes on swinging stirs the tour as heat would.
      const step =
        TUNING.weightStep / Math.sqrt(1 + kicks++ / TUNING.settlingKicks);
      tour.lateWeight = adapted(
        tour.lateWeight,
        late,
        problem.lateWeight,
        step
      );
      loadWeight = adapted(loadWeight, excess, NEVER, step);
    }
    context.unpriced = { tour, layout: best.layout };
    yield;
  }
  tour.lateWeight = problem.lateWeight;
  context.unpriced = null;
  return best;
}

/** Late and overloaded tours are the bridges between sound ones, so a weight moves until about half of the tours break its rule. */
function adapted(
  weight: number,
  breach: number,
  most: number,
  step: number
): number {
  const next = weight * (breach > 0 ? 1 + step : 1 - step);
  return next > most ? most : next < LEAST_WEIGHT ? weight : next;
}
