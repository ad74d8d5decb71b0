import FlatQueue from 'flatqueue';
import type { RoadReport } from '../../ports';
import type { Graph } from '../format';
import type { RoadShapes } from './RoadShapes';
import type { Slowdowns } from './weights';

const RADIUS_METRES = 30;
/** A metre off the road weighs this many metres on it, so that the nearest carriageway wins. */
const OFFSET_WEIGHT = 3;
/** A report that ends at a junction may spill this far into the next road without applying to it. */
const SPILL_METRES = 5;
const MAX_ROAD_METRES = 20_000;

interface Step {
  state: number;
  /** At the start of the state's edge, so below zero for the first. */
  metres: number;
  enteredAt: number;
  previous: Step | null;
}

/** The shortest road between a report's ends, as the share of each edge that it covers. */
function coveredEdges(
  { edges, turns }: Graph,
  shapes: RoadShapes,
  { from, to }: RoadReport
): [number, number][] {
  const ends = new Map(
    shapes.near(to, RADIUS_METRES).map((spot) => [spot.edge, spot])
  );
  const queue = new FlatQueue<Step>();
  for (const { edge, along, metres } of ends.size > 0
    ? shapes.near(from, RADIUS_METRES)
    : []) {
    const start = OFFSET_WEIGHT * metres - along * edges.metres[edge];
    queue.push(
      { state: edge, metres: start, enteredAt: along, previous: null },
      start
    );
  }
  const east = (to.lon - from.lon) * Math.cos((from.lat * Math.PI) / 180);
  const straight = 111_195 * Math.hypot(to.lat - from.lat, east);
  // Longer roads are ways round, as for a report against a one-way street.
  let bound = Math.min(
    1.5 * straight + 2 * OFFSET_WEIGHT * RADIUS_METRES,
    MAX_ROAD_METRES
  );
  let best: { step: Step; leftAt: number } | undefined;
  const settled = new Set<number>();
  for (
    let step = queue.pop();
    step && step.metres < bound;
    step = queue.pop()
  ) {
    if (settled.has(step.state)) continue;
    settled.add(step.state);
    const edge = turns.edgeOf[step.state];
    const end = ends.get(edge);
    if (end && end.along >= step.enteredAt) {
      const total =
        step.metres +
        end.along * edges.metres[edge] +
        OFFSET_WEIGHT * end.metres;
      if (total < bound) [bound, best] = [total, { step, leftAt: end.along }];
    }
    const metres = step.metres + edges.metres[edge];
    for (
      let turn = turns.firstOut[step.state];
      turn < turns.firstOut[step.state + 1];
      turn++
    ) {
      queue.push(
        { state: turns.to[turn], metres, enteredAt: 0, previous: step },
        metres
      );
    }
  }
  const covered: [number, number][] = [];
  for (let step = best?.step ?? null; step; step = step.previous) {
    covered.push([
      turns.edgeOf[step.state],
      (step === best?.step ? best.leftAt : 1) - step.enteredAt,
    ]);
  }
  return covered;
}

export function matchReports(
  graph: Graph,
  shapes: RoadShapes,
  reports: readonly RoadReport[]
): Slowdowns {
  const slowdowns: Slowdowns = new Map();
  for (const report of reports) {
    for (const [edge, share] of coveredEdges(graph, shapes, report)) {
      const metres = share * Math.max(graph.edges.metres[edge], 1);
      if (metres <= SPILL_METRES && share < 0.5) continue;
      const known = slowdowns.get(edge) ?? { share: 0, seconds: 0 };
      slowdowns.set(edge, {
        share: known.share + share,
        seconds: known.seconds + (3.6 * metres) / report.speedKmh,
      });
    }
  }
  return slowdowns;
}
