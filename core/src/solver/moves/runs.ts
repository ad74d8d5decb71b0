import type { Site } from '../evaluation/site';
import { link, markStale, seat, type Tour } from '../evaluation/tour';

/** Puts the run behind `middle`, up to `last`, ahead of the run behind `before`. */
export function swapRuns(tour: Tour, before: Site, middle: Site, last: Site): void {
  const early = before.next;
  const after = last.next;
  markStale(before, after);
  link(tour, before, middle.next);
  link(tour, last, early);
  link(tour, middle, after);
  tour.work += 500;
}

/** Drives the run behind `before`, up to `last`, backwards. */
export function reverseRun(tour: Tour, before: Site, last: Site): void {
  const after = last.next;
  markStale(before, after);
  let behind = before;
  for (let site = last; site !== before; ) {
    const { prev, place, row } = site;
    site.place = site.twin;
    site.row = site.twinRow;
    site.twin = site.route.roads.twins[site.place] === place ? place : site.place;
    site.twinRow = site.twin === place ? row : site.row;
    link(tour, behind, site);
    behind = site;
    site = prev;
    tour.work += 190;
  }
  link(tour, behind, after);
}

/** Exchanges the run behind `a`, up to `aLast`, with that behind `b`. Either may be empty, and they do not touch. */
export function exchangeRuns(tour: Tour, a: Site, aLast: Site, b: Site, bLast: Site): void {
  const aFirst = a.next;
  const bFirst = b.next;
  const aAfter = aLast.next;
  const bAfter = bLast.next;
  markStale(a, aAfter);
  markStale(b, bAfter);
  graft(tour, a, bFirst, bAfter, aAfter);
  graft(tour, b, aFirst, aAfter, bAfter);
}

function graft(tour: Tour, before: Site, first: Site, stop: Site, after: Site): void {
  const { route } = before;
  const { twins } = route.roads;
  let behind = before;
  for (let site = first; site !== stop; site = site.next) {
    // The twin of its twin is its own approach, unless this vehicle may not use that.
    seat(tour, site, route, twins[twins[site.place]]);
    link(tour, behind, site);
    behind = site;
    tour.work += 350;
  }
  link(tour, behind, after);
}
