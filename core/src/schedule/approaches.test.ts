import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BUILT_IN_VEHICLES, routeTotalsOf, sumOf } from '../model';
import { reorderPlan, routeLegsOf } from '../planning';
import {
  draftPlan,
  fakePorts,
  north,
  NOW,
  optimized,
} from '../planningFixtures';
import { MINUTE } from '../time';
import { chooseApproaches } from './approaches';

test('no other choice of approaches drives less', () => {
  const nodes = [0, 1, 2, 3, 4];
  const cell = fc.oneof(
    { arbitrary: fc.nat(600), weight: 5 },
    fc.constant(Infinity)
  );
  fc.assert(
    fc.property(fc.array(cell, { minLength: 100, maxLength: 100 }), (cells) => {
      const between = (from, to) => cells[from * 10 + to];
      const total = (places) =>
        sumOf(nodes.slice(1), (at) => between(places[at - 1], places[at]));
      const every = Array.from({ length: 32 }, (_, bits) =>
        total(nodes.map((node) => 2 * node + ((bits >> node) & 1)))
      );
      expect(total(chooseApproaches(nodes, between))).toBe(Math.min(...every));
    }),
    { seed: 1 }
  );
});

test('the order, the ETAs, a drag and the lines all pay for turning', async () => {
  // One street, on which approach 0 faces north and a turn takes 10 minutes.
  const ports = fakePorts({
    turning({ from, to, fromApproach, toApproach }) {
      const heading = from.lat === to.lat ? toApproach : +(to.lat < from.lat);
      return 10 * (+(fromApproach !== heading) + +(toApproach !== heading));
    },
  });
  const { plan, table } = await optimized(
    draftPlan({ returnToStart: true, visits: [2, 1, 4, 3].map(north) }),
    ports
  );
  expect(routeTotalsOf(plan).drive).toBe((8 + 10) * MINUTE);

  let zigzag = plan;
  for (const [toIndex, name] of ['Stop 1', 'Stop 2', 'Stop 3'].entries()) {
    const stopId = plan.visits.find(({ address }) => address === name).id;
    const roads = { vehicle: BUILT_IN_VEHICLES.car, table, now: NOW };
    zigzag = reorderPlan(zigzag, { stopId, toIndex }, roads).plan;
  }
  expect(routeTotalsOf(zigzag).drive).toBe((10 + 3 * 10) * MINUTE);
  const legs = routeLegsOf(zigzag).map(({ routing }) => routing);
  expect(legs.slice(1).map((leg) => leg.fromApproach)).toEqual(
    legs.slice(0, -1).map((leg) => leg.toApproach)
  );
});
