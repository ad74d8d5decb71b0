import { pointOf } from '@route-optimizer/core/model';
import { draftPlan, north } from '@route-optimizer/core/planningFixtures';
import { firstView } from './firstView';

const BERLIN = { south: 52, north: 53, west: 13, east: 14 };

test('a stop outside the map opens on the rest of the route, and any other on itself', () => {
  const plan = draftPlan({ visits: [north(5), { lat: 0, lon: 0 }] });
  const [near, astray] = plan.visits;
  expect(firstView(plan, near, BERLIN)).toEqual([north(5)]);
  expect(firstView(plan, astray, BERLIN)).toEqual([
    pointOf(plan.start),
    north(5),
  ]);
});
