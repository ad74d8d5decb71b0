import { evaluateOrder, findBrokenRule } from './checker';
import { groupByDoor, placementOf } from './doors';
import type { Problem, Solution } from './problem';
import { validateDriveRow, validateProblem } from './validate';

export interface SearchOptions {
  seed: number;
  /** Milliseconds on any steady clock. */
  now: () => number;
  /** Time spent inside `runSlice`. */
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
  best(): Solution;
  /** From 0 to 1. */
  progress(): number;
}

export function createSearch(problem: Problem, options: SearchOptions): Search {
  validateProblem(problem);
  for (let from = 0; from < problem.drive.length - 1; from++)
    validateDriveRow(problem, from);
  const left = groupByDoor(problem);
  let groups: number[][] = [];
  for (
    let at = 0;
    left.length > 0;
    at = groups.flat()[groups.flat().length - 1]
  ) {
    const from = problem.drive[at];
    left.sort(
      (a, b) =>
        placementOf(problem, a[0]) - placementOf(problem, b[0]) ||
        from[a[0]] - from[b[0]]
    );
    groups.push(...left.splice(0, 1));
  }
  const [current, entered] = [options.current, options.entered].map((order) =>
    order && !findBrokenRule(problem, order)
      ? evaluateOrder(problem, order)
      : null
  );
  let best = evaluateOrder(problem, groups.flat());
  const budget = options.budgetMs ?? options.budgetWork ?? 3000;
  let spent = 0;
  let first = 0;
  let idle = 0;
  return {
    runSlice(ms) {
      const began = options.now();
      while (idle < groups.length && options.now() - began < ms) {
        idle++;
        for (let last = first + 1; last < groups.length; last++) {
          if (
            placementOf(problem, groups[first][0]) !==
            placementOf(problem, groups[last][0])
          )
            break;
          const [head, run, tail] = [
            groups.slice(0, first),
            groups.slice(first, last + 1),
            groups.slice(last + 1),
          ];
          for (const middle of [
            [...run].reverse(),
            [...run.slice(1), run[0]],
            [...run.slice(-1), ...run.slice(0, -1)],
          ]) {
            const tried = evaluateOrder(problem, [head, middle, tail].flat(2));
            if (tried.cost < best.cost - 1e-6)
              [best, groups, idle] = [tried, [...head, ...middle, ...tail], 0];
          }
        }
        first = (first + 1) % groups.length;
      }
      spent += options.now() - began;
      return idle >= groups.length || spent >= budget;
    },
    best() {
      const found = entered && entered.cost < best.cost ? entered : best;
      return current &&
        found.cost > 0.99 * current.cost &&
        found.lateStops >= current.lateStops
        ? current
        : found;
    },
    progress: () => (idle >= groups.length ? 1 : Math.min(1, spent / budget)),
  };
}
