import { millisecondsInMinute } from 'date-fns/constants';
import {
  hasWindow,
  type IsoDate,
  type IsoInstant,
  localInstant,
  type Stop,
  windowAround,
  zoneAt,
} from '../planning';

/** An instant written on the stop's own clock. */
export function stampAt(stop: Stop, ms: number): IsoInstant {
  return localInstant(Math.floor(ms / 1000) * 1000, zoneAt(stop));
}

/** From here on `eta` is when service can begin, and the lateness is the real one. */
export function arrived(stop: Stop, routeDate: IsoDate, now: number): Stop {
  if (stop.status === 'arrived') return stop;
  const { opensAt, closesAt } = windowAround(stop, routeDate, now);
  const servedAt = Math.max(now, opensAt ?? now);
  const lateMin = Math.max(
    0,
    Math.floor((now - (closesAt ?? now)) / millisecondsInMinute)
  );
  return {
    ...stop,
    status: 'arrived',
    arrivedAt: stampAt(stop, now),
    eta: stampAt(stop, servedAt),
    waitMin: Math.round((servedAt - now) / millisecondsInMinute),
    late: lateMin > 0,
    lateMin,
  };
}

/** Delivered, or failed when there is a reason. Both imply arrival. */
export function attempted(
  stop: Stop,
  failReason: string | null,
  routeDate: IsoDate,
  now: number
): Stop {
  const reached = arrived(stop, routeDate, now);
  // A driver who comes early is on time by waiting for the window, but not by leaving before it.
  const { opensAt } = windowAround(
    stop,
    routeDate,
    Date.parse(reached.arrivedAt ?? stampAt(stop, now))
  );
  return {
    ...reached,
    status: failReason === null ? 'delivered' : 'failed',
    failReason,
    completedAt: stampAt(stop, now),
    onTime: hasWindow(stop) ? !reached.late && now >= (opensAt ?? now) : null,
  };
}

/** The leg stays only if it was driven. */
export function skipped(stop: Stop, now: number): Stop {
  const unreached = {
    leg: null,
    eta: null,
    waitMin: 0,
    late: false,
    lateMin: 0,
  };
  return {
    ...stop,
    ...(stop.arrivedAt === null && unreached),
    status: 'skipped',
    completedAt: stampAt(stop, now),
  };
}
