import { outcome, serve } from '../../evaluation/timing';
import { TUNING } from '../../tuning';
import type { Call } from './calls';
import type { Layer } from './layer';
import type { Path } from './path';

/** A path may go on to at least this many calls, however long the wait. */
const LEAST_CHOICES = 3;

export interface Prices {
  lateWeight: number;
  /** What a unit of time costs the calls beyond the horizon, and what a unit of credit earns. */
  time: number;
  /** The longest wait for a call to open. */
  patience: number;
}

/** Adds the path's promising children to the layer, and gives the work that it took. */
export function extend(layer: Layer, path: Path, prices: Prices): number {
  const { lateWeight, time: timePrice } = prices;
  const { credits, leave, firstUnserved } = path;
  const { drives } = path.call;
  const opensTooLate = leave + prices.patience;

  // The lateness to expect of the waiting calls, if each is served at a random time within its horizon.
  let debt = 0;
  let debtRate = 0;
  let distance = 0;
  let choices: Call | null = null;
  let choiceCount = 0;
  let steps = 0;
  for (let call = firstUnserved; call !== null; call = call.later) {
    steps++;
    if (credits[call.index] < 0) continue;
    if (call.open <= opensTooLate || choiceCount < LEAST_CHOICES) {
      call.nextChoice = choices;
      choices = call;
      choiceCount++;
    } else if (leave <= call.safeUntil) break;
    const { horizon } = call;
    const overdue = leave + horizon - call.close;
    if (overdue <= 0) continue;
    const rate = overdue < horizon ? overdue / horizon : 1;
    debt += rate * (overdue - (rate * horizon) / 2);
    debtRate += rate;
    distance += rate * drives[call.index];
  }
  const base =
    path.cost +
    lateWeight * (debt + TUNING.beamDistanceShare * distance) +
    timePrice * (leave - path.credit);
  const delayPrice = lateWeight * debtRate + timePrice;

  const before = layer.count;
  for (let call = choices; call !== null; call = call.nextChoice) {
    const { index, close, horizon } = call;
    const drive = drives[index];
    const time = serve(call.site, leave + drive + call.service);
    const elapsed = time - leave;
    const cost = drive + lateWeight * outcome.late;
    let score = base + cost + delayPrice * elapsed - timePrice * credits[index];
    const overdue = leave + horizon - close;
    if (overdue >= horizon)
      score -= lateWeight * (overdue - horizon / 2 + elapsed);
    else if (overdue > 0)
      score -= (lateWeight * overdue * (overdue / 2 + elapsed)) / horizon;
    if (score > call.cutoff) continue;
    layer.count++;
    layer.paths = {
      parent: path,
      call,
      leave: time,
      cost: path.cost + cost,
      credit: path.credit + credits[index],
      score,
      key: path.key + call.key,
      credits,
      firstUnserved,
      next: layer.paths,
    };
  }
  return 60 * steps + 400 * choiceCount + 900 * (layer.count - before) + 3000;
}
