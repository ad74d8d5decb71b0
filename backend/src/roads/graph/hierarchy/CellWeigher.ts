import type { Costing } from '../costing/Costing';
import type { Arcs, Graph } from '../format';
import { arcsToLower, ChildEntries, MAX_CELL_SIZE, type Cell } from './Cell';

/** Where a cell's first weights come from, and where its clique goes. */
export interface WeightSource {
  costing: Costing;
  bankOf: (cell: number) => Float64Array;
}

/** The weights of a cell's arcs lie side by side, upward ones first. Arc a is at 2 * (a + shift). */
export function upShift({ up }: Graph, { firstVertex }: Cell): number {
  return 0 - up.first[firstVertex];
}

export function downShift(
  { up, down }: Graph,
  { firstVertex, size }: Cell
): number {
  return (
    up.first[firstVertex + size] -
    up.first[firstVertex] -
    down.first[firstVertex]
  );
}

/** Where the weights from an entry to each exit begin in the cell's bank. */
export function cliqueRow({ cells }: Graph, cell: Cell, entry: number): number {
  return (
    2 *
    (cells.firstClique[cell.id] +
      (entry - cell.innerCount) * (cell.size - cell.firstExit))
  );
}

/** Customizes one cell at a time, row by row, as in Gaussian elimination over (min, +). */
export class CellWeigher {
  /** By rank: the best weight from the vertex in hand. */
  private readonly row = new Float64Array(2 * MAX_CELL_SIZE).fill(Infinity);
  private readonly nextDownArc = new Int32Array(MAX_CELL_SIZE);
  readonly entries: ChildEntries;

  constructor(private readonly graph: Graph) {
    this.entries = new ChildEntries(graph);
  }

  /** Fills in the cell's arcs and its clique. The cliques of its children must be there already. */
  weigh(cell: Cell, source: WeightSource, weights: Float64Array): void {
    const { graph, nextDownArc } = this;
    const lower = arcsToLower(graph, cell);
    const shift = downShift(graph, cell);
    for (let rank = 0; rank < cell.innerCount; rank++)
      nextDownArc[rank] = graph.down.first[cell.firstVertex + rank] + shift;
    for (let rank = 0; rank < cell.firstExit; rank++) {
      if (cell.isLeaf) this.startFromTurns(cell, rank, source.costing);
      else this.startFromChild(cell, rank, source);
      this.passLowerRanks(cell, lower, rank, weights);
      if (rank < cell.innerCount) this.storeUpArcs(cell, rank, weights);
      else this.storeCliqueRow(cell, rank, source.bankOf(cell.id));
    }
  }

  private startFromTurns(cell: Cell, rank: number, costing: Costing): void {
    const { row } = this;
    const { state, leafRank } = this.graph.vertices;
    const count = costing.findTurns(state[cell.firstVertex + rank], 1);
    for (let index = 0; index < count; index++) {
      const turn = costing.turns[index];
      const to = 2 * leafRank[turn.state];
      row[to] = turn.cost;
      row[to + 1] = turn.extent;
    }
  }

  private startFromChild(cell: Cell, rank: number, source: WeightSource): void {
    const { graph, row, entries } = this;
    const { parentRank } = graph.vertices;
    const child = entries.childAt(cell, rank);
    const bank = source.bankOf(child.id);
    let at = cliqueRow(graph, child, entries.rankInChild(cell, rank));
    const end = child.firstVertex + child.size;
    for (let exit = child.firstVertex + child.firstExit; exit < end; exit++) {
      const to = 2 * parentRank[exit];
      row[to] = bank[at++];
      row[to + 1] = bank[at++];
    }
  }

  private passLowerRanks(
    cell: Cell,
    { first: firstLower, rank: lowerRank }: Arcs,
    rank: number,
    weights: Float64Array
  ): void {
    const { graph, row, nextDownArc } = this;
    const { first: firstUp, rank: upRank } = graph.up;
    const { firstVertex } = cell;
    const shift = upShift(graph, cell);
    const lastLink = firstLower[rank + 1];
    for (let link = firstLower[rank]; link < lastLink; link++) {
      const via = lowerRank[link];
      const cost = row[2 * via];
      const extent = row[2 * via + 1];
      const downArc = 2 * nextDownArc[via]++;
      weights[downArc] = cost;
      weights[downArc + 1] = extent;
      if (cost === Infinity) continue;
      row[2 * via] = Infinity;
      const end = firstUp[firstVertex + via + 1];
      let arc = firstUp[firstVertex + via];
      for (let at = 2 * (arc + shift); arc < end; arc++, at += 2) {
        const to = 2 * upRank[arc];
        const total = cost + weights[at];
        if (total < row[to]) {
          row[to] = total;
          row[to + 1] = extent + weights[at + 1];
        }
      }
    }
    row[2 * rank] = Infinity;
  }

  private storeUpArcs(cell: Cell, rank: number, weights: Float64Array): void {
    const { graph, row } = this;
    const { first, rank: upRank } = graph.up;
    const end = first[cell.firstVertex + rank + 1];
    let arc = first[cell.firstVertex + rank];
    for (let at = 2 * (arc + upShift(graph, cell)); arc < end; arc++) {
      const to = 2 * upRank[arc];
      weights[at++] = row[to];
      weights[at++] = row[to + 1];
      row[to] = Infinity;
    }
  }

  private storeCliqueRow(cell: Cell, entry: number, bank: Float64Array): void {
    const { row } = this;
    let at = cliqueRow(this.graph, cell, entry);
    for (let from = 2 * cell.firstExit; from < 2 * cell.size; from++) {
      bank[at++] = row[from];
      row[from] = Infinity;
    }
  }
}
