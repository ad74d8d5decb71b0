import { greatCircleKm } from '../geo';
import {
  addStops,
  between,
  BUILT_IN_VEHICLES,
  defaultStopDetails,
  editStop,
  locatedAt,
  routeTotalsOf,
  statusOf,
} from '../model';
import { reorderPlan, rescheduleRest } from '../planning';
import { originOf } from '../running';
import { clockAfter, MINUTE } from '../time';
import { describeConditions } from '../wording';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  draftPlan,
  visitsOf,
  fakePorts,
  type FakeRoads,
  north,
  NOW,
  optimized,
  testContext,
} from '../planningFixtures';
import { driven } from '../runningFixtures';

const vehicle = BUILT_IN_VEHICLES.car;
const rush: FakeRoads = { traffic: 'typical', hourlyFactors: [1, 2, 1, 1] };
const clocks = (plan) => visitsOf(plan).map((stop) => stop.eta?.slice(11, 16));
const driveMinutes = (plan) =>
  visitsOf(plan).map((stop) => stop.leg.drive / MINUTE);

const clockFromMinutes = (minutes) => clockAfter(minutes * MINUTE);

test('every ETA follows the formula of the specification', async () => {
  const visit = fc.record({
    km: fc.integer({ min: -60, max: 60 }),
    serviceMin: fc.integer({ min: 0, max: 30 }),
    opens: fc.option(fc.integer({ min: 400, max: 700 })),
    closes: fc.option(fc.integer({ min: 701, max: 800 })),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(visit, { minLength: 1, maxLength: 8 }),
      async (inputs) => {
        const visits = inputs.map(
          ({ km, serviceMin, opens, closes }, index) => ({
            ...north(km),
            serviceMin,
            externalId: String(index),
            hours: between(
              opens && clockFromMinutes(opens),
              closes && clockFromMinutes(closes)
            ),
          })
        );
        const { plan } = await optimized(draftPlan({ visits }), fakePorts(), {
          searchWork: 5,
        });
        let [minute, at] = [480, 0];
        for (const stop of visitsOf(plan)) {
          const { km, serviceMin, opens, closes } =
            inputs[Number(stop.externalId)];
          minute = Math.max(minute + Math.abs(km - at), opens ?? 0);
          expect([stop.eta?.slice(11, 16), stop.lateBy > 0]).toEqual([
            clockFromMinutes(minute % 1440),
            minute > (closes ?? Infinity),
          ]);
          [minute, at] = [minute + serviceMin, km];
        }
        expect(routeTotalsOf(plan).finishAt?.slice(11, 16)).toBe(
          clockFromMinutes(minute % 1440)
        );
      }
    ),
    { numRuns: 40 }
  );
});

describe('traffic and weather', () => {
  test('each part of a leg gets the traffic of its hour', async () => {
    const { plan } = await optimized(
      draftPlan({
        departTime: '08:30',
        visits: [north(20), north(40), north(70)],
      }),
      fakePorts(rush)
    );
    expect(driveMinutes(plan)).toEqual([20, 30, 50]);
  });

  test.each([
    [0, 22],
    [1, 40],
    [0.4, 29.2],
  ])(
    'a leg that is %d urban takes %d minutes in the rush',
    async (urban, minutes) => {
      const ports = fakePorts({
        road: () => ({ minutes: 20, km: 20, urban }),
        trafficByHour: { urban: [2], rural: [1.1] },
      });
      const { plan } = await optimized(draftPlan({ visits: [{}] }), ports);
      expect(routeTotalsOf(plan).drive).toBeCloseTo(minutes * MINUTE);
    }
  );

  test('a rush hour goes by the local clock', async () => {
    const detroit = { lat: 42.33, lon: -83.05 };
    const visits = [
      { ...detroit, placement: 'first' as const },
      { ...detroit, lat: 42.4 },
    ];
    const ports = fakePorts({ ...rush, road: () => ({ minutes: 10, km: 10 }) });
    const { plan } = await optimized(
      draftPlan({ start: { lat: 41.88, lon: -87.63 }, visits }),
      ports
    );
    expect(clocks(plan)).toEqual(['09:10', '09:30']);
  });

  test('the search avoids the lateness that a later rush brings', async () => {
    const draft = draftPlan({
      visits: [north(-10), { ...north(55), hours: between(null, '09:20') }],
    });
    expect(visitsOf((await optimized(draft)).plan)[0].address).toBe('Stop 1');
    expect(clocks((await optimized(draft, fakePorts(rush))).plan)[0]).toBe(
      '08:55'
    );
  });

  test('weather is counted once, and only for its hours', async () => {
    const ports = fakePorts({
      traffic: 'typical',
      weatherFactor: 1.25,
      weather: { kind: 'snow', hours: 1 },
    });
    const { plan } = await optimized(
      draftPlan({ visits: [north(48), north(96)] }),
      ports
    );
    expect(driveMinutes(plan)).toEqual([60, 48]);
    expect(describeConditions(plan.schedule!)).toEqual([
      'Typical traffic',
      'Snow, +25%',
    ]);
  });

  test('today’s jam does not slow a leg on a later day', async () => {
    const ports = fakePorts({
      traffic: 'live',
      changesAt: ['2027-03-02T20:00:00+01:00'],
      road: (from, to, departAt) => ({
        km: greatCircleKm(from, to),
        minutes:
          greatCircleKm(from, to) * (departAt.startsWith('2027-03-02') ? 3 : 1),
      }),
    });
    const { plan } = await optimized(
      draftPlan({
        visits: [
          {
            hours: {
              kind: 'once',
              date: '2027-03-04',
              windows: [{ start: '09:00', end: null, endsAfterDays: 0 }],
            },
            placement: 'first',
          },
          {},
        ],
      }),
      ports
    );
    expect(visitsOf(plan).map((stop) => stop.leg)).toMatchObject([
      { drive: 15 * MINUTE, estimated: false },
      { drive: 5 * MINUTE, estimated: false },
    ]);
  });
});

