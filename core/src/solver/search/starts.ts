import { refresh } from '../evaluation/cost';
import { connect } from '../evaluation/neighbours';
import type { Site } from '../evaluation/site';
import { keep, layoutOf, load, routesOf, type Layout, type Tour } from '../evaluation/tour';
import { descend, enqueue } from '../moves/descent';
import { insertCheapest } from '../moves/recreate';
import { shuffle, type Random } from '../random';
import type { Steps } from '../steps';
import { alignOpenings } from './clock';
import { offer, type Context } from './context';

/** Gives the search its first result, by cheapest insertion under hard capacities. */
export function* findFirstRoutes(context: Context): Steps {
  const { tour } = context;
  yield* connect(tour);
  offer(context, tour.routes.map(() => []));
  alignOpenings({ ...context, best: null }, tour);
  yield* complete(tour, [], context.random);
  offer(context, routesOf(tour, layoutOf(tour)));
}

/** Loads a layout and inserts the sites that it lacks, in deadline order, and in random order among equals. */
export function* complete(tour: Tour, layout: Layout, random: Random): Steps {
  yield;
  load(tour, layout);
  const sites = tour.unplaced.slice();
  const deadline = ({ trueSpans }: Site): number => trueSpans[trueSpans.length - 1].close;
  shuffle(sites, random);
  // Goods that are aboard have the first claim to room.
  sites.sort((a, b) => Math.min(0, a.stage) - Math.min(0, b.stage) || deadline(a) - deadline(b));
  for (const site of sites) {
    refresh(tour);
    if (site.isRemoved) insertCheapest(tour, site, random);
    yield;
  }
  tour.unplaced = sites.filter((site) => site.isRemoved);
  refresh(tour);
  keep(tour);
}

/** Improves the tour until no move pays. */
export function* settle(tour: Tour): Steps {
  for (const site of tour.visits) if (!site.isRemoved) enqueue(tour, site);
  while (!descend(tour, true)) yield;
  keep(tour);
}
