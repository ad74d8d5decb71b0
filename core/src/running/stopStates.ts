import {
  type Arrival,
  type Attempt,
  type Leg,
  type Plan,
  stateOf,
  type Stop,
  zoneOf,
} from '../model';
import { wholeMinutes, windowAround } from '../schedule';
import { instantIn, type IsoInstant, type Seconds, timeOf } from '../time';
import { openVisits } from './progress';

/** An instant written on the stop's own clock. */
function stampAt(plan: Plan, stop: Stop, time: Seconds): IsoInstant {
  return instantIn(time, zoneOf(plan, stop));
}

const NO_DRIVE: Leg = { km: 0, drive: 0, estimated: false, rests: [] };

/** The arrival at the current door, as it counts for each of its stops. The drive goes to the first. */
export function arrivalsAt(
  plan: Plan,
  stops: readonly Stop[],
  now: Seconds
): Arrival[] {
  const [{ id }] = openVisits(plan);
  const state = stateOf(plan, id);
  const tapped = state.status === 'arrived' ? state.arrival : null;
  const at = tapped ? timeOf(tapped.at) : now;
  const leg = (tapped ?? plan.schedule?.calls[id])?.leg ?? null;
  return stops.map((stop, index) => {
    const { opensAt, closesAt } = windowAround(plan, stop, at);
    return {
      at: stampAt(plan, stop, at),
      isTapped: tapped !== null,
      servedAt: stampAt(plan, stop, Math.max(at, opensAt)),
      lateBy: wholeMinutes(Math.max(0, at - closesAt)),
      leg: index === 0 ? leg : leg && NO_DRIVE,
    };
  });
}

export function arrived(stop: Stop, arrival: Arrival): Attempt {
  return {
    kind: 'attempt',
    stopId: stop.id,
    status: 'arrived',
    arrival: { ...arrival, isTapped: true },
  };
}

/** Delivered, or failed when there is a reason. Both imply arrival. */
export function attempted(
  plan: Plan,
  stop: Stop,
  arrival: Arrival,
  now: Seconds,
  reason?: string
): Attempt {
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
