import {
  type GeocodeStatus,
  type RoadProblem,
  roadProblemOf,
  type Stop,
} from '@route-optimizer/core/model';
import { formatHours, type Formats } from '@route-optimizer/core/wording';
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

export function problemBadge(stop: Stop): StopBadge | null {
  const problem = roadProblemOf(stop);
  if (problem) return { label: ROAD_PROBLEMS[problem.reason], tone: 'danger' };
  return stop.address === '' ? null : UNRESOLVED[stop.location.status];
}

/** Whether the stop waits for the user, and not just for the server. */
export function needsReview(stop: Stop): boolean {
  return (problemBadge(stop)?.tone ?? 'neutral') !== 'neutral';
}

/** What binds the optimizer at this stop, in one line. */
export function describeTerms(stop: Stop, formats: Formats): string {
  return [
    formatHours(stop.hours, formats),
    stop.priority === 'high' && 'High priority',
    stop.priority === 'low' && 'Low priority',
    stop.placement !== 'any' && `Goes ${stop.placement}`,
    stop.serviceMin > 0 && `${stop.serviceMin} min`,
    stop.externalId,
    ...stop.tags,
  ]
    .filter(Boolean)
    .join(' · ');
}
