import { setMaxListeners } from 'node:events';
import { availableParallelism } from 'node:os';
import type { Point } from '../../generated';
import { blocksOf, chunks, joinBlocks } from '../blocks';
import { FairQueue } from '../FairQueue';
import { PointMemory } from '../PointMemory';
import type { Job, RoadEngine } from '../ports';
import { shiftOf, type Span } from '../shift';
import { UNITS_PER_DEGREE, type Graph } from './format';
import { packStops } from './search/packedStops';
import type { SnappedStop } from './search/snap';
import type { Weights } from './search/weights';
import { SearchThread } from './SearchThread';
import { WeightStore } from './WeightStore';

const MAX_THREADS = 8;
const POINTS_PER_TASK = 64;
const HOPS_PER_TASK = 16;
/** Each block searches from all the targets again, which fewer rows would not repay. */
const MIN_BLOCK_ROWS = 32;
const WARM_UP_POINTS = 128;
const WARM_UP_LINES = 16;

/** Starts the threads, weighs a car and has the searches compiled, all ahead of the first request. */
async function warmUp(
  engine: RoadEngine,
  { edges: { points } }: Graph
): Promise<void> {
  const sample = Array.from({ length: WARM_UP_POINTS }, (_, index) => {
    const at = 2 * Math.floor((index * points.length) / 2 / WARM_UP_POINTS);
    return {
      lat: points[at] / UNITS_PER_DEGREE,
      lon: points[at + 1] / UNITS_PER_DEGREE,
    };
  });
  const job: Job = {
    vehicle: { type: 'car' },
    client: '',
    signal: new AbortController().signal,
    reports: [],
    shift: shiftOf(sample[0], Date.now()),
    isWarmUp: true,
  };
  setMaxListeners(0, job.signal);
  await engine.table(sample, sample, job);
  // An added stop is a row and a column, which have a search of their own.
  await Promise.all(
    sample
      .slice(0, WARM_UP_LINES)
      .flatMap((point) => [
        engine.table([point], sample, job),
        engine.table(sample, [point], job),
      ])
  );
}

/** Searches the region's own index, in threads that share its memory. */
export function createGraphEngine(graph: Graph): RoadEngine {
  const threads = Array.from(
    { length: Math.min(availableParallelism(), MAX_THREADS) },
    () => new SearchThread(graph)
  );
  const queue = new FairQueue(threads);
  const store = new WeightStore(graph, queue);
  const snapped = new PointMemory<SnappedStop>();
  const closed = new PointMemory<Span[]>();

  function snapAll(
    points: Point[],
    weights: Weights,
    job: Job
  ): Promise<SnappedStop[]> {
    return snapped.recall(store.keyOf(job), points, async (unknown) =>
      (
        await queue.map(
          job,
          chunks(unknown, POINTS_PER_TASK),
          (batch, thread) => thread.run('snap', weights, batch)
        )
      ).flat()
    );
  }

  function findClosures(
    points: Point[],
    within: Span,
    job: Job
  ): Promise<Span[][]> {
    const scope = `${store.keyOf(job)} ${within.from} ${within.until}`;
    return closed.recall(scope, points, (unknown) =>
      store.use(job, async (weights) => {
        const stops = await snapAll(unknown, weights, job);
        return (
          await queue.map(
            job,
            chunks(stops, POINTS_PER_TASK),
            (batch, thread) =>
              thread.run('closures', weights, batch, job.vehicle, within)
          )
        ).flat();
      })
    );
  }

  const engine: RoadEngine = {
    closures: graph.edges.hours.length > 0 ? findClosures : undefined,
    locate: (points, job) =>
      store.use(job, (weights) => snapAll(points, weights, job)),
    table: (sources, targets, job) =>
      store.use(job, async (weights) => {
        const [from, to] = await Promise.all(
          [sources, targets].map((points) => snapAll(points, weights, job))
        );
        const rows =
          to.length < MIN_BLOCK_ROWS
            ? from.length
            : Math.max(MIN_BLOCK_ROWS, Math.ceil(from.length / threads.length));
        const blocks = blocksOf(from, to, rows, to.length);
        const parts = await queue.map(job, blocks, (block, thread) =>
          thread.run(
            'table',
            weights,
            packStops(block.sources),
            packStops(block.targets)
          )
        );
        return joinBlocks(blocks, parts, from.length, to.length);
      }),
    paths: (hops, job) =>
      store.use(job, async (weights) => {
        const pairs = chunks(await snapAll(hops.flat(), weights, job), 2);
        return (
          await queue.map(job, chunks(pairs, HOPS_PER_TASK), (batch, thread) =>
            thread.run('paths', weights, batch)
          )
        ).flat();
      }),
    async close() {
      snapped.clear();
      closed.clear();
      await Promise.all(threads.map((thread) => thread.close()));
    },
  };
  // A fault here is met again, and reported, by the first request.
  warmUp(engine, graph).catch(() => {});
  return engine;
}
