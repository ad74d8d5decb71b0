import type { Site } from '../evaluation/site';
import { link, markStale, remove, unseat, type Tour } from '../evaluation/tour';
import { pick, type Random } from '../random';
import { TUNING } from '../tuning';

/** Takes out a few strings of consecutive sites, around `seed` and its neighbours. */
export function ruin(tour: Tour, seed: Site, random: Random): Site[] {
  const removed: Site[] = [];
  let strings = 1 + ((random() * TUNING.mostStrings) | 0);
  const { nearby } = seed;
  tour.work += 600 * strings;
  if (seed.isRemoved) removed.push(seed);
  else removeString(tour, seed, random, removed);
  // The room that is freed may do for sites that had none.
  for (let left = Math.min(tour.unplaced.length, 2 * strings); left > 0; left--)
    removed.push(pick(tour.unplaced, random));
  for (
    let tries = 2 * strings;
    strings > 1 && tries > 0 && nearby.length > 0;
    tries--
  ) {
    const site = pick(nearby, random);
    if (site.isRemoved) continue;
    removeString(tour, site, random, removed);
    strings--;
  }
  if (tour.isOrdered) {
    for (const { partner } of removed.slice()) {
      if (partner === null || partner.isRemoved) continue;
      remove(tour, partner);
      removed.push(partner);
    }
  }
  tour.work += 200 * removed.length;
  return removed;
}

function removeString(
  tour: Tour,
  around: Site,
  random: Random,
  removed: Site[]
): void {
  let length = 1 + ((random() * TUNING.mostStringLength) | 0);
  let site = around;
  for (
    let back = (random() * length) | 0;
    back > 0 && site.prev.size > 0;
    back--
  )
    site = site.prev;
  const before = site.prev;
  for (; length > 0 && site.size > 0; length--, site = site.next) {
    unseat(tour, site);
    removed[removed.length] = site;
  }
  markStale(before, site);
  link(tour, before, site);
}
