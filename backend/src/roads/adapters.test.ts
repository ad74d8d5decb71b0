import { cp, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { greatCircleKm } from '@route-optimizer/core/geo';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { drawDemoTown } from '../demo';
import { openRoads } from './openRoads';
import { mockServer, osrmServer, valhallaServer } from './testing/mockServers';
import {
  buildTestRoads,
  CAR,
  DEMO_BOUNDS,
  drive,
  NIGHT,
  pointsOf,
  STAYING,
  whenReady,
} from './testing/testRoads';
import { buildTiles } from './valhalla/buildTiles';

const { map, houses, landmarks } = drawDemoTown();
const { depot, oneWay, lowBridge, weakBridge, tollRoad, lodge, island } =
  landmarks;
const FIELD = { lat: 42.42, lon: -93.15 };
const OCEAN = { lat: 0, lon: 0 };
const logger = { info() {}, warn() {} };

const cleanUps: (() => unknown)[] = [];
const adapters: Record<string, Awaited<ReturnType<typeof openRoads>>> = {};
let dir: string;
let osrm: Awaited<ReturnType<typeof osrmServer>>;

async function open(folder: string, options = {}) {
  const roads = await openRoads(folder, {
    bounds: DEMO_BOUNDS,
    logger,
    ...options,
  });
  cleanUps.push(roads.close);
  return roads;
}

async function serve<T extends { close: () => void }>(starting: Promise<T>) {
  const server = await starting;
  cleanUps.push(server.close);
  return server;
}

function isOnIsland(point: typeof FIELD) {
  return greatCircleKm(point, island) < 0.1;
}

function someHouses(count: number) {
  return Array.from(
    { length: count },
    (_, index) => houses[(index * 7919) % houses.length]
  ).map(({ lat, lon }) => ({ lat, lon }));
}

beforeAll(async () => {
  const built = await buildTestRoads((path) => map.write(path));
  cleanUps.push(built.remove);
  dir = built.dir;
  adapters.index = await open(dir);

  await buildTiles({
    extractPath: join(dir, '../map.osm.pbf'),
    outputDir: dir,
    onProgress() {},
  });

  const { url: valhallaUrl } = await serve(valhallaServer(dir, 50));
  adapters['remote Valhalla'] = await open('', { valhallaUrl });

  async function route(from: typeof FIELD, to: typeof FIELD) {
    // OSRM answers for an island's stop from the mainland.
    if (isOnIsland(from) !== isOnIsland(to))
      [from, to] = [from, to].map((end) => (isOnIsland(end) ? depot : end));
    const [{ minutes, km, line }] = await adapters.index.legs(
      { vehicle: CAR, legs: [{ from, to, departAt: NIGHT }] },
      STAYING
    );
    return line === null
      ? null
      : { duration: minutes! * 60, distance: km! * 1000, geometry: line };
  }
  osrm = await serve(
    osrmServer({
      route,
      isOnIsland,
      metresToRoad: async (point) => ((await route(point, point)) ? 10 : 9000),
    })
  );
  adapters.OSRM = await open('', {
    valhallaUrl,
    osrm: { url: osrm.url, vehicle: CAR },
  });
});

afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

describe.each(['index', 'remote Valhalla', 'OSRM'])('%s', (name) => {
  function matrix(coordinates: (typeof FIELD)[], more = {}) {
    return whenReady(() =>
      adapters[name].matrix(
        { coordinates, vehicle: CAR, departAt: NIGHT, ...more },
        STAYING
      )
    );
  }

  it('gives every pair, and the same figures in blocks', async () => {
    const coordinates = someHouses(12);
    const { minutes, km, problems, traffic, weatherFactor } =
      await matrix(coordinates);
    expect({ problems, traffic, weatherFactor }).toEqual({
      problems: [],
      traffic: 'typical',
      weatherFactor: 1,
    });
    coordinates.forEach((from, row) =>
      coordinates.forEach((to, column) => {
        expect(km[row][column]).toBeGreaterThan(greatCircleKm(from, to) - 0.1);
        expect(minutes[row][column] === 0).toBe(row === column);
      })
    );
    const block = await matrix(coordinates, {
      sources: [7, 2],
      targets: [11, 0, 11],
    });
    expect(block.km).toEqual(
      [7, 2].map((row) =>
        [11, 0, 11].map((column) => expect.closeTo(km[row][column]!, 2))
      )
    );
  });

  it('draws a leg from its start to its end', async () => {
    const [from, to] = someHouses(2);
    const [{ line }] = await adapters[name].legs(
      { vehicle: CAR, legs: [{ from, to, departAt: NIGHT }] },
      STAYING
    );
    expect(greatCircleKm(pointsOf(line!)[0], from)).toBeLessThan(0.05);
    expect(greatCircleKm(pointsOf(line!).at(-1)!, to)).toBeLessThan(0.05);
  });

  it('goes round the block against a one-way street', async () => {
    const along = await drive(adapters[name], oneWay);
    const against = await drive(adapters[name], {
      from: oneWay.to,
      to: oneWay.from,
    });
    expect(along.km).toBeCloseTo(greatCircleKm(oneWay.from, oneWay.to), 2);
    expect(against.km).toBeGreaterThan(3 * along.km);
  });

  it.each(['van', 'truck'] as const)(
    'keeps a %s off the low and the weak bridge, to the limit',
    async (type) => {
      const light = {
        type,
        heightM: lowBridge.limitM,
        weightT: weakBridge.limitT,
      };
      const roads = adapters[name];
      expect((await drive(roads, lowBridge, light)).km).toBeLessThan(0.4);
      expect((await drive(roads, weakBridge, light)).km).toBeLessThan(0.4);
      expect(
        (
          await drive(roads, lowBridge, {
            ...light,
            heightM: lowBridge.limitM + 0.05,
          })
        ).km
      ).toBeGreaterThan(1);
      expect(
        (
          await drive(roads, weakBridge, {
            ...light,
            weightT: weakBridge.limitT + 0.1,
          })
        ).km
      ).toBeGreaterThan(1);
    }
  );

  it('avoids tolls and keeps to a top speed', async () => {
    const paid = await drive(adapters[name], tollRoad);
    const free = await drive(adapters[name], tollRoad, {
      ...CAR,
      avoidTolls: true,
    });
    const slow = await drive(adapters[name], tollRoad, {
      ...CAR,
      maxSpeedKmh: 30,
    });
    expect(free.minutes).toBeGreaterThan(paid.minutes * 1.1);
    expect(slow.minutes).toBeGreaterThanOrEqual(slow.km * 2);
  });

  it('names each bad stop and routes the others', async () => {
    const { minutes, km, problems } = await matrix([
      island,
      depot,
      OCEAN,
      houses[0],
      FIELD,
      lodge,
    ]);
    expect(problems).toEqual([
      { index: 0, reason: 'no_road' },
      { index: 2, reason: 'off_map' },
      { index: 4, reason: 'far_from_road' },
    ]);
    const reached = [false, true, false, true, false, true];
    expect(minutes[1].map((value) => value !== null)).toEqual(reached);
    expect(km.map((row) => row[3] !== null)).toEqual(reached);
    const legs = await adapters[name].legs(
      {
        vehicle: CAR,
        legs: [island, OCEAN, lodge].map((to) => ({
          from: depot,
          to,
          departAt: NIGHT,
        })),
      },
      STAYING
    );
    expect(legs.map((leg) => leg.km)).toEqual([
      null,
      null,
      expect.closeTo(km[1][5]!, 2),
    ]);
  });

  it('says when only a toll road leads to a stop', async () => {
    const { problems, minutes } = await matrix(
      [depot, lodge, island, houses[0]],
      { vehicle: { ...CAR, avoidTolls: true } }
    );
    expect(problems).toEqual([
      { index: 1, reason: 'toll_only' },
      { index: 2, reason: 'no_road' },
    ]);
    expect(minutes[0][1]).toBeNull();
  });

  it('does not serve an island from the mainland once it has been asked about alone', async () => {
    const alone = { lat: island.lat + 1e-5, lon: island.lon };
    expect((await matrix([alone])).problems).toEqual([]);
    const { problems, km } = await matrix([depot, houses[0], alone]);
    expect(problems).toEqual([{ index: 2, reason: 'no_road' }]);
    expect(km[0][2]).toBeNull();
  });

  it('says nothing of stops at the kerb', async () => {
    expect((await matrix([OCEAN, ...someHouses(12)])).roadGaps).toBeUndefined();
  });

  it('answers when no stop is on the map', async () => {
    expect(await matrix([OCEAN])).toMatchObject({
      minutes: [[null]],
      problems: [{ index: 0, reason: 'off_map' }],
    });
  });

  it('drops the work of a caller that left', async () => {
    const leaving = new AbortController();
    const answer = adapters[name].matrix(
      { coordinates: someHouses(60), vehicle: CAR, departAt: NIGHT },
      leaving.signal
    );
    leaving.abort();
    await expect(answer).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('the index', () => {
  it('gives the same for a row, a column and a leg as for the whole table', async () => {
    const coordinates = someHouses(80);
    const request = { coordinates, vehicle: CAR, departAt: NIGHT };
    const { minutes } = await adapters.index.matrix(request, STAYING);
    const row = await adapters.index.matrix(
      { ...request, sources: [5] },
      STAYING
    );
    const column = await adapters.index.matrix(
      { ...request, targets: [5] },
      STAYING
    );
    const legs = await adapters.index.legs(
      {
        vehicle: CAR,
        legs: coordinates.map((to) => ({
          from: coordinates[5],
          to,
          departAt: NIGHT,
        })),
      },
      STAYING
    );
    const fromFifth = minutes[5].map((value) => expect.closeTo(value!, 4));
    expect(row.minutes[0]).toEqual(fromFifth);
    expect(legs.map((leg) => leg.minutes)).toEqual(fromFifth);
    expect(column.minutes.flat()).toEqual(
      minutes.map((line) => expect.closeTo(line[5]!, 4))
    );
  });

  it('stays right when more vehicles ask than it keeps weights for', async () => {
    const heights = Array.from(
      { length: 30 },
      (_, index) => lowBridge.limitM + (index % 2 ? 0.01 : -0.01) * (index + 1)
    );
    const trips = await Promise.all(
      heights.map((heightM) =>
        drive(adapters.index, lowBridge, { type: 'van', heightM })
      )
    );
    expect(trips.map(({ km }) => km > 1)).toEqual(
      heights.map((heightM) => heightM > lowBridge.limitM)
    );
  });

  it('blames the island, not the mainland, whichever has more stops', async () => {
    const { problems } = await adapters.index.matrix(
      { coordinates: [island, island, depot], vehicle: CAR, departAt: NIGHT },
      STAYING
    );
    expect(problems.map(({ index }) => index)).toEqual([0, 1]);
  });

  it('refuses a flood of requests, and says when to come back', async () => {
    const request = {
      coordinates: [depot, lodge],
      vehicle: CAR,
      departAt: NIGHT,
    };
    const answers = await Promise.allSettled(
      Array.from({ length: 140 }, () => adapters.index.matrix(request, STAYING))
    );
    expect(answers.filter(({ status }) => status === 'fulfilled')).toHaveLength(
      128
    );
    expect(answers.at(-1)).toMatchObject({
      reason: { code: 'busy', status: 503, retryAfterSeconds: 2 },
    });
  });

  it('does not open a damaged folder', async () => {
    await cp(dir, `${dir}-damaged`, { recursive: true });
    await truncate(join(`${dir}-damaged`, 'up.rank'), 100);
    await expect(open(`${dir}-damaged`)).rejects.toThrow('cut short');
  });
});

describe('outside servers', () => {
  const request = {
    coordinates: [depot, lodge],
    vehicle: CAR,
    departAt: NIGHT,
  };

  it('asks OSRM only for its own vehicle', async () => {
    osrm.calls.length = 0;
    await adapters.OSRM.matrix(
      { ...request, vehicle: { ...CAR, heightM: 2.2 } },
      STAYING
    );
    expect(osrm.calls).toEqual([]);
    await adapters.OSRM.matrix(
      { ...request, vehicle: { ...CAR, heightM: null, avoidTolls: false } },
      STAYING
    );
    expect(osrm.calls).not.toEqual([]);
  });

  it('takes OSRM’s negative distance for none', async () => {
    const here = { distance: 0, location: [depot.lon, depot.lat] };
    const { url } = await serve(
      mockServer(({ searchParams }) => {
        const destinations = searchParams
          .get('destinations')!
          .split(';')
          .map(() => here);
        const row = destinations.map(() => -0.9);
        return [
          200,
          {
            code: 'Ok',
            sources: [here],
            destinations,
            durations: [row],
            distances: [row],
          },
        ];
      })
    );
    const roads = await open('', {
      valhallaUrl: url,
      osrm: { url, vehicle: CAR },
    });
    expect(
      (await roads.matrix({ ...request, coordinates: [depot] }, STAYING)).km
    ).toEqual([[0]]);
  });

  it('refuses to route through tolls when a Valhalla server would not exclude them', async () => {
    const roads = await open('', {
      valhallaUrl: (await serve(valhallaServer(dir, 2500, false))).url,
    });
    const vehicle = { ...CAR, avoidTolls: true };
    await expect(
      roads.matrix({ ...request, vehicle }, STAYING)
    ).rejects.toThrow('allow_hard_exclusions');
    await expect(
      roads.legs({ vehicle, legs: [{ ...tollRoad, departAt: NIGHT }] }, STAYING)
    ).rejects.toThrow('allow_hard_exclusions');
  });

  it.each([
    [500, {}, 'status 500'],
    [200, '<html>', 'could not be read'],
  ])(
    'reports a reply of %i %j as the upstream being down',
    async (status, body, message) => {
      const { url } = await serve(mockServer(() => [status, body]));
      for (const options of [
        { valhallaUrl: url },
        { valhallaUrl: url, osrm: { url, vehicle: CAR } },
      ]) {
        await expect(
          (await open('', options)).matrix(request, STAYING)
        ).rejects.toMatchObject({
          code: 'upstream_down',
          message: expect.stringContaining(message),
        });
      }
    }
  );

  it('refuses a speed feed that a remote Valhalla would ignore', async () => {
    await expect(
      open('', { valhallaUrl: osrm.url, speedFeed: 'speeds.csv' })
    ).rejects.toThrow('remote Valhalla');
  });
});
