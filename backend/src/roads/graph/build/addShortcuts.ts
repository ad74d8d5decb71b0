import type { Graph, Order, Side, Turns } from '../format';
import { groupPositions, IntList } from './lists';

/** One side of the hierarchy while it grows, rank by rank. */
class GrowingSide {
  readonly first: Int32Array;
  readonly higher = new IntList();
  readonly lower = new IntList();
  /** A linked list of the arcs that end at each rank. */
  readonly lastBelow: Int32Array;
  readonly previousBelow = new IntList();
  private readonly addedFor: Int32Array;

  constructor(count: number) {
    this.first = new Int32Array(count + 1);
    this.lastBelow = new Int32Array(count).fill(-1);
    this.addedFor = new Int32Array(count).fill(-1);
  }

  add(rank: number, other: number): void {
    if (other <= rank || this.addedFor[other] === rank) return;
    this.addedFor[other] = rank;
    this.higher.push(other);
  }

  /** Adds an arc for every way to a higher rank through a lower one. */
  addDetours(rank: number, opposite: GrowingSide): void {
    for (
      let link = opposite.lastBelow[rank];
      link >= 0;
      link = opposite.previousBelow.items[link]
    ) {
      const via = opposite.lower.items[link];
      const { items } = this.higher;
      for (
        let arc = this.first[via + 1] - 1;
        arc >= this.first[via] && items[arc] > rank;
        arc--
      )
        this.add(rank, items[arc]);
    }
    const row = this.higher.items
      .subarray(this.first[rank], this.higher.length)
      .sort();
    row.forEach((other, index) => {
      this.lower.push(rank);
      this.previousBelow.push(this.lastBelow[other]);
      this.lastBelow[other] = this.first[rank] + index;
    });
    this.first[rank + 1] = this.higher.length;
  }

  finish(): Side {
    const higher = this.higher.view();
    const { first: firstBelow, members: belowArc } = groupPositions(
      higher,
      this.lastBelow.length
    );
    return {
      first: this.first,
      higher,
      firstBelow,
      belowArc,
      belowRank: belowArc.map((arc) => this.lower.items[arc]),
    };
  }
}

/** Every shortcut that some vehicle or some traffic could need. Weights come later. */
export function addShortcuts(
  turns: Turns,
  { rankOf, stateOf }: Order
): Pick<Graph, 'up' | 'down'> {
  const [up, down] = [
    new GrowingSide(stateOf.length),
    new GrowingSide(stateOf.length),
  ];
  stateOf.forEach((state, rank) => {
    for (
      let turn = turns.firstOut[state];
      turn < turns.firstOut[state + 1];
      turn++
    )
      up.add(rank, rankOf[turns.to[turn]]);
    for (let at = turns.firstIn[state]; at < turns.firstIn[state + 1]; at++)
      down.add(rank, rankOf[turns.from[turns.incoming[at]]]);
    up.addDetours(rank, down);
    down.addDetours(rank, up);
  });
  return { up: up.finish(), down: down.finish() };
}
