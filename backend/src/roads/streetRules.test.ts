import { fromUserUnits } from '@route-optimizer/core/model';
import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  it,
  vi,
} from 'vitest';
import {
  writeExtract,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
} from '../common';
import type { Vehicle } from '../generated';
import { openRoads, type Roads } from './openRoads';
import { mockServer } from './testing/mockServer';
import {
  buildTestRoads,
  CAR,
  DEMO_BOUNDS,
  drive,
  NIGHT,
  STAYING,
  type BuiltRoads,
} from './testing/testRoads';
import { SpeedFeed } from './traffic/SpeedFeed';

// A grid of 300 m blocks, with a way for each block and a few spurs off its east side.
const SIDE = 14;
const BLOCK_KM = 0.3;

function at(column: number, row: number) {
  return {
    lat: 42.3 + (row * BLOCK_KM) / 111.08,
    lon: -93.3 + (column * BLOCK_KM) / 82.45,
  };
}

function nodeId(column: number, row: number) {
  return 1 + row * 20 + column;
}

function wayId(column: number, row: number, heading: 'east' | 'north') {
  return 2 * nodeId(column, row) + (heading === 'east' ? 0 : 1);
}

function restriction(
  id: number,
  kind: string,
  from: number,
  via: OsmRelation['members'],
  to: number
): OsmRelation {
  return {
    id,
    tags: { type: 'restriction', restriction: kind },
    members: [
      { type: 'way', ref: from, role: 'from' },
      ...via,
      { type: 'way', ref: to, role: 'to' },
    ],
  };
}

function writeGrid(path: string) {
  const special: Record<number, OsmTags> = {
    [wayId(2, 9, 'east')]: { hgv: 'no' },
    [wayId(2, 12, 'east')]: { 'hgv:conditional': 'no @ (22:00-06:00)' },
    [wayId(8, 12, 'east')]: { 'hgv:conditional': 'no @ (Sa 08:00-18:00)' },
    [wayId(11, 8, 'east')]: {
      'motor_vehicle:conditional': 'no @ (Nov 15-Mar 10)',
    },
    [wayId(2, 7, 'east')]: {
      'motor_vehicle:conditional': 'yes @ (06:00-11:00)',
    },
    [wayId(5, 8, 'east')]: {
      maxweight: '3.5',
      'maxweight:conditional': 'none @ destination',
    },
    [wayId(4, 3, 'east')]: { maxheight: `13'6"`, maxweight: '26000 lbs' },
    [wayId(11, 5, 'east')]: { 'toll:hgv': 'yes' },
    [wayId(8, 1, 'east')]: { 'maxweightrating:hgv': '7.5' },
    [wayId(11, 3, 'east')]: { 'maxweight:conditional': '7.5 @ (22:00-06:00)' },
    [wayId(SIDE, 6, 'east')]: {
      'vehicle:conditional': 'no @ 22:00-24:00; no @ 00:00-06:00',
    },
    [wayId(5, 11, 'east')]: { maxwidth: '2.2' },
    [wayId(SIDE - 1, 2, 'east')]: { maxheight: '3' },
    [wayId(SIDE - 1, 6, 'east')]: {
      maxweight: '3.5',
      'maxweight:conditional': 'none @ destination',
    },
  };
  const nodes = [];
  const ways: OsmWay[] = [];
  for (let row = 0; row < SIDE; row++) {
    const columns = row === 2 || row === 6 ? SIDE + 3 : SIDE;
    for (let column = 0; column < columns; column++) {
      const id = nodeId(column, row);
      nodes.push({
        id,
        ...at(column, row),
        tags: id === nodeId(10, 10) ? { barrier: 'bollard' } : {},
      });
      const tags = { highway: 'tertiary', maxspeed: '50' };
      const east = wayId(column, row, 'east');
      if (column < columns - 1)
        ways.push({
          id: east,
          refs: [id, id + 1],
          tags: { ...tags, name: `Row ${row}`, ...special[east] },
        });
      if (row < SIDE - 1 && column < SIDE)
        ways.push({
          id: east + 1,
          refs: [id, id + 20],
          tags: { ...tags, name: `Column ${column}` },
        });
    }
  }
  // A street south of the grid that joins nothing.
  nodes.push(
    ...[3, 4].map((column) => ({
      id: 900 + column,
      ...at(column, -1),
      tags: {},
    }))
  );
  ways.push({ id: 900, refs: [903, 904], tags: { highway: 'residential' } });
  const relations = [
    restriction(
      1,
      'no_left_turn',
      wayId(1, 2, 'east'),
      [{ type: 'node', ref: nodeId(2, 2), role: 'via' }],
      wayId(2, 2, 'north')
    ),
    restriction(
      2,
      'no_straight_on',
      wayId(5, 5, 'east'),
      [6, 7].map((column) => ({
        type: 'way',
        ref: wayId(column, 5, 'east'),
        role: 'via',
      })),
      wayId(8, 5, 'east')
    ),
  ];
  relations.push({
    ...restriction(
      3,
      '',
      wayId(9, 7, 'east'),
      [{ type: 'node', ref: nodeId(10, 7), role: 'via' }],
      wayId(10, 7, 'north')
    ),
    tags: {
      type: 'restriction',
      'restriction:conditional': 'no_left_turn @ (Mo-Fr 07:00-09:00)',
    },
  });
  return writeExtract(path, { nodes, ways, relations });
}

