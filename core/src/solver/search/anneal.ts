import { costOf, EPSILON } from '../evaluation/cost';
import { NEVER } from '../evaluation/site';
import { keep, layoutOf, revert, routesOf, type Layout, type Tour } from '../evaluation/tour';
import { descend, enqueueChanges } from '../moves/descent';
import { kick } from '../moves/kick';
import { STEP_WORK, type Steps } from '../steps';
import { T } from '../tuning';
import { offer, type Context } from './context';

/** A tour that was met, with its cost on the fixed times at the problem's own late weight. */
export interface Draft {
  layout: Layout;
  cost: number;
}

/** Ranks a draft behind all that serve one more stop. */
const UNPLACED_COST = 1e11;

export function unplacedCost({ unplaced }: Tour): number {
  return unplaced.length === 0 ? 0 : UNPLACED_COST * unplaced.reduce((sum, site) => sum + site.size, 0);
}

export function draftCost(tour: Tour): number {
  return tour.excess > 0 ? 1e14 + tour.excess : tour.cost + tour.problem.lateWeight * tour.late + unplacedCost(tour);
}

function missedCost(tour: Tour): number {
  if (tour.late === 0) return 0;
  tour.work += 40 * tour.visits.length;
  return tour.visits.reduce((sum, { late, span }) => late > 0 && span.until < NEVER ? sum + (span.until - span.close) / T.tolerance : sum, 0);
}

export function meanDetour(tour: Tour): number {
  const sites = tour.visits.filter((site) => !site.isRemoved);
  return sites.reduce((sum, site) => sum + Math.max(0, site.drive - (site.successors?.drive ?? 0)), 1) / (sites.length + 1);
}

/** Simulated annealing from the loaded tour until `until` of the budget is spent. Gives the best tour met. */
export function* anneal(context: Context, until: number, hot: number, cold: number): Steps<Draft> {
  const { tour, random, problem } = context;
  const began = context.spent;
  const detour = meanDetour(tour);
  costOf(tour);
  let best = { layout: layoutOf(tour), cost: draftCost(tour) + missedCost(tour) };
  let { late, excess } = tour;
  let cost = tour.cost + unplacedCost(tour);
  let lateStreak = 0;
  let loadStreak = 0;
  let loadWeight = detour * T.firstLoad;
  const S = ((globalThis as any).S ??= { it: 0, desc: 0, acc: 0, same: 0, k: [0,0,0,0,0,0,0,0], ka: [0,0,0,0,0,0,0,0] });
  tour.lateWeight = Math.min(problem.lateWeight, T.firstLate);
  while (context.spent < until) {
    // Where lateness dwarfs the driving, so do the differences between tours.
    const temperature =
      (detour + (T.lateHeat * tour.lateWeight * late) / tour.visits.length) * hot * (cold / hot) ** ((context.spent - began) / (until - began));
    for (const pauseAt = tour.work + STEP_WORK; tour.work < pauseAt; ) {
      tour.loadWeight = tour.unplaced.length > 0 && excess === 0 ? Infinity : loadWeight;
      const now = cost + tour.lateWeight * late + loadWeight * excess;
      const limit = now - temperature * Math.log(1 - random());
      const kind = kick(tour, random);
      S.it++; S.k[kind]++;
      const unplaced = unplacedCost(tour);
      let tried = costOf(tour) + unplaced;
      if (T.descend && Math.abs(tried - now) > EPSILON && (tried < limit + T.doubt * detour || kind === 1)) {
        S.desc++;
        enqueueChanges(tour);
        while (!descend(tour, false)) yield;
        tried = costOf(tour) + unplaced;
      }
      if (draftCost(tour) < best.cost - EPSILON) {
        const found = draftCost(tour) + missedCost(tour);
        if (found < best.cost) best = { layout: layoutOf(tour), cost: found };
      }
      if (tried <= limit) {
        if (Math.abs(tried - now) > EPSILON) { S.acc++; S.ka[kind]++; } else S.same++;
        keep(tour);
        cost = tour.cost + unplaced;
        late = tour.late;
        excess = tour.excess;
      } else revert(tour);
      lateStreak = late > 0 ? lateStreak + 1 : 0;
      const weight = tour.lateWeight * (lateStreak > 20 ? T.urgent : lateStreak > 0 ? T.rise : T.fall);
      if (weight >= 0.025) tour.lateWeight = weight < problem.lateWeight ? weight : problem.lateWeight;
      loadStreak = excess > 0 ? loadStreak + 1 : 0;
      const lw = loadWeight * (excess > 0 ? T.loadRise : T.loadFall);
      if (lw > 0.02 * detour && lw < NEVER) loadWeight = lw;
    }
    yield;
  }
  tour.lateWeight = problem.lateWeight;
  return best;
}
