import { refresh } from '../evaluation/cost';
import type { Site } from '../evaluation/site';
import type { Tour } from '../evaluation/tour';
import { shuffle, type Random } from '../random';
import { T } from '../tuning';
import { catchUp, findSpot, insertRoughly } from './insert';
import { findPairSpot } from './insertPair';
import { dropIdleReloads, findNewTrip, insertReload } from './reloads';

/** Puts the removed sites back one by one, each where it costs least. */
export function recreate(tour: Tour, removed: Site[], random: Random): void {
  shuffle(removed, random);
  if (tour.hasTrips && random() < T.sorted) {
    const { row } = tour.routes[0].start;
    const isByLoad = tour.loadScales.length > 0 && random() < T.byLoad;
    removed.sort(isByLoad ? (a, b) => b.holds[0].drop - a.holds[0].drop : (a, b) => row[b.place] - row[a.place]);
    tour.work += 400 * removed.length;
  }
  refresh(tour);
  for (let at = 0, last = removed.length - 1; at <= last; at++) {
    const site = removed[at];
    if (site.isRemoved && insertCheapest(tour, site, random) && at < last) catchUp(tour, site.route);
  }
  dropIdleReloads(tour);
  if (tour.unplaced.length > 0 || removed.some(isRemoved)) tour.unplaced = tour.visits.filter(isRemoved);
}

const isRemoved = (site: Site): boolean => site.isRemoved;

/** Inserts a site, with the other half of its pair, on a trip of its own if that is cheapest. False if it fits nowhere. */
export function insertCheapest(tour: Tour, site: Site, random: Random): boolean {
  const { partner } = site;
  if (partner === null) {
    const spot = findSpot(tour, site, random);
    const before = spot.penalty > 0 && tour.canReload ? (openTrip(tour, site, spot.cost) ?? spot.before) : spot.before;
    if (before !== null) insertRoughly(tour, before, site);
    return before !== null;
  }
  if (!site.isPickup) return insertCheapest(tour, partner, random);
  if (site.rank > partner.rank || site.stage * partner.stage < 0) return false;
  const { beforePickup, beforeDelivery } = findPairSpot(tour, site, partner, random);
  const before = beforePickup ?? (partner.stage < 0 ? null : openTrip(tour, site, Infinity));
  if (before === null) return false;
  insertRoughly(tour, before, site);
  insertRoughly(tour, beforeDelivery === beforePickup ? site : beforeDelivery!, partner);
  refresh(tour);
  return true;
}

function openTrip(tour: Tour, site: Site, limit: number): Site | null {
  const before = findNewTrip(tour, site, limit);
  return before && insertReload(tour, before);
}
