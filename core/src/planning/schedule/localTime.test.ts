import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  BERLIN,
  draftPlan,
  fakePorts,
  north,
  optimized,
  testContext,
} from '../../planningFixtures';
import {
  BUILT_IN_VEHICLES,
  formatEta,
  instantAt,
  interludesOf,
  localInstant,
  offersFor,
  treatWindowsAsOpeningHours,
  windowAround,
} from '..';

const CHICAGO = { lat: 41.8781, lon: -87.6298 };
const DETROIT = { lat: 42.3314, lon: -83.0458 };
const driving = (minutes: number) =>
  fakePorts({ road: () => ({ minutes, km: minutes }) });

describe.each([
  'UTC',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
])('on a phone set to %s', (zone) => {
  beforeAll(() => void vi.stubEnv('TZ', zone));
  afterAll(() => void vi.unstubAllEnvs());

  test('5 h from Chicago at 08:00 is 14:00 in Detroit', async () => {
    const { plan } = await optimized(
      draftPlan({
        start: CHICAGO,
        visits: [{ ...DETROIT, windowEnd: '13:30' }],
      }),
      driving(300)
    );
    expect(plan.visits[0]).toMatchObject({
      eta: '2027-03-02T14:00:00-05:00',
      late: true,
      lateMin: 30,
    });
  });

  test('a 09:00 window opens at 09:00 on the day the clocks change', async () => {
    const { plan } = await optimized(
      draftPlan({
        date: '2027-03-28',
        departTime: '01:00',
        visits: [{ windowStart: '09:00' }],
      }),
      driving(30)
    );
    expect(plan.visits[0]).toMatchObject({
      eta: '2027-03-28T09:00:00+02:00',
      waitMin: 390,
    });
  });

  test('00:30 is in a window of 22:00 to 02:00, and shows its day', async () => {
    const window = {
      windowStart: '22:00',
      windowEnd: '02:00',
      windowEndsNextDay: true,
    };
    const { plan } = await optimized(
      draftPlan({ departTime: '21:00', visits: [window] }),
      driving(210)
    );
    expect(plan.visits[0].late).toBe(false);
    expect(formatEta(plan.visits[0].eta!, plan.route.date)).toBe(
      'Wed 3 Mar 00:30'
    );
    expect(offersFor(plan, BUILT_IN_VEHICLES.car).openingHours).toBe(false);
  });

  test('a route across the 180th meridian goes the short way', async () => {
    const { plan } = await optimized(
      draftPlan({
        start: { lat: -16.8, lon: 179.95 },
        visits: [{ lat: -16.8, lon: -179.95 }],
        returnToStart: true,
      })
    );
    expect(plan.route.totalKm).toBeCloseTo(21.29, 2);
    expect(plan.route.finishAt).toBe('2027-03-02T08:21:18+12:00');
  });

  test('opening hours keep their local time over a clock change', async () => {
    const hours = {
      windowStart: '09:00',
      windowEnd: '10:00',
      windowDaily: true,
    };
    const { plan } = await optimized(
      draftPlan({ date: '2027-03-27', departTime: '10:00', visits: [hours] }),
      driving(30)
    );
    expect(plan.visits[0]).toMatchObject({
      eta: '2027-03-28T09:00:00+02:00',
      late: false,
    });
  });
});

test('a skipped time falls after the change, and a repeated one is the first', () => {
  const at = (date: string, zone: string, time: string) =>
    localInstant(instantAt(date, time, zone), zone);
  expect(at('2027-03-28', 'Europe/Berlin', '02:30')).toBe(
    '2027-03-28T03:30:00+02:00'
  );
  expect(at('2027-11-07', 'America/New_York', '01:30')).toBe(
    '2027-11-07T01:30:00-04:00'
  );
});

test.each([
  [30, false, 0],
  [30.98, false, 0],
  [31, true, 1],
])(
  'a drive of %s minutes to a window that ends in 30',
  async (minutes, late, lateMin) => {
    const { plan } = await optimized(
      draftPlan({ visits: [{ windowEnd: '08:30' }] }),
      driving(minutes)
    );
    expect(plan.visits[0]).toMatchObject({ late, lateMin });
  }
);

test('the order follows dated windows, and the list is divided by day', async () => {
  const visits = [
    { windowDate: '2027-03-04', windowStart: '09:00' },
    { windowDate: '2027-03-03', windowStart: '09:00', windowEnd: '10:00' },
    { windowEnd: '09:00' },
  ];
  const { plan } = await optimized(draftPlan({ visits }));
  expect(plan.visits.map((stop) => stop.eta)).toEqual([
    '2027-03-02T08:15:00+01:00',
    '2027-03-03T09:00:00+01:00',
    '2027-03-04T09:00:00+01:00',
  ]);
  expect(interludesOf(plan)).toEqual([
    ...['02', '03', '04'].map((day) => [
      { kind: 'day', date: `2027-03-${day}` },
    ]),
    [],
  ]);
});

test('a missed window is late until the user takes the offer of opening hours', async () => {
  const { plan } = await optimized(
    draftPlan({
      visits: [{ ...north(1200), windowStart: '09:00', windowEnd: '17:00' }],
    })
  );
  expect(plan.visits[0]).toMatchObject({
    eta: '2027-03-03T04:00:00+01:00',
    lateMin: 660,
  });
  expect(offersFor(plan, BUILT_IN_VEHICLES.car)).toEqual({
    openingHours: true,
    rests: true,
  });
  const again = await optimized(
    treatWindowsAsOpeningHours(plan, testContext())
  );
  expect(again.plan.visits[0]).toMatchObject({
    eta: '2027-03-03T09:00:00+01:00',
    late: false,
    waitMin: 300,
  });
});

test('nightly opening hours that began yesterday are open after midnight', async () => {
  const hours = {
    windowStart: '22:00',
    windowEnd: '02:00',
    windowEndsNextDay: true,
    windowDaily: true,
  };
  const { plan } = await optimized(
    draftPlan({ departTime: '00:15', visits: [hours] })
  );
  expect(plan.visits[0].eta).toBe('2027-03-02T00:20:00+01:00');
});

test('the opening around an instant is the nearest one', () => {
  const [stop] = draftPlan({
    visits: [
      {
        ...BERLIN,
        windowStart: '09:00',
        windowEnd: '17:00',
        windowDaily: true,
      },
    ],
  }).visits;
  const closing = (at: string) =>
    new Date(
      windowAround(stop, '2027-03-02', Date.parse(at)).closesAt!
    ).toISOString();
  expect(closing('2027-03-05T17:20:00+01:00')).toBe('2027-03-05T16:00:00.000Z');
  expect(closing('2027-03-06T08:40:00+01:00')).toBe('2027-03-06T16:00:00.000Z');
});