const warn = vi.fn();
const poll = vi.spyOn(SpeedFeed.prototype, 'poll');
const options = { bounds: DEMO_BOUNDS, logger: { info() {}, warn } };
let built: BuiltRoads;
let roads: Roads;
let feed: Awaited<ReturnType<typeof mockServer>>;
let feedText = '';

beforeAll(async () => {
  built = await buildTestRoads(writeGrid);
  feed = await mockServer(() => [200, feedText]);
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'Date'],
    now: Date.parse(NIGHT),
  });
  roads = await openRoads(built.dir, { ...options, speedFeed: feed.url });
});

afterAll(async () => {
  vi.useRealTimers();
  await roads.close();
  feed.close();
  await built.remove();
});

async function blocks(
  from: [number, number],
  to: [number, number],
  vehicle = CAR,
  departAt = NIGHT
) {
  const { km } = await drive(
    roads,
    { from: at(...from), to: at(...to) },
    vehicle,
    departAt
  );
  return Math.round((10 * km) / BLOCK_KM) / 10;
}

describe('street rules', () => {
  it('drives either way within one block, and not at all to the same door', async () => {
    expect(await blocks([3.2, 0], [3.7, 0])).toBe(0.5);
    expect(await blocks([3.7, 0], [3.2, 0])).toBe(0.5);
    expect(await drive(roads, { from: at(3.2, 0), to: at(3.2, 0) })).toEqual({
      km: 0,
      minutes: 0,
    });
  });

  it('obeys a forbidden turn, in its own direction only', async () => {
    expect(await blocks([1.5, 2], [2, 2.5])).toBe(3);
    expect(await blocks([2, 2.5], [1.5, 2])).toBe(1);
  });

  it('obeys a restriction over several streets, and allows each part of it', async () => {
    expect(await blocks([5.5, 5], [8.5, 5])).toBeGreaterThanOrEqual(5);
    expect(await blocks([5.5, 5], [7.5, 5])).toBe(2);
    expect(await blocks([6.5, 5], [8.5, 5])).toBe(2);
  });

  it('does not pass a bollard', async () => {
    expect(await blocks([9.5, 10], [10.5, 10])).toBe(5);
  });

  it('keeps a truck off streets that ban it or are too narrow', async () => {
    expect(await blocks([1.5, 9], [3.5, 9], { type: 'van' })).toBe(2);
    expect(await blocks([1.5, 9], [3.5, 9], { type: 'truck' })).toBe(4);
    expect(await blocks([4.5, 11], [6.5, 11], { type: 'truck' })).toBe(4);
  });

  it('keeps a heavy goods vehicle off a street with a limit for its kind', async () => {
    const past = (vehicle: Vehicle) => blocks([7.5, 1], [9.5, 1], vehicle);
    expect(await past({ type: 'truck', weightT: 7.5 })).toBe(2);
    expect(await past({ type: 'truck', weightT: 7.6 })).toBe(4);
    expect(await past({ type: 'van', weightT: 7.6 })).toBe(4);
    expect(await past({ type: 'car', weightT: 7.6 })).toBe(2);
  });

  it('lets a truck pass that is exactly at a limit in feet and pounds, and no larger one', async () => {
    const past = (feet: number, pounds: number) =>
      blocks([3.5, 3], [5.5, 3], {
        type: 'truck',
        heightM: fromUserUnits(feet, 'height', 'mi'),
        weightT: fromUserUnits(pounds, 'weight', 'mi'),
      });
    expect(await past(13.5, 26_000)).toBe(2);
    expect(await past(13.6, 26_000)).toBe(4);
    expect(await past(13.5, 26_100)).toBe(4);
  });

  it('avoids a toll for trucks only in a truck that avoids tolls', async () => {
    const past = (vehicle: Vehicle) => blocks([10.5, 5], [12.5, 5], vehicle);
    expect(await past({ type: 'truck', avoidTolls: true })).toBe(4);
    expect(await past({ type: 'truck' })).toBe(2);
    expect(await past({ type: 'van', avoidTolls: true })).toBe(2);
  });

  it('names a stop behind a low bridge as cut off for a tall vehicle alone', async () => {
    const request = {
      coordinates: [at(0, 0), at(SIDE + 1, 2)],
      departAt: NIGHT,
    };
    expect(
      (await roads.matrix({ ...request, vehicle: CAR }, STAYING)).problems
    ).toEqual([]);
    expect(
      (await roads.matrix({ ...request, vehicle: { type: 'truck' } }, STAYING))
        .problems
    ).toEqual([
      {
        index: 1,
        reason: 'cut_off',
        limit: { kind: 'height', value: 3, street: 'Row 2' },
      },
    ]);
  });

  it('tells how far off the road is that serves a stop in a field, or on a street that joins no other', async () => {
    const { roadGaps, problems, km } = await roads.matrix(
      {
        coordinates: [at(0.5, -0.3), at(3.5, -1), at(6.5, -2), at(9.5, -4)],
        vehicle: CAR,
        departAt: NIGHT,
      },
      STAYING
    );
    expect(roadGaps).toEqual([
      { index: 1, metres: 300 },
      { index: 2, metres: 600 },
    ]);
    expect(problems).toEqual([{ index: 3, reason: 'far_from_road' }]);
    expect(km[0][1]).toBeCloseTo(4 * BLOCK_KM, 2);
  });

  it('delivers beyond a weight limit that exempts deliveries', async () => {
    expect(
      await blocks([SIDE - 1.5, 6], [SIDE + 1, 6], { type: 'truck' })
    ).toBe(2.5);
    expect(await blocks([4.5, 8], [6.5, 8], { type: 'truck' })).toBe(4);
  });
});

