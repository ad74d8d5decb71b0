import { pick, type Random } from '../random';
import type { Site } from '../tour/site';
import { enqueue, link, refresh, type Tour } from '../tour/tour';
import { TUNING } from '../tuning';

/** The double bridge: cuts the tour at four nearby places and drives the three runs in the opposite order. */
export function bridge(tour: Tour, random: Random): boolean {
  const cuts: Site[] = [];
  let site = pick(tour.visits, random);
  for (let tries = 0; cuts.length < 4 && tries < 8; tries++) {
    const cut = random() < 0.5 ? site : site.prev;
    if (!cuts.includes(cut)) cuts.push(cut);
    for (let hop = 0; hop < TUNING.bridgeHops && site.nearby.length > 0; hop++)
      site = pick(site.nearby, random);
  }
  tour.work += 4000;
  if (cuts.length < 4) return false;
  const [a, b, c, d] = cuts.sort((x, y) => x.place - y.place);
  if (a.next.rank !== d.rank) return false;
  const heads = cuts.map((cut) => cut.next);
  link(tour, a, heads[2]);
  link(tour, d, heads[1]);
  link(tour, c, heads[0]);
  link(tour, b, heads[3]);
  refresh(tour, a, heads[3]);
  for (let index = 0; index < 4; index++) {
    enqueue(tour, cuts[index]);
    enqueue(tour, heads[index]);
  }
  return true;
}
