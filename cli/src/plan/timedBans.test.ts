import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { RunningServer } from '@route-optimizer/backend';
import { writeExtract } from '@route-optimizer/backend/common';
import { startTestServer } from '@route-optimizer/backend/testing';
import { greatCircleKm } from '@route-optimizer/core/geo';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runCommand } from '../testing';
import { planCommand } from '.';

const NIGHT_BAN = { 'hgv:conditional': 'no @ (22:00-06:00)' };
const LINES = [0, 1, 2, 3, 4];
/** A town of 4 × 4 km and what lies round it. Places are kilometres east and north. */
const ROADS: [string, Record<string, string>?][] = [
  ...LINES.flatMap((line): [string][] => [
    [LINES.map((x) => `${x},${line}`).join(' ')],
    [LINES.map((y) => `${line},${y}`).join(' ')],
  ]),
  ['4,2 24,2 25,2 25,3 24,3 24,2', NIGHT_BAN],
  ['0,0 1,1', { 'oneway:conditional': 'yes @ (09:00-12:00)' }],
  ['2,2 3,3', { 'motor_vehicle:conditional': 'no @ (We 07:00-09:00)' }],
  ['2,0 2,-5'],
  ['2,-5 2,-6', { 'motor_vehicle:conditional': 'no @ (10:00-14:00)' }],
  ['2,-6 2,-9 3,-9 3,-10 2,-10 2,-9'],
  ['2,4 2,6', NIGHT_BAN],
  ['2,6 2,9 2,70'],
  ['2,70 3,70 3,9 2,9'],
  ['0,2 -1,2', { name: 'Mill Lane', maxheight: '3' }],
  ['-1,2 -3,2'],
];

const folder = mkdtempSync(join(tmpdir(), 'bans-'));
let server: RunningServer;

function pointAt(place: string) {
  const [x, y] = place.split(',').map(Number);
  return { lat: 50 + y / 111.2, lon: 9 + x / 71.5 };
}

function addressOf(place: string) {
  const { lat, lon } = pointAt(place);
  return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
}

function written(name: string, text: string) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

beforeAll(async () => {
  const places = [...new Set(ROADS.flatMap(([line]) => line.split(' ')))];
  const region = join(folder, 'bans.osm.pbf');
  await writeExtract(region, {
    nodes: places.map((place, at) => ({
      id: at + 1,
      ...pointAt(place),
      tags: {},
    })),
    ways: ROADS.map(([line, tags], at) => ({
      id: at + 1,
      refs: line.split(' ').map((place) => places.indexOf(place) + 1),
      tags: { highway: 'secondary', ...tags },
    })),
  });
  server = await startTestServer({ region });
}, 120_000);
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

/** Leaves on a Tuesday. A stop is its place, and then its hours, service minutes and weight. */
function run(
  vehicles: object[],
  start: string,
  time: string,
  stops: string[][]
) {
  const rows = stops.map(([place, ...cells]) =>
    [`"${addressOf(place)}"`, ...cells].join()
  );
  return runCommand(planCommand(), [
    written(
      'orders.csv',
      ['Address,Hours,Service minutes,Weight kg', ...rows].join('\n')
    ),
    ...['--server', server.url, '--start', addressOf(start)],
    ...['--depart', `2027-03-02T${time}`, '--json'],
    ...['--gpx', join(folder, 'track.gpx')],
    ...vehicles.flatMap((vehicle, at) => [
      '--vehicle',
      written(`${at}.json`, JSON.stringify(vehicle)),
    ]),
  ]);
}

/** One vehicle's plan, checked to be as long as its track. */
async function planned(
  vehicle: object,
  start: string,
  time: string,
  ...stops: string[][]
) {
  const { out, err } = await run([vehicle], start, time, stops);
  expect(out, err).not.toBe('');
  const plan = JSON.parse(out);
  const track = Array.from(
    readFileSync(join(folder, 'track.gpx'), 'utf8').matchAll(
      /<trkpt lat="(.*?)" lon="(.*?)"/g
    ),
    ([, lat, lon]) => ({ lat: +lat, lon: +lon })
  );
  const km = track
    .slice(1)
    .reduce((sum, point, at) => sum + greatCircleKm(track[at], point), 0);
  expect(km / plan.totalKm).toBeCloseTo(1, 2);
  const etas: string[] = plan.stops.map(({ eta }: { eta: string }) =>
    eta.slice(8, 16)
  );
  return { km, etas, err };
}

