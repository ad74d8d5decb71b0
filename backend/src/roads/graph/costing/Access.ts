import {
  mayTurnOnSpot,
  type NodeRules,
  type ResolvedVehicle,
} from '../../rules';
import { NONE, type Network } from '../format';
import {
  edgeOf,
  headOf,
  recordsOf,
  signAtHead,
  signOnEdge,
  wayOf,
} from '../topology';
import {
  BARRED,
  ENTRY_PENALTIES,
  OPEN,
  PRIVATE,
  TIGHT_TURN,
  type Grades,
} from './grades';

/** By edge: the share of it that has a reported speed, and the seconds that share takes. */
export type Slowdowns = Map<number, { share: number; seconds: number }>;

/** All that the weight of a drive depends on. */
export interface Conditions {
  vehicle: ResolvedVehicle;
  grades: Grades;
  slowdowns: Slowdowns;
}

/** Where a vehicle may drive and turn. */
export class Access {
  constructor(
    private readonly network: Network,
    readonly conditions: Conditions
  ) {}

  gradeOf(edge: number): number {
    const { grades, slowdowns } = this.conditions;
    if (!this.network.edges.isDrivable[edge]) return BARRED;
    if (slowdowns.size > 0 && slowdowns.get(edge)?.seconds === Infinity)
      return BARRED;
    return grades[signOnEdge(this.network, edge)];
  }

  /** The worst of the turn, its junction and the edge that it leads onto. */
  gradeOfTurn(state: number, onto: number): number {
    const edge = edgeOf(this.network, state);
    if (onto !== (edge ^ 1)) return this.gradeThrough(state, edge, onto);
    return Math.max(this.gradeOnto(state, onto), this.gradeOfRoom(state, edge));
  }

  /** For going on from an edge into something of this grade. */
  penalty(edge: number, grade: number): number {
    return grade === BARRED || grade > this.gradeOf(edge)
      ? ENTRY_PENALTIES[grade]
      : 0;
  }

  private gradeThrough(state: number, edge: number, onto: number): number {
    const sign = signAtHead(this.network, edge);
    const grade = this.gradeOnto(state, onto);
    return sign === NONE
      ? grade
      : Math.max(grade, this.conditions.grades[sign]);
  }

  private gradeOnto(state: number, onto: number): number {
    const { isRestricted, sign } = this.network.restrictions;
    let grade = this.gradeOf(onto);
    if (!isRestricted[state]) return grade;
    for (const record of recordsOf(this.network, state, onto))
      if (sign[record] !== NONE)
        grade = Math.max(grade, this.conditions.grades[sign[record]]);
    return grade;
  }

  /** A road that ends in private ones is a dead end. One that ends at a sign or a barrier may have no room. */
  private gradeOfRoom(state: number, edge: number): number {
    const { network } = this;
    if (mayTurnOnSpot(wayOf(network, edge), this.conditions.vehicle))
      return OPEN;
    const { firstExit, exits, rule } = network.junctions;
    const junction = headOf(network, edge);
    if (
      rule[junction] !== NONE &&
      (network.rules[rule[junction]].rules as NodeRules).isTurningPlace
    )
      return OPEN;
    let room = OPEN;
    for (let at = firstExit[junction]; at < firstExit[junction + 1]; at++) {
      if (exits[at] === (edge ^ 1)) continue;
      const onward = this.gradeThrough(state, edge, exits[at]);
      if (onward <= this.gradeOf(edge)) return BARRED;
      if (onward !== PRIVATE) room = TIGHT_TURN;
    }
    return room;
  }
}
