import type { Context, Steps } from './context';
import { finishDescent } from './moves/descent';
import { insert } from './moves/insert';
import { shuffle } from './random';
import type { Site } from './tour/site';
import { renumber } from './tour/sums';
import {
  enqueue,
  keep,
  load,
  noteChange,
  orderOf,
  type Tour,
} from './tour/tour';
import { retime } from './tour/timing';

/** The plain start: always on to the site that costs least to serve next. */
export function* nearestNeighbour({ tour, problem }: Context): Steps<Site[]> {
  const left = [...tour.visits].sort((a, b) => a.rank - b.rank);
  let from = tour.start;
  let time = from.leave;
  for (let done = 0; done < left.length; done++) {
    const chosen = cheapestNext(
      left,
      done,
      from.row,
      time,
      tour.waitWeight,
      problem.lateWeight
    );
    const site = left[chosen];
    left[chosen] = left[done];
    left[done] = site;
    time = Math.max(time + from.row[site.id] + site.service, site.open);
    from = site;
    tour.work += 70 * (left.length - done);
    yield;
  }
  return left;
}

function cheapestNext(
  sites: Site[],
  first: number,
  row: Float64Array,
  time: number,
  waitWeight: number,
  lateWeight: number
): number {
  const rank = sites[first].rank;
  let chosen = first;
  let least = Infinity;
  for (let index = first, count = sites.length; index < count; index++) {
    const site = sites[index];
    if (site.rank !== rank) break;
    let cost = row[site.id];
    const ready = time + cost + site.service;
    if (ready < site.open) cost += waitWeight * (site.open - ready);
    else if (ready > site.close) cost += lateWeight * (ready - site.close);
    if (cost < least) {
      least = cost;
      chosen = index;
    }
  }
  return chosen;
}

/** Completes `frame` by cheapest insertion in deadline order, and in random order among equals. */
export function* insertByDeadline(
  { tour, random }: Context,
  frame: Site[]
): Steps<Site[]> {
  yield;
  load(tour, frame);
  const sites = tour.visits.filter((site) => site.removed);
  shuffle(sites, random);
  if (tour.timed)
    sites.sort((a, b) => (a.close === b.close ? 0 : a.close - b.close));
  for (const site of sites) {
    insert(tour, site, random);
    if (tour.timed) retime(tour, site.prev, site.next);
    if (tour.prioritised) renumber(tour, site.prev, tour.end);
    yield;
  }
  return orderOf(tour);
}

/** Loads an order and improves it until no move pays. */
export function* settle(tour: Tour, order: Site[]): Steps {
  yield;
  load(tour, order);
  for (const site of tour.sites) {
    // No drive counts as searched already.
    site.keptNext = tour.start;
    enqueue(tour, site);
  }
  yield* finishDescent(tour);
  noteChange(tour, tour.start, tour.end);
  keep(tour);
}
