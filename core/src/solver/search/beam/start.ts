import { costOf, meritOf } from '../../evaluation/cost';
import type { Site } from '../../evaluation/site';
import { load } from '../../evaluation/tour';
import type { Routes } from '../../problem/types';
import type { Steps } from '../../steps';
import { TUNING } from '../../tuning';
import type { Draft } from '../anneal';
import { layoutOfRoutes, partWay, type Context } from '../context';
import { complete } from '../starts';
import { prepareBeam, searchBeam } from './search';

/** Of the budget that is left, for the narrow beam. */
const PROBE_SHARE = 0.03;

/** Whether the day is one trip that cannot be served on time. It leaves `draft` loaded. */
export function isOverloaded(
  { tour, problem }: Context,
  draft: Draft
): boolean {
  if (tour.hasTrips || problem.pairs?.length) return false;
  const [route] = tour.routes;
  load(tour, draft.layout);
  costOf(tour);
  return (
    tour.unplaced.length === 0 &&
    tour.late > TUNING.overloadedLateness * (route.end.busy - route.service)
  );
}

/**
 * A fresh order of an overloaded day's stops with deadlines. `best`, which is loaded, gives the day's
 * pace and its go-first sites. Null when a narrow beam falls well short of it, as it does where dozens
 * of stops share one window.
 */
export function* startOverloaded(
  context: Context,
  best: Draft,
  until: number
): Steps<Routes | null> {
  const { tour } = context;
  const [route] = tour.routes;
  const opening = best.layout[0]
    .map((place) => tour.siteOf[place >> 1])
    .filter((site) => site.rank < 0);
  const beam = yield* prepareBeam(
    tour,
    opening[opening.length - 1] ?? route.start,
    route.end.leave / tour.visits.length
  );
  if (!beam) return null;

  const routesOf = (sites: Site[]): Routes => [
    opening.concat(sites).flatMap((site) => site.members),
  ];
  const probe = routesOf(
    yield* searchBeam(context, beam, partWay(context, until, PROBE_SHARE))
  );
  yield* complete(context, layoutOfRoutes(context, probe));
  if (meritOf(tour) > TUNING.probeDoubt * best.merit) return null;
  return routesOf(
    yield* searchBeam(context, beam, partWay(context, until, TUNING.beamShare))
  );
}
