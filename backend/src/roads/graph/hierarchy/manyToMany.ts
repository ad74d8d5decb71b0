import type { Cell } from './Cell';
import type { Stage, UpwardSearch } from './UpwardSearch';

/** The best drive from each source to each target, row by row. */
export interface WeightTable {
  cost: Float64Array;
  extent: Float64Array;
}

/** The targets' labels in one cell, side by side for each rank. */
interface Buckets extends WeightTable {
  first: Int32Array;
  column: Int32Array;
}

export function emptyWeights(count: number): WeightTable {
  return {
    cost: new Float64Array(count).fill(Infinity),
    extent: new Float64Array(count),
  };
}

function fillBuckets(cell: Cell, stages: (Stage | null)[]): Buckets {
  const first = new Int32Array(cell.innerCount + 2);
  for (const stage of stages)
    if (stage?.cell.id === cell.id)
      for (const { rank } of stage.labels) first[rank + 2]++;
  for (let at = 1; at < first.length; at++) first[at] += first[at - 1];
  const column = new Int32Array(first[first.length - 1]);
  const { cost, extent } = emptyWeights(column.length);
  for (let index = 0; index < stages.length; index++) {
    const stage = stages[index];
    if (stage?.cell.id !== cell.id) continue;
    for (const label of stage.labels) {
      const entry = first[label.rank + 1]++;
      column[entry] = index;
      cost[entry] = label.cost;
      extent[entry] = label.extent;
    }
  }
  return { first, column, cost, extent };
}

function scanBuckets(
  { labels }: Stage,
  buckets: Buckets,
  table: WeightTable,
  rowStart: number
): void {
  const { first, column, cost, extent } = buckets;
  const { cost: best, extent: bestExtent } = table;
  for (const label of labels) {
    const { cost: here, extent: extentHere } = label;
    for (
      let entry = first[label.rank], end = first[label.rank + 1];
      entry < end;
      entry++
    ) {
      const pair = rowStart + column[entry];
      const total = here + cost[entry];
      if (total < best[pair]) {
        best[pair] = total;
        bestExtent[pair] = extentHere + extent[entry];
      }
    }
  }
}

/** For each source and then each target, the cost from which its labels can better no pair. */
function findBounds(
  sources: UpwardSearch[],
  targets: UpwardSearch[],
  { cost }: WeightTable
): Float64Array {
  const bounds = new Float64Array(sources.length + targets.length);
  const floors = Float64Array.from(targets, ({ floor }) => floor);
  for (let row = 0; row < sources.length; row++) {
    const { floor } = sources[row];
    for (let column = 0; column < floors.length; column++) {
      const best = cost[row * floors.length + column];
      if (floor + floors[column] >= best) continue;
      if (best - floors[column] > bounds[row])
        bounds[row] = best - floors[column];
      if (best - floor > bounds[sources.length + column])
        bounds[sources.length + column] = best - floor;
    }
  }
  return bounds;
}

/**
 * The best drive between two stops tops out at a vertex that both their searches settle. All
 * searches rise level by level together, so that stops in one town never search the country.
 */
export function manyToMany(
  sources: UpwardSearch[],
  targets: UpwardSearch[]
): WeightTable {
  const table = emptyWeights(sources.length * targets.length);
  while (sources.some(({ floor }) => floor < Infinity)) {
    const bounds = findBounds(sources, targets, table);
    const arrivals = targets.map((search, column) =>
      search.step(bounds[sources.length + column])
    );
    const buckets = new Map<number, Buckets>();
    for (let row = 0; row < sources.length; row++) {
      const stage = sources[row].step(bounds[row]);
      if (!stage) continue;
      const { cell } = stage;
      if (!buckets.has(cell.id))
        buckets.set(cell.id, fillBuckets(cell, arrivals));
      scanBuckets(stage, buckets.get(cell.id)!, table, row * targets.length);
    }
  }
  return table;
}
