import { isSamePoint } from '@route-optimizer/core/geo';
import {
  numberOf,
  type Plan,
  pointOf,
  stateOf,
  type Stop,
  stopName,
  stopsOf,
} from '@route-optimizer/core/model';
import type { MapPin, PinKind } from '@/shared/map';

const STATUS_KINDS = {
  pending: 'upcoming',
  arrived: 'upcoming',
  delivered: 'done',
  failed: 'missed',
  skipped: 'missed',
} as const;

function kindOf(stop: Stop, plan: Plan, currentId: string | null): PinKind {
  if (stop.kind !== 'visit') return stop.kind;
  if (stop.id === currentId) return 'current';
  if (plan.record) return STATUS_KINDS[stateOf(plan, stop.id).status];
  return plan.schedule?.calls[stop.id]?.lateBy ? 'late' : 'stop';
}

/** A pin for each located stop, with the same number as its row. Once the route has started they show its progress. */
export function planPins(
  plan: Plan,
  currentId: string | null = null
): MapPin[] {
  const last = plan.visits.map(pointOf).at(-1);
  return stopsOf(plan).flatMap((stop) => {
    const point = pointOf(stop);
    const hidesLastStop =
      stop.kind === 'end' && point && last && isSamePoint(point, last);
    if (!point || hidesLastStop) return [];
    const label = stop.kind === 'visit' ? String(numberOf(plan, stop.id)) : '';
    const role = { start: 'Start', end: 'End', visit: `Stop ${label}` }[
      stop.kind
    ];
    return {
      ...point,
      id: stop.id,
      kind: kindOf(stop, plan, currentId),
      label,
      title: `${role}, ${stopName(stop)}`,
    };
  });
}
