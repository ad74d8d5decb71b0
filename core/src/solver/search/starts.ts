import { refresh } from '../evaluation/cost';
import type { Site } from '../evaluation/site';
import {
  keep,
  layoutOf,
  load,
  routesOf,
  type Layout,
  type Tour,
} from '../evaluation/tour';
import { descend } from '../moves/descent';
import { enqueue } from '../moves/queue';
import { insertCheapest } from '../moves/recreate';
import { NO_ROAD } from '../problem/types';
import { shuffle } from '../random';
import type { Steps } from '../steps';
import { alignOpenings } from './clock';
import { offer, type Context } from './context';

export function* findFirstRoutes(context: Context): Steps {
  const { tour } = context;
  yield* alignOpenings(context, tour, context.best.routes);
  yield* complete(context, []);
  offer(context, routesOf(tour, layoutOf(tour)));
}

/** Loads a layout and inserts the sites that it lacks, in deadline order, and in random order among equals. */
export function* complete(
  { tour, random, best }: Context,
  layout: Layout
): Steps {
  yield;
  load(tour, layout);
  // Once all stops are known to fit, an overload is easier to mend than a stop left out.
  tour.loadWeight = best.unplaced.length > 0 ? Infinity : NO_ROAD;
  const sites = tour.unplaced.slice();
  const deadline = ({ span, spans }: Site): number =>
    (spans ? spans[spans.length - 1] : span).close;
  shuffle(sites, random);
  // Goods that are aboard have the first claim to room.
  sites.sort(
    (a, b) =>
      Math.min(0, a.stage) - Math.min(0, b.stage) || deadline(a) - deadline(b)
  );
  for (const site of sites) {
    refresh(tour);
    if (site.isRemoved) insertCheapest(tour, site);
    yield;
  }
  tour.unplaced = sites.filter((site) => site.isRemoved);
  keep(tour);
}

/** Improves the tour until no move pays. */
export function* settle(tour: Tour): Steps {
  for (const site of tour.visits) if (!site.isRemoved) enqueue(tour, site);
  while (!descend(tour, true)) yield;
  keep(tour);
}
