import { z } from 'zod';
import type { Point } from '../../generated';
import { blocksOf, chunks, joinBlocks } from '../blocks';
import { FairQueue } from '../FairQueue';
import { PointMemory } from '../PointMemory';
import {
  MAX_WALK_METRES,
  type Job,
  type Kerb,
  type RoadEngine,
  type RoadPath,
  type RoadTable,
} from '../ports';
import { askUpstream, readReply, upstreamDown } from '../upstream';

const NAME = 'OSRM';
const LANES = 8;
/** OSRM's default --max-table-size of 100 allows 100 × 100 pairs. */
const BLOCK_SIDE = 100;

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

const Waypoints = z.array(
  z.object({
    distance: z.number(),
    location: z.tuple([z.number(), z.number()]),
  })
);
const Outcome = z.object({ code: z.string() });
const Rows = z.array(z.array(z.number().nullable()));
const Tables = z.object({
  durations: Rows,
  distances: Rows,
  sources: Waypoints,
  destinations: Waypoints,
});
const Nearest = z.object({ waypoints: Waypoints.min(1) });
const Routes = z.object({
  waypoints: Waypoints,
  routes: z
    .array(
      z.object({
        duration: z.number(),
        distance: z.number(),
        geometry: z.string(),
      })
    )
    .min(1),
});

type Waypoint = z.infer<typeof Waypoints>[number];

/** Later calls send `onRoad`, so that a stop is served from one place whatever else they hold. */
interface Halt extends Kerb {
  onRoad: Point;
}

function haltAt(
  { distance, location: [lon, lat] }: Waypoint,
  isolated: boolean
): Halt {
  return { metres: distance, isolated, onRoad: { lat, lon } };
}

function wasMoved({ distance }: Waypoint): boolean {
  return distance > SAME_PLACE_METRES;
}

function indexList(from: number, count: number): string {
  return Array.from({ length: count }, (_, index) => from + index).join(';');
}

/** Ignores the job's vehicle: the server's own was fixed when its data was prepared. */
export function createOsrmEngine(url: string): RoadEngine {
  const queue = new FairQueue(Array.from({ length: LANES }, () => url));
  const halts = new PointMemory<Halt>();

  /** Null when no road leads. */
  async function ask(
    service: string,
    points: readonly Point[],
    query: string,
    job: Job
  ): Promise<unknown> {
    const coordinates = points
      .map(({ lat, lon }) => `${lon.toFixed(6)},${lat.toFixed(6)}`)
      .join(';');
    const reply = await askUpstream(NAME, {
      baseURL: url,
      url: `${service}/v1/driving/${coordinates}?${query}&generate_hints=false`,
      signal: job.signal,
    });
    const { code } = readReply(NAME, Outcome, reply);
    if (code === 'NoRoute') return null;
    if (code !== 'Ok') throw upstreamDown(NAME, `refused the request: ${code}`);
    return reply;
  }

  async function askTable(
    sources: Point[],
    targets: Point[],
    job: Job
  ): Promise<z.infer<typeof Tables>> {
    const query = `sources=${indexList(0, sources.length)}&destinations=${indexList(sources.length, targets.length)}`;
    const reply = await ask(
      'table',
      [...sources, ...targets],
      `${query}&annotations=duration,distance`,
      job
    );
    const tables = readReply(NAME, Tables, reply);
    const fits =
      tables.sources.length === sources.length &&
      tables.destinations.length === targets.length &&
      [tables.durations, tables.distances].every(
        (rows) => rows.flat().length === sources.length * targets.length
      );
    if (!fits) throw upstreamDown(NAME, 'gave a table of the wrong size');
    return tables;
  }

  async function tableOfBlock(
    from: Point[],
    to: Point[],
    job: Job
  ): Promise<RoadTable> {
    const { durations, distances, sources, destinations } = await askTable(
      from,
      to,
      job
    );
    // Between two points a step apart, OSRM's distance can be a little below zero.
    const [seconds, metres] = [durations, distances].map((rows) =>
      Float64Array.from(rows.flat(), (value, cell) =>
        wasMoved(sources[Math.floor(cell / to.length)]) ||
        wasMoved(destinations[cell % to.length])
          ? Infinity
          : Math.max(0, value ?? Infinity)
      )
    );
    return { seconds, metres };
  }

  async function haltOnIsland(point: Point, job: Job): Promise<Halt> {
    const reply = await ask('nearest', [point], 'number=1', job);
    return haltAt(readReply(NAME, Nearest, reply).waypoints[0], true);
  }

  /** A table tells where it moved each point, and takes many where /nearest takes one. */
  async function findHalts(points: Point[], job: Job): Promise<Halt[]> {
    const tables = await queue.map(job, chunks(points, BLOCK_SIDE), (some) =>
      askTable(some, FAR_APART, job)
    );
    const onMainRoads = tables.flatMap(({ sources }) => sources);
    return queue.map(job, [...points.keys()], async (index) =>
      onMainRoads[index].distance <= MAX_WALK_METRES
        ? haltAt(onMainRoads[index], false)
        : haltOnIsland(points[index], job)
    );
  }

  function locate(points: Point[], job: Job): Promise<Halt[]> {
    return halts.recall(NAME, points, (unknown) => findHalts(unknown, job));
  }

  async function onRoads(points: Point[], job: Job): Promise<Point[]> {
    return (await locate(points, job)).map(({ onRoad }) => onRoad);
  }

  async function pathOf(hop: Point[], job: Job): Promise<RoadPath | null> {
    const reply = await ask(
      'route',
      hop,
      'overview=full&geometries=polyline6',
      job
    );
    if (reply === null) return null;
    const { routes, waypoints } = readReply(NAME, Routes, reply);
    if (waypoints.some(wasMoved)) return null;
    const [{ duration, distance, geometry }] = routes;
    return { seconds: duration, metres: distance, line: geometry };
  }

  return {
    locate,
    async table(sources, targets, job) {
      const [from, to] = [
        await onRoads(sources, job),
        await onRoads(targets, job),
      ];
      const blocks = blocksOf(from, to, BLOCK_SIDE, BLOCK_SIDE);
      const parts = await queue.map(job, blocks, (block) =>
        tableOfBlock(block.sources, block.targets, job)
      );
      return joinBlocks(blocks, parts, sources.length, targets.length);
    },
    paths: async (hops, job) =>
      queue.map(job, chunks(await onRoads(hops.flat(), job), 2), (hop) =>
        pathOf(hop, job)
      ),
    close: async () => halts.clear(),
  };
}
