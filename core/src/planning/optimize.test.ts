import { greatCircleKm } from '../geo';
import {
  addStops,
  between,
  BUILT_IN_VEHICLES,
  defaultStopDetails,
  departureOf,
  detailsOf,
  editStop,
  locatedAt,
  type Plan,
  pointOf,
  removeStop,
  routeTotalsOf,
  statusOf,
} from '../model';
import { originOf } from '../running';
import { MINUTE } from '../time';
import { describeFailure } from '../wording';
import { insertStops, optimizePlan } from './optimize';
import { reorderPlan } from './reorder';
import { lastPlaceOf, rejoin } from './sequel';
import { splitPlan } from './split';
import { describe, expect, test } from 'vitest';
import {
  BERLIN,
  draftPlan,
  visitsOf,
  fakePorts,
  jobFor,
  north,
  optimized,
  testContext,
} from '../planningFixtures';
import { driven } from '../runningFixtures';

const context = testContext('new');
const order = ({ visits }: Plan) =>
  visits.map((stop) => stop.address.replace('Stop ', '')).join(' ');
const add = (plan: Plan, km: number) =>
  addStops(
    plan,
    [
      {
        ...defaultStopDetails(),
        address: 'new',
        location: locatedAt(north(km)),
      },
    ],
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
  expect(statusOf(plan)).toBe('optimized');
  expect(routeTotalsOf(plan)).toMatchObject({
    km: 40,
    drive: 40 * MINUTE,
    service: 7 * MINUTE,
    finishAt: '2027-03-02T08:47:00+01:00',
  });
  expect(plan.schedule.finish.leg.km).toBe(10);
});

test('stops that are all at the start take no driving', async () => {
  const { plan } = await optimized(
    draftPlan({ returnToStart: true, visits: [BERLIN, BERLIN] })
  );
  expect(routeTotalsOf(plan)).toMatchObject({
    km: 0,
    finishAt: departureOf(plan),
  });
});

