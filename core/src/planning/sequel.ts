import {
  callsAhead,
  departureOf,
  destinationOf,
  type EditContext,
  type Leg,
  type Place,
  type Plan,
  returnToDraft,
  routeTotalsOf,
  serviceOf,
  setStart,
  stateOf,
  type Stint,
  type Stop,
  zoneOf,
} from '../model';
import { stintsDriven } from '../schedule';
import {
  clockOf,
  dateOf,
  instantIn,
  type IsoDate,
  type IsoInstant,
  MINUTE,
  type Seconds,
  timeOf,
} from '../time';

// A sequel is a later part of a split route. It leaves where and when the part before it ends, with the same driver.

type Now = Pick<EditContext, 'now'>;

/** The drives up to a timed route's finish: as they were driven, and then as they are planned. */
function stintsOf(plan: Plan): Stint[] {
  const stints = stintsDriven(plan).map((stint) =>
    stint.doneAt < Infinity ? stint : { ...stint, doneAt: stint.arrivedAt }
  );
  let leftAt = Math.max(
    timeOf(plan.record?.startedAt ?? departureOf(plan)),
    ...stints.map(({ doneAt }) => doneAt)
  );
  function reach({ drive }: Leg, at: IsoInstant, work: Seconds): void {
    stints.push({
      leftAt,
      drive,
      arrivedAt: timeOf(at),
      doneAt: timeOf(at) + work,
    });
    leftAt = timeOf(at) + work;
  }
  for (const { stop, call } of callsAhead(plan))
    reach(call.leg, call.eta, stop.kind === 'visit' ? serviceOf(stop) : 0);
  const completion = plan.record?.completion;
  if (completion?.finalLeg) reach(completion.finalLeg, completion.finishAt, 0);
  return stints;
}

/** Where a route leaves its vehicle. */
export function lastPlaceOf(plan: Plan): Stop {
  const reached = plan.visits.filter(
    ({ id }) => stateOf(plan, id).status !== 'skipped'
  );
  return destinationOf(plan) ?? reached.pop() ?? plan.start;
}

/** A stop's place, without its work. */
export function placeAt({
  address,
  label,
  location,
}: Stop): Place & { label: string } {
  return { address, label, location };
}

/** The day on which the windows count that were entered without a date. */
export function plainWindowDateOf({ route }: Plan): IsoDate {
  return route.follows?.windowDate ?? route.date;
}

/** Makes `plan` leave when `previous` ends, with the hours that its driver has worked by then. */
export function followOn(plan: Plan, previous: Plan, context: Now): Plan {
  const { finishAt } = routeTotalsOf(previous);
  if (finishAt === null) return plan;
  const departAt = instantIn(
    Math.ceil(timeOf(finishAt) / MINUTE) * MINUTE,
    zoneOf(plan)
  );
  const windowDate = plainWindowDateOf(plan.route.follows ? plan : previous);
  const follows = {
    routeId: previous.route.id,
    finishAt,
    windowDate,
    drives: stintsOf(previous),
  };
  const route = {
    ...plan.route,
    follows,
    date: dateOf(departAt),
    departTime: clockOf(departAt),
  };
  return returnToDraft({ ...plan, route }, context);
}

/** Moves a sequel's start along with the end of the part before it, unless it has left or was given another start. */
export function rejoin(
  sequel: Plan,
  oldEnd: Stop,
  newEnd: Stop,
  context: Now
): Plan {
  return !sequel.record && sequel.start.address === oldEnd.address
    ? setStart(sequel, placeAt(newEnd), context)
    : sequel;
}

/** The finish of `previous`, if that has moved since `plan` was made to follow it. */
export function movedFinishOf(
  previous: Plan,
  { route: { follows } }: Plan
): IsoInstant | null {
  const { finishAt } = routeTotalsOf(previous);
  return follows &&
    finishAt &&
    Math.abs(timeOf(finishAt) - timeOf(follows.finishAt)) >= MINUTE
    ? finishAt
    : null;
}
