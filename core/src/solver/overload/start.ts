import type { Context, Steps } from '../context';
import { insertByDeadline } from '../starts';
import type { Draft } from '../tour/draft';
import type { Site } from '../tour/site';
import { costOf, load } from '../tour/tour';
import { TUNING } from '../tuning';
import { annealChain } from './annealChain';
import { prepareBeam, searchBeam } from './beam/search';

/**
 * A fresh order for a day that cannot be served on time, for a round that lasts until `end`. The
 * sites with deadlines are ordered alone. `best` gives the day's pace and its go-first sites.
 * Null when the day is not such, or a narrow beam falls well short of `best`, as it does where
 * dozens of stops share one window.
 */
export function* startOverloaded(
  context: Context,
  best: Draft,
  end: number
): Steps<Site[] | null> {
  const { tour, problem } = context;
  const after = (share: number): number =>
    context.spent + share * (end - context.spent);
  load(tour, best.order);
  if (tour.late <= TUNING.overloadedLateness * tour.drive) return null;
  const opening = best.order.filter((site) => site.rank < 0);
  const beam = yield* prepareBeam(
    tour,
    opening[opening.length - 1] ?? tour.start,
    tour.end.leave / tour.sites.length
  );
  if (!beam) return null;

  const probe = yield* searchBeam(context, beam, after(TUNING.probeShare));
  load(tour, [...opening, ...probe]);
  if (costOf(tour, problem.lateWeight) > TUNING.probeDoubt * best.cost)
    return null;

  const built = yield* searchBeam(context, beam, after(TUNING.beamRoundShare));
  const annealed = yield* annealChain(
    context,
    opening,
    built,
    after(TUNING.chainRoundShare)
  );
  return yield* insertByDeadline(context, [...opening, ...annealed]);
}
