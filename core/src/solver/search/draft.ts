import { copyTour } from '../evaluation/build';
import { EPSILON, meritOf } from '../evaluation/cost';
import { layoutOf, load, type Layout, type Tour } from '../evaluation/tour';
import { splice } from '../moves/splice';

/** A tour that was met. */
export interface Draft {
  layout: Layout;
  merit: number;
}

export function draftOf(tour: Tour): Draft {
  return { merit: meritOf(tour), layout: layoutOf(tour) };
}

/** Gives a draft the better stretches of a donor. It works on a copy of the tour, which stays as it is. */
export function createSplicer(
  tour: Tour
): (draft: Draft, donor: Layout) => Draft {
  let copy: Tour | undefined;
  let loaded: Layout | undefined;
  return function spliceInto(draft, donor) {
    copy ??= copyTour(tour);
    if (loaded !== draft.layout) load(copy, draft.layout);
    splice(copy, donor);
    const spliced =
      meritOf(copy) < draft.merit - EPSILON ? draftOf(copy) : draft;
    loaded = spliced.layout;
    tour.work += copy.work;
    copy.work = 0;
    return spliced;
  };
}
