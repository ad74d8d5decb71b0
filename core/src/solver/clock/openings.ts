import type { Context, Steps } from '../context';
import { nodesOf, sitesOf, type Draft } from '../tour/draft';
import { orderOf } from '../tour/tour';
import { HEAT, TUNING } from '../tuning';
import { polish } from './polish';
import { sweep } from './sweep';

/**
 * The search for repeating openings, of which the fixed times know nothing. Sweeps follow their
 * `drafts` both ways round, and then the best order so far.
 */
export function* searchOpenings(context: Context, drafts: Draft[]): Steps {
  const { tour } = context;
  const orders =
    drafts.length > 0 ? drafts.map(({ order }) => order) : [orderOf(tour)];
  const guides = orders.flatMap((order) => [
    order,
    sitesOf(tour, nodesOf(order).reverse()),
  ]);
  const share = (TUNING.sweepShare * (1 - context.spent)) / TUNING.sweeps;
  for (let pass = 0; pass < TUNING.sweeps && context.spent < 1; pass++) {
    const guide =
      pass < TUNING.freshSweeps
        ? guides[pass % guides.length]
        : sitesOf(tour, context.best.order);
    const work = (share * tour.work) / context.spent;
    context.offer(nodesOf(yield* sweep(context, guide, work)));
  }
  yield* polish(context, (context.spent + 1) / 2, HEAT.openings);
  yield* polish(context, 1, HEAT.polish);
}
