import { createTour, createVisit } from '../evaluation/build';
import { readRoads } from '../evaluation/roads';
import { routesOf } from '../evaluation/tour';
import { InvalidProblemError } from '../problem/errors';
import { createMeter, evaluateRoutes } from '../problem/price';
import { rulesOf } from '../problem/rules';
import type { Problem, Routes, Solution } from '../problem/types';
import { validateProblem } from '../problem/validate';
import { createRandom } from '../random';
import type { Steps } from '../steps';
import { TUNING } from '../tuning';
import { betterOf, offer, priceIfAllowed, type Context } from './context';
import { findFirstRoutes } from './starts';
import { optimize } from './strategy';

export interface SearchOptions {
  seed: number;
  /** Milliseconds on any steady clock. */
  now: () => number;
  /** Time spent inside `runSlice`: 3 s unless a budget is given. */
  budgetMs?: number;
  /** A budget that ignores the clock, so that a seed always gives the same routes. A unit is about a millisecond under Hermes. */
  budgetWork?: number;
  /** Warm start: kept unless other routes cost at least 1% less, or have fewer late or unplaced stops. */
  current?: Routes;
  /** The result is no worse than these routes, if they obey the hard rules. */
  entered?: Routes;
}

export interface Search {
  /** Works for at most `ms`, and returns true once the search is over. */
  runSlice(ms: number): boolean;
  /** The best routes so far. They obey the hard rules at any time. */
  best(): Solution;
  /** From 0 to 1. */
  progress(): number;
}

const DEFAULT_BUDGET_MS = 3000;
const WORK_PER_UNIT = 600_000;
const WORTH_CHANGING = 0.01;
/** No step begins after this share of a slice. */
const SLICE_SHARE = 0.6;
/** The clock steers nothing in this first share of its time, so that a slow warm-up does not change a result. */
const WARM_UP_SHARE = 0.1;

/** Bad problems throw an `InvalidProblemError`, here or, for a drive time, from the first slice. */
export function createSearch(problem: Problem, options: SearchOptions): Search {
  validateProblem(problem);
  const { now, budgetWork = Infinity } = options;
  const budgetMs =
    options.budgetMs ?? (budgetWork < Infinity ? Infinity : DEFAULT_BUDGET_MS);
  if (!(budgetMs >= 0 && budgetWork >= 0)) {
    throw new InvalidProblemError('bad_value', 'A budget must be 0 or more');
  }
  let workLimit = budgetWork * WORK_PER_UNIT;
  let context: Context | undefined;
  let current: Solution | null = null;
  let failure: unknown;
  let spentMs = 0;
  let done = false;

  function* run(): Steps {
    const ready = yield* prepare(problem, options.seed);
    workLimit = Math.min(workLimit, enoughWork(ready));
    // Offered first, these win a tie.
    for (const given of [options.current, options.entered]) {
      if (given) offer(ready, given);
      yield;
    }
    if (options.current) current = priceIfAllowed(ready, options.current);
    yield* findFirstRoutes(ready);
    context = ready;
    yield;
    yield* optimize(ready, current?.routes);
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
          const time = spentMs < budgetMs ? spentMs / budgetMs : 1;
          done ||= time === 1;
          context.spent = Math.max(
            Math.min(time, 2 * (time - WARM_UP_SHARE)),
            context.tour.work / workLimit
          );
        }
        if (spentMs - before >= ms * SLICE_SHARE) break;
      }
      return done;
    },
    best() {
      while (!context) step();
      // A round's tour stays out of the search's own best, so that asking for it changes no result.
      const { best, unpriced } = context;
      const shown = unpriced
        ? betterOf(context, best, routesOf(unpriced.tour, unpriced.layout))
        : best;
      return current && !isWorthChanging(current, shown) ? current : shown;
    },
    progress: () => (done ? 1 : Math.min(1, context?.spent ?? 0)),
  };
}

export function* prepare(problem: Problem, seed: number): Steps<Context> {
  const rules = rulesOf(problem);
  yield;
  const roads = yield* readRoads(problem);
  const sites = [];
  for (const members of rules.doors) {
    sites.push(createVisit(rules, members));
    yield;
  }
  return {
    problem,
    rules,
    meters: problem.vehicles.map((vehicle) => createMeter(problem, vehicle)),
    random: createRandom(seed),
    tour: createTour(rules, roads, sites),
    best: evaluateRoutes(
      problem,
      problem.vehicles.map(() => [])
    ),
    unpriced: null,
    spent: 0,
  };
}

/** More work than this gains next to nothing. */
function enoughWork({ tour }: Context): number {
  const sites = tour.visits.length + 8;
  const isIntricate = tour.hasTrips || tour.rules.pickups.size > 0;
  return TUNING.enoughWork * (isIntricate ? 1.5 * sites + 16 : sites) ** 2.5;
}

function isWorthChanging(current: Solution, best: Solution): boolean {
  return (
    best.unplaced.length < current.unplaced.length ||
    best.cost <= (1 - WORTH_CHANGING) * current.cost ||
    best.lateStops < current.lateStops
  );
}
