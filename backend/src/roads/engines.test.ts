import { truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { greatCircleKm } from '@route-optimizer/core/geo';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { drawDemoTown } from '../demo';
import type { MatrixRequest, Point, Vehicle } from '../generated';
import { cellOf, type Roads } from '.';
import { decodeTable, ENGINES, TestEngines } from './testing/testEngines';
import {
  buildTestRoads,
  CAR,
  drive,
  NIGHT,
  pointsOf,
  STAYING,
} from './testing/testRoads';

const { map, houses, landmarks } = drawDemoTown();
const { depot, oneWay, lowBridge, weakBridge, tollRoad, lodge, island } =
  landmarks;
const FIELD = { lat: 42.42, lon: -93.15 };
const OCEAN = { lat: 0, lon: 0 };
const engines = new TestEngines(map);

function someHouses(count: number) {
  return Array.from(
    { length: count },
    (_, index) => houses[(index * 7919) % houses.length]
  ).map(({ lat, lon }) => ({ lat, lon }));
}

afterAll(() => engines.close());

describe.each(ENGINES)('%s', (name) => {
  let roads: Roads;
  beforeAll(async () => {
    roads = await engines.roads(name);
  });

  async function matrix(
    coordinates: Point[],
    more: Partial<MatrixRequest> = {}
  ) {
    return (await engines.roads(name, more.vehicle)).matrix(
      { coordinates, vehicle: CAR, departAt: NIGHT, ...more },
      STAYING
    );
  }

  async function trip(ends: { from: Point; to: Point }, vehicle?: Vehicle) {
    return drive(await engines.roads(name, vehicle), ends, vehicle);
  }

  it.each(['car', 'truck'] as const)(
    'gives a %s the same for each pair of approaches in a cell and as a leg',
    async (type) => {
      const coordinates = [...someHouses(4), houses[1]];
      const { seconds } = decodeTable(
        (await matrix(coordinates, { vehicle: { type }, approaches: true }))
          .approaches
      );
      const stands = coordinates.flatMap((door) =>
        ([0, 1] as const).map((approach) => ({ door, approach }))
      );
      const legs = await (
        await engines.roads(name, { type })
      ).legs(
        {
          vehicle: { type },
          legs: stands.flatMap((from) =>
            stands.map((to) => ({
              from: from.door,
              to: to.door,
              fromApproach: from.approach,
              toApproach: to.approach,
              departAt: NIGHT,
            }))
          ),
        },
        STAYING
      );
      // Valhalla's matrix rounds to seconds.
      expect(legs.map((leg) => leg.seconds ?? Infinity)).toEqual(
        [...seconds].map((cell) => expect.closeTo(cell, -0.5))
      );
      const allowed = coordinates.map(
        (_, at) =>
          [0, 1].filter(
            (approach) => seconds[cellOf(at, at, 5, approach, approach)] === 0
          ).length
      );
      expect(Math.min(...allowed)).toBeGreaterThan(0);
      expect(Math.max(...allowed)).toBe(type === 'truck' ? 1 : 2);
    }
  );

  it('brings a truck to the side of the door, and names the turns on the way', async () => {
    const vehicle = { type: 'truck' } as const;
    const doors = houses.slice(0, 6);
    const legs = await (
      await engines.roads(name, vehicle)
    ).legs(
      {
        vehicle,
        legs: doors.map((to) => ({ from: depot, to, departAt: NIGHT })),
      },
      STAYING
    );
    legs.forEach(({ line, km, steps }, at) => {
      const [before, kerb] = pointsOf(line!).slice(-2);
      const { lat, lon } = doors[at];
      expect((kerb.lat - before.lat) * (lon - kerb.lon)).toBeGreaterThan(
        (kerb.lon - before.lon) * (lat - kerb.lat)
      );
      expect(steps.map(({ turn }) => turn).join()).toMatch(
        /^depart,.*(left|right).*,arrive$/
      );
      expect(doors[at].address).toContain(` ${steps.at(-2)?.street},`);
      expect(
        steps.reduce((sum, { metres }) => sum + metres / 1000, 0)
      ).toBeCloseTo(km!, 1);
    });
  });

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
    const [{ line }] = await roads.legs(
      { vehicle: CAR, legs: [{ from, to, departAt: NIGHT }] },
      STAYING
    );
    expect(greatCircleKm(pointsOf(line!)[0], from)).toBeLessThan(0.05);
    expect(greatCircleKm(pointsOf(line!).at(-1)!, to)).toBeLessThan(0.05);
  });

  it('goes round the block against a one-way street', async () => {
    const along = await trip(oneWay);
    const against = await trip({
      from: oneWay.to,
      to: oneWay.from,
    });
    expect(along.km).toBeCloseTo(greatCircleKm(oneWay.from, oneWay.to), 2);
    expect(against.km).toBeGreaterThan(3 * along.km);
  });

  // OSRM's data would have to be built again for each size.
  it.skipIf(name === 'OSRM').each(['van', 'truck'] as const)(
    'keeps a %s off the low and the weak bridge, to the limit',
    async (type) => {
      const light = {
        type,
        heightM: lowBridge.limitM,
        weightT: weakBridge.limitT,
      };
      expect((await trip(lowBridge, light)).km).toBeLessThan(0.4);
      expect((await trip(weakBridge, light)).km).toBeLessThan(0.4);
      expect(
        (
          await trip(lowBridge, {
            ...light,
            heightM: lowBridge.limitM + 0.05,
          })
        ).km
      ).toBeGreaterThan(1);
      expect(
        (
          await trip(weakBridge, {
            ...light,
            weightT: weakBridge.limitT + 0.1,
          })
        ).km
      ).toBeGreaterThan(1);
    }
  );

  it('avoids tolls and keeps to a top speed', async () => {
    const paid = await trip(tollRoad);
    const free = await trip(tollRoad, {
      ...CAR,
      avoidTolls: true,
    });
    const slow = await trip(tollRoad, {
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
    const legs = await roads.legs(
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
    const answer = roads.matrix(
      { coordinates: someHouses(60), vehicle: CAR, departAt: NIGHT },
      leaving.signal
    );
    leaving.abort();
    await expect(answer).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('the index', () => {
  let roads: Roads;
  beforeAll(async () => {
    roads = await engines.roads('embedded');
  });

  it('gives the same for a row, a column and a leg as for the whole table', async () => {
    const coordinates = someHouses(80);
    const request = { coordinates, vehicle: CAR, departAt: NIGHT };
    const { minutes } = await roads.matrix(request, STAYING);
    const row = await roads.matrix({ ...request, sources: [5] }, STAYING);
    const column = await roads.matrix({ ...request, targets: [5] }, STAYING);
    const legs = await roads.legs(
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
        drive(roads, lowBridge, { type: 'van', heightM })
      )
    );
    expect(trips.map(({ km }) => km > 1)).toEqual(
      heights.map((heightM) => heightM > lowBridge.limitM)
    );
  });

  it('blames the island, not the mainland, whichever has more stops', async () => {
    const { problems } = await roads.matrix(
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
      Array.from({ length: 140 }, () => roads.matrix(request, STAYING))
    );
    expect(answers.filter(({ status }) => status === 'fulfilled')).toHaveLength(
      128
    );
    expect(answers.at(-1)).toMatchObject({
      reason: { code: 'busy', status: 503, retryAfterSeconds: 2 },
    });
  });

  it('does not open a damaged folder', async () => {
    const { dir, remove } = await buildTestRoads((path) => map.write(path));
    onTestFinished(remove);
    await truncate(join(dir, 'up.rank'), 100);
    await expect(engines.open({}, dir)).rejects.toThrow('cut short');
  });
});
