import { layoutOf, load, routesOf } from '../evaluation/tour';
import type { Routes } from '../problem/types';
import type { Steps } from '../steps';
import { T } from '../tuning';
import { anneal, meanDetour, type Draft } from './anneal';
import { alignOpenings } from './clock';
import { offer, type Context } from './context';
import { isTiny, tryEveryPlan } from './exhaustive';
import { nearestNeighbour, runTwoOpt } from './plainMethod';
import { layoutOfRoutes, polish } from './polish';
import { complete, settle } from './starts';

export function* optimize(context: Context, current: Routes | undefined): Steps {
  const { tour, problem, random } = context;
  if (isTiny(context)) return yield* tryEveryPlan(context);
  if (tour.routes.length === 1 && tour.visits.length <= 40) yield* runTwoOpt(context, yield* nearestNeighbour(tour));
  const until = problem.vehicles.some((vehicle) => vehicle.timetable) ? 1 - T.polish : 1;
  const drafts: Draft[] = [];
  const detour = meanDetour(tour);
  function* admit(draft: Draft): Steps {
    drafts.push(draft);
    drafts.sort((a, b) => a.cost - b.cost);
    offer(context, routesOf(tour, draft.layout));
    if (T.log) console.log(context.spent.toFixed(2), Math.round(draft.cost), Math.round(context.best!.cost));
    yield;
    if (until < 1) alignOpenings(context, tour);
  }
  for (let round = 0; round < T.rounds && context.spent < until; round++) {
    tour.loadWeight = context.best!.unplaced.length > 0 ? Infinity : 100 * detour;
    yield* complete(tour, round === 0 && current ? layoutOfRoutes(context, current) : [], random);
    yield* settle(tour);
    yield* admit(yield* anneal(context, (until * T.roundsShare * (round + 1)) / T.rounds, T.hot, T.cold));
  }
  const finalists = drafts.slice(0, T.finalists);
  for (let left = finalists.length; left >= 0 && context.spent < until; left--) {
    load(tour, (left > 0 ? finalists[left - 1] : drafts[0]).layout);
    const end = context.spent + (until - context.spent) / (left + 1);
    yield* admit(yield* (left > 0 ? anneal(context, end, T.hot2, T.cold2) : anneal(context, end, T.hot3, T.cold3)));
  }
  if (until < 1) yield* polish(context);
}
