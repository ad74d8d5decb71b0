import {
  ANY_TIME,
  between,
  formatCount,
  fromUserUnits,
  repeatedDaily,
  toUserUnits,
} from '../model';
import { formatDistance, formatDuration, formatLeg, METRIC } from './format';
import { formatHours } from './hours';
import { expect, test } from 'vitest';

test('counts', () => {
  expect([
    formatCount(0, 'stop'),
    formatCount(1, 'stop'),
    formatCount(1200, 'address', 'addresses'),
  ]).toEqual(['0 stops', '1 stop', '1,200 addresses']);
});

test('distances and durations', () => {
  expect([
    formatDistance(12.44, 'km'),
    formatDistance(99.97, 'km'),
    formatDistance(10_000, 'mi'),
  ]).toEqual(['12.4 km', '100 km', '6,214 mi']);
  expect([12, 3576, 7500].map(formatDuration)).toEqual([
    '0 min',
    '1 h',
    '2 h 5 min',
  ]);
});

test('feet and pounds', () => {
  expect(fromUserUnits(13.5, 'height', 'mi')).toBeCloseTo(4.1148, 6);
  expect(toUserUnits(3.5, 'weight', 'mi')).toBeCloseTo(7716.18, 2);
});

test.each([
  [{}, null],
  [{ hours: between(null, '12:00') }, 'by 12:00'],
  [{ hours: repeatedDaily(between('09:00', null)) }, 'from 09:00 daily'],
  [
    {
      hours: {
        kind: 'once',
        date: '2027-03-03',
        windows: [{ start: '22:00', end: '02:00', endsAfterDays: 1 }],
      },
    },
    'Wed 3 Mar 22:00 to Thu 4 Mar 02:00',
  ],
])('the window %o', (window, text) => {
  expect(formatHours(window.hours ?? ANY_TIME, METRIC)).toBe(text);
});

test('a leg', () => {
  const legs = [
    { km: 0, drive: 0 },
    { km: 0.03, drive: 6 },
    { km: 0.2, drive: 24 },
    { km: 12.4, drive: 876, estimated: true },
  ];
  expect(legs.map((leg) => formatLeg(leg, 'km'))).toEqual([
    null,
    'Next door',
    '0.2 km · under 1 min',
    'about 12.4 km · 15 min',
  ]);
});
