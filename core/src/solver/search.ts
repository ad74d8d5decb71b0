import { findBrokenRule } from './checker';
import { priceOrder } from './clock/price';
import type { Context, Steps } from './context';
import { InvalidProblemError } from './errors';
import { prepare } from './prepare';
import {
  countVisits,
  hasRepeatingOpenings,
  type Problem,
  type Solution,
} from './problem';
import { optimize } from './strategy';
import { TUNING } from './tuning';
import { validateProblem } from './validate';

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
const WORK_PER_UNIT = 600_000;

/** Bad problems throw an `InvalidProblemError`, here or, for a drive time, from the first slice. */
export function createSearch(problem: Problem, options: SearchOptions): Search {
  validateProblem(problem);
  const { now, budgetWork = Infinity } = options;
  const budgetMs =
    options.budgetMs ?? (budgetWork < Infinity ? Infinity : DEFAULT_BUDGET_MS);
  if (!(budgetMs >= 0 && budgetWork >= 0)) {
    throw new InvalidProblemError('bad_value', 'A budget must be 0 or more');
  }
  const enoughWork =
    (hasRepeatingOpenings(problem) ? TUNING.openingsWork : 1) *
    TUNING.enoughWork *
    problem.service.length ** TUNING.enoughWorkGrowth;
  const workLimit = Math.min(budgetWork * WORK_PER_UNIT, enoughWork);
  let context: Context | undefined;
  let current: Solution | undefined;
  let failure: unknown;
  let spentMs = 0;
  let done = false;

  function* run(): Steps {
    const ready = yield* prepare(problem, options.seed);
    yield;
    current = priceIfAllowed(ready, options.current);
    yield;
    for (const given of [priceIfAllowed(ready, options.entered), current]) {
      if (given && given.cost <= ready.best.cost) ready.best = given;
    }
    context = ready;
    yield;
    if (countVisits(problem) > 1) yield* optimize(ready, current?.order);
  }
  const steps = run();

  function step(): void {
    if (failure) throw failure;
    try {
      done = steps.next().done === true;
    } catch (error) {
      failure = error;
      throw error;
    }
  }

  return {
    runSlice(ms) {
      const began = now();
      const before = spentMs;
      while (!done) {
        step();
        spentMs = before + now() - began;
        if (context) {
          context.isOutOfTime = spentMs >= budgetMs;
          // Work still counts once the time is up, so that every stage reaches its end.
          context.spent = Math.max(
            context.isOutOfTime ? 1 : spentMs / budgetMs,
            context.tour.work / workLimit
          );
        }
        if (spentMs - before >= ms * TUNING.sliceShare) break;
      }
      return done;
    },
    best() {
      while (!context) step();
      return current && !isWorthChanging(current, context.best)
        ? current
        : context.best;
    },
    progress: () => (done ? 1 : Math.min(1, context?.spent ?? 0)),
  };
}

function priceIfAllowed(
  { problem, timetable }: Context,
  order: readonly number[] | undefined
): Solution | undefined {
  return order && !findBrokenRule(problem, order)
    ? priceOrder(problem, timetable, [...order])
    : undefined;
}

function isWorthChanging(current: Solution, best: Solution): boolean {
  return (
    best.cost <= (1 - TUNING.worthChanging) * current.cost ||
    best.lateStops < current.lateStops
  );
}
