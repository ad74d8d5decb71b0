import type { IsoInstant } from '../time';
import type { StopProblem } from './failure';
import { MAX_VISITS } from './limits';
import {
  locationFor,
  type Place,
  roadProblemOf,
  withRoadProblem,
} from './location';
import { pendingVisits, type Plan } from './plan';
import { attemptsAt, stateOf } from './record';
import type { Route } from './route';
import type { Call } from './schedule';
import {
  createStop,
  defaultStopDetails,
  detailsOf,
  type NewStop,
  type Stop,
} from './stops';
import { patched } from './values';

// Every edit keeps what it does not change identical by reference, and an edit that changes
// nothing gives the same plan.

export interface EditContext {
  now: IsoInstant;
  newId: () => string;
}

type Now = Pick<EditContext, 'now'>;

export type RouteFields = Pick<
  Route,
  'name' | 'date' | 'departTime' | 'vehicleProfileId' | 'goal' | 'returnToStart'
>;

export function createPlan(
  fields: Omit<RouteFields, 'goal' | 'returnToStart'> & Partial<RouteFields>,
  { now, newId }: EditContext
): Plan {
  const id = newId();
  const start = createStop(newId(), id, 'start', defaultStopDetails());
  const route: Route = {
    id,
    name: fields.name,
    date: fields.date,
    departTime: fields.departTime,
    goal: fields.goal ?? 'finish-sooner',
    vehicleProfileId: fields.vehicleProfileId,
    returnToStart: fields.returnToStart ?? false,
    enteredIds: [],
    optimizedAt: null,
    createdAt: now,
    updatedAt: now,
  };
  return { route, start, visits: [], end: null, schedule: null, record: null };
}

/** A finished stop is part of the record, and no edit reaches it or its proof. */
export function canEditStop(plan: Plan, stopId: string): boolean {
  const { status } = stateOf(plan, stopId);
  return (
    !plan.record?.completion && (status === 'pending' || status === 'arrived')
  );
}

/** A first attempt stays. So does the last visit of a running route, since handling it completes the route. */
export function canRemoveStop(plan: Plan, stopId: string): boolean {
  return (
    canEditStop(plan, stopId) &&
    attemptsAt(plan, stopId).length === 0 &&
    (!plan.record ||
      plan.visits.some(({ id }) => id !== stopId && canEditStop(plan, id)))
  );
}

/** The one way in which stops change. Gives `plan` itself when none does. */
export function mapStops<Any extends Plan>(
  plan: Any,
  change: (stop: Stop) => Stop
): Any {
  let isChanged = false;
  function apply(stop: Stop): Stop {
    const next = canEditStop(plan, stop.id) ? change(stop) : stop;
    isChanged ||= next !== stop;
    return next;
  }
  const stops = {
    start: apply(plan.start),
    visits: plan.visits.map(apply),
    end: plan.end && apply(plan.end),
  };
  return isChanged ? { ...plan, ...stops } : plan;
}

export function doubted<Timed extends Call>(call: Timed): Timed {
  return { ...call, leg: { ...call.leg, estimated: true } };
}

/**
 * Records an edit that spoils the timing. The order is kept. A started route goes on showing its
 * times, as estimates from `fromStopId` or at its finish, until it is timed again.
 */
export function returnToDraft(plan: Plan, { now }: Now, fromStopId = ''): Plan {
  const route = { ...plan.route, updatedAt: now };
  if (!plan.record || !plan.schedule) return { ...plan, route, schedule: null };
  const { calls, finish } = plan.schedule;
  const call = calls[fromStopId];
  const schedule = {
    ...plan.schedule,
    calls: call ? { ...calls, [fromStopId]: doubted(call) } : calls,
    finish: doubted(finish),
  };
  return { ...plan, route, schedule };
}

/** Puts a badge on the stops named and takes it off the others. The schedule is kept. */
export function markRoadProblems<Any extends Plan>(
  plan: Any,
  problems: readonly StopProblem[]
): Any {
  return mapStops(plan, (stop) => {
    const found = problems.find(({ stopId }) => stopId === stop.id);
    if (!found && !roadProblemOf(stop)) return stop;
    return patched(stop, {
      location: withRoadProblem(stop.location, found?.problem),
    });
  });
}

/** For a route whose vehicle was swapped or edited: roads closed to the old one may be open now. */
export function noteVehicleChange(plan: Plan, context: Now): Plan {
  return returnToDraft(markRoadProblems(plan, []), context);
}

/** A new name alone keeps the schedule. */
export function editRoute(
  plan: Plan,
  changes: Partial<RouteFields>,
  context: Now
): Plan {
  const { name, ...timing } = changes;
  const retimed = patched<Route>(plan.route, timing);
  const route = patched(retimed, { name });
  if (route === plan.route) return plan;
  if (retimed === plan.route)
    return { ...plan, route: { ...route, updatedAt: context.now } };
  return route.vehicleProfileId === plan.route.vehicleProfileId
    ? returnToDraft({ ...plan, route }, context)
    : noteVehicleChange({ ...plan, route }, context);
}

