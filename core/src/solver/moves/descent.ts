import type { Tour } from '../tour/tour';
import { tryReverseRun } from './reverseRun';
import { trySwapRuns } from './swapRuns';

/** Improves the tour around the queued sites. Returns false if it paused at `workLimit`. */
export function descend(tour: Tour, workLimit: number): boolean {
  for (let site = tour.queue; site !== null; site = tour.queue) {
    tour.queue = site.nextQueued;
    site.queued = false;
    tour.work += 120;
    if (
      (trySwapRuns(tour, site) || tryReverseRun(tour, site)) &&
      tour.work > workLimit
    )
      return false;
  }
  return true;
}

export function skipDescent(tour: Tour): void {
  for (let site = tour.queue; site !== null; site = site.nextQueued)
    site.queued = false;
  tour.queue = null;
}
