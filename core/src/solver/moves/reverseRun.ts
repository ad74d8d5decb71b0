import type { Site } from '../tour/site';
import { enqueue, link, refresh, type Tour } from '../tour/tour';
import { paysInTime } from '../tour/trial';

/** 2-opt: reverses a run so that `site` comes next to a neighbour nearer than the one it has. */
export function tryReverseAhead(tour: Tour, site: Site): boolean {
  const { end } = tour;
  const driveOut = site.drive;
  for (
    let arc = site.successors;
    arc !== null && arc.drive < driveOut;
    arc = arc.further
  ) {
    const other = arc.site;
    const first = (other.place > site.place ? site : other).next;
    const last = other.place > site.place ? other : site;
    if (other !== end && reverseIfBetter(tour, first, last)) return true;
  }
  tour.work += 40;
  return false;
}

/** The same for the drive that leads to `site`. */
export function tryReverseBehind(tour: Tour, site: Site): boolean {
  const driveIn = site.prev.drive;
  for (
    let arc = site.predecessors;
    arc !== null && arc.drive < driveIn;
    arc = arc.further
  ) {
    const other = arc.site;
    if (other.id === 0) continue;
    if (
      other.place < site.place
        ? reverseIfBetter(tour, other, site.prev)
        : reverseIfBetter(tour, site, other.prev)
    )
      return true;
  }
  tour.work += 40;
  return false;
}

export function driveChangeOfReversal(first: Site, last: Site): number {
  const before = first.prev;
  return (
    before.row[last.id] +
    first.row[last.next.id] -
    before.drive -
    last.drive +
    last.skewSum -
    first.skewSum
  );
}

function reverseIfBetter(tour: Tour, first: Site, last: Site): boolean {
  const before = first.prev;
  const after = last.next;
  tour.work += 110;
  // The same sum as `driveChangeOfReversal`: a call here costs 3% of a search.
  const driveChange =
    before.row[last.id] +
    first.row[after.id] -
    before.drive -
    last.drive +
    last.skewSum -
    first.skewSum;
  if ((driveChange >= 0 && tour.leeway === 0) || first.rank !== last.rank)
    return false;
  const priorityChange =
    (last.slopeSum - before.slopeSum) * (before.place + last.place) -
    2 * (last.prioritySum - before.prioritySum);
  if (driveChange + priorityChange > -tour.epsilon && before.pressure === 0)
    return false;
  if (tour.timed) {
    if (
      before.pressure === 0 &&
      tour.lateWeight * (last.open - first.close) >
        -driveChange - priorityChange
    )
      return false;
    const due = before.nextWindowed;
    if (due.place < last.place) {
      // Driven backwards, the run's first window is met last, and mostly too late.
      const time =
        before.leave +
        before.row[last.id] +
        (last.leave - due.leave + last.skewSum - due.skewSum) +
        due.service;
      if (
        time > due.leave &&
        tour.lateWeight * (time - due.close - due.late) >
          -driveChange * (1 + tour.lateWeight * after.pressure) - priorityChange
      )
        return false;
    }
    if (
      !paysInTime(
        tour,
        before,
        last,
        first,
        null,
        first,
        after,
        driveChange,
        priorityChange
      )
    )
      return false;
  }
  reverseRun(tour, first, last);
  return true;
}

export function reverseRun(tour: Tour, first: Site, last: Site): void {
  const before = first.prev;
  const after = last.next;
  let drive = tour.drive;
  for (let site = last, prev = last.prev; site !== first;) {
    const following = prev.prev;
    const back = site.row[prev.id];
    drive += back - site.drive;
    site.drive = back;
    site.next = prev;
    prev.prev = site;
    site = prev;
    prev = following;
  }
  tour.drive = drive;
  tour.work += 55 * (last.place - first.place) + 500;
  link(tour, before, last);
  link(tour, first, after);
  refresh(tour, before, after);
  enqueue(tour, before);
  enqueue(tour, first);
  enqueue(tour, last);
  enqueue(tour, after);
}
