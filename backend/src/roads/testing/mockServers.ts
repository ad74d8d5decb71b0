import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Actor } from '@valhallajs/valhallajs';
import type { Point } from '../../generated';
import { valhallaConfig } from '../valhalla/config';

export interface MockServer {
  url: string;
  /** The path of each call so far. */
  calls: string[];
  close: () => void;
}

type Reply = [status: number, body: unknown];

export async function mockServer(
  answer: (url: URL, body: string) => Promise<Reply> | Reply
): Promise<MockServer> {
  const calls: string[] = [];
  const server = createServer(async (request, response) => {
    const url = new URL(request.url ?? '', 'http://localhost');
    calls.push(url.pathname);
    const [status, body] = await answer(url, await text(request));
    response
      .writeHead(status)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls,
    close: () => server.close().closeAllConnections(),
  };
}

/** Valhalla itself, behind the paths and the error body of its HTTP service. */
export function valhallaServer(
  dir: string,
  maxPairs: number,
  allowsExclusions = true
): Promise<MockServer> {
  const config = valhallaConfig(dir);
  const limits = {
    ...(config.service_limits.auto as object),
    max_matrix_location_pairs: maxPairs,
  };
  Object.assign(config.service_limits, {
    auto: limits,
    truck: limits,
    allow_hard_exclusions: allowsExclusions,
  });
  const actor = new Actor(config);
  return mockServer(async ({ pathname }, body) => {
    const method =
      pathname === '/locate'
        ? 'locate'
        : pathname === '/route'
          ? 'route'
          : 'matrix';
    try {
      return [200, await actor[method](JSON.parse(body))];
    } catch (error) {
      const { code, message } = error as Error & { code: number };
      return [
        400,
        {
          error_code: code,
          error: message,
          status_code: 400,
          status: 'Bad Request',
        },
      ];
    }
  });
}

interface OsrmRoads {
  /** OSRM moves a point to the nearest road however far that is. */
  metresToRoad: (point: Point) => Promise<number>;
  /** It leaves a point on an island only when all points of the call are there. */
  isOnIsland: (point: Point) => boolean;
  route: (
    from: Point,
    to: Point
  ) => Promise<{ duration: number; distance: number; geometry: string } | null>;
}

/** The nearest, table and route services of OSRM's HTTP API v1, with its default table size. */
export function osrmServer(roads: OsrmRoads): Promise<MockServer> {
  return mockServer(async ({ pathname, searchParams }) => {
    const [, service, , , coordinates] = pathname.split('/');
    const points = coordinates.split(';').map((pair) => {
      const [lon, lat] = pair.split(',').map(Number);
      return { lat, lon };
    });
    const isAllIsland = points.every(roads.isOnIsland);
    function waypointsOf(some: Point[]): Promise<object[]> {
      return Promise.all(
        some.map(async (point) => ({
          location: [point.lon, point.lat],
          distance:
            roads.isOnIsland(point) && !isAllIsland
              ? 2000
              : await roads.metresToRoad(point),
        }))
      );
    }
    if (service === 'nearest')
      return [200, { code: 'Ok', waypoints: await waypointsOf(points) }];
    if (service === 'route') {
      if (
        searchParams.get('geometries') !== 'polyline6' ||
        searchParams.get('overview') !== 'full'
      )
        return [400, { code: 'InvalidOptions' }];
      const route = await roads.route(points[0], points[1]);
      return route
        ? [
            200,
            {
              code: 'Ok',
              routes: [route],
              waypoints: await waypointsOf(points),
            },
          ]
        : [
            400,
            { code: 'NoRoute', message: 'Impossible route between points' },
          ];
    }
    const [sources, targets] = ['sources', 'destinations'].map((name) =>
      searchParams
        .get(name)!
        .split(';')
        .map((index) => points[Number(index)])
    );
    if (sources.length * targets.length > 100 * 100)
      return [400, { code: 'TooBig', message: 'Too many table coordinates' }];
    const routes = [];
    for (const source of sources)
      routes.push(
        await Promise.all(targets.map((target) => roads.route(source, target)))
      );
    return [
      200,
      {
        code: 'Ok',
        durations: routes.map((row) =>
          row.map((route) => route?.duration ?? null)
        ),
        distances: routes.map((row) =>
          row.map((route) => route?.distance ?? null)
        ),
        sources: await waypointsOf(sources),
        destinations: await waypointsOf(targets),
      },
    ];
  });
}
