import { expect, test } from 'vitest';
import { BUILT_IN_VEHICLES, hasEstimatedLegs } from '../model';
import {
  draftPlan,
  fakePorts,
  jobFor,
  north,
  NOW,
  optimized,
  visitsOf,
} from '../planningFixtures';
import { MINUTE } from '../time';
import { fetchLines, reorderPlan, retimePlan, routeLegsOf } from '.';

const vehicle = BUILT_IN_VEHICLES.car;
const BAN = '2027-03-02T09:00:00+01:00';
const BRIDGE = north(7).lat;

/** Every drive takes 10 minutes, and `detour` more across a bridge that closes at 09:00. */
const closingBridge = (detour: number) =>
  fakePorts({
    changesAt: [BAN],
    road(from, to, departAt) {
      const goesRound =
        from.lat < BRIDGE !== to.lat < BRIDGE &&
        Date.parse(departAt) >= Date.parse(BAN);
      return { minutes: goesRound ? 10 + detour : 10, km: 10 };
    },
  });

test('a leg has the minutes and the line of the hour in which it is driven', async () => {
  const ports = closingBridge(25);
  const { plan } = await optimized(
    draftPlan({ visits: [{ serviceMin: 90, placement: 'first' }, {}] }),
    ports
  );
  const planned = visitsOf(plan).map(({ leg }) => leg.drive);
  expect(planned).toEqual([10 * MINUTE, 35 * MINUTE]);
  const drawn = [];
  const onLeg = ({ seconds }) => drawn.push(seconds);
  await fetchLines({ vehicle, legs: routeLegsOf(plan), onLeg }, ports);
  expect(drawn).toEqual(planned);
});

test('the order crosses before the ban, and a drag past it pays for the way round', async () => {
  const ports = closingBridge(120);
  const { plan, table } = await optimized(
    draftPlan({ visits: [{ serviceMin: 90 }, {}] }),
    ports
  );
  expect(plan.visits.map(({ address }) => address)).toEqual([
    'Stop 2',
    'Stop 1',
  ]);
  const later = await retimePlan(
    jobFor(
      reorderPlan(
        plan,
        { stopId: plan.visits[0].id, toIndex: 1 },
        { vehicle, table, now: NOW }
      ).plan,
      { table }
    ),
    ports
  );
  expect(hasEstimatedLegs(later.plan)).toBe(false);
  expect(visitsOf(later.plan)[1].leg.drive).toBe(130 * MINUTE);
});
