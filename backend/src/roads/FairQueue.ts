import { ApiError } from '../common';
import type { Job } from './ports';

const MAX_WAIT_MS = 10_000;

type Caller = Pick<Job, 'client' | 'signal'>;

/** Hands a fixed set of workers to clients in turn, so that a long request holds up nobody. */
export class FairQueue<Worker> {
  private readonly idle: Worker[];
  /** In the order in which the clients are served. */
  private readonly waiting = new Map<string, Set<(worker: Worker) => void>>();
  readonly size: number;

  constructor(workers: Worker[]) {
    this.idle = [...workers];
    this.size = workers.length;
  }

  async run<T>(
    caller: Caller,
    work: (worker: Worker) => Promise<T>
  ): Promise<T> {
    const worker = await this.acquire(caller);
    try {
      return await work(worker);
    } finally {
      this.release(worker);
    }
  }

  /** Starts nothing after a failure, and settles only when all that it started has ended. */
  async map<Item, T>(
    caller: Caller,
    items: readonly Item[],
    work: (item: Item, worker: Worker) => Promise<T>
  ): Promise<T[]> {
    const results: T[] = [];
    const failures: unknown[] = [];
    let next = 0;
    const lanes = Array.from({ length: this.size }, async () => {
      while (next < items.length && failures.length === 0) {
        const index = next++;
        try {
          results[index] = await this.run(caller, (worker) =>
            work(items[index], worker)
          );
        } catch (error) {
          failures.push(error);
        }
      }
    });
    await Promise.all(lanes);
    if (failures.length > 0) throw failures[0];
    return results;
  }

  private async acquire({ client, signal }: Caller): Promise<Worker> {
    signal.throwIfAborted();
    if (this.idle.length > 0) return this.idle.pop() as Worker;

    const { waiting } = this;
    const turns = waiting.get(client) ?? new Set();
    waiting.set(client, turns);
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        leave();
        reject(
          new ApiError('busy', 'The server is busy with other routes.', {
            retryAfterSeconds: 5,
          })
        );
      }, MAX_WAIT_MS);
      function leave(): void {
        clearTimeout(timer);
        signal.removeEventListener('abort', abandon);
        turns.delete(start);
        if (turns.size === 0) waiting.delete(client);
      }
      function abandon(): void {
        leave();
        reject(signal.reason);
      }
      function start(worker: Worker): void {
        leave();
        resolve(worker);
      }
      signal.addEventListener('abort', abandon);
      turns.add(start);
    });
  }

  private release(worker: Worker): void {
    const [first] = this.waiting;
    if (!first) {
      this.idle.push(worker);
      return;
    }
    const [client, turns] = first;
    this.waiting.delete(client);
    this.waiting.set(client, turns);
    const [start] = turns;
    start(worker);
  }
}