const TRUCK = { type: 'truck' };
const CAR = { type: 'car' };

test('a stop deep in a zone is reached after the ban and the drive in', async () => {
  const { etas, err } = await planned(TRUCK, '3.5,1.99', '04:00', ['23,1.99']);
  expect(etas[0]).toMatch(/02T06:[12]/);
  expect(err).toMatch(/Road closed, wait 04:0\d–06:00/);
});

test('a drive out that would end in the ban waits for the morning', async () => {
  const { etas } = await planned(
    TRUCK,
    '3.5,1.99',
    '21:20',
    ['23,1.99', '21:00-21:50', '10'],
    ['3.2,2.01', 'Wed 05:00-12:00']
  );
  expect(etas[0]).toMatch(/02T21:[34]/);
  expect(etas[1]).toMatch(/03T06:[23]/);
});

test('a vehicle that starts in a ban waits for its end', async () => {
  for (const stop of ['3.5,2.01', '5,2.01']) {
    const { etas } = await planned(TRUCK, '23,2.01', '04:00', [stop]);
    expect(etas[0]).toMatch(/02T06:[12]/);
  }
});

test('a ban between two open regions is waited out', async () => {
  const { etas } = await planned(TRUCK, '2.01,3.5', '04:00', ['2.01,8']);
  expect(etas[0]).toMatch(/02T06:0/);
});

test('a closed bridge does not hold up a round that stays behind it', async () => {
  const { etas, err } = await planned(CAR, '1.99,-7', '10:30', ['1.99,-8']);
  expect(etas[0]).toMatch(/02T10:3/);
  expect(err).toBe('');
});

test.each([
  ['08:00', '90', 2],
  ['09:10', '200', 0],
])(
  'a street that is one-way at some hours is entered as it is on arrival: from %s',
  async (time, service, wayRoundKm) => {
    const { km, err } = await planned(
      TRUCK,
      '1.4,1.01',
      time,
      ['1.2,1.01', '08:00-09:20', service],
      ['0.49,0.51', '09:30-14:00']
    );
    expect(km).toBeCloseTo(1.1 + wayRoundKm, 1);
    expect(err).toBe('');
  }
);

test('a leg after a night’s rest goes round the next morning’s ban', async () => {
  const hours = { kind: 'workday', dayStart: '08:00', dayEnd: '17:00' };
  const { km, etas } = await planned({ ...CAR, hours }, '1.8,1.99', '17:30', [
    '3.2,2.99',
  ]);
  expect(etas[0]).toMatch(/03T08:0/);
  expect(km).toBeCloseTo(2.4, 1);
});

test('a shop that is closed that day is named, and keeps no other stop waiting', async () => {
  const { etas, err } = await planned(
    CAR,
    '0.2,3.99',
    '08:00',
    ['0.6,3.99', 'Thu 09:00-17:00'],
    ['1.5,3.99', 'Mon-Fri 09:00-17:00'],
    ['2.5,3.99'],
    ['3.5,3.99', 'Fri 09:00-17:00']
  );
  expect(etas.map((eta) => eta.slice(0, 2))).toEqual(['02', '02', '04', '05']);
  expect(err).toMatch(/Row 2: .* is closed until Thu 4 Mar 09:00/);
});

test('a stop that is too heavy for the one vehicle that reaches it is named with the limit', async () => {
  const fleet = [{ type: 'van', capacity: { weightKg: 100 } }, TRUCK];
  const withLoad = (kg: string) =>
    run(fleet, '0.5,1.99', '08:00', [['-2.5,2', '', '', kg]]);
  expect(JSON.parse((await withLoad('50')).out).routes[0].stops).toHaveLength(
    1
  );
  expect((await withLoad('500')).err).toContain(
    '3.0 m height limit on Mill Lane'
  );
});
