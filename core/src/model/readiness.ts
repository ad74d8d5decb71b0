import type { GeocodeStatus } from './location';
import type { Plan } from './plan';
import { stateOf } from './record';
import { stopsOf } from './route';
import { shipmentsOf } from './shipments';
import { type Stop, stopName } from './stops';
import { formatCount } from './units';

type Unresolved = Exclude<GeocodeStatus, 'ok'>;

export interface OptimizeBlocker {
  reason: 'no-start' | 'no-stops' | 'unmatched' | Unresolved;
  /** The first stop to fix. */
  stopId: string | null;
  message: string;
}

/** What needs the user comes before what only needs time. */
const URGENCY: Unresolved[] = ['failed', 'ambiguous', 'pending'];

function unresolvedMessage(status: Unresolved, count: number): string {
  const one = count === 1;
  const addresses = formatCount(count, 'address', 'addresses');
  if (status === 'failed')
    return `${addresses} ${one ? 'was' : 'were'} not found`;
  if (status === 'ambiguous')
    return `${addresses} ${one ? 'needs' : 'need'} a pick`;
  return `${addresses} ${one ? 'is' : 'are'} not located yet`;
}

function unmatchedMessage([first, ...others]: Stop[]): string {
  const shipment = `Shipment ${first.shipment} (${stopName(first)})`;
  if (others.length > 0)
    return `${shipment} has ${others.length + 1} stops, and needs one collection and one delivery`;
  return `${shipment} has no ${first.task === 'delivery' ? 'collection' : 'delivery'}`;
}

/** Why Optimize cannot run, or null when it can. Stops already handled hold nothing up. */
export function optimizeBlocker(plan: Plan): OptimizeBlocker | null {
  const { route, start, visits, end } = plan;
  if (start.location.status !== 'ok' && start.address.trim() === '')
    return {
      reason: 'no-start',
      stopId: start.id,
      message: 'Enter a start address',
    };
  // The last part of a split route may only drive home.
  if (visits.length === 0 && !(route.follows && end))
    return {
      reason: 'no-stops',
      stopId: null,
      message: 'Add at least one stop',
    };
  const isPending = ({ id }: Stop): boolean =>
    stateOf(plan, id).status === 'pending';
  for (const reason of URGENCY) {
    const stops = stopsOf(plan).filter(
      (stop) => stop.location.status === reason && isPending(stop)
    );
    if (stops.length > 0)
      return {
        reason,
        stopId: stops[0].id,
        message: unresolvedMessage(reason, stops.length),
      };
  }
  const unmatched = shipmentsOf(visits).unmatched.find((stops) =>
    stops.some(isPending)
  );
  return unmatched
    ? {
        reason: 'unmatched',
        stopId: unmatched.filter(isPending)[0].id,
        message: unmatchedMessage(unmatched),
      }
    : null;
}
