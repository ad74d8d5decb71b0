import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findBrokenRule } from './checker';
import {
  checkSolution,
  createSearch,
  evaluateOrder,
  InvalidProblemError,
  type Problem,
} from './index';
import { hasRepeatingOpenings } from './problem';
import {
  anyProblem,
  lineProblem,
  permutations,
  solve,
  visitsOf,
} from './testProblems';

function cheapestAllowed(problem) {
  let least = Infinity;
  for (const order of permutations(visitsOf(problem))) {
    const { cost } = evaluateOrder(problem, order);
    if (cost < least && !findBrokenRule(problem, order)) least = cost;
  }
  return least;
}

/** The specification's method, with no shortcuts. */
function nearestNeighbourAndTwoOpt(problem) {
  let order = [];
  for (const left = new Set(visitsOf(problem)); left.size > 0;) {
    const from = problem.drive[order.at(-1) ?? 0];
    const nearest = [...left].reduce((a, b) => (from[b] < from[a] ? b : a));
    order.push(nearest);
    left.delete(nearest);
  }
  let { cost } = evaluateOrder(problem, order);
  for (let before = Infinity; cost < before;) {
    before = cost;
    for (let first = 0; first < order.length; first++) {
      for (let last = first + 2; last <= order.length; last++) {
        const tried = evaluateOrder(
          problem,
          order.toSpliced(
            first,
            last - first,
            ...order.slice(first, last).reverse()
          )
        );
        if (tried.cost < cost) ({ order, cost } = tried);
      }
    }
  }
  return { order, cost };
}

function faultOf(problem) {
  try {
    solve(problem);
  } catch (error) {
    return error instanceof InvalidProblemError ? error.fault : error;
  }
}

describe('the result', () => {
  it.each([
    [0, 7, 120],
    [8, 8, 3],
    [9, 9, 1],
  ])(
    'is the optimum for %i to %i stops, whatever the budget',
    (least, most, numRuns) => {
      fc.assert(
        fc.property(
          anyProblem(least, most),
          fc.constantFrom(0, 50),
          (problem, budgetWork) => {
            const solution = solve(problem, { budgetWork });
            checkSolution(problem, solution);
            expect(solution.cost).toBeCloseTo(cheapestAllowed(problem), 3);
          }
        ),
        { numRuns }
      );
    }
  );

  it('obeys the hard rules at every pause, and only gets cheaper', () => {
    fc.assert(
      fc.property(anyProblem(10, 70), (problem) => {
        let clock = 0;
        const search = createSearch(problem, {
          seed: 1,
          now: () => clock++,
          budgetWork: 40,
        });
        let [cost, progress] = [Infinity, 0];
        for (let done = false; !done; done = search.runSlice(100)) {
          checkSolution(problem, search.best());
          expect(search.best().cost).toBeLessThanOrEqual(cost);
          expect(search.progress()).toBeGreaterThanOrEqual(progress);
          [cost, progress] = [search.best().cost, search.progress()];
        }
        checkSolution(problem, search.best());
        expect(search.progress()).toBe(1);
      }),
      { numRuns: 50 }
    );
  });

  it('costs no more than nearest-neighbour and 2-opt', () => {
    fc.assert(
      fc.property(anyProblem(10, 30), (withRules) => {
        const problem = { ...withRules, door: undefined, placement: undefined };
        expect(solve(problem, { budgetWork: 300 }).cost).toBeLessThanOrEqual(
          nearestNeighbourAndTwoOpt(problem).cost + 1e-6
        );
      }),
      { numRuns: 30 }
    );
  });

  it('costs no more than they do with repeating openings, however small the budget', () => {
    fc.assert(
      fc.property(
        anyProblem(10, 40),
        fc.constantFrom(0, 100),
        (any, budgetWork) => {
          const problem = { ...any, door: undefined, placement: undefined };
          fc.pre(hasRepeatingOpenings(problem));
          expect(solve(problem, { budgetWork }).cost).toBeLessThanOrEqual(
            nearestNeighbourAndTwoOpt(problem).cost + 1e-6
          );
        }
      ),
      { numRuns: 40 }
    );
  });

  it('costs no more than the order entered, even with no budget', () => {
    fc.assert(
      fc.property(anyProblem(10, 30), (problem) => {
        const { order, cost } = solve(problem);
        expect(
          solve(problem, { entered: order, budgetWork: 0 }).cost
        ).toBeLessThanOrEqual(cost);
      }),
      { numRuns: 30 }
    );
  });

  it('is the same for the same seed and work, however it is sliced', () => {
    fc.assert(
      fc.property(anyProblem(40, 80), (problem) => {
        let clock = 0;
        expect(solve(problem, { now: () => (clock += 7) })).toEqual(
          solve(problem)
        );
      }),
      { numRuns: 10 }
    );
  });
});

