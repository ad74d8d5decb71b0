import { pick, type Random } from '../random';
import type { Site } from '../tour/site';
import { link, noteChange, type Tour } from '../tour/tour';
import { TUNING } from '../tuning';

/** Takes out a few strings of consecutive sites that have something in common. */
export function ruin(tour: Tour, random: Random): Site[] {
  const removed: Site[] = [];
  const isLate = tour.late > tour.epsilon && random() < lateSeedShare(tour);
  const seed = isLate ? pickLate(tour, random) : pick(tour.visits, random);
  let strings = 1 + ((random() * TUNING.maxStrings) | 0);
  let related = seed.nearby;
  if (seed.slope !== 0 && random() < TUNING.samePriorityShare) {
    related = nearestOfSamePriority(tour, seed);
    strings += TUNING.samePriorityStrings;
  }
  tour.work += 600 * strings;
  removeString(tour, seed, random, removed);
  for (
    let tries = 2 * strings;
    strings > 1 && tries > 0 && related.length > 0;
    tries--
  ) {
    const site = pick(related, random);
    if (site.removed) continue;
    removeString(tour, site, random, removed);
    strings--;
  }
  tour.work += 150 * removed.length;
  return removed;
}

/** Such stops are worth a lap of their own only if several move at once. */
function nearestOfSamePriority(tour: Tour, { row, slope }: Site): Site[] {
  tour.work += 60 * tour.visits.length;
  return tour.visits
    .filter((site) => site.slope * slope > 0)
    .sort((a, b) => row[a.id] - row[b.id] || a.id - b.id)
    .slice(0, TUNING.samePriorityNeighbours);
}

function lateSeedShare({ late, lateWeight, drive }: Tour): number {
  const isStubborn =
    lateWeight >= TUNING.stubbornLateWeight &&
    late < TUNING.overloadedLateness * drive;
  return isStubborn ? TUNING.stubbornLateSeedShare : TUNING.lateSeedShare;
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
    removed[removed.length] = site;
  }
  link(tour, before, site);
  noteChange(tour, before, site);
}