const TIMING_FIELDS = [
  'location',
  'serviceMin',
  'hours',
  'task',
  'shipment',
  'load',
] as const;

/** A new address loses the old location, unless `changes` brings one. */
export function editStop(
  plan: Plan,
  stopId: string,
  changes: Partial<NewStop>,
  context: Now
): Plan {
  let spoilsTimes = !plan.record;
  const next = mapStops(plan, (stop) => {
    if (stop.id !== stopId) return stop;
    const details = detailsOf(patched<NewStop>(stop, changes));
    const location =
      changes.location || details.address !== stop.address
        ? locationFor({ address: details.address, location: changes.location })
        : undefined;
    const edited = patched<Stop>(stop, { ...details, location });
    spoilsTimes ||= TIMING_FIELDS.some(
      (field) => edited[field] !== stop[field]
    );
    return edited;
  });
  if (next === plan) return plan;
  return spoilsTimes
    ? returnToDraft(next, context, stopId)
    : { ...next, route: { ...next.route, updatedAt: context.now } };
}

export function setStart(plan: Plan, place: Place, context: Now): Plan {
  return editStop(plan, plan.start.id, place, context);
}

/** An end address turns off `returnToStart`. Null or an empty address removes the end. */
export function setEnd(
  plan: Plan,
  place: Place | null,
  context: EditContext
): Plan {
  if (!place || place.address.trim() === '')
    return plan.end ? removeStop(plan, plan.end.id, context) : plan;
  const oneWay = editRoute(plan, { returnToStart: false }, context);
  if (plan.end) return editStop(oneWay, plan.end.id, place, context);
  const end = createStop(context.newId(), plan.route.id, 'end', {
    ...defaultStopDetails(),
    ...place,
  });
  return returnToDraft({ ...oneWay, end }, context);
}

/** Appends as many as fit. On a route that has started, they take the next free numbers. */
export function addStops<Input extends NewStop>(
  plan: Plan,
  inputs: readonly Input[],
  context: EditContext
): { plan: Plan; added: Stop[]; dropped: Input[] } {
  const room = Math.max(0, MAX_VISITS - plan.visits.length);
  const added = inputs
    .slice(0, room)
    .map((input) => createStop(context.newId(), plan.route.id, 'visit', input));
  const dropped = inputs.slice(room);
  if (added.length === 0) return { plan, added, dropped };
  const numbers = { ...plan.record?.numbers };
  let lastNumber = Math.max(0, ...Object.values(numbers));
  for (const { id } of added) numbers[id] = ++lastNumber;
  const grown = {
    ...plan,
    visits: [...plan.visits, ...added],
    record: plan.record && { ...plan.record, numbers },
  };
  return { plan: returnToDraft(grown, context), added, dropped };
}

/** Removes a visit or the end. The start can only be changed. */
export function removeStop(plan: Plan, stopId: string, context: Now): Plan {
  if (!canRemoveStop(plan, stopId)) return plan;
  if (plan.end?.id === stopId)
    return returnToDraft({ ...plan, end: null }, context);
  const index = plan.visits.findIndex((stop) => stop.id === stopId);
  if (index < 0) return plan;
  const visits = plan.visits.filter((stop) => stop.id !== stopId);
  return returnToDraft({ ...plan, visits }, context, visits[index]?.id);
}

/** The visits with one of them at `toIndex`, or the same list if that moves nothing. */
export function movedVisits(
  visits: Stop[],
  stopId: string,
  toIndex: number
): Stop[] {
  const fromIndex = visits.findIndex((stop) => stop.id === stopId);
  const target = Math.max(0, Math.min(visits.length - 1, toIndex));
  if (fromIndex < 0 || fromIndex === target) return visits;
  const moved = visits.filter((stop) => stop.id !== stopId);
  moved.splice(target, 0, visits[fromIndex]);
  return moved;
}

/** A drag in the editor, which leaves the stops already handled where they are. `reorderPlan` keeps the schedule. */
export function moveStop(
  plan: Plan,
  stopId: string,
  toIndex: number,
  context: Now
): Plan {
  if (stateOf(plan, stopId).status !== 'pending') return plan;
  const handled = plan.visits.length - pendingVisits(plan).length;
  const visits = movedVisits(plan.visits, stopId, Math.max(handled, toIndex));
  const firstMoved = visits.find((stop, index) => stop !== plan.visits[index]);
  return firstMoved
    ? returnToDraft({ ...plan, visits }, context, firstMoved.id)
    : plan;
}
