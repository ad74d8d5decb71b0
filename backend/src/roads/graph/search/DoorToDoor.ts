import type { Costing } from '../costing/Costing';
import type { Weight } from '../costing/weight';
import { NONE } from '../format';
import { lonLatOf, metresAlong } from '../geometry';
import type { WeightTable } from '../hierarchy/manyToMany';
import { cellOf } from '../../roadEngine';
import { weighGap, type Kerbside } from './Kerbside';
import { shareBefore } from './RoadShapes';
import type { Stop } from './Snapper';

const NO_TURN: Weight = { cost: 0, extent: 0 };

/** Whether driving on in this direction leads from one stop to the other past no junction. */
export function liesAhead(from: Stop, to: Stop, direction: number): boolean {
  return (
    from.segment === to.segment &&
    shareBefore(from, direction) <= shareBefore(to, direction)
  );
}

/** Jobs at one door, and doors on the same cut-off streets, need no return to the road between them. */
export function staysOffRoad(from: Stop, to: Stop): boolean {
  if (from.island !== NONE) return from.island === to.island;
  return (
    from.segment === to.segment && from.lat === to.lat && from.lon === to.lon
  );
}

/** Adds what happens at the kerb to the drives between stops. Its weight is that of the last `join`. */
export class DoorToDoor implements Weight {
  cost = Infinity;
  extent = Infinity;
  /** The directions in which the vehicle drives off and arrives. */
  leaving = 0;
  arriving = 0;

  /** `drives` has a row and a column for each direction of a stop. */
  constructor(
    private readonly costing: Costing,
    private readonly sources: Kerbside[],
    private readonly targets: Kerbside[],
    private readonly drives: WeightTable
  ) {}

  join(
    source: number,
    target: number,
    fromApproach: number,
    toApproach: number
  ): void {
    const from = this.sources[source];
    const to = this.targets[target];
    const isOffRoad = staysOffRoad(from.stop, to.stop);
    if (isOffRoad && from.stop.island !== NONE) {
      this.cost = this.extent = 0;
      this.add(weighGap(metresAlong([lonLatOf(from.stop), lonLatOf(to.stop)])));
      return;
    }
    this.cost = Infinity;
    for (let leaving = 0; leaving < 2; leaving++) {
      for (let arriving = 0; arriving < 2; arriving++) {
        const first =
          leaving === fromApproach
            ? NO_TURN
            : from.turnsOnLeaving[fromApproach];
        const last =
          arriving === toApproach ? NO_TURN : to.turnsOnArriving[arriving];
        const turning = first.cost + last.cost;
        if (turning === Infinity) continue;
        const pair = cellOf(
          source,
          target,
          this.targets.length,
          leaving,
          arriving
        );
        let cost = this.drives.cost[pair];
        let extent = this.drives.extent[pair];
        if (leaving === arriving && liesAhead(from.stop, to.stop, leaving))
          ({ cost, extent } = this.costing.along(
            2 * to.stop.segment + leaving,
            Math.abs(to.stop.along - from.stop.along)
          ));
        if (cost + turning >= this.cost) continue;
        this.cost = cost + turning;
        this.extent = extent + first.extent + last.extent;
        this.leaving = leaving;
        this.arriving = arriving;
      }
    }
    if (this.cost > 0) this.add(from.pullAway);
    if (isOffRoad) return;
    this.add(from.stretch);
    this.add(to.stretch);
  }

  private add({ cost, extent }: Weight): void {
    this.cost += cost;
    this.extent += extent;
  }
}
