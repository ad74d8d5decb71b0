import { formatCount } from './format';
import type { GeocodeStatus, Plan } from './model';
import { stopsOf } from './stops';

type Unresolved = Exclude<GeocodeStatus, 'ok'>;

export interface OptimizeBlocker {
  reason: 'no-start' | 'no-stops' | Unresolved;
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

/** Why Optimize cannot run, or null when it can. */
export function optimizeBlocker(plan: Plan): OptimizeBlocker | null {
  const { start, visits } = plan;
  if (start.geocodeStatus !== 'ok' && start.address.trim() === '')
    return {
      reason: 'no-start',
      stopId: start.id,
      message: 'Enter a start address',
    };
  if (visits.length === 0)
    return {
      reason: 'no-stops',
      stopId: null,
      message: 'Add at least one stop',
    };
  for (const reason of URGENCY) {
    const stops = stopsOf(plan).filter((stop) => stop.geocodeStatus === reason);
    if (stops.length > 0)
      return {
        reason,
        stopId: stops[0].id,
        message: unresolvedMessage(reason, stops.length),
      };
  }
  return null;
}
