import type { Arcs, Hierarchy } from '../format';

/** Ranks are stored in 16 bits. */
export const MAX_CELL_SIZE = 2 ** 16;

type Cells = Pick<Hierarchy, 'cells' | 'vertices'>;

/** Its ranks are inner up to `innerCount`, entries up to `firstExit`, and exits up to `size`. */
export interface Cell {
  id: number;
  isLeaf: boolean;
  firstVertex: number;
  innerCount: number;
  firstExit: number;
  size: number;
}

export function cellAt({ cells }: Cells, id: number): Cell {
  return {
    id,
    isLeaf: id < cells.firstOfLevel[1],
    firstVertex: cells.firstVertex[id],
    innerCount: cells.innerCount[id],
    firstExit: cells.innerCount[id] + cells.entryCount[id],
    size: cells.firstVertex[id + 1] - cells.firstVertex[id],
  };
}

/** The smallest cell that holds all these junctions, but none below `leastLevel` unless it is the root. */
export function cellAround(
  { cells }: Cells,
  junctions: number[],
  leastLevel: number
): number {
  const rootLevel = cells.firstOfLevel.length - 2;
  let holding = new Set(junctions.map((junction) => cells.leafOf[junction]));
  for (
    let level = 0;
    holding.size > 1 || level < Math.min(leastLevel, rootLevel);
    level++
  )
    holding = new Set(Array.from(holding, (cell) => cells.parent[cell]));
  return [...holding][0];
}

/** How many numbers the arcs of a range of cells take: a cost and an extent for each. */
export function weightCount(
  { cells, up, down }: Hierarchy,
  firstCell: number,
  endCell = firstCell + 1
): number {
  const start = cells.firstVertex[firstCell];
  const end = cells.firstVertex[endCell];
  return (
    2 * (up.first[end] - up.first[start] + down.first[end] - down.first[start])
  );
}

/** A cell's downward arcs, listed under the rank that they leave. Stored, they would be a sixth of the index. */
export function arcsToLower(
  { down }: Hierarchy,
  { firstVertex, innerCount, size }: Cell
): Arcs {
  const start = down.first[firstVertex];
  const end = down.first[firstVertex + innerCount];
  const first = new Int32Array(size + 2);
  const rank = new Uint16Array(end - start);
  for (let arc = start; arc < end; arc++) first[down.rank[arc] + 2]++;
  for (let at = 1; at < first.length; at++) first[at] += first[at - 1];
  for (let lower = 0, arc = start; lower < innerCount; lower++)
    for (const last = down.first[firstVertex + lower + 1]; arc < last; arc++)
      rank[first[down.rank[arc] + 1]++] = lower;
  return { first, rank };
}

/** Tells which child each vertex of a cell enters. It is quickest when asked about one cell at a time. */
export class ChildEntries {
  private readonly children: Cell[] = [];
  private readonly childIndex = new Uint16Array(MAX_CELL_SIZE);
  private readonly childRank = new Uint16Array(MAX_CELL_SIZE);
  private listed = -1;

  constructor(private readonly hierarchy: Cells) {}

  childAt(cell: Cell, rank: number): Cell {
    if (cell.id !== this.listed) this.list(cell.id);
    return this.children[this.childIndex[rank]];
  }

  rankInChild(cell: Cell, rank: number): number {
    if (cell.id !== this.listed) this.list(cell.id);
    return this.childRank[rank];
  }

  private list(id: number): void {
    const { cells, vertices } = this.hierarchy;
    this.listed = id;
    this.children.length = 0;
    for (let at = cells.firstChild[id]; at < cells.firstChild[id + 1]; at++) {
      const child = cellAt(this.hierarchy, at);
      for (let entry = child.innerCount; entry < child.firstExit; entry++) {
        const rank = vertices.parentRank[child.firstVertex + entry];
        this.childIndex[rank] = this.children.length;
        this.childRank[rank] = entry;
      }
      this.children.push(child);
    }
  }
}
