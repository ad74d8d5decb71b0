import type { z } from 'zod';
import type { Door, Point } from '../../generated';
import { chunks } from '../blocks';
import { FairQueue } from '../FairQueue';
import { lonLatOf, pointOf, rulerFor } from '../graph/geometry';
import { MAX_WALK_METRES, type Job } from '../roadEngine';
import {
  CALLS_AT_ONCE,
  chooseRoad,
  inBlocks,
  NO_KERB,
  type Drive,
  type RemoteKerb,
  type RemoteRouter,
} from './remoteRouter';
import { Nearest, Outcome, Routes, Tables, type Waypoint } from './osrmReplies';
import { askUpstream, drivesOf, readReply, upstreamDown } from './upstream';

const NAME = 'OSRM';
/** OSRM's default --max-table-size of 100 allows 100 × 100 pairs. */
const BLOCK_SIDE = 100;
const ROADS_LOOKED_AT = 30;
/** OSRM tells the directions of a road apart by the side of it that a point lies on. */
const ASIDE_METRES = 1;

/**
 * OSRM serves a point from a small, separate network only when all points of the call lie on it,
 * and otherwise moves it to the main one, however far. Beside these two it always moves it.
 */
const FAR_APART: Point[] = [
  { lat: 80, lon: 0 },
  { lat: -80, lon: 0 },
];
/** A point that was on a road already, and is moved farther than this, was taken off its island. */
const SAME_PLACE_METRES = 20;

function kerbOf(
  door: Door,
  { location, roadClass }: Waypoint,
  isolated: boolean
): RemoteKerb {
  const [onRoad, atDoor] = [location, door].map(lonLatOf);
  const ruler = rulerFor([onRoad]);
  const bearing = ruler.bearing(onRoad, atDoor);
  const metres = ruler.distance(onRoad, atDoor);
  // From a door on the road itself, any bearing leads aside that few roads have.
  const aside = metres < ASIDE_METRES ? 33 : bearing;
  const stands = [aside, aside + 180].map((towards) =>
    pointOf(ruler.destination(onRoad, ASIDE_METRES, towards))
  );
  return { metres, isolated, roadClass, stands };
}

function wasMoved({ metres }: Waypoint): boolean {
  return metres > SAME_PLACE_METRES;
}

function indexList(from: number, count: number): string {
  return Array.from({ length: count }, (_, index) => from + index).join(';');
}

function atKerb(points: Point[]): string {
  return `approaches=${points.map(() => 'curb').join(';')}`;
}

/** Ignores the job's vehicle: the server's own was fixed when its data was prepared. */
export function createOsrmRouter(url: string): RemoteRouter {
  const queue = new FairQueue(Array<string>(CALLS_AT_ONCE).fill(url));

  /** Null when no road leads. */
  async function ask(
    service: string,
    points: Point[],
    query: string,
    signal?: AbortSignal
  ): Promise<unknown> {
    const coordinates = points
      .map(({ lat, lon }) => `${lon.toFixed(6)},${lat.toFixed(6)}`)
      .join(';');
    const reply = await askUpstream(NAME, {
      baseURL: url,
      url: `${service}/v1/driving/${coordinates}?${query}&generate_hints=false`,
      signal,
    });
    const { code } = readReply(NAME, Outcome, reply);
    if (code === 'NoRoute' || (code === 'NoSegment' && service === 'nearest'))
      return null;
    if (code !== 'Ok') throw upstreamDown(NAME, `refused the request: ${code}`);
    return reply;
  }

  async function roadsNear(
    point: Point,
    signal?: AbortSignal
  ): Promise<Waypoint[]> {
    const reply = await ask(
      'nearest',
      [point],
      `number=${ROADS_LOOKED_AT}`,
      signal
    );
    return reply === null ? [] : readReply(NAME, Nearest, reply).waypoints;
  }

  async function askTable(
    [sources, targets]: Point[][],
    { signal }: Job
  ): Promise<z.infer<typeof Tables>> {
    const points = [...sources, ...targets];
    const query = `sources=${indexList(0, sources.length)}&destinations=${indexList(sources.length, targets.length)}`;
    const reply = await ask(
      'table',
      points,
      `${query}&annotations=duration,distance&${atKerb(points)}`,
      signal
    );
    const tables = readReply(NAME, Tables, reply);
    if (
      tables.sources.length !== sources.length ||
      tables.destinations.length !== targets.length
    )
      throw upstreamDown(NAME, 'gave a table of the wrong size');
    return tables;
  }

  async function tableOfBlock(
    sides: Point[][],
    job: Job
  ): Promise<(Drive | null)[][]> {
    const tables = await askTable(sides, job);
    return drivesOf(NAME, tables, sides, 1).map((row, from) =>
      row.map((drive, to) =>
        wasMoved(tables.sources[from]) || wasMoved(tables.destinations[to])
          ? null
          : drive
      )
    );
  }

  return {
    nameAt: async (point) => (await roadsNear(point))[0]?.name ?? '',
    async locate(doors, job) {
      const chosen = await queue.map(job, doors, async (door) =>
        chooseRoad(
          (await roadsNear(door, job.signal)).filter(({ mayStop }) => mayStop),
          door
        )
      );
      // A table tells where it moves each point, and so which roads are scraps.
      const places = chosen.map((road, at) => road?.location ?? doors[at]);
      const tables = await queue.map(job, chunks(places, BLOCK_SIDE), (some) =>
        askTable([some, FAR_APART], job)
      );
      return tables
        .flatMap(({ sources }) => sources)
        .map((main, at) => {
          const own = chosen[at];
          if (!own) return NO_KERB;
          if (!wasMoved(main)) return kerbOf(doors[at], own, false);
          const joined = kerbOf(doors[at], main, false);
          return main.mayStop && joined.metres <= MAX_WALK_METRES
            ? joined
            : kerbOf(doors[at], own, true);
        });
    },
    table: (sources, targets, job) =>
      inBlocks([sources, targets], [BLOCK_SIDE, BLOCK_SIDE], (blocks) =>
        queue.map(job, blocks, (block) => tableOfBlock(block, job))
      ),
    paths: (hops, job) =>
      queue.map(job, hops, async (hop) => {
        const query = `overview=full&geometries=polyline6&steps=true&${atKerb(hop)}`;
        const reply = await ask('route', hop, query, job.signal);
        if (reply === null) return null;
        const { routes, waypoints } = readReply(NAME, Routes, reply);
        return waypoints.some(wasMoved) ? null : routes[0];
      }),
  };
}
