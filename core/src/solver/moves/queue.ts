import { EPSILON, refresh } from '../evaluation/cost';
import type { Site } from '../evaluation/site';
import type { Tour } from '../evaluation/tour';

export function enqueue(tour: Tour, site: Site): void {
  if (site.isQueued) return;
  site.isQueued = true;
  site.nextQueued = tour.queue;
  tour.queue = site;
}

/** Has a descent look at both ends of the drive that leaves `site`. */
export function enqueueDrive(tour: Tour, site: Site): void {
  enqueue(tour, site);
  enqueue(tour, site.next);
}

/** Queues every drive that the last accepted tour does not have. */
export function enqueueChanges(tour: Tour): void {
  for (let site = tour.touched; site !== null; site = site.nextTouched) {
    tour.work += 60;
    if (
      !site.isRemoved &&
      site.next !== site.keptNext &&
      site.next.keptNext !== site
    )
      enqueueDrive(tour, site);
  }
}

/** A move's price is an estimate. Once the move is made, the evaluation has the last word. */
export function hasGained(tour: Tour): boolean {
  const before = tour.weighted;
  return refresh(tour) < before - EPSILON;
}
