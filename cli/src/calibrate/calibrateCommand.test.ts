import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { RunningServer } from '@route-optimizer/backend';
import { drawDemoTown } from '@route-optimizer/backend/demo';
import { startTestServer } from '@route-optimizer/backend/testing';
import { resolveLimits } from '@route-optimizer/core/model';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { connect } from '../api';
import { runCommand } from '../testing';
import { calibrateCommand } from '.';

const HEADER = 'departAt,fromLat,fromLon,toLat,toLon,km,minutes';
const folder = mkdtempSync(join(tmpdir(), 'calibrate-'));
const doors = drawDemoTown().houses.map(({ lat, lon }) => ({ lat, lon }));
const legs = Array.from({ length: 40 }, (_, at) => ({
  from: doors[13 * at],
  to: doors[900 + 7 * at],
  departAt: `2027-03-02T0${at % 2 ? 3 : 8}:10:00-06:00`,
}));
let server: RunningServer;
/** Trips that took 30% longer than the server says. */
let rows: string[];

function routed({ url }: RunningServer) {
  return connect(url).getLegs({
    vehicle: resolveLimits({ type: 'car' }),
    legs,
  });
}

function saved(name: string, text: string) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

function calibrate(lines: string[]) {
  const file = saved('trips.csv', lines.join('\n'));
  return runCommand(calibrateCommand(), [file, '--server', server.url]);
}

beforeAll(async () => {
  server = await startTestServer();
  rows = (await routed(server)).map(({ km, minutes }, at) => {
    const { from, to, departAt } = legs[at];
    return [
      departAt,
      from.lat,
      from.lon,
      to.lat,
      to.lon,
      km,
      1.3 * minutes!,
    ].join();
  });
});
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

test('prints a profile with which a server predicts the trips', async () => {
  const { out, err } = await calibrate([HEADER, ...rows]);
  expect(err).toMatch(
    /before: mean error 23\.1%.*\n.*after: +mean error 0\.\d%/
  );
  const fitted = await startTestServer({
    trafficProfile: saved('profile.json', out),
  });
  onTestFinished(() => fitted.close());
  expect((await routed(fitted)).map(({ minutes }) => minutes)).toEqual(
    rows.map((row) => expect.closeTo(Number(row.split(',')[6]), 1))
  );
});

test('reads the same from a titled sheet with semicolons and local times', async () => {
  const localRows = [HEADER, ...rows].map((row) =>
    row
      .replaceAll(',', ';')
      .replaceAll('.', ',')
      .replace(/T0(\d:10):00-06:00/, ' $1')
  );
  expect(await calibrate(['Trips in March', '', ...localRows])).toEqual(
    await calibrate([HEADER, ...rows])
  );
});

test('names each row that it skips', async () => {
  const { err, exitCode } = await calibrate([
    HEADER,
    rows[0].replace('2027-03-02', '2027-02-30'),
    rows[1].replace(/[^,]+$/, '-4'),
    '2027-03-02T08:00:00Z,1,1,2,2,150,90',
    ...rows,
  ]);
  expect(exitCode).toBe(0);
  expect(err).toMatch(
    /Row 2 .*departAt.*\nRow 3 .*minutes "-4".*\nRow 4 .*no road.*\n40 trips used, 3 skipped/
  );
});

test.each([
  [HEADER, 'Too few trips: 5 can be used'],
  [HEADER.replace('minutes', 'fare'), 'lacks the columns minutes'],
])('refuses five trips under %s', async (header, cause) => {
  expect(await calibrate([header, ...rows.slice(0, 5)])).toEqual({
    out: '',
    err: expect.stringContaining(cause),
    exitCode: 1,
  });
});
