import { shuffle, type Random } from '../random';
import type { Site } from '../tour/site';
import { renumber } from '../tour/sums';
import { retime } from '../tour/timing';
import { enqueue, link, noteChange, type Tour } from '../tour/tour';
import { TUNING } from '../tuning';

/** Puts the removed sites back, each at its cheapest place, and queues those with a new successor. */
export function recreate(tour: Tour, removed: Site[], random: Random): void {
  if (tour.timed) retime(tour, tour.changedFrom, tour.changedTo);
  shuffle(removed, random);
  for (let index = 0; index < removed.length; index++)
    insert(tour, removed[index], random, false);
  renumber(tour, tour.changedFrom, tour.changedTo);
  const last = tour.changedTo;
  for (let site = tour.changedFrom; site !== last; site = site.next) {
    if (site.next !== site.keptNext && site.next.keptNext !== site) {
      enqueue(tour, site);
      enqueue(tour, site.next);
    }
  }
  tour.work +=
    20 * (last.place - tour.changedFrom.place) + 250 * removed.length;
}

export function insert(
  tour: Tour,
  site: Site,
  random: Random,
  thorough: boolean
): void {
  const before = cheapestPlace(tour, site, random, thorough);
  const after = before.next;
  link(tour, before, site);
  link(tour, site, after);
  site.removed = false;
  site.place = before.place;
  site.slopeSum = before.slopeSum;
  noteChange(tour, before, after);
  if (tour.timed) retime(tour, before, after);
}

function cheapestPlace(
  tour: Tour,
  site: Site,
  random: Random,
  thorough: boolean
): Site {
  const { start, end, timed, prioritised, lateWeight, waitWeight } = tour;
  const { id, row, rank, service, open, close, slope, size, deadlines } = site;
  const finish = end.leave;
  let best: Site | null = null;
  let bestCost = Infinity;
  let bestIsLate = true;
  let blink = (random() * TUNING.blinkGap) | 0;
  let tries = 0;
  let arc = site.predecessors;
  let phase = 0;
  let cursor = start;
  let anchor = start;
  for (;;) {
    let before: Site;
    if (phase < 2) {
      if (arc === null) {
        if (++phase === 1) arc = site.successors;
        else if (!bestIsLate) break;
        else cursor = anchor = best ?? start;
        continue;
      }
      const near = arc.site;
      arc = arc.further;
      if (near.removed) continue;
      before = phase === 0 ? near : near.prev;
      if (--blink === 0) continue;
    } else if (phase === 2) {
      if (
        cursor === end ||
        (cursor.pressure === 0 &&
          lateWeight * (cursor.leave - close) > bestCost)
      ) {
        phase = 3;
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
    let cost = (1 - waitWeight) * (driveIn + driveOut - before.drive);
    if (prioritised) cost += slope * before.place - size * before.slopeSum;
    if (cost >= bestCost) continue;
    if (before.rank > rank || after.rank < rank) continue;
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
      bestIsLate =
        lateWeight * late > TUNING.scanOver * cost ||
        (thorough && TUNING.x > 0);
    }
  }
  tour.work += 75 * tries + 700;
  return best as Site;
}
