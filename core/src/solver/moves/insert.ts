import type { Random } from '../random';
import type { Site } from '../tour/site';
import { link, noteChange, type Tour } from '../tour/tour';
import { TUNING } from '../tuning';

const AFTER_PREDECESSORS = 0;
const BEFORE_SUCCESSORS = 1;
const SCANNING_ON = 2;
const SCANNING_BACK = 3;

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
 * If lateness or priority may favour a place far from them, it scans the tour both ways from the
 * best so far. It is one loop because a call for each place would cost as much as pricing it.
 */
function cheapestPlace(tour: Tour, site: Site, blink: number): Site {
  const { start, end, timed, prioritised, lateWeight, waitWeight } = tour;
  const { id, row, rank, service, open, close, slope, size, deadlines } = site;
  const finish = end.leave;
  const driveWeight = 1 - waitWeight;
  let best = start;
  let bestCost = Infinity;
  let bestLateCost = Infinity;
  let tries = 0;
  let stage = AFTER_PREDECESSORS;
  let arc = site.predecessors;
  let cursor = start;
  let anchor = start;
  for (;;) {
    let before: Site;
    if (stage < SCANNING_ON) {
      if (arc === null) {
        if (++stage === BEFORE_SUCCESSORS) arc = site.successors;
        else if (
          slope === 0 &&
          (bestLateCost === 0 ||
            bestLateCost < TUNING.scanAboveLateShare * bestCost)
        )
          break;
        else cursor = anchor = best;
        continue;
      }
      const near = arc.site;
      arc = arc.further;
      if (near.removed || --blink === 0) continue;
      before = stage < BEFORE_SUCCESSORS ? near : near.prev;
    } else if (stage < SCANNING_BACK) {
      if (
        cursor === end ||
        (cursor.pressure < 1 && lateWeight * (cursor.leave - close) > bestCost)
      ) {
        stage = SCANNING_BACK;
        cursor = anchor;
        continue;
      }
      before = cursor;
      cursor = cursor.next;
    } else {
      if (cursor === start || lateWeight * (open - cursor.latest) > bestCost)
        break;
      before = cursor = cursor.prev;
    }

    tries++;
    const after = before.next;
    const driveIn = before.row[id];
    const driveOut = row[after.id];
    let cost = driveWeight * (driveIn + driveOut - before.drive);
    if (prioritised) cost += slope * before.place - size * before.slopeSum;
    if (cost >= bestCost || before.rank > rank || after.rank < rank) continue;
    let late = 0;
    if (timed) {
      let time = before.leave + driveIn + service;
      if (time < open) time = open;
      if (time > close) late = (time - close) * deadlines;
      time += driveOut + after.service;
      if (time > after.leave) {
        late += after.pressure * (time - after.leave);
        if (time > after.latest) late += time - after.latest;
        const overrun = time + after.remaining - finish;
        if (overrun > 0) cost += waitWeight * overrun;
      }
      cost += lateWeight * late;
      tries++;
    }
    if (cost < bestCost) {
      best = before;
      bestCost = cost;
      bestLateCost = lateWeight * late;
    }
  }
  tour.work += 75 * tries + 700;
  return best;
}
