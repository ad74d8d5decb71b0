import { ApiError } from '../../../common';
import { chunks } from '../../blocks';
import { FairQueue } from '../../FairQueue';
import type { Conditions } from '../costing/Access';
import type { Graph } from '../format';
import { weightCount } from '../hierarchy/Cell';
import {
  haveOnePace,
  shareCells,
  type MetricHandle,
} from '../hierarchy/shareCells';
import type { WeightMemory } from '../hierarchy/WeightMemory';
import type { Caller, SearchPool } from './SearchPool';
import { sum } from 'd3-array';

/** A caller waits this long for its metric, which leaves it time to search within the app's 15 s. */
const MAX_WAIT_MS = 12_000;
/** Some tens of milliseconds of work. */
const WEIGHTS_PER_TASK = 2e6;

interface Entry {
  handle: MetricHandle;
  ready: Promise<void>;
  users: number;
  hasFailed: boolean;
}

function areSame(a: Conditions, b: Conditions): boolean {
  return (
    haveOnePace(a, b) &&
    a.slowdowns === b.slowdowns &&
    Buffer.compare(a.grades, b.grades) === 0
  );
}

/** The metrics last asked for. There are never more than banks, so each cell always finds a free one. */
export class MetricStore {
  /** Least recently used first. */
  private readonly entries = new Set<Entry>();
  /** As many users at once as there are banks, so that some metric is always free to go. */
  private readonly users: FairQueue<Float64Array>;

  constructor(
    private readonly graph: Graph,
    private readonly memory: WeightMemory,
    private readonly pool: Pick<SearchPool, 'map' | 'size'>
  ) {
    this.users = new FairQueue(memory.cliques);
  }

  use<T>(
    caller: Caller,
    conditions: Conditions,
    work: (handle: MetricHandle) => Promise<T>
  ): Promise<T> {
    return new Promise((resolve, reject) => {
      // The hold outlasts a caller that is sent away, so the weighing goes on for its return.
      const hold = async (): Promise<void> => {
        const entry = this.entryFor(caller, conditions);
        let isSentAway = false;
        const timer = setTimeout(() => {
          isSentAway = true;
          reject(
            new ApiError(
              'busy',
              'The server is preparing the roads for this vehicle.'
            )
          );
        }, MAX_WAIT_MS);
        entry.users++;
        try {
          await entry.ready.finally(() => clearTimeout(timer));
          if (!isSentAway) resolve(await work(entry.handle));
        } finally {
          entry.users--;
        }
      };
      this.users.run(caller, hold).catch(reject);
    });
  }

  private entryFor(caller: Caller, conditions: Conditions): Entry {
    const { entries } = this;
    const entry =
      [...entries].find(
        ({ handle, hasFailed }) =>
          !hasFailed && areSame(handle.conditions, conditions)
      ) ?? this.create(caller, conditions);
    entries.delete(entry);
    entries.add(entry);
    return entry;
  }

  private create({ client }: Caller, conditions: Conditions): Entry {
    if (this.entries.size === this.memory.cliques.length) this.dropOne();
    const others = [...this.entries].filter(({ hasFailed }) => !hasFailed);
    const { handle, unweighed } = shareCells(
      this.graph,
      this.memory,
      conditions,
      others.map((other) => other.handle)
    );
    const lenders = others.filter((other) =>
      haveOnePace(other.handle.conditions, conditions)
    );
    // Others may come to wait for the same metric, so the weighing goes on when its caller leaves.
    const stayer = { client, signal: new AbortController().signal };
    const ready = Promise.all(lenders.map((lender) => lender.ready))
      .then(() => this.customize(stayer, handle, unweighed))
      .catch((error) => {
        entry.hasFailed = true;
        throw error;
      });
    const entry: Entry = { handle, ready, users: 0, hasFailed: false };
    return entry;
  }

  /** The last metric of a pace is the dearest to make again, so it goes last. */
  private dropOne(): void {
    const all = [...this.entries];
    const idle = all.filter(({ users }) => users === 0);
    const hasNewerOfPace = (entry: Entry): boolean =>
      all.findLast(({ handle }) =>
        haveOnePace(handle.conditions, entry.handle.conditions)
      ) !== entry;
    this.entries.delete(idle.find(hasNewerOfPace) ?? idle[0]);
  }

  private async customize(
    caller: Caller,
    handle: MetricHandle,
    levels: number[][]
  ): Promise<void> {
    for (const cells of levels.filter(({ length }) => length > 0)) {
      const weights = sum(cells, (cell) => weightCount(this.graph, cell));
      const taskCount = Math.max(
        2 * this.pool.size,
        weights / WEIGHTS_PER_TASK
      );
      await this.pool.map(
        caller,
        chunks(cells, Math.ceil(cells.length / taskCount)),
        (batch, thread) => thread.run('customize', handle, batch)
      );
    }
  }
}
