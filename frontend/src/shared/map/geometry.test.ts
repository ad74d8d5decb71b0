import fc from 'fast-check';
import { decodeLine, middleLongitude, nearestTurn } from './geometry';

function at(...lons) {
  return lons.map((lon) => ({ lat: 0, lon }));
}

test('reads a line with six decimals', () => {
  expect(decodeLine('_izlhA~rlgdF_{geC~ywl@')).toEqual([
    { lat: 38.5, lon: -120.2 },
    { lat: 40.7, lon: -120.95 },
  ]);
});

test('draws a route across the 180th meridian the short way', () => {
  const middle = middleLongitude(at(177, -178, 179));
  expect(middle).toBe(179.5);
  expect([177, -178, 179].map((lon) => nearestTurn(lon, middle))).toEqual([
    177, 182, 179,
  ]);
});

test('leaves other routes where they are', () => {
  expect(middleLongitude(at(-9, 30, 2))).toBe(10.5);
  expect(middleLongitude(at(-76))).toBe(-76);
  expect(middleLongitude([])).toBe(0);
});

test('keeps the spacing of any stops within half the world', () => {
  const offsets = fc.array(fc.integer({ min: 0, max: 179 }), { minLength: 1 });
  fc.assert(
    fc.property(
      fc.integer({ min: -180, max: 179 }),
      offsets,
      (west, eastwards) => {
        const lons = eastwards.map(
          (offset) => ((west + offset + 180) % 360) - 180
        );
        const drawn = lons.map((lon) =>
          nearestTurn(lon, middleLongitude(at(...lons)))
        );
        expect(drawn.map((lon) => lon - drawn[0])).toEqual(
          eastwards.map((offset) => offset - eastwards[0])
        );
      }
    ),
    { seed: 1 }
  );
});
