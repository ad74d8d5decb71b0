import { bisectRight, range } from 'd3-array';
import { ApiError } from '../../../common';
import { FairQueue } from '../../FairQueue';
import type { Job } from '../../roadEngine';
import type { Conditions } from '../costing/Access';
import type { Graph } from '../format';
import {
  haveOnePace,
  shareCells,
  type MetricHandle,
  type MetricLayout,
} from '../hierarchy/shareCells';
import type { WeightMemory } from '../hierarchy/WeightMemory';
import type { Caller, SearchPool } from './SearchPool';
import type { SearchThread } from './SearchThread';
import { waitAtMost } from './waitAtMost';
import { Weighings } from './Weighings';

/** A caller waits this long for its metric, which leaves it time to search within the app's 15 s. */
const MAX_WAIT_MS = 12_000;
/** It waits only this long for its turn, since a crowded server also searches slowly. */
const MAX_QUEUE_MS = 6000;
/** A wait as short as this is quicker than asking again. */
const LEAST_WAIT_MS = 2000;

export interface Searches<Item, Answer> {
  conditions: Conditions;
  /** A cell that holds all their stops. */
  within: number;
  items: Item[];
  /** Null when the best drive may leave the weighed cells. */
  run: (
    item: Item,
    thread: SearchThread,
    handle: MetricHandle
  ) => Promise<Answer | null>;
}

interface Entry {
  layout: MetricLayout;
  users: number;
}

function areSame(a: Conditions, b: Conditions): boolean {
  return (
    a.slowdowns === b.slowdowns &&
    Buffer.compare(a.grades, b.grades) === 0 &&
    haveOnePace(a, b)
  );
}

/** The metrics last asked for. There are never more than banks, so each cell always finds a free one. */
export class MetricStore {
  /** Least recently used first. */
  private readonly entries = new Set<Entry>();
  /** So few users at once that some metric is always free to go. */
  private readonly users: FairQueue<Float64Array>;
  /** By level. Were many metrics weighed side by side, none would be ready in time. */
  private readonly queues: FairQueue<number>[];
  private readonly weighings: Weighings;

  constructor(
    private readonly graph: Graph,
    private readonly memory: WeightMemory,
    private readonly pool: Pick<SearchPool, 'map' | 'size'>,
    keptCount: number
  ) {
    this.users = new FairQueue(memory.cliques.slice(keptCount));
    this.queues = Array.from(
      graph.cells.firstOfLevel,
      () => new FairQueue(range(pool.size))
    );
    this.weighings = new Weighings(graph, memory, pool);
  }

  /** Weighs the whole map and never drops the metric. It may be called `keptCount` times. */
  async keep(caller: Caller, conditions: Conditions): Promise<void> {
    const root = this.graph.cells.parent.length - 1;
    await this.weighings.weigh(caller, this.hold(conditions).layout, root);
  }

  search<Item, Answer>(
    caller: Job,
    searches: Searches<Item, Answer>
  ): Promise<Answer[]> {
    const { conditions, within } = searches;
    const deadline = caller.askedMs + MAX_WAIT_MS;
    const known = this.find(conditions);
    const isReady = known && this.weighings.isWeighed(known.layout, within);
    const level = bisectRight(this.graph.cells.firstOfLevel, within) - 1;
    const enqueue = (turn: () => Promise<Answer[]>): Promise<Answer[]> =>
      isReady
        ? this.users.run(caller, turn)
        : this.queues[level].run(caller, () => this.users.run(caller, turn));
    const queueMs = caller.askedMs + MAX_QUEUE_MS - Date.now();
    return new Promise((resolve, reject) => {
      waitAtMost(Math.max(LEAST_WAIT_MS, queueMs), enqueue, () => {
        const entry = this.hold(conditions);
        return this.widen(caller, searches, (cell) =>
          this.weighBy(deadline, caller, entry.layout, cell, reject)
        ).finally(() => entry.users--);
      }).then(resolve, reject);
    });
  }

  /** The weighing outlasts a caller that leaves or is sent away, so that it is done at its return. */
  private async weighBy(
    deadline: number,
    { client }: Caller,
    layout: MetricLayout,
    cell: number,
    sendAway: (error: ApiError) => void
  ): Promise<MetricHandle> {
    let late: ApiError | undefined;
    const timer = setTimeout(
      () => {
        late = new ApiError(
          'busy',
          'The server is preparing the roads for this vehicle.'
        );
        sendAway(late);
      },
      Math.max(LEAST_WAIT_MS, deadline - Date.now())
    );
    const stayer = { client, signal: new AbortController().signal };
    const handle = await this.weighings
      .weigh(stayer, layout, cell)
      .finally(() => clearTimeout(timer));
    if (late) throw late;
    return handle;
  }

  /** Weighs ever larger cells until every search has its answer, so a round in town never weighs the country. */
  private async widen<Item, Answer>(
    caller: Caller,
    { within, items, run }: Searches<Item, Answer>,
    weigh: (cell: number) => Promise<MetricHandle>
  ): Promise<Answer[]> {
    const answers: (Answer | null)[] = [];
    let cell = within;
    let open = [...items.keys()];
    while (open.length > 0) {
      const handle = await weigh(cell);
      await this.pool.map(caller, open, async (index, thread) => {
        answers[index] = await run(items[index], thread, handle);
      });
      open = open.filter((index) => answers[index] === null);
      cell = this.graph.cells.parent[handle.top];
    }
    return answers as Answer[];
  }

  private find(conditions: Conditions): Entry | undefined {
    return [...this.entries].find(({ layout }) =>
      areSame(layout.conditions, conditions)
    );
  }

  private hold(conditions: Conditions): Entry {
    const { entries } = this;
    const entry = this.find(conditions) ?? {
      layout: this.layOut(conditions),
      users: 0,
    };
    entries.delete(entry);
    entries.add(entry);
    entry.users++;
    return entry;
  }

  private layOut(conditions: Conditions): MetricLayout {
    if (this.entries.size === this.memory.cliques.length) this.dropOne();
    const { layout, ownCells } = shareCells(
      this.graph,
      conditions,
      Array.from(this.entries, (other) => other.layout)
    );
    this.weighings.forget(layout, ownCells);
    return layout;
  }

  /** The only metric of a pace is the dearest to make again, so it goes last. */
  private dropOne(): void {
    const all = [...this.entries];
    const idle = all.filter(({ users }) => users === 0);
    const sharesPace = (entry: Entry): boolean =>
      all.some(
        (other) =>
          other !== entry &&
          haveOnePace(other.layout.conditions, entry.layout.conditions)
      );
    this.entries.delete(idle.find(sharesPace) ?? idle[0]);
  }
}
