import FlatQueue from 'flatqueue';
import type { Graph, Side } from '../format';
import type { Spot } from './RoadShapes';
import { statesOf, type Halt } from './snap';
import type { Measures, Weights } from './weights';

export interface Drive {
  cost: number;
  seconds: number;
  metres: number;
}

/** The drive between a stop and the start of a state's edge. */
export interface Seed extends Drive {
  rank: number;
  spot: Spot;
}

/** The ranks that a stop reaches by going only upward, ascending, and its best drive to each. */
export interface Ascent {
  ranks: number[];
  cost: number[];
  seconds: number[];
  metres: number[];
  /** The rank before, or -1 - n for seed n. */
  previous: number[];
}

function partOfEdge({ edges }: Weights, edge: number, share: number): Drive {
  return {
    cost: share * edges.cost[edge],
    seconds: share * edges.seconds[edge],
    metres: share * edges.metres[edge],
  };
}

export function departures(
  { turns, order }: Graph,
  weights: Weights,
  { spots }: Halt
): Seed[] {
  const seeds: Seed[] = [];
  for (const spot of spots) {
    const { cost, seconds, metres } = partOfEdge(
      weights,
      spot.edge,
      1 - spot.along
    );
    for (
      let turn = turns.firstOut[spot.edge];
      turn < turns.firstOut[spot.edge + 1];
      turn++
    ) {
      const rank = order.rankOf[turns.to[turn]];
      seeds.push({
        rank,
        spot,
        cost: cost + weights.turnCost[turn],
        seconds: seconds + turns.seconds[turn],
        metres,
      });
    }
  }
  return seeds;
}

export function arrivals(
  graph: Graph,
  weights: Weights,
  { spots }: Halt
): Seed[] {
  const seeds: Seed[] = [];
  for (const spot of spots) {
    const { cost, seconds, metres } = partOfEdge(
      weights,
      spot.edge,
      spot.along
    );
    for (const state of statesOf(graph, spot.edge))
      seeds.push({
        rank: graph.order.rankOf[state],
        spot,
        cost,
        seconds,
        metres,
      });
  }
  return seeds;
}

/** The drive between two stops on one edge, which passes no junction. */
export function alongOneEdge(
  weights: Weights,
  from: Halt,
  to: Halt
): (Drive & { start: Spot; end: Spot }) | null {
  for (const start of from.spots) {
    for (const end of to.spots) {
      if (start.edge === end.edge && start.along <= end.along) {
        return {
          ...partOfEdge(weights, start.edge, end.along - start.along),
          start,
          end,
        };
      }
    }
  }
  return null;
}

/** Upward searches. Its labels are blank again after each. */
export class Climber {
  readonly cost: Float64Array;
  readonly seconds: Float64Array;
  readonly metres: Float64Array;
  private readonly previous: Int32Array;
  private readonly queue = new FlatQueue<number>();

  constructor(stateCount: number) {
    this.cost = new Float64Array(stateCount).fill(Infinity);
    this.seconds = new Float64Array(stateCount);
    this.metres = new Float64Array(stateCount);
    this.previous = new Int32Array(stateCount);
  }

  climb({ first, higher }: Side, measures: Measures, seeds: Seed[]): Ascent {
    const { cost, seconds, metres, previous, queue } = this;
    const { cost: arcCost, seconds: arcSeconds, metres: arcMetres } = measures;
    seeds.forEach((seed, index) => {
      const { rank } = seed;
      if (seed.cost >= cost[rank]) return;
      if (cost[rank] === Infinity) queue.push(rank, rank);
      cost[rank] = seed.cost;
      seconds[rank] = seed.seconds;
      metres[rank] = seed.metres;
      previous[rank] = -1 - index;
    });
    const ascent: Ascent = {
      ranks: [],
      cost: [],
      seconds: [],
      metres: [],
      previous: [],
    };
    // Arcs lead only upward, so a label is final once all lower ranks are done.
    while (queue.length > 0) {
      const rank = queue.pop()!;
      const here = cost[rank];
      cost[rank] = Infinity;
      ascent.ranks.push(rank);
      ascent.cost.push(here);
      ascent.seconds.push(seconds[rank]);
      ascent.metres.push(metres[rank]);
      ascent.previous.push(previous[rank]);
      for (let arc = first[rank], end = first[rank + 1]; arc < end; arc++) {
        const other = higher[arc];
        const total = here + arcCost[arc];
        if (total >= cost[other]) continue;
        if (cost[other] === Infinity) queue.push(other, other);
        cost[other] = total;
        seconds[other] = seconds[rank] + arcSeconds[arc];
        metres[other] = metres[rank] + arcMetres[arc];
        previous[other] = rank;
      }
    }
    return ascent;
  }
}
