import fc from 'fast-check';
import { expect, it } from 'vitest';

import { findBrokenRule } from '../checker';
import { prepare } from '../prepare';
import { anyProblem, finish } from '../testProblems';
import { draftOf, nodesOf, sitesOf } from '../tour/draft';
import { load } from '../tour/tour';
import { prepareBeam, searchBeam } from './beam/search';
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
      const draft = draftOf(
        tour,
        sitesOf(tour, best.order),
        problem.lateWeight
      );
      const order = finish(
        startOverloaded(context, draft, 1),
        () => (context.spent += 0.002)
      );
      fc.pre(order !== null);
      expect(findBrokenRule(problem, nodesOf(order))).toBeNull();
    }),
    { numRuns: 30 }
  );
});

it('goes by way of a stop without a deadline where that is quicker, but only once', () => {
  // Stops 1 to 3 are overdue and 1,000 s apart, but 100 s from stop 4.
  const drive = Array.from({ length: 6 }, (_, from) =>
    Array.from({ length: 6 }, (_, to) =>
      to === from || to === 5 ? 0 : from === 4 || to === 4 ? 100 : 1000
    )
  );
  const none = Array(6).fill(0);
  const context = finish(
    prepare(
      {
        drive,
        service: none,
        open: none,
        close: [null, 0, 0, 0, null, null],
        priority: none,
        lateWeight: 10,
        waitWeight: 0,
      },
      1
    )
  );
  const beam = finish(prepareBeam(context.tour, context.tour.start, 500));
  const order = nodesOf(finish(searchBeam(context, beam, 1)));
  expect([order[0], order.slice(1).sort()]).toEqual([4, [1, 2, 3]]);
});
