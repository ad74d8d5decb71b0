import { formatDuration, type Stop } from '@route-optimizer/core/planning';
import type { Tone } from '@/shared/ui/tones';

export interface Outcome {
  label: string;
  tone: Tone;
}

const STATUSES: Record<Exclude<Stop['status'], 'pending'>, Outcome> = {
  arrived: { label: 'Arrived', tone: 'info' },
  delivered: { label: 'Delivered', tone: 'done' },
  failed: { label: 'Failed', tone: 'danger' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};

/** What became of a stop, and whether it missed its window. */
export function outcomesOf(stop: Stop): Outcome[] {
  const status = stop.status === 'pending' ? [] : [STATUSES[stop.status]];
  if (stop.late)
    return [
      ...status,
      { label: `${formatDuration(stop.lateMin)} late`, tone: 'late' },
    ];
  return stop.onTime === false
    ? [...status, { label: 'Before its window', tone: 'late' }]
    : status;
}
