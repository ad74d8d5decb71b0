import { findBrokenRule } from './checker';
import { timetableOf } from './clock/fixedTimetable';
import { priceOrder } from './clock/price';
import type { Context, Steps } from './context';
import { groupByDoor, placementOf } from './doors';
import { InvalidProblemError } from './errors';
import { searchExactly } from './exact';
import { prepareTour } from './prepare';
import { countVisits, type Problem, type Solution } from './problem';
import { createRandom } from './random';
import { searchFixedTimes } from './strategy';
import { TUNING } from './tuning';
import { validateDriveRow, validateProblem } from './validate';

export interface SearchOptions {
  seed: number;
  /** Milliseconds on any steady clock. */
  now: () => number;
  /** Time spent inside `runSlice`: 3 s unless a budget is given. */
  budgetMs?: number;
  /** A budget that ignores the clock, so that a seed always gives the same order. A unit is about a millisecond under Hermes. */
  budgetWork?: number;
  /** Warm start: kept unless another order costs at least 1% less or has fewer late stops. */
  current?: readonly number[];
  /** The result costs no more than this order, if it obeys the hard rules. */
  entered?: readonly number[];
}

export interface Search {
  /** Works for at most `ms`, and returns true once the search is over. */
  runSlice(ms: number): boolean;
  /** The best order so far. It obeys the hard rules at any time. */
  best(): Solution;
  /** From 0 to 1. */
  progress(): number;
}

const DEFAULT_BUDGET_MS = 3000;
const WORK_PER_UNIT = 1e6;

/** Bad problems throw an `InvalidProblemError`, here or, for a drive time, from the first slices. */
export function createSearch(problem: Problem, options: SearchOptions): Search {
  validateProblem(problem);
  const { now, budgetWork = Infinity } = options;
  const budgetMs =
    options.budgetMs ?? (budgetWork < Infinity ? Infinity : DEFAULT_BUDGET_MS);
  if (!(budgetMs >= 0 && budgetWork >= 0)) {
    throw new InvalidProblemError('bad_value', 'A budget must be 0 or more');
  }
  const visits = countVisits(problem);
  const workLimit = Math.min(
    budgetWork * WORK_PER_UNIT,
    TUNING.enoughWork * (visits + 2) ** 2.5
  );
  const timetable = timetableOf(problem);
  const random = createRandom(options.seed);
  let context: Context | undefined;
  let current: Solution | undefined;
  let spentMs = 0;
  let done = false;

  function priceIfAllowed(
    order: readonly number[] | undefined
  ): Solution | undefined {
    return order && !findBrokenRule(problem, order)
      ? priceOrder(problem, timetable, [...order])
      : undefined;
  }

  function* begin(): Steps<Context> {
    const tour = yield* prepareTour(problem, random);
    const shared: Context = {
      problem,
      timetable,
      tour,
      random,
      best: priceOrder(
        problem,
        timetable,
        [...tour.visits]
          .sort((a, b) => a.rank - b.rank)
          .flatMap((site) => site.members)
      ),
      spent: 0,
      offer(order) {
        const solution = priceOrder(problem, timetable, order);
        tour.work += 400 * order.length;
        if (solution.cost < shared.best.cost) shared.best = solution;
        return solution;
      },
    };
    yield;
    current = priceIfAllowed(options.current);
    yield;
    for (const given of [priceIfAllowed(options.entered), current]) {
      if (given && given.cost <= shared.best.cost) shared.best = given;
    }
    return shared;
  }

  function* run(): Steps {
    context = yield* begin();
    if (visits < 2) return;
    yield* searchFixedTimes(context, current?.order, 1);
    if (visits <= TUNING.exactVisits) yield* searchExactly(context);
  }

  const steps = run();

  return {
    runSlice(ms) {
      const began = now();
      let elapsed = 0;
      while (!done) {
        done = steps.next().done === true;
        elapsed = now() - began;
        if (context)
          context.spent = Math.max(
            (spentMs + elapsed) / budgetMs,
            context.tour.work / workLimit
          );
        if (elapsed >= ms * TUNING.sliceShare) break;
      }
      spentMs += elapsed;
      return done;
    },
    best() {
      while (!context) steps.next();
      const { best } = context;
      const isWorthChanging =
        !current ||
        best.cost <= (1 - TUNING.worthChanging) * current.cost ||
        best.lateStops < current.lateStops;
      return isWorthChanging ? best : (current as Solution);
    },
    progress: () => (done ? 1 : Math.min(1, context?.spent ?? 0)),
  };
}