describe('bans at certain hours', () => {
  it.each([
    ['a night ban', 2, 12, 'truck', '03-02T06:00', 2],
    ['a night ban', 2, 12, 'truck', '03-02T21:50', 2],
    ['a night ban', 2, 12, 'truck', '03-02T22:00', 4],
    ['a night ban', 2, 12, 'truck', '03-02T05:59', 4],
    ['a night ban on trucks', 2, 12, 'van', '03-02T23:00', 2],
    ['a Saturday ban', 8, 12, 'truck', '03-05T12:00', 2],
    ['a Saturday ban', 8, 12, 'truck', '03-06T07:00', 2],
    ['a Saturday ban', 8, 12, 'truck', '03-06T08:00', 4],
    ['a Saturday ban', 8, 12, 'truck', '03-07T12:00', 2],
    ['a winter closure', 11, 8, 'car', '03-10T12:00', 4],
    ['a winter closure', 11, 8, 'car', '03-11T12:00', 2],
    ['a winter closure', 11, 8, 'car', '11-15T12:00', 4],
    ['a weight limit at night', 11, 3, 'truck', '03-02T12:00', 2],
    ['a weight limit at night', 11, 3, 'truck', '03-02T23:00', 4],
    ['a weight limit at night', 11, 3, 'van', '03-02T23:00', 2],
    ['a street open in the morning', 2, 7, 'van', '03-02T08:00', 2],
    ['a street open in the morning', 2, 7, 'van', '03-02T12:00', 4],
  ] as const)(
    'past %s at %i,%i a %s leaving %s drives %i blocks',
    async (_, column, row, type, time, expected) => {
      expect(
        await blocks(
          [column - 0.5, row],
          [column + 1.5, row],
          { type },
          `2027-${time}:00-06:00`
        )
      ).toBe(expected);
    }
  );

  it('goes round a turn that is forbidden in the rush hour', async () => {
    const rush = '2027-03-02T08:00:00-06:00';
    expect(await blocks([9.5, 7], [10, 7.5], CAR, rush)).toBe(3);
    expect(await blocks([10, 7.5], [9.5, 7], CAR, rush)).toBe(1);
    expect(await blocks([9.5, 7], [10, 7.5])).toBe(1);
  });

  it('still serves a stop on such a street, by the shortest way in', async () => {
    expect(await blocks([1.5, 12], [2.3, 12], { type: 'truck' })).toBe(0.8);
  });

  it('tells when a stop on or behind such a street is shut in, and for whom', async () => {
    async function closuresFor(type: Vehicle['type']) {
      const { closures = [] } = await roads.matrix(
        {
          coordinates: [at(0, 0), at(2.5, 12), at(SIDE + 1.5, 6), at(11.5, 8)],
          vehicle: { type },
          departAt: '2027-11-12T08:00:00-06:00',
        },
        STAYING
      );
      return [0, 1, 2, 3].map((stop) =>
        closures.filter(({ index }) => index === stop)
      );
    }
    const night = { from: '2027-11-12T22:00', until: '2027-11-13T06:00' };
    const [open, on, behind, wintry] = await closuresFor('truck');
    expect(open).toEqual([]);
    expect(on).toHaveLength(14);
    expect(on[0]).toEqual({ index: 1, ...night });
    expect(behind[0]).toEqual({ index: 2, ...night });
    expect(wintry).toEqual([{ index: 3, from: '2027-11-15T00:00' }]);
    expect((await closuresFor('van'))[1]).toEqual([]);
  });

  it('routes each leg of a call by its own hour', async () => {
    const legs = await roads.legs(
      {
        vehicle: { type: 'truck' },
        legs: ['12', '23', '13'].map((hour) => ({
          from: at(1.5, 12),
          to: at(3.5, 12),
          departAt: `2027-03-02T${hour}:00:00-06:00`,
        })),
      },
      STAYING
    );
    expect(legs.map(({ km }) => Math.round(km! / BLOCK_KM))).toEqual([2, 4, 2]);
  });
});

