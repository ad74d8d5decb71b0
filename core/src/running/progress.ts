import { millisecondsInMinute } from 'date-fns/constants';
import {
  type IsoInstant,
  type Origin,
  type Plan,
  type Stop,
} from '../planning';

// A running route keeps its visits in three groups: those handled, in the order of handling, then
// at most one arrived stop, then the pending ones.

export function isOpen({ status }: Stop): boolean {
  return status === 'pending' || status === 'arrived';
}

export function currentStop({ route, visits }: Plan): Stop | null {
  return route.status === 'active' ? (visits.find(isOpen) ?? null) : null;
}

/** Where the vehicle last stood. A stop added offline has no roads yet, so it does not count. */
export function lastReached({ start, visits }: Plan): Stop {
  return (
    visits
      .filter((stop) => stop.arrivedAt !== null && stop.leg !== null)
      .at(-1) ?? start
  );
}

/** Where and when the drive to the pending stops begins: after the service, if one is under way. */
export function originOf(plan: Plan, now: IsoInstant): Origin {
  const serving = plan.visits.find((stop) => stop.status === 'arrived');
  const freeAt = serving
    ? Date.parse(serving.eta ?? now) + serving.serviceMin * millisecondsInMinute
    : 0;
  return {
    from: lastReached(plan),
    at: new Date(Math.max(Date.parse(now), freeAt)).toISOString(),
  };
}
