import type { DriveTable } from './types';

/** The places of these nodes that make the drive shortest. Ties go to the lower approach, from the last node back. */
export function chooseApproaches(
  nodes: readonly number[],
  drive: DriveTable
): number[] {
  const places = new Array<number>(nodes.length);
  let first = 0;
  let second = 0;
  for (let at = 1; at < nodes.length; at++) {
    const fromFirst = drive[2 * nodes[at - 1]];
    const fromSecond = drive[2 * nodes[at - 1] + 1];
    const to = 2 * nodes[at];
    const a = first + fromFirst[to];
    const b = second + fromSecond[to];
    const c = first + fromFirst[to + 1];
    const d = second + fromSecond[to + 1];
    places[at] = (b < a ? 1 : 0) + (d < c ? 2 : 0);
    first = b < a ? b : a;
    second = d < c ? d : c;
  }
  for (
    let at = nodes.length - 1, approach = second < first ? 1 : 0;
    at >= 0;
    at--
  ) {
    const origins = places[at];
    places[at] = 2 * nodes[at] + approach;
    approach = (origins >> approach) & 1;
  }
  return places;
}
