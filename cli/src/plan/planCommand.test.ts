import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type RunningServer, startServer } from '@route-optimizer/backend';
import { startTestServer } from '@route-optimizer/backend/testing';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { connect } from '../api';
import { runCommand } from '../testing';
import { planCommand } from '.';

const folder = mkdtempSync(join(tmpdir(), 'plan-'));
let standIn: RunningServer;
beforeAll(async () => {
  standIn = await startServer({ standIn: true });
});
afterAll(async () => {
  await standIn.close();
  rmSync(folder, { recursive: true });
});

function run(file: string, ...args: string[]) {
  return runCommand(planCommand(), [
    file,
    '--server',
    standIn.url,
    '--depart',
    '2027-03-02T08:00',
    ...args,
  ]);
}

function orders(text: string) {
  const path = join(folder, 'orders.csv');
  writeFileSync(path, text);
  return path;
}

async function serving(status: number, body: string, headers = {}) {
  const server = createServer((_, response) =>
    response.writeHead(status, headers).end(body)
  );
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => void server.close());
  return {
    server,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  };
}

// A tenth of a degree north is 11.12 km, or 13 min 21 s at the stand-in's 50 km/h.
const START = ['--start', '52.5, 13.4'];
const TWO_STOPS =
  'ID,Address,Window end,Service minutes\nB,"52.7, 13.4",08:30,2\nA,"52.6, 13.4",08:20,10\nC,,,\n';

test('prints JSON of the visits in driving order, with local times', async () => {
  const { out, err } = await run(
    orders(TWO_STOPS),
    ...START,
    '--return',
    '--json'
  );
  expect(JSON.parse(out)).toEqual({
    totalKm: 44.478,
    driveMin: 53.383,
    serviceMin: 12,
    finishAt: '2027-03-02T09:05:23+01:00',
    stops: [
      {
        externalId: 'A',
        address: '52.6, 13.4',
        eta: '2027-03-02T08:13:21+01:00',
        late: false,
      },
      {
        externalId: 'B',
        address: '52.7, 13.4',
        eta: '2027-03-02T08:36:42+01:00',
        late: true,
      },
    ],
  });
  expect(err).toBe('Row 4: skipped, as it has no address.\n');
});

test('does not write the GPX over the orders', async () => {
  const file = orders(TWO_STOPS);
  const { err } = await run(file, ...START, '--gpx', file);
  expect(err).toContain('would overwrite the orders');
  expect(readFileSync(file, 'utf8')).toBe(TWO_STOPS);
});

test('prints a table by default', async () => {
  expect((await run(orders(TWO_STOPS), ...START)).out.split('\n')).toEqual([
    '#  ETA    Window    Timing      ID  Address',
    '1  08:13  by 08:20              A   52.6, 13.4',
    '2  08:36  by 08:30  6 min late  B   52.7, 13.4',
    '',
    '22.2 km, 27 min of driving and 12 min of service',
    'Finish at 08:38, with 1 of 2 late',
    'No traffic data',
    '',
  ]);
});

test('starts from the depot that the file marks', async () => {
  const { out } = await run(
    orders('Address,Depot\n"52.5, 13.4",yes\n"52.6, 13.4",\n'),
    '--json'
  );
  expect(JSON.parse(out).totalKm).toBe(11.12);
});

test.each([
  [
    'Address\n1 Oak Street\n2 Nowhere Lane\n',
    START,
    'Row 3: "2 Nowhere Lane" was not found.',
  ],
  [
    'Address\n1 Oak Street\n',
    ['--start', '3 Ambiguous Way'],
    'The start: "3 Ambiguous Way" is not a clear match. Did you mean',
  ],
  ['Address\n1 Oak Street\n', [], 'Give a start with --start'],
  [
    'Address\n"-33.9, 18.4"\n',
    [...START, '--return'],
    '-33.9, 18.4 is 9,620 km from the other stops',
  ],
  [
    `Address\n${'1 Oak Street\n'.repeat(203)}`,
    START,
    'has 203 stops, and a route holds at most 200',
  ],
  [
    TWO_STOPS,
    [...START, '--depart', '2027-02-30T08:00'],
    'such as 2027-03-02T08:00',
  ],
  [TWO_STOPS, [...START, '--vehicle', 'bus'], 'car, van, truck'],
])('refusal %# exits 1 with its cause', async (text, args, cause) => {
  expect(await run(orders(text), ...args)).toEqual({
    out: '',
    err: expect.stringContaining(cause),
    exitCode: 1,
  });
});

