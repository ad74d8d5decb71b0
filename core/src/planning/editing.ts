import { MAX_VISITS } from './limits';
import type {
  IsoInstant,
  Plan,
  Route,
  Stop,
  StopDetails,
  StopLocation,
} from './model';
import {
  createStop,
  defaultStopDetails,
  detailsOf,
  locationFor,
  mapStops,
  type NewStop,
  patched,
} from './stops';
import { instantAt, localInstant, zoneAt } from './zones';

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

/** A start or an end. */
export type Place = { address: string } & Partial<StopLocation>;

const UNTIMED = {
  totalKm: 0,
  driveMin: 0,
  serviceMin: 0,
  finishAt: null,
  finalLeg: null,
  report: null,
} as const;

export function departureOf(
  { date, departTime }: Pick<Route, 'date' | 'departTime'>,
  start: Stop
): IsoInstant {
  const zone = zoneAt(start);
  return localInstant(instantAt(date, departTime, zone), zone);
}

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
    departAt: departureOf(fields, start),
    status: 'draft',
    goal: fields.goal ?? 'finish-sooner',
    vehicleProfileId: fields.vehicleProfileId,
    startStopId: start.id,
    endStopId: null,
    returnToStart: fields.returnToStart ?? false,
    ...UNTIMED,
    optimizedAt: null,
    enteredIds: [],
    startedAt: null,
    completedAt: null,
    finishedEarly: false,
    createdAt: now,
    updatedAt: now,
  };
  return { route, start, visits: [], end: null };
}

/** Records an edit that spoils the timing. The order is kept, and a route that has started stays so. */
export function returnToDraft(plan: Plan, { now }: Now): Plan {
  const { route, start, end } = plan;
  return {
    ...plan,
    route: {
      ...route,
      ...(route.status === 'optimized' && { ...UNTIMED, status: 'draft' }),
      departAt: departureOf(route, start),
      endStopId: end?.id ?? null,
      updatedAt: now,
    },
  };
}

/** For a route whose vehicle was swapped or edited: roads closed to the old one may be open now. */
export function noteVehicleChange(plan: Plan, context: Now): Plan {
  return returnToDraft(
    mapStops(plan, (stop) => patched(stop, { roadProblem: null })),
    context
  );
}

/** Turning on `returnToStart` removes the end address. A new name alone keeps the status. */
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
  const next = { ...plan, route, end: route.returnToStart ? null : plan.end };
  return route.vehicleProfileId === plan.route.vehicleProfileId
    ? returnToDraft(next, context)
    : noteVehicleChange(next, context);
}

const TIMING_FIELDS = [
  'lat',
  'lon',
  'serviceMin',
  'windowStart',
  'windowEnd',
  'windowDate',
  'windowEndsNextDay',
  'windowDaily',
] as const;

/** A started route keeps showing its times, so an edit that spoils them marks the leg to be timed again. */
function markedIfStale({ route }: Plan, before: Stop, stop: Stop): Stop {
  const isStale =
    route.status === 'active' &&
    stop.status === 'pending' &&
    TIMING_FIELDS.some((field) => stop[field] !== before[field]);
  return isStale && stop.leg
    ? { ...stop, leg: { ...stop.leg, estimated: true } }
    : stop;
}

function changeStop(
  plan: Plan,
  stopId: string,
  change: (stop: Stop) => Stop,
  context: Now
): Plan {
  const next = mapStops(plan, (stop) =>
    stop.id === stopId ? markedIfStale(plan, stop, change(stop)) : stop
  );
  return next === plan ? plan : returnToDraft(next, context);
}

function relocated(
  stop: Stop,
  { lat, lon, geocodeStatus, suggestions }: StopLocation
): Stop {
  const next = patched(stop, { lat, lon, geocodeStatus, suggestions });
  return next === stop ? stop : { ...next, roadProblem: null };
}

/** A new address loses the old location, unless `changes` brings one. */
export function editStop(
  plan: Plan,
  stopId: string,
  changes: Partial<StopDetails & StopLocation>,
  context: Now
): Plan {
  return changeStop(
    plan,
    stopId,
    (stop) => {
      const next = patched<Stop>(stop, detailsOf(patched<Stop>(stop, changes)));
      const moves =
        next.address !== stop.address || typeof changes.lat === 'number';
      return moves
        ? relocated(next, locationFor({ ...changes, address: next.address }))
        : next;
    },
    context
  );
}

/** For a geocoder's answer, a picked suggestion or a pin. The typed address is kept. */
export function setStopLocation(
  plan: Plan,
  stopId: string,
  location: StopLocation,
  context: Now
): Plan {
  return changeStop(plan, stopId, (stop) => relocated(stop, location), context);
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
    return plan.end ? returnToDraft({ ...plan, end: null }, context) : plan;
  if (plan.end) return editStop(plan, plan.end.id, place, context);
  const end = createStop(context.newId(), plan.route.id, 'end', {
    ...defaultStopDetails(),
    ...place,
  });
  return returnToDraft(
    { ...plan, end, route: { ...plan.route, returnToStart: false } },
    context
  );
}

/** Appends as many as fit. On a route that has started, they take the next free numbers. */
export function addStops<Input extends NewStop>(
  plan: Plan,
  inputs: readonly Input[],
  context: EditContext
): { plan: Plan; added: Stop[]; dropped: Input[] } {
  const room = Math.max(0, MAX_VISITS - plan.visits.length);
  const lastNumber = Math.max(
    0,
    ...plan.visits.map((stop) => stop.sequence ?? 0)
  );
  const added = inputs.slice(0, room).map((input, index) => ({
    ...createStop(context.newId(), plan.route.id, 'visit', input),
    sequence: plan.route.status === 'active' ? lastNumber + index + 1 : null,
  }));
  return {
    plan:
      added.length > 0
        ? returnToDraft(
            { ...plan, visits: [...plan.visits, ...added] },
            context
          )
        : plan,
    added,
    dropped: inputs.slice(room),
  };
}

/** Removes a visit or the end. The start can only be changed. */
export function removeStop(plan: Plan, stopId: string, context: Now): Plan {
  if (plan.end?.id === stopId)
    return returnToDraft({ ...plan, end: null }, context);
  const visits = plan.visits.filter((stop) => stop.id !== stopId);
  return visits.length === plan.visits.length
    ? plan
    : returnToDraft({ ...plan, visits }, context);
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

/** A drag in the editor. `reorderPlan` is the drag that keeps a route optimized. */
export function moveStop(
  plan: Plan,
  stopId: string,
  toIndex: number,
  context: Now
): Plan {
  const visits = movedVisits(plan.visits, stopId, toIndex);
  return visits === plan.visits
    ? plan
    : returnToDraft({ ...plan, visits }, context);
}
