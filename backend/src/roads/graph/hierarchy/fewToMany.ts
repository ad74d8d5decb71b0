import { NONE, type Graph } from '../format';
import { cellAt, type Cell } from './Cell';
import { emptyWeights, type WeightTable } from './manyToMany';
import {
  NotWeighed,
  OPPOSITE,
  type Metric,
  type Side,
  type WeighedArcs,
} from './Metric';
import { leafOfSeeds, UpwardSearch, type Seeds } from './UpwardSearch';

/** The label of all that lies outside the weighed cells: the least cost of leaving them, and no extent. */
const OUTSIDE = 2;

/** One cell's share of a downward sweep. */
class SweptCell {
  /** By rank: where the vertex's label is in the sweep's list, or 0. Below 0 until it is settled. */
  readonly labelAt: Int32Array;

  constructor(
    readonly cell: Cell,
    readonly arcs: WeighedArcs,
    readonly parent: SweptCell | null
  ) {
    this.labelAt = new Int32Array(cell.size);
  }
}

/** Spreads one upward search down to other stops, settling only the vertices above them, each once. */
class DownwardSweep {
  /** A cost and an extent for each label. The first is that of a vertex not reached. */
  readonly labels = [Infinity, Infinity, Infinity, NaN];
  private readonly cells = new Map<number, SweptCell>();
  private readonly graph: Graph;

  constructor(
    private readonly metric: Metric,
    private readonly side: Side
  ) {
    this.graph = metric.graph;
  }

  startFrom(seeds: Seeds): void {
    const { labels } = this;
    labels.length = OUTSIDE + 2;
    for (const { labelAt } of this.cells.values()) labelAt.fill(0);
    const search = new UpwardSearch(this.metric, this.side, seeds);
    while (this.metric.isWeighed(search.nextCell)) {
      const stage = search.step();
      if (!stage) break;
      const { labelAt } = this.sweptCell(stage.cell.id);
      for (const { rank, cost, extent } of stage.labels)
        labelAt[rank] = 2 - labels.push(cost, extent);
    }
    labels[OUTSIDE] = search.floor;
  }

  reach(seeds: Seeds, table: WeightTable, pair: number): void {
    const { graph, labels } = this;
    if (seeds.length === 0) return;
    const leaf = this.sweptCell(leafOfSeeds(graph, seeds));
    for (const { state, cost, extent } of seeds) {
      const at = this.settle(leaf, graph.vertices.leafRank[state]);
      if (labels[at] + cost >= table.cost[pair]) continue;
      table.cost[pair] = labels[at] + cost;
      table.extent[pair] = labels[at + 1] + extent;
    }
  }

  private sweptCell(id: number): SweptCell {
    let swept = this.cells.get(id);
    if (!swept) {
      const cell = cellAt(this.graph, id);
      const parent = this.graph.cells.parent[id];
      swept = new SweptCell(
        cell,
        this.metric.arcsOf(cell, OPPOSITE[this.side]),
        parent === NONE || !this.metric.isWeighed(parent)
          ? null
          : this.sweptCell(parent)
      );
      this.cells.set(id, swept);
    }
    return swept;
  }

  private settle(swept: SweptCell, rank: number): number {
    const { labels } = this;
    const { cell, labelAt } = swept;
    if (labelAt[rank] > 0) return labelAt[rank];
    const vertex = cell.firstVertex + rank;
    if (rank >= cell.innerCount)
      return (labelAt[rank] = swept.parent
        ? this.settle(swept.parent, this.graph.vertices.parentRank[vertex])
        : OUTSIDE);
    const { first, rank: higher, weights, shift } = swept.arcs;
    let cost = labels[0 - labelAt[rank]];
    let extent = labels[1 - labelAt[rank]];
    // The highest first, which keeps the recursion shallow.
    for (
      let arc = first[vertex + 1] - 1, start = first[vertex];
      arc >= start;
      arc--
    ) {
      let above = labelAt[higher[arc]];
      if (above <= 0) above = this.settle(swept, higher[arc]);
      const total = labels[above] + weights[2 * (arc + shift)];
      if (total < cost) {
        cost = total;
        extent = labels[above + 1] + weights[2 * (arc + shift) + 1];
      }
    }
    return (labelAt[rank] = labels.push(cost, extent) - 2);
  }
}

/** A few rows or a few columns. One sweep for each beats a search from every stop. */
export function fewToMany(
  metric: Metric,
  sources: Seeds[],
  targets: Seeds[]
): WeightTable {
  const table = emptyWeights(sources.length * targets.length);
  const isByRow = sources.length <= targets.length;
  const [few, many] = isByRow ? [sources, targets] : [targets, sources];
  const sweep = new DownwardSweep(metric, isByRow ? 'up' : 'down');
  for (let one = 0; one < few.length; one++) {
    if (few[one].length === 0) continue;
    sweep.startFrom(few[one]);
    for (let other = 0; other < many.length; other++)
      sweep.reach(
        many[other],
        table,
        isByRow ? one * many.length + other : other * few.length + one
      );
  }
  if (table.extent.includes(NaN)) throw new NotWeighed();
  return table;
}
