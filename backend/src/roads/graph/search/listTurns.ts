import type { Step } from '../../../generated';
import { rankOf } from '../../rules';
import type { Network } from '../format';
import { exitsOf, headOf, streetOf, turnAngle, wayOf } from '../topology';

/** The largest angles of each kind of turn, in degrees. */
const STRAIGHT = 25;
const SLIGHT = 55;
const PLAIN = 130;

export interface Instruction extends Pick<Step, 'turn' | 'street' | 'exit'> {
  /** The position in the route of the edge that it leads onto. */
  at: number;
}

function turnOf(angle: number): Step['turn'] {
  const side = angle > 0 ? 'right' : 'left';
  if (Math.abs(angle) <= STRAIGHT) return 'straight';
  if (Math.abs(angle) <= SLIGHT) return `slight-${side}`;
  return Math.abs(angle) <= PLAIN ? side : `sharp-${side}`;
}

function otherExits(network: Network, from: number, onto: number): number[] {
  return exitsOf(network, headOf(network, from)).filter(
    (edge) => edge !== onto && edge !== (from ^ 1)
  );
}

/** Null where a driver would go that way untold. */
function turnBetween(
  network: Network,
  from: number,
  onto: number
): Step['turn'] | null {
  if (onto === (from ^ 1)) return 'u-turn';
  const [before, after] = [wayOf(network, from), wayOf(network, onto)];
  const angle = turnAngle(network, from, onto);
  if (after.roadClass === 'ferry')
    return before.roadClass === 'ferry' ? null : 'ferry';
  if (before.roadClass === 'ferry') return turnOf(angle);

  const { name } = network.segments;
  const isRenamed =
    name[from >> 1] !== name[onto >> 1] &&
    streetOf(network, from) !== streetOf(network, onto);
  const staysOnRoad =
    !isRenamed &&
    before.roadClass === after.roadClass &&
    before.isLink === after.isLink;
  const rivalAngles = otherExits(network, from, onto)
    .filter((edge) => {
      const rival = wayOf(network, edge);
      const isLesser = rankOf(rival) > rankOf(after) || rival.isLink;
      return !staysOnRoad || after.isLink || !isLesser;
    })
    .map((edge) => turnAngle(network, from, edge));
  if (Math.abs(angle) <= STRAIGHT) {
    const fork = rivalAngles.find((rival) => Math.abs(rival) <= STRAIGHT);
    if (fork !== undefined)
      return angle > fork ? 'slight-right' : 'slight-left';
  } else if (
    rivalAngles.some(
      (rival) => !staysOnRoad || Math.abs(rival) < Math.abs(angle) + STRAIGHT
    )
  ) {
    return turnOf(angle);
  }
  return isRenamed && streetOf(network, onto) ? turnOf(angle) : null;
}

/** A whole roundabout is one instruction, which names the exit and the street beyond it. */
function roundaboutFrom(
  network: Network,
  edges: number[],
  at: number
): Instruction {
  const isRing = (edge: number): boolean => wayOf(network, edge).isRoundabout;
  let exit = 0;
  for (let next = at + 1; next < edges.length; next++) {
    if (!exitsOf(network, headOf(network, edges[next - 1])).every(isRing))
      exit++;
    if (!isRing(edges[next]))
      return {
        at,
        turn: 'roundabout',
        street: streetOf(network, edges[next]),
        exit,
      };
  }
  return { at, turn: 'roundabout', street: streetOf(network, edges[at]) };
}

/** What to tell a driver between setting off along the first edge and arriving on the last. */
export function listTurns(network: Network, edges: number[]): Instruction[] {
  return edges.flatMap((onto, at) => {
    if (at === 0 || wayOf(network, edges[at - 1]).isRoundabout) return [];
    if (wayOf(network, onto).isRoundabout)
      return roundaboutFrom(network, edges, at);
    const turn = turnBetween(network, edges[at - 1], onto);
    return turn ? { at, turn, street: streetOf(network, onto) } : [];
  });
}
