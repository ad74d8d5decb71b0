import { costOf } from '../evaluation/cost';
import type { Site } from '../evaluation/site';
import { remove, type Tour } from '../evaluation/tour';
import { pick, type Random } from '../random';
import { T } from '../tuning';
import { recreate } from './recreate';
import { partTrip } from './reloads';
import { ruin } from './ruin';
import { exchangeRuns, reverseRun, swapRuns } from './runs';

/** Throws the tour out of its local optimum. */
export function kick(tour: Tour, random: Random): number {
  tour.work += 1500;
  let kind = 0;
  let seed = pick(tour.unplaced.length > 0 && random() < 0.5 ? tour.unplaced : tour.visits, random);
  if (!seed.isRemoved) {
    if (tour.hasTrips) {
      if (random() < T.cross) kind = crossTrips(tour, seed, random);
      else if (random() < T.reload && seed.trip.isReload) {
        const reload = seed.trip;
        if (!reload.isRemoved) {
          kind = 4;
          if (reload.next.size > 0) seed = reload.next;
          const { route } = reload;
          remove(tour, reload);
          const removed = ruin(tour, seed, random);
          partTrip(tour, route);
          recreate(tour, removed, random);
          return kind;
        }
      }
    } else if (!tour.isOrdered && random() < (tour.isTimed ? T.timedBridge : T.bridge) && bridge(tour, seed, random)) return 1;
    if (kind === 0 && random() < T.turn) {
      costOf(tour);
      const other = pick(seed.nearby, random);
      if (other && !other.isRemoved && other.route === seed.route) {
        if (seed.position < other.position) reverseRun(tour, seed, other); else reverseRun(tour, other, seed);
        kind = 5;
      }
    }
  }
  if (kind === 0 && tour.late > 0 && random() < T.lateSeed) {
    costOf(tour);
    const late = tour.visits.filter((site) => site.late > 0);
    tour.work += 40 * tour.visits.length;
    if (late.length > 0) seed = pick(late, random);
  }
  recreate(tour, ruin(tour, seed, random), random);
  return kind;
}

function lastOfTrip(site: Site): Site {
  while (site.next.size > 0) site = site.next;
  return site;
}

function headOfTrip(site: Site): Site {
  while (site.size > 0) site = site.prev;
  return site;
}

/** 2-opt*: `site` drives on to a neighbour in another trip, and the two trips exchange their tails. */
function crossTrips(tour: Tour, site: Site, random: Random): number {
  costOf(tour);
  const head = headOfTrip(site);
  if (random() < T.whole) {
    const otherHead = pick(tour.reloads.concat(tour.routes.map((route) => route.start)), random);
    if (otherHead.isRemoved) return 0;
    if (otherHead === head || random() < 0.5) reverseRun(tour, head, lastOfTrip(head));
    if (otherHead !== head) exchangeRuns(tour, head, lastOfTrip(head), otherHead, lastOfTrip(otherHead));
    return 3;
  }
  for (let tries = 0; tries < 4 && site.nearby.length > 0; tries++) {
    const other = pick(site.nearby, random);
    if (other.isRemoved || (other.route === site.route && (!tour.canReload || other.trip === head))) continue;
    if (random() < T.flip) reverseRun(tour, headOfTrip(other), lastOfTrip(other));
    exchangeRuns(tour, site, lastOfTrip(site), other.prev, lastOfTrip(other));
    return 2;
  }
  return 0;
}

/** The double bridge: cuts the route at four nearby places and drives the three runs in the opposite order. */
function bridge(tour: Tour, seed: Site, random: Random): boolean {
  const cuts: Site[] = [];
  let site = seed;
  for (let tries = 0; cuts.length < 4 && tries < 8; tries++) {
    const cut = random() < 0.5 ? site : site.prev;
    if (!site.isRemoved && !cuts.includes(cut)) cuts.push(cut);
    for (let hop = 0; hop < 3 && site.nearby.length > 0; hop++) site = pick(site.nearby, random);
  }
  tour.work += 4000;
  if (cuts.length < 4) return false;
  costOf(tour);
  const [a, b, c, d] = cuts.sort((x, y) => x.position - y.position);
  swapRuns(tour, a, c, d);
  swapRuns(tour, d, b, c);
  return true;
}