test('an unresolved stop blocks it before any call', async () => {
  const ports = fakePorts();
  expect(
    (
      await optimizePlan(
        jobFor(draftPlan({ visits: [{ location: undefined }] })),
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
  const visits = [{ hours: between('14:00', null) }, { serviceMin: 60 }];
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
    { stopId: visitsOf(plan)[1].id, toIndex: 0 },
    { vehicle: BUILT_IN_VEHICLES.car, table, now: context.now }
  );
  if (dragged.kind !== 'planned') throw new Error(dragged.kind);
  expect(order((await optimized(add(dragged.plan, 70).plan)).plan)).toBe(
    '2 1 3 new 4'
  );
  const urgent = editStop(
    dragged.plan,
    visitsOf(plan)[3].id,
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
    return { table, plan: driven({ plan, table }, 1) };
  }
  const at = '2027-03-02T10:00:00+01:00';

  test('is planned again from the driver’s position, with its numbers kept', async () => {
    const { plan, table } = await running();
    const rest = await optimized(plan, fakePorts(), {
      table,
      origin: originOf(plan, at, north(45)),
    });
    expect(
      visitsOf(rest.plan).map((stop) => [stop.number, stop.eta?.slice(11, 16)])
    ).toEqual([
      [1, undefined],
      [4, '10:05'],
      [3, '10:15'],
      [2, '10:25'],
    ]);
    expect(statusOf(rest.plan)).toBe('active');
    // The 45 km already driven stay in the total.
    expect(routeTotalsOf(rest.plan).km).toBeCloseTo(70, 3);
  });

  test.each([25, 15])(
    'takes a new stop at km %i after the one being driven to',
    async (km) => {
      const { plan, table } = await running();
      const { plan: grown, added } = add(plan, km);
      const outcome = await insertStops(
        {
          ...jobFor(grown, { table, origin: originOf(plan, at) }),
          stopIds: [added[0].id],
        },
        fakePorts()
      );
      expect(
        outcome.kind === 'planned' &&
          visitsOf(outcome.plan).map((stop) => stop.number)
      ).toEqual([1, 2, 5, 3, 4]);
    }
  );
});

describe('the limit', () => {
  const legsOf = (km: number) =>
    fakePorts({ road: () => ({ minutes: 60, km }) });
  const triangle = draftPlan({ returnToStart: true, visits: [{}, {}] });

  test('allows exactly 10,000 km with the return leg, and no more', async () => {
    expect(
      routeTotalsOf((await optimized(triangle, legsOf(10_000 / 3))).plan).km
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

  test('refuses without fetching the roads when straight lines prove it', async () => {
    const ports = fakePorts();
    const outcome = await optimizePlan(
      jobFor(
        draftPlan({ returnToStart: true, visits: [north(-6000), north(-3000)] })
      ),
      ports
    );
    expect(outcome).toMatchObject({ kind: 'too-long', atLeast: true });
    expect(ports.matrixCalls).toMatchObject([{ sources: [0], targets: [0] }]);
  });

  test.each([
    { lat: 0, lon: 0 },
    { lat: -76.7818, lon: 39.4206 },
  ])('names a stop at %o among local ones', async (point) => {
    const plan = draftPlan({ returnToStart: true, visits: [{}, point, {}] });
    expect(await optimizePlan(jobFor(plan), fakePorts())).toMatchObject({
      kind: 'far-stops',
      stopIds: [visitsOf(plan)[1].id],
    });
  });

  test('does not refuse early a route that just fits', async () => {
    const { plan } = await optimized(
      draftPlan({ visits: [north(-9999), north(-3000), north(-6000)] })
    );
    expect(routeTotalsOf(plan).km).toBeCloseTo(9999, 2);
  });
});

test.each([9600, 7400])(
  'an order that waits at km %i and fits beats one that finishes sooner over the limit',
  async (nearKm) => {
    // Near first is 9,900 km with a wait of a week or more. Far first is 10,200 or 12,400 km.
    const visits = [
      {
        ...north(-nearKm),
        hours: {
          kind: 'once',
          date: '2027-03-16',
          windows: [{ start: '12:00', end: null, endsAfterDays: 0 }],
        },
      },
      { ...north(-9900), serviceMin: 240 },
    ];
    const { plan } = await optimized(draftPlan({ visits }));
    expect([order(plan), Math.round(routeTotalsOf(plan).km)]).toEqual([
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
      [first, second].map((part) => [
        part.route.name,
        statusOf(part),
        Math.round(routeTotalsOf(part).km),
      ])
    ).toEqual([
      ['Tuesday (1 of 2)', 'optimized', 6000],
      ['Tuesday (2 of 2)', 'optimized', 6500],
    ]);
    expect([...first.visits, ...second.visits].map(detailsOf)).toEqual(
      draft.visits.map((stop, index) => ({
        ...detailsOf(stop),
        placement: index === 2 ? 'last' : 'any',
      }))
    );
    expect(first.route.id).toBe(draft.route.id);
    expect(
      second.visits.every((stop) => stop.routeId === second.route.id)
    ).toBe(true);
    expect([pointOf(lastPlaceOf(first)), pointOf(second.start)]).toEqual([
      north(-6000),
      north(-6000),
    ]);
    expect(Date.parse(departureOf(second))).toBe(
      Date.parse(routeTotalsOf(first).finishAt!)
    );
    expect(second.end?.address).toBe('Yard');

    const shorter = removeStop(first, first.visits[2].id, context);
    const rejoined = rejoin(
      second,
      lastPlaceOf(first),
      lastPlaceOf(shorter),
      context
    );
    expect([lastPlaceOf(shorter), rejoined.start].map(pointOf)).toEqual([
      north(-4000),
      north(-4000),
    ]);
  });

  test('a round trip still ends at home, and a window keeps its date', async () => {
    const visits = [
      north(-6000),
      {
        ...north(-5000),
        hours: between('09:00', null),
        placement: 'last' as const,
      },
    ];
    const [first, second] = await split(
      draftPlan({ returnToStart: true, visits })
    );
    expect(first.route.returnToStart).toBe(false);
    expect(greatCircleKm(pointOf(second.end!)!, BERLIN)).toBe(0);
    expect(second.visits[0].hours.date).toBe('2027-03-02');
  });

  test('each part tells what it saves on the order entered', async () => {
    const plans = await split(
      draftPlan({
        visits: [6, 3, 12, 9].map((thousands) => north(-1000 * thousands)),
      })
    );
    expect(
      plans.map((plan) =>
        Math.round(plan.schedule.entered.km - routeTotalsOf(plan).km)
      )
    ).toEqual([3000, 3000]);
  });

  test('the way home alone can be a part', async () => {
    const plans = await split(
      draftPlan({ returnToStart: true, visits: [north(-6000)] })
    );
    expect(
      plans.map((plan) => [order(plan), Math.round(routeTotalsOf(plan).km)])
    ).toEqual([
      ['1', 6000],
      ['', 6000],
    ]);
  });

  test('one drive over the limit is named', async () => {
    const plan = draftPlan({ visits: [north(-11_000)] });
    expect(
      await splitPlan({ ...jobFor(plan), newId: context.newId }, fakePorts())
    ).toMatchObject({ kind: 'leg-too-long', stopId: visitsOf(plan)[0].id });
  });
});
