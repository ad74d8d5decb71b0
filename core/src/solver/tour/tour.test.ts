import fc from 'fast-check';
import { expect, it } from 'vitest';

import { evaluateOrder, findBrokenRule } from '../checker';
import { descend } from '../moves/descent';
import { kick } from '../moves/kick';
import { nudge } from '../moves/nudge';
import { prepare } from '../prepare';
import { anyProblem, finish } from '../testProblems';
import { nodesOf, sitesOf } from './draft';
import { costOf, keep, load, orderOf, revert } from './tour';

it("keeps the checker's cost through every move, and a descent never loses", () => {
  fc.assert(
    fc.property(anyProblem(5, 40), (any) => {
      const problem = {
        ...any,
        door: undefined,
        openings: undefined,
        timetable: undefined,
      };
      const { tour, random, best } = finish(prepare(problem, 1));
      load(tour, sitesOf(tour, best.order));
      const cost = () => costOf(tour, problem.lateWeight);
      const offset = best.cost - cost();
      for (let round = 0; round < 30; round++) {
        const kept = nodesOf(orderOf(tour));
        if (round % 3 === 0) nudge(tour, random, Infinity);
        else kick(tour, random);
        const kicked = cost();
        descend(tour);
        expect(cost()).toBeLessThanOrEqual(kicked + 1e-3);
        if (random() < 0.5) keep(tour);
        else {
          revert(tour);
          expect(nodesOf(orderOf(tour))).toEqual(kept);
        }
        const order = nodesOf(orderOf(tour));
        expect(findBrokenRule(problem, order)).toBeNull();
        expect(cost() + offset).toBeCloseTo(
          evaluateOrder(problem, order).cost,
          2
        );
      }
    }),
    { numRuns: 50 }
  );
});
