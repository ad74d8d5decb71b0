import type { Arcs, Hierarchy, Network } from '../format';
import { cellAt, ChildEntries, type Cell } from '../hierarchy/Cell';
import { edgeOf, exitsOf, headOf, stateAfter } from '../topology';
import { List } from './lists';
import type { Progress } from './progress';

class GrowingArcs {
  readonly first: Int32Array;
  readonly ranks = new List<Uint16Array>(Uint16Array);

  constructor(vertexCount: number) {
    this.first = new Int32Array(vertexCount + 1);
  }

  endVertex(vertex: number): void {
    this.first[vertex + 1] = this.ranks.length;
  }

  finish(): Arcs {
    return { first: this.first, rank: this.ranks.view() };
  }
}

/** Every shortcut that some vehicle or some traffic could need. Weights come later. */
export function addShortcuts(
  graph: Network & Pick<Hierarchy, 'cells' | 'vertices'>,
  onProgress: Progress
): Pick<Hierarchy, 'up' | 'down'> {
  const { state, leafRank, parentRank } = graph.vertices;
  const up = new GrowingArcs(parentRank.length);
  const down = new GrowingArcs(parentRank.length);
  const entries = new ChildEntries(graph);

  /** Those one turn away in a leaf, and one child away in any other cell. */
  function markNeighbours(
    cell: Cell,
    rank: number,
    isReached: Uint8Array
  ): void {
    if (cell.isLeaf) {
      const from = state[cell.firstVertex + rank];
      for (const edge of exitsOf(graph, headOf(graph, edgeOf(graph, from))))
        isReached[leafRank[stateAfter(graph, from, edge)]] = 1;
      return;
    }
    const child = entries.childAt(cell, rank);
    for (let exit = child.firstExit; exit < child.size; exit++)
      isReached[parentRank[child.firstVertex + exit]] = 1;
  }

  function contract(cell: Cell): void {
    const { firstVertex, innerCount, firstExit, size } = cell;
    const isReached = new Uint8Array(size);
    const tailsOf = Array.from({ length: size }, (): number[] => []);
    for (let rank = 0; rank < size; rank++) {
      if (rank < firstExit) markNeighbours(cell, rank, isReached);
      for (let other = 0; other < size; other++) {
        if (!isReached[other]) continue;
        isReached[other] = 0;
        if (other < Math.min(rank, innerCount)) {
          tailsOf[other].push(rank);
          const { items } = up.ranks;
          const end = up.first[firstVertex + other + 1];
          for (let arc = up.first[firstVertex + other]; arc < end; arc++)
            isReached[items[arc]] = 1;
        } else if (other > rank && rank < innerCount) {
          up.ranks.push(other);
        }
      }
      up.endVertex(firstVertex + rank);
    }
    tailsOf.forEach((tails, rank) => {
      for (const tail of tails) down.ranks.push(tail);
      down.endVertex(firstVertex + rank);
    });
    onProgress((firstVertex + size) / parentRank.length);
  }

  graph.cells.parent.forEach((_, id) => contract(cellAt(graph, id)));
  return { up: up.finish(), down: down.finish() };
}
