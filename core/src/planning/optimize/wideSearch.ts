import {
  evaluateOrder,
  type Problem,
  type SearchOptions,
  type Solution,
} from '../../solver';
import { createEstimator } from '../roads/estimates';
import type { Survey } from '../roads/requests';
import { inOrder, type Trip } from '../schedule/trip';
import { driveRows, problemOf } from './problem';
import { routeEstimates } from './routeLegs';
import { partOf, type SearchBudget, searchOrder } from './search';

/**
 * Each round searches, then routes the estimated legs of its result. The first two believe the
 * estimates, to find the long legs worth having. The last marks them up, to settle on routed legs.
 */
const ROUNDS = [
  { markUp: 1, share: 0.25 },
  { markUp: 1, share: 0.25 },
  { markUp: 1.05, share: 0.5 },
];
const ROWS_PER_BREATH = 8;

async function estimatedMinutes(
  { table, link }: Survey,
  markUp: number
): Promise<Float32Array> {
  if (!table.wide) return table.minutes;
  const estimate = createEstimator(table);
  const size = table.points.length;
  const minutes = table.minutes.slice();
  for (let from = 0; from < size; from++) {
    if (from % ROWS_PER_BREATH === 0) await link.breathe();
    for (let to = 0; to < size; to++)
      if (Number.isNaN(minutes[from * size + to]))
        minutes[from * size + to] = estimate(from, to).minutes * markUp;
  }
  return minutes;
}

/** The solver's problem, with a wide table's gaps estimated. */
export async function problemWithEstimates(
  trip: Trip,
  survey: Survey,
  markUp = 1
): Promise<Problem> {
  const { table, link } = survey;
  const drive = driveRows(trip, table, await estimatedMinutes(survey, markUp));
  await link.breathe();
  return problemOf(trip, table, drive);
}

/** The best of several searches, each judged on routed legs alone. */
export async function searchWide(
  trip: Trip,
  firstProblem: Problem,
  { entered, current }: Pick<SearchOptions, 'current' | 'entered'>,
  budget: SearchBudget,
  survey: Survey
): Promise<Solution> {
  const { link } = survey;
  let [spent, problem] = [0, firstProblem];
  let best: Solution | undefined;
  for (const { markUp, share } of ROUNDS) {
    if (best) problem = await problemWithEstimates(trip, survey, markUp);
    const starts = { entered: best?.order ?? entered, current };
    const { order } = await searchOrder(
      problem,
      starts,
      partOf(budget, share),
      link,
      (fraction) => link.report('ordering', spent + fraction * share)
    );
    spent += share;
    await routeEstimates(inOrder(trip, order), survey);
    const routed = evaluateOrder(problemOf(trip, survey.table), order);
    // The solver has judged the current order against the best so far, and kept it.
    const isCurrent = order.every((node, place) => node === current?.[place]);
    if (!best || isCurrent || routed.cost < best.cost) best = routed;
  }
  return best as Solution;
}
