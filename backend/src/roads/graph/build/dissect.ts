import type { Network, Tables } from '../format';
import { CutFinder } from './CutFinder';
import { intList, sortPositions } from './lists';
import type { Progress } from './progress';

const DIRECTIONS = [
  [1, 0],
  [0, 1],
  [1, 1],
  [1, -1],
];

/** All junctions, sorted along each direction. */
function junctionLines({
  segments: { firstPoint, points },
  junctions,
}: Network): Int32Array[] {
  const pointOf = junctions.rule.map((_, junction) => {
    const edge = junctions.exits[junctions.firstExit[junction]];
    return edge & 1 ? firstPoint[(edge >> 1) + 1] - 1 : firstPoint[edge >> 1];
  });
  return DIRECTIONS.map(([east, north]) =>
    sortPositions(
      pointOf.map(
        (point) =>
          (east * points[2 * point] + north * points[2 * point + 1]) / 2
      )
    )
  );
}

/** About what it takes to dissect a part. Large parts need more floods for each cut. */
function workOf(junctionCount: number): number {
  return junctionCount * Math.log2(junctionCount) ** 2;
}

/** Nested dissection by inertial flow: halves the map again and again, each time across few roads. */
export function dissect(
  network: Network,
  onProgress: Progress
): Tables['dissection'] {
  const { firstExit, exits, rule } = network.junctions;
  const { tail } = network.edges;
  const count = rule.length;
  const finder = new CutFinder(network);
  const lines = junctionLines(network);
  const isNear = new Uint8Array(count);
  const spare = new Int32Array(count);
  const middles = intList();
  const allWork = workOf(count);
  let workDone = 0;

  function removeCut(side: Int32Array): void {
    for (const junction of side)
      for (let at = firstExit[junction]; at < firstExit[junction + 1]; at++)
        if (!isNear[tail[exits[at] ^ 1]]) finder.capacity[exits[at] >> 1] = 0;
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

  function halve(start: number, end: number): void {
    if (end - start === 1) return;
    let best = finder.cut(lines[0].subarray(start, end), Infinity)!;
    for (const line of end - start > 3 ? lines.slice(1) : [])
      best = finder.cut(line.subarray(start, end), best.size) ?? best;
    for (const junction of best.side) isNear[junction] = 1;
    removeCut(best.side);
    for (const line of lines) moveNearSideFirst(line, start, end);
    for (const junction of best.side) isNear[junction] = 0;
    const middle = start + best.side.length;
    middles.push(middle);
    workDone +=
      workOf(end - start) - workOf(middle - start) - workOf(end - middle);
    onProgress(workDone / allWork);
    halve(start, middle);
    halve(middle, end);
  }

  halve(0, count);
  const position = new Int32Array(count);
  lines[0].forEach((junction, at) => (position[junction] = at));
  return { position, middle: middles.view() };
}
