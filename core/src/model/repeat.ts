import { daysBetween, shiftDate } from '../time';
import {
  addStops,
  createPlan,
  type EditContext,
  type RouteFields,
  setEnd,
  setStart,
} from './editing';
import { MAX_LENGTH } from './limits';
import type { Plan } from './plan';
import { stateOf } from './record';
import type { Route, RouteRequest } from './route';
import { shipmentsOf } from './shipments';
import type { NewStop, Stop } from './stops';

/** A new draft with a route's start, end and settings, and no visit. */
export function emptyCopyOf(
  { route, start, end }: RouteRequest,
  fields: Partial<RouteFields>,
  context: EditContext
): Plan {
  const draft = setStart(
    createPlan({ ...route, ...fields }, context),
    start,
    context
  );
  return draft.route.returnToStart ? draft : setEnd(draft, end, context);
}

/** A new draft with a route's places and settings, and nothing of how it was driven. */
export function repeatPlan(
  request: RouteRequest,
  fields: Partial<RouteFields>,
  context: EditContext
): Plan {
  const draft = emptyCopyOf(request, fields, context);
  // A window's own date keeps its distance from the route's.
  const days = daysBetween(request.route.date, draft.route.date);
  const visits = request.visits.map(({ hours, ...stop }) => ({
    ...stop,
    hours:
      hours.kind === 'once' && hours.date
        ? { ...hours, date: shiftDate(hours.date, days) }
        : hours,
  }));
  return addStops(draft, visits, context).plan;
}

/** What a driven route leaves for another. A pair that was collected is a plain delivery now. */
export function leftoverVisits(plan: Plan): Stop[] {
  const isDone = ({ id }: Stop): boolean =>
    stateOf(plan, id).status === 'delivered';
  const { pairs } = shipmentsOf(plan.visits);
  return plan.visits
    .filter((stop) => !isDone(stop))
    .map((stop) => {
      const pair = pairs.find(({ delivery }) => delivery === stop);
      return pair && isDone(pair.collection)
        ? { ...stop, shipment: '', load: pair.load }
        : stop;
    });
}

/** `Tuesday (2 of 3)`, cut to fit. */
export function partName({ name }: Route, part: string): string {
  const suffix = ` (${part})`;
  return name.slice(0, MAX_LENGTH.name - suffix.length) + suffix;
}

/** The name before `partName`. */
export function wholeName({ name }: Route): string {
  return name.replace(/ \((?:[^()]|\([^()]*\))*\)$/, '');
}

/** New drafts like `plan`, for stops that did not fit in it. */
export function overflowPlans(
  plan: Plan,
  dropped: readonly NewStop[],
  context: EditContext
): Plan[] {
  const plans: Plan[] = [];
  for (let left = dropped; left.length > 0;) {
    const name = partName(plan.route, String(plans.length + 2));
    const filled = addStops(
      emptyCopyOf(plan, { name }, context),
      left,
      context
    );
    plans.push(filled.plan);
    left = filled.dropped;
  }
  return plans;
}
