import { PRIORITY_COST } from '../problem/types';
import type { Route, Site } from './site';
import type { Tour } from './tour';

/** Recomputes the sums from the stale sites on. Gives the route's cost of priority, less what its low stops would pay in the first place. */
export function sumPriorities(tour: Tour, route: Route): number {
  const { end, staleFrom } = route;
  let { slopeSum, served, prioritySum } = staleFrom;
  for (let site = staleFrom; site !== end;) {
    site = site.next;
    const { slope, size } = site;
    if (slope !== 0) {
      slopeSum += slope;
      prioritySum += slope * (2 * served + size - 1);
    }
    site.served = served += size;
    site.slopeSum = slopeSum;
    site.prioritySum = prioritySum;
  }
  tour.work += 45 * (end.position - staleFrom.position);
  // One vehicle will serve every stop, however many are out of its route just now.
  const count =
    tour.routes.length > 1 ? served : tour.rules.problem.visits.length;
  route.priorityUnit = count > 1 ? PRIORITY_COST / (count - 1) : 0;
  return (route.priorityUnit * prioritySum) / 2;
}

export function priorityOfInsertion(site: Site, before: Site): number {
  const { route } = before;
  return (
    route.priorityUnit *
    (site.slope * before.served +
      site.size * (route.end.slopeSum - before.slopeSum))
  );
}

/** The change if the run behind `middle`, up to `last`, goes ahead of the run behind `before`. */
export function priorityOfSwap(before: Site, middle: Site, last: Site): number {
  return (
    before.route.priorityUnit *
    ((middle.slopeSum - before.slopeSum) * (last.served - middle.served) -
      (last.slopeSum - middle.slopeSum) * (middle.served - before.served))
  );
}

/** The change if the run behind `before`, up to `last`, is driven backwards. */
export function priorityOfReversal(before: Site, last: Site): number {
  return (
    before.route.priorityUnit *
    ((last.slopeSum - before.slopeSum) * (before.served + last.served - 1) -
      (last.prioritySum - before.prioritySum))
  );
}
