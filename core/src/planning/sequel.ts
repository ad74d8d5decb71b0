import { type EditContext, editRoute, returnToDraft } from './editing';
import type { Drive, IsoDate, IsoInstant, Plan } from './model';
import { clockOf, dateOf, localInstant, MINUTE_MS, zoneAt } from './zones';

// A sequel is a later part of a split route. It leaves when the part before it ends, with the same driver.

function secondsOf(instant: IsoInstant): number {
  return Math.round(Date.parse(instant) / 1000);
}

/** The drives up to a timed route's finish: as they were driven, or else as they are planned. */
function drivesOf({ route, visits }: Plan): Drive[] {
  const drives = [...(route.follows?.drives ?? [])];
  let leftAt = secondsOf(route.startedAt ?? route.departAt);
  const finish = {
    leg: route.finalLeg,
    eta: route.finishAt,
    serviceMin: 0,
    arrivedAt: null,
    completedAt: null,
  };
  for (const stop of [...visits, finish]) {
    const arrival = stop.arrivedAt ?? stop.eta;
    if (!stop.leg || !arrival) continue;
    const arrivedAt = secondsOf(arrival);
    const doneAt = stop.completedAt
      ? secondsOf(stop.completedAt)
      : arrivedAt + stop.serviceMin * 60;
    const drive = Math.round(stop.leg.driveMin * 60);
    drives.push({ leftAt, drive, arrivedAt, doneAt });
    leftAt = doneAt;
  }
  return drives;
}

/** The day on which the windows count that were entered without a date. */
export function plainWindowDateOf({ route }: Plan): IsoDate {
  return route.follows?.windowDate ?? route.date;
}

/** Makes `plan` leave when `previous` ends, with the hours that its driver has worked by then. */
export function followOn(
  plan: Plan,
  previous: Plan,
  context: Pick<EditContext, 'now'>
): Plan {
  const { id: routeId, finishAt } = previous.route;
  if (finishAt === null) return plan;
  const departAt = localInstant(
    Math.ceil(Date.parse(finishAt) / MINUTE_MS) * MINUTE_MS,
    zoneAt(plan.start)
  );
  const windowDate = plainWindowDateOf(plan.route.follows ? plan : previous);
  const follows = { routeId, finishAt, windowDate, drives: drivesOf(previous) };
  const moved = editRoute(
    { ...plan, route: { ...plan.route, follows } },
    { date: dateOf(departAt), departTime: clockOf(departAt) },
    context
  );
  return returnToDraft(moved, context);
}

/** The finish of `previous`, if that has moved since `plan` was made to follow it. */
export function movedFinishOf(
  previous: Plan,
  { route: { follows } }: Plan
): IsoInstant | null {
  const { finishAt } = previous.route;
  return follows &&
    finishAt &&
    Math.abs(Date.parse(finishAt) - Date.parse(follows.finishAt)) >= MINUTE_MS
    ? finishAt
    : null;
}
