import { bisectLeft, bisectRight, range } from 'd3-array';
import type { WayRules } from '../rules';
import { NONE, signOf, type Network } from './format';

type Edges = Pick<Network, 'edges'>;
type States = Pick<Network, 'edges' | 'restrictions'>;

export function headOf({ edges }: Edges, edge: number): number {
  return edges.tail[edge ^ 1];
}

/** The drivable edges that leave a junction. */
export function exitsOf(
  { edges, junctions }: Pick<Network, 'edges' | 'junctions'>,
  junction: number
): number[] {
  const { firstExit, exits } = junctions;
  const drivable: number[] = [];
  for (let at = firstExit[junction]; at < firstExit[junction + 1]; at++)
    if (edges.isDrivable[exits[at]]) drivable.push(exits[at]);
  return drivable;
}

export function edgeOf({ edges, restrictions }: States, state: number): number {
  const edgeCount = edges.tail.length;
  return state < edgeCount ? state : restrictions.viaEdge[state - edgeCount];
}

export function statesOf(
  { edges, restrictions: { viaEdge } }: States,
  edge: number
): number[] {
  const further = range(bisectLeft(viaEdge, edge), bisectRight(viaEdge, edge));
  return [edge, ...further.map((index) => edges.tail.length + index)];
}

/** The restriction records of a turn. */
export function recordsOf(
  { restrictions }: States,
  state: number,
  edge: number
): number[] {
  const { from, onto } = restrictions;
  const records: number[] = [];
  for (
    let at = bisectLeft(from, state);
    at < from.length && from[at] === state;
    at++
  )
    if (onto[at] === edge) records.push(at);
  return records;
}

export function stateAfter(
  network: States,
  state: number,
  edge: number
): number {
  if (!network.restrictions.isRestricted[state]) return edge;
  const records = recordsOf(network, state, edge);
  return records.length > 0 ? network.restrictions.to[records[0]] : edge;
}

/** In degrees, and above 0 to the right. */
export function turnAngle(
  { edges: { bearing } }: Edges,
  from: number,
  onto: number
): number {
  return (((bearing[onto] - bearing[from ^ 1]) & 255) - 128) * (360 / 256);
}

export function wayOf({ segments, rules }: Network, edge: number): WayRules {
  return rules[segments.rule[edge >> 1]].rules as WayRules;
}

export function signOnEdge({ segments }: Network, edge: number): number {
  return signOf(segments.rule[edge >> 1], edge & 1);
}

/** The sign at the junction that an edge leads to, or NONE. */
export function signAtHead(network: Network, edge: number): number {
  const rule = network.junctions.rule[headOf(network, edge)];
  return rule === NONE ? NONE : signOf(rule, edge & 1);
}

/** The first is the one to show. */
export function namesOf(
  { names: { bytes, firstByte } }: Network,
  name: number
): string[] {
  if (name === NONE) return [];
  return Buffer.from(bytes.subarray(firstByte[name], firstByte[name + 1]))
    .toString()
    .split('\n');
}

/** Empty for a road without a name. */
export function streetOf(network: Network, edge: number): string {
  return namesOf(network, network.segments.name[edge >> 1]).at(0) ?? '';
}
