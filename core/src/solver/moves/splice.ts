import { EPSILON, meritOf } from '../evaluation/cost';
import type { Route, Site } from '../evaluation/site';
import {
  insertBehind,
  keep,
  remove,
  revert,
  type Layout,
  type Tour,
} from '../evaluation/tour';
import { NODE_KEYS } from '../random';

/**
 * Improves a tour with the stretches of a donor that join the same two sites through the same set of
 * sites. Runs of the search that each got one part of town right are thus put together.
 */
export function splice(tour: Tour, donor: Layout): void {
  let merit = meritOf(tour);
  tour.routes.forEach((route, vehicle) => {
    const places = [0].concat(donor[vehicle], route.end.place);
    const indexes = new Int32Array(NODE_KEYS.length).fill(-1);
    for (let at = 0; at < places.length; at++) indexes[places[at] >> 1] = at;
    for (const [from, to] of findStretches(tour, route, places, indexes)) {
      const stretch = places.slice(
        indexes[from.place >> 1] + 1,
        indexes[to.place >> 1]
      );
      if (!holdsJust(from, to, stretch)) continue;
      rearrange(tour, from, stretch);
      const tried = meritOf(tour);
      if (tried < merit - EPSILON) {
        merit = tried;
        keep(tour);
      } else revert(tour);
    }
  });
}

/** Between two sites with the same difference of running sums of keys, both orders hold the same set. */
function findStretches(
  tour: Tour,
  { start, end }: Route,
  places: number[],
  indexes: Int32Array
): [Site, Site][] {
  const sums = new Float64Array(places.length);
  for (let at = 1, sum = 0; at < places.length; at++)
    sums[at] = sum += NODE_KEYS[places[at] >> 1];
  const lastSeen = new Map<number, Site>();
  const stretches: [Site, Site][] = [];
  for (let site = start, sum = 0, previous = 0; site !== end;) {
    site = site.next;
    const node = site.place >> 1;
    const difference =
      (sum += NODE_KEYS[node]) -
      (site.isReload || indexes[node] < 0 ? 0.5 : sums[indexes[node]]);
    if (difference === previous) continue;
    lastSeen.set(previous, site.prev);
    previous = difference;
    tour.work += 250;
    const from = lastSeen.get(difference);
    if (from) stretches.push([from, site]);
  }
  tour.work += 200 * places.length + 2000;
  return stretches;
}

function holdsJust(from: Site, to: Site, stretch: number[]): boolean {
  let site = from.next;
  let difference = 0;
  for (let at = 0; at < stretch.length; at++, site = site.next) {
    if (site.size === 0) return false;
    difference += NODE_KEYS[stretch[at] >> 1] - NODE_KEYS[site.place >> 1];
  }
  return difference === 0 && site === to;
}

function rearrange(tour: Tour, from: Site, stretch: number[]): void {
  for (
    let at = 0, before = from;
    at < stretch.length;
    at++, before = before.next
  ) {
    const place = stretch[at];
    tour.work += 150;
    if (before.next.place === place) continue;
    const site = tour.siteOf[place >> 1];
    remove(tour, site);
    insertBehind(tour, before, site, place);
    tour.work += 700;
  }
}
