import { greatCircleKm } from '@route-optimizer/core/geo';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MapDrawing, offsetBy } from '../../demo';
import { openRoads } from '../openRoads';
import {
  buildTestRoads,
  DEMO_BOUNDS,
  pointsOf,
  STAYING,
} from '../testing/testRoads';

const SIDE = 12;
const BLOCK = 200;
const VAN = { type: 'van' };
const TRUCK = { type: 'truck' };

// A grid of streets. Each case is a street that runs out from its edge, in metres.
describe.each([
  {
    country: 'Germany',
    origin: { lat: 50.5, lon: 9 },
    kerb: 1,
    zone: '+01:00',
  },
  { country: 'England', origin: { lat: 52.5, lon: -1.5 }, kerb: -1, zone: 'Z' },
  {
    country: 'Australia',
    origin: { lat: -27.5, lon: 152 },
    kerb: -1,
    zone: '+10:00',
  },
])('the kerb in $country', ({ origin, kerb, zone }) => {
  const at = (east, north) => offsetBy(origin, east, north);
  const depot = at(1000, 1100);
  const tuesday = `2027-03-02T08:00:00${zone}`;
  let built, roads;

  function draw(path) {
    const map = new MapDrawing();
    const ids = {};
    function way(tags, ...points) {
      map.way(
        points.map((point) => (ids[point] ??= map.node(at(...point)))),
        { highway: 'residential', ...tags }
      );
    }
    const steps = Array.from({ length: SIDE }, (_, step) => step * BLOCK);
    for (const line of steps) {
      way({ name: `Row ${line}` }, ...steps.map((east) => [east, line]));
      way({ name: `Column ${line}` }, ...steps.map((north) => [line, north]));
    }
    way({ name: 'Alder Close' }, [0, 0], [0, -400]);
    way({ name: 'Mill Lane' }, [400, 0], [400, -50]);
    way(
      { name: 'Mill Lane', maxheight: '3', tunnel: 'yes' },
      [400, -50],
      [400, -100]
    );
    way({ name: 'Mill Lane' }, [400, -100], [400, -600]);
    way(
      { name: 'Market', 'motor_vehicle:conditional': 'no @ (Th 06:00-14:00)' },
      [800, 0],
      [1000, 200]
    );
    way(
      { highway: 'motorway' },
      [1200, 0],
      [1200, -300],
      [1400, -300],
      [1400, 0]
    );
    way({ bridge: 'viaduct' }, [1600, 0], [1600, -300], [1800, 0]);
    for (const [north, zone] of [
      [400, { 'motor_vehicle:conditional': 'no @ (11:00-19:00)' }],
      [
        1400,
        {
          highway: 'pedestrian',
          'motor_vehicle:conditional': 'delivery @ (06:00-11:00)',
        },
      ],
    ]) {
      way({ name: 'West Street' }, [0, north], [-200, north]);
      way({ name: 'Precinct', ...zone }, [-200, north], [0, north + 200]);
    }
    way({ name: 'Lost Road' }, [2200, -200], [2200, -400]);
    return map.write(path);
  }

  beforeAll(async () => {
    built = await buildTestRoads(draw);
    roads = await openRoads(built.dir, {
      bounds: DEMO_BOUNDS,
      logger: console,
    });
  });
  afterAll(() => roads.close().then(built.remove));

  function matrix(vehicle, coordinates, departAt = tuesday) {
    return roads.matrix({ vehicle, coordinates, departAt }, STAYING);
  }

  async function leg(vehicle, from, to, more = {}) {
    const [routed] = await roads.legs(
      { vehicle, legs: [{ from, to, departAt: tuesday, ...more }] },
      STAYING
    );
    const points = pointsOf(routed.line);
    const drawnKm = points
      .slice(1)
      .reduce(
        (sum, point, index) => sum + greatCircleKm(points[index], point),
        0
      );
    expect(drawnKm / routed.km).toBeCloseTo(1, 2);
    const turnings = routed.steps.filter(({ turn }) => turn === 'u-turn');
    return { ...routed, points, turnings };
  }

  const metresApart = (a, b) => Math.round(1000 * greatCircleKm(a, b));

  it.each([VAN, TRUCK])(
    'draws a $type up to the door on the driving side',
    async (vehicle) => {
      for (const [east, north] of [
        [20, -200],
        [-20, -200],
        [20, -420],
        [-20, -420],
      ]) {
        const { points } = await leg(
          { ...vehicle, doorSide: 'always' },
          depot,
          at(east, north)
        );
        const northward = Math.sign(points.at(-1).lat - points.at(-2).lat);
        expect(northward * Math.sign(east)).toBe(kerb);
      }
    }
  );

  it('turns a van just past the door, and a truck at the end of the street', async () => {
    const door = at(20 * kerb, -200);
    for (const [vehicle, north] of [
      [{ ...VAN, doorSide: 'always' }, -210],
      [TRUCK, -400],
    ]) {
      const { turnings, minutes } = await leg(vehicle, depot, door);
      expect(turnings.map((step) => metresApart(step, at(0, north)))).toEqual([
        0,
      ]);
      expect((await matrix(vehicle, [depot, door])).minutes[0][1]).toBeCloseTo(
        minutes,
        3
      );
    }
  });

  it('turns a truck before a low tunnel only to serve a stop there', async () => {
    const round = await leg(TRUCK, at(350, -10 * kerb), at(300, 10 * kerb));
    expect(round.turnings).toEqual([]);
    const { turnings } = await leg(TRUCK, depot, at(400 + 10 * kerb, -30));
    expect(turnings.map((step) => metresApart(step, at(400, -50)))).toEqual([
      0,
    ]);
  });

  it('names the limit that bars a stop', async () => {
    const { problems } = await matrix(TRUCK, [
      depot,
      at(0, 100),
      at(410, -500),
    ]);
    const limit = {
      kind: 'height',
      value: 3,
      structure: 'tunnel',
      street: 'Mill Lane',
    };
    expect(problems).toEqual([{ index: 2, reason: 'cut_off', limit }]);
  });

  it.each([
    ['motorway', 1300],
    ['viaduct', 1600],
  ])('walks to a door beside a %s, and counts the time', async (_, east) => {
    const toDoor = await leg(VAN, depot, at(east, -305));
    const toKerb = await leg(VAN, depot, at(east, 0));
    expect(metresApart(toDoor.points.at(-1), at(east, 0))).toBe(0);
    expect(toDoor.steps.at(-2).turn).toBe('walk');
    expect(toDoor.seconds - toKerb.seconds).toBeGreaterThan(180);
  });

  it('drives slowly across a gap in the map', async () => {
    const { km, seconds } = await leg(VAN, at(2200, 0), at(2200, -300));
    expect(km).toBeCloseTo(0.3, 2);
    expect(seconds).toBeGreaterThan(100);
  });

  it('obeys a ban of the third day, in the line as in the minutes', async () => {
    const ends = [at(700, 0), at(1100, 200)];
    for (const [time, isOpen] of [
      ['02T08:00', true],
      ['04T08:00', false],
      ['04T14:00', true],
    ]) {
      const departAt = `2027-03-${time}:00${zone}`;
      const { steps, minutes } = await leg(VAN, ...ends, { departAt });
      expect(steps.some(({ street }) => street === 'Market')).toBe(isOpen);
      expect((await matrix(VAN, ends, departAt)).minutes[0][1]).toBeCloseTo(
        minutes,
        3
      );
    }
  });

  it('turns a truck before a street that is closed at that hour', async () => {
    const door = at(-100, 400 - 10 * kerb);
    const departAt = `2027-03-02T12:00:00${zone}`;
    const { turnings, bans } = await leg(TRUCK, depot, door, { departAt });
    expect(turnings.map((step) => metresApart(step, at(-200, 400)))).toEqual([
      0,
    ]);
    expect(bans).toBeUndefined();
  });

  it.each(['08:00', '12:00'])(
    'turns a truck at a precinct only when the table does: %s',
    async (time) => {
      const ends = [at(50, 1400 + 10 * kerb), at(50, 1400 - 10 * kerb)];
      const departAt = `2027-03-02T${time}:00${zone}`;
      const { km, turnings } = await leg(TRUCK, ...ends, { departAt });
      expect(turnings).toHaveLength(time === '08:00' ? 1 : 0);
      expect((await matrix(TRUCK, ends, departAt)).km[0][1]).toBeCloseTo(km, 3);
    }
  );

  it('lists the turns with their streets', async () => {
    const { steps } = await leg(VAN, at(0, -200), at(400, -300));
    expect(
      steps.map(({ turn, street, metres }) => [
        turn,
        street,
        Math.round(metres / 100),
      ])
    ).toEqual([
      ['depart', 'Alder Close', 2],
      ['right', 'Row 0', 4],
      ['right', 'Mill Lane', 3],
      ['arrive', 'Mill Lane', 0],
    ]);
  });
});
