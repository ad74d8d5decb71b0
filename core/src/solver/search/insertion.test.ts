import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  bestInsertion,
  checkSolution,
  depotNode,
  evaluateRoutes,
  findBrokenRule,
  placeReloads,
} from '../index';
import { anyProblem, FEATURES, lineProblem, solve } from '../testProblems';

const withRoads = FEATURES.filter((feature) => feature !== 'noRoads');
const everyPlace = (routes, node) =>
  routes.flatMap((route, vehicle) =>
    [...route, 0].map((_, at) =>
      routes.with(vehicle, route.toSpliced(at, 0, node))
    )
  );
const cheapestAllowed = (problem, plans) =>
  Math.min(
    ...plans
      .filter((plan) => !findBrokenRule(problem, plan))
      .map((plan) => evaluateRoutes(problem, plan).cost)
  );

describe('an added stop', () => {
  it('takes the cheapest place that the hard rules allow, and moves nothing else', () => {
    fc.assert(
      fc.property(anyProblem(1, 25, withRoads), fc.nat(), (problem, choice) => {
        const { routes, unplaced } = solve(problem, { budgetMs: 0 });
        const node = 1 + (choice % problem.visits.length);
        fc.pre(!unplaced.includes(node));
        const pair = problem.pairs.find(
          ({ from, to }) => from === node || to === node
        );
        const job = pair ? [pair.from, pair.to] : [node];
        const without = (plan, nodes) =>
          plan.map((route) => route.filter((stop) => !nodes.includes(stop)));
        const rest = without(routes, job);
        const plans = job.reduce(
          (all, stop) => all.flatMap((plan) => everyPlace(plan, stop)),
          [rest]
        );

        const solution = bestInsertion(problem, rest, node);
        checkSolution(problem, solution);
        expect(solution.unplaced).toEqual(unplaced);
        const depot = depotNode(problem);
        expect(without(solution.routes, [...job, depot])).toEqual(
          without(rest, [depot])
        );
        expect(solution.cost).toBeLessThan(
          cheapestAllowed(problem, plans) + 1e-3
        );
      }),
      { numRuns: 200 }
    );
  });

  it('takes routes that lack other stops, or that a drag has bent', () => {
    const problem = lineProblem([1, 2, { at: 3, placement: -1 }, 4, 5]);
    expect(bestInsertion(problem, [[1, 3, 5]], 4).routes).toEqual([
      [1, 3, 4, 5],
    ]);
  });

  const heavy = [1, 2].map((at) => ({ at, drop: [6] }));

  it('brings a reload if it needs one', () => {
    expect(
      bestInsertion(
        lineProblem(heavy, [{ capacity: [10], reload: 60 }]),
        [[1]],
        2
      ).routes
    ).toEqual([[1, 4, 2]]);
  });

  it('is named if it does not fit', () => {
    expect(
      bestInsertion(lineProblem(heavy, [{ capacity: [10] }]), [[1]], 2)
    ).toMatchObject({ routes: [[1]], unplaced: [2] });
  });

  it('goes to the vehicle that is asked for', () => {
    expect(
      bestInsertion(lineProblem([1, 2], [{}, {}]), [[1], []], 2, 1).routes
    ).toEqual([[1], [2]]);
  });

  it('is refused if it is in a route already', () => {
    expect(() => bestInsertion(lineProblem([1, 2]), [[1, 2]], 2)).toThrow(
      expect.objectContaining({ fault: 'bad_order' })
    );
  });
});

it('reloads go into a fixed order where they cost least', () => {
  fc.assert(
    fc.property(anyProblem(1, 8, ['loads', 'pairs', 'running']), (drawn) => {
      const problem = {
        ...drawn,
        vehicles: [{ ...drawn.vehicles[0], capacity: [18], reload: 300 }],
      };
      const order = problem.visits.map((_, index) => index + 1);
      fc.pre(findBrokenRule(problem, [order]) !== null);
      const least = cheapestAllowed(
        problem,
        order
          .reduce(
            (all, node) =>
              all.flatMap((route) => [
                [...route, node],
                [...route, depotNode(problem), node],
              ]),
            [[]]
          )
          .map((route) => [route])
      );
      const route = placeReloads(problem, order);
      expect(cheapestAllowed(problem, route ? [[route]] : [])).toBe(least);
    })
  );
});
