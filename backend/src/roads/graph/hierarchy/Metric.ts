import type { Costing } from '../costing/Costing';
import type { Arcs, Graph } from '../format';
import { arcsToLower, cellAt, weightCount, type Cell } from './Cell';
import {
  downShift,
  upShift,
  type CellWeigher,
  type WeightSource,
} from './CellWeigher';
import type { MetricHandle } from './shareCells';
import {
  cached,
  cacheKey,
  firstCachedCell,
  type WeightMemory,
} from './WeightMemory';

/** A search from a stop follows upward arcs, and a search back from one follows downward arcs. */
export type Side = 'up' | 'down';

export const OPPOSITE = { up: 'down', down: 'up' } as const;

/** The arcs of one side of a cell. The cost of arc a is weights[2 * (a + shift)], and its extent follows. */
export interface WeighedArcs extends Arcs {
  weights: Float64Array;
  shift: number;
}

/** The best drive may leave the cells that are weighed so far. */
export class NotWeighed extends Error {}

/** The hierarchy's weights under one set of conditions, for the length of one task. */
export class Metric implements WeightSource {
  private readonly arcWeights = new Map<number, Float64Array>();
  private readonly lowerArcs = new Map<number, Arcs>();

  constructor(
    readonly graph: Graph,
    readonly costing: Costing,
    readonly weigher: CellWeigher,
    private readonly memory: WeightMemory,
    private readonly handle: MetricHandle
  ) {}

  /** For the cells above the stops, whose numbers rise with their size. */
  isWeighed(cell: number): boolean {
    return cell <= this.handle.top;
  }

  bankOf(cell: number): Float64Array {
    return this.memory.cliques[this.handle.banks[cell]];
  }

  /** Writes the cliques of these cells, whose children must have theirs. */
  customize(ids: number[]): void {
    const { graph } = this;
    const firstCached = firstCachedCell(graph, this.memory);
    let scratch = new Float64Array(0);
    for (const id of ids) {
      if (id >= firstCached) {
        this.weightsOf(cellAt(graph, id));
        continue;
      }
      const count = weightCount(graph, id);
      if (count > scratch.length) scratch = new Float64Array(2 * count);
      this.weigher.weigh(cellAt(graph, id), this, scratch);
    }
  }

  arcsOf(cell: Cell, side: Side): WeighedArcs {
    if (!this.isWeighed(cell.id)) throw new NotWeighed();
    const { graph, arcWeights } = this;
    let weights = arcWeights.get(cell.id);
    if (!weights) arcWeights.set(cell.id, (weights = this.weightsOf(cell)));
    const { first, rank } = graph[side];
    return {
      first,
      rank,
      weights,
      shift: side === 'up' ? upShift(graph, cell) : downShift(graph, cell),
    };
  }

  arcsToLower(cell: Cell): Arcs {
    const { graph, lowerArcs } = this;
    let arcs = lowerArcs.get(cell.id);
    if (!arcs) lowerArcs.set(cell.id, (arcs = arcsToLower(graph, cell)));
    return arcs;
  }

  private weightsOf(cell: Cell): Float64Array {
    const { graph } = this;
    return cached(
      this.memory,
      cacheKey(graph, this.handle.banks[cell.id], cell.id),
      weightCount(graph, cell.id),
      (weights) => this.weigher.weigh(cell, this, weights)
    );
  }
}
