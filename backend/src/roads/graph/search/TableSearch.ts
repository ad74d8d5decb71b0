import { emptyTable, type RoadTable } from '../../ports';
import type { Graph, Side } from '../format';
import {
  alongOneEdge,
  arrivals,
  departures,
  type Ascent,
  type Climber,
  type Seed,
} from './Climber';
import type { Halt } from './snap';
import type { Measures, Weights } from './weights';

/** Up to this many rows or columns, one descent for each beats an ascent from every stop. */
const THIN = 8;

/** Where the targets' ascents pass each rank, side by side in memory. */
interface Buckets {
  first: Int32Array;
  column: Int32Array;
  cost: Float64Array;
  seconds: Float64Array;
  metres: Float64Array;
}

export class TableSearch {
  /** By rank: a bucket's number, or a mark of the descent. Zero between searches. */
  private readonly marks: Int32Array;

  constructor(
    private readonly graph: Graph,
    private readonly climber: Climber
  ) {
    this.marks = new Int32Array(graph.order.rankOf.length);
  }

  table(weights: Weights, sources: Halt[], targets: Halt[]): RoadTable {
    const { graph, climber } = this;
    const table = emptyTable(sources.length, targets.length);
    const starts = sources.map((stop) => departures(graph, weights, stop));
    const ends = targets.map((stop) => arrivals(graph, weights, stop));
    const width = targets.length;
    if (sources.length <= Math.min(THIN, width)) {
      starts.forEach((seeds, row) =>
        this.descend(
          climber.climb(graph.up, weights.up, seeds),
          graph.down,
          weights.down,
          ends,
          table,
          row * width,
          1
        )
      );
    } else if (width <= THIN) {
      ends.forEach((seeds, column) =>
        this.descend(
          climber.climb(graph.down, weights.down, seeds),
          graph.up,
          weights.up,
          starts,
          table,
          column,
          width
        )
      );
    } else {
      this.meet(weights, starts, ends, table);
    }

    for (let row = 0; row < sources.length; row++) {
      for (let column = 0; column < width; column++) {
        const drive = alongOneEdge(weights, sources[row], targets[column]);
        if (!drive) continue;
        table.seconds[row * width + column] = drive.seconds;
        table.metres[row * width + column] = drive.metres;
      }
    }
    return table;
  }

  /**
   * One row or column: spreads an ascent down to all the other stops, visiting each rank once.
   * It has no closure, since V8 drops a closure's compiled code at every full collection.
   */
  private descend(
    ascent: Ascent,
    side: Side,
    arcs: Measures,
    others: Seed[][],
    table: RoadTable,
    firstCell: number,
    stride: number
  ): void {
    const { marks } = this;
    const { cost, seconds, metres } = this.climber;
    const visited = ascent.ranks.slice();
    for (let at = 0; at < ascent.ranks.length; at++) {
      const rank = ascent.ranks[at];
      cost[rank] = ascent.cost[at];
      seconds[rank] = ascent.seconds[at];
      metres[rank] = ascent.metres[at];
    }
    for (let index = 0; index < others.length; index++) {
      const cell = firstCell + index * stride;
      let best = Infinity;
      for (const seed of others[index]) {
        if (marks[seed.rank] === 0) this.settle(seed.rank, side, arcs, visited);
        if (cost[seed.rank] + seed.cost >= best) continue;
        best = cost[seed.rank] + seed.cost;
        table.seconds[cell] = seconds[seed.rank] + seed.seconds;
        table.metres[cell] = metres[seed.rank] + seed.metres;
      }
    }
    for (const rank of visited) {
      marks[rank] = 0;
      cost[rank] = Infinity;
    }
  }

  private settle(
    rank: number,
    side: Side,
    arcs: Measures,
    visited: number[]
  ): void {
    const { marks } = this;
    const { cost, seconds, metres } = this.climber;
    const { first, higher } = side;
    const arcCost = arcs.cost;
    marks[rank] = 1;
    visited.push(rank);
    let best = cost[rank];
    let bestArc = -1;
    // The highest first, which keeps the recursion shallow.
    for (
      let arc = first[rank + 1] - 1, start = first[rank];
      arc >= start;
      arc--
    ) {
      const other = higher[arc];
      if (marks[other] === 0) this.settle(other, side, arcs, visited);
      const total = cost[other] + arcCost[arc];
      if (total >= best) continue;
      best = total;
      bestArc = arc;
    }
    if (bestArc < 0) return;
    cost[rank] = best;
    seconds[rank] = seconds[higher[bestArc]] + arcs.seconds[bestArc];
    metres[rank] = metres[higher[bestArc]] + arcs.metres[bestArc];
  }

  private fillBuckets(ascents: Ascent[]): Buckets {
    const { marks } = this;
    const sizes = [0];
    for (const { ranks } of ascents) {
      for (const rank of ranks) {
        if (marks[rank] === 0) marks[rank] = sizes.push(0) - 1;
        sizes[marks[rank]]++;
      }
    }
    const first = new Int32Array(sizes.length + 1);
    sizes.forEach((size, bucket) => (first[bucket + 1] = first[bucket] + size));
    const next = first.slice();
    const count = first[sizes.length];
    const [cost, seconds, metres] = Array.from(
      { length: 3 },
      () => new Float64Array(count)
    );
    const column = new Int32Array(count);
    ascents.forEach((ascent, index) => {
      for (let at = 0; at < ascent.ranks.length; at++) {
        const entry = next[marks[ascent.ranks[at]]]++;
        column[entry] = index;
        cost[entry] = ascent.cost[at];
        seconds[entry] = ascent.seconds[at];
        metres[entry] = ascent.metres[at];
      }
    });
    return { first, column, cost, seconds, metres };
  }

  /** The best drive between two stops tops out at a rank that both of their ascents pass. */
  private meet(
    weights: Weights,
    starts: Seed[][],
    ends: Seed[][],
    table: RoadTable
  ): void {
    const { graph, climber, marks } = this;
    const descents = ends.map((seeds) =>
      climber.climb(graph.down, weights.down, seeds)
    );
    const { first, column, cost, seconds, metres } = this.fillBuckets(descents);
    const best = new Float64Array(ends.length);
    starts.forEach((seeds, row) => {
      const ascent = climber.climb(graph.up, weights.up, seeds);
      const firstCell = row * ends.length;
      best.fill(Infinity);
      for (let at = 0; at < ascent.ranks.length; at++) {
        const bucket = marks[ascent.ranks[at]];
        const here = ascent.cost[at];
        for (
          let entry = first[bucket], end = first[bucket + 1];
          entry < end;
          entry++
        ) {
          const target = column[entry];
          const total = here + cost[entry];
          if (total >= best[target]) continue;
          best[target] = total;
          table.seconds[firstCell + target] =
            ascent.seconds[at] + seconds[entry];
          table.metres[firstCell + target] = ascent.metres[at] + metres[entry];
        }
      }
    });
    for (const { ranks } of descents) for (const rank of ranks) marks[rank] = 0;
  }
}
