import {
  between,
  BUILT_IN_VEHICLES,
  DEFAULT_WORKDAY,
  departureOf,
  type DriverHours,
  repeatedDaily,
  routeTotalsOf,
} from '../model';
import { rescheduleRest } from '../planning';
import { originOf } from '../running';
import { HOUR } from '../time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  draftPlan,
  visitsOf,
  fakePorts,
  north,
  optimized,
  type PlanSketch,
} from '../planningFixtures';
import { driven } from '../runningFixtures';

const HOUR_MS = 3_600_000;
const truck = (hours: DriverHours) => ({ ...BUILT_IN_VEHICLES.truck, hours });
const short = (instant: string | null) =>
  instant?.slice(8, 16).replace('T', ' ');
const restsOf = (stop) =>
  stop.leg?.rests.map(
    ({ kind, startAt, endAt }) => `${kind} ${short(startAt)} to ${short(endAt)}`
  );

/** Leaves on Monday 1 March at 06:00, and keeps the order by driving `legHours` only forwards. */
function drive(
  hours: DriverHours,
  legHours: number[],
  sketch: PlanSketch = {}
) {
  const visits = legHours.map((_, index) => ({
    ...north(index + 1),
    ...sketch.visits?.[index],
  }));
  const place = ({ lat }: { lat: number }) =>
    visits.findIndex((visit) => visit.lat === lat);
  const ports = fakePorts({
    road: (from, to) => ({
      minutes:
        place(to) === place(from) + 1 ? legHours[place(to)] * 60 : 60_000,
      km: 1,
    }),
  });
  return optimized(
    draftPlan({ date: '2027-03-01', departTime: '06:00', ...sketch, visits }),
    ports,
    { vehicle: truck(hours), searchWork: 5 }
  );
}

describe('EU rules', () => {
  const eu = { kind: 'eu' } as const;

  test('a 12 h leg has a break and a night in it', async () => {
    const [stop] = visitsOf((await drive(eu, [12])).plan);
    expect(restsOf(stop)).toEqual([
      'break 01 10:30 to 01 11:15',
      'daily 01 15:45 to 02 02:45',
    ]);
    expect([short(stop.eta), stop.leg.drive]).toEqual(['02 05:45', 12 * HOUR]);
  });

  test('short legs and unloading bring a break within 6 h of work', async () => {
    const { plan } = await drive(eu, Array(8).fill(0.25), {
      visits: Array(8).fill({ serviceMin: 40 }),
    });
    // The seventh unloading would end 6 h 25 min into the day.
    expect(visitsOf(plan).flatMap(restsOf)).toEqual([
      'break 01 11:45 to 01 12:30',
    ]);
  });

  test('waiting counts as a break, and unloading does not', async () => {
    const waiting = await drive(eu, [4, 4], {
      visits: [{ hours: between('10:45', null) }],
    });
    expect(restsOf(visitsOf(waiting.plan)[1])).toEqual([]);
    const unloading = await drive(eu, [4, 4], { visits: [{ serviceMin: 60 }] });
    expect(restsOf(visitsOf(unloading.plan)[1])).toEqual([
      'break 01 11:30 to 01 12:15',
    ]);
  });

  test('work that would end 13 h into the day waits for the night’s rest', async () => {
    const { plan } = await drive(eu, [1, 1, 1], {
      visits: Array(3).fill({ serviceMin: 240 }),
    });
    expect(restsOf(visitsOf(plan)[2])).toEqual(['daily 01 17:45 to 02 04:45']);
  });

  test('56 h end the first week, and 34 h the second', async () => {
    const [stop] = visitsOf((await drive(eu, [91])).plan);
    expect(restsOf(stop)?.filter((rest) => rest.startsWith('weekly'))).toEqual([
      'weekly 06 12:30 to 08 09:30',
      'weekly 11 07:30 to 15 00:00',
    ]);
  });

  test('a running route carries on from the hours already driven', async () => {
    const { plan, table } = await drive(eu, [4, 4]);
    const at = '2027-03-01T10:10:00+01:00';
    const running = driven({ plan, table }, 1);
    const restsLeavingAt = (time: string) =>
      restsOf(
        visitsOf(
          rescheduleRest(running, originOf(running, time), {
            vehicle: truck(eu),
            table,
          })
        )[1]
      );
    expect(restsLeavingAt(at)).toEqual(['break 01 10:40 to 01 11:25']);
    expect(restsLeavingAt('2027-03-01T11:00:00+01:00')).toEqual([]);
  });

  test('the order is chosen with the rests in mind', async () => {
    // Nearest first reaches the far stop at 11:00 without a break, but at 11:45 with one.
    const visits = [
      { ...north(-20) },
      { ...north(260), hours: between(null, '11:10') },
    ];
    const draft = draftPlan({
      date: '2027-03-01',
      departTime: '06:00',
      visits,
    });
    expect(visitsOf((await optimized(draft)).plan)[0].address).toBe('Stop 1');
    const { plan } = await optimized(draft, fakePorts(), {
      vehicle: truck(eu),
    });
    expect(
      visitsOf(plan).map((stop) => [stop.address, stop.lateBy > 0])
    ).toEqual([
      ['Stop 2', false],
      ['Stop 1', false],
    ]);
  });
});

