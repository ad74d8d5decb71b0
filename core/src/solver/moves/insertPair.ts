import { refresh } from '../evaluation/cost';
import { excessCarrying } from '../evaluation/loads';
import { mayFollow } from '../evaluation/order';
import type { Site } from '../evaluation/site';
import type { Tour } from '../evaluation/tour';
import { approachBehind, priceInsertion, priceTime } from './insert';

export interface PairSpot {
  /** The same site if the delivery follows its pickup at once. */
  beforePickup: Site | null;
  beforeDelivery: Site | null;
  cost: number;
}

/** One pass along each trip carries the best pickup so far, and tries the delivery behind it. */
export function findPairSpot(
  tour: Tour,
  pickup: Site,
  delivery: Site
): PairSpot {
  const spot: PairSpot = {
    beforePickup: null,
    beforeDelivery: null,
    cost: Infinity,
  };
  const isFree = !tour.isRanked;
  refresh(tour);
  for (const { start, end, roads } of tour.routes) {
    let collectAt: Site | null = null;
    let collectCost = Infinity;
    let carryCost = 0;
    for (let before = start; before !== end; before = before.next) {
      const excess = excessCarrying(tour, pickup, before);
      const loadCost = excess > 0 ? tour.loadWeight * excess : 0;
      tour.work += 200;
      if (before.isReload || loadCost >= spot.cost) collectCost = Infinity;
      if (loadCost >= spot.cost) continue;
      if (loadCost > carryCost) carryCost = loadCost;
      const mayDeliver = isFree || mayFollow(delivery, before);
      const carried = collectCost + carryCost;
      if (mayDeliver && carried < spot.cost) {
        const cost =
          carried + priceInsertion(tour, delivery, before, spot.cost - carried);
        if (cost < spot.cost) {
          spot.beforePickup = collectAt;
          spot.beforeDelivery = before;
          spot.cost = cost;
        }
      }
      if (!isFree && !mayFollow(pickup, before)) continue;
      const cost = priceInsertion(tour, pickup, before, spot.cost - loadCost);
      if (cost + loadCost >= spot.cost) continue;
      if (cost + loadCost < carried) {
        collectAt = before;
        collectCost = cost;
        carryCost = loadCost;
      }
      if (!mayDeliver) continue;
      const together =
        loadCost + priceTogether(tour, pickup, delivery, before, roads.rows);
      if (together < spot.cost) {
        spot.beforePickup = spot.beforeDelivery = before;
        spot.cost = together;
      }
    }
  }
  return spot;
}

/** Prices the delivery with the pickup as part of the drive to it, and the pickup with the delivery as part of the drive on. */
function priceTogether(
  tour: Tour,
  pickup: Site,
  delivery: Site,
  before: Site,
  rows: Int32Array[]
): number {
  const from = approachBehind(pickup, before);
  const to = approachBehind(delivery, before);
  const driveIn = before.row[from];
  const between = rows[from][to];
  const driveOut = rows[to][before.next.place];
  tour.work += 400;
  return (
    driveIn +
    between +
    driveOut -
    before.drive +
    Math.max(
      priceTime(
        tour,
        pickup,
        before,
        driveIn,
        between + delivery.service + driveOut
      ),
      priceTime(
        tour,
        delivery,
        before,
        driveIn + pickup.service + between,
        driveOut
      )
    )
  );
}
