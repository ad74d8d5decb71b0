import { markRoadProblems, type Plan } from '@route-optimizer/core/model';

/** Whether a result worked out for one plan holds for the other. Only the name and road badges may differ. */
export function isSameBasis(a: Plan, b: Plan): boolean {
  function inputsOf(plan: Plan): string {
    const { route, start, visits, end, record } = markRoadProblems(plan, []);
    return JSON.stringify([
      { ...route, name: '', updatedAt: '' },
      start,
      visits,
      end,
      record,
    ]);
  }
  return a === b || inputsOf(a) === inputsOf(b);
}
