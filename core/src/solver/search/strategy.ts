import { EPSILON } from '../evaluation/cost';
import { connect } from '../evaluation/neighbours';
import { layoutOf, load, routesOf } from '../evaluation/tour';
import { splice } from '../moves/splice';
import type { Routes } from '../problem/types';
import type { Steps } from '../steps';
import { HEAT, TUNING, type Heat } from '../tuning';
import { anneal, type Draft } from './anneal';
import { isOverloaded, startOverloaded } from './beam/start';
import { alignOpenings, takesDays } from './clock';
import { coarsen } from './coarsen';
import {
  layoutOfRoutes,
  offer,
  partWay,
  trueCost,
  type Context,
} from './context';
import { isTiny, tryEveryPlan } from './exhaustive';
import { runPlainMethod } from './plainMethod';
import { polish } from './polish';
import { complete, settle } from './starts';

const FEW_SITES = 20;

/** The whole search, from the first routes on. `current` is a warm start. */
export function* optimize(
  context: Context,
  current: Routes | undefined
): Steps {
  const { tour } = context;
  if (isTiny(context)) return yield* tryEveryPlan(context);
  yield* alignOpenings(context, tour, context.best.routes);
  yield* connect(tour);
  yield* runPlainMethod(context);

  const { share, heat } = polishFor(context);
  yield* searchFixedTimes(context, current, 1 - share);
  if (share > 0) yield* polish(context, Math.min(1, 2 * context.spent), heat);
}

/** Nights are where the fixed times know least of the true clock, and a small problem is cheap to price in full. */
function polishFor(context: Context): { share: number; heat: Heat } {
  return context.tour.visits.length <= FEW_SITES || takesDays(context)
    ? { share: TUNING.longPolishShare, heat: HEAT.longPolish }
    : {
        share: hasOwnClock(context) ? TUNING.polishShare : 0,
        heat: HEAT.polish,
      };
}

function hasOwnClock({ problem }: Context): boolean {
  return problem.vehicles.some((vehicle) => vehicle.timetable);
}

/** Rounds from fresh starts find shapes of the day. It ends early once some of them agree. */
function* searchFixedTimes(
  context: Context,
  current: Routes | undefined,
  until: number
): Steps {
  const { tour } = context;
  if (workPerSite(context) < TUNING.leastRoundsWork) {
    yield* improve(context, current ?? context.best.routes, until, HEAT.brief);
    return;
  }
  const costs: number[] = [];
  const drafts: Draft[] = [];
  for (let round = 0, left = Infinity; left > 1; round++) {
    left = Math.max(1, countRounds(context) - round);
    const end = partWay(context, until * TUNING.roundsShare, 1 / left);
    const start =
      (round === 0 && current) || (yield* startCoarse(context, round, end));
    const draft = yield* improve(
      context,
      start,
      end,
      start ? HEAT.shaped : HEAT.fresh
    );
    drafts.push(draft);
    costs.push(trueCost(context, routesOf(tour, draft.layout)));
    const agreeing = costs.filter(
      (cost) => Math.abs(cost - context.best.cost) < EPSILON
    );
    if (agreeing.length >= TUNING.agreeingRounds || context.spent >= until)
      return;
    if (round > 0 || !isOverloaded(context, draft)) continue;
    const beamed = yield* startOverloaded(context, draft, until);
    if (!beamed) continue;
    yield* improve(context, beamed, until, HEAT.beamed);
    return;
  }
  yield* playOff(context, drafts, until);
}

/** What the whole budget comes to, at the pace so far. */
function workPerSite({ tour, spent }: Context): number {
  return tour.work / spent / tour.visits.length;
}

/**
 * A larger budget goes to longer rounds rather than more. Days of several trips differ less in shape,
 * and a day of mostly pairs is too slow to settle twice.
 */
function countRounds(context: Context): number {
  const { tour } = context;
  if (4 * tour.rules.pickups.size > Math.max(FEW_SITES, tour.visits.length))
    return 1;
  const rounds = Math.cbrt(workPerSite(context) / TUNING.roundWork);
  return Math.round(tour.hasTrips ? rounds / 2 : rounds);
}

/** Anneals the best drafts again. The winner takes the better stretches of all others, and is annealed once more. */
function* playOff(context: Context, drafts: Draft[], until: number): Steps {
  const { tour } = context;
  drafts.sort(byMerit);
  for (
    let left = Math.min(TUNING.finalists, drafts.length >> 1);
    left > 0;
    left--
  ) {
    const routes = routesOf(tour, drafts[left - 1].layout);
    const end = partWay(context, until, 1 / (left + 1));
    drafts.push(yield* improve(context, routes, end, HEAT.shaped));
  }

  const [winner, ...others] = drafts.sort(byMerit);
  if (hasOwnClock(context))
    yield* alignOpenings(context, tour, routesOf(tour, winner.layout));
  load(tour, winner.layout);
  for (const { layout } of others) {
    splice(tour, layout);
    yield;
  }
  yield* improve(context, routesOf(tour, layoutOf(tour)), until, HEAT.winner);
}

/** Anneals some routes, or fresh ones, and offers the result. */
function* improve(
  context: Context,
  start: Routes | null,
  until: number,
  heat: Heat
): Steps<Draft> {
  const { tour } = context;
  if (hasOwnClock(context))
    yield* alignOpenings(context, tour, start ?? context.best.routes);
  yield* complete(context, layoutOfRoutes(context, start ?? []));
  yield* settle(tour);
  const draft = yield* anneal(context, until, heat);
  offer(context, routesOf(tour, draft.layout));
  return draft;
}

/** Solves a coarse copy of the problem. Some rounds overstate priority, to find laps made for it. */
function* startCoarse(
  context: Context,
  round: number,
  end: number
): Steps<Routes | null> {
  const { tour } = context;
  const coarse = yield* coarsen(
    context,
    1 + (round % 3) * TUNING.priorityBoost
  );
  if (!coarse) return null;
  context.tour = coarse;
  yield* complete(context, []);
  yield* settle(coarse);
  const { layout } = yield* anneal(
    context,
    partWay(context, end, 1 / 2),
    HEAT.coarse
  );
  tour.work = coarse.work;
  context.tour = tour;
  return routesOf(coarse, layout);
}

function byMerit(a: Draft, b: Draft): number {
  return a.merit - b.merit;
}
