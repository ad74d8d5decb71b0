import { meritOf } from '../../evaluation/cost';
import type { Site } from '../../evaluation/site';
import { load } from '../../evaluation/tour';
import type { Routes } from '../../problem/types';
import type { Steps } from '../../steps';
import { TUNING } from '../../tuning';
import { layoutOfRoutes, type Context } from '../context';
import type { Draft } from '../draft';
import { complete } from '../starts';
import { prepareBeam, searchBeam } from './search';

/** Of the budget that is left, for the narrow beam. */
const PROBE_SHARE = 0.03;

/**
 * For one trip that cannot be served on time, a fresh order of its stops with deadlines. `best` gives
 * the day's pace and its go-first sites. Null when the day is not such, or a narrow beam falls well
 * short of `best`, as it does where dozens of stops share one window.
 */
export function* startOverloaded(
  context: Context,
  best: Draft,
  until: number
): Steps<Routes | null> {
  const { tour, problem } = context;
  const [route] = tour.routes;
  if (tour.hasTrips || problem.pairs?.length) return null;
  load(tour, best.layout);
  meritOf(tour);
  if (
    tour.unplaced.length > 0 ||
    tour.late <= TUNING.overloadedLateness * (route.end.busy - route.service)
  )
    return null;
  const opening = best.layout[0]
    .map((place) => tour.siteOf[place >> 1])
    .filter((site) => site.rank < 0);
  const beam = yield* prepareBeam(
    tour,
    opening[opening.length - 1] ?? route.start,
    route.end.leave / tour.visits.length
  );
  if (!beam) return null;

  const after = (share: number): number =>
    context.spent + share * (until - context.spent);
  const routesOf = (sites: Site[]): Routes => [
    opening.concat(sites).flatMap((site) => site.members),
  ];
  const probe = routesOf(yield* searchBeam(context, beam, after(PROBE_SHARE)));
  yield* complete(context, layoutOfRoutes(context, probe));
  if (meritOf(tour) > TUNING.probeDoubt * best.merit) return null;
  return routesOf(yield* searchBeam(context, beam, after(TUNING.beamShare)));
}
