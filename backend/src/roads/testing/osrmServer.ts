import { Actor } from '@valhallajs/valhallajs';
import type { Point } from '../../generated';
import { Located, Trip, type Edge } from '../remote/valhallaReplies';
import { mockServer, type MockServer } from './mockServer';
import { valhallaConfig } from './valhallaConfig';

const SMALL_NETWORK = 100;
const SHARE_OF_LIMIT = 0.8;
const COSTING = {
  costing: 'auto',
  costing_options: { auto: { destination_only_penalty: 43_200 } },
};
const NOWHERE = { name: '', distance: 1e7, location: [90, -60] };

function waypointOf(edge?: Edge): object {
  return edge
    ? {
        name: edge.names[0] ?? '',
        distance: edge.metres,
        location: [edge.stand.lon, edge.stand.lat],
      }
    : NOWHERE;
}

function hasOnRight({ stand }: Edge, point: Point): boolean {
  const [heading, lat] = [stand.heading, stand.lat].map(
    (degrees) => (degrees * Math.PI) / 180
  );
  const east = (point.lon - stand.lon) * Math.cos(lat);
  return east * Math.cos(heading) > (point.lat - stand.lat) * Math.sin(heading);
}

/**
 * The nearest, table and route services of OSRM's HTTP API v1, for right-hand traffic and
 * `approaches=curb`. No package has OSRM itself, so Valhalla finds the roads in its tiles at `dir`.
 */
export function osrmServer(dir: string): Promise<MockServer> {
  const actor = new Actor(valhallaConfig(dir));

  async function near(point: Point): Promise<Edge[]> {
    const location = {
      ...point,
      radius: 100,
      node_snap_tolerance: 0,
      minimum_reachability: SMALL_NETWORK,
    };
    const [{ edges }] = Located.parse(
      await actor.locate({ locations: [location], verbose: true, ...COSTING })
    );
    return (edges ?? []).sort(
      (a, b) =>
        a.metres - b.metres || +hasOnRight(b, point) - +hasOnRight(a, point)
    );
  }

  /** Points stay on a small network only when all of them are on one. */
  async function snap(points: Point[]): Promise<(Edge | undefined)[]> {
    const roads = await Promise.all(points.map(near));
    const stay = roads.every(([nearest]) => nearest?.reach < SMALL_NETWORK);
    return roads.map(
      (edges) =>
        edges.find(({ reach }) => stay || reach >= SMALL_NETWORK) ?? edges[0]
    );
  }

  async function route(ends: (Edge | undefined)[]) {
    const locations = ends.map((edge) => ({
      ...edge?.stand,
      node_snap_tolerance: 0,
      minimum_reachability: 0,
    }));
    const reply =
      ends.every(Boolean) &&
      (await actor.route({ locations, ...COSTING }).catch(() => null));
    if (!reply) return null;
    const { seconds, metres, line, steps } = Trip.parse(reply);
    const described = steps.map(
      ({ turn, street, metres: distance, lat, lon }) => ({
        distance,
        name: street,
        mode: 'driving',
        maneuver: {
          type: /depart|arrive/.test(turn) ? turn : 'turn',
          modifier: turn.replace('-', ' '),
          location: [lon, lat],
        },
      })
    );
    return {
      duration: seconds / SHARE_OF_LIMIT,
      distance: metres,
      geometry: line,
      legs: [{ steps: described }],
    };
  }

  return mockServer(async ({ pathname, searchParams }) => {
    const [, service, , , coordinates] = pathname.split('/');
    if (!coordinates) return [400, { code: 'InvalidUrl' }];
    const points = coordinates.split(';').map((pair) => {
      const [lon, lat] = pair.split(',').map(Number);
      return { lat, lon };
    });
    if (service === 'nearest') {
      const waypoints = (await near(points[0])).map(waypointOf);
      return [
        200,
        {
          code: 'Ok',
          waypoints: [...waypoints, NOWHERE].slice(
            0,
            Number(searchParams.get('number'))
          ),
        },
      ];
    }
    if (searchParams.get('approaches') !== points.map(() => 'curb').join(';'))
      return [400, { code: 'InvalidOptions' }];
    const edges = await snap(points);
    if (service === 'route') {
      const found = await route(edges);
      return found
        ? [
            200,
            { code: 'Ok', routes: [found], waypoints: edges.map(waypointOf) },
          ]
        : [400, { code: 'NoRoute' }];
    }
    const [sources, targets] = ['sources', 'destinations'].map((name) =>
      searchParams
        .get(name)!
        .split(';')
        .map((index) => edges[Number(index)])
    );
    if (sources.length * targets.length > 100 * 100)
      return [400, { code: 'TooBig' }];
    const routes = await Promise.all(
      sources.map((source) =>
        Promise.all(targets.map((target) => route([source, target])))
      )
    );
    return [
      200,
      {
        code: 'Ok',
        durations: routes.map((row) =>
          row.map((found) => found?.duration ?? null)
        ),
        distances: routes.map((row) =>
          row.map((found) => found?.distance ?? null)
        ),
        sources: sources.map(waypointOf),
        destinations: targets.map(waypointOf),
      },
    ];
  });
}
