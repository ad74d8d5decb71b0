import { expect, it } from 'vitest';
import { CAR, MEASURE, TRUCK, VAN } from '../format';
import { readHours } from './readHours';
import { signsOf } from './readSigns';

const NIGHTS = [127, 1320, 360, 101, 1231];

it.each([
  ['22:00-06:00', [NIGHTS]],
  ['fr-mo 7:30 - 9:00', [[0b1100011, 450, 540, 101, 1231]]],
  ['su, ph', [[1, 0, 1440, 101, 1231]]],
  ['nov 15 - mar 10', [[127, 0, 1440, 1115, 310]]],
  ['jul-aug 10:00-18:00', [[127, 600, 1080, 701, 831]]],
  ['dec 24-26', [[127, 0, 1440, 1224, 1226]]],
  ['mar su[-1]-oct su[-1] sa', [[64, 0, 1440, 301, 1031]]],
  ['2026 nov 2-feb 5', [[127, 0, 1440, 20261102, 20270205]]],
  [
    'mo 07:00-09:00,16:00-18:00, sa 08:00-09:00; su',
    [
      [2, 420, 540, 101, 1231],
      [2, 960, 1080, 101, 1231],
      [64, 480, 540, 101, 1231],
      [1, 0, 1440, 101, 1231],
    ],
  ],
  ['wet', []],
  ['', []],
])('reads the hours "%s"', (text, records) => {
  expect(readHours(text)).toEqual(records);
});

it.each([
  ['maxweight', '10000 lbs', { hundredths: 454, modes: CAR | TRUCK }],
  ['maxweight', '5 st', { hundredths: 454 }],
  ['maxweightrating', '7,5 t', { hundredths: 750 }],
  ['maxweight:hgv:backward', '12', { modes: TRUCK | VAN, followsWay: false }],
  ['maxlength:hgv', '10', { measure: MEASURE.length, hundredths: 1000 }],
  ['hgv:conditional', 'no @ 22:00-06:00', { modes: TRUCK, hours: NIGHTS }],
  [
    'access:conditional',
    'no @ (22:00-06:00 AND weight>7.5)',
    { hundredths: 750, hours: NIGHTS, exemptsDeliveries: false },
  ],
  [
    'hgv:conditional',
    'destination @ (weight > 12)',
    { hundredths: 1200, exemptsDeliveries: true },
  ],
])('reads %s=%s', (key, text, sign) => {
  expect(signsOf({ [key]: text })).toMatchObject([sign]);
});

it.each([
  ['maxweight', '0'],
  ['maxweight', 'none'],
  ['maxweight:bus', '5'],
  ['hgv', 'no'],
  ['hgv:conditional', 'no @ (snow AND weight>7.5)'],
  ['bicycle:conditional', 'no @ (22:00-06:00)'],
])('takes no limit from %s=%s', (key, text) => {
  expect(signsOf({ [key]: text })).toEqual([]);
});

it('exempts deliveries only where they may pass at all hours', () => {
  const exempts = (exception: string): boolean =>
    signsOf({
      'maxweight:hgv': '7.5',
      'maxweight:hgv:conditional': exception,
    })[0].exemptsDeliveries;
  expect(exempts('none @ destination')).toBe(true);
  expect(exempts('none @ (destination AND 22:00-06:00)')).toBe(false);
});
