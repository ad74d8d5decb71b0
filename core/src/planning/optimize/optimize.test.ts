import { describe, expect, test } from 'vitest';
import {
  BERLIN,
  draftPlan,
  fakePorts,
  jobFor,
  north,
  optimized,
  testContext,
} from '../../planningFixtures';
import {
  addStops,
  BUILT_IN_VEHICLES,
  defaultStopDetails,
  describeFailure,
  detailsOf,
  editStop,
  greatCircleKm,
  insertStops,
  optimizePlan,
  type Plan,
  pointOf,
  reorderPlan,
  savingsOf,
  splitPlan,
} from '..';

const context = testContext('new');
const order = ({ visits }: Plan) =>
  visits.map((stop) => stop.address.replace('Stop ', '')).join(' ');
const add = (plan: Plan, km: number) =>
  addStops(
    plan,
    [{ ...defaultStopDetails(), address: 'new', ...north(km) }],
    context
  );

test('a draft becomes an optimized route with its totals', async () => {
  const { plan } = await optimized(
    draftPlan({
      end: north(40),
      visits: [north(30), { ...north(10), serviceMin: 7 }, north(20)],
    })
  );
  expect(order(plan)).toBe('2 3 1');
  expect(plan.route).toMatchObject({
    status: 'optimized',
    totalKm: 40,
    driveMin: 40,
    serviceMin: 7,
    finishAt: '2027-03-02T08:47:00+01:00',
    finalLeg: { km: 10 },
  });
  expect(plan.end?.eta).toBe(plan.route.finishAt);
});

test('stops that are all at the start take no driving', async () => {
  const { plan } = await optimized(
    draftPlan({ returnToStart: true, visits: [BERLIN, BERLIN] })
  );
  expect(plan.route).toMatchObject({
    totalKm: 0,
    finishAt: plan.route.departAt,
  });
});

test('an unresolved stop blocks it before any call', async () => {
  const ports = fakePorts();
  expect(
    (
      await optimizePlan(
        jobFor(draftPlan({ visits: [{ lat: null, lon: null }] })),
        ports
      )
    ).kind
  ).toBe('blocked');
  expect(ports.matrixCalls).toEqual([]);
});

test('priority, placement and the goal reach the solver', async () => {
  expect(
    order(
      (
        await optimized(
          draftPlan({ visits: [north(2), { ...north(-3), priority: 'high' }] })
        )
      ).plan
    )
  ).toBe('2 1');
  expect(
    order(
      (
        await optimized(
          draftPlan({
            visits: [{ placement: 'last' }, {}, { placement: 'first' }],
          })
        )
      ).plan
    )
  ).toBe('3 2 1');
  const visits = [{ windowStart: '14:00' }, { serviceMin: 60 }];
  expect(order((await optimized(draftPlan({ visits }))).plan)).toBe('2 1');
  expect(
    order((await optimized(draftPlan({ visits, goal: 'drive-less' }))).plan)
  ).toBe('1 2');
});

test('after a small edit the loaded van is not reshuffled for under 1%', async () => {
  const { plan, table } = await optimized(
    draftPlan({ visits: [north(1), north(1.2), north(50), north(100)] })
  );
  const dragged = reorderPlan(
    plan,
    { stopId: plan.visits[1].id, toIndex: 0 },
    { vehicle: BUILT_IN_VEHICLES.car, table, now: context.now }
  );
  if (dragged.kind !== 'planned') throw new Error(dragged.kind);
  expect(order((await optimized(add(dragged.plan, 70).plan)).plan)).toBe(
    '2 1 3 new 4'
  );
  const urgent = editStop(
    dragged.plan,
    plan.visits[3].id,
    { placement: 'first' },
    context
  );
  expect(order((await optimized(urgent)).plan)).toBe('4 3 2 1');
});

describe('a running route', () => {
  async function running() {
    const { plan, table } = await optimized(
      draftPlan({ visits: [north(10), north(20), north(30), north(40)] })
    );
    const visits = [
      { ...plan.visits[0], status: 'delivered' as const },
      ...plan.visits.slice(1),
    ];
    return {
      table,
      plan: {
        ...plan,
        visits,
        route: { ...plan.route, status: 'active' as const },
      },
    };
  }
  const at = '2027-03-02T10:00:00+01:00';

  test('is planned again from the driver’s position, with its numbers kept', async () => {
    const { plan, table } = await running();
    const rest = await optimized(plan, fakePorts(), {
      table,
      origin: { from: north(45), at },
    });
    expect(
      rest.plan.visits.map((stop) => [stop.sequence, stop.eta?.slice(11, 16)])
    ).toEqual([
      [1, '08:10'],
      [4, '10:05'],
      [3, '10:15'],
      [2, '10:25'],
    ]);
    expect(rest.plan.route.status).toBe('active');
  });

  test('takes a new stop at its best place', async () => {
    const { plan, table } = await running();
    const { plan: grown, added } = add(plan, 25);
    const outcome = await insertStops(
      {
        ...jobFor(grown, { table, origin: { from: plan.visits[0], at } }),
        stopIds: [added[0].id],
      },
      fakePorts()
    );
    expect(
      outcome.kind === 'planned' &&
        outcome.plan.visits.map((stop) => stop.sequence)
    ).toEqual([1, 2, 5, 3, 4]);
  });
});

