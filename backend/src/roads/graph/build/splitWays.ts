import { NONE } from '../format';
import { lonLatAt, type Shapes } from '../geometry';
import { intList, sortPositions } from './lists';
import type { RoadMap } from './readRoads';
import { districtOf } from './Rulebook';

export interface SplitWays extends Shapes {
  /** By segment, its position in RoadWays. */
  wayOf: Int32Array;
  /** By edge. */
  tail: Int32Array;
  /** By junction, its position in RoadNodes. */
  nodeOf: Int32Array;
}

/** A way's runs of mapped nodes. Where it leaves the extract and comes back, no road joins them. */
function runsOf({ ways, nodes }: RoadMap, way: number): number[][] {
  const runs: number[][] = [[]];
  for (let at = ways.firstNode[way]; at < ways.firstNode[way + 1]; at++) {
    const node = ways.nodes[at];
    const run = runs[runs.length - 1];
    if (!nodes.isMapped[node]) runs.push([]);
    else if (node !== run.at(-1)) run.push(node);
  }
  return runs.filter((run) => run.length > 1);
}

/** Cuts the ways where they meet and where a node has a rule. All other nodes only give shape. */
export function splitWays(map: RoadMap): SplitWays {
  const { ways, nodes } = map;
  const passes = new Uint8ClampedArray(nodes.ids.length);
  for (const node of ways.nodes) passes[node]++;
  const junctionOf = new Int32Array(nodes.ids.length).fill(NONE);
  const [wayOf, tail, nodeOf, points] = [
    intList(),
    intList(),
    intList(),
    intList(),
  ];
  const firstPoint = intList(0);

  function addSegment(way: number, chain: number[]): void {
    wayOf.push(way);
    for (const node of [chain[0], chain[chain.length - 1]]) {
      if (junctionOf[node] === NONE) {
        junctionOf[node] = nodeOf.length;
        nodeOf.push(node);
      }
      tail.push(junctionOf[node]);
    }
    for (const node of chain) {
      points.push(nodes.points[2 * node]);
      points.push(nodes.points[2 * node + 1]);
    }
    firstPoint.push(points.length / 2);
  }

  // Roads that are near on the map come to be near in memory.
  const districts = ways.rule.map((_, way) =>
    districtOf(lonLatAt(nodes.points, ways.nodes[ways.firstNode[way]]))
  );
  for (const way of sortPositions(districts)) {
    for (const run of runsOf(map, way)) {
      for (let start = 0, end = 1; end < run.length; end++) {
        const node = run[end];
        if (
          end < run.length - 1 &&
          passes[node] < 2 &&
          nodes.rule[node] === NONE
        )
          continue;
        addSegment(way, run.slice(start, end + 1));
        start = end;
      }
    }
  }
  return {
    wayOf: wayOf.view(),
    tail: tail.view(),
    nodeOf: nodeOf.view(),
    points: points.view(),
    firstPoint: firstPoint.view(),
  };
}
