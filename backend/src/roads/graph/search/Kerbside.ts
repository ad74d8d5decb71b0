import {
  DOORSTEP_METRES,
  gapSeconds,
  mayTurnOnSpot,
  pullAwaySeconds,
  turnOnSpotSeconds,
  walkSeconds,
} from '../../rules';
import type { Costing } from '../costing/Costing';
import { BARRED, CLOSED } from '../costing/grades';
import { costOf, extentOf, sumOfWeights, type Weight } from '../costing/weight';
import { NONE, type Network } from '../format';
import type { Metric } from '../hierarchy/Metric';
import type { Seeds } from '../hierarchy/UpwardSearch';
import { statesOf, wayOf } from '../topology';
import { edgesAt, shareBefore } from './RoadShapes';
import type { Stop } from './Snapper';

/** To reach the other kerb, a vehicle drives this far past the door, turns and comes back. */
const OVERSHOOT_METRES = 10;

export function weighGap(metres: number): Weight {
  return { cost: costOf(gapSeconds(metres)), extent: extentOf(metres, 0) };
}

/** A stop under some conditions. A direction, like an approach, is 0 along its segment and 1 against it. */
export class Kerbside {
  /** The directions in which the vehicle may stand. */
  readonly approaches: number[];
  /** By the direction before the turn. They cost Infinity where the vehicle cannot turn on the spot. */
  readonly turnsOnLeaving: Weight[];
  readonly turnsOnArriving: Weight[];
  readonly pullAway: Weight;
  /** One way between the road and the door. */
  readonly stretch: Weight;
  readonly isWalked: boolean;

  constructor(
    private readonly network: Network,
    private readonly costing: Costing,
    readonly stop: Stop
  ) {
    const { access, conditions } = costing;
    const { vehicle } = conditions;
    const edges = edgesAt(stop);
    const turn = costing.weigh(edges[0], turnOnSpotSeconds(vehicle));
    const mayTurn =
      edges.every((edge) => access.gradeOf(edge) < BARRED) &&
      mayTurnOnSpot(wayOf(network, edges[0]), vehicle);
    this.approaches = stop.edges.map((edge) => edge & 1);
    this.turnsOnLeaving = edges.map((edge) => ({
      cost: mayTurn
        ? turn.cost + access.penalty(edge, access.gradeOf(edge ^ 1))
        : Infinity,
      extent: turn.extent,
    }));
    this.turnsOnArriving = edges.map((edge) => {
      const share = this.turningPoint(edge) - shareBefore(stop, edge);
      return sumOfWeights(
        costing.along(edge, share),
        this.turnsOnLeaving[edge & 1],
        costing.along(edge ^ 1, share)
      );
    });
    this.pullAway = costing.weigh(edges[0], pullAwaySeconds(vehicle));
    this.isWalked = stop.island === NONE && stop.metres > DOORSTEP_METRES;
    this.stretch = this.isWalked
      ? { cost: costOf(walkSeconds(stop.metres - DOORSTEP_METRES)), extent: 0 }
      : weighGap(stop.island === NONE ? 0 : stop.metres);
  }

  /** The share of an edge after which a vehicle turns that arrives on the wrong side. */
  turningPoint(edge: number): number {
    const metres = this.network.segments.metres[edge >> 1];
    return Math.min(
      1,
      shareBefore(this.stop, edge) + OVERSHOOT_METRES / metres
    );
  }

  /** By direction, the drives to the states after the next junction. */
  departures(): Seeds[] {
    const { costing, stop } = this;
    return edgesAt(stop).map((edge) => {
      const count = this.isUsed(edge)
        ? costing.findTurns(edge, 1 - shareBefore(stop, edge))
        : 0;
      return costing.turns
        .slice(0, count)
        .map(({ state, cost, extent }) => ({ state, cost, extent }));
    });
  }

  /** By direction, the drives from the junction before. */
  arrivals(): Seeds[] {
    const { network, costing, stop } = this;
    return edgesAt(stop).map((edge) => {
      if (!this.isUsed(edge)) return [];
      const { cost, extent } = costing.along(edge, shareBefore(stop, edge));
      return statesOf(network, edge).map((state) => ({ state, cost, extent }));
    });
  }

  private isUsed(edge: number): boolean {
    return (
      this.stop.edges.includes(edge) ||
      this.turnsOnLeaving[edge & 1].cost < Infinity
    );
  }
}

/** A street that is one-way at this hour has one approach, whichever side the door is on. */
export function kerbsideOf({ graph, costing }: Metric, stop: Stop): Kerbside {
  const { access } = costing;
  const edges = edgesAt(stop).filter(
    (edge) =>
      access.gradeOf(edge) < CLOSED && access.gradeOf(edge ^ 1) === CLOSED
  );
  const isOneWayNow = edges.length > 0 && stop.edges.length > 0;
  return new Kerbside(graph, costing, isOneWayNow ? { ...stop, edges } : stop);
}