describe('a vehicle from a file', () => {
  const HEAVY =
    'ID,Address,Weight (kg)\nA,"52.6, 13.4",80\nB,"52.7, 13.4",70\n';
  const VAN = { type: 'van', capacity: { weightKg: 100 } };
  function vehicle(profile: object) {
    const path = join(folder, 'vehicle.json');
    writeFileSync(path, `\ufeff${JSON.stringify(profile)}`);
    return ['--vehicle', path];
  }

  test('reloads, and its GPX has the drive back', async () => {
    const gpx = join(folder, 'route.gpx');
    const options = [...vehicle({ ...VAN, reloadMin: 15 }), '--gpx', gpx];
    const { out } = await run(orders(HEAVY), ...START, ...options, '--json');
    expect(JSON.parse(out).stops).toMatchObject([
      { externalId: 'A', aboardKg: 0, trip: 1 },
      { externalId: 'B', aboardKg: 0, trip: 2 },
    ]);
    expect(
      readFileSync(gpx, 'utf8')
        .match(/<(wpt|trkseg)/g)
        ?.join('')
    ).toBe('<wpt<wpt<trkseg<trkseg<trkseg');
  });

  test('shares the stops when it is given more than once', async () => {
    const fleet = [VAN, VAN, VAN].flatMap(vehicle);
    const { out } = await run(orders(HEAVY), ...START, ...fleet, '--json');
    const counts = JSON.parse(out).routes.map(({ stops }) => stops.length);
    expect(counts.sort()).toEqual([0, 1, 1]);
  });

  test.each([
    [VAN, '2 vehicles like this one could do the day'],
    [{ type: 'truck', hieghtM: 4 }, 'hieghtM'],
    [{ type: 'truck', heightM: 40 }, 'heightM'],
    [{ type: 'van', capacity: { weightKg: -1 } }, 'weightKg'],
    [{ heightM: 3 }, 'type'],
  ])('%j is refused', async (profile, cause) => {
    expect(await run(orders(HEAVY), ...START, ...vehicle(profile))).toEqual({
      out: '',
      err: expect.stringContaining(cause),
      exitCode: 1,
    });
  });
});

test('names a server that is another program, or is gone', async () => {
  const { server, url } = await serving(200, '<html></html>');
  expect(
    (await run(orders(TWO_STOPS), ...START, '--server', url)).err
  ).toContain('is not a Route Optimizer server');
  await new Promise((resolve) => server.close(resolve));
  expect(
    (await run(orders(TWO_STOPS), ...START, '--server', url)).err
  ).toContain(`Needs connection: ${url} did not answer`);
});

test.each([
  ['busy', { kind: 'busy', retryAfterMs: 2000 }],
  ['upstream_down', { kind: 'server-error' }],
])('a 503 for %s is the fault %o', async (code, fault) => {
  const { url } = await serving(503, JSON.stringify({ code }), {
    'retry-after': '2',
  });
  const ports = connect(url);
  expect(await ports.geocodeBatch(['x'], null).catch(ports.faultOf)).toEqual(
    fault
  );
});

describe.skipIf(!process.env.SHARED_DIR)('in Baltimore', () => {
  const shared = (name: string) => join(process.env.SHARED_DIR!, 'osm', name);

  test('200 orders make a round trip with no address picked and no stop late', async () => {
    const server = await startTestServer({
      region: shared('baltimore-county.osm.pbf'),
    });
    onTestFinished(server.close);
    const start = readFileSync(
      shared('baltimore-200.start.txt'),
      'utf8'
    ).trim();
    const { out, err } = await run(
      shared('baltimore-200.csv'),
      '--server',
      server.url,
      '--start',
      start,
      '--return',
      '--json'
    );
    const stops: { externalId: string; late: boolean; roadGapM?: number }[] =
      JSON.parse(out).stops;
    // The extract's edge cuts these stops' streets off from all others.
    expect(stops.filter((stop) => stop.roadGapM)).toHaveLength(47);
    expect(err.match(/ m from the road\.$/gm)).toHaveLength(47);
    expect(err).toContain(
      'Row 3: "3702 Julian Court, Randallstown, MD 21133": 260 m from the road.'
    );
    expect(new Set(stops.map((stop) => stop.externalId)).size).toBe(200);
    expect(stops.filter((stop) => stop.late)).toEqual([]);
  });
});

test.skipIf(!process.env.SHARED_DIR)(
  'each shared round trip keeps to the street of its address',
  async () => {
    const shared = (name: string) =>
      join(process.env.SHARED_DIR!, 'cases', name);
    const server = await startTestServer({ region: shared('roads.osm.pbf') });
    onTestFinished(server.close);
    for (const trip of JSON.parse(
      readFileSync(shared('round-trips.json'), 'utf8')
    )) {
      const { out } = await run(
        orders(`Address\n"${trip.stops.join('"\n"')}"\n`),
        ...['--server', server.url, '--start', trip.start],
        ...['--vehicle', trip.vehicle, '--return', '--json']
      );
      const { totalKm } = JSON.parse(out);
      expect(totalKm, trip.what).toBeGreaterThan(trip.leastKm);
      expect(totalKm, trip.what).toBeLessThan(trip.mostKm ?? Infinity);
    }
  }
);
