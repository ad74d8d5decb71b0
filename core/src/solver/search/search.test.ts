import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  checkSolution,
  createSearch,
  depotNode,
  evaluateRoutes,
  NO_ROAD,
} from '../index';
import { findBreach, rulesOf } from '../problem/rules';
import { anyProblem, lineProblem, SOFT_FEATURES, solve } from '../testProblems';

const visitsOf = (problem) => problem.visits.map((_, index) => index + 1);

/** Of all plans that obey the rules, the cheapest among those that serve the most stops. */
function bruteForce(problem) {
  const rules = rulesOf(problem);
  const routes = problem.vehicles.map(() => []);
  // The depot is no shortcut for a vehicle that has nothing to load.
  const needsReloads =
    rules.dimensions.length > 0 ||
    problem.visits.some((visit) => visit.goods === 'depot');
  let best = { unplaced: Infinity, cost: Infinity };
  function extend(vehicle, left) {
    if (vehicle === routes.length) {
      if (left.length > best.unplaced || findBreach(rules, routes)) return;
      const { cost } = evaluateRoutes(problem, routes);
      if (cost < NO_ROAD && (left.length < best.unplaced || cost < best.cost))
        best = { unplaced: left.length, cost };
      return;
    }
    const route = routes[vehicle];
    const leads =
      needsReloads && problem.vehicles[vehicle].reload !== undefined
        ? [[], [depotNode(problem)]]
        : [[]];
    for (const node of left) {
      for (const lead of leads) {
        routes[vehicle] = [...route, ...lead, node];
        extend(
          vehicle,
          left.filter((other) => other !== node)
        );
      }
    }
    routes[vehicle] = route;
    extend(vehicle + 1, left);
  }
  extend(0, visitsOf(problem));
  return best;
}

/** The specification's method, with no shortcuts. */
function nearestNeighbourAndTwoOpt(problem) {
  const [{ drive }] = problem.vehicles;
  let order = [];
  for (const left = new Set(visitsOf(problem)); left.size > 0;) {
    const from = drive[order.at(-1) ?? 0];
    const nearest = [...left].reduce((a, b) => (from[b] < from[a] ? b : a));
    order.push(nearest);
    left.delete(nearest);
  }
  let { cost } = evaluateRoutes(problem, [order]);
  for (let before = Infinity; cost < before;) {
    before = cost;
    for (let first = 0; first < order.length; first++) {
      for (let last = first + 2; last <= order.length; last++) {
        const tried = order.toSpliced(
          first,
          last - first,
          ...order.slice(first, last).reverse()
        );
        const triedCost = evaluateRoutes(problem, [tried]).cost;
        if (triedCost < cost) [order, cost] = [tried, triedCost];
      }
    }
  }
  return cost;
}

