import { refresh } from '../evaluation/cost';
import type { Tour } from '../evaluation/tour';
import { STEP_WORK } from '../steps';
import { tryExchanges } from './exchangeTails';
import {
  tryReversal,
  tryReversalsAhead,
  tryReversalsBehind,
} from './reverseRun';
import { trySwaps } from './swapRuns';

/** Improves the tour around the queued sites for one step of work. Returns false if there is more to do. */
export function descend(tour: Tour, isThorough: boolean): boolean {
  const pauseAt = tour.work + STEP_WORK;
  // Windows leave many long drives, which are dear to search again and seldom give way.
  const triesAll = isThorough || !tour.isTimed;
  refresh(tour);
  for (let site = tour.queue; site !== null; site = tour.queue) {
    if (tour.work > pauseAt) return false;
    tour.queue = site.nextQueued;
    site.isQueued = false;
    tour.work += 120;
    if (site.twin !== site.place && tryReversal(tour, site.prev, site))
      continue;
    if (
      (triesAll || site.next !== site.keptNext) &&
      (trySwaps(tour, site) ||
        tryReversalsAhead(tour, site) ||
        (tour.hasTrips && tryExchanges(tour, site)))
    )
      continue;
    if (triesAll || site.prev.keptNext !== site) tryReversalsBehind(tour, site);
  }
  return true;
}
