import {
  type IsoInstant,
  type Plan,
  rescheduleRest,
  type RoadData,
  type Stop,
} from '../planning';
import { currentStop, isOpen, lastReached, originOf } from './progress';
import { arrived, attempted, skipped, stampAt } from './stopStates';

export type RunAction =
  | { kind: 'start' | 'finish-early' }
  | { kind: 'arrive' | 'deliver' | 'skip' | 'do-next'; stopId: string }
  | { kind: 'fail'; stopId: string; reason: string };

export interface RunContext extends RoadData {
  now: IsoInstant;
}

/**
 * Takes one step of a run and times what is left from that moment. An action that the state rules
 * do not allow, such as the second of a double tap, gives `plan` itself.
 */
export function advance(
  plan: Plan,
  action: RunAction,
  context: RunContext
): Plan {
  const now = Date.parse(context.now);
  const changed =
    action.kind === 'start'
      ? started(plan, now)
      : withVisits(plan, action, now);
  if (!changed) return plan;
  const stamped = {
    ...changed,
    route: { ...changed.route, updatedAt: context.now },
  };
  const timed = rescheduleRest(
    stamped,
    originOf(stamped, context.now),
    context
  );
  if (timed.visits.some(isOpen)) return timed;
  return completed(
    timed,
    action.kind === 'finish-early' && plan.visits.some(isOpen),
    now
  );
}

function started(plan: Plan, now: number): Plan | null {
  if (plan.route.status !== 'optimized') return null;
  return {
    ...plan,
    route: {
      ...plan.route,
      status: 'active',
      startedAt: stampAt(plan.start, now),
    },
  };
}

function withVisits(plan: Plan, action: RunAction, now: number): Plan | null {
  const visits =
    plan.route.status === 'active' ? visitsAfter(plan, action, now) : null;
  return visits && { ...plan, visits };
}

function visitsAfter(
  plan: Plan,
  action: RunAction,
  now: number
): Stop[] | null {
  const { visits, route } = plan;
  if (!('stopId' in action))
    return visits.map((stop) => (isOpen(stop) ? skipped(stop, now) : stop));
  if (action.kind === 'do-next') return movedUp(visits, action.stopId);
  const stop = currentStop(plan);
  if (stop?.id !== action.stopId) return null;
  const replacedBy = (next: Stop): Stop[] =>
    visits.map((visit) => (visit === stop ? next : visit));
  switch (action.kind) {
    case 'arrive':
      return stop.status === 'pending'
        ? replacedBy(arrived(stop, route.date, now))
        : null;
    case 'skip':
      return stop.status === 'pending' ? replacedBy(skipped(stop, now)) : null;
    case 'deliver':
      return replacedBy(attempted(stop, null, route.date, now));
    case 'fail':
      return action.reason.trim()
        ? replacedBy(attempted(stop, action.reason.trim(), route.date, now))
        : null;
  }
}

/** An arrived stop is finished first, so the stop goes to the head of the pending ones. */
function movedUp(visits: Stop[], stopId: string): Stop[] | null {
  const pending = visits.filter((stop) => stop.status === 'pending');
  const chosen = pending.find((stop) => stop.id === stopId);
  if (!chosen || chosen === pending[0]) return null;
  return [
    ...visits.filter((stop) => stop.status !== 'pending'),
    chosen,
    ...pending.filter((stop) => stop !== chosen),
  ];
}

/** The figures become those of the legs driven, with the final leg unless the run was cut short. */
function completed(plan: Plan, finishedEarly: boolean, now: number): Plan {
  const completedAt = stampAt(lastReached(plan), now);
  const finalLeg = finishedEarly ? null : plan.route.finalLeg;
  const legs = [...plan.visits.map((stop) => stop.leg), finalLeg];
  return {
    ...plan,
    route: {
      ...plan.route,
      status: 'completed',
      completedAt,
      finishedEarly,
      finalLeg,
      finishAt: (finalLeg && plan.route.finishAt) ?? completedAt,
      totalKm: legs.reduce((km, leg) => km + (leg?.km ?? 0), 0),
      driveMin: legs.reduce(
        (minutes, leg) => minutes + (leg?.driveMin ?? 0),
        0
      ),
    },
  };
}
