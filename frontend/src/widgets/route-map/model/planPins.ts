import {
  pointOf,
  stopName,
  stopsOf,
  type Plan,
  type Stop,
} from '@route-optimizer/core/planning';
import type { MapPin, PinKind } from '@/shared/map';

const STATUS_KINDS = {
  pending: 'upcoming',
  arrived: 'upcoming',
  delivered: 'done',
  failed: 'missed',
  skipped: 'missed',
} as const;

function kindOf(
  stop: Stop,
  isDriven: boolean,
  currentId: string | null
): PinKind {
  if (stop.kind !== 'visit') return stop.kind;
  if (stop.id === currentId) return 'current';
  if (isDriven) return STATUS_KINDS[stop.status];
  return stop.late ? 'late' : 'stop';
}

/** A pin for each located stop, with the same number as its row. Once the route has started they show its progress. */
export function planPins(
  plan: Plan,
  currentId: string | null = null
): MapPin[] {
  const isDriven = plan.route.startedAt !== null;
  const last = plan.visits.at(-1);
  return stopsOf(plan).flatMap((stop) => {
    const point = pointOf(stop);
    const hidesLastStop =
      stop.kind === 'end' && stop.lat === last?.lat && stop.lon === last.lon;
    if (!point || hidesLastStop) return [];
    const label = String(stop.sequence ?? '');
    const role = { start: 'Start', end: 'End', visit: `Stop ${label}` }[
      stop.kind
    ];
    return {
      ...point,
      id: stop.id,
      kind: kindOf(stop, isDriven, currentId),
      label,
      title: `${role}, ${stopName(stop)}`,
    };
  });
}
