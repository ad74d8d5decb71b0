import { describe, expect, test } from 'vitest';
import { between, type Hours } from '../model';
import {
  draftPlan,
  fakePorts,
  north,
  optimized,
  visitsOf,
} from '../planningFixtures';
import { MINUTE } from '../time';

const range = (text: string) => {
  const [start, end] = text.split('-');
  return { start, end, endsAfterDays: 0 };
};
const once = (...ranges: string[]): Hours => ({
  kind: 'once',
  date: null,
  windows: ranges.map(range),
});
const told = ({ eta, lateBy }) =>
  `${eta.slice(8, 16).replace('T', ' ')}${lateBy ? `, ${lateBy / MINUTE} late` : ''}`;

/** One stop, half an hour from a start that is left on Tuesday the 2nd. */
async function served(departTime: string, hours: Hours) {
  const { plan } = await optimized(
    draftPlan({ departTime, visits: [{ ...north(30), hours }] })
  );
  return told(visitsOf(plan)[0]);
}

test.each([
  ['23:00', between('00:30', '01:30'), '03 00:30'],
  ['23:00', between('01:00', null), '03 01:00'],
  ['23:00', between(null, '01:00'), '02 23:30'],
  ['23:00', between('22:00', '02:00', 1), '02 23:30'],
  ['00:10', between('22:00', '02:00', 1), '02 00:40'],
  ['08:00', between('22:00', '02:00', 1), '02 22:00'],
  ['23:00', between('21:00', '22:00'), '02 23:30, 90 late'],
  ['11:00', between('08:00', '10:00'), '02 11:30, 90 late'],
  ['19:00', between('08:00', '10:00'), '02 19:30, 570 late'],
  ['07:00', between('04:00', '05:00'), '02 07:30, 150 late'],
])('leaving at %s, night round %# holds', async (departTime, hours, eta) => {
  expect(await served(departTime, hours)).toBe(eta);
});

test.each([
  ['08:00', '02 09:00'],
  ['09:30', '02 10:00'],
  ['09:31', '02 13:00'],
  ['14:40', '02 15:10, 10 late'],
])('of two windows, leaving at %s gives %s', async (departTime, eta) => {
  expect(await served(departTime, once('13:00-15:00', '09:00-10:00'))).toBe(
    eta
  );
});

test('weekday hours are those of the day of arrival, or of the next open day', async () => {
  const hours: Hours = {
    kind: 'weekly',
    windows: [
      { ...range('08:00-18:00'), weekdays: [1] },
      { ...range('10:00-12:00'), weekdays: [2] },
      { ...range('07:00-09:00'), weekdays: [4, 5] },
    ],
  };
  expect(await served('08:00', hours)).toBe('02 10:00');
  expect(await served('12:00', hours)).toBe('04 07:00');
});

test('a span of days keeps its deadline', async () => {
  const hours: Hours = {
    kind: 'once',
    date: '2027-02-28',
    windows: [{ start: '14:00', end: '08:30', endsAfterDays: 2 }],
  };
  expect(await served('08:00', hours)).toBe('02 08:30');
  expect(await served('08:20', hours)).toBe('02 08:50, 20 late');
});

test('a stop is at risk if 15% more driving would make it late', async () => {
  const risks = [];
  for (const end of ['09:39', '09:40', '09:54', '09:55']) {
    const { plan } = await optimized(
      draftPlan({ visits: [{ ...north(100), hours: between(null, end) }] })
    );
    risks.push(visitsOf(plan)[0].isAtRisk);
  }
  expect(risks).toEqual([false, true, true, false]);
});

describe('a ban that shuts a stop in', () => {
  async function around(from: string, until: string, hours?: Hours) {
    const ports = fakePorts({
      closures: [
        { index: 2, from: `2027-03-02T${from}`, until: `2027-03-02T${until}` },
      ],
    });
    const visits = [
      { serviceMin: 60 },
      { serviceMin: 10, ...(hours && { hours }) },
    ];
    return (await optimized(draftPlan({ visits }), ports)).plan;
  }

  test('is beaten where the work can be done before it', async () => {
    const [first] = visitsOf(await around('08:30', '18:00'));
    expect([first.address, told(first)]).toEqual(['Stop 2', '02 08:10']);
  });

  test('is waited out where it cannot', async () => {
    const plan = await around('08:15', '10:00');
    expect(visitsOf(plan).map(told)).toEqual(['02 08:05', '02 10:00']);
    expect(plan.schedule.closedRoads).toEqual([]);
  });

  test('is pointed out where it begins during work that cannot wait', async () => {
    const plan = await around('08:15', '12:00', between('08:00', '08:14'));
    expect(told(visitsOf(plan)[0])).toContain('02 08:10');
    expect(plan.schedule.closedRoads).toMatchObject([
      { until: '2027-03-02T12:00' },
    ]);
  });

  test('is pointed out where it covers the whole window', async () => {
    const plan = await around('07:00', '12:00', between('09:00', '10:00'));
    expect(plan.schedule.closedRoads).toMatchObject([
      { until: '2027-03-02T12:00' },
    ]);
  });
});
