import { bisectLeft } from 'd3-array';
import type { Network } from '../format';
import { lonLatAt } from '../geometry';
import { exitsOf, headOf } from '../topology';
import { groupPositions } from './lists';
import type { RoadMap, TurnRelation } from './readRoads';
import type { SplitWays } from './splitWays';

export type Roads = Pick<Network, 'edges' | 'junctions'>;

/** The edges that a turn restriction names, in driving order. */
export interface Manoeuvre {
  rule: number;
  edges: number[];
}

function refsOf(
  { members }: TurnRelation,
  role: string,
  type: string
): number[] {
  return members
    .filter((member) => member.role === role && member.type === type)
    .map(({ ref }) => ref);
}

/** Finds the edges of each restriction. One whose members do not join, or could mean two turns, has none. */
export function traceRestrictions(
  { ways, nodes, turns, rulebook }: RoadMap,
  { wayOf, nodeOf }: SplitWays,
  roads: Roads
): Manoeuvre[] {
  const { first, members } = groupPositions(wayOf, ways.ids.length);
  const wayIdOf = (edge: number): number => ways.ids[wayOf[edge >> 1]];
  const nodeAfter = (edge: number): number => nodeOf[headOf(roads, edge)];

  function edgesOf(wayId: number): number[] {
    const way = bisectLeft(ways.ids, wayId);
    if (ways.ids[way] !== wayId) return [];
    return [...members.subarray(first[way], first[way + 1])]
      .flatMap((segment) => [2 * segment, 2 * segment + 1])
      .filter((edge) => roads.edges.isDrivable[edge]);
  }

  /** The drives from an edge over every via way, and no other, onto the last way. */
  function drivesFrom(
    start: number,
    viaIds: number[],
    toId: number
  ): number[][] {
    const drives: number[][] = [];
    const trails = new Map([[start, [start]]]);
    for (const [last, trail] of trails) {
      const isThrough = viaIds.every((id) =>
        trail.some((edge) => wayIdOf(edge) === id)
      );
      for (const edge of exitsOf(roads, headOf(roads, last))) {
        const turnsBack = edge === (last ^ 1);
        if (isThrough && wayIdOf(edge) === toId) {
          // From a way onto itself means a U-turn.
          if (turnsBack || wayIdOf(last) !== toId)
            drives.push([...trail, edge]);
        } else if (
          !turnsBack &&
          !trails.has(edge) &&
          viaIds.includes(wayIdOf(edge))
        ) {
          trails.set(edge, [...trail, edge]);
        }
      }
    }
    return drives;
  }

  return turns.flatMap((turn) => {
    const [viaNode] = refsOf(turn, 'via', 'node');
    const viaIds = refsOf(turn, 'via', 'way');
    return refsOf(turn, 'from', 'way').flatMap((fromId) => {
      const starts = edgesOf(fromId).filter(
        (edge) =>
          viaNode === undefined ||
          viaIds.length > 0 ||
          nodes.ids[nodeAfter(edge)] === viaNode
      );
      return refsOf(turn, 'to', 'way').flatMap((toId): Manoeuvre[] => {
        const drives = starts.flatMap((start) =>
          drivesFrom(start, viaIds, toId)
        );
        if (drives.length !== 1) return [];
        const [edges] = drives;
        return [
          {
            edges,
            rule: rulebook.placed(
              turn.rule,
              lonLatAt(nodes.points, nodeAfter(edges[0]))
            ),
          },
        ];
      });
    });
  });
}
