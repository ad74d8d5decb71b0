import type { Context, Steps } from './context';
import { descend, finishDescent } from './moves/descent';
import { kick } from './moves/kick';
import { splice } from './moves/splice';
import { nodesOf, type Draft } from './tour/draft';
import type { Site } from './tour/site';
import { costOf, keep, orderOf, revert, type Tour } from './tour/tour';
import { TUNING, type Heat } from './tuning';

interface Round {
  /** By the problem's own late weight. */
  best: Draft;
  trueWeight: number;
  acceptedSinceSplice: number;
  lateStreak: number;
}

/** Simulated annealing from the loaded tour until `until` of the budget is spent. Gives the best order met. */
export function* anneal(
  context: Context,
  until: number,
  heat: Heat
): Steps<Site[]> {
  const { tour, random } = context;
  const trueWeight = context.problem.lateWeight;
  const temperatureNow = coolFrom(context, until, heat);
  const best = { order: orderOf(tour), cost: costOf(tour, trueWeight) };
  const round: Round = {
    best,
    trueWeight,
    acceptedSinceSplice: 0,
    lateStreak: 0,
  };
  const publish = createPublisher(context);
  tour.lateWeight = Math.min(trueWeight, TUNING.firstLateWeight);
  while (context.spent < until) {
    // Where lateness dwarfs the driving, so do the differences between tours.
    const temperature =
      temperatureNow() *
      (1 +
        (TUNING.latenessHeat * tour.lateWeight * tour.late) / (tour.drive + 1));
    for (const pauseAt = tour.work + TUNING.stepWork; tour.work < pauseAt;) {
      const limit =
        costOf(tour, tour.lateWeight) - temperature * Math.log(1 - random());
      kick(tour, random);
      if (!descend(tour)) yield* finishDescent(tour);
      judge(tour, round, limit);
      adaptLateWeight(tour, round);
    }
    publish(round.best.order);
    yield;
  }
  tour.lateWeight = trueWeight;
  return round.best.order;
}

/** Gives the temperature at any moment from now to `until`. */
export function coolFrom(
  context: Context,
  until: number,
  { hot, cold }: Heat
): () => number {
  const { sites } = context.tour;
  const began = context.spent;
  // How much longer the tour's drives are than the shortest from each site: the scale of its choices.
  const detour =
    sites.reduce(
      (sum, site) =>
        sum + Math.max(0, site.drive - (site.successors?.drive ?? 0)),
      0
    ) / sites.length;
  return () =>
    detour * hot * (cold / hot) ** ((context.spent - began) / (until - began));
}

/** Offers a round's best order now and then, for a caller that stops early. */
export function createPublisher(context: Context): (order: Site[]) => void {
  let published: Site[] | undefined;
  let publishedAt = context.spent;
  return function publish(order) {
    if (order === published || context.spent < publishedAt + TUNING.publishGap)
      return;
    context.offer(nodesOf(order));
    [published, publishedAt] = [order, context.spent];
  };
}

function judge(tour: Tour, round: Round, limit: number): void {
  const cost = costOf(tour, round.trueWeight);
  if (cost < round.best.cost - tour.epsilon)
    round.best = { order: orderOf(tour), cost };
  if (costOf(tour, tour.lateWeight) > limit) return revert(tour);
  keep(tour);
  if (++round.acceptedSinceSplice >= TUNING.spliceGap) {
    round.acceptedSinceSplice = 0;
    round.best = splice(tour, round.best, orderOf(tour), round.trueWeight);
  }
}

/** Late tours are the bridges between punctual ones, so the weight moves until a share of the tours are late. */
function adaptLateWeight(tour: Tour, round: Round): void {
  round.lateStreak = tour.late > tour.epsilon ? round.lateStreak + 1 : 0;
  const rise =
    round.lateStreak > TUNING.longLateStreak
      ? TUNING.urgentLateWeightRise
      : TUNING.lateWeightRise;
  const weight =
    tour.lateWeight * (round.lateStreak > 0 ? rise : TUNING.lateWeightFall);
  if (weight >= TUNING.leastLateWeight)
    tour.lateWeight = weight < round.trueWeight ? weight : round.trueWeight;
}
