import FlatQueue from 'flatqueue';
import type { Point } from '../../../generated';
import { reportedKmh, type RoadReport } from '../../roadEngine';
import type { Slowdowns } from '../costing/Access';
import { MOST_URBAN, type Network } from '../format';
import { lonLatOf, metresAlong } from '../geometry';
import { exitsOf, headOf } from '../topology';
import { edgesAt, shareBefore, type RoadShapes } from './RoadShapes';

const RADIUS_METRES = 30;
/** A metre off the road weighs this many metres on it, so that the nearest carriageway wins. */
const OFFSET_WEIGHT = 3;
/** A report that ends at a junction may spill this far into the next road without applying to it. */
const SPILL_METRES = 5;
const MAX_ROAD_METRES = 20_000;

interface Trail {
  edge: number;
  /** At the start of the edge, so below zero for the first. */
  metres: number;
  enteredAt: number;
  previous: Trail | null;
}

/** The shortest road between a report's ends, as the share of each edge that it covers. */
function coveredEdges(
  network: Network,
  shapes: RoadShapes,
  { from, to }: RoadReport
): [number, number][] {
  const lengthOf = (edge: number): number => network.segments.metres[edge >> 1];
  function edgesNear(
    point: Point
  ): Map<number, { share: number; offset: number }> {
    const near = new Map<number, { share: number; offset: number }>();
    for (const road of shapes.near(point, RADIUS_METRES))
      for (const edge of edgesAt(road))
        if (network.edges.isDrivable[edge])
          near.set(edge, {
            share: shareBefore(road, edge),
            offset: OFFSET_WEIGHT * road.metres,
          });
    return near;
  }

  const ends = edgesNear(to);
  if (ends.size === 0) return [];
  const queue = new FlatQueue<Trail>();
  for (const [edge, { share, offset }] of edgesNear(from)) {
    const metres = offset - share * lengthOf(edge);
    queue.push({ edge, metres, enteredAt: share, previous: null }, metres);
  }
  // Longer roads are ways round, as for a report against a one-way street.
  let bound = Math.min(
    1.5 * metresAlong([lonLatOf(from), lonLatOf(to)]) +
      2 * OFFSET_WEIGHT * RADIUS_METRES,
    MAX_ROAD_METRES
  );
  let best: { trail: Trail; leftAt: number } | undefined;
  const settled = new Set<number>();
  for (
    let trail = queue.pop();
    trail && trail.metres < bound;
    trail = queue.pop()
  ) {
    const { edge } = trail;
    if (settled.has(edge)) continue;
    settled.add(edge);
    const end = ends.get(edge);
    if (end && end.share >= trail.enteredAt) {
      const total = trail.metres + end.share * lengthOf(edge) + end.offset;
      if (total < bound) [bound, best] = [total, { trail, leftAt: end.share }];
    }
    const metres = trail.metres + lengthOf(edge);
    for (const onto of exitsOf(network, headOf(network, edge)))
      if (onto !== (edge ^ 1))
        queue.push(
          { edge: onto, metres, enteredAt: 0, previous: trail },
          metres
        );
  }
  const covered: [number, number][] = [];
  for (let trail = best?.trail ?? null; trail; trail = trail.previous)
    covered.push([
      trail.edge,
      (trail === best?.trail ? best.leftAt : 1) - trail.enteredAt,
    ]);
  return covered;
}

export function matchReports(
  network: Network,
  shapes: RoadShapes,
  reports: readonly RoadReport[]
): Slowdowns {
  const slowdowns: Slowdowns = new Map();
  for (const report of reports) {
    for (const [edge, share] of coveredEdges(network, shapes, report)) {
      const metres = share * Math.max(network.segments.metres[edge >> 1], 1);
      if (metres <= SPILL_METRES && share < 0.5) continue;
      const known = slowdowns.get(edge) ?? { share: 0, seconds: 0 };
      slowdowns.set(edge, {
        share: known.share + share,
        seconds:
          known.seconds +
          (3.6 * metres) /
            reportedKmh(report, network.segments.urban[edge >> 1] / MOST_URBAN),
      });
    }
  }
  return slowdowns;
}
