import { coolFrom, createPublisher } from '../annealing';
import type { Context, Steps } from '../context';
import { descend, skipDescent } from '../moves/descent';
import { kick } from '../moves/kick';
import { nudge } from '../moves/nudge';
import { STATE_COST } from '../problem';
import { nodesOf, sitesOf } from '../tour/draft';
import { keep, load, orderOf, revert } from '../tour/tour';
import { TUNING, type Heat } from '../tuning';
import { createReplay } from './replay';

/** Anneals the best order against the true clock. The fixed times only suggest the moves. */
export function* polish(context: Context, until: number, heat: Heat): Steps {
  const { tour, problem, random } = context;
  const { end } = tour;
  load(tour, sitesOf(tour, context.best.order));
  const replay = createReplay(tour, context.timetable, problem.waitWeight);
  const temperatureNow = coolFrom(context, until, heat);
  const detour = temperatureNow() / heat.hot;
  const meanAllowance =
    detour *
    TUNING.nudgeAllowance *
    Math.max(1, (TUNING.boldNudgeSites / tour.sites.length) ** 2);
  const publish = createPublisher(context);
  const trueCost = (): number =>
    replay.states[end.id][STATE_COST] + end.prioritySum;
  let best = { order: orderOf(tour), cost: trueCost() };

  function attempt(temperature: number): void {
    const tolerance = -temperature * Math.log(1 - random());
    const priority = end.prioritySum;
    if (random() < TUNING.polishKickShare) {
      kick(tour, random);
      if (random() < TUNING.polishDescentShare) descend(tour);
    } else {
      const allowance = tolerance - meanAllowance * Math.log(1 - random());
      if (!nudge(tour, random, allowance)) return;
    }
    skipDescent(tour);
    const room = tolerance + priority - end.prioritySum;
    if (replay.priceChanges(room) > room) return revert(tour);
    replay.record(tour.changedFrom);
    keep(tour);
    if (trueCost() < best.cost - tour.epsilon)
      best = { order: orderOf(tour), cost: trueCost() };
  }

  while (context.spent < until) {
    const temperature = temperatureNow();
    for (const pauseAt = tour.work + TUNING.stepWork; tour.work < pauseAt;)
      attempt(temperature);
    publish(best.order);
    yield;
  }
  context.offer(nodesOf(best.order));
}
