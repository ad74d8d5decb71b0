import { EPSILON, refresh } from '../evaluation/cost';
import { excessOfJoining } from '../evaluation/loads';
import type { Site } from '../evaluation/site';
import { link, markStale, seat, type Tour } from '../evaluation/tour';
import { beginTrial, priceRejoining } from '../evaluation/trial';
import { enqueueDrive, hasGained } from './queue';

export function lastOfTrip(site: Site): Site {
  while (site.next.size > 0) site = site.next;
  return site;
}

/** 2-opt*: two trips, of one vehicle or of two, exchange what follows `a` and `b`. */
export function exchangeTails(tour: Tour, a: Site, b: Site): void {
  const aFirst = a.next;
  const bFirst = b.next;
  const aEnd = lastOfTrip(a).next;
  const bEnd = lastOfTrip(b).next;
  markStale(a, aEnd);
  markStale(b, bEnd);
  graft(tour, a, bFirst, bEnd, aEnd);
  graft(tour, b, aFirst, aEnd, bEnd);
}

/** Links the sites from `first` until `stop` in between `before` and `after`. */
function graft(
  tour: Tour,
  before: Site,
  first: Site,
  stop: Site,
  after: Site
): void {
  const { route } = before;
  const { twins } = route.roads;
  let behind = before;
  for (let site = first; site !== stop; site = site.next) {
    // The twin of its twin is its own approach, unless this vehicle may not use that.
    if (site.route !== route) seat(tour, site, route, twins[twins[site.place]]);
    link(tour, behind, site);
    behind = site;
    tour.work += 300;
  }
  link(tour, behind, after);
}

function priceExchange(
  tour: Tour,
  a: Site,
  b: Site,
  driveChange: number
): number {
  const excess =
    excessOfJoining(tour, a, b.next) +
    excessOfJoining(tour, b, a.next) -
    a.trip.excess -
    b.trip.excess;
  let change =
    excess === 0 ? driveChange : driveChange + tour.loadWeight * excess;
  tour.work += 500;
  if (change >= 0 || !tour.isTimed) return change;
  beginTrial(tour, a, b.next, driveChange, change);
  change += priceRejoining(tour, b.next, driveChange);
  beginTrial(tour, b, a.next, 0, change);
  return change + priceRejoining(tour, a.next, 0);
}

/** Within one timed route, or between unlike roads, an exchange shifts too much to be priced without making it. */
function mayExchange(tour: Tour, a: Site, b: Site): boolean {
  if (a.route === b.route ? tour.isTimed : a.route.roads !== b.route.roads)
    return false;
  return a.openPairs === 0 && b.openPairs === 0;
}

/** Has `a` drive on to a nearer neighbour in another trip. */
export function tryExchanges(tour: Tour, a: Site): boolean {
  for (
    let arc = a.successors;
    arc !== null && arc.drive < a.drive;
    arc = arc.further
  ) {
    const b = arc.site.prev;
    if (b.isRemoved || b.trip === a.trip) continue;
    const driveChange =
      a.row[b.next.place] + b.row[a.next.place] - a.drive - b.drive;
    tour.work += 120;
    if (
      driveChange >= 0 ||
      !mayExchange(tour, a, b) ||
      priceExchange(tour, a, b, driveChange) > -EPSILON
    )
      continue;
    exchangeTails(tour, a, b);
    if (hasGained(tour)) {
      enqueueDrive(tour, a);
      enqueueDrive(tour, b);
      return true;
    }
    exchangeTails(tour, a, b);
    refresh(tour);
  }
  return false;
}
