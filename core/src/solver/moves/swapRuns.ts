import type { Site } from '../tour/site';
import { enqueue, link, refresh, type Tour } from '../tour/tour';
import { paysInTime } from '../tour/trial';

/**
 * Or-3opt: swaps two adjacent runs, which includes moving one stop or a few. Three sites get new
 * successors, and each step follows only arcs that keep the gain so far within the leeway.
 */
export function trySwapRuns(tour: Tour, a: Site): boolean {
  let tries = 1;
  const { leeway } = tour;
  const { place } = a;
  const drive = a.drive + leeway;
  const closing = a.next.id;
  for (let first = a.successors; first !== null; first = first.further) {
    if (first.drive >= drive) break;
    const b = first.site.prev;
    if (b === a) continue;
    const opened = drive - first.drive + b.drive;
    const bPlace = b.place;
    tries++;
    let second = b.successors;
    for (; second !== null && second.drive < opened; second = second.further) {
      const c = second.site.prev;
      const cPlace = c.place;
      tries++;
      // The three must lie in the order a, b, c around the tour.
      if (cPlace > bPlace) {
        if (place > bPlace && cPlace >= place) continue;
      } else if (place > bPlace || cPlace >= place) continue;
      if (second.drive + c.row[closing] - c.drive >= opened && leeway === 0)
        continue;
      if (
        place > bPlace
          ? swapIfBetter(tour, b, c, a)
          : cPlace > bPlace
            ? swapIfBetter(tour, a, b, c)
            : swapIfBetter(tour, c, a, b)
      ) {
        tour.work += 48 * tries;
        return true;
      }
    }
  }
  tour.work += 48 * tries;
  return false;
}

function swapIfBetter(
  tour: Tour,
  before: Site,
  middle: Site,
  last: Site
): boolean {
  const early = before.next;
  const later = middle.next;
  tour.work += 200;
  if (early.rank !== last.rank) return false;
  const driveChange =
    before.row[later.id] +
    last.row[early.id] +
    middle.row[last.next.id] -
    before.drive -
    middle.drive -
    last.drive;
  const priorityChange =
    (middle.slopeSum - before.slopeSum) * (last.place - middle.place) -
    (last.slopeSum - middle.slopeSum) * (middle.place - before.place);
  if (driveChange + priorityChange > -tour.epsilon && before.pressure === 0)
    return false;
  if (tour.timed) {
    const due = before.nextWindowed;
    if (due.place <= middle.place) {
      // Most swaps fail at the first window of the run that they put off.
      let time =
        last.leave +
        before.leave +
        before.row[later.id] +
        later.service -
        later.leave;
      if (time < last.open) time = last.open;
      time += last.row[early.id] + before.toWindowed - before.drive;
      if (
        time > due.leave &&
        tour.lateWeight * (time - due.close - due.late) >
          -driveChange * (1 + tour.lateWeight * before.pressure) -
            priorityChange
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
