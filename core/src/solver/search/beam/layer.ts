import { TUNING } from '../../tuning';
import type { Call } from './calls';
import type { Path } from './path';

/** The paths of one length, while they are gathered. */
export interface Layer {
  calls: Call[];
  paths: Path | null;
  count: number;
  width: number;
}

/**
 * Keeps the best paths in order, and only one for each set of calls and last call. Few may end at
 * one call, or variants of a single lap would crowd out the other ways round town.
 */
export function trim(layer: Layer): void {
  const { calls, width } = layer;
  const most = Math.ceil(TUNING.beamSiteShare * width);
  const seen = new Set<number>();
  const buckets = sortIntoBuckets(layer);
  let last: Path | null = null;
  let count = 0;
  for (let index = 0; index < calls.length; index++) calls[index].kept = 0;
  for (let at = 0; at < buckets.length && count < width; at++) {
    for (let path = buckets[at]; path && count < width; path = path.next) {
      const { call } = path;
      if (call.kept === most || seen.add(path.key + call.index).size === count)
        continue;
      if (++call.kept === most) call.cutoff = path.score;
      if (last) last.next = path;
      else layer.paths = path;
      last = path;
      count++;
    }
  }
  layer.count = count;
  if (!last) return;
  last.next = null;
  if (count < width) return;
  for (let index = 0; index < calls.length; index++)
    calls[index].cutoff = Math.min(calls[index].cutoff, last.score);
}

/** Sorted lists, lowest scores first. Under Hermes, `sort` spends several times as long calling its comparator. */
function sortIntoBuckets({ paths, count }: Layer): (Path | null)[] {
  let least = Infinity;
  let most = -Infinity;
  for (let path = paths; path !== null; path = path.next) {
    const { score } = path;
    if (score < least) least = score;
    if (score > most) most = score;
  }
  const scale = most > least ? (count - 1) / (most - least) : 0;
  const buckets = new Array<Path | null>(count).fill(null);
  for (let path = paths, rest: Path | null; path !== null; path = rest) {
    const { score } = path;
    const at = ((score - least) * scale) | 0;
    let before = buckets[at];
    rest = path.next;
    if (before === null || before.score >= score) {
      path.next = before;
      buckets[at] = path;
      continue;
    }
    while (before.next !== null && before.next.score < score)
      before = before.next;
    path.next = before.next;
    before.next = path;
  }
  return buckets;
}
