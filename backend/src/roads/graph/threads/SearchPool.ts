import { availableParallelism } from 'node:os';
import { FairQueue } from '../../FairQueue';
import type { Job } from '../../roadEngine';
import type { Graph } from '../format';
import {
  emptyCache,
  isCacheFull,
  type WeightMemory,
} from '../hierarchy/WeightMemory';
import { SearchThread } from './SearchThread';

const MAX_THREADS = 8;

export type Caller = Pick<Job, 'client' | 'signal'>;

/** The search threads, handed to clients in turn. */
export class SearchPool {
  readonly size = Math.min(availableParallelism(), MAX_THREADS);
  private readonly threads: SearchThread[];
  private readonly queue: FairQueue<SearchThread>;
  private readonly running = new Set<Promise<unknown>>();
  private emptying: Promise<void> | null = null;

  constructor(
    graph: Graph,
    private readonly memory: WeightMemory
  ) {
    this.threads = Array.from(
      { length: this.size },
      () => new SearchThread({ graph, memory })
    );
    this.queue = new FairQueue(this.threads);
  }

  run<T>(
    caller: Caller,
    work: (thread: SearchThread) => Promise<T>
  ): Promise<T> {
    return this.queue.run(caller, (thread) =>
      this.withCacheRoom(() => work(thread))
    );
  }

  map<Item, T>(
    caller: Caller,
    items: Item[],
    work: (item: Item, thread: SearchThread) => Promise<T>
  ): Promise<T[]> {
    return this.queue.map(caller, items, (item, thread) =>
      this.withCacheRoom(() => work(item, thread))
    );
  }

  async close(): Promise<void> {
    await Promise.all(this.threads.map((thread) => thread.close()));
  }

  /** A full cache is emptied as soon as the tasks that may be reading it have ended. */
  private async withCacheRoom<T>(start: () => Promise<T>): Promise<T> {
    while (isCacheFull(this.memory)) {
      await (this.emptying ??= Promise.allSettled(this.running).then(() => {
        emptyCache(this.memory);
        this.emptying = null;
      }));
    }
    const task = start();
    this.running.add(task);
    return task.finally(() => this.running.delete(task));
  }
}
