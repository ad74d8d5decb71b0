import {
  type Attempt,
  destinationOf,
  type DriveRecord,
  type Plan,
  pointOf,
  shipmentsOf,
  stateOf,
  type Stop,
  type Waypoint,
  zoneOf,
} from '../model';
import { instantIn, type IsoDate, type Seconds, timeOf, zoneAt } from '../time';
import { currentDoor } from './door';
import { leftBehind } from './loading';
import { doNext } from './order';
import { lastReached, openVisits, retimed, type RunContext } from './progress';
import { retried } from './retry';
import { started } from './start';
import { arrivalsAt, arrived, attempted, skipped } from './stopStates';

/** A stop of the current door, and with `alsoIds` others of that door. */
export interface Parcels {
  stopId: string;
  alsoIds?: string[];
}

type DoorAction = Parcels &
  ({ kind: 'deliver' | 'skip' } | { kind: 'fail'; reason: string });

export type RunAction =
  /** `date` moves the route to another day first. */
  | { kind: 'start'; date?: IsoDate }
  | { kind: 'reload' | 'finish-early' }
  | { kind: 'arrive' | 'do-next' | 'retry'; stopId: string }
  | DoorAction;

type Running = Plan & { record: DriveRecord };

function isRunning(plan: Plan): plan is Running {
  return plan.record !== null && plan.record.completion === null;
}

/**
 * Takes one step of a run and times what is left from that moment. An action that the rules do not
 * allow, such as the second of a double tap, gives `plan` itself.
 */
export function advance(
  plan: Plan,
  action: RunAction,
  context: RunContext
): Plan {
  const next = stepped(plan, action, context);
  if (next === plan || !isRunning(next) || openVisits(next).length > 0)
    return next;
  const isEarly = action.kind === 'finish-early' && openVisits(plan).length > 0;
  return completed(next, isEarly, timeOf(context.now));
}

function stepped(plan: Plan, action: RunAction, context: RunContext): Plan {
  if (action.kind === 'start') return started(plan, action.date, context);
  if (action.kind === 'retry') return retried(plan, action.stopId, context);
  if (!isRunning(plan)) return plan;
  const now = timeOf(context.now);
  const timed = (next: Plan | null): Plan =>
    next ? retimed(next, context) : plan;
  switch (action.kind) {
    case 'do-next': {
      const outcome = doNext(plan, action.stopId, context);
      return outcome.kind === 'planned' ? outcome.plan : plan;
    }
    case 'finish-early':
      return timed(
        logged(
          plan,
          openVisits(plan).map((stop) => skipped(plan, stop, now))
        )
      );
    case 'reload':
      return timed(reloaded(plan, now));
    case 'arrive':
      return timed(reached(plan, action.stopId, now));
    case 'deliver':
    case 'fail':
    case 'skip':
      return timed(handled(plan, action, now));
  }
}

/** With the reload that is due before the current stop, or null if none is. */
function reloaded(plan: Running, now: Seconds): Running | null {
  const call = plan.schedule?.calls[openVisits(plan)[0]?.id];
  const point = pointOf(plan.start);
  if (!call?.reload || !point) return null;
  const reload: Waypoint = {
    kind: 'reload',
    at: instantIn(now, zoneOf(plan)),
    point,
    leg: call.reload.leg,
  };
  const record = {
    ...plan.record,
    leftAtDepotIds: leftBehind(plan, call.trip),
    events: [...plan.record.events, reload],
  };
  return { ...plan, record };
}

/** The attempts take the place of an arrival, and their stops go ahead of the pending ones. */
function logged(plan: Running, attempts: Attempt[]): Running {
  const kept = plan.record.events.filter(
    (event) => event.kind !== 'attempt' || event.status !== 'arrived'
  );
  const open = new Map(openVisits(plan).map((stop) => [stop.id, stop]));
  const visits = new Set([
    ...plan.visits.filter(({ id }) => !open.has(id)),
    ...attempts.flatMap(({ stopId }) => open.get(stopId) ?? []),
    ...plan.visits,
  ]);
  return {
    ...plan,
    visits: Array.from(visits),
    record: { ...plan.record, events: [...kept, ...attempts] },
  };
}

// Being at a stop implies the reload before it.

function reached(plan: Running, stopId: string, now: Seconds): Running | null {
  const [stop] = currentDoor(plan);
  if (stop?.id !== stopId || stateOf(plan, stopId).status !== 'pending')
    return null;
  const [arrival] = arrivalsAt(plan, [stop], now);
  return logged(reloaded(plan, now) ?? plan, [arrived(stop, arrival)]);
}

function handled(
  plan: Running,
  action: DoorAction,
  now: Seconds
): Running | null {
  const door = currentDoor(plan);
  const ids = new Set([action.stopId, ...(action.alsoIds ?? [])]);
  const chosen = door.filter(({ id }) => ids.has(id));
  if (chosen.length < ids.size) return null;
  const hasArrived = stateOf(plan, door[0].id).status === 'arrived';
  const stranded = action.kind === 'deliver' ? [] : deliveriesOf(plan, chosen);
  const skip = (stop: Stop): Attempt => skipped(plan, stop, now);
  if (action.kind === 'skip')
    return hasArrived ? null : logged(plan, [...chosen, ...stranded].map(skip));

  const left = door.filter(
    (stop) => !chosen.includes(stop) && !stranded.includes(stop)
  );
  const arrivals = arrivalsAt(plan, [...chosen, ...left], now);
  const reason = action.kind === 'fail' ? action.reason.trim() : undefined;
  if (reason === '') return null;
  const attempts = [
    ...chosen.map((stop, index) =>
      attempted(plan, stop, arrivals[index], now, reason)
    ),
    ...stranded.map(skip),
  ];
  // Goods that stay aboard may leave a collection no room, so it goes back to planning.
  const needsRoom = action.kind === 'fail' && left[0]?.task === 'collection';
  if (hasArrived && left.length > 0 && !needsRoom)
    attempts.push(arrived(left[0], arrivals[chosen.length]));
  return logged(reloaded(plan, now) ?? plan, attempts);
}

/** The pending deliveries whose goods these stops were to collect. */
function deliveriesOf(plan: Plan, collections: readonly Stop[]): Stop[] {
  return shipmentsOf(plan.visits)
    .pairs.filter(({ collection }) => collections.includes(collection))
    .map(({ delivery }) => delivery)
    .filter(
      (stop) =>
        stateOf(plan, stop.id).status === 'pending' &&
        !collections.includes(stop)
    );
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