describe('typical traffic', () => {
  const trip = { from: at(0, 0.5), to: at(9, 3.5) };

  it('makes Tuesday at 08:00 local over 10% slower than 03:00, as hourlyFactors foretells', async () => {
    const night = await drive(roads, trip);
    const rush = await drive(roads, trip, CAR, '2027-03-02T14:00:00Z');
    const { hourlyFactors } = await roads.matrix(
      {
        coordinates: [trip.from, trip.to],
        sources: [0],
        targets: [1],
        vehicle: CAR,
        departAt: NIGHT,
      },
      STAYING
    );
    expect(rush.minutes).toBeGreaterThan(night.minutes * 1.1);
    expect(hourlyFactors[0]).toBe(1);
    expect(night.minutes * hourlyFactors[5]).toBeCloseTo(rush.minutes, 0);
  });
});

describe('the speed feed', () => {
  const trip = { from: at(3.5, 0), to: at(5.5, 0) };
  const matrixRequest = {
    coordinates: [trip.from, trip.to],
    vehicle: CAR,
    departAt: NIGHT,
  };

  function row(
    from: [number, number],
    to: [number, number],
    kmh: number | string
  ) {
    return [
      ...Object.values(at(...from)),
      ...Object.values(at(...to)),
      kmh,
      new Date().toISOString(),
    ].join();
  }

  /** Lets the next poll read this text. */
  async function publish(text: string) {
    feedText = text;
    vi.advanceTimersByTime(20_000);
    await poll.mock.results.at(-1)!.value;
  }

  function report(...rows: string[]) {
    return publish(
      ['from_lat,from_lon,to_lat,to_lon,speed_kmh,observed_at', ...rows].join(
        '\n'
      )
    );
  }

  afterEach(async () => {
    await report();
    vi.setSystemTime(NIGHT);
  });

  it('slows the reported stretch to the reported speed, in that direction', async () => {
    const before = await drive(roads, trip);
    await report(row([4, 0], [5, 0], 25));
    const slowed = await drive(roads, trip);
    await report(row([4, 0], [5, 0], 20));
    expect((await drive(roads, trip)).minutes - slowed.minutes).toBeCloseTo(
      (60 * BLOCK_KM) / 20 - (60 * BLOCK_KM) / 25,
      2
    );
    expect(
      (await drive(roads, { from: trip.to, to: trip.from })).minutes
    ).toBeCloseTo(before.minutes, 2);
    expect((await roads.matrix(matrixRequest, STAYING)).traffic).toBe('live');
  });

  it('does not add rush hour to a speed that was measured in it', async () => {
    const rush = '2027-03-02T08:00:00-06:00';
    vi.setSystemTime(rush);
    await report(row([4, 0], [5, 0], 18));
    const [near, far] = await Promise.all(
      [4.2, 4.9].map((column) =>
        drive(roads, { from: at(4.1, 0), to: at(column, 0) }, CAR, rush)
      )
    );
    expect(far.minutes - near.minutes).toBeCloseTo(0.7, 2);
  });

  it('goes round a jam for an hour, round a closure all day, and round neither next week', async () => {
    const departures = [
      NIGHT,
      '2027-03-02T09:00:00-06:00',
      '2027-03-09T03:00:00-06:00',
    ];
    await report(row([4, 0], [5, 0], 2));
    expect(
      await Promise.all(
        departures.map((departAt) => blocks([3.5, 0], [5.5, 0], CAR, departAt))
      )
    ).toEqual([4, 2, 2]);
    await report(row([4.4, 0], [4.6, 0], 0));
    expect(
      await Promise.all(
        departures.map((departAt) => blocks([3.5, 0], [5.5, 0], CAR, departAt))
      )
    ).toEqual([4, 4, 2]);
    expect(
      (
        await roads.matrix(
          { ...matrixRequest, departAt: departures[2] },
          STAYING
        )
      ).traffic
    ).toBe('typical');
  });

  it('ignores reports older than 15 minutes', async () => {
    await report(row([4, 0], [5, 0], 0));
    vi.setSystemTime(Date.now() + 15 * 60_000);
    expect(await blocks([3.5, 0], [5.5, 0])).toBe(2);
    expect(roads.sources().traffic).toBe('typical');
  });

  it('does not call traffic live for rows of another region', async () => {
    await report(row([500, 500], [501, 500], 5));
    expect(roads.sources().traffic).toBe('typical');
    expect(warn).toHaveBeenLastCalledWith(expect.stringContaining('outside'));
  });

  it('skips bad rows, and keeps the last good feed when the next is broken', async () => {
    warn.mockClear();
    await report(
      row([4, 0], [5, 0], 0),
      row([4, 1], [5, 1], ''),
      row([50, 50], [51, 50], 5)
    );
    await publish('<html>Bad gateway</html>');
    expect(await blocks([3.5, 0], [5.5, 0])).toBe(4);
    expect(warn.mock.calls.flat()).toEqual([
      expect.stringContaining('row 3'),
      expect.stringContaining('lacks the columns'),
    ]);
  });
});

describe('building', () => {
  it('explains an extract without a road to drive on', async () => {
    const nodes = [1, 2].map((id) => ({ id, ...at(id, 0), tags: {} }));
    const ways = [{ id: 1, refs: [1, 2], tags: { highway: 'footway' } }];
    await expect(
      buildTestRoads((path) => writeExtract(path, { nodes, ways }))
    ).rejects.toThrow('no road to drive on');
  });
});
