import { anneal } from './annealing';
import { createAligner } from './clock/align';
import { searchOpenings } from './clock/openings';
import { runPlainMethod } from './clock/plainMethod';
import { polish } from './clock/polish';
import { coarsen } from './coarsen';
import type { Context, Steps } from './context';
import { admit, type Elite } from './elite';
import { searchExactly } from './exact';
import { startOverloaded } from './overload/start';
import { countVisits, hasRepeatingOpenings } from './problem';
import { insertByDeadline, nearestNeighbour, settle } from './starts';
import { nodesOf, sitesOf, type Draft } from './tour/draft';
import type { Site } from './tour/site';
import { load, orderOf } from './tour/tour';
import { HEAT, TUNING } from './tuning';

/** The whole search, from the plain method's route on. `current` is the order of a warm start. */
export function* optimize(
  context: Context,
  current: readonly number[] | undefined
): Steps {
  const { tour, problem } = context;
  yield* settle(tour, yield* nearestNeighbour(context));
  context.offer(nodesOf(orderOf(tour)));

  if (tour.visits.length <= TUNING.plainMethodSites)
    yield* runPlainMethod(context);

  // The less the fixed times know of the true clock, the more of the budget goes to it.
  if (hasRepeatingOpenings(problem)) {
    yield* searchOpenings(
      context,
      yield* searchFixedTimes(
        context,
        current,
        Math.min(1, context.spent + TUNING.openingsGuideShare)
      )
    );
  } else if (problem.timetable || tour.visits.length < countVisits(problem)) {
    const share = problem.timetable
      ? TUNING.timetablePolishShare
      : TUNING.doorsPolishShare;
    yield* searchFixedTimes(context, current, 1 - share);
    yield* polish(context, Math.min(1, context.spent + share), HEAT.polish);
  } else yield* searchFixedTimes(context, current, 1);

  if (countVisits(problem) <= TUNING.exactVisits) yield* searchExactly(context);
}

/** Rounds from fresh starts find the shape of the day, and the best of them are annealed again. */
function* searchFixedTimes(
  context: Context,
  current: readonly number[] | undefined,
  until: number
): Steps<Draft[]> {
  const { tour, problem } = context;
  const align =
    problem.timetable && tour.timed ? createAligner(context) : undefined;
  const elite: Elite = { drafts: [], agreeing: 0 };
  const began = context.spent;
  const at = (share: number): number => began + share * (until - began);

  function* improve(start: Site[] | null, end: number): Steps {
    yield* settle(tour, start ?? (yield* insertByDeadline(context, [])));
    yield* admit(
      context,
      elite,
      yield* anneal(context, end, start ? HEAT.shaped : HEAT.fresh)
    );
  }

  for (let round = 0; round < TUNING.rounds; round++) {
    if (context.spent >= until) return elite.drafts;
    align?.();
    yield;
    if (round === 1) {
      const end = at(TUNING.overloadedRoundsShare);
      const start = yield* startOverloaded(context, elite.drafts[0], end);
      if (start) {
        yield* improve(start, end);
        break;
      }
    }
    const end = at((TUNING.roundsShare * (round + 1)) / TUNING.rounds);
    yield* improve(
      round === 0 && current
        ? sitesOf(tour, current)
        : yield* startCoarse(context, round, end),
      end
    );
    if (elite.agreeing >= TUNING.agreeingRounds) return elite.drafts;
  }

  const finalists = elite.drafts.slice(0, TUNING.finalists);
  for (
    let left = finalists.length;
    left >= 0 && context.spent < until;
    left--
  ) {
    align?.();
    load(tour, (left > 0 ? finalists[left - 1] : elite.drafts[0]).order);
    const end = context.spent + (until - context.spent) / (left + 1);
    yield* admit(
      context,
      elite,
      yield* anneal(context, end, left > 0 ? HEAT.finalist : HEAT.winner)
    );
  }
  return elite.drafts;
}

/** Solves a coarse copy of the problem. Some rounds overstate priority, to find laps made for it. */
function* startCoarse(
  context: Context,
  round: number,
  end: number
): Steps<Site[] | null> {
  const { tour } = context;
  const coarse = yield* coarsen(
    context,
    TUNING.priorityBoosts[round % TUNING.priorityBoosts.length]
  );
  if (!coarse) return null;
  context.tour = coarse;
  yield* settle(coarse, yield* insertByDeadline(context, []));
  const order = yield* anneal(
    context,
    context.spent + TUNING.coarseRoundShare * (end - context.spent),
    HEAT.coarse
  );
  tour.work = coarse.work;
  context.tour = tour;
  return sitesOf(tour, nodesOf(order));
}
