import type { Steps } from '../context';
import type { Tour } from '../tour/tour';
import { TUNING } from '../tuning';
import { tryReverseAhead, tryReverseBehind } from './reverseRun';
import { trySwapRuns } from './swapRuns';

/** Improves the tour around the queued sites for one step of work. Returns false if there is more to do. */
export function descend(tour: Tour): boolean {
  const pauseAt = tour.work + TUNING.stepWork;
  for (let site = tour.queue; site !== null; site = tour.queue) {
    if (tour.work > pauseAt) return false;
    tour.queue = site.nextQueued;
    site.queued = false;
    tour.work += 120;
    // Windows leave many long drives, which are dear to search again and seldom give way.
    const isSettled = tour.timed && site.next === site.keptNext;
    if (!isSettled && (trySwapRuns(tour, site) || tryReverseAhead(tour, site)))
      continue;
    if (!tour.timed || site.prev.keptNext !== site)
      tryReverseBehind(tour, site);
  }
  return true;
}

/** The limit is there for extreme times, whose rounding could make two moves undo each other for ever. */
export function* finishDescent(tour: Tour): Steps {
  for (let steps = 0; steps < TUNING.longestDescent && !descend(tour); steps++)
    yield;
  skipDescent(tour);
}

export function skipDescent(tour: Tour): void {
  for (let site = tour.queue; site !== null; site = site.nextQueued)
    site.queued = false;
  tour.queue = null;
}