describe('the result', () => {
  it.each([
    ['up to 5 stops with every rule', anyProblem(0, 5), 200],
    ['6 stops with every rule', anyProblem(6, 6), 8],
    [
      '8 stops on one trip',
      anyProblem(8, 8, [...SOFT_FEATURES, 'loads', 'pairs', 'placement']),
      4,
    ],
  ])('is the optimum for %s', (_, problems, numRuns) => {
    fc.assert(
      fc.property(problems, (problem) => {
        const solution = solve(problem, { budgetWork: 300 });
        const best = bruteForce(problem);
        checkSolution(problem, solution);
        expect(solution.unplaced.length).toBe(best.unplaced);
        if (best.unplaced === 0)
          expect(solution.cost).toBeCloseTo(best.cost, 3);
      }),
      { numRuns, endOnFailure: true }
    );
  });

  it('obeys the hard rules at every pause, and is never worse than the first routes', () => {
    fc.assert(
      fc.property(anyProblem(10, 70), (problem) => {
        let clock = 0;
        const search = createSearch(problem, {
          seed: 1,
          now: () => clock++,
          budgetWork: 40,
        });
        const first = search.best();
        let progress = 0;
        for (let done = false; !done;) {
          done = search.runSlice(100);
          const best = search.best();
          checkSolution(problem, best);
          expect(
            best.unplaced.length - first.unplaced.length ||
              best.cost - first.cost
          ).toBeLessThanOrEqual(0);
          expect(search.progress()).toBeGreaterThanOrEqual(progress);
          progress = search.progress();
        }
        expect(search.progress()).toBe(1);
      }),
      { numRuns: 60 }
    );
  });

  it('costs no more than nearest-neighbour and 2-opt, however small the budget', () => {
    fc.assert(
      fc.property(
        anyProblem(10, 30, ['windows', 'openings', 'priority', 'rests']),
        (problem) => {
          expect(solve(problem, { budgetWork: 0 }).cost).toBeLessThanOrEqual(
            nearestNeighbourAndTwoOpt(problem) + 1e-6
          );
        }
      ),
      { numRuns: 30 }
    );
  });

  it('is no worse than the routes entered, even with no budget', () => {
    fc.assert(
      fc.property(anyProblem(10, 30), (problem) => {
        const entered = solve(problem);
        const { unplaced, cost } = solve(problem, {
          entered: entered.routes,
          budgetWork: 0,
        });
        expect(
          unplaced.length - entered.unplaced.length || cost - entered.cost
        ).toBeLessThanOrEqual(0);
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

  it('is the same on any clock that leaves time for the work, even after a slow start', () => {
    fc.assert(
      fc.property(anyProblem(12, 20), (problem) => {
        let clock = 0;
        const timed = { budgetWork: undefined, budgetMs: 3000 };
        const slowAtFirst = () => (clock += clock < 250 ? 2 : 0.01);
        expect(solve(problem, { ...timed, now: slowAtFirst })).toEqual(
          solve(problem, timed)
        );
      }),
      { numRuns: 10 }
    );
  });
});

describe('hard rules', () => {
  it('put go-first and go-last stops in their place, in the best order among themselves', () => {
    const problem = lineProblem(
      [1, 1, 0, 0, -1, -1].map((placement, index) => ({
        at: index + 1,
        placement,
      }))
    );
    expect(solve(problem).routes[0].slice(2)).toEqual([4, 3, 2, 1]);
  });

  it('keep a door together though priority would split it', () => {
    const stops = (door) => [
      { at: 1, priority: 1, door },
      2,
      { at: 1, priority: -1, door },
    ];
    expect(solve(lineProblem(stops(undefined))).routes).toEqual([[1, 2, 3]]);
    expect(solve(lineProblem(stops(1))).routes).toEqual([[1, 3, 2]]);
  });

  it('outrank cheaper routes that were entered or are current', () => {
    const problem = lineProblem([1, 2, { at: 3, placement: -1 }]);
    expect(
      solve(problem, { entered: [[1, 2, 3]], current: [[1, 2, 3]] }).routes
    ).toEqual([[3, 2, 1]]);
  });
});

describe('vehicles', () => {
  const stops = Array.from({ length: 30 }, (_, index) => ({
    at: 1 + (index % 10),
    service: 600,
    drop: [1 + (index % 3)],
  }));

  it('name the stops that fit in none of them, and serve the rest', () => {
    const problem = lineProblem(
      [...stops, { at: 3, drop: [26] }],
      [{ capacity: [25], reload: 60 }]
    );
    expect(solve(problem).unplaced).toEqual([31]);
  });

  it('leave out as few stops as they can', () => {
    expect(
      solve(lineProblem(stops, [{ capacity: [51] }])).unplaced
    ).toHaveLength(3);
  });

  it('are filled to the last unit if the day needs it', () => {
    const loads = [9, 8, 3, 7, 7, 6, 11, 5, 4, 12, 6, 2].map((amount, at) => ({
      at,
      drop: [amount],
    }));
    const problem = lineProblem(
      loads.map((stop) => ({ ...stop, at: (stop.at * 5) % 12 })),
      Array(4).fill({ capacity: [20] })
    );
    expect(solve(problem).unplaced).toEqual([]);
  });

  it('stay at home for least driving, and share the work for even days', () => {
    const problem = lineProblem(stops, [{}, {}, {}]);
    const sizes = (goal) =>
      solve({ ...problem, goal })
        .routes.map((route) => route.length)
        .sort();
    expect(sizes('least-driving')).toEqual([0, 0, 30]);
    expect(sizes('even-days')).toEqual([10, 10, 10]);
  });
});

describe('a warm start', () => {
  const current = [[1, 3, 2, 4]];

  it('keeps the order against a gain under 1%', () => {
    expect(
      solve(lineProblem([10, 20, 20.49, 100]), { current }).routes
    ).toEqual(current);
  });

  it('gives way to a gain of 1%', () => {
    expect(
      solve(lineProblem([10, 20, 20.51, 100]), { current }).routes
    ).toEqual([[1, 2, 3, 4]]);
  });

  it('gives way to fewer late stops', () => {
    const problem = lineProblem([
      10,
      { at: 20, openings: [{ open: 0, close: 1200 }] },
      20.01,
      100,
    ]);
    expect(solve(problem, { current })).toMatchObject({
      routes: [[1, 2, 3, 4]],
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
    expect(inside).toBeGreaterThan(10);
    expect(inside).toBeLessThan(23);
  });

  it.each([0, 1, 20])(
    'of %i ms ends the search, even if the first route takes it all',
    (budgetMs) => {
      fc.assert(
        fc.property(anyProblem(3, 45), (problem) => {
          let ms = 0;
          const search = createSearch(problem, {
            seed: 1,
            now: () => (ms += 0.05),
            budgetMs,
          });
          while (!search.runSlice(16) && ms < 100);
          expect(ms).toBeLessThan(100);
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
    expect(steps).toBeLessThan(1000);
  });
});
