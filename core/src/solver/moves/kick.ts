import { costOf } from '../evaluation/cost';
import type { Site } from '../evaluation/site';
import { remove, type Tour } from '../evaluation/tour';
import { pick, type Random } from '../random';
import { TUNING } from '../tuning';
import { exchangeTails, lastOfTrip } from './exchangeTails';
import { recreate } from './recreate';
import { partTrip } from './reloads';
import { reverseRun } from './reverseRun';
import { ruin } from './ruin';
import { swapRuns } from './swapRuns';

/**
 * Throws the tour out of its local optimum: sometimes by a long move, and then by ruining and recreating
 * the surroundings. Gives false, with the tour left to be reverted, once the cost is past `hopeless`.
 */
export function kick(tour: Tour, random: Random, hopeless: number): boolean {
  let seed = pick(
    tour.unplaced.length > 0 && random() < 0.5 ? tour.unplaced : tour.visits,
    random
  );
  tour.work += 1500;
  if (seed.isRemoved || seed.nearby.length === 0)
    return recreate(tour, ruin(tour, seed, random), random, hopeless);

  if (tour.canReload && random() < TUNING.tripShare) {
    const { route } = seed;
    const head = headOfTrip(seed);
    seed = head.next;
    if (head.isReload) remove(tour, head);
    const removed = ruin(tour, seed, random);
    partTrip(tour, route);
    return recreate(tour, removed, random, hopeless);
  }
  if (tour.hasTrips) {
    if (random() < TUNING.tripShare) exchangeTrips(tour, seed, random);
  } else if (tour.isTimed || tour.isOrdered) {
    if (random() < TUNING.turnShare) turn(tour, seed, random);
  } else if (random() < TUNING.bridgeShare && bridge(tour, seed, random))
    return true;
  return recreate(tour, ruin(tour, seed, random), random, hopeless);
}

function headOfTrip(site: Site): Site {
  while (site.size > 0) site = site.prev;
  return site;
}

/** Gives the site's whole trip another turn in the day, another vehicle or the other direction. */
function exchangeTrips(tour: Tour, site: Site, random: Random): void {
  const head = headOfTrip(site);
  const other = pick(
    tour.reloads.concat(tour.routes.map((route) => route.start)),
    random
  );
  const staysPut = other === head || other.isRemoved;
  if (staysPut || random() < 0.5) reverseRun(tour, head, lastOfTrip(head));
  if (!staysPut) exchangeTails(tour, head, other);
}

/** Drives the loop from a site to its neighbour backwards. */
export function turn(tour: Tour, site: Site, random: Random): void {
  const other = pick(site.nearby, random);
  if (other.route !== site.route) return;
  costOf(tour);
  if (site.position < other.position) reverseRun(tour, site, other);
  else reverseRun(tour, other.prev, site);
}

/** The double bridge: cuts the route at four nearby places and drives the three runs in the opposite order. */
function bridge(tour: Tour, seed: Site, random: Random): boolean {
  const cuts: Site[] = [];
  let site = seed;
  for (let tries = 0; cuts.length < 4 && tries < 8; tries++) {
    const cut = random() < 0.5 ? site : site.prev;
    if (!site.isRemoved && !cuts.includes(cut)) cuts.push(cut);
    for (let hop = 0; hop < 3 && site.nearby.length > 0; hop++)
      site = pick(site.nearby, random);
  }
  tour.work += 4000;
  if (cuts.length < 4) return false;
  costOf(tour);
  const [a, b, c, d] = cuts.sort((x, y) => x.position - y.position);
  swapRuns(tour, a, c, d);
  swapRuns(tour, d, b, c);
  return true;
}
