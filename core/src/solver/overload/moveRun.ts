import type { Arc, Site } from '../tour/site';
import { TUNING } from '../tuning';
import { rearrangeIfWithin, type Chain } from './chain';

/**
 * Moves the run from `tip` to `heel` so that `tip` lies beside the first of `arcs` where that costs
 * less than `allowed`. A shift in time is first estimated from the late stops that it reaches, which
 * rules out most places without a walk.
 */
export function moveRun(
  chain: Chain,
  tip: Site,
  heel: Site,
  arcs: Arc | null,
  allowed: number
): boolean {
  const { tour, driveWeight } = chain;
  const isAhead = tip.place <= heel.place;
  const first = isAhead ? tip : heel;
  const last = isAhead ? heel : tip;
  const { prev } = first;
  const { next } = last;
  const low = prev.place;
  const high = last.place;
  const bypass = prev.row[next.id];
  const saved = prev.drive + last.drive - bypass;
  const advance = prev.leave + bypass + next.service - next.leave;
  const span = last.leave - first.leave + first.service;
  const room = TUNING.chainDoubt * allowed + last.lateSum - prev.lateSum;
  const lateCount = tour.end.lateCount;
  const size = high - low;
  let tries = 0;
  let moved = false;
  for (let arc = arcs, leads = true; arc !== null && !moved; leads = !leads) {
    const before = leads ? arc.site : arc.site.prev;
    if (!leads) arc = arc.further;
    const place = before.place;
    if (place >= low && place <= high) continue;
    tries++;
    const entry = leads ? tip : heel;
    const exit = leads ? heel : tip;
    const after = before.next;
    const driveIn = before.row[entry.id];
    const detour = driveIn + exit.row[after.id] - before.drive;
    const added = detour - saved;
    if (place > high) {
      let change =
        added * (lateCount - before.lateCount) +
        advance * (before.lateCount - last.lateCount);
      const late =
        before.leave +
        advance +
        driveIn +
        (span + entry.service) / 2 -
        (entry.close + exit.close) / 2;
      if (late > 0) change += late * size;
      if (change < room)
        moved = rearrangeIfWithin(
          chain,
          prev,
          next,
          before,
          entry,
          exit,
          after,
          allowed - driveWeight * added
        );
    } else {
      const wait = entry.open - before.leave - driveIn - entry.service;
      const delay = wait > 0 ? wait : 0;
      let change =
        (added + delay) * (lateCount - last.lateCount) +
        (detour + span + delay) * (prev.lateCount - before.lateCount);
      const late =
        before.leave +
        driveIn +
        (span + entry.service) / 2 -
        (entry.close + exit.close) / 2;
      if (late > 0) change += late * size;
      if (change < room)
        moved = rearrangeIfWithin(
          chain,
          before,
          entry,
          exit,
          after,
          prev,
          next,
          allowed - driveWeight * added
        );
    }
  }
  tour.work += 220 * tries + 500;
  return moved;
}
