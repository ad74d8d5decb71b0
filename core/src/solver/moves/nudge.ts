import { pick, type Random } from '../random';
import type { Site } from '../tour/site';
import type { Tour } from '../tour/tour';
import { TUNING } from '../tuning';
import { driveChangeOfReversal, reverseRun } from './reverseRun';
import { swapRuns } from './swapRuns';

/**
 * Makes one small move between neighbours, whatever the fixed times say of it, as long as it adds
 * at most `allowance` to the driving. It finds what only the true clock rewards.
 */
export function nudge(tour: Tour, random: Random, allowance: number): boolean {
  const site = pick(tour.visits, random);
  tour.work += 700;
  if (site.nearby.length === 0) return false;
  const near = pick(site.nearby, random);
  const isBehind = random() < 0.5;
  const a = isBehind ? site.prev : site;
  const b = isBehind ? near.prev : near;
  const kind = random();
  if (kind < TUNING.nudgeReverseShare) {
    return a.place < b.place
      ? reverse(tour, a.next, b, allowance)
      : reverse(tour, b.next, a, allowance);
  }
  const cuts = [
    site.prev,
    kind < TUNING.nudgeReverseShare + TUNING.nudgeLongShare
      ? farCut(site, random)
      : nearCut(site, random),
    b,
  ];
  const [before, middle, last] = cuts.sort((x, y) => x.place - y.place);
  if (
    before === middle ||
    middle === last ||
    last === tour.end ||
    before.next.rank !== last.rank
  )
    return false;
  const added =
    before.row[middle.next.id] +
    last.row[before.next.id] +
    middle.row[last.next.id];
  if (added - before.drive - middle.drive - last.drive > allowance)
    return false;
  swapRuns(tour, before, middle, last);
  return true;
}

function nearCut(site: Site, random: Random): Site {
  let cut = site;
  while (random() < TUNING.nudgeLongerShare) cut = cut.next;
  return cut;
}

function farCut(site: Site, random: Random): Site {
  const { nearby } = site.prev;
  return nearby.length > 0 ? pick(nearby, random).prev : site;
}

function reverse(
  tour: Tour,
  first: Site,
  last: Site,
  allowance: number
): boolean {
  if (
    first === last ||
    first.rank !== last.rank ||
    driveChangeOfReversal(first, last) > allowance
  )
    return false;
  reverseRun(tour, first, last);
  return true;
}
