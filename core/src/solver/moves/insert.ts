import type { Random } from '../random';
import type { Site } from '../tour/site';
import { link, noteChange, type Tour } from '../tour/tour';
import { TUNING } from '../tuning';

/** Links a removed site in at its cheapest place. Times and running sums are left to the caller. */
export function insert(tour: Tour, site: Site, random: Random): void {
  const before = cheapestPlace(tour, site, (random() * TUNING.blinkGap) | 0);
  const after = before.next;
  link(tour, before, site);
  link(tour, site, after);
  site.removed = false;
  site.place = before.place;
  site.slopeSum = before.slopeSum;
  noteChange(tour, before, after);
}

/**
 * Tries the places beside the site's neighbours, passing over the one numbered `blink` for variety.
 * A place is timed only if its detour alone would beat the best so far.
 */
function cheapestPlace(tour: Tour, site: Site, blink: number): Site {
  const { prioritised } = tour;
  const { row, id, slope, size } = site;
  const driveWeight = 1 - tour.waitWeight;
  let best = tour.start;
  let bestCost = Infinity;
  let cost = 0;
  for (let arc = site.predecessors; arc !== null; arc = arc.further) {
    const before = arc.site;
    if (before.removed) continue;
    cost = driveWeight * (arc.drive + row[before.next.id] - before.drive);
    if (prioritised) cost += slope * before.place - size * before.slopeSum;
    if (cost < bestCost) {
      cost += priceDelay(tour, site, before);
      if (cost < bestCost && --blink !== 0) {
        best = before;
        bestCost = cost;
      }
    }
  }
  for (let arc = site.successors; arc !== null; arc = arc.further) {
    const after = arc.site;
    const before = after.prev;
    if (after.removed) continue;
    cost = driveWeight * (before.row[id] + arc.drive - before.drive);
    if (prioritised) cost += slope * before.place - size * before.slopeSum;
    if (cost < bestCost) {
      cost += priceDelay(tour, site, before);
      if (cost < bestCost && --blink !== 0) {
        best = before;
        bestCost = cost;
      }
    }
  }
  tour.work += 1500;
  if (slope === 0 && bestCost < Infinity) {
    const lateCost = priceDelay(tour, site, best, 0);
    if (lateCost === 0 || lateCost < TUNING.scanAboveLateShare * bestCost)
      return best;
  }
  return scanTour(tour, site, best, bestCost);
}

/** Lateness or priority may favour a place far from the neighbours, so this looks along the whole span of the site's window. */
function scanTour(tour: Tour, site: Site, best: Site, bestCost: number): Site {
  const { start, end, lateWeight } = tour;
  const { row, id, slope, size, open, close } = site;
  const driveWeight = 1 - tour.waitWeight;
  let before = open > site.service ? best : start;
  while (before !== start && lateWeight * (open - before.latest) <= bestCost)
    before = before.prev;
  const firstPlace = before.place;
  for (; before !== end; before = before.next) {
    let cost =
      driveWeight * (before.row[id] + row[before.next.id] - before.drive) +
      slope * before.place -
      size * before.slopeSum;
    if (cost < bestCost) {
      cost += priceDelay(tour, site, before);
      if (cost < bestCost) {
        best = before;
        bestCost = cost;
      }
    }
    if (lateWeight * (before.leave - close) > bestCost && before.pressure < 1)
      break;
  }
  tour.work += 90 * (before.place - firstPlace) + 200;
  return best;
}

/** The lateness and waiting that `site` adds behind `before`, or Infinity if it may not go there. */
function priceDelay(
  tour: Tour,
  site: Site,
  before: Site,
  waitWeight = tour.waitWeight
): number {
  const after = before.next;
  tour.work += 130;
  if (tour.ranked && (before.rank > site.rank || after.rank < site.rank))
    return Infinity;
  if (!tour.timed) return 0;
  let time = before.leave + before.row[site.id] + site.service;
  if (time < site.open) time = site.open;
  let late = time > site.close ? (time - site.close) * site.deadlines : 0;
  time += site.row[after.id] + after.service;
  if (time <= after.leave) return tour.lateWeight * late;
  late += after.pressure * (time - after.leave);
  if (time > after.latest) late += time - after.latest;
  const overrun = waitWeight * (time + after.remaining - tour.end.leave);
  return tour.lateWeight * late + (overrun > 0 ? overrun : 0);
}
