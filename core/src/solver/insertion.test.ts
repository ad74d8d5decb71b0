import fc from 'fast-check';
import { expect, it } from 'vitest';

import { findBrokenRule } from './checker';
import { bestInsertion, checkSolution, evaluateOrder } from './index';
import { anyProblem, lineProblem, solve } from './testProblems';

it('finds the cheapest place that the hard rules allow, and moves nothing else', () => {
  fc.assert(
    fc.property(anyProblem(1, 25), fc.nat(), (problem, choice) => {
      const { order } = solve(problem, { budgetWork: 0 });
      const node = order[choice % order.length];
      const rest = order.filter((stop) => stop !== node);
      const allowed = order
        .map((_, place) => rest.toSpliced(place, 0, node))
        .filter((tried) => !findBrokenRule(problem, tried));

      const solution = bestInsertion(problem, rest, node);
      checkSolution(problem, solution);
      expect(solution.order.filter((stop) => stop !== node)).toEqual(rest);
      expect(solution.cost).toBeCloseTo(
        Math.min(...allowed.map((tried) => evaluateOrder(problem, tried).cost)),
        3
      );
    }),
    { numRuns: 60 }
  );
});

it('takes an order that lacks other stops, or that a drag has bent', () => {
  const problem = lineProblem([1, 2, 3, 4, 5], {
    placement: [0, 0, 0, -1, 0, 0, 0],
  });
  expect(bestInsertion(problem, [1, 3, 5], 4).order).toEqual([1, 3, 4, 5]);
});

it('refuses a stop that is already in the order', () => {
  expect(() => bestInsertion(lineProblem([1, 2]), [1, 2], 2)).toThrow(
    expect.objectContaining({ fault: 'bad_order' })
  );
});
