import { EPSILON, refresh } from '../evaluation/cost';
import { mayRearrange } from '../evaluation/order';
import { priorityOfReversal } from '../evaluation/priority';
import type { Site } from '../evaluation/site';
import { face, link, markStale, type Tour } from '../evaluation/tour';
import {
  beginTrial,
  driveRun,
  mayReverseInTime,
  priceRejoining,
} from '../evaluation/trial';
import { enqueueDrive, hasGained } from './queue';

/** 2-opt: drives the run behind `before`, up to `last`, backwards. A run of one site just changes its approach. */
export function reverseRun(tour: Tour, before: Site, last: Site): void {
  const after = last.next;
  markStale(before, after);
  let behind = before;
  for (let site = last; site !== before;) {
    const { prev } = site;
    if (site.twin !== site.place) face(site, site.twin);
    link(tour, behind, site);
    behind = site;
    site = prev;
    tour.work += 150;
  }
  link(tour, behind, after);
}

function priceReversal(
  tour: Tour,
  before: Site,
  last: Site,
  driveChange: number
): number {
  const first = before.next;
  const change = tour.isPrioritised
    ? driveChange + priorityOfReversal(before, last)
    : driveChange;
  if (!tour.isTimed || (change >= 0 && first.pressure === 0)) return change;
  beginTrial(tour, before, last.next, driveChange, change);
  return mayReverseInTime(first, last, driveChange) &&
    driveRun(tour, last, first, true)
    ? change + priceRejoining(tour, last.next, driveChange)
    : Infinity;
}

export function tryReversal(tour: Tour, before: Site, last: Site): boolean {
  const first = before.next;
  const driveChange =
    before.row[last.twin] +
    first.twinRow[last.next.place] -
    before.drive -
    last.drive +
    last.skewSum -
    first.skewSum;
  tour.work += 140;
  if (driveChange >= 0 && (tour.isTimed || !tour.isPrioritised)) return false;
  if (tour.isOrdered && !mayRearrange(tour, before, last, before, last))
    return false;
  if (priceReversal(tour, before, last, driveChange) > -EPSILON) return false;
  reverseRun(tour, before, last);
  if (!hasGained(tour)) {
    reverseRun(tour, before, first);
    refresh(tour);
    return false;
  }
  enqueueDrive(tour, before);
  enqueueDrive(tour, first);
  return true;
}

/** Reverses a run so that `site` comes next to a neighbour nearer than the one it has. */
export function tryReversalsAhead(tour: Tour, site: Site): boolean {
  const { drive, trip } = site;
  for (
    let arc = site.successors;
    arc !== null && arc.drive < drive;
    arc = arc.further
  ) {
    const other = arc.site;
    if (other.trip !== trip || other.size === 0) continue;
    if (
      other.position > site.position
        ? tryReversal(tour, site, other)
        : tryReversal(tour, other, site)
    )
      return true;
  }
  return false;
}

/** The same for the drive that leads to `site`. */
export function tryReversalsBehind(tour: Tour, site: Site): boolean {
  const { prev, trip } = site;
  for (
    let arc = site.predecessors;
    arc !== null && arc.drive < prev.drive;
    arc = arc.further
  ) {
    const other = arc.site;
    if (other.trip !== trip || other.size === 0) continue;
    if (
      other.position < site.position
        ? tryReversal(tour, other.prev, prev)
        : tryReversal(tour, prev, other.prev)
    )
      return true;
  }
  return false;
}
