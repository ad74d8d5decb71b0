import type { Rules } from '../problem/rules';
import { createSite, type Route, type Site } from './site';

/** The routes of all vehicles, as the moves change them. A rule that the problem does not use costs no time. */
export interface Tour {
  rules: Rules;
  routes: Route[];
  /** The sites that serve stops. */
  visits: Site[];
  /** By node. */
  siteOf: Site[];
  /** Those in use, and spare ones. */
  reloads: Site[];
  /** The sites that are in no route, now and in the last accepted tour. */
  unplaced: Site[];
  keptUnplaced: Site[];

  isTimed: boolean;
  isPrioritised: boolean;
  /** It has placements, or goods that tie a stop to a trip. */
  isRanked: boolean;
  /** It has those, or pairs. */
  isOrdered: boolean;
  /** Some site has two approaches. */
  isTwoWay: boolean;
  /** A reload is allowed, and could help. */
  canReload: boolean;
  /** It can have more than one trip, of one vehicle or of several. */
  hasTrips: boolean;
  /** For each dimension that limits a vehicle, one over a typical stop's load. */
  loadScales: number[];
  /** False if there are only drops, so that a trip's load does not depend on its order. */
  collects: boolean;

  /** Totals of the routes. `cost` leaves out lateness and excess. */
  cost: number;
  late: number;
  excess: number;
  mostWork: number;
  lastFinish: number;
  /** The cost with both, at the search's own prices. */
  weighted: number;

  /** The search's own prices of lateness and excess. */
  lateWeight: number;
  loadWeight: number;
  waitWeight: number;
  longestDayWeight: number;
  /** How much delay insertions may add before the times must be brought up to date. */
  harmlessDelay: number;

  /** The first of the sites that differ from the last accepted tour. Lists are linked because `push` and `pop` are slow in Hermes. */
  touched: Site | null;
  /** The first of the sites around which a descent should look. */
  queue: Site | null;
  work: number;
}

/** For each route, the places of its sites. */
export type Layout = number[][];

function touch(tour: Tour, site: Site): void {
  site.isTouched = true;
  site.nextTouched = tour.touched;
  tour.touched = site;
}

/** Says that the sites between these two, which stay, are about to change. */
export function markStale(from: Site, to: Site): void {
  const { route } = from;
  if (!route.isStale || from.position < route.staleFrom.position)
    route.staleFrom = from;
  if (!route.isStale || to.position > route.staleTo.position)
    route.staleTo = to;
  route.isStale = true;
  route.isMeasured = false;
}

export function link(tour: Tour, from: Site, to: Site): void {
  if (!from.isTouched) touch(tour, from);
  from.skew = to.twinRow[from.twin] - (from.drive = from.row[to.place]);
  from.next = to;
  from.gap.further = to.next === to ? null : to.gap;
  to.prev = from;
}

/** Gives a site its approach and a stale route. Linking it is left to the caller. */
export function seat(
  tour: Tour,
  site: Site,
  route: Route,
  place: number
): void {
  if (!site.isRemoved) unseat(tour, site);
  else if (!site.isTouched) touch(tour, site);
  if (site.isReload) {
    site.service = Math.round(route.vehicle.reload ?? 0);
    route.reloadCost += route.vehicle.reloadCost ?? 0;
  }
  route.service += site.service;
  site.route = route;
  site.isRemoved = false;
  site.position = route.staleFrom.position;
  site.trip = site.isReload ? site : route.start;
  face(site, place);
}

export function face(site: Site, place: number): void {
  const { rows, twins } = site.route.roads;
  site.row = rows[(site.place = place)];
  site.twinRow = rows[(site.twin = twins[place])];
}

export function unseat(tour: Tour, site: Site): void {
  if (!site.isTouched) touch(tour, site);
  const { route } = site;
  route.service -= site.service;
  if (site.isReload) route.reloadCost -= route.vehicle.reloadCost ?? 0;
  route.late -= site.late;
  site.late = 0;
  site.isRemoved = true;
  // A descent then takes it for a site of another trip.
  site.route = null as never;
  site.prev = site.trip = site;
}

export function insertBehind(
  tour: Tour,
  before: Site,
  site: Site,
  place: number
): void {
  const after = before.next;
  markStale(before, after);
  seat(tour, site, before.route, place);
  link(tour, site, after);
  link(tour, before, site);
}

export function remove(tour: Tour, site: Site): void {
  const { prev, next } = site;
  markStale(prev, next);
  unseat(tour, site);
  link(tour, prev, next);
}

export function spareReload(tour: Tour): Site {
  const spare = tour.reloads.find((reload) => reload.isRemoved);
  if (spare) return spare;
  const reload = createSite([tour.siteOf.length + 1], tour.loadScales.length);
  reload.isReload = true;
  tour.reloads.push(reload);
  return reload;
}

/** Accepts the changes since the last `keep`. */
export function keep(tour: Tour): void {
  for (let site = tour.touched; site !== null; site = site.nextTouched) {
    site.keptNext = site.next;
    site.keptPlace = site.place;
    site.keptRoute = site.isRemoved ? null : site.route;
    site.isTouched = false;
    tour.work += 60;
  }
  tour.touched = null;
  tour.keptUnplaced = tour.unplaced;
}

/** Undoes the changes since the last `keep`. The totals are left stale, for the next change to refresh along with its own. */
export function revert(tour: Tour): void {
  const first = tour.touched;
  for (let site = first; site !== null; site = site.nextTouched)
    if (!site.isRemoved) markStale(site, site.next);
  for (let site = first; site !== null; site = site.nextTouched) {
    const route = site.keptRoute;
    if (route === null) {
      if (!site.isRemoved) unseat(tour, site);
    } else if (
      site.isRemoved ||
      route !== site.route ||
      site.keptPlace !== site.place
    )
      seat(tour, site, route, site.keptPlace);
  }
  for (let site = first; site !== null; site = site.nextTouched) {
    if (!site.isRemoved) link(tour, site, site.keptNext);
    site.isTouched = false;
    tour.work += 250;
  }
  tour.touched = null;
  tour.unplaced = tour.keptUnplaced;
}

export function layoutOf(tour: Tour): Layout {
  tour.work += 50 * tour.visits.length;
  return tour.routes.map(({ start, end }) => {
    const places: number[] = [];
    for (let site = start.next, at = 0; site !== end; site = site.next)
      places[at++] = site.place;
    return places;
  });
}

/** Makes the tour follow a layout, and keeps it. A site that is named again, by another of its stops, stays where it is. */
export function load(tour: Tour, layout: Layout): void {
  for (const { start, end } of tour.routes) {
    markStale(start, end);
    for (let site = start.next; site !== end; site = site.next)
      unseat(tour, site);
    link(tour, start, end);
  }
  layout.forEach((places, index) => {
    const { end } = tour.routes[index];
    for (const place of places) {
      const site = tour.siteOf[place >> 1] ?? spareReload(tour);
      if (site.isRemoved)
        insertBehind(tour, end.prev, site, 2 * site.members[0] + (place & 1));
    }
  });
  tour.unplaced = tour.visits.filter((site) => site.isRemoved);
  tour.work += 500 * tour.visits.length;
  keep(tour);
}

export function routesOf({ siteOf }: Tour, layout: Layout): number[][] {
  return layout.map((places) => {
    const nodes: number[] = [];
    for (let at = 0, count = 0; at < places.length; at++) {
      const node = places[at] >> 1;
      const site = siteOf[node];
      if (site === undefined || site.size === 1) nodes[count++] = node;
      else for (const member of site.members) nodes[count++] = member;
    }
    return nodes;
  });
}
