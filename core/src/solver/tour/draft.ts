import type { Site } from './site';
import type { Tour } from './tour';

/** An order of the visits, put aside with its cost on the fixed times. */
export interface Draft {
  order: Site[];
  cost: number;
}

/** The same cost as `costOf` would give after loading the order. */
export function draftOf(tour: Tour, order: Site[], lateWeight: number): Draft {
  let from = tour.start;
  let time = from.leave;
  let place = from.place;
  let drive = 0;
  let cost = 0;
  for (let index = 0, count = order.length; index <= count; index++) {
    const site = index < count ? order[index] : tour.end;
    const leg = from.row[site.id];
    drive += leg;
    time += leg + site.service;
    if (time < site.open) time = site.open;
    if (time > site.close)
      cost += lateWeight * (time - site.close) * site.deadlines;
    place += site.size;
    if (site.slope !== 0) cost += site.slope * (place - site.size / 2);
    from = site;
  }
  tour.work += 90 * order.length;
  return { order, cost: cost + drive + tour.waitWeight * (time - drive) };
}

export function nodesOf(order: readonly Site[]): number[] {
  const nodes: number[] = [];
  let count = 0;
  for (let index = 0; index < order.length; index++) {
    const { members, size } = order[index];
    for (let at = 0; at < size; at++) nodes[count++] = members[at];
  }
  return nodes;
}

/** The sites in the order in which `nodes` first reaches them, as far as their placements allow. */
export function sitesOf(tour: Tour, nodes: readonly number[]): Site[] {
  const places: number[] = [];
  nodes.forEach((node, place) => (places[node] = place));
  return [...tour.visits].sort(
    (a, b) => a.rank - b.rank || places[a.members[0]] - places[b.members[0]]
  );
}
