import {
  junctionSeconds,
  nodeSeconds,
  rankOf,
  speedKmh,
  turnOnSpotSeconds,
  type NodeRules,
} from '../../rules';
import { MOST_URBAN, NONE, type Network } from '../format';
import {
  edgeOf,
  headOf,
  signOnEdge,
  stateAfter,
  turnAngle,
  wayOf,
} from '../topology';
import { Access, type Conditions } from './Access';
import { BARRED } from './grades';
import { costOf, extentOf, type Weight } from './weight';

export interface Turn extends Weight {
  /** The state that it leads to. */
  state: number;
}

/** Seconds for a metre, by sign and how urban the road is. 0 until it is first needed. */
export function emptyPaceTable({ rules }: Network): Float64Array {
  return new Float64Array(2 * rules.length * (MOST_URBAN + 1));
}

/** The weights of single edges and turns. */
export class Costing {
  readonly access: Access;
  /** Filled by `findTurns`, and used again by its next call. */
  readonly turns: Turn[] = [];

  constructor(
    private readonly network: Network,
    readonly conditions: Conditions,
    private readonly paceTable = emptyPaceTable(network)
  ) {
    this.access = new Access(network, conditions);
  }

  /** Driving a share of an edge. */
  along(edge: number, share: number): Weight {
    return this.weigh(
      edge,
      share * this.secondsOn(edge),
      share * this.network.segments.metres[edge >> 1]
    );
  }

  /** Time spent on an edge, which is as urban as the edge is. */
  weigh(edge: number, seconds: number, metres = 0): Weight {
    const urbanSeconds =
      (seconds * this.network.segments.urban[edge >> 1]) / MOST_URBAN;
    return { cost: costOf(seconds), extent: extentOf(metres, urbanSeconds) };
  }

  /** Counts the turns after a state, and weighs each with the share of the edge that leads up to it. */
  findTurns(state: number, share = 1): number {
    const { network, access, turns } = this;
    const { firstExit, exits } = network.junctions;
    const edge = edgeOf(network, state);
    if (access.gradeOf(edge) === BARRED) return 0;
    const junction = headOf(network, edge);
    const road = this.along(edge, share);
    const topRank = this.topRankAt(junction);
    let count = 0;
    for (let at = firstExit[junction]; at < firstExit[junction + 1]; at++) {
      const onto = exits[at];
      const grade = access.gradeOfTurn(state, onto);
      if (grade === BARRED) continue;
      const { cost, extent } = this.weigh(
        edge,
        this.secondsToTurn(edge, onto, topRank)
      );
      if (count === turns.length)
        turns.push({ state, cost: Infinity, extent: Infinity });
      const turn = turns[count++];
      turn.state = stateAfter(network, state, onto);
      turn.cost = road.cost + cost + access.penalty(edge, grade);
      turn.extent = road.extent + extent;
    }
    return count;
  }

  private secondsOn(edge: number): number {
    const { network, paceTable } = this;
    const { vehicle, slowdowns } = this.conditions;
    const urban = network.segments.urban[edge >> 1];
    const pace = signOnEdge(network, edge) * (MOST_URBAN + 1) + urban;
    paceTable[pace] ||=
      3.6 /
      speedKmh(
        wayOf(network, edge),
        (edge & 1) === 0,
        urban / MOST_URBAN,
        vehicle
      );
    const seconds = network.segments.metres[edge >> 1] * paceTable[pace];
    const reported = slowdowns.size > 0 && slowdowns.get(edge);
    if (!reported) return seconds;
    // No report makes a road faster, and reports that overlap are averaged.
    return (
      seconds +
      Math.max(0, reported.seconds - reported.share * seconds) /
        Math.max(1, reported.share)
    );
  }

  private topRankAt(junction: number): number {
    const { firstExit, exits } = this.network.junctions;
    let top = rankOf(wayOf(this.network, exits[firstExit[junction]]));
    for (let at = firstExit[junction] + 1; at < firstExit[junction + 1]; at++)
      top = Math.min(top, rankOf(wayOf(this.network, exits[at])));
    return top;
  }

  private secondsToTurn(edge: number, onto: number, topRank: number): number {
    const { network } = this;
    const { vehicle } = this.conditions;
    if (onto === (edge ^ 1)) return turnOnSpotSeconds(vehicle);
    const { firstExit, rule, drivesOnRight } = network.junctions;
    const junction = headOf(network, edge);
    const seconds = junctionSeconds(
      {
        from: wayOf(network, edge),
        to: wayOf(network, onto),
        angle: turnAngle(network, edge, onto),
        roadCount: firstExit[junction + 1] - firstExit[junction],
        topRank,
        drivesOnRight: drivesOnRight[junction] === 1,
      },
      vehicle
    );
    if (rule[junction] === NONE) return seconds;
    return (
      seconds +
      nodeSeconds(
        network.rules[rule[junction]].rules as NodeRules,
        vehicle,
        (edge & 1) === 0
      )
    );
  }
}
