import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { between, BUILT_IN_VEHICLES, NO_LOAD, statusOf } from '../model';
import {
  draftPlan,
  fakePorts,
  jobFor,
  north,
  testContext,
} from '../planningFixtures';
import {
  countVehiclesNeeded,
  handOver,
  mergeFleet,
  sharePlan,
  stopsMovingWith,
} from '.';

const { truck } = BUILT_IN_VEHICLES;
const van = {
  ...BUILT_IN_VEHICLES.van,
  capacity: { weightKg: 100, volumeM3: null, parcels: null },
};
const parcel = (km: number, weightKg: number, more = {}) => ({
  ...north(km),
  load: { ...NO_LOAD, weightKg },
  ...more,
});
const share = (plan, vehicles, goal = 'least-driving', ports = fakePorts()) =>
  sharePlan(
    { ...jobFor(plan), vehicles, goal, newId: testContext('new').newId },
    ports
  );
const move = (stop, from, to) =>
  handOver(
    stopsMovingWith(from.plan, stop),
    { ...from, vehicle: van },
    { ...to, vehicle: van },
    fakePorts()
  );
const idsIn = (plans) =>
  plans.flatMap(({ visits }) => visits.map(({ id }) => id)).sort();
const sizesOf = ({ routes }) =>
  routes.map((route) => route?.plan.visits.length ?? 0).sort();

test('least driving leaves a van at home, and even days use it', async () => {
  const plan = draftPlan({
    returnToStart: true,
    visits: [10, 11, 12, 13].map((km) => parcel(km, 1, { serviceMin: 60 })),
  });
  expect(sizesOf(await share(plan, [van, van]))).toEqual([0, 4]);
  const even = await share(plan, [van, van], 'even-days');
  expect(sizesOf(even)).toEqual([2, 2]);
  expect(even.routes.map(({ plan }) => plan.route.name)).toEqual([
    'Tuesday (Van 1)',
    'Tuesday (Van 2)',
  ]);
});

test('a stop that the truck cannot reach goes to the van', async () => {
  const ports = fakePorts({
    problemAt: ({ lat }, { type }) =>
      type === 'truck' && lat === north(2).lat ? 'cut_off' : null,
  });
  const plan = draftPlan({ visits: [parcel(3, 500), parcel(2, 10)] });
  const { routes } = await share(plan, [truck, van], 'least-driving', ports);
  expect(routes.map(({ plan }) => plan.visits[0].address)).toEqual([
    'Stop 1',
    'Stop 2',
  ]);
});

describe.each([
  ['van', 'truck'],
  ['truck', 'van'],
])('a %s and a %s, where trucks are banned by day', (...types) => {
  const plain = fakePorts();
  const isInZone = ({ lat }) => lat > north(10).lat;
  const ports = {
    ...plain,
    getMatrix: async (request) => ({
      ...(await plain.getMatrix(request)),
      closures: request.coordinates.flatMap((point, index) =>
        request.vehicle.type === 'truck' && isInZone(point)
          ? { index, from: '2027-03-02T07:00', until: '2027-03-02T19:00' }
          : []
      ),
    }),
  };
  async function schedulesOf(visits) {
    const { routes } = await share(
      draftPlan({ visits }),
      types.map((type) => (type === 'van' ? van : truck)),
      'least-driving',
      ports
    );
    return routes.flatMap((route) => route?.plan.schedule ?? []);
  }
  const lastHourOf = (schedules) =>
    Math.max(...schedules.map(({ finish }) => +finish.eta.slice(11, 13)));
  const fortyOf = (kg: number) =>
    Array.from({ length: 40 }, (_, index) =>
      parcel(0.25 + index / 2, kg, { serviceMin: 1 })
    );

  test('send the van, so that nobody waits', async () => {
    expect(lastHourOf(await schedulesOf(fortyOf(4)))).toBe(8);
  });

  test('send the van where a window lies within the ban', async () => {
    const schedules = await schedulesOf([
      parcel(9, 500),
      parcel(11, 10, { hours: between('08:00', '12:00') }),
    ]);
    expect(schedules.flatMap(({ closedRoads }) => closedRoads)).toEqual([]);
  });

  test('let the truck wait when the van has too little room', async () => {
    expect(lastHourOf(await schedulesOf(fortyOf(40)))).toBe(19);
  });
});

test.each([
  [3, [60, 60, 60].map((kg, index) => parcel(index + 1, kg))],
  [2, [20, -20].map((km) => parcel(km, 1, { hours: between(null, '08:30') }))],
  [1, [parcel(90, 1, { hours: between(null, '08:30') }), parcel(5, 1)]],
  [null, Array.from({ length: 11 }, (_, index) => parcel(index + 1, 100))],
])('the day needs %s vans', async (count, visits) => {
  const job = jobFor(draftPlan({ visits }), { vehicle: van });
  expect(await countVehiclesNeeded(job, fakePorts())).toMatchObject({ count });
});

test('a stop that does not fit in the other van is named', async () => {
  const plan = draftPlan({ visits: [parcel(1, 60), parcel(2, 60)] });
  const { routes } = await share(plan, [van, van]);
  const [stop] = routes[0].plan.visits;
  expect(await move(stop, ...routes)).toMatchObject({
    kind: 'no-room',
    stopIds: [stop.id],
  });
});

test('sharing, moving and merging lose no stop, overload no van and part no pair', async () => {
  const km = fc.integer({ min: -6, max: 6 });
  const orders = fc.array(
    fc.tuple(km, fc.option(km, { freq: 2 }), fc.integer({ min: 1, max: 33 })),
    { minLength: 4, maxLength: 9 }
  );
  const moves = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(orders, moves, async (orders, moves) => {
      const visits = orders.flatMap(([at, from, kg], index) => {
        const shipment = `S${index}`;
        return from === null
          ? parcel(at, kg)
          : [
              parcel(at, kg, { shipment }),
              parcel(from, kg, { shipment, task: 'collection' }),
            ];
      });
      const whole = draftPlan({ visits });
      const routes = (
        await share(whole, [van, van, van], 'even-days')
      ).routes.filter(Boolean);
      for (const [a, b] of moves) {
        const [from, to] = [a % routes.length, b % routes.length];
        const [stop] = routes[from].plan.visits;
        if (from === to || !stop) continue;
        const outcome = await move(stop, routes[from], routes[to]);
        expect(['moved', 'no-room']).toContain(outcome.kind);
        if (outcome.routes) [routes[from], routes[to]] = outcome.routes;
      }
      const plans = routes.map(({ plan }) => plan);
      expect(idsIn(plans)).toEqual(idsIn([whole]));
      for (const { route, visits, schedule } of plans)
        for (const { routeId, shipment } of visits) {
          expect(routeId).toBe(route.id);
          expect(schedule.peakLoad.weightKg).toBeLessThanOrEqual(100);
          if (shipment)
            expect(
              visits.filter((stop) => stop.shipment === shipment)
            ).toMatchObject([{ task: 'collection' }, { task: 'delivery' }]);
        }
      const [merged, ...emptied] = mergeFleet(plans, testContext());
      expect([idsIn([merged]), idsIn(emptied)]).toEqual([idsIn([whole]), []]);
      expect([merged.route.name, statusOf(merged)]).toEqual([
        'Tuesday',
        'draft',
      ]);
    }),
    { seed: 1, numRuns: 40 }
  );
});
