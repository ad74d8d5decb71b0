import { refresh } from '../evaluation/cost';
import { excessOfParting, fitsAlone } from '../evaluation/loads';
import { hasRankFor } from '../evaluation/order';
import { NEVER, type Route, type Site } from '../evaluation/site';
import {
  insertBehind,
  remove,
  spareReload,
  type Tour,
} from '../evaluation/tour';
import { approachBehind, priceInsertion, priceTime } from './insert';

export function insertReload(tour: Tour, before: Site): Site {
  const reload = spareReload(tour);
  insertBehind(tour, before, reload, approachBehind(reload, before));
  refresh(tour);
  return reload;
}

/** The end of the trip after which a new trip for a removed site costs least, if that is below `limit`. */
export function findNewTrip(
  tour: Tour,
  site: Site,
  limit: number
): Site | null {
  const depot = spareReload(tour);
  let best: Site | null = null;
  if (site.stage < 0) return null;
  for (const ending of tour.reloads.concat(
    tour.routes.map((route) => route.end)
  )) {
    const { route, prev: before } = ending;
    tour.work += 600;
    if (ending.isRemoved || route.vehicle.reload === undefined) continue;
    if (!hasRankFor(site, before) || !hasRankFor(site.partner ?? site, before))
      continue;
    const { rows } = route.roads;
    const via = approachBehind(depot, before);
    const place = approachBehind(site, before);
    const driveIn = before.row[via] + rows[via][place];
    const last = site.partner ? approachBehind(site.partner, before) : place;
    const driveOut =
      (last === place ? 0 : rows[place][last]) + rows[last][ending.place];
    const detour = driveIn + driveOut - before.drive;
    if (detour >= limit || !fitsAlone(tour, site, route)) continue;
    const cost =
      detour +
      priceTime(tour, site, before, driveIn + route.vehicle.reload, driveOut);
    if (cost < limit) [best, limit] = [before, cost];
  }
  return best;
}

/** Adds a reload to an overloaded route, where it gains most, if it gains. */
export function partTrip(tour: Tour, route: Route): void {
  if (route.vehicle.reload === undefined) return;
  const reload = spareReload(tour);
  reload.service = Math.round(route.vehicle.reload);
  refresh(tour);
  let best: Site | null = null;
  let least = 0;
  for (let before = route.start; before !== route.end; before = before.next) {
    if (before.openPairs > 0 || before.trip.excess === 0) continue;
    const relief =
      Math.min(tour.loadWeight, NEVER) * excessOfParting(tour, before);
    const cost = relief + priceInsertion(tour, reload, before, least - relief);
    tour.work += 200;
    if (cost >= least) continue;
    best = before;
    least = cost;
  }
  if (best) insertReload(tour, best);
}

export function dropIdleReloads(tour: Tour): void {
  const { reloads } = tour;
  for (let at = reloads.length - 1; at >= 0; at--) {
    const reload = reloads[at];
    if (!reload.isRemoved && reload.next.size === 0) remove(tour, reload);
  }
}
