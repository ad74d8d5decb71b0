import { anneal } from './annealing';
import type { Context, Steps } from './context';
import { splice } from './moves/splice';
import { insertByDeadline, nearestNeighbour, settle } from './starts';
import { nodesOf, sitesOf, type Draft } from './tour/draft';
import { load, orderOf } from './tour/tour';
import { TUNING } from './tuning';

export function* searchFixedTimes(
  context: Context,
  current: readonly number[] | undefined,
  until: number
): Steps {
  const { tour, problem } = context;
  const T = TUNING;
  yield* settle(tour, yield* nearestNeighbour(context));
  context.offer(nodesOf(orderOf(tour)));
  let pool: Draft[] = [];
  const began = context.spent;
  const span = until - began;
  const add = (draft: Draft): void => {
    for (const other of pool)
      draft = splice(tour, draft, other.order, problem.lateWeight);
    pool = pool.map((other) =>
      other.cost < draft.cost && other === pool[0]
        ? splice(tour, other, draft.order, problem.lateWeight)
        : other
    );
    pool = [
      draft,
      ...pool.filter((o) => Math.abs(o.cost - draft.cost) > tour.epsilon),
    ].sort((a, b) => a.cost - b.cost);
    context.offer(nodesOf(pool[0].order));
  };
  for (let r = 1; r <= T.rounds; r++) {
    yield* settle(
      tour,
      r === 1 && current
        ? sitesOf(tour, current)
        : yield* insertByDeadline(context)
    );
    add(
      yield* anneal(
        context,
        began + (span * T.s1 * r) / T.rounds,
        T.hot,
        T.cold
      )
    );
  }
  if (T.s1 >= 1) return;
  const semi = pool.slice(0, T.semis);
  for (let r = 1; r <= semi.length; r++) {
    load(tour, semi[r - 1].order);
    add(
      yield* anneal(
        context,
        began + span * (T.s1 + (T.s2 * r) / semi.length),
        T.hot2,
        T.cold2
      )
    );
  }
  load(tour, pool[0].order);
  add(yield* anneal(context, until, T.hot3, T.cold3));
}
