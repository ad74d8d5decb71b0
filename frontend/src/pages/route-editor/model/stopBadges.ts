import {
  type GeocodeStatus,
  type RoadProblem,
  roadProblemOf,
  type Stop,
} from '@route-optimizer/core/model';
import {
  formatHours,
  formatLoad,
  type Formats,
} from '@route-optimizer/core/wording';
import { locationNote } from '@/features/geocode-stops';
import type { Tone } from '@/shared/ui/tones';

export interface StopBadge {
  label: string;
  tone: Tone;
}

const UNRESOLVED: Record<GeocodeStatus, StopBadge | null> = {
  ok: null,
  pending: { label: 'Not located yet', tone: 'neutral' },
  ambiguous: { label: 'Pick a match', tone: 'late' },
  failed: { label: 'Not found', tone: 'danger' },
};

const ROAD_PROBLEMS: Record<RoadProblem['reason'], string> = {
  off_map: 'Outside the map',
  far_from_road: 'Far from any road',
  no_road: 'No road leads here',
  cut_off: 'No road for this vehicle',
  toll_only: 'Toll road only',
};

function problemBadge(stop: Stop): StopBadge | null {
  const problem = roadProblemOf(stop);
  if (problem) return { label: ROAD_PROBLEMS[problem.reason], tone: 'danger' };
  return stop.address === '' ? null : UNRESOLVED[stop.location.status];
}

/** The stop's problem, or else what its address was taken to mean. */
export function locationBadge(stop: Stop): StopBadge | null {
  const note = locationNote(stop.location);
  return problemBadge(stop) ?? (note ? { label: note, tone: 'info' } : null);
}

/** Whether the stop waits for the user, and not just for the server. */
export function needsReview(stop: Stop): boolean {
  return (problemBadge(stop)?.tone ?? 'neutral') !== 'neutral';
}

/** What binds the optimizer at this stop, in one line. The ID is here unless it stands beside a label. */
export function describeTerms(stop: Stop, formats: Formats): string {
  return [
    stop.task === 'collection' && 'Collect',
    formatHours(stop.hours, formats),
    stop.priority === 'high' && 'High priority',
    stop.priority === 'low' && 'Low priority',
    stop.placement !== 'any' && `Goes ${stop.placement}`,
    !stop.label && stop.externalId,
    formatLoad(stop.load, formats.units),
    stop.shipment && `Shipment ${stop.shipment}`,
    stop.serviceMin > 0 && `${stop.serviceMin} min`,
    ...stop.tags,
  ]
    .filter(Boolean)
    .join(' · ');
}
