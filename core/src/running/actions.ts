import {
  type Attempt,
  destinationOf,
  type DriveRecord,
  type Failure,
  pendingVisits,
  type Plan,
  pointOf,
  stateOf,
  statusOf,
  type Stop,
  type Waypoint,
  zoneOf,
} from '../model';
import { reorderPlan, rescheduleRest } from '../planning';
import type { RoadData } from '../schedule';
import {
  instantIn,
  type IsoInstant,
  type Seconds,
  timeOf,
  zoneAt,
} from '../time';
import { currentStop, lastReached, openVisits, originOf } from './progress';
import { arrived, attempted, skipped } from './stopStates';

export type RunAction =
  | { kind: 'start' | 'reload' | 'finish-early' }
  | { kind: 'arrive' | 'deliver' | 'skip' | 'do-next'; stopId: string }
  | { kind: 'fail'; stopId: string; reason: string };

export interface RunContext extends RoadData {
  now: IsoInstant;
}

type Running = Plan & { record: DriveRecord };

/**
 * Takes one step of a run and times what is left from that moment. An action that the rules do not
 * allow, such as the second of a double tap, gives `plan` itself.
 */
export function advance(
  plan: Plan,
  action: RunAction,
  context: RunContext
): Plan {
  if (action.kind === 'do-next') {
    const outcome = doNext(plan, action.stopId, context);
    return outcome.kind === 'planned' ? outcome.plan : plan;
  }
  const now = timeOf(context.now);
  const record =
    action.kind === 'start'
      ? started(plan, now)
      : recordAfter(plan, action, now);
  if (!record) return plan;
  const stamped = {
    ...plan,
    route: { ...plan.route, updatedAt: context.now },
    record,
  };
  const timed = {
    ...rescheduleRest(stamped, originOf(stamped, context.now), context),
    record,
  };
  if (openVisits(timed).length > 0) return timed;
  return completed(
    timed,
    action.kind === 'finish-early' && openVisits(plan).length > 0,
    now
  );
}

/** An arrived stop is finished first, so the stop goes to the head of the pending ones. Its load can forbid that. */
export function doNext(
  plan: Plan,
  stopId: string,
  context: RunContext
): { kind: 'planned'; plan: Plan } | Failure {
  const pending = pendingVisits(plan);
  if (
    statusOf(plan) !== 'active' ||
    pending.findIndex(({ id }) => id === stopId) < 1
  )
    return { kind: 'planned', plan };
  return reorderPlan(
    plan,
    {
      stopId,
      toIndex: plan.visits.length - pending.length,
      origin: originOf(plan, context.now),
    },
    context
  );
}

/** The deliveries that stay behind when the vehicle is loaded for a trip. */
function leftBehind({ visits, schedule }: Plan, trip: number): string[] {
  return visits
    .filter(
      ({ id, task, shipment }) =>
        task === 'delivery' &&
        !shipment &&
        (schedule?.calls[id]?.trip ?? 0) > trip
    )
    .map(({ id }) => id);
}

function started(plan: Plan, now: Seconds): DriveRecord | null {
  const { visits, schedule } = plan;
  if (plan.record || !schedule) return null;
  return {
    startedAt: instantIn(now, zoneOf(plan)),
    numbers: Object.fromEntries(visits.map(({ id }, index) => [id, index + 1])),
    promised: {
      etas: Object.fromEntries(
        visits.map(({ id }) => [id, schedule.calls[id]?.eta])
      ),
      finishAt: schedule.finish.eta,
      pace: schedule.pace,
    },
    leftAtDepotIds: leftBehind(plan, 1),
    events: [],
    completion: null,
  };
}

/** The record with the reload that is due before the stop, if there is one. */
function reloadedFor(plan: Running, stop: Stop, now: Seconds): DriveRecord {
  const call = plan.schedule?.calls[stop.id];
  const point = pointOf(plan.start);
  if (!call?.reload || !point) return plan.record;
  const reload: Waypoint = {
    kind: 'reload',
    at: instantIn(now, zoneOf(plan)),
    point,
    leg: call.reload.leg,
  };
  return {
    ...plan.record,
    leftAtDepotIds: leftBehind(plan, call.trip),
    events: [...plan.record.events, reload],
  };
}

/** An attempt's outcome takes the place of its arrival. */
function logged(record: DriveRecord, ...attempts: Attempt[]): DriveRecord {
  const kept = record.events.filter(
    (event) => event.kind !== 'attempt' || event.status !== 'arrived'
  );
  return { ...record, events: [...kept, ...attempts] };
}

function recordAfter(
  plan: Plan,
  action: RunAction,
  now: Seconds
): DriveRecord | null {
  const { record } = plan;
  if (!record || record.completion) return null;
  if (action.kind === 'finish-early')
    return logged(
      record,
      ...openVisits(plan).map((stop) => skipped(plan, stop, now))
    );
  const stop = currentStop(plan);
  if (!stop || ('stopId' in action && action.stopId !== stop.id)) return null;
  const isPending = stateOf(plan, stop.id).status === 'pending';
  // Being at a stop implies the reload before it.
  const reloaded = reloadedFor({ ...plan, record }, stop, now);
  switch (action.kind) {
    case 'reload':
      return reloaded === record ? null : reloaded;
    case 'arrive':
      return isPending ? logged(reloaded, arrived(plan, stop, now)) : null;
    case 'skip':
      return isPending ? logged(record, skipped(plan, stop, now)) : null;
    case 'deliver':
      return logged(reloaded, attempted(plan, stop, now));
    case 'fail':
      return action.reason.trim()
        ? logged(reloaded, attempted(plan, stop, now, action.reason.trim()))
        : null;
    default:
      return null;
  }
}

/** The figures become those of the legs driven, with the final leg unless the run was cut short. */
function completed(plan: Running, isEarly: boolean, now: Seconds): Plan {
  const { point } = lastReached(plan);
  const at = instantIn(now, point ? zoneAt(point) : zoneOf(plan));
  const finish = !isEarly && destinationOf(plan) ? plan.schedule?.finish : null;
  const completion = {
    at,
    isEarly,
    finalLeg: finish?.leg ?? null,
    finishAt: finish?.eta ?? at,
  };
  return { ...plan, schedule: null, record: { ...plan.record, completion } };
}
