import {
  between,
  BUILT_IN_VEHICLES,
  repeatedDaily,
  routeTotalsOf,
} from '../model';
import { offersFor, treatWindowsAsOpeningHours } from '../planning';
import { instantIn, MINUTE, timeAt, timeOf } from '../time';
import { formatEta, itineraryOf, METRIC } from '../wording';
import { windowAround } from './openings';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  BERLIN,
  draftPlan,
  visitsOf,
  fakePorts,
  north,
  optimized,
  testContext,
} from '../planningFixtures';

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
        visits: [{ ...DETROIT, hours: between(null, '13:30') }],
      }),
      driving(300)
    );
    expect(visitsOf(plan)[0]).toMatchObject({
      eta: '2027-03-02T14:00:00-05:00',

      lateBy: 30 * MINUTE,
    });
  });

  test('a 09:00 window opens at 09:00 on the day the clocks change', async () => {
    const { plan } = await optimized(
      draftPlan({
        date: '2027-03-28',
        departTime: '01:00',
        visits: [{ hours: between('09:00', null) }],
      }),
      driving(30)
    );
    expect(visitsOf(plan)[0]).toMatchObject({
      eta: '2027-03-28T09:00:00+02:00',
      wait: 390 * MINUTE,
    });
  });

  test('00:30 is in a window of 22:00 to 02:00, and shows its day', async () => {
    const window = {
      hours: between('22:00', '02:00', 1),
    };
    const { plan } = await optimized(
      draftPlan({ departTime: '21:00', visits: [window] }),
      driving(210)
    );
    expect(visitsOf(plan)[0].lateBy).toBe(0);
    expect(formatEta(visitsOf(plan)[0].eta!, plan.route.date, METRIC)).toBe(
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
    expect(routeTotalsOf(plan).km).toBeCloseTo(21.29, 2);
    expect(routeTotalsOf(plan).finishAt).toBe('2027-03-02T08:21:18+12:00');
  });

  test('opening hours keep their local time over a clock change', async () => {
    const hours = {
      hours: repeatedDaily(between('09:00', '10:00')),
    };
    const { plan } = await optimized(
      draftPlan({ date: '2027-03-27', departTime: '10:00', visits: [hours] }),
      driving(30)
    );
    expect(visitsOf(plan)[0]).toMatchObject({
      eta: '2027-03-28T09:00:00+02:00',
      lateBy: 0,
    });
  });
});

test('a skipped time falls after the change, and a repeated one is the first', () => {
  const at = (date: string, zone: string, time: string) =>
    instantIn(timeAt(date, time, zone), zone);
  expect(at('2027-03-28', 'Europe/Berlin', '02:30')).toBe(
    '2027-03-28T03:30:00+02:00'
  );
  expect(at('2027-11-07', 'America/New_York', '01:30')).toBe(
    '2027-11-07T01:30:00-04:00'
  );
});

test.each([
  [30, 0],
  [30.98, 0],
  [31, 60],
])(
  'a drive of %s minutes to a window that ends in 30',
  async (minutes, lateBy) => {
    const { plan } = await optimized(
      draftPlan({ visits: [{ hours: between(null, '08:30') }] }),
      driving(minutes)
    );
    expect(visitsOf(plan)[0]).toMatchObject({ lateBy });
  }
);

test('the order follows dated windows, and the list is divided by day', async () => {
  const visits = [
    {
      hours: {
        kind: 'once',
        date: '2027-03-04',
        windows: [{ start: '09:00', end: null, endsAfterDays: 0 }],
      },
    },
    {
      hours: {
        kind: 'once',
        date: '2027-03-03',
        windows: [{ start: '09:00', end: '10:00', endsAfterDays: 0 }],
      },
    },
    { hours: between(null, '09:00') },
  ];
  const { plan } = await optimized(draftPlan({ visits }));
  expect(visitsOf(plan).map((stop) => stop.eta)).toEqual([
    '2027-03-02T08:15:00+01:00',
    '2027-03-03T09:00:00+01:00',
    '2027-03-04T09:00:00+01:00',
  ]);
  const { start, stops } = itineraryOf(plan, METRIC);
  expect([start, ...stops].map((row) => row.interludes[0]?.text)).toEqual([
    'Tue 2 Mar',
    undefined,
    'Wed 3 Mar',
    'Thu 4 Mar',
  ]);
});

test('a missed window is late until the user takes the offer of opening hours', async () => {
  const { plan } = await optimized(
    draftPlan({
      visits: [{ ...north(1200), hours: between('09:00', '17:00') }],
    })
  );
  expect(visitsOf(plan)[0]).toMatchObject({
    eta: '2027-03-03T04:00:00+01:00',
    lateBy: 660 * MINUTE,
  });
  expect(offersFor(plan, BUILT_IN_VEHICLES.car)).toEqual({
    openingHours: true,
    rests: true,
  });
  const again = await optimized(
    treatWindowsAsOpeningHours(plan, testContext())
  );
  expect(visitsOf(again.plan)[0]).toMatchObject({
    eta: '2027-03-03T09:00:00+01:00',
    lateBy: 0,
    wait: 300 * MINUTE,
  });
});

test('nightly opening hours that began yesterday are open after midnight', async () => {
  const hours = {
    hours: repeatedDaily(between('22:00', '02:00', 1)),
  };
  const { plan } = await optimized(
    draftPlan({ departTime: '00:15', visits: [hours] })
  );
  expect(visitsOf(plan)[0].eta).toBe('2027-03-02T00:20:00+01:00');
});

test('the opening around an instant is the nearest one', () => {
  const plan = draftPlan({
    visits: [
      {
        ...BERLIN,
        hours: repeatedDaily(between('09:00', '17:00')),
      },
    ],
  });
  const closing = (at: string) =>
    new Date(
      1000 * windowAround(plan, visitsOf(plan)[0], timeOf(at)).closesAt
    ).toISOString();
  expect(closing('2027-03-05T17:20:00+01:00')).toBe('2027-03-05T16:00:00.000Z');
  expect(closing('2027-03-06T08:40:00+01:00')).toBe('2027-03-06T16:00:00.000Z');
});
