import type { Context, Steps } from './context';
import { bridge } from './moves/bridge';
import { descend } from './moves/descent';
import { recreate } from './moves/recreate';
import { ruin } from './moves/ruin';
import { splice } from './moves/splice';
import type { Random } from './random';
import { nodesOf, type Draft } from './tour/draft';
import { costOf, keep, orderOf, revert, type Tour } from './tour/tour';
import { TUNING } from './tuning';

/** Simulated annealing from the loaded tour until `until` of the budget is spent. Gives the best tour met. */
export function* anneal(
  context: Context,
  until: number,
  hot: number,
  cold: number
): Steps<Draft> {
  const { tour, random } = context;
  const { lateWeight } = context.problem;
  const began = context.spent;
  const unit = meanDetour(tour);
  const round: Round = {
    best: { order: orderOf(tour), cost: costOf(tour, lateWeight) },
    sinceSplice: 0,
  };
  tour.lateWeight = Math.min(lateWeight, TUNING.firstLateWeight);
  while (context.spent < until) {
    const cooling = (cold / hot) ** ((context.spent - began) / (until - began));
    const temperature =
      unit *
      hot *
      cooling *
      (1 + (TUNING.pt * tour.lateWeight * tour.late) / (tour.drive + 1));
    const pauseAt = tour.work + TUNING.stepWork;
    do {
      const before = costOf(tour, tour.lateWeight);
      kick(tour, random);
      while (
        !descend(
          tour,
          pauseAt + TUNING.stepWork > tour.work
            ? pauseAt + TUNING.stepWork
            : tour.work + TUNING.stepWork
        )
      )
        yield;
      judge(tour, round, before, -temperature * Math.log(random()), lateWeight);
      adaptLateWeight(tour, lateWeight);
    } while (tour.work < pauseAt);
    if (
      round.best !== round.offered &&
      context.spent > (round.offeredAt ?? began) + TUNING.offerGap
    ) {
      context.offer(nodesOf(round.best.order));
      round.offered = round.best;
      round.offeredAt = context.spent;
    }
    yield;
  }
  tour.lateWeight = lateWeight;
  return round.best;
}

interface Round {
  best: Draft;
  sinceSplice: number;
  offered?: Draft;
  offeredAt?: number;
}

/** How much longer the tour's drives are than the shortest from each site: the scale of its choices. */
export function meanDetour(tour: Tour): number {
  let sum = 0;
  for (const site of tour.sites)
    sum += Math.max(0, site.drive - (site.successors?.drive ?? 0));
  return sum / tour.sites.length;
}

export function kick(tour: Tour, random: Random): void {
  tour.work += 1500;
  const share = tour.timed ? TUNING.timedBridgeShare : TUNING.bridgeShare;
  if (random() < share && bridge(tour, random)) return;
  recreate(tour, ruin(tour, random), random);
}

function judge(
  tour: Tour,
  round: Round,
  before: number,
  tolerance: number,
  trueWeight: number
): void {
  const change = costOf(tour, tour.lateWeight) - before;
  const cost = costOf(tour, trueWeight);
  if (cost < round.best.cost - tour.epsilon)
    round.best = { order: orderOf(tour), cost };
  if (change > tolerance) return revert(tour);
  keep(tour);
  if (change !== 0 && ++round.sinceSplice >= TUNING.spliceGap) {
    round.sinceSplice = 0;
    round.best = splice(tour, round.best, orderOf(tour), trueWeight);
  }
}

/** Late tours are the bridges between punctual ones, so the weight moves until a share of the tours are late. */
function adaptLateWeight(tour: Tour, trueWeight: number): void {
  const factor =
    tour.late > tour.epsilon ? TUNING.lateWeightRise : TUNING.lateWeightFall;
  const weight = tour.lateWeight * factor;
  if (weight >= TUNING.leastLateWeight)
    tour.lateWeight = weight < trueWeight ? weight : trueWeight;
}
