import { EPSILON, refresh } from '../evaluation/cost';
import { mayRearrange } from '../evaluation/order';
import { priorityOfSwap } from '../evaluation/priority';
import type { Site } from '../evaluation/site';
import { link, markStale, type Tour } from '../evaluation/tour';
import {
  beginTrial,
  boundRun,
  driveRun,
  priceRejoining,
} from '../evaluation/trial';
import { TUNING } from '../tuning';
import { enqueueDrive, hasGained } from './queue';

/** Or-3opt, which includes moving one stop or a few: the run behind `middle`, up to `last`, goes ahead of the run behind `before`. */
export function swapRuns(
  tour: Tour,
  before: Site,
  middle: Site,
  last: Site
): void {
  const early = before.next;
  const after = last.next;
  markStale(before, after);
  link(tour, before, middle.next);
  link(tour, last, early);
  link(tour, middle, after);
  tour.work += 500;
}

function priceSwap(
  tour: Tour,
  before: Site,
  middle: Site,
  last: Site,
  driveChange: number
): number {
  const change = tour.isPrioritised
    ? driveChange + priorityOfSwap(before, middle, last)
    : driveChange;
  if (!tour.isTimed || (change >= 0 && before.next.pressure === 0))
    return change;
  beginTrial(tour, before, last.next, driveChange, change);
  boundRun(tour, middle.next, last);
  if (!boundRun(tour, before.next, middle)) return Infinity;
  beginTrial(tour, before, last.next, driveChange, change);
  return driveRun(tour, middle.next, last, false) &&
    driveRun(tour, before.next, middle, false)
    ? change + priceRejoining(tour, last.next, driveChange)
    : Infinity;
}

function trySwap(
  tour: Tour,
  before: Site,
  middle: Site,
  last: Site,
  driveChange: number
): boolean {
  tour.work += 200;
  if (tour.isOrdered && !mayRearrange(tour, before, middle, middle, last))
    return false;
  if (priceSwap(tour, before, middle, last, driveChange) > -EPSILON)
    return false;
  swapRuns(tour, before, middle, last);
  if (!hasGained(tour)) {
    swapRuns(tour, before, last, middle);
    refresh(tour);
    return false;
  }
  enqueueDrive(tour, before);
  enqueueDrive(tour, middle);
  enqueueDrive(tour, last);
  return true;
}

/** Three sites of one trip get new successors, and each step follows only arcs that leave some gain. */
export function trySwaps(tour: Tour, a: Site): boolean {
  const { position, trip, row } = a;
  // Priority can repay some driving, unless windows make that dear to find out.
  const leeway =
    tour.isPrioritised && !tour.isTimed ? TUNING.priorityLeeway : 0;
  const drive = a.drive + leeway;
  const closing = a.next.place;
  let hasSwapped = false;
  let tries = 1;
  for (
    let first = a.successors;
    !hasSwapped && first !== null && first.drive < drive;
    first = first.further
  ) {
    const b = first.site.prev;
    if (b === a || b.trip !== trip) continue;
    const gain = drive - row[first.site.place];
    if (gain <= 0) continue;
    const opened = gain + b.drive;
    const bPosition = b.position;
    tries++;
    for (
      let second = b.successors;
      second !== null && second.drive < opened;
      second = second.further
    ) {
      const c = second.site.prev;
      const cPosition = c.position;
      tries++;
      // The three must lie in the order a, b, c around the trip.
      if (cPosition > bPosition) {
        if (position > bPosition && cPosition >= position) continue;
      } else if (position > bPosition || cPosition >= position) continue;
      if (c.trip !== trip) continue;
      const driveChange =
        b.row[second.site.place] + c.row[closing] - c.drive - opened + leeway;
      if (driveChange >= 0 && leeway === 0) continue;
      if (position > bPosition)
        hasSwapped = trySwap(tour, b, c, a, driveChange);
      else if (cPosition > bPosition)
        hasSwapped = trySwap(tour, a, b, c, driveChange);
      else hasSwapped = trySwap(tour, c, a, b, driveChange);
      if (hasSwapped) break;
    }
  }
  tour.work += 55 * tries;
  return hasSwapped;
}
