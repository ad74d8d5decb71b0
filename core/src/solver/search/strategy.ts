import { EPSILON } from '../evaluation/cost';
import { connect } from '../evaluation/neighbours';
import { load, routesOf } from '../evaluation/tour';
import type { Routes } from '../problem/types';
import type { Steps } from '../steps';
import { HEAT, TUNING, type Heat } from '../tuning';
import { anneal } from './anneal';
import { startOverloaded } from './beam/start';
import { alignOpenings } from './clock';
import { coarsen } from './coarsen';
import { layoutOfRoutes, offer, type Context } from './context';
import { createSplicer, draftOf, type Draft } from './draft';
import { isTiny, tryEveryPlan } from './exhaustive';
import { runPlainMethod } from './plainMethod';
import { polish } from './polish';
import { complete, settle } from './starts';

/** The results of the rounds so far. */
interface Elite {
  /** Best first, and no two alike. */
  drafts: Draft[];
  /** How many rounds came to the best on their own. */
  agreeing: number;
}

/** The whole search, from the first routes on. `current` is a warm start. */
export function* optimize(
  context: Context,
  current: Routes | undefined
): Steps {
  const { tour, problem } = context;
  if (isTiny(context)) return yield* tryEveryPlan(context);
  yield* alignOpenings(context, tour);
  yield* connect(tour);
  yield* runPlainMethod(context);

  const hasOwnClock = problem.vehicles.some((vehicle) => vehicle.timetable);
  const polishShare = hasOwnClock ? TUNING.polishShare : 0;
  yield* searchFixedTimes(context, current, 1 - polishShare);
  if (hasOwnClock)
    yield* polish(context, Math.min(1, context.spent * (1 + 2 * polishShare)));
}

/** Rounds from fresh starts find the shape of the day, and the best of them are annealed again. */
function* searchFixedTimes(
  context: Context,
  current: Routes | undefined,
  until: number
): Steps {
  const { tour } = context;
  const elite: Elite = { drafts: [], agreeing: 0 };
  const rounds = Math.round(tour.hasTrips ? TUNING.tripRounds : TUNING.rounds);

  function* improve(start: Routes, end: number, heat: Heat): Steps {
    yield* complete(context, layoutOfRoutes(context, start));
    yield* settle(tour);
    yield* admit(context, elite, yield* anneal(context, end, heat));
  }

  for (let round = 0; round < rounds && context.spent < until; round++) {
    const end =
      context.spent +
      (until * TUNING.roundsShare - context.spent) / (rounds - round);
    const start =
      (round === 0 && current) || (yield* startCoarse(context, round, end));
    yield* improve(start ?? [], end, start ? HEAT.shaped : HEAT.fresh);
    if (elite.agreeing >= TUNING.agreeingRounds) return;
    const beamed =
      round === 0 && (yield* startOverloaded(context, elite.drafts[0], until));
    if (!beamed) continue;
    return yield* improve(beamed, until, HEAT.beamed);
  }

  const finalists = elite.drafts.slice(
    0,
    tour.hasTrips ? TUNING.tripFinalists : TUNING.finalists
  );
  for (
    let left = finalists.length;
    left >= 0 && context.spent < until;
    left--
  ) {
    const { layout } = left > 0 ? finalists[left - 1] : elite.drafts[0];
    const end = context.spent + (until - context.spent) / (left + 1);
    yield* improve(
      routesOf(tour, layout),
      end,
      left > 0 ? HEAT.finalist : HEAT.winner
    );
  }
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
    (context.spent + end) / 2,
    HEAT.coarse
  );
  tour.work = coarse.work;
  context.tour = tour;
  return routesOf(coarse, layout);
}

/** Adds a round's result, after it and the leader have taken each other's better stretches. */
function* admit(context: Context, elite: Elite, result: Draft): Steps {
  const { tour } = context;
  offer(context, routesOf(tour, result.layout));
  yield* alignOpenings(context, tour);
  // Aligning may have moved the windows since the drafts were priced.
  const others: Draft[] = [];
  for (const { layout } of [...elite.drafts, result]) {
    load(tour, layout);
    others.push(draftOf(tour));
    yield;
  }
  let draft = others.pop()!;
  others.sort(byMerit);
  const lead = others.length > 0 ? others[0].merit - draft.merit : Infinity;
  if (lead > -EPSILON) elite.agreeing = lead > EPSILON ? 1 : elite.agreeing + 1;

  const spliceInto = createSplicer(tour);
  for (const other of others) {
    draft = spliceInto(draft, other.layout);
    yield;
  }
  if (others.length > 0) others[0] = spliceInto(others[0], draft.layout);
  elite.drafts = [
    draft,
    ...others.filter(({ merit }) => Math.abs(merit - draft.merit) > EPSILON),
  ].sort(byMerit);
  yield;
  offer(context, routesOf(tour, elite.drafts[0].layout));
}

function byMerit(a: Draft, b: Draft): number {
  return a.merit - b.merit;
}
