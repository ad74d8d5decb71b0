import { shuffle, type Random } from '../random';
import type { Site } from '../tour/site';
import { renumber } from '../tour/sums';
import { retime } from '../tour/timing';
import { enqueue, type Tour } from '../tour/tour';
import { insert } from './insert';

/** Puts the removed sites back in random order, and queues the ends of every new arc. */
export function recreate(tour: Tour, removed: Site[], random: Random): void {
  shuffle(removed, random);
  if (tour.timed) insertInTime(tour, removed, random);
  else
    for (let index = 0; index < removed.length; index++)
      insert(tour, removed[index], random);
  const { changedFrom, changedTo } = tour;
  renumber(tour, changedFrom, changedTo);
  for (let site = changedFrom; site !== changedTo; site = site.next) {
    if (site.next !== site.keptNext && site.next.keptNext !== site) {
      enqueue(tour, site);
      enqueue(tour, site.next);
    }
  }
  tour.work +=
    20 * (changedTo.place - changedFrom.place) + 250 * removed.length;
}

/** Retiming costs more than inserting, so it waits until the delay matters against the windows' width. */
function insertInTime(tour: Tour, removed: Site[], random: Random): void {
  let delay = Infinity;
  for (let index = 0; index < removed.length; index++) {
    if (delay > tour.harmlessDelay) {
      retime(tour, tour.changedFrom, tour.changedTo);
      delay = 0;
    }
    const site = removed[index];
    insert(tour, site, random);
    const { prev, next } = site;
    const ready = prev.leave + prev.drive + site.service;
    const step = site.drive + next.service;
    site.leave = ready < site.open ? site.open : ready;
    site.latest =
      next.latest - step < site.close ? next.latest - step : site.close;
    site.pressure = next.pressure;
    site.remaining = next.remaining + step;
    if (site.leave + step > next.leave) delay += site.leave + step - next.leave;
  }
  retime(tour, tour.changedFrom, tour.changedTo);
}
