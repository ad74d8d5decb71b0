import type { Point } from '../../../generated';
import { MAX_WALK_METRES, type Kerb } from '../../ports';
import type { Graph } from '../format';
import type { NearSpot, RoadShapes, Spot } from './RoadShapes';
import type { Weights } from './weights';

const RADII_METRES = [30, 200, MAX_WALK_METRES];
/** How much farther than the nearest road a stop may be served from, when that one is of no use. */
const DETOUR_METRES = 100;
/** Both directions of a road, and all roads at a junction, are equally near. */
const TIE_METRES = 0.05;
/** A road that leads to fewer edges than this, or from fewer, is isolated. */
const REACH = 50;

export interface SnappedStop extends Kerb {
  /** Where the vehicle may halt. Empty when it may not use the nearest road. */
  spots: Spot[];
}

export function statesOf({ edges, turns }: Graph, edge: number): number[] {
  const states = [edge];
  let state = turns.edgeOf.indexOf(edge, edges.flags.length);
  for (; state >= 0; state = turns.edgeOf.indexOf(edge, state + 1))
    states.push(state);
  return states;
}

function leadsFar(
  { turns }: Graph,
  weights: Weights,
  states: number[],
  forward: boolean
): boolean {
  const seen = new Set(states);
  const first = forward ? turns.firstOut : turns.firstIn;
  for (const state of seen) {
    for (let at = first[state]; at < first[state + 1]; at++) {
      const turn = forward ? at : turns.incoming[at];
      const next = forward ? turns.to[turn] : turns.from[turn];
      if (
        weights.turnCost[turn] + weights.edges.cost[turns.edgeOf[next]] <
        Infinity
      )
        seen.add(next);
    }
    if (seen.size >= REACH) return true;
  }
  return false;
}

function stopAt(
  graph: Graph,
  weights: Weights,
  nearby: NearSpot[],
  metres: number
): SnappedStop {
  const spots = nearby
    .filter(
      (spot) =>
        Math.abs(spot.metres - metres) <= TIE_METRES &&
        weights.edges.cost[spot.edge] < Infinity
    )
    .map(({ edge, along }) => ({ edge, along }));
  const isJoined =
    leadsFar(
      graph,
      weights,
      spots.map(({ edge }) => edge),
      true
    ) &&
    leadsFar(
      graph,
      weights,
      spots.flatMap(({ edge }) => statesOf(graph, edge)),
      false
    );
  return { metres, isolated: !isJoined, spots };
}

export function snap(
  graph: Graph,
  shapes: RoadShapes,
  weights: Weights,
  point: Point
): SnappedStop {
  let nearest: SnappedStop = { metres: Infinity, isolated: true, spots: [] };
  for (const radius of RADII_METRES) {
    const nearby = shapes.near(point, radius);
    for (const { metres } of nearby) {
      if (metres > nearest.metres + DETOUR_METRES) break;
      const stop = stopAt(graph, weights, nearby, metres);
      if (!stop.isolated) return stop;
      if (metres < nearest.metres) nearest = stop;
    }
    if (radius >= nearest.metres + DETOUR_METRES) break;
  }
  return nearest;
}
