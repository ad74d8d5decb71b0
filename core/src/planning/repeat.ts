import {
  addStops,
  createPlan,
  type EditContext,
  type RouteFields,
  setEnd,
  setStart,
} from './editing';
import type { Plan } from './model';
import { daysBetween, shiftDate } from './zones';

/** A new draft with a route's places and settings, and nothing of how it was driven. */
export function repeatPlan(
  { route, start, visits, end }: Plan,
  fields: Partial<RouteFields>,
  context: EditContext
): Plan {
  const draft = createPlan({ ...route, ...fields }, context);
  // A window's own date keeps its distance from the route's.
  const days = daysBetween(route.date, draft.route.date);
  return addStops(
    setEnd(setStart(draft, start, context), end, context),
    visits.map((stop) => ({
      ...stop,
      windowDate: stop.windowDate && shiftDate(stop.windowDate, days),
    })),
    context
  ).plan;
}
