import { expect, test } from 'vitest';
import {
  defaultStopDetails,
  formatCount,
  formatDistance,
  formatDuration,
  formatLeg,
  formatWindow,
  fromUserUnits,
  toUserUnits,
} from '.';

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
  expect([0.2, 59.6, 125].map(formatDuration)).toEqual([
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
  [{ windowEnd: '12:00' }, 'by 12:00'],
  [{ windowStart: '09:00', windowDaily: true }, 'from 09:00 daily'],
  [
    {
      windowStart: '22:00',
      windowEnd: '02:00',
      windowEndsNextDay: true,
      windowDate: '2027-03-03',
    },
    'Wed 3 Mar 22:00–02:00 next day',
  ],
])('the window %o', (window, text) => {
  expect(formatWindow({ ...defaultStopDetails(), ...window })).toBe(text);
});

test('a leg', () => {
  const legs = [
    { km: 0, driveMin: 0 },
    { km: 0.03, driveMin: 0.1 },
    { km: 0.2, driveMin: 0.4 },
    { km: 12.4, driveMin: 14.6, estimated: true },
  ];
  expect(legs.map((leg) => formatLeg(leg, 'km'))).toEqual([
    null,
    'Next door',
    '0.2 km · under 1 min',
    'about 12.4 km · 15 min',
  ]);
});