describe('the limit', () => {
  const legsOf = (km: number) =>
    fakePorts({ road: () => ({ minutes: 60, km }) });
  const triangle = draftPlan({ returnToStart: true, visits: [{}, {}] });

  test('allows exactly 10,000 km with the return leg, and no more', async () => {
    expect(
      (await optimized(triangle, legsOf(10_000 / 3))).plan.route.totalKm
    ).toBeCloseTo(10_000, 3);
    const outcome = await optimizePlan(jobFor(triangle), legsOf(3333.34));
    if (outcome.kind !== 'too-long') throw new Error(outcome.kind);
    expect(describeFailure(outcome, triangle, 'km')).toBe(
      'This route is 10,001 km long, and the limit is 10,000 km. Split it into shorter routes.'
    );
    expect(describeFailure(outcome, triangle, 'mi')).toContain(
      '6,215 mi long, and the limit is 6,214 mi'
    );
  });

  test('refuses before any call when straight lines prove it', async () => {
    const ports = fakePorts();
    const outcome = await optimizePlan(
      jobFor(
        draftPlan({ returnToStart: true, visits: [north(-6000), north(-10)] })
      ),
      ports
    );
    expect(outcome).toMatchObject({ kind: 'too-long', atLeast: true });
    expect(ports.matrixCalls).toEqual([]);
  });

  test('does not refuse early a route that just fits', async () => {
    const { plan } = await optimized(
      draftPlan({ visits: [north(-9999), north(-3000), north(-6000)] })
    );
    expect(plan.route.totalKm).toBeCloseTo(9999, 2);
  });
});

test.each([9600, 7400])(
  'an order that waits at km %i and fits beats one that finishes sooner over the limit',
  async (nearKm) => {
    // Near first is 9,900 km with a wait of a week or more. Far first is 10,200 or 12,400 km.
    const visits = [
      { ...north(-nearKm), windowStart: '12:00', windowDate: '2027-03-16' },
      { ...north(-9900), serviceMin: 240 },
    ];
    const { plan } = await optimized(draftPlan({ visits }));
    expect([order(plan), Math.round(plan.route.totalKm)]).toEqual([
      '1 2',
      9900,
    ]);
  }
);

describe('splitting', () => {
  async function split(plan: Plan) {
    const outcome = await splitPlan(
      { ...jobFor(plan), newId: context.newId },
      fakePorts()
    );
    if (outcome.kind !== 'split') throw new Error(outcome.kind);
    return outcome.plans;
  }

  test('makes consecutive routes that fit, and loses no stop or field', async () => {
    const details = {
      label: 'Shop',
      externalId: 'A7',
      tags: ['cold'],
      note: 'Ring',
      serviceMin: 9,
      priority: 'high' as const,
    };
    const draft = draftPlan({
      end: north(-12_500),
      visits: [2, 4, 6, 8, 10, 12].map((thousands) => ({
        ...north(-1000 * thousands),
        ...details,
      })),
    });
    const [first, second, ...more] = await split(draft);
    expect(more).toEqual([]);
    expect(
      [first, second].map(({ route }) => [
        route.name,
        route.status,
        Math.round(route.totalKm),
      ])
    ).toEqual([
      ['Tuesday (1 of 2)', 'optimized', 6000],
      ['Tuesday (2 of 2)', 'optimized', 6500],
    ]);
    expect([...first.visits, ...second.visits].map(detailsOf)).toEqual(
      draft.visits.map(detailsOf)
    );
    expect(first.route.id).toBe(draft.route.id);
    expect(
      second.visits.every((stop) => stop.routeId === second.route.id)
    ).toBe(true);
    expect([pointOf(first.end!), pointOf(second.start)]).toEqual([
      north(-6000),
      north(-6000),
    ]);
    expect(Date.parse(second.route.departAt)).toBe(
      Date.parse(first.route.finishAt!)
    );
    expect(second.end?.address).toBe('Yard');
  });

  test('a round trip still ends at home, and a window keeps its date', async () => {
    const visits = [
      north(-6000),
      { ...north(-5000), windowStart: '09:00', placement: 'last' as const },
    ];
    const [first, second] = await split(
      draftPlan({ returnToStart: true, visits })
    );
    expect(first.route.returnToStart).toBe(false);
    expect(greatCircleKm(pointOf(second.end!)!, BERLIN)).toBe(0);
    expect(second.visits[0].windowDate).toBe('2027-03-02');
  });

  test('each part tells what it saves on the order entered', async () => {
    const plans = await split(
      draftPlan({
        visits: [6, 3, 12, 9].map((thousands) => north(-1000 * thousands)),
      })
    );
    expect(plans.map((plan) => Math.round(savingsOf(plan)!.km))).toEqual([
      6000, 3000,
    ]);
  });

  test('the way home alone can be a part', async () => {
    const plans = await split(
      draftPlan({ returnToStart: true, visits: [north(-6000)] })
    );
    expect(
      plans.map((plan) => [order(plan), Math.round(plan.route.totalKm)])
    ).toEqual([
      ['1', 6000],
      ['Depot', 6000],
    ]);
  });

  test('one drive over the limit is named', async () => {
    const plan = draftPlan({ visits: [north(-11_000)] });
    expect(
      await splitPlan({ ...jobFor(plan), newId: context.newId }, fakePorts())
    ).toMatchObject({ kind: 'leg-too-long', stopId: plan.visits[0].id });
  });
});
