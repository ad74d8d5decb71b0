import { range, sum } from 'd3-array';
import { chunks } from '../../blocks';
import { NONE, type Graph } from '../format';
import { weightCount } from '../hierarchy/Cell';
import type { MetricHandle, MetricLayout } from '../hierarchy/shareCells';
import { cacheKey, type WeightMemory } from '../hierarchy/WeightMemory';
import type { Caller, SearchPool } from './SearchPool';
import type { SearchThread } from './SearchThread';

/** Some tens of milliseconds of work. */
const WEIGHTS_PER_TASK = 5e5;

const UNWEIGHED = 0;
const UNDER_WAY = 1;
const WEIGHED = 2;

/** Has each clique weighed once, when a search first needs it, however many metrics share it. */
export class Weighings {
  /** By bank and cell. */
  private readonly states: Uint8Array;
  private readonly running = new Set<Promise<void>>();

  constructor(
    private readonly graph: Graph,
    private readonly memory: WeightMemory,
    private readonly pool: Pick<SearchPool, 'map' | 'size'>
  ) {
    this.states = new Uint8Array(memory.cachedUpTo.length);
  }

  /** For cells whose bank held a metric that is gone. */
  forget(layout: MetricLayout, cells: number[]): void {
    this.mark(layout, cells, UNWEIGHED);
    for (const cell of cells)
      Atomics.store(this.memory.cachedUpTo, this.keyOf(layout, cell), 0);
  }

  /** Weighs a cell and all within it. */
  async weigh(
    caller: Caller,
    layout: MetricLayout,
    cell: number
  ): Promise<MetricHandle> {
    const { parent } = this.graph.cells;
    if (!this.isWeighed(layout, cell))
      await this.weighRange(caller, { ...layout, top: cell }, cell, cell + 1);
    let top = cell;
    while (parent[top] !== NONE && this.isWeighed(layout, parent[top]))
      top = parent[top];
    return { ...layout, top };
  }

  private async weighRange(
    caller: Caller,
    handle: MetricHandle,
    first: number,
    end: number
  ): Promise<void> {
    const { graph, pool } = this;
    const { firstChild, firstOfLevel } = graph.cells;
    if (first >= firstOfLevel[1])
      await this.weighRange(caller, handle, firstChild[first], firstChild[end]);
    const unweighed = (): number[] =>
      range(first, end).filter((cell) => !this.isWeighed(handle, cell));
    // A second round is for the cells of another caller's task that failed.
    for (let cells = unweighed(); cells.length > 0; cells = unweighed()) {
      const weights = sum(cells, (cell) => weightCount(graph, cell));
      const taskCount = Math.max(pool.size, weights / WEIGHTS_PER_TASK);
      await pool.map(
        caller,
        chunks(cells, Math.ceil(cells.length / taskCount)),
        (batch, thread) => this.weighBatch(handle, batch, thread)
      );
      if (unweighed().length > 0) await Promise.allSettled(this.running);
    }
  }

  private async weighBatch(
    handle: MetricHandle,
    batch: number[],
    thread: SearchThread
  ): Promise<void> {
    const cells = batch.filter(
      (cell) => this.states[this.keyOf(handle, cell)] === UNWEIGHED
    );
    if (cells.length === 0) return;
    this.mark(handle, cells, UNDER_WAY);
    const task = thread.run('customize', handle, cells);
    this.running.add(task);
    try {
      await task;
      this.mark(handle, cells, WEIGHED);
    } catch (error) {
      this.mark(handle, cells, UNWEIGHED);
      throw error;
    } finally {
      this.running.delete(task);
    }
  }

  private keyOf({ banks }: MetricLayout, cell: number): number {
    return cacheKey(this.graph, banks[cell], cell);
  }

  isWeighed(layout: MetricLayout, cell: number): boolean {
    return this.states[this.keyOf(layout, cell)] === WEIGHED;
  }

  private mark(layout: MetricLayout, cells: number[], state: number): void {
    for (const cell of cells) this.states[this.keyOf(layout, cell)] = state;
  }
}
