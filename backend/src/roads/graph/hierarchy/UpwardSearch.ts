import type { Turn } from '../costing/Costing';
import type { Weight } from '../costing/weight';
import { NONE, type Graph } from '../format';
import { edgeOf } from '../topology';
import { cellAt, MAX_CELL_SIZE, type Cell } from './Cell';
import { OPPOSITE, type Metric, type Side, type WeighedArcs } from './Metric';

/** The drives between a stop and the starts of some states, which all leave one junction. */
export type Seeds = Turn[];

export interface Label extends Weight {
  rank: number;
}

/** What a search settled among the inner vertices of one cell, by ascending rank. */
export interface Stage {
  cell: Cell;
  labels: Label[];
}

/** By rank, a cost and an extent. It is blank between steps, so a thread's searches share it. */
const tentative = new Float64Array(2 * MAX_CELL_SIZE).fill(Infinity);

export function leafOfSeeds(graph: Graph, seeds: Seeds): number {
  return seeds.length === 0
    ? NONE
    : graph.cells.leafOf[graph.edges.tail[edgeOf(graph, seeds[0].state)]];
}

/** Stall-on-demand: no best drive passes a vertex that is reached more cheaply from above. */
function isStalled(
  { first, rank, weights, shift }: WeighedArcs,
  vertex: number,
  cost: number
): boolean {
  for (let arc = first[vertex], end = first[vertex + 1]; arc < end; arc++)
    if (tentative[2 * rank[arc]] + weights[2 * (arc + shift)] < cost)
      return true;
  return false;
}

function relax(
  { first, rank, weights, shift }: WeighedArcs,
  vertex: number,
  cost: number,
  extent: number
): void {
  const end = first[vertex + 1];
  let arc = first[vertex];
  for (let at = 2 * (arc + shift); arc < end; arc++, at += 2) {
    const to = 2 * rank[arc];
    const total = cost + weights[at];
    if (total < tentative[to]) {
      tentative[to] = total;
      tentative[to + 1] = extent + weights[at + 1];
    }
  }
}

/** A search from or back from a stop that only ever goes to higher ranks, one level at a time. */
export class UpwardSearch {
  /** By level. */
  readonly stages: Stage[] = [];
  /** No label of a later stage costs less. */
  floor = 0;
  nextCell: number;
  private frontier: Label[];

  constructor(
    private readonly metric: Metric,
    readonly side: Side,
    readonly seeds: Seeds
  ) {
    const { graph } = metric;
    this.nextCell = leafOfSeeds(graph, seeds);
    this.frontier = seeds.map(({ state, cost, extent }) => ({
      rank: graph.vertices.leafRank[state],
      cost,
      extent,
    }));
    if (seeds.length === 0) this.floor = Infinity;
  }

  /** Searches the next cell for drives that cost less than `bound`. Null once there are none. */
  step(bound = Infinity): Stage | null {
    if (this.floor >= bound) {
      this.floor = Infinity;
      return null;
    }
    const { graph } = this.metric;
    const cell = cellAt(graph, this.nextCell);
    const stage = { cell, labels: this.settle(cell, bound) };
    this.stages.push(stage);
    this.leave(cell);
    return stage;
  }

  private settle(cell: Cell, bound: number): Label[] {
    const { firstVertex, innerCount } = cell;
    const onward = this.metric.arcsOf(cell, this.side);
    const backward = this.metric.arcsOf(cell, OPPOSITE[this.side]);
    for (const { rank, cost, extent } of this.frontier) {
      tentative[2 * rank] = cost;
      tentative[2 * rank + 1] = extent;
    }
    const labels: Label[] = [];
    for (let rank = 0; rank < innerCount; rank++) {
      const cost = tentative[2 * rank];
      if (cost === Infinity) continue;
      tentative[2 * rank] = Infinity;
      if (cost >= bound || isStalled(backward, firstVertex + rank, cost))
        continue;
      const extent = tentative[2 * rank + 1];
      labels.push({ rank, cost, extent });
      relax(onward, firstVertex + rank, cost, extent);
    }
    return labels;
  }

  private leave(cell: Cell): void {
    const { cells, vertices } = this.metric.graph;
    this.nextCell = cells.parent[cell.id];
    this.frontier = [];
    this.floor = Infinity;
    for (let rank = cell.innerCount; rank < cell.size; rank++) {
      const cost = tentative[2 * rank];
      if (cost === Infinity) continue;
      tentative[2 * rank] = Infinity;
      this.floor = Math.min(this.floor, cost);
      this.frontier.push({
        rank: vertices.parentRank[cell.firstVertex + rank],
        cost,
        extent: tentative[2 * rank + 1],
      });
    }
  }
}
