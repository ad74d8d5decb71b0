import type { Site } from '../tour/site';
import { enqueue, link, refresh, type Tour } from '../tour/tour';
import { paysInTime } from '../tour/trial';

/**
 * Or-3opt: swaps two adjacent runs, which includes moving one stop or a few. Three sites get new
 * successors, and each step follows only arcs that keep the gain so far positive.
 */
export function trySwapRuns(tour: Tour, a: Site): boolean {
  let tries = 1;
  const aNext = a.next;
  const aPlace = a.place;
  for (let first = a.successors; first !== null; first = first.further) {
    const firstGain = a.drive - first.drive;
    if (firstGain <= 0) break;
    const b = first.site.prev;
    const bPlace = b.place;
    const opened = firstGain + b.drive;
    tries++;
    for (let second = b.successors; second !== null; second = second.further) {
      if (second.drive >= opened) break;
      tries++;
      const c = second.site.prev;
      const cPlace = c.place;
      // The three must lie in the order a, b, c around the tour.
      if (
        aPlace < bPlace
          ? cPlace <= bPlace && cPlace >= aPlace
          : cPlace <= bPlace || cPlace >= aPlace
      )
        continue;
      const change = second.drive + c.row[aNext.id] - c.drive - opened;
      if (change >= 0) continue;
      const swapped =
        aPlace > bPlace
          ? swapIfBetter(tour, b, c, a, change)
          : cPlace > bPlace
            ? swapIfBetter(tour, a, b, c, change)
            : swapIfBetter(tour, c, a, b, change);
      if (swapped) {
        tour.work += 60 * tries;
        return true;
      }
    }
  }
  tour.work += 60 * tries;
  return false;
}

function swapIfBetter(
  tour: Tour,
  before: Site,
  middle: Site,
  last: Site,
  driveChange: number
): boolean {
  const early = before.next;
  const later = middle.next;
  tour.work += 150;
  if (early.rank !== last.rank) return false;
  const priorityChange =
    (middle.slopeSum - before.slopeSum) * (last.place - middle.place) -
    (last.slopeSum - middle.slopeSum) * (middle.place - before.place);
  if (driveChange + priorityChange > -tour.epsilon && before.pressure === 0)
    return false;
  if (tour.timed) {
    if (before.pressure === 0) {
      let time =
        last.leave +
        before.leave +
        before.row[later.id] +
        later.service -
        later.leave;
      if (time < last.open) time = last.open;
      time += last.row[early.id] + early.service;
      if (
        tour.lateWeight * (time - early.close) >
        -driveChange - priorityChange
      )
        return false;
    }
    if (
      !paysInTime(
        tour,
        before,
        later,
        last,
        early,
        middle,
        last.next,
        driveChange,
        priorityChange
      )
    )
      return false;
  }
  swapRuns(tour, before, middle, last);
  return true;
}

/** Puts the run that ends at `last` ahead of the run that ends at `middle`. */
export function swapRuns(
  tour: Tour,
  before: Site,
  middle: Site,
  last: Site
): void {
  const early = before.next;
  const later = middle.next;
  const after = last.next;
  link(tour, before, later);
  link(tour, last, early);
  link(tour, middle, after);
  refresh(tour, before, after);
  enqueue(tour, before);
  enqueue(tour, middle);
  enqueue(tour, last);
  enqueue(tour, early);
  enqueue(tour, later);
  enqueue(tour, after);
  tour.work += 700;
}
