import polyline from '@mapbox/polyline';
import type { RoadPath } from '../../ports';
import type { Graph } from '../format';
import {
  alongOneEdge,
  arrivals,
  departures,
  type Ascent,
  type Climber,
  type Drive,
  type Seed,
} from './Climber';
import type { LatLon, RoadShapes } from './RoadShapes';
import type { SnappedStop } from './snap';
import type { Weights } from './weights';

/** The positions in both ascents of the rank where the best drive tops out. */
function findSummit(out: Ascent, back: Ascent): [number, number] | null {
  let summit: [number, number] | null = null;
  let best = Infinity;
  for (let here = 0, there = 0; here < out.ranks.length; here++) {
    while (back.ranks[there] < out.ranks[here]) there++;
    if (
      back.ranks[there] !== out.ranks[here] ||
      out.cost[here] + back.cost[there] >= best
    )
      continue;
    best = out.cost[here] + back.cost[there];
    summit = [here, there];
  }
  return summit;
}

/** From the summit down to the seed. */
function retrace(
  { ranks, previous }: Ascent,
  summit: number,
  seeds: Seed[]
): { ranks: number[]; seed: Seed } {
  const trail = [ranks[summit]];
  let at = summit;
  while (previous[at] >= 0) {
    trail.push(previous[at]);
    at = ranks.lastIndexOf(previous[at], at);
  }
  return { ranks: trail, seed: seeds[-1 - previous[at]] };
}

/** The lower rank that the arc between two ranks passes, or -1 if the arc is a single turn. */
function middleOf(
  { up, down }: Graph,
  weights: Weights,
  from: number,
  to: number
): number {
  const [side, whole] = from < to ? [up, weights.up] : [down, weights.down];
  const arc = side.higher.indexOf(
    Math.max(from, to),
    side.first[Math.min(from, to)]
  );
  let onward = up.firstBelow[to];
  for (let at = down.firstBelow[from]; at < down.firstBelow[from + 1]; at++) {
    const middle = down.belowRank[at];
    while (onward < up.firstBelow[to + 1] && up.belowRank[onward] < middle)
      onward++;
    if (onward === up.firstBelow[to + 1]) break;
    if (up.belowRank[onward] !== middle) continue;
    const [first, second] = [down.belowArc[at], up.belowArc[onward]];
    // Of equally cheap ways, the one whose length the arc carries.
    if (
      Math.fround(weights.down.cost[first] + weights.up.cost[second]) ===
        whole.cost[arc] &&
      Math.fround(weights.down.metres[first] + weights.up.metres[second]) ===
        whole.metres[arc]
    ) {
      return middle;
    }
  }
  return -1;
}

function unpack(graph: Graph, weights: Weights, ranks: number[]): number[] {
  const ahead = ranks.toReversed();
  const driven = [ahead.pop()!];
  while (ahead.length > 0) {
    const middle = middleOf(graph, weights, driven.at(-1)!, ahead.at(-1)!);
    if (middle < 0) driven.push(ahead.pop()!);
    else ahead.push(middle);
  }
  return driven.map((rank) => graph.turns.edgeOf[graph.order.stateOf[rank]]);
}

function pathOf(
  { seconds, metres }: Omit<Drive, 'cost'>,
  line: LatLon[]
): RoadPath {
  return {
    seconds,
    metres,
    line: polyline.encode(line.length === 1 ? [line[0], line[0]] : line, 6),
  };
}

export function findPath(
  graph: Graph,
  shapes: RoadShapes,
  climber: Climber,
  weights: Weights,
  from: SnappedStop,
  to: SnappedStop
): RoadPath | null {
  const line: LatLon[] = [];
  const direct = alongOneEdge(weights, from, to);
  if (direct) {
    shapes.trace(direct.start.edge, direct.start.along, direct.end.along, line);
    return pathOf(direct, line);
  }

  const [starts, ends] = [
    departures(graph, weights, from),
    arrivals(graph, weights, to),
  ];
  const [out, back] = [
    climber.climb(graph.up, weights.up, starts),
    climber.climb(graph.down, weights.down, ends),
  ];
  const summit = findSummit(out, back);
  if (!summit) return null;
  const [here, there] = summit;
  const [rise, fall] = [retrace(out, here, starts), retrace(back, there, ends)];
  const edges = unpack(graph, weights, [
    ...rise.ranks.reverse(),
    ...fall.ranks.slice(1),
  ]);
  shapes.trace(rise.seed.spot.edge, rise.seed.spot.along, 1, line);
  edges.forEach((edge, index) =>
    shapes.trace(
      edge,
      0,
      index === edges.length - 1 ? fall.seed.spot.along : 1,
      line
    )
  );
  return pathOf(
    {
      seconds: out.seconds[here] + back.seconds[there],
      metres: out.metres[here] + back.metres[there],
    },
    line
  );
}
