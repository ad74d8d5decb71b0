import { LOAD_ROUNDING } from '../problem/loads';
import type { Hold, Route, Site } from './site';
import type { Tour } from './tour';

/** The highest load of a trip made of a beginning that ends with `before`, and an ending that begins with `after`. */
function peakOf(
  before: Hold,
  drop: number,
  collect: number,
  after: Hold
): number {
  const early = before.peakBefore + drop + after.toDrop;
  const later = before.collected + collect + after.peakAfter;
  return early > later ? early : later;
}

const EMPTY: Hold = {
  drop: 0,
  collect: 0,
  collected: 0,
  peakBefore: 0,
  toDrop: 0,
  peakAfter: 0,
};

/** The rule of capacity: by how many typical stops' loads a peak is too high. */
function excessOf(
  tour: Tour,
  route: Route,
  dimension: number,
  peak: number
): number {
  const over = peak - route.capacity[dimension];
  return over > LOAD_ROUNDING / 2 ? over * tour.loadScales[dimension] : 0;
}

/** Recomputes the holds of the trip that begins at `head`, whose `peakAfter` is the trip's peak. Gives the site that ends it. */
export function weighTrip(tour: Tour, head: Site): Site {
  let site = head;
  head.excess = 0;
  head.isUnweighed = false;
  for (
    let dimension = tour.loadScales.length - 1;
    dimension >= 0;
    dimension--
  ) {
    let hold = head.holds[dimension];
    let collected = hold.collect;
    let peak = (hold.collected = hold.peakBefore = collected);
    let count = 1;
    for (site = head.next; site.size > 0; site = site.next, count++) {
      hold = site.holds[dimension];
      hold.collected = collected += hold.collect;
      peak += hold.drop;
      hold.peakBefore = peak = peak > collected ? peak : collected;
      site.trip = head;
    }
    head.holds[dimension].peakAfter = peak;
    // A vehicle that sets out overloaded may still drive straight to the depot.
    if (count > 1) head.excess += excessOf(tour, head.route, dimension, peak);
    let toDrop = (peak = 0);
    for (let back = site.prev; back !== head; back = back.prev) {
      hold = back.holds[dimension];
      hold.toDrop = toDrop += hold.drop;
      peak += hold.collect;
      hold.peakAfter = peak = peak > toDrop ? peak : toDrop;
    }
    tour.work += 130 * count;
  }
  return site;
}

/** Weighs the trips that have stale sites, and totals the route's excess. */
export function weigh(tour: Tour, route: Route): void {
  const last = route.staleTo.position;
  let head = route.staleFrom.size > 0 ? route.staleFrom.trip : route.staleFrom;
  while (head.position < last) head = weighTrip(tour, head);
  route.excess = route.start.excess;
  const { reloads } = tour;
  for (let at = reloads.length - 1; at >= 0; at--) {
    const reload = reloads[at];
    if (reload.route === route && !reload.isRemoved)
      route.excess += reload.excess;
  }
}

/** The excess that a removed site adds behind `before`. */
export function addedExcess(tour: Tour, site: Site, before: Site): number {
  const { trip, route, next } = before;
  let excess = 0;
  for (
    let dimension = tour.loadScales.length - 1;
    dimension >= 0;
    dimension--
  ) {
    const { drop, collect } = site.holds[dimension];
    let peak = trip.holds[dimension].peakAfter + drop + collect;
    if (peak <= route.capacity[dimension]) continue;
    if (tour.collects) {
      if (trip.isUnweighed) weighTrip(tour, trip);
      peak = peakOf(
        before.holds[dimension],
        drop,
        collect,
        next.size > 0 ? next.holds[dimension] : EMPTY
      );
    }
    excess += excessOf(tour, route, dimension, peak);
  }
  return excess > trip.excess ? excess - trip.excess : 0;
}

/** Adds a site that was just inserted to its trip's peak. With collections that is an upper bound. */
export function weighRoughly(tour: Tour, site: Site): void {
  const trip = (site.trip = site.prev.trip);
  trip.isUnweighed = true;
  trip.excess = 0;
  for (
    let dimension = tour.loadScales.length - 1;
    dimension >= 0;
    dimension--
  ) {
    const { drop, collect } = site.holds[dimension];
    trip.excess += excessOf(
      tour,
      site.route,
      dimension,
      (trip.holds[dimension].peakAfter += drop + collect)
    );
  }
}

/** What the excess changes by if a reload parts a weighed trip behind `before`. */
export function excessOfParting(tour: Tour, before: Site): number {
  const { route, next } = before;
  let excess = -before.trip.excess;
  for (
    let dimension = tour.loadScales.length - 1;
    dimension >= 0;
    dimension--
  ) {
    if (before.size > 0)
      excess += excessOf(
        tour,
        route,
        dimension,
        before.holds[dimension].peakBefore
      );
    if (next.size > 0)
      excess += excessOf(
        tour,
        route,
        dimension,
        next.holds[dimension].peakAfter
      );
  }
  return excess;
}

/** The excess of a trip that follows one weighed trip up to `before`, and another from `after` on. */
export function excessOfJoining(tour: Tour, before: Site, after: Site): number {
  let excess = 0;
  for (
    let dimension = tour.loadScales.length - 1;
    dimension >= 0;
    dimension--
  ) {
    const peak = peakOf(
      before.holds[dimension],
      0,
      0,
      after.size > 0 ? after.holds[dimension] : EMPTY
    );
    excess += excessOf(tour, before.route, dimension, peak);
  }
  return excess;
}

/** The excess on the drive that leaves `before`, in a weighed trip, with a pickup's load aboard too. */
export function excessCarrying(tour: Tour, pickup: Site, before: Site): number {
  const { route, next } = before;
  let excess = 0;
  for (
    let dimension = tour.loadScales.length - 1;
    dimension >= 0;
    dimension--
  ) {
    const aboard =
      before.holds[dimension].collected +
      (next.size > 0 ? next.holds[dimension].toDrop : 0);
    excess += excessOf(
      tour,
      route,
      dimension,
      aboard + pickup.holds[dimension].collect
    );
  }
  return excess;
}

/** Whether a site fits in an empty vehicle. */
export function fitsAlone(tour: Tour, site: Site, route: Route): boolean {
  return site.holds.every(
    ({ drop, collect }, dimension) =>
      excessOf(tour, route, dimension, peakOf(EMPTY, drop, collect, EMPTY)) ===
      0
  );
}
