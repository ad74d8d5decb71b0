import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { startWorker } from '../../common';
import type { Graph } from './format';
import type { Searcher } from './search/Searcher';

/** V8 would let each thread's grow to 48 MB, a step at a time over many minutes. */
const YOUNG_HEAP_MB = 12;

/** A Searcher in a thread, for one task at a time. After a fault the next task gets a new thread. */
export class SearchThread {
  private worker: Worker | null = null;
  private readonly closing = new AbortController();

  constructor(private readonly graph: Graph) {}

  async run<Task extends keyof Searcher>(
    task: Task,
    ...args: Parameters<Searcher[Task]>
  ): Promise<ReturnType<Searcher[Task]>> {
    const { signal } = this.closing;
    signal.throwIfAborted();
    const worker = (this.worker ??= startWorker(
      new URL('./search/roadSearch.worker.ts', import.meta.url),
      {
        workerData: this.graph,
        resourceLimits: { maxYoungGenerationSizeMb: YOUNG_HEAP_MB },
      }
    ));
    try {
      worker.postMessage({ task, args });
      const [result] = await once(worker, 'message', { signal });
      return result;
    } catch (error) {
      this.worker = null;
      await worker.terminate();
      throw error;
    }
  }

  async close(): Promise<void> {
    this.closing.abort();
    await this.worker?.terminate();
  }
}
