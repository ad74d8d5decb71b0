import {
  formatCount,
  hasEstimatedLegs,
  lateVisits,
  type Plan,
  routeTotalsOf,
  type TimedPlan,
  type Units,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import {
  movedFinishOf,
  offersFor,
  type PlanChange,
} from '@route-optimizer/core/planning';
import { MINUTE } from '@route-optimizer/core/time';
import {
  askAboutOpeningHours,
  describeConditions,
  formatClock,
  formatDay,
  formatDistance,
  formatDuration,
  formatEta,
  formatRoadGap,
  type Formats,
  roadNoticesAt,
} from '@route-optimizer/core/wording';
import type { Tone } from '@/shared/ui/tones';

export type AdviceKind =
  | 'late'
  | 'road-gaps'
  | 'closed-roads'
  | 'follow-on'
  | 'leave-later'
  | 'opening-hours'
  | 'rests';

/** Something to know about the plan, with the one tap that deals with it. */
export interface Advice {
  kind: AdviceKind;
  tone: Tone;
  title: string;
  message: string;
  actionLabel: string;
}

export interface Summary {
  title: string;
  subtitle: string;
  punctuality: { label: string; tone: Tone } | null;
  figures: {
    name: 'distance' | 'drive' | 'service' | 'finish';
    label: string;
    value: string;
  }[];
  savings: { text: string; isGain: boolean } | null;
  /** The traffic and weather in the times. */
  conditions: string;
  advice: Advice[];
}

/** Less than these would read as "0.0 km" or "0 min". */
const NOTICEABLE = { km: 0.1, time: MINUTE / 2 };

function describeSavings(plan: TimedPlan, units: Units): Summary['savings'] {
  const { entered } = plan.schedule;
  if (!entered) return null;
  const { km, drive } = routeTotalsOf(plan);
  const saved = { km: entered.km - km, drive: entered.drive - drive };
  const amounts = [
    {
      amount: saved.km,
      least: NOTICEABLE.km,
      text: formatDistance(Math.abs(saved.km), units),
    },
    {
      amount: saved.drive,
      least: NOTICEABLE.time,
      text: formatDuration(Math.abs(saved.drive)),
    },
  ];
  const [less, more] = [1, -1].map((sign) =>
    amounts
      .filter(({ amount, least }) => sign * amount >= least)
      .map(({ text }) => text)
      .join(' and ')
  );
  if (less && !more)
    return { text: `Saves ${less} on the order entered`, isGain: true };
  const difference = [less && `${less} less`, more && `${more} more`]
    .filter(Boolean)
    .join(' but ');
  return {
    text: difference
      ? `${difference} than the order entered`
      : 'The same drive as the order entered',
    isGain: false,
  };
}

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
    tone: 'late',
    title: `${formatCount(late.length, 'stop')} late, by ${late.length === 1 ? '' : 'up to '}${worst}`,
    message:
      hopeless > 0
        ? `${which} would be late even going first. Leave earlier or change the window.`
        : 'Leave earlier, or widen the window.',
    actionLabel: 'Show',
  };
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

function adviceFor(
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
    lateAdvice(plan),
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
  ];
  return advice.filter((item) => !!item);
}

/** `previous` is the part before this one of a split route. */
export function summaryOf(
  plan: TimedPlan,
  vehicle: VehicleProfile,
  formats: Formats,
  previous?: Plan | null
): Summary {
  const { route, visits, schedule } = plan;
  const { units } = formats;
  const totals = routeTotalsOf(plan);
  const about = hasEstimatedLegs(plan) ? 'about ' : '';
  const lateCount = lateVisits(plan).length;
  const onTime = visits.some(({ hours }) => hours.kind !== 'any')
    ? { label: 'All on time', tone: 'done' as const }
    : null;
  return {
    title: route.name,
    subtitle: [
      formatCount(visits.length, 'stop'),
      formatDay(route.date),
      vehicle.name,
    ].join(' · '),
    punctuality:
      lateCount > 0 ? { label: `${lateCount} late`, tone: 'late' } : onTime,
    figures: [
      {
        name: 'distance',
        label: 'Distance',
        value: about + formatDistance(totals.km, units),
      },
      {
        name: 'drive',
        label: 'Driving',
        value: about + formatDuration(totals.drive),
      },
      {
        name: 'service',
        label: 'Service',
        value: formatDuration(totals.service),
      },
      {
        name: 'finish',
        label: 'Finish',
        value: about + formatEta(schedule.finish.eta, route.date, formats),
      },
    ],
    savings: describeSavings(plan, units),
    conditions: describeConditions(schedule).join(' · '),
    advice: [
      ...closedRoadAdvice(plan, formats),
      ...adviceFor(plan, vehicle, formats, previous),
      ...roadGapAdvice(plan, units),
    ],
  };
}

/** What a move costs: `+2.4 km · +6 min driving · 1 more stop late`. */
export function describeChange(
  { km, drive, finish, lateStops }: PlanChange,
  units: Units
): string {
  function sign(amount: number): string {
    return amount > 0 ? '+' : '−';
  }
  const parts = [
    Math.abs(km) >= NOTICEABLE.km &&
      sign(km) + formatDistance(Math.abs(km), units),
    Math.abs(drive) >= NOTICEABLE.time &&
      `${sign(drive)}${formatDuration(Math.abs(drive))} driving`,
    Math.abs(finish - drive) >= MINUTE &&
      (Math.abs(finish) < NOTICEABLE.time
        ? 'same finish'
        : `finish ${formatDuration(Math.abs(finish))} ${finish > 0 ? 'later' : 'sooner'}`),
    lateStops !== 0 &&
      `${formatCount(Math.abs(lateStops), lateStops > 0 ? 'more stop' : 'fewer stop')} late`,
  ];
  return parts.filter(Boolean).join(' · ') || 'No change in distance or time';
}
