import { setMaxListeners } from 'node:events';
import type { Door, Limit } from '../../generated';
import { chunks } from '../blocks';
import { PointMemory } from '../PointMemory';
import {
  cellOf,
  emptyTable,
  type Hop,
  type Job,
  type RoadEngine,
  type RoadPath,
  type RoadReport,
  type RoadTable,
} from '../roadEngine';
import type { Span } from '../rules';
import { resolveVehicle, vehicleKey } from '../vehicles';
import type { Slowdowns } from './costing/Access';
import type { Grades } from './costing/grades';
import { areaAround } from './costing/Timetable';
import type { Graph } from './format';
import { lonLatAt, pointOf } from './geometry';
import type { MetricHandle } from './hierarchy/shareCells';
import { allocateWeights, bankBytes } from './hierarchy/WeightMemory';
import type { Stop } from './search/Snapper';
import { loadGraph } from './storage';
import { MetricStore } from './threads/MetricStore';
import { SearchPool } from './threads/SearchPool';

/** What the cliques may take if no two metrics share any. */
const BANKS_BUDGET_BYTES = 4e9;
const MIN_BANKS = 6;
const MAX_BANKS = 16;
const DOORS_PER_TASK = 52;
const LEGS_PER_TASK = 16;
/** Each block searches from all the targets again, which fewer rows would not repay. */
const MIN_BLOCK_ROWS = 32;
const WARM_UP_DOORS = 128;
const WARM_UP_LINES = 8;
/** The warm-up keeps to a town's worth of the map. */
const WARM_UP_POINTS = 100_000;

/** Live reports, matched to the edges. */
interface Traffic {
  id: number;
  slowdowns: Slowdowns;
}

const CLEAR_ROADS: Traffic = { id: 0, slowdowns: new Map() };

/** Searches the region's own index, in threads that share its memory. */
class GraphEngine implements Required<RoadEngine> {
  private readonly pool: SearchPool;
  private readonly metrics: MetricStore;
  private readonly hasTimedRules: boolean;
  private readonly snapped = new PointMemory<Stop>();
  private readonly closed = new PointMemory<Span[]>();
  private readonly traffic = new WeakMap<readonly RoadReport[], Traffic>();
  private trafficCount = 0;

  constructor(graph: Graph) {
    const affordable = Math.floor(BANKS_BUDGET_BYTES / bankBytes(graph));
    const memory = allocateWeights(
      graph,
      Math.max(MIN_BANKS, Math.min(MAX_BANKS, affordable))
    );
    this.pool = new SearchPool(graph, memory);
    this.metrics = new MetricStore(graph, memory, this.pool);
    this.hasTimedRules = graph.rules.some(({ place }) => place);
  }

  async locate(doors: Door[], job: Job): Promise<Stop[]> {
    const { id, slowdowns } = await this.trafficOf(job);
    return this.snapped.recall(
      `${vehicleKey(job.vehicle)} ${id}`,
      doors,
      async (unknown) => {
        const batches = await this.pool.map(
          job,
          chunks(unknown, DOORS_PER_TASK),
          (batch, thread) => thread.run('snap', job.vehicle, slowdowns, batch)
        );
        return batches.flat();
      }
    );
  }

  async table(sources: Door[], targets: Door[], job: Job): Promise<RoadTable> {
    const { pool } = this;
    const area = areaAround([...sources, ...targets]);
    const grades = await pool.run(job, (thread) =>
      thread.run('gradesAt', job.vehicle, area, job.departMs)
    );
    const from = await this.locate(sources, job);
    const to = await this.locate(targets, job);
    const blockCount = to.length < MIN_BLOCK_ROWS ? 1 : pool.size;
    const rows = Math.max(MIN_BLOCK_ROWS, Math.ceil(from.length / blockCount));
    const blocks = await this.withMetric(job, grades, (handle) =>
      pool.map(job, chunks(from, rows), (block, thread) =>
        thread.run('table', handle, block, to)
      )
    );
    const table = emptyTable(from.length, to.length);
    blocks.forEach((block, index) => {
      for (const measure of ['seconds', 'metres', 'urban'] as const)
        table[measure].set(block[measure], cellOf(index * rows, 0, to.length));
    });
    return table;
  }

