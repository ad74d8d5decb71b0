import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openRoads } from './openRoads';
import { buildTestRoads, DEMO_BOUNDS, drive } from './testing/testRoads';

const { SHARED_DIR } = process.env;
const EUROPEAN_NIGHT = '2027-03-02T03:00:00+01:00';

async function tripOn(
  extract: string,
  [fromLat, fromLon, toLat, toLon]: number[]
) {
  const built = await buildTestRoads(
    join(SHARED_DIR!, 'osm', `${extract}.osm.pbf`)
  );
  const roads = await openRoads(built.dir, {
    bounds: DEMO_BOUNDS,
    logger: console,
  });
  onTestFinished(() => roads.close().then(built.remove));
  const trip = {
    from: { lat: fromLat, lon: fromLon },
    to: { lat: toLat, lon: toLon },
  };
  return (vehicle: Parameters<typeof drive>[2]) =>
    drive(roads, trip, vehicle, EUROPEAN_NIGHT);
}

// The exact lengths are those that Valhalla 3.9.2 finds.
describe.skipIf(!SHARED_DIR)('known restrictions', () => {
  it('sends a 4.3 m truck round a bridge in Baltimore County', async () => {
    const by = await tripOn(
      'baltimore-county',
      [39.4206, -76.7818, 39.4168, -76.7766]
    );
    expect((await by({ type: 'truck', heightM: 4.2 })).km).toBeCloseTo(0.63, 2);
    expect((await by({ type: 'truck', heightM: 4.3 })).km).toBeGreaterThan(2);
  });

  it('sends a 3.8 m vehicle round a tunnel in Liechtenstein', async () => {
    const by = await tripOn(
      'liechtenstein',
      [47.11608, 9.559503, 47.115027, 9.569939]
    );
    for (const type of ['van', 'truck'] as const) {
      expect((await by({ type, heightM: 2.5, weightT: 2.5 })).km).toBeCloseTo(
        0.8,
        2
      );
      expect((await by({ type, heightM: 3.8, weightT: 2.5 })).km).toBeCloseTo(
        3.79,
        2
      );
    }
  });

  it('sends 10 t round a weight limit in Rhein-Neckar', async () => {
    const by = await tripOn(
      'rhein-neckar',
      [49.555436, 8.658388, 49.553066, 8.652866]
    );
    for (const type of ['van', 'truck'] as const) {
      expect((await by({ type, heightM: 2.5, weightT: 2.5 })).km).toBeCloseTo(
        0.705,
        2
      );
      expect((await by({ type, heightM: 2.5, weightT: 10 })).km).toBeCloseTo(
        1.21,
        2
      );
    }
  });

  it('avoids tolls and keeps to 60 km/h in Porto', async () => {
    const by = await tripOn('porto-roads', [41.1496, -8.6109, 41.352, -8.743]);
    const paid = await by({ type: 'car' });
    const free = await by({ type: 'car', avoidTolls: true });
    const slow = await by({ type: 'car', maxSpeedKmh: 60 });
    expect(free.minutes).toBeGreaterThan(paid.minutes);
    expect(slow.minutes).toBeGreaterThan(Math.max(slow.km, paid.minutes));
  });
});
