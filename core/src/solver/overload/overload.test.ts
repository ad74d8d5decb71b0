import fc from 'fast-check';
import { expect, it } from 'vitest';

import { findBrokenRule } from '../checker';
import { prepare } from '../prepare';
import { anyProblem, finish } from '../testProblems';
import { nodesOf, sitesOf } from '../tour/draft';
import { load } from '../tour/tour';
import { orderOfChain, retimeChain } from './chain';
import { moveRun } from './moveRun';
import { startOverloaded } from './start';

it("keeps a chain's driving and lateness right through every move", () => {
  fc.assert(
    fc.property(anyProblem(5, 30), (any) => {
      const { tour, random } = finish(
        prepare({ ...any, placement: undefined }, 1)
      );
      const pick = (sites) => sites[Math.floor(random() * sites.length)];
      let order = tour.visits;
      fc.pre(order.length > 2);
      load(tour, order);
      for (let move = 0; move < 30; move++) {
        const chain = {
          tour,
          head: tour.start,
          driveWeight: 0.1,
          drive: tour.drive,
        };
        retimeChain(chain, tour.start);
        const site = pick(order);
        const arcs = {
          site: pick(order.filter((other) => other !== site)),
          drive: 0,
          further: null,
        };
        moveRun(chain, site, pick(order), arcs, Infinity);
        order = orderOfChain(chain);
        const late = tour.end.lateSum;
        expect(new Set(order)).toEqual(new Set(tour.visits));
        load(tour, order);
        expect(chain.drive).toBeCloseTo(tour.drive, 2);
        expect(late).toBeCloseTo(tour.late, 2);
      }
    }),
    { numRuns: 40 }
  );
});

it('starts an overloaded day within the hard rules', () => {
  fc.assert(
    fc.property(anyProblem(2, 40), (problem) => {
      const context = finish(prepare(problem, 1));
      const { tour, best } = context;
      context.spent = 0.01;
      const order = finish(
        startOverloaded(context, sitesOf(tour, best.order), 1),
        () => (context.spent += 0.002)
      );
      expect(findBrokenRule(problem, nodesOf(order))).toBeNull();
    }),
    { numRuns: 30 }
  );
});