describe('the report', () => {
  test('gives the drive in the order first entered, also after an edit', async () => {
    const { plan } = await optimized(
      draftPlan({ visits: [north(30), north(10), north(20)] })
    );
    expect(plan.schedule.entered).toEqual({ km: 60, drive: 60 * MINUTE });
    const again = await optimized(
      editStop(plan, visitsOf(plan)[0].id, { note: 'Ring' }, testContext())
    );
    expect(again.plan.schedule.entered).toEqual({ km: 60, drive: 60 * MINUTE });
  });

  test('tells a stop out of reach from one that is late because of another', async () => {
    const visits = [
      {
        ...north(20),
        hours: between(null, '08:25'),
        placement: 'last' as const,
      },
      { ...north(50), hours: between(null, '08:30') },
    ];
    const { plan } = await optimized(draftPlan({ visits }));
    expect(visitsOf(plan).map((stop) => stop.lateBy / MINUTE)).toEqual([
      20, 55,
    ]);
    expect(plan.schedule?.outOfReachIds).toEqual([visitsOf(plan)[0].id]);
  });

  test('offers a later departure, allowing for the traffic then', async () => {
    const draft = draftPlan({
      visits: [{ ...north(20), hours: between('10:00', '10:05') }],
    });
    expect((await optimized(draft)).plan.schedule?.laterDepartTime).toBe(
      '09:40'
    );
    const later = (await optimized(draft, fakePorts(rush))).plan.schedule
      ?.laterDepartTime;
    expect(later).toBe('09:20');
    expect(
      (await optimized(draftPlan({ visits: [{}] }))).plan.schedule
        ?.laterDepartTime
    ).toBeNull();
  });
});

describe('a drag', () => {
  test('retimes the route offline, keeps its status and tells the cost', async () => {
    const { plan, table } = await optimized(
      draftPlan({ visits: [{ hours: between(null, '08:10') }, {}, {}] })
    );
    const moved = reorderPlan(
      plan,
      { stopId: visitsOf(plan)[2].id, toIndex: 0 },
      { vehicle, table, now: NOW }
    );
    if (moved.kind !== 'planned') throw new Error(moved.kind);
    expect(
      visitsOf(moved.plan).map((stop) => [stop.number, stop.address])
    ).toEqual([
      [1, 'Stop 3'],
      [2, 'Stop 1'],
      [3, 'Stop 2'],
    ]);
    expect(clocks(moved.plan)).toEqual(['08:15', '08:25', '08:30']);
    expect(statusOf(moved.plan)).toBe('optimized');
    expect(moved.change).toEqual({
      km: 15,
      drive: 15 * MINUTE,
      finish: 15 * MINUTE,
      lateStops: 1,
    });
  });

  test('is refused when it crosses the limit', async () => {
    const { plan, table } = await optimized(
      draftPlan({ visits: [north(-1000), north(-3000), north(-6000)] })
    );
    expect(
      reorderPlan(
        plan,
        { stopId: visitsOf(plan)[2].id, toIndex: 0 },
        { vehicle, table, now: NOW }
      )
    ).toEqual({ kind: 'too-long', km: 13_000, atLeast: false });
  });

  test('never falls back to straight lines', async () => {
    const { plan } = await optimized(draftPlan({ visits: [{}, {}] }));
    expect(
      reorderPlan(
        plan,
        { stopId: visitsOf(plan)[1].id, toIndex: 0 },
        { vehicle, table: null, now: NOW }
      ).kind
    ).toBe('no-connection');
  });
});

test('a running route is retimed from its last stop, and a stop with no road data has no ETA', async () => {
  const { plan, table } = await optimized(
    draftPlan({
      returnToStart: true,
      visits: [{ placement: 'first' }, {}, { placement: 'last' }],
    }),
    fakePorts({ hourlyFactors: [1, 2] })
  );
  const running = driven({ plan, table }, 1);
  const grown = addStops(
    running,
    [
      {
        ...defaultStopDetails(),
        address: 'New',
        location: locatedAt(north(1)),
      },
    ],
    testContext('new')
  ).plan;
  const timed = rescheduleRest(grown, originOf(grown, '2027-03-02T08:00:00Z'), {
    vehicle,
    table,
  });
  expect(clocks(timed)).toEqual([undefined, '09:10', '09:20', undefined]);
  expect(visitsOf(timed).map((stop) => stop.number)).toEqual([1, 2, 3, 4]);
  expect(timed.visits[0]).toBe(running.visits[0]);
  expect(routeTotalsOf(timed)).toMatchObject({
    finishAt: '2027-03-02T09:50:00+01:00',
    km: 30,
  });
});
