import { refresh, retime } from '../evaluation/cost';
import { addedExcess, weighRoughly } from '../evaluation/loads';
import { mayFollow } from '../evaluation/order';
import { priorityOfInsertion } from '../evaluation/priority';
import type { Gap, Route, Site } from '../evaluation/site';
import { priceDelay, timeRoughly, waitAhead } from '../evaluation/timing';
import { insertBehind, type Tour } from '../evaluation/tour';
import { NO_ROAD } from '../problem/types';
import { TUNING } from '../tuning';

/** The cheapest way found to insert a site. */
export interface Spot {
  before: Site | null;
  cost: number;
  /** The part of the cost that is not driving or priority. */
  penalty: number;
}

/** The approach of a removed site that makes the shorter drive behind `before`. */
export function approachBehind(site: Site, before: Site): number {
  const { rows } = before.route.roads;
  const { row } = before;
  const onward = before.next.place;
  const place = site.place & ~1;
  return row[place + 1] + rows[place + 1][onward] <
    row[place] + rows[place][onward]
    ? place + 1
    : place;
}

/** All that a removed site adds behind `before`, but for its load. */
export function priceInsertion(
  tour: Tour,
  site: Site,
  before: Site,
  limit: number
): number {
  const place = tour.isTwoWay ? approachBehind(site, before) : site.place;
  const driveIn = before.row[place];
  const driveOut = before.route.roads.rows[place][before.next.place];
  let cost = driveIn + driveOut - before.drive;
  tour.work += 150;
  if (tour.isPrioritised) cost += priorityOfInsertion(site, before);
  if (cost - tour.waitWeight * before.route.wait >= limit) return Infinity;
  return cost + priceTime(tour, site, before, driveIn, driveOut);
}

export function priceTime(
  tour: Tour,
  site: Site,
  before: Site,
  driveIn: number,
  driveOut: number
): number {
  tour.work += 250;
  if (driveIn + driveOut >= NO_ROAD) return Infinity;
  const cost = tour.isTimed
    ? priceDelay(tour, site, before, driveIn, driveOut)
    : 0;
  if (tour.longestDayWeight === 0) return cost;
  const { end, wait } = before.route;
  const work = end.busy + driveIn + site.service + driveOut - before.drive;
  const finish = tour.isTimed ? work + wait - waitAhead(before) : work;
  return (
    cost +
    tour.longestDayWeight *
      (Math.max(0, work - tour.mostWork) +
        Math.max(0, finish - tour.lastFinish))
  );
}

/** Improves `spot` from a list of gaps. A gap is priced in full only if its detour leaves it a chance. */
function tryGaps(
  tour: Tour,
  site: Site,
  first: Gap | null,
  spot: Spot,
  isAlongRoute: boolean
): void {
  const { isTwoWay, isPrioritised, isRanked, waitWeight } = tour;
  const { service, slope, size } = site;
  const isLoaded = site.holds.length > 0;
  const place = site.place & ~1;
  const close = site.spans === null ? site.span.close : Infinity;
  let route: Route | null = null;
  let { row } = site;
  let otherRow = row;
  let wait = 0;
  let least = spot.cost;
  let count = 2;
  for (let gap = first; gap !== null; gap = gap.further) {
    let before = gap.site;
    if (before.isRemoved) continue;
    if (!gap.isBehind) before = before.prev;
    if (before.route !== route) {
      route = before.route;
      row = route.roads.rows[place];
      if (isTwoWay) otherRow = route.roads.rows[place + 1];
      wait = waitWeight > 0 ? route.wait : 0;
    }
    count++;
    const onward = before.next.place;
    let driveIn = before.row[place];
    let driveOut = row[onward];
    if (
      isTwoWay &&
      before.row[place + 1] + otherRow[onward] < driveIn + driveOut
    ) {
      driveIn = before.row[place + 1];
      driveOut = otherRow[onward];
    }
    const detour = driveIn + driveOut - before.drive;
    const cost = isPrioritised
      ? detour +
        route.priorityUnit *
          (slope * before.served +
            size * (route.end.slopeSum - before.slopeSum))
      : detour;
    if (
      (wait > 0
        ? cost -
          waitWeight * (detour + service < wait ? detour + service : wait)
        : cost) >= least
    )
      continue;
    if (before === spot.before || (isRanked && !mayFollow(site, before)))
      continue;
    let penalty = 0;
    if (isLoaded) {
      tour.work += 150;
      const excess = addedExcess(tour, site, before);
      if (excess > 0 && cost + (penalty = tour.loadWeight * excess) >= least) {
        if (isAlongRoute && !tour.collects && penalty >= least)
          while (gap.site.next.size > 0) gap = gap.further!;
        continue;
      }
    }
    penalty += priceTime(tour, site, before, driveIn, driveOut);
    if (cost + penalty < least) {
      spot.before = before;
      spot.cost = least = cost + penalty;
      spot.penalty = penalty;
    } else if (
      isAlongRoute &&
      before.pressure === 0 &&
      tour.lateWeight * (before.leave - close) > least &&
      before.leave > close
    )
      break;
  }
  tour.work += (isTwoWay ? 150 : 110) * count;
}

