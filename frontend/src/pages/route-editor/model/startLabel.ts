import {
  departureOf,
  type Plan,
  pointOf,
  zoneOf,
} from '@route-optimizer/core/model';
import { MINUTE, offsetAt } from '@route-optimizer/core/time';
import { formatDuration } from '@route-optimizer/core/wording';

/** Departure is by the start's clock, so a start in another time zone says so. */
export function startLabel(plan: Plan): string {
  const departure = new Date(departureOf(plan));
  const ahead = pointOf(plan.start)
    ? offsetAt(departure.getTime() / 1000, zoneOf(plan)) +
      departure.getTimezoneOffset() * MINUTE
    : 0;
  if (ahead === 0) return 'Start address';
  const side = ahead < 0 ? 'behind' : 'ahead of';
  return `Start address · ${formatDuration(Math.abs(ahead))} ${side} your clock`;
}
