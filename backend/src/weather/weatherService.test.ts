import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { openMeteo } from './openMeteo';
import { createWeatherService } from './weatherService';

const DEPOT = { lat: 42.3187, lon: -93.3312 };
const DEPARTURE = Date.parse('2027-03-02T08:30:00-06:00');

/** Open-Meteo's /v1/forecast, with these codes from the first hour asked for. */
async function weatherWith(
  codes: (number | null)[] | 'out of range' | 'silent' | 'broken'
) {
  const queries: Record<string, string>[] = [];
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(
      request.url!,
      'http://localhost'
    );
    queries.push({ pathname, ...Object.fromEntries(searchParams) });
    if (codes === 'silent') return;
    if (codes === 'broken') return void response.end('<html>');
    if (codes === 'out of range') {
      return void response.writeHead(400).end(
        JSON.stringify({
          error: true,
          reason: "Parameter 'start_hour' is out of allowed range",
        })
      );
    }
    const start = Date.parse(`${searchParams.get('start_hour')}Z`) / 1000;
    response.end(
      JSON.stringify({
        hourly: {
          time: codes.map((_, hour) => start + hour * 3600),
          weather_code: codes,
        },
      })
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const warn = vi.fn();
  const outlook = createWeatherService(
    openMeteo(`http://127.0.0.1:${(server.address() as AddressInfo).port}`),
    { info() {}, warn }
  );
  return { outlook, queries, warn };
}

it.each([
  [[0, 3, 61, null], { weatherFactor: 1 }],
  [[65, 82, 0], { weatherFactor: 1.06, weather: { kind: 'rain', hours: 2 } }],
  [[45], { weatherFactor: 1.12, weather: { kind: 'fog', hours: 1 } }],
  [
    Array(8).fill(73),
    { weatherFactor: 1.25, weather: { kind: 'snow', hours: 8 } },
  ],
  [
    [0, 0, 45, 75],
    { weatherFactor: 1.15, weather: { kind: 'snow', hours: 4 } },
  ],
])('turns the codes %j into %j', async (codes, expected) => {
  const { outlook } = await weatherWith(codes);
  expect(await outlook([DEPOT], DEPARTURE)).toEqual(expected);
});

it("asks once for the route's hours, and gives away no address", async () => {
  const { outlook, queries } = await weatherWith([73]);
  await Promise.all([outlook([DEPOT], DEPARTURE), outlook([DEPOT], DEPARTURE)]);
  expect(queries).toEqual([
    {
      pathname: '/v1/forecast',
      latitude: '42.3',
      longitude: '-93.3',
      hourly: 'weather_code',
      timeformat: 'unixtime',
      start_hour: '2027-03-02T14:00',
      end_hour: '2027-03-02T21:00',
    },
  ]);
});

it("does not take the start's snow across a continent", async () => {
  const { outlook } = await weatherWith(Array(8).fill(73));
  expect(
    (await outlook([DEPOT, { lat: 33, lon: -97 }], DEPARTURE)).weather?.hours
  ).toBe(2);
});

it.each(['out of range', 'broken', 'silent'] as const)(
  'gives 1 when the server is %s, and does not ask again at once',
  async (fault) => {
    const { outlook, queries, warn } = await weatherWith(fault);
    expect(await outlook([DEPOT], DEPARTURE)).toEqual({ weatherFactor: 1 });
    expect(await outlook([DEPOT], DEPARTURE)).toEqual({ weatherFactor: 1 });
    expect(queries).toHaveLength(1);
    expect(warn).toHaveBeenCalledTimes(fault === 'out of range' ? 0 : 1);
  }
);
