import type { Attempt, Schedule, Stop, VisitState } from '../model';
import { dateOf, type IsoDate, MINUTE } from '../time';
import {
  formatDuration,
  formatEta,
  formatRoadGap,
  type Formats,
} from './format';

/** A short fact about a stop. A view picks the topics that it has room for. */
export interface StopBadge {
  topic: 'status' | 'timing' | 'road' | 'wait' | 'request';
  label: string;
  tone: 'neutral' | 'info' | 'done' | 'late' | 'danger';
}

const STATUSES: Record<Attempt['status'], [string, StopBadge['tone']]> = {
  arrived: ['Arrived', 'info'],
  delivered: ['Delivered', 'done'],
  failed: ['Failed', 'danger'],
  skipped: ['Skipped', 'neutral'],
};

/** `Road closed until 06:00` and `260 m from the road`, for a stop that is due on `day`. */
export function roadNoticesAt(
  stopId: string,
  schedule: Schedule | null,
  day: IsoDate,
  formats: Formats
): string[] {
  const isHere = (notice: { stopId: string }): boolean =>
    notice.stopId === stopId;
  return [
    ...(schedule?.closedRoads ?? [])
      .filter(isHere)
      .map(({ until }) =>
        until
          ? `Road closed until ${formatEta(until, day, formats)}`
          : 'Road closed'
      ),
    ...(schedule?.roadGaps ?? [])
      .filter(isHere)
      .map(
        ({ metres }) => `${formatRoadGap(metres, formats.units)} from the road`
      ),
  ];
}

export function badgesOf(
  stop: Stop,
  state: VisitState,
  schedule: Schedule | null,
  formats: Formats
): StopBadge[] {
  const badges: StopBadge[] = [];
  function add(
    topic: StopBadge['topic'],
    label: string,
    tone: StopBadge['tone']
  ): void {
    badges.push({ topic, label, tone });
  }
  const call =
    state.status === 'pending' ? schedule?.calls[stop.id] : undefined;
  const isCollection = stop.task === 'collection';
  if (state.status === 'delivered' && isCollection)
    add('status', 'Collected', 'done');
  else if (state.status !== 'pending') add('status', ...STATUSES[state.status]);

  const lateBy = (state.status === 'pending' ? call : state.arrival)?.lateBy;
  if (lateBy)
    add(
      'timing',
      `${formatDuration(lateBy)} late${schedule?.outOfReachIds.includes(stop.id) ? ', even if first' : ''}`,
      'late'
    );
  else if ('onTime' in state && state.onTime === false)
    add('timing', 'Before its window', 'late');
  else if (call?.isAtRisk) add('timing', 'Could be late', 'late');

  if (call)
    for (const notice of roadNoticesAt(
      stop.id,
      schedule,
      dateOf(call.eta),
      formats
    ))
      add('road', notice, 'late');
  if (call && call.wait >= MINUTE / 2)
    add('wait', `Wait ${formatDuration(call.wait)}`, 'info');
  if (isCollection && state.status !== 'delivered')
    add('request', 'Collect', 'info');
  if (stop.placement !== 'any')
    add('request', `Go ${stop.placement}`, 'neutral');
  if (stop.priority === 'high') add('request', 'High priority', 'danger');
  return badges;
}
