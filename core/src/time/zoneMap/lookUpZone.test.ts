import fc from 'fast-check';
import { find } from 'geo-tz';
import { expect, test } from 'vitest';
import { offsetAt } from '../zones';
import { lookUpZone } from './lookUpZone';

function hoursAhead(zone) {
  return [0, 6].map(
    (month) => offsetAt(Date.UTC(2027, month) / 1000, zone) / 3600
  );
}

test.each([
  ['Yuma', 32.7253, -114.6244, [-7, -7]],
  ['Winterhaven, across the river', 32.7395, -114.6347, [-8, -7]],
  ['Williston', 48.147, -103.618, [-6, -5]],
  ['Tornio', 65.8481, 24.1466, [2, 3]],
  ['Haparanda, its twin', 65.8355, 24.1368, [1, 2]],
  ['Monção', 42.0789, -8.4808, [0, 1]],
  ['Coolangatta', -28.1694, 153.5347, [10, 10]],
  ['Tweed Heads, its twin', -28.1756, 153.542, [11, 10]],
  ['Ürümqi, where two zones overlap', 43.8, 87.6, [8, 8]],
  ['Taveuni, on the 180th meridian', -16.8, -180, [12, 12]],
])('knows the time in %s', (_, lat, lon, hours) => {
  expect(hoursAhead(lookUpZone({ lat, lon }))).toEqual(hours);
});

test('agrees with the full borders, all along those of Indiana and Portugal', () => {
  for (const [south, west, north, east] of [
    [37.8, -87.9, 41.7, -86.2],
    [37.3, -7.6, 42, -6.1],
  ]) {
    const share = fc.noBias(fc.integer({ min: 0, max: 1000 }));
    fc.assert(
      fc.property(share, share, (up, along) => {
        const lat = south + ((north - south) * up) / 1000;
        const lon = west + ((east - west) * along) / 1000;
        // Within some 20 m of a border, either side will do.
        const near = [-2e-4, 2e-4].flatMap((step) => [
          ...find(lat + step, lon),
          ...find(lat, lon + step),
        ]);
        expect(near.map(hoursAhead)).toContainEqual(
          hoursAhead(lookUpZone({ lat, lon }))
        );
      }),
      { numRuns: 300 }
    );
  }
});

test('answers at the ends of the earth', () => {
  for (const lat of [-90, 0, 90])
    for (const lon of [-180, 0, 180])
      expect(hoursAhead(lookUpZone({ lat, lon }))).not.toContain(NaN);
});
