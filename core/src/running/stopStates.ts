import {
  type Arrival,
  type Attempt,
  type Plan,
  stateOf,
  type Stop,
  zoneOf,
} from '../model';
import { wholeMinutes, windowAround } from '../schedule';
import { instantIn, type IsoInstant, type Seconds, timeOf } from '../time';

/** An instant written on the stop's own clock. */
function stampAt(plan: Plan, stop: Stop, time: Seconds): IsoInstant {
  return instantIn(time, zoneOf(plan, stop));
}

function arrivalAt(
  plan: Plan,
  stop: Stop,
  now: Seconds,
  isTapped: boolean
): Arrival {
  const state = stateOf(plan, stop.id);
  if (state.status === 'arrived') return state.arrival;
  const { opensAt, closesAt } = windowAround(plan, stop, now);
  return {
    at: stampAt(plan, stop, now),
    isTapped,
    servedAt: stampAt(plan, stop, Math.max(now, opensAt)),
    lateBy: wholeMinutes(Math.max(0, now - closesAt)),
    leg: plan.schedule?.calls[stop.id]?.leg ?? null,
  };
}

export function arrived(plan: Plan, stop: Stop, now: Seconds): Attempt {
  return {
    kind: 'attempt',
    stopId: stop.id,
    status: 'arrived',
    arrival: arrivalAt(plan, stop, now, true),
  };
}

/** Delivered, or failed when there is a reason. Both imply arrival. */
export function attempted(
  plan: Plan,
  stop: Stop,
  now: Seconds,
  reason?: string
): Attempt {
  const arrival = arrivalAt(plan, stop, now, false);
  return {
    kind: 'attempt',
    stopId: stop.id,
    ...(reason === undefined
      ? { status: 'delivered' }
      : { status: 'failed', reason }),
    arrival,
    completedAt: stampAt(plan, stop, now),
    // A driver who comes early is on time by waiting for the window, but not by leaving before it.
    onTime:
      stop.hours.kind === 'any'
        ? null
        : arrival.lateBy === 0 && now >= timeOf(arrival.servedAt),
  };
}

export function skipped(plan: Plan, stop: Stop, now: Seconds): Attempt {
  const state = stateOf(plan, stop.id);
  return {
    kind: 'attempt',
    stopId: stop.id,
    status: 'skipped',
    arrival: state.status === 'arrived' ? state.arrival : null,
    completedAt: stampAt(plan, stop, now),
  };
}
