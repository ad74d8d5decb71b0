import type { Context, Steps } from './context';
import { splice } from './moves/splice';
import { draftOf, nodesOf, type Draft } from './tour/draft';
import type { Site } from './tour/site';

/** The results of the rounds so far. */
export interface Elite {
  /** Cheapest first, and no two alike. */
  drafts: Draft[];
  /** How many rounds came to the cheapest on their own. */
  agreeing: number;
}

/** Adds a round's result, after it and the leader have taken each other's better stretches. */
export function* admit(context: Context, elite: Elite, order: Site[]): Steps {
  const { tour } = context;
  const { lateWeight } = context.problem;
  // Aligning may have moved the windows since the others were priced.
  const drafts = elite.drafts
    .map((other) => draftOf(tour, other.order, lateWeight))
    .sort(byCost);
  let draft = draftOf(tour, order, lateWeight);
  const lead = drafts.length > 0 ? drafts[0].cost - draft.cost : Infinity;
  if (lead > -tour.epsilon)
    elite.agreeing = lead > tour.epsilon ? 1 : elite.agreeing + 1;
  yield;
  context.offer(nodesOf(order));
  for (const other of drafts) {
    yield;
    draft = splice(tour, draft, other.order, lateWeight);
  }
  yield;
  if (drafts.length > 0)
    drafts[0] = splice(tour, drafts[0], draft.order, lateWeight);
  elite.drafts = [
    draft,
    ...drafts.filter(({ cost }) => Math.abs(cost - draft.cost) > tour.epsilon),
  ].sort(byCost);
  yield;
  context.offer(nodesOf(elite.drafts[0].order));
  yield;
}

function byCost(a: Draft, b: Draft): number {
  return a.cost - b.cost;
}
