import PQueue from 'p-queue';
import type { Job } from './roadEngine';

type Caller = Pick<Job, 'client' | 'signal'>;

/** Hands a fixed set of workers to clients in turn, so that a long request holds up nobody. */
export class FairQueue<Worker> {
  private readonly idle: Worker[];
  private readonly queue: PQueue;
  /** Each client has one task in a round. */
  private readonly nextRoundOf = new Map<string, number>();
  private round = 0;
  readonly size: number;

  constructor(workers: Worker[]) {
    this.idle = [...workers];
    this.size = workers.length;
    this.queue = new PQueue({ concurrency: this.size });
    this.queue.on('idle', () => this.nextRoundOf.clear());
  }

  run<T>(
    { client, signal }: Caller,
    work: (worker: Worker) => Promise<T>
  ): Promise<T> {
    const round = Math.max(this.round, this.nextRoundOf.get(client) ?? 0);
    this.nextRoundOf.set(client, round + 1);
    // The queue is not given the signal, since it would hand on a worker that is still busy.
    return this.queue.add(
      async () => {
        this.round = round;
        signal.throwIfAborted();
        const worker = this.idle.pop() as Worker;
        try {
          return await work(worker);
        } finally {
          this.idle.push(worker);
        }
      },
      { priority: -round, throwOnTimeout: true }
    );
  }

  /** Starts nothing after a failure, and settles only when all that it started has ended. */
  async map<Item, T>(
    caller: Caller,
    items: readonly Item[],
    work: (item: Item, worker: Worker) => Promise<T>
  ): Promise<T[]> {
    const results: T[] = [];
    const failures: unknown[] = [];
    // A few at a time, so that the requests of one client take turns too.
    const own = new PQueue({ concurrency: this.size });
    await own.addAll(
      items.map((item, index) => async () => {
        if (failures.length > 0) return;
        try {
          results[index] = await this.run(caller, (worker) =>
            work(item, worker)
          );
        } catch (error) {
          failures.push(error);
        }
      })
    );
    if (failures.length > 0) throw failures[0];
    return results;
  }
}
