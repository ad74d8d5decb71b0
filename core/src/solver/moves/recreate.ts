import { costOf, refresh } from '../evaluation/cost';
import type { Site } from '../evaluation/site';
import type { Tour } from '../evaluation/tour';
import { shuffle, type Random } from '../random';
import { catchUp, findSpot, insertRoughly } from './insert';
import { findPairSpot } from './insertPair';
import { dropIdleReloads, findNewTrip, insertReload } from './reloads';

/** Puts the removed sites back one by one, each where it costs least. Gives up, with false, once the cost is past `hopeless`. */
export function recreate(
  tour: Tour,
  removed: Site[],
  random: Random,
  hopeless: number
): boolean {
  shuffle(removed, random);
  let cost = refresh(tour);
  let isWhole = tour.unplaced.length === 0;
  for (let at = 0, last = removed.length - 1; at <= last; at++) {
    const site = removed[at];
    if (cost > hopeless) return false;
    if (!site.isRemoved) continue;
    cost += insertCheapest(tour, site);
    if (site.isRemoved) isWhole = false;
    else if (at < last) catchUp(tour, site.route);
  }
  dropIdleReloads(tour);
  if (!isWhole) tour.unplaced = tour.visits.filter((site) => site.isRemoved);
  return cost <= hopeless && costOf(tour) <= hopeless;
}

/**
 * Inserts a site, with the other half of its pair, on a trip of its own if that is cheapest. Gives
 * about the least that this cost. A site that fits nowhere stays removed.
 */
export function insertCheapest(tour: Tour, site: Site): number {
  const { partner } = site;
  if (partner !== null)
    return site.isPickup
      ? insertPair(tour, site, partner)
      : insertPair(tour, partner, site);
  const { before, cost, penalty } = findSpot(tour, site);
  const reload =
    penalty > 0 && tour.canReload ? openTrip(tour, site, cost) : null;
  if (reload ?? before) insertRoughly(tour, (reload ?? before)!, site);
  return before && !reload ? cost : 0;
}

function insertPair(tour: Tour, pickup: Site, delivery: Site): number {
  if (pickup.rank > delivery.rank) return 0;
  const { beforePickup, beforeDelivery, cost } = findPairSpot(
    tour,
    pickup,
    delivery
  );
  const before = beforePickup ?? openTrip(tour, pickup, Infinity);
  if (before === null) return 0;
  insertRoughly(tour, before, pickup);
  insertRoughly(
    tour,
    beforeDelivery === beforePickup ? pickup : beforeDelivery!,
    delivery
  );
  refresh(tour);
  return beforePickup ? cost : 0;
}

function openTrip(tour: Tour, site: Site, limit: number): Site | null {
  const before = findNewTrip(tour, site, limit);
  return before && insertReload(tour, before);
}
