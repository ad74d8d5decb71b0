import type { Route, Site } from './site';
import type { Tour } from './tour';

/** The rules of placements, pairs and goods. It also gives each site its trip and its open pairs. */
export function isInOrder(tour: Tour, route: Route): boolean {
  const { start, end } = route;
  let isSound = true;
  let { rank } = start;
  let trip = start;
  let openPairs = 0;
  for (let site = start.next; site !== end; site = site.next) {
    if (site.isReload) {
      trip = site;
      continue;
    }
    const { partner } = site;
    site.trip = trip;
    if (site.rank < rank || site.stage === (trip === start ? 1 : -1))
      isSound = false;
    if (
      partner !== null &&
      !site.isPickup &&
      (partner.route !== route ||
        partner.position > site.position ||
        partner.trip !== trip)
    )
      isSound = false;
    if (partner !== null) openPairs += site.isPickup ? 1 : -1;
    site.openPairs = openPairs;
    rank = site.rank;
  }
  tour.work += 70 * end.position;
  return isSound;
}

/** Whether its placement and its goods let a removed site go behind `before`. */
export function mayFollow(site: Site, before: Site): boolean {
  return (
    hasRankFor(site, before) && site.stage !== (before.trip.isReload ? -1 : 1)
  );
}

export function hasRankFor({ rank }: Site, before: Site): boolean {
  let after = before.next;
  while (after.isReload) after = after.next;
  while (before.isReload) before = before.prev;
  return before.rank <= rank && rank <= after.rank;
}

/** Whether the run behind `from`, up to `last`, may go ahead of the run behind `before`, up to `middle`, in one trip. */
export function mayRearrange(
  tour: Tour,
  before: Site,
  middle: Site,
  from: Site,
  last: Site
): boolean {
  if (before.next.rank !== last.rank) return false;
  if (tour.rules.pickups.size === 0) return true;
  for (let site = middle; site !== before; site = site.prev) {
    tour.work += 40;
    if (!site.isPickup) continue;
    const { position } = site.partner!;
    if (position > from.position && position <= last.position) return false;
  }
  return true;
}
