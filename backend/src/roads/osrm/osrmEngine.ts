import { z } from 'zod';
import type { Point } from '../../generated';
import { blocksOf, joinBlocks } from '../blocks';
import { FairQueue } from '../FairQueue';
import { PointMemory } from '../PointMemory';
import type { Hop, Job, Kerb, RoadEngine, RoadPath, RoadTable } from '../ports';
import { askUpstream, readReply, upstreamDown } from '../upstream';

const NAME = 'OSRM';
const LANES = 8;
/** OSRM's default --max-table-size of 100 allows 100 × 100 pairs. */
const BLOCK_SIDE = 100;

const Outcome = z.object({ code: z.string() });
const Rows = z.array(z.array(z.number().nullable()));
const Tables = z.object({ durations: Rows, distances: Rows });
const Snapped = z.object({
  sources: z.array(z.object({ distance: z.number() })),
});
const Routes = z.object({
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

function cellsOf(rows: (number | null)[][]): Float64Array {
  return Float64Array.from(rows.flat(), (value) => value ?? Infinity);
}

function indexList(from: number, count: number): string {
  return Array.from({ length: count }, (_, index) => from + index).join(';');
}

/** Ignores the job's vehicle: the server's own was fixed when its data was prepared. */
export function createOsrmEngine(url: string): RoadEngine {
  const queue = new FairQueue(Array.from({ length: LANES }, () => url));
  const kerbs = new PointMemory<Kerb>();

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
  ): Promise<unknown> {
    const query = `sources=${indexList(0, sources.length)}&destinations=${indexList(sources.length, targets.length)}`;
    return ask(
      'table',
      [...sources, ...targets],
      `${query}&annotations=duration,distance`,
      job
    );
  }

  async function tableOfBlock(
    sources: Point[],
    targets: Point[],
    job: Job
  ): Promise<RoadTable> {
    const { durations, distances } = readReply(
      NAME,
      Tables,
      await askTable(sources, targets, job)
    );
    const table = { seconds: cellsOf(durations), metres: cellsOf(distances) };
    if (table.seconds.length !== sources.length * targets.length)
      throw upstreamDown(NAME, 'gave a table of the wrong size');
    return table;
  }

  /** A table tells how far it moved each point, and takes many where /nearest takes one. */
  async function locateAll(points: Point[], job: Job): Promise<Kerb[]> {
    const blocks = blocksOf(points, points.slice(0, 1), BLOCK_SIDE, 1);
    const replies = await queue.map(job, blocks, ({ sources, targets }) =>
      askTable(sources, targets, job)
    );
    return replies
      .flatMap((reply) => readReply(NAME, Snapped, reply).sources)
      .map(({ distance }) => ({ metres: distance, isolated: false }));
  }

  async function pathOf(hop: Hop, job: Job): Promise<RoadPath | null> {
    const reply = await ask(
      'route',
      hop,
      'overview=full&geometries=polyline6',
      job
    );
    if (reply === null) return null;
    const [{ duration, distance, geometry }] = readReply(
      NAME,
      Routes,
      reply
    ).routes;
    return { seconds: duration, metres: distance, line: geometry };
  }

  return {
    locate: (points, job) =>
      kerbs.recall(NAME, points, (unknown) => locateAll(unknown, job)),
    async table(sources, targets, job) {
      const blocks = blocksOf(sources, targets, BLOCK_SIDE, BLOCK_SIDE);
      const parts = await queue.map(job, blocks, (block) =>
        tableOfBlock(block.sources, block.targets, job)
      );
      return joinBlocks(blocks, parts, sources.length, targets.length);
    },
    paths: (hops, job) => queue.map(job, hops, (hop) => pathOf(hop, job)),
    close: async () => kerbs.clear(),
  };
}
