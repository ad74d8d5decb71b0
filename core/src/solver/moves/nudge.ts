import { insertBehind, remove, type Tour } from '../evaluation/tour';
import { pick, type Random } from '../random';
import { approachBehind } from './insert';
import { turn } from './kick';
import { dropIdleReloads } from './reloads';

/** Makes one small move between neighbours, whatever the fixed times say of it. It finds what only the true clock rewards. */
export function nudge(tour: Tour, random: Random): boolean {
  const site = pick(tour.visits, random);
  tour.work += 1500;
  if (site.isRemoved || site.nearby.length === 0) return false;
  if (random() < 0.3) {
    turn(tour, site, random);
    return true;
  }
  const near =
    random() < 0.2
      ? pick(tour.routes, random).start
      : pick(site.nearby, random);
  if (near.isRemoved) return false;
  const isBehind = near.size === 0 || random() < 0.5;
  // The sites that follow may come too, and end up beside `near` in their order or against it.
  for (
    let moved = site, { next } = site;
    moved !== near && moved.size > 0;
    moved = next, { next } = moved
  ) {
    remove(tour, moved);
    const before = isBehind ? near : near.prev;
    insertBehind(tour, before, moved, approachBehind(moved, before));
    const { partner } = moved;
    if (partner !== null && random() < 0.5) {
      remove(tour, partner);
      const beside = moved.isPickup ? moved : moved.prev;
      insertBehind(tour, beside, partner, approachBehind(partner, beside));
    }
    if (random() < 0.5) break;
  }
  dropIdleReloads(tour);
  return true;
}