describe('hard rules', () => {
  it('put go-first and go-last stops in their place, in the best order among themselves', () => {
    const problem = lineProblem([1, 2, 3, 4, 5, 6], {
      placement: [0, 1, 1, 0, 0, -1, -1, 0],
    });
    expect(solve(problem).order.slice(2)).toEqual([4, 3, 2, 1]);
  });

  it('keep a door together though priority would split it', () => {
    const problem = lineProblem([1, 2, 1], { priority: [0, 1, 0, -1, 0] });
    expect(solve(problem).order).toEqual([1, 2, 3]);
    expect(solve({ ...problem, door: [0, 1, 2, 1, 3] }).order).toEqual([
      1, 3, 2,
    ]);
  });

  it('let windows split a door', () => {
    const problem = lineProblem([1, 2, 1], {
      door: [0, 1, 2, 1, 3],
      open: [0, 0, 0, 9000, 0],
      close: [null, 600, 3000, null, null],
    });
    expect(solve(problem)).toMatchObject({ order: [1, 2, 3], lateStops: 0 });
  });

  it('outrank a cheaper order that was entered or is current', () => {
    const problem = lineProblem([1, 2, 3], { placement: [0, 0, 0, -1, 0] });
    expect(
      solve(problem, { entered: [1, 2, 3], current: [1, 2, 3] }).order
    ).toEqual([3, 2, 1]);
  });
});

describe('a warm start', () => {
  const current = [1, 3, 2, 4];

  it('keeps the order against a gain under 1%', () => {
    expect(solve(lineProblem([10, 20, 20.49, 100]), { current }).order).toEqual(
      current
    );
  });

  it('gives way to a gain of 1%', () => {
    expect(solve(lineProblem([10, 20, 20.51, 100]), { current }).order).toEqual(
      [1, 2, 3, 4]
    );
  });

  it('gives way to fewer late stops', () => {
    const problem = lineProblem([10, 20, 20.01, 100], {
      close: [null, null, 1200, null, null, null],
    });
    expect(solve(problem, { current })).toMatchObject({
      order: [1, 2, 3, 4],
      lateStops: 0,
    });
  });
});

describe('the budget', () => {
  const places = Array.from({ length: 200 }, (_, index) => (index * 37) % 101);

  it('counts only the time inside slices, and no slice overruns', () => {
    let clock = 0;
    const search = createSearch(lineProblem(places), {
      seed: 1,
      now: () => (clock += 0.01),
      budgetMs: 20,
    });
    let inside = 0;
    for (let done = false; !done;) {
      const began = (clock += 1000);
      done = search.runSlice(4);
      expect(clock - began).toBeLessThanOrEqual(4);
      inside += clock - began;
    }
    expect(inside).toBeGreaterThan(19);
    expect(inside).toBeLessThan(23);
  });

  it.each([0, 1, 20])(
    'of %i ms ends the search, even if the first route takes it all',
    (budgetMs) => {
      fc.assert(
        fc.property(anyProblem(10, 45), (problem) => {
          let ms = 0;
          const search = createSearch(problem, {
            seed: 1,
            now: () => (ms += 0.05),
            budgetMs,
          });
          while (!search.runSlice(16) && ms < 500);
          expect(ms).toBeLessThan(500);
          checkSolution(problem, search.best());
        }),
        { numRuns: 15 }
      );
    }
  );

  it('is left unspent once 20 stops have stopped gaining', () => {
    let steps = 0;
    const { cost } = solve(lineProblem(places.slice(0, 20)), {
      budgetWork: 1e6,
      now: () => steps++,
    });
    expect(cost).toBe(60 * Math.max(...places.slice(0, 20)));
    expect(steps).toBeLessThan(600);
  });
});

describe('odd problems', () => {
  it.each([
    ['no stops', [], 0],
    ['one stop', [3], 180],
    ['200 stops in one place', Array(200).fill(2), 120],
  ])('%s', (_, places, cost) => {
    const problem = lineProblem(places);
    expect(solve(problem).cost).toBe(cost);
    expect(solve({ ...problem, door: problem.service.map(() => 1) }).cost).toBe(
      cost
    );
  });

  const sound = lineProblem([1, 2]);
  const withDrive = (time) => ({
    drive: sound.drive.with(1, [60, 0, time, 0]),
  });

  it.each([
    ['missing_time', withDrive(null)],
    ['missing_time', withDrive(NaN)],
    ['missing_time', withDrive(Infinity)],
    ['missing_time', withDrive('60')],
    ['missing_time', { service: [0, undefined, 0, 0] }],
    ['negative_time', withDrive(-1)],
    ['negative_time', { service: [0, -1, 0, 0] }],
    ['huge_time', withDrive(1e15)],
    ['huge_time', { service: [0, Number.MAX_VALUE, 0, 0] }],
    ['huge_time', { open: [0, Number.MAX_VALUE, 0, 0] }],
    ['huge_time', { close: [null, -Infinity, null, null] }],
    ['bad_value', { waitWeight: Number.MAX_VALUE }],
    ['wrong_size', { drive: sound.drive.with(2, [0]) }],
    ['wrong_size', { open: [0] }],
    ['wrong_size', { close: undefined }],
    ['wrong_size', { service: undefined }],
    ['bad_window', { open: [0, 60, 0, 0], close: [null, 30, null, null] }],
    ['bad_window', { openings: [null, [], null, null] }],
    ['bad_value', { priority: [0, 2, 0, 0] }],
    ['bad_value', { lateWeight: -1 }],
    ['too_many_stops', lineProblem(Array(201).fill(1))],
  ])('are refused as %s (%#)', (fault, change) => {
    expect(faultOf({ ...sound, ...change } as Problem)).toBe(fault);
  });

  it('are refused again by every later call', () => {
    const search = createSearch(
      { ...sound, ...withDrive(-1) },
      { seed: 1, now: () => 0 }
    );
    for (const call of [
      () => search.runSlice(16),
      () => search.runSlice(16),
      () => search.best(),
    ]) {
      expect(call).toThrow('The drive from node 1 to node 2 is negative');
    }
  });
});
