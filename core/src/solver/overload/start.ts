import type { Context, Steps } from '../context';
import { insertByDeadline } from '../starts';
import type { Site } from '../tour/site';
import { load } from '../tour/tour';
import { TUNING } from '../tuning';
import { annealChain } from './annealChain';
import { searchBeam } from './beam';

/**
 * A fresh order for a day that cannot be served on time, for a round that lasts until `end`. The
 * sites with deadlines are ordered alone. `best` gives the day's pace and its go-first sites.
 */
export function* startOverloaded(
  context: Context,
  best: Site[],
  end: number
): Steps<Site[]> {
  const { tour, spent } = context;
  load(tour, best);
  const opening = best.filter((site) => site.rank < 0);
  const built = yield* searchBeam(
    context,
    opening[opening.length - 1] ?? tour.start,
    tour.end.leave / tour.sites.length,
    TUNING.beamRoundShare * (end - spent) * (tour.work / spent)
  );
  const annealed = yield* annealChain(
    context,
    opening,
    built,
    context.spent + TUNING.chainRoundShare * (end - context.spent)
  );
  return yield* insertByDeadline(context, [...opening, ...annealed]);
}
