import { pick, type Random } from '../random';
import type { Site } from '../tour/site';
import { link, noteChange, type Tour } from '../tour/tour';
import { TUNING } from '../tuning';

/** Takes out a few strings of consecutive sites that pass close to one another. */
export function ruin(tour: Tour, random: Random): Site[] {
  const removed: Site[] = [];
  const seed =
    tour.late > tour.epsilon && random() < TUNING.lateSeedShare
      ? pickLate(tour, random)
      : pick(tour.visits, random);
  const strings = 1 + ((random() * TUNING.maxStrings) | 0);
  removeString(tour, seed, random, removed);
  for (
    let string = 1, tries = 0;
    string < strings && tries < 6 && seed.nearby.length > 0;
    tries++
  ) {
    const site = pick(seed.nearby, random);
    if (site.removed) continue;
    removeString(tour, site, random, removed);
    string++;
  }
  tour.work += 600 * strings + 150 * removed.length;
  return removed;
}

function pickLate(tour: Tour, random: Random): Site {
  const { start, end } = tour;
  let share = random() * tour.late;
  let site = start.next;
  while (site.next !== end && (share -= site.late) > 0) site = site.next;
  tour.work += 20 * site.place;
  return site;
}

function removeString(
  tour: Tour,
  around: Site,
  random: Random,
  removed: Site[]
): void {
  const { start, end } = tour;
  let length = 1 + ((random() * TUNING.maxStringLength) | 0);
  let site = around;
  for (
    let back = (random() * length) | 0;
    back > 0 && site.prev !== start;
    back--
  )
    site = site.prev;
  const before = site.prev;
  for (; length > 0 && site !== end; length--, site = site.next) {
    tour.drive -= site.drive;
    tour.late -= site.late;
    site.drive = site.late = 0;
    site.removed = true;
    removed.push(site);
  }
  link(tour, before, site);
  noteChange(tour, before, site);
}
