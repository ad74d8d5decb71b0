import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addStops,
  between,
  BUILT_IN_VEHICLES,
  defaultStopDetails,
  locatedAt,
  NO_LOAD,
  routeTotalsOf,
} from '../model';
import {
  draftPlan,
  fakePorts,
  jobFor,
  north,
  NOW,
  optimized,
  testContext,
  visitsOf,
} from '../planningFixtures';
import { insertStops, optimizePlan, reorderPlan } from '.';

const van = (weightKg: number, reloadMin: number | null = null) => ({
  ...BUILT_IN_VEHICLES.van,
  capacity: { weightKg, volumeM3: null, parcels: null },
  reloadMin,
});
const job =
  (task) =>
  (km: number, weightKg: number, shipment = '') => ({
    ...north(km),
    address: `${task} ${km}`,
    task,
    shipment,
    load: { ...NO_LOAD, weightKg },
  });
const [deliver, collect] = [job('delivery'), job('collection')];
const planned = (visits, vehicle) =>
  optimized(draftPlan({ visits }), fakePorts(), { vehicle });
const aboard = (plan) =>
  visitsOf(plan).map((stop) => `${stop.address}: ${stop.aboard.weightKg}`);

test('a collection waits until the deliveries have made room', async () => {
  const { plan } = await planned([collect(1, 60), deliver(2, 70)], van(100));
  expect(aboard(plan)).toEqual(['delivery 2: 0', 'collection 1: 60']);
  expect(plan.schedule).toMatchObject({
    departureLoad: { weightKg: 70 },
    peakLoad: { weightKg: 70 },
  });
});

test('a pair is collected first, and is not aboard at the start', async () => {
  const { plan } = await planned(
    [deliver(1, 40, 'A'), collect(9, 40, 'A'), deliver(10, 5)],
    van(100)
  );
  expect(aboard(plan).pop()).toBe('delivery 1: 0');
  expect(plan.schedule.departureLoad.weightKg).toBe(5);
});

test('0.1 and 0.2 fit in 0.3', async () => {
  const { plan } = await planned([deliver(1, 0.1), deliver(2, 0.2)], van(0.3));
  expect(plan.schedule.peakLoad.weightKg).toBe(0.3);
});

test('no reload is planned to fill a wait', async () => {
  const hours = between('11:00', '16:00');
  const { plan } = await planned(
    [5, 6, 7, 8, 9, 10].map((km) => ({ ...deliver(km, 30), hours })),
    van(100, 20)
  );
  expect(visitsOf(plan).map(({ trip }) => trip)).toEqual([1, 1, 1, 2, 2, 2]);
});

test('a reload is a drive back and its minutes at the start', async () => {
  const { plan } = await planned(
    [deliver(5, 80), deliver(9, 80)],
    van(100, 20)
  );
  expect(visitsOf(plan)).toMatchObject([
    { trip: 1, eta: '2027-03-02T08:05:00+01:00' },
    {
      trip: 2,
      eta: '2027-03-02T08:39:00+01:00',
      reload: { eta: '2027-03-02T08:10:00+01:00', aboard: { weightKg: 80 } },
    },
  ]);
  expect(routeTotalsOf(plan).km).toBeCloseTo(19);
});

test.each([
  ['too-big', [deliver(1, 10), deliver(2, 101)], van(100, 20)],
  ['no-room', [deliver(1, 10), deliver(2, 95), deliver(3, 10)], van(100)],
])('a load that is %s is named', async (kind, visits, vehicle) => {
  const draft = draftPlan({ visits });
  expect(
    await optimizePlan(jobFor(draft, { vehicle }), fakePorts())
  ).toMatchObject({ kind, stopIds: [draft.visits[1].id] });
});

describe('a drag', () => {
  test.each([
    ['overload', [collect(1, 60), deliver(2, 70)]],
    ['not-collected', [collect(1, 60, 'A'), deliver(2, 60, 'A')]],
  ])('is refused as %s', async (kind, visits) => {
    const vehicle = van(100);
    const { plan, table } = await planned(visits, vehicle);
    const move = { stopId: plan.visits[1].id, toIndex: 0 };
    expect(reorderPlan(plan, move, { vehicle, table, now: NOW })).toEqual({
      kind,
      stopIds: expect.arrayContaining([move.stopId]),
    });
  });
});

/** Loads each trip and drives it, with none of the planner's code. */
function expectDrivable(plan, capacity: number) {
  const stops = visitsOf(plan);
  for (const trip of new Set(stops.map((stop) => stop.trip))) {
    const own = stops.filter((stop) => stop.trip === trip);
    const held = new Map(
      own
        .filter(({ task, shipment }) => task === 'delivery' && !shipment)
        .map(({ id, load }) => [id, load.weightKg])
    );
    const weight = () => [...held.values()].reduce((a, b) => a + b, 0);
    expect(weight()).toBeLessThanOrEqual(capacity);
    for (const stop of own) {
      const goods = stop.shipment || stop.id;
      if (stop.task === 'collection') held.set(goods, stop.load.weightKg);
      else expect(held.delete(goods)).toBe(true);
      expect(weight()).toBeLessThanOrEqual(capacity);
      expect(stop.aboard.weightKg).toBe(weight());
    }
  }
}

test('Optimize, an added stop and any drag leave a route that can be loaded', async () => {
  const km = fc.integer({ min: 1, max: 12 });
  const kg = fc.integer({ min: 1, max: 100 });
  const order = fc.tuple(fc.nat(2), km, km, kg);
  const days = fc.record({
    orders: fc.array(order, { minLength: 1, maxLength: 9 }),
    added: fc.tuple(fc.boolean(), km, kg),
    drags: fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 4 }),
  });
  const vehicle = van(100, 10);
  await fc.assert(
    fc.asyncProperty(days, async ({ orders, added, drags }) => {
      const visits = orders.flatMap(([kind, from, to, weight], index) =>
        kind === 2
          ? [
              collect(from, weight, `S${index}`),
              deliver(to, weight, `S${index}`),
            ]
          : [deliver, collect][kind](from, weight)
      );
      const first = await planned(visits, vehicle);
      expectDrivable(first.plan, 100);

      const extra = (added[0] ? deliver : collect)(added[1], added[2]);
      const grown = addStops(
        first.plan,
        [{ ...defaultStopDetails(), ...extra, location: locatedAt(extra) }],
        testContext('new')
      ).plan;
      const { table, ...inserted } = await insertStops(
        { ...jobFor(grown, { vehicle }), stopIds: ['new-1'] },
        fakePorts()
      );
      expect(inserted.kind).toBe('planned');
      let { plan } = inserted;
      for (const [from, to] of [[0, 0], ...drags]) {
        const count = visits.length + 1;
        const move = {
          stopId: plan.visits[from % count].id,
          toIndex: to % count,
        };
        plan =
          reorderPlan(plan, move, { vehicle, table, now: NOW }).plan ?? plan;
        expect(new Set(plan.visits.map(({ id }) => id)).size).toBe(count);
        expectDrivable(plan, 100);
      }
    }),
    { seed: 1, numRuns: 40 }
  );
});