function looksFurther(tour: Tour, site: Site, spot: Spot): boolean {
  const { before, cost, penalty } = spot;
  if (before === null || tour.visits.length <= TUNING.neighbours) return true;
  // Wherever else it goes on one trip, a site with a deadline delays many late stops too or is late itself.
  if (
    before.next.pressure > TUNING.fewLateStops &&
    !tour.hasTrips &&
    site.deadlines > 0
  )
    return false;
  return (
    site.slope !== 0 || (penalty > 0 && penalty >= TUNING.scanAboveShare * cost)
  );
}

/** The cheapest spot beside the site's neighbours, or anywhere if those are dear. */
export function findSpot(tour: Tour, site: Site): Spot {
  const { routes } = tour;
  const spot: Spot = {
    before: null,
    cost: Infinity,
    penalty: Infinity,
  };
  tryGaps(tour, site, site.nearGaps, spot, false);
  if (!looksFurther(tour, site, spot)) return spot;
  for (let at = 0; at < routes.length; at++) {
    let from = routes[at].start;
    if (site.holds.length > 0 && !tour.collects && !tour.canReload) {
      tour.work += 150;
      if (tour.loadWeight * addedExcess(tour, site, from) >= spot.cost)
        continue;
    }
    if (site.spans === null && spot.before?.route === from.route) {
      // Any earlier, the wait for the site to open would make others too late.
      const latest = site.span.open - spot.cost / tour.lateWeight;
      if (latest > 0)
        for (from = spot.before; from.position > 0 && from.latest >= latest;)
          from = from.prev;
    }
    tryGaps(tour, site, from.gap, spot, true);
  }
  return spot;
}

/** Inserts a site that serves stops, and updates as little as the next insertion needs. */
export function insertRoughly(tour: Tour, before: Site, site: Site): void {
  insertBehind(
    tour,
    before,
    site,
    tour.isTwoWay ? approachBehind(site, before) : site.place
  );
  tour.work += 900;
  site.served = before.served;
  site.slopeSum = before.slopeSum;
  if (tour.isOrdered || site.holds.length > 0) weighRoughly(tour, site);
  if (tour.isTimed) timeRoughly(site);
}

/** Retiming costs more than inserting, so it waits until the delay matters against the windows' width. */
export function catchUp(tour: Tour, route: Route): void {
  if (tour.longestDayWeight > 0) refresh(tour);
  else if (route.delay > tour.harmlessDelay) {
    if (tour.isPrioritised || tour.isOrdered || tour.loadScales.length > 0)
      retime(tour, route);
    else refresh(tour);
  }
}
