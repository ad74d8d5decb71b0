import { CAR, LAST_RESORT_COST, TRUCK, type Turns } from '../format';
import { turnCost, turnSeconds, type Turn } from './costs';
import { groupPositions, IntList } from './lists';
import type { Network } from './readNetwork';

interface Step {
  next: number;
  bannedModes: number;
  /** Banned at certain hours. */
  timedModes: number;
}

/** Follows drives through restrictions of several turns, with a state for each part-driven one. */
class RestrictionStates {
  /** The edges driven so far, for each state beyond the plain edges. */
  readonly drives: number[][] = [];
  private readonly states = new Map<string, number>();
  private readonly banned = new Map<string, number>();
  private readonly timed = new Map<string, number>();
  private readonly openers = new Set<number>();
  private readonly edgeCount: number;

  constructor({ edges, restrictions }: Network) {
    this.edgeCount = edges.length;
    for (const { edges: drive, modes, isTimed } of restrictions) {
      this.openers.add(drive[0]);
      const bans = isTimed ? this.timed : this.banned;
      bans.set(drive.join(), modes | (bans.get(drive.join()) ?? 0));
      for (let length = 2; length < drive.length; length++) {
        const part = drive.slice(0, length);
        if (this.states.has(part.join())) continue;
        this.states.set(part.join(), edges.length + this.drives.length);
        this.drives.push(part);
      }
    }
  }

  step(state: number, edge: number): Step {
    const step = { next: edge, bannedModes: 0, timedModes: 0 };
    if (state < this.edgeCount && !this.openers.has(state)) return step;
    const drive = [...(this.drives[state - this.edgeCount] ?? [state]), edge];
    for (let start = drive.length - 2; start >= 0; start--) {
      const ending = drive.slice(start).join();
      step.next = this.states.get(ending) ?? step.next;
      step.bannedModes |= this.banned.get(ending) ?? 0;
      step.timedModes |= this.timed.get(ending) ?? 0;
    }
    return step;
  }
}

function allowedModes({ from, junction, to }: Turn): number {
  if (from.forbidsTurnTo(to.roadAtStart)) return 0;
  const modes = from.access & to.access;
  if (from.roadAtEnd !== to.roadAtStart) return modes & junction.access;
  // Turning back is for dead ends and barriers.
  return from.isDeadEnd ? modes : modes & ~junction.access;
}

/** The way round a turn is short, so one that is forbidden at certain hours is shunned at all. */
function costOf(turn: Turn, mode: number, timedModes: number): number {
  return turnCost(turn, mode) + (timedModes & mode ? LAST_RESORT_COST : 0);
}

export function listTurns(network: Network): Turns {
  const { edges, junctions, heads } = network;
  const leaving = groupPositions(network.tails, network.nodeCount);
  const restrictions = new RestrictionStates(network);
  const edgeOf = Int32Array.from([
    ...edges.keys(),
    ...restrictions.drives.map((drive) => drive.at(-1)!),
  ]);
  const firstOut = new Int32Array(edgeOf.length + 1);
  const [from, to] = [new IntList(), new IntList()];
  const [seconds, carCost, truckCost]: number[][] = [[], [], []];

  edgeOf.forEach((edge, state) => {
    for (
      let at = leaving.first[heads[edge]];
      at < leaving.first[heads[edge] + 1];
      at++
    ) {
      const onto = leaving.members[at];
      const turn = {
        from: edges[edge],
        junction: junctions[onto],
        to: edges[onto],
      };
      const { next, bannedModes, timedModes } = restrictions.step(state, onto);
      const modes = allowedModes(turn) & ~bannedModes;
      if (modes === 0) continue;
      from.push(state);
      to.push(next);
      seconds.push(turnSeconds(turn));
      carCost.push(modes & CAR ? costOf(turn, CAR, timedModes) : Infinity);
      truckCost.push(
        modes & TRUCK ? costOf(turn, TRUCK, timedModes) : Infinity
      );
    }
    firstOut[state + 1] = to.length;
  });

  const arriving = groupPositions(to.view(), edgeOf.length);
  return {
    edgeOf,
    firstOut,
    from: from.view(),
    to: to.view(),
    firstIn: arriving.first,
    incoming: arriving.members,
    seconds: new Float32Array(seconds),
    carCost: new Float32Array(carCost),
    truckCost: new Float32Array(truckCost),
  };
}
