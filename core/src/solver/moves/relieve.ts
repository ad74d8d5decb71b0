import { EPSILON, refresh } from '../evaluation/cost';
import { priorityOfSwap } from '../evaluation/priority';
import type { Site } from '../evaluation/site';
import { insertBehind, remove, type Tour } from '../evaluation/tour';
import { approachBehind } from './insert';
import { enqueueDrive, hasGained } from './queue';

/**
 * Puts off the one site that buys the late stops their time most cheaply, to a later pass of its
 * street. The other moves miss this, because it adds driving.
 */
export function tryRelief(tour: Tour, mostCost: number): boolean {
  const { lateWeight, isTwoWay, isPrioritised } = tour;
  let least = -EPSILON;
  let moved: Site | null = null;
  let target: Site | null = null;
  for (const { start, end, late, roads } of tour.routes) {
    if (late === 0) continue;
    let tries = 0;
    for (let site = start.next; site !== end; site = site.next) {
      const { pressure } = site;
      if (pressure === 0) continue;
      const { prev, position, trip } = site;
      const saved = prev.drive + site.drive - prev.row[site.next.place];
      const advance = saved + site.service;
      for (let gap = site.nearGaps; gap !== null; gap = gap.further) {
        tries++;
        if (gap.site.pressure >= pressure || gap.site.position < position)
          continue;
        const before = gap.isBehind ? gap.site : gap.site.prev;
        if (
          before.trip !== trip ||
          before === site ||
          before.leave > site.span.close
        )
          continue;
        const place = isTwoWay ? approachBehind(site, before) : site.place;
        const after = before.next;
        const added =
          before.row[place] +
          roads.rows[place][after.place] -
          before.drive -
          saved;
        const cost = isPrioritised
          ? added + priorityOfSwap(prev, site, before)
          : added;
        tries += 4;
        if (cost > mostCost) continue;
        const change =
          cost +
          lateWeight *
            (Math.max(
              -late,
              added * after.pressure - advance * (pressure - after.pressure)
            ) +
              Math.max(0, after.leave + added - after.latest));
        if (change >= least) continue;
        least = change;
        moved = site;
        target = before;
      }
    }
    tour.work += 20 * end.position + 40 * tries;
  }
  if (moved === null || target === null) return false;
  const { prev, place } = moved;
  remove(tour, moved);
  insertBehind(tour, target, moved, approachBehind(moved, target));
  if (!hasGained(tour)) {
    remove(tour, moved);
    insertBehind(tour, prev, moved, place);
    refresh(tour);
    return false;
  }
  enqueueDrive(tour, prev);
  enqueueDrive(tour, target);
  return true;
}
