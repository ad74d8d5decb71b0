import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { startWorker } from '../../../common';
import type { Graph } from '../format';
import type { WeightMemory } from '../hierarchy/WeightMemory';
import type { RoadIndex } from '../RoadIndex';

/** V8 would let each thread's grow to 48 MB, a step at a time over many minutes. */
const YOUNG_HEAP_MB = 12;

/** A RoadIndex in a thread, for one task at a time. After a fault the next task gets a new thread. */
export class SearchThread {
  private worker: Worker | null = null;
  private readonly closing = new AbortController();

  constructor(
    private readonly shared: { graph: Graph; memory: WeightMemory }
  ) {}

  /** A search gives null in place of throwing NotWeighed. */
  async run<Task extends keyof RoadIndex>(
    task: Task,
    ...args: Parameters<RoadIndex[Task]>
  ): Promise<ReturnType<RoadIndex[Task]>> {
    const { signal } = this.closing;
    signal.throwIfAborted();
    const worker = (this.worker ??= startWorker(
      new URL('./roadSearch.worker.ts', import.meta.url),
      {
        workerData: this.shared,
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