describe('US rules', () => {
  const us = { kind: 'us' } as const;

  test('a break after 8 h, and a night after 11', async () => {
    const [stop] = visitsOf((await drive(us, [12])).plan);
    expect(restsOf(stop)).toEqual([
      'break 01 14:00 to 01 14:30',
      'daily 01 17:30 to 02 03:30',
    ]);
  });

  test('unloading counts as the break, and the 14 h run on', async () => {
    const { plan } = await drive(us, [6, 5], { visits: [{ serviceMin: 240 }] });
    expect(restsOf(visitsOf(plan)[1])).toEqual(['daily 01 20:00 to 02 06:00']);
  });

  test('70 h on duty bring a 34 h restart', async () => {
    const [stop] = visitsOf((await drive(us, [71])).plan);
    expect(restsOf(stop)?.pop()).toBe('weekly 06 19:00 to 08 05:00');
  });

  test('or 60 h, for a carrier that chooses so', async () => {
    const [stop] = visitsOf((await drive({ kind: 'us-60' }, [61])).plan);
    expect(restsOf(stop)?.pop()).toBe('weekly 05 22:30 to 07 08:30');
  });
});

describe('a working day of 08:00 to 18:00', () => {
  const sketch = { departTime: '08:00' };

  test('has lunch and a night', async () => {
    const [stop] = visitsOf((await drive(DEFAULT_WORKDAY, [12], sketch)).plan);
    expect(restsOf(stop)).toEqual([
      'break 01 12:30 to 01 13:00',
      'daily 01 18:00 to 02 08:00',
    ]);
    expect(short(stop.eta)).toBe('02 10:30');
  });

  test('takes lunch after a delivery that runs into it, or while waiting', async () => {
    const serving = await drive(DEFAULT_WORKDAY, [4, 1], {
      ...sketch,
      visits: [{ serviceMin: 60 }],
    });
    expect(restsOf(visitsOf(serving.plan)[1])).toEqual([
      'break 01 13:00 to 01 13:30',
    ]);
    const waiting = await drive(DEFAULT_WORKDAY, [4, 1], {
      ...sketch,
      visits: [{ hours: between('13:00', null) }],
    });
    expect(restsOf(visitsOf(waiting.plan)[1])).toEqual([]);
  });

  test('begins early when the route does', async () => {
    expect(
      short(visitsOf((await drive(DEFAULT_WORKDAY, [1])).plan)[0].eta)
    ).toBe('01 07:00');
  });

  test('is late for opening hours that it never meets', async () => {
    const visits = [{ hours: repeatedDaily(between('22:00', '23:00')) }];
    expect(
      visitsOf(
        (await drive(DEFAULT_WORKDAY, [1], { ...sketch, visits })).plan
      )[0].lateBy
    ).toBeGreaterThan(0);
  });
});

test.each([
  [{ kind: 'eu' }, { unbroken: 4.5, pause: 0.75, day: 9, night: 11 }],
  [{ kind: 'us' }, { unbroken: 8, pause: 0.5, day: 11, night: 10 }],
] as const)('no plan breaks the limits of %o', async (hours, limits) => {
  const visit = fc.record({
    hours: fc.integer({ min: 1, max: 60 }).map((quarters) => quarters / 4),
    serviceMin: fc.constantFrom(0, 20, 240),
    windowStart: fc.constantFrom(null, '09:00'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(visit, { minLength: 1, maxLength: 6 }),
      async (legs) => {
        const visits = legs.map(({ serviceMin, windowStart }) => ({
          serviceMin,
          hours: repeatedDaily(between(windowStart, null)),
        }));
        const { plan } = await drive(
          hours,
          legs.map((leg) => leg.hours),
          { visits }
        );
        let clock = Date.parse(departureOf(plan)) / HOUR_MS;
        let [unbroken, today, driven] = [0, 0, 0];
        const driveUntil = (time: number) => {
          [unbroken, today, driven] = [unbroken, today, driven].map(
            (sum) => sum + time - clock
          );
          expect(unbroken).toBeLessThan(limits.unbroken + 1e-6);
          expect(today).toBeLessThan(limits.day + 1e-6);
          clock = time;
        };
        const standFor = (idle: number, work = 0) => {
          if (idle + (hours.kind === 'us' ? work : 0) > limits.pause - 1e-6)
            unbroken = 0;
          if (idle > limits.night - 1e-6) today = 0;
          clock += idle + work;
        };
        for (const stop of visitsOf(plan)) {
          for (const { startAt, endAt } of stop.leg!.rests) {
            driveUntil(Date.parse(startAt) / HOUR_MS);
            standFor(Date.parse(endAt) / HOUR_MS - clock);
          }
          driveUntil(Date.parse(stop.eta!) / HOUR_MS - stop.wait / HOUR);
          standFor(stop.wait / HOUR, stop.serviceMin / 60);
        }
        expect(driven * HOUR).toBeCloseTo(routeTotalsOf(plan).drive, 3);
      }
    ),
    { numRuns: 40 }
  );
});
