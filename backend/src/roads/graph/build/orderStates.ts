import type { Order } from '../format';
import { CutFinder } from './CutFinder';
import { groupPositions } from './lists';
import type { Network } from './readNetwork';

const DIRECTIONS = [
  [1, 0],
  [0, 1],
  [1, 1],
  [1, -1],
];
/** Enough independent cells to keep a few threads evenly busy. */
const PARALLEL_CELLS = 8;

/** All nodes, sorted along each direction. */
function nodeLines({
  nodeCount,
  tails,
  heads,
  firstPoint,
  lastPoint,
  points,
}: Network): Int32Array[] {
  const pointOf = new Int32Array(nodeCount);
  tails.forEach((tail, edge) => {
    pointOf[tail] = firstPoint[edge];
    pointOf[heads[edge]] = lastPoint[edge];
  });
  return DIRECTIONS.map(([north, east]) => {
    const along = pointOf.map(
      (point) => north * points[2 * point] + east * points[2 * point + 1]
    );
    return pointOf.map((_, node) => node).sort((a, b) => along[a] - along[b]);
  });
}

/**
 * Nested dissection by inertial flow: the few edges that part a cell rank above both halves.
 * No route leaves a half without them, which keeps shortcuts and searches small.
 */
export function orderStates(
  network: Network,
  edgeOf: Int32Array,
  onProgress: (fraction: number) => void
): Order {
  const finder = new CutFinder(network);
  const { nodeAt, removed, ends } = finder;
  const lines = nodeLines(network);
  const statesOfEdge = groupPositions(edgeOf, network.edges.length);
  const isNear = new Uint8Array(network.nodeCount);
  const spare = new Int32Array(network.nodeCount);
  const rankOf = new Int32Array(edgeOf.length);
  const stateOf = new Int32Array(edgeOf.length);
  const cells: number[] = [];
  let unranked = edgeOf.length;

  function rankEdge(edge: number): void {
    removed[edge] = 1;
    for (
      let at = statesOfEdge.first[edge];
      at < statesOfEdge.first[edge + 1];
      at++
    ) {
      const state = statesOfEdge.members[at];
      rankOf[state] = --unranked;
      stateOf[unranked] = state;
    }
  }

  /** Edges of one direction stay together, since few shortcuts arise among them. */
  function rankEdgesOut(nodes: Int32Array): void {
    for (const direction of [0, 1]) {
      for (const node of nodes) {
        for (let at = ends.first[node]; at < ends.first[node + 1]; at++) {
          const end = ends.members[at];
          if (
            (end & 1) === direction &&
            !removed[end >> 1] &&
            !isNear[nodeAt[end ^ 1]]
          )
            rankEdge(end >> 1);
        }
      }
    }
  }

  function moveNearSideFirst(
    line: Int32Array,
    start: number,
    end: number
  ): void {
    let far = 0;
    let near = start;
    for (let at = start; at < end; at++) {
      if (isNear[line[at]]) line[near++] = line[at];
      else spare[far++] = line[at];
    }
    for (let at = 0; at < far; at++) line[near + at] = spare[at];
  }

  function dissect(start: number, end: number, insideCell: boolean): void {
    if (end - start === 1) {
      // Only loops are left.
      rankEdgesOut(lines[0].subarray(start, end));
      return;
    }
    if (!insideCell && end - start <= network.nodeCount / PARALLEL_CELLS) {
      const top = unranked;
      dissect(start, end, true);
      cells.unshift(unranked, top);
      onProgress(end / network.nodeCount);
      return;
    }
    let best = finder.cut(lines[0].subarray(start, end), Infinity)!;
    for (const line of end - start > 3 ? lines.slice(1) : []) {
      best = finder.cut(line.subarray(start, end), best.size) ?? best;
    }
    for (const node of best.side) isNear[node] = 1;
    rankEdgesOut(best.side);
    for (const line of lines) moveNearSideFirst(line, start, end);
    for (const node of best.side) isNear[node] = 0;
    const middle = start + best.side.length;
    dissect(start, middle, insideCell);
    dissect(middle, end, insideCell);
  }

  dissect(0, network.nodeCount, false);
  return { rankOf, stateOf, cells: Int32Array.from(cells) };
}
