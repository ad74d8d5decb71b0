import { stopsOf, type Plan } from '@route-optimizer/core/planning';

/** Whether a result worked out for one plan holds for the other. Only the name and road badges may differ. */
export function isSameBasis(a: Plan, b: Plan): boolean {
  function inputsOf(plan: Plan): string {
    const stops = stopsOf(plan).map((stop) => ({ ...stop, roadProblem: null }));
    return JSON.stringify([{ ...plan.route, name: '', updatedAt: '' }, stops]);
  }
  return a === b || inputsOf(a) === inputsOf(b);
}
