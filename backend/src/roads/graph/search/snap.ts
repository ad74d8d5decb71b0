import type { Point } from '../../../generated';
import { MAX_WALK_METRES, type Kerb } from '../../ports';
import type { Graph } from '../format';
import type { RoadShapes, Spot } from './RoadShapes';
import type { Weights } from './weights';

const RADII_METRES = [30, 200, MAX_WALK_METRES];
/** How much farther than the nearest road a stop may be served from, when the vehicle cannot use that one. */
const DETOUR_METRES = 100;
/** Both directions of a road, and all roads at a junction, are equally near. */
const TIE_METRES = 0.05;
/** A road that leads to fewer edges than this, or from fewer, is isolated. */
const REACH = 300;

export interface Halt {
  /** Where the vehicle may halt. Empty when it may not use the nearest road. */
  spots: Spot[];
}

export type SnappedStop = Halt & Kerb;

export function statesOf({ edges, turns }: Graph, edge: number): number[] {
  const states = [edge];
  let state = turns.edgeOf.indexOf(edge, edges.flags.length);
  for (; state >= 0; state = turns.edgeOf.indexOf(edge, state + 1))
    states.push(state);
  return states;
}

type EdgeTest = (edge: number) => boolean | undefined;

/** Without weights, for any vehicle. */
function leadsFar(
  { turns }: Graph,
  weights: Weights | null,
  states: number[],
  forward: boolean,
  isClosed?: EdgeTest
): boolean {
  const seen = new Set(states);
  const first = forward ? turns.firstOut : turns.firstIn;
  for (const state of seen) {
    for (let at = first[state]; at < first[state + 1]; at++) {
      const turn = forward ? at : turns.incoming[at];
      const next = forward ? turns.to[turn] : turns.from[turn];
      if (isClosed?.(turns.edgeOf[next])) continue;
      if (
        !weights ||
        weights.turnCost[turn] + weights.edges.cost[turns.edgeOf[next]] <
          Infinity
      )
        seen.add(next);
    }
    if (seen.size >= REACH) return true;
  }
  return false;
}

export function isJoined(
  graph: Graph,
  weights: Weights | null,
  spots: Spot[],
  isClosed?: EdgeTest
): boolean {
  const edges = spots
    .map(({ edge }) => edge)
    .filter((edge) => !isClosed?.(edge));
  return (
    leadsFar(graph, weights, edges, true, isClosed) &&
    leadsFar(
      graph,
      weights,
      edges.flatMap((edge) => statesOf(graph, edge)),
      false,
      isClosed
    )
  );
}

/**
 * Maps have gaps, so a scrap of road that leads nowhere for any vehicle is passed over for a real
 * road within walking distance. A real road that only this vehicle cannot reach is not.
 */
export function snap(
  graph: Graph,
  shapes: RoadShapes,
  weights: Weights,
  point: Point
): SnappedStop {
  let nearest: SnappedStop | undefined;
  let limit = MAX_WALK_METRES;
  let searched = -1;
  for (const radius of RADII_METRES) {
    const nearby = shapes.near(point, radius + TIE_METRES);
    for (const { metres } of nearby) {
      if (metres <= searched) continue;
      if (metres > Math.min(radius, limit)) break;
      searched = metres + TIE_METRES;
      const equallyNear = nearby.filter(
        (spot) => spot.metres >= metres && spot.metres <= searched
      );
      const spots = equallyNear
        .filter(({ edge }) => weights.edges.cost[edge] < Infinity)
        .map(({ edge, along }) => ({ edge, along }));
      if (isJoined(graph, weights, spots))
        return { metres, isolated: false, spots };
      nearest ??= { metres, isolated: true, spots };
      if (isJoined(graph, null, equallyNear))
        limit = Math.min(limit, metres + DETOUR_METRES);
    }
    if (radius >= limit) break;
  }
  return nearest ?? { metres: Infinity, isolated: true, spots: [] };
}
