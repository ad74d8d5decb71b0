import type { Site } from './site';
import type { Tour } from './tour';

/** Recomputes places and running sums after the sites between `from` and `to` were rearranged. */
export function renumber(tour: Tour, from: Site, to: Site): void {
  const end = tour.end;
  const oldSkew = to.skewSum;
  let place = from.place;
  let skew = from.skewSum;
  for (let site = from; site !== to;) {
    const next = site.next;
    next.skewSum = skew += next.row[site.id] - site.drive;
    next.place = place += next.size;
    site = next;
  }
  tour.work += 55 * (place - from.place) + 100;

  // Only differences of the skew are read, so the shorter side takes up the change.
  const shift = skew - oldSkew;
  if (shift !== 0) {
    if (end.place - place < place) {
      for (let site = to; site !== end;) (site = site.next).skewSum += shift;
      tour.work += 20 * (end.place - place);
    } else {
      const start = tour.start;
      for (let site = to; site !== start; site = site.prev)
        site.skewSum -= shift;
      start.skewSum -= shift;
      tour.work += 20 * place;
    }
  }
  if (tour.prioritised) sumPriorities(tour, from, to);
}

function sumPriorities(tour: Tour, from: Site, to: Site): void {
  const end = tour.end;
  const oldSum = to.prioritySum;
  let slopeSum = from.slopeSum;
  let prioritySum = from.prioritySum;
  for (let site = from; site !== to;) {
    site = site.next;
    const slope = site.slope;
    if (slope !== 0) {
      slopeSum += slope;
      prioritySum += slope * (site.place - site.size / 2);
    }
    site.slopeSum = slopeSum;
    site.prioritySum = prioritySum;
  }
  const shift = prioritySum - oldSum;
  for (let site = to; site !== end;) (site = site.next).prioritySum += shift;
  tour.work += 32 * (to.place - from.place) + 20 * (end.place - to.place);
}
