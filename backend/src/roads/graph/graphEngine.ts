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
import { vehicleKey } from '../vehicles';
import type { Slowdowns } from './costing/Access';
import type { Grades } from './costing/grades';
import { areaAround } from './costing/Timetable';
import type { Graph } from './format';
import { cellAround } from './hierarchy/Cell';
import { allocateWeights, bankBytes } from './hierarchy/WeightMemory';
import { edgesAt } from './search/RoadShapes';
import type { Stop } from './search/Snapper';
import { loadGraph } from './storage';
import { MetricStore, type Searches } from './threads/MetricStore';
import { SearchPool } from './threads/SearchPool';
import { USUAL_VEHICLES, warmUp } from './warmUp';

/** What the cliques may take if no two metrics share any. */
const BANKS_BUDGET_BYTES = 4e9;
const MIN_BANKS = 6;
const MAX_BANKS = 16;
const DOORS_PER_TASK = 52;
const LEGS_PER_TASK = 16;
/** Each block searches from all the targets again, which fewer rows would not repay. */
const MIN_BLOCK_ROWS = 32;
/** A smaller cell is weighed in less time than it takes to search again in its parent. */
const FIRST_LEVEL_WEIGHED = 3;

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

  constructor(private readonly graph: Graph) {
    const affordable = Math.floor(BANKS_BUDGET_BYTES / bankBytes(graph));
    const memory = allocateWeights(
      graph,
      USUAL_VEHICLES.length +
        Math.max(MIN_BANKS, Math.min(MAX_BANKS, affordable))
    );
    this.pool = new SearchPool(graph, memory);
    this.metrics = new MetricStore(
      graph,
      memory,
      this.pool,
      USUAL_VEHICLES.length
    );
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
    const blocks = await this.search(job, grades, [...from, ...to], {
      items: chunks(from, rows),
      run: (block, thread, handle) => thread.run('table', handle, block, to),
    });
    const table = emptyTable(from.length, to.length);
    blocks.forEach((block, index) => {
      if (block.crossesBans) table.crossesBans = true;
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
        const stops = legs.flatMap(({ from, to }) => [from, to]);
        const answers = await this.search(job, grades, stops, {
          items: chunks(legs, LEGS_PER_TASK),
          run: (batch, thread, handle) => thread.run('paths', handle, batch),
        });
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
    const limits = await this.search(job, grades, [anchor, ...stops], {
      items: chunks(stops, LEGS_PER_TASK),
      run: (batch, thread, handle) =>
        thread.run('barringLimits', handle, anchor, batch),
    });
    return limits.flat();
  }

  /** Weighs the whole map for a vehicle, for as long as the engine is open. */
  async prepare(job: Job): Promise<void> {
    const { vehicle } = job;
    const grades = await this.pool.run(job, (thread) =>
      thread.run('mildestGrades', vehicle)
    );
    const { slowdowns } = CLEAR_ROADS;
    await this.metrics.keep(job, { vehicle, grades, slowdowns });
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

  private async search<Item, Answer>(
    job: Job,
    grades: Grades,
    stops: Stop[],
    searches: Pick<Searches<Item, Answer>, 'items' | 'run'>
  ): Promise<Answer[]> {
    const { graph } = this;
    const { slowdowns } = await this.trafficOf(job);
    const junctions = stops
      .flatMap(edgesAt)
      .map((edge) => graph.edges.tail[edge]);
    return this.metrics.search(job, {
      ...searches,
      conditions: { vehicle: job.vehicle, grades, slowdowns },
      within: cellAround(graph, junctions, FIRST_LEVEL_WEIGHED),
    });
  }
}

/** Opens the folder that `roadsBuildStep` filled, and throws if it is damaged. */
export function openGraphEngine(dir: string): Required<RoadEngine> {
  const graph = loadGraph(dir);
  const engine = new GraphEngine(graph);
  // A fault here is met again, and reported, by the first request.
  warmUp(engine, graph).catch(() => {});
  return engine;
}
