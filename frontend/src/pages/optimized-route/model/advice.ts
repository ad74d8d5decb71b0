import {
  formatCount,
  lateVisits,
  type Plan,
  type TimedPlan,
  type Units,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import { movedFinishOf, offersFor } from '@route-optimizer/core/planning';
import {
  askAboutOpeningHours,
  formatClock,
  formatDuration,
  formatEta,
  formatRoadGap,
  type Formats,
  roadNoticesAt,
} from '@route-optimizer/core/wording';
import type { Tone } from '@/shared/ui/tones';

export type Offer = 'follow-on' | 'leave-later' | 'opening-hours' | 'rests';

/** Something to know about the plan, with the one tap that deals with it or shows its stops. */
export type Advice = {
  tone: Tone;
  title: string;
  message: string;
  actionLabel: string;
} & (
  | { kind: Offer }
  | {
      kind: 'late' | 'at-risk' | 'road-gaps' | 'closed-roads';
      stopIds: string[];
    }
);

function lateAdvice(plan: TimedPlan): Advice | null {
  const { calls, outOfReachIds } = plan.schedule;
  const late = lateVisits(plan);
  if (late.length === 0) return null;
  const worst = formatDuration(
    Math.max(...late.map(({ id }) => calls[id]?.lateBy ?? 0))
  );
  const hopeless = outOfReachIds.length;
  const which =
    late.length === 1
      ? 'It'
      : hopeless === late.length
        ? 'They'
        : `${hopeless} of them`;
  return {
    kind: 'late',
    stopIds: late.map(({ id }) => id),
    tone: 'late',
    title: `${formatCount(late.length, 'stop')} late, by ${late.length === 1 ? '' : 'up to '}${worst}`,
    message:
      hopeless > 0
        ? `${which} would be late even going first. Leave earlier or change the window.`
        : plan.route.fleetId
          ? 'Leave earlier, or move stops to another vehicle.'
          : 'Leave earlier, or widen the window.',
    actionLabel: 'Show',
  };
}

function riskAdvice({ visits, schedule }: TimedPlan): Advice | false {
  const tight = visits.filter(({ id }) => schedule.calls[id]?.isAtRisk);
  return (
    tight.length > 0 && {
      kind: 'at-risk',
      stopIds: tight.map(({ id }) => id),
      tone: 'info',
      title: `${formatCount(tight.length, 'stop')} could be late`,
      message: 'If the driving takes 15% longer.',
      actionLabel: 'Show',
    }
  );
}

function subjectOf({ start, end }: Plan, stopId: string): string {
  if (stopId === start.id) return 'The start';
  return stopId === end?.id ? 'The end' : '1 stop';
}

function closedRoadAdvice(plan: TimedPlan, formats: Formats): Advice[] {
  const closed = plan.schedule.closedRoads;
  if (closed.length === 0) return [];
  const firstId = closed[0].stopId;
  const [notice] = roadNoticesAt(
    firstId,
    plan.schedule,
    plan.route.date,
    formats
  );
  return [
    {
      kind: 'closed-roads',
      stopIds: closed.map(({ stopId }) => stopId),
      tone: 'late',
      title:
        closed.length === 1
          ? `${subjectOf(plan, firstId)} is behind a closed road`
          : `${closed.length} stops are behind closed roads`,
      message: `${closed.length === 1 ? notice : 'They are closed when you are due'}. Leave at another time, or move the window into the open hours.`,
      actionLabel: 'Show',
    },
  ];
}

function roadGapAdvice(plan: TimedPlan, units: Units): Advice[] {
  const gaps = plan.schedule.roadGaps;
  if (gaps.length === 0) return [];
  const [{ stopId: farthestId, metres }] = gaps;
  const gap = formatRoadGap(metres, units);
  return [
    {
      kind: 'road-gaps',
      stopIds: gaps.map(({ stopId }) => stopId),
      tone: 'late',
      title:
        gaps.length === 1
          ? `${subjectOf(plan, farthestId)} is ${gap} from the road`
          : `${gaps.length} stops are up to ${gap} from the road`,
      message:
        'The map has no usable road that comes closer, so the times allow for going the rest slowly or on foot. Edit a stop to move its pin.',
      actionLabel: 'Show',
    },
  ];
}

export function adviceFor(
  plan: TimedPlan,
  vehicle: VehicleProfile,
  formats: Formats,
  previous?: Plan | null
): Advice[] {
  const offers = offersFor(plan, vehicle);
  const { laterDepartTime } = plan.schedule;
  const later = laterDepartTime && formatClock(laterDepartTime, formats);
  const movedFinish = previous && movedFinishOf(previous, plan);
  // Causes come before the lateness that they bring.
  const advice: (Advice | null | false)[] = [
    ...closedRoadAdvice(plan, formats),
    !!movedFinish && {
      kind: 'follow-on',
      tone: 'late',
      title: `The part before now ends ${formatEta(movedFinish, '', formats)}`,
      message: 'Leave then, and carry on from its driving hours?',
      actionLabel: 'Leave then',
    },
    offers.openingHours && {
      kind: 'opening-hours',
      tone: 'info',
      title: 'This route runs past its first day',
      message: askAboutOpeningHours(plan),
      actionLabel: 'Repeat daily',
    },
    lateAdvice(plan) ?? riskAdvice(plan),
    offers.rests && {
      kind: 'rests',
      tone: 'info',
      title: 'Over 12 hours with no rest',
      message: 'Set the driver’s hours to plan breaks and nights.',
      actionLabel: 'Add rests',
    },
    !!later && {
      kind: 'leave-later',
      tone: 'info',
      title: `You could leave at ${later}`,
      message: 'Less waiting, and nothing becomes late.',
      actionLabel: `Leave at ${later}`,
    },
    ...roadGapAdvice(plan, formats.units),
  ];
  return advice.filter((item) => !!item);
}
