import { draftOf, type Draft } from '../tour/draft';
import type { Tour } from '../tour/tour';

/**
 * Improves a draft with stretches of another that join the same two sites through the same set of
 * sites. Runs of the search that each got one part of town right are thus put together.
 */
export function splice(
  tour: Tour,
  draft: Draft,
  donor: Draft['order'],
  lateWeight: number
): Draft {
  const order = draft.order;
  const count = order.length;
  const donorIndexes = new Int32Array(count + 2);
  const donorSums = new Float64Array(count + 2);
  for (let index = 0, sum = 0; index < count; index++) {
    const site = donor[index];
    donorIndexes[site.id] = index;
    donorSums[site.id] = sum += site.key;
  }
  tour.work += 130 * count;

  // Between two sites with the same difference of running sums, both orders hold the same set.
  const lastSeen = new Map<number, number>();
  let best = draft;
  let previous = 0;
  for (let index = 0, sum = 0; index <= count; index++) {
    const site = order[index];
    const difference =
      index < count ? (sum += site.key) - donorSums[site.id] : 0;
    if (difference === previous) continue;
    lastSeen.set(previous, index - 1);
    previous = difference;
    tour.work += 250;
    const from = lastSeen.get(difference);
    if (
      from === undefined ||
      best.order[from] !== order[from] ||
      best.order[index] !== site
    )
      continue;
    const offset = from < 0 ? 0 : donorIndexes[order[from].id] - from;
    const tried = best.order.slice();
    let change = 0;
    for (let at = from + 1; at < index && at + offset < count; at++) {
      change += donor[at + offset].key - tried[at].key;
      tried[at] = donor[at + offset];
    }
    tour.work += 30 * count;
    if (change !== 0) continue;
    const spliced = draftOf(tour, tried, lateWeight);
    if (spliced.cost < best.cost - tour.epsilon) best = spliced;
  }
  return best;
}