  /**
   * Every leg is first routed as if no timed ban held, and again with each that it runs into.
   * So the bans that a route never meets cost no weighing, however many hours it lasts.
   */
  async paths(hops: Hop[], job: Job): Promise<(RoadPath | null)[]> {
    const { pool } = this;
    const starts = await this.locate(
      hops.map(({ from }) => from),
      job
    );
    const ends = await this.locate(
      hops.map(({ to }) => to),
      job
    );
    const paths = hops.map((): RoadPath | null => null);
    let waiting = hops.map((hop, index) => ({
      ...hop,
      index,
      from: starts[index],
      to: ends[index],
      area: areaAround([hop.from, hop.to]),
      bans: new Map<number, number>(),
    }));
    while (waiting.length > 0) {
      const round = waiting;
      waiting = [];
      const groups = await pool.run(job, (thread) =>
        thread.run('gradesForLegs', job.vehicle, round)
      );
      for (const { grades, members } of groups) {
        const legs = members.map((member) => round[member]);
        const answers = await this.withMetric(job, grades, (handle) =>
          pool.map(job, chunks(legs, LEGS_PER_TASK), (batch, thread) =>
            thread.run('paths', handle, batch)
          )
        );
        for (const [at, answer] of answers.flat().entries()) {
          const leg = legs[at];
          if ('path' in answer) paths[leg.index] = answer.path;
          else
            waiting.push({
              ...leg,
              bans: new Map([...leg.bans, ...answer.bans]),
            });
        }
      }
    }
    return paths;
  }

  async closures(doors: Door[], within: Span, job: Job): Promise<Span[][]> {
    if (!this.hasTimedRules) return doors.map(() => []);
    const scope = `${vehicleKey(job.vehicle)} ${within.from} ${within.until}`;
    return this.closed.recall(scope, doors, async (unknown) => {
      const stops = await this.locate(unknown, job);
      return this.pool.run(job, (thread) =>
        thread.run('closures', job.vehicle, stops, within)
      );
    });
  }

  async changes(doors: Door[], within: Span, job: Job): Promise<number[]> {
    if (!this.hasTimedRules) return [];
    return this.pool.run(job, (thread) =>
      thread.run('changes', job.vehicle, areaAround(doors), within)
    );
  }

  async barringLimits(
    from: Door,
    doors: Door[],
    job: Job
  ): Promise<(Limit | null)[]> {
    const { pool } = this;
    const [anchor, ...stops] = await this.locate([from, ...doors], job);
    const grades = await pool.run(job, (thread) =>
      thread.run('gradesBreakingLimits', job.vehicle)
    );
    const limits = await this.withMetric(job, grades, (handle) =>
      pool.map(job, chunks(stops, LEGS_PER_TASK), (batch, thread) =>
        thread.run('barringLimits', handle, anchor, batch)
      )
    );
    return limits.flat();
  }

  async close(): Promise<void> {
    this.snapped.clear();
    this.closed.clear();
    await this.pool.close();
  }

  private async trafficOf(job: Job): Promise<Traffic> {
    const { reports } = job;
    if (reports.length === 0) return CLEAR_ROADS;
    if (!this.traffic.has(reports)) {
      const slowdowns = await this.pool.run(job, (thread) =>
        thread.run('match', reports)
      );
      this.traffic.set(
        reports,
        this.traffic.get(reports) ?? { id: ++this.trafficCount, slowdowns }
      );
    }
    return this.traffic.get(reports)!;
  }

  private async withMetric<T>(
    job: Job,
    grades: Grades,
    work: (handle: MetricHandle) => Promise<T>
  ): Promise<T> {
    const { slowdowns } = await this.trafficOf(job);
    return this.metrics.use(
      job,
      { vehicle: job.vehicle, grades, slowdowns },
      work
    );
  }
}

/** Starts the threads, weighs a car and has the searches compiled, all ahead of the first request. */
async function warmUp(
  engine: RoadEngine,
  { segments: { points } }: Graph
): Promise<void> {
  const spacing = Math.min(points.length / 2, WARM_UP_POINTS) / WARM_UP_DOORS;
  const doors = Array.from({ length: WARM_UP_DOORS }, (_, index) =>
    pointOf(lonLatAt(points, Math.floor(index * spacing)))
  );
  const job: Job = {
    vehicle: resolveVehicle({ type: 'car' }),
    client: '',
    signal: new AbortController().signal,
    reports: [],
    departMs: Date.now(),
  };
  setMaxListeners(0, job.signal);
  const kerbs = await engine.locate(doors, job);
  const sample = doors.filter((_, index) => kerbs[index].metres < Infinity);
  await engine.table(sample, sample, job);
  // An added stop is a row and a column, which have a search of their own.
  for (const door of sample.slice(0, WARM_UP_LINES))
    await Promise.all([
      engine.table([door], sample, job),
      engine.table(sample, [door], job),
    ]);
}

/** Opens the folder that `roadsBuildStep` filled, and throws if it is damaged. */
export function openGraphEngine(dir: string): Required<RoadEngine> {
  const graph = loadGraph(dir);
  const engine = new GraphEngine(graph);
  // A fault here is met again, and reported, by the first request.
  warmUp(engine, graph).catch(() => {});
  return engine;
}
