import {
  askAboutOpeningHours,
  describeConditions,
  formatCount,
  formatDay,
  formatDistance,
  formatDuration,
  formatEta,
  formatRoadGap,
  hasEstimatedLegs,
  hasWindow,
  movedFinishOf,
  offersFor,
  savingsOf,
  type ClosedRoads,
  type Plan,
  type PlanChange,
  type RoadGaps,
  type Units,
  type VehicleProfile,
} from '@route-optimizer/core/planning';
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
const NOTICEABLE = { km: 0.1, minutes: 0.5 };

function describeSavings(plan: Plan, units: Units): Summary['savings'] {
  const saved = savingsOf(plan);
  if (!saved) return null;
  const amounts = [
    {
      amount: saved.km,
      least: NOTICEABLE.km,
      text: formatDistance(Math.abs(saved.km), units),
    },
    {
      amount: saved.driveMin,
      least: NOTICEABLE.minutes,
      text: formatDuration(Math.abs(saved.driveMin)),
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

function lateAdvice({ route, visits }: Plan): Advice | null {
  const late = visits.filter((stop) => stop.late);
  if (late.length === 0) return null;
  const worst = formatDuration(Math.max(...late.map((stop) => stop.lateMin)));
  const hopeless = route.report?.outOfReachIds.length ?? 0;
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

function closedRoadAdvice(plan: Plan, closed: ClosedRoads): Advice[] {
  if (closed.size === 0) return [];
  const [[firstId, notice]] = closed;
  return [
    {
      kind: 'closed-roads',
      tone: 'late',
      title:
        closed.size === 1
          ? `${subjectOf(plan, firstId)} is behind a closed road`
          : `${closed.size} stops are behind closed roads`,
      message: `${closed.size === 1 ? notice : 'They are closed when you are due'}. Leave at another time, or set a window for the open hours.`,
      actionLabel: 'Show',
    },
  ];
}

function roadGapAdvice(plan: Plan, gaps: RoadGaps, units: Units): Advice[] {
  if (gaps.size === 0) return [];
  const [[farthestId, metres]] = gaps;
  const gap = formatRoadGap(metres, units);
  return [
    {
      kind: 'road-gaps',
      tone: 'late',
      title:
        gaps.size === 1
          ? `${subjectOf(plan, farthestId)} is ${gap} from the road`
          : `${gaps.size} stops are up to ${gap} from the road`,
      message:
        'The map has no usable road that comes closer, so the times leave that stretch out. Edit a stop to move its pin or allow more time.',
      actionLabel: 'Show',
    },
  ];
}

function adviceFor(
  plan: Plan,
  vehicle: VehicleProfile,
  previous?: Plan | null
): Advice[] {
  const offers = offersFor(plan, vehicle);
  const later = plan.route.report?.laterDepartTime;
  const movedFinish = previous && movedFinishOf(previous, plan);
  // Causes come before the lateness that they bring.
  const advice: (Advice | null | false)[] = [
    !!movedFinish && {
      kind: 'follow-on',
      tone: 'late',
      title: `The part before now ends ${formatEta(movedFinish, '')}`,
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
  plan: Plan,
  vehicle: VehicleProfile,
  units: Units,
  previous?: Plan | null,
  gaps: RoadGaps = new Map(),
  closed: ClosedRoads = new Map()
): Summary {
  const { route, visits } = plan;
  const about = hasEstimatedLegs(plan) ? 'about ' : '';
  const lateCount = visits.filter((stop) => stop.late).length;
  const onTime = visits.some(hasWindow)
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
        value: about + formatDistance(route.totalKm, units),
      },
      {
        name: 'drive',
        label: 'Driving',
        value: about + formatDuration(route.driveMin),
      },
      {
        name: 'service',
        label: 'Service',
        value: formatDuration(route.serviceMin),
      },
      {
        name: 'finish',
        label: 'Finish',
        value: route.finishAt
          ? about + formatEta(route.finishAt, route.date)
          : '–',
      },
    ],
    savings: describeSavings(plan, units),
    conditions: route.report
      ? describeConditions(route.report).join(' · ')
      : '',
    advice: [
      ...closedRoadAdvice(plan, closed),
      ...adviceFor(plan, vehicle, previous),
      ...roadGapAdvice(plan, gaps, units),
    ],
  };
}

/** What a move costs: `+2.4 km · +6 min driving · 1 more stop late`. */
export function describeChange(
  { km, driveMin, finishMin, lateStops }: PlanChange,
  units: Units
): string {
  function sign(amount: number): string {
    return amount > 0 ? '+' : '−';
  }
  const parts = [
    Math.abs(km) >= NOTICEABLE.km &&
      sign(km) + formatDistance(Math.abs(km), units),
    Math.abs(driveMin) >= NOTICEABLE.minutes &&
      `${sign(driveMin)}${formatDuration(Math.abs(driveMin))} driving`,
    Math.abs(finishMin - driveMin) >= 1 &&
      (Math.abs(finishMin) < NOTICEABLE.minutes
        ? 'same finish'
        : `finish ${formatDuration(Math.abs(finishMin))} ${finishMin > 0 ? 'later' : 'sooner'}`),
    lateStops !== 0 &&
      `${formatCount(Math.abs(lateStops), lateStops > 0 ? 'more stop' : 'fewer stop')} late`,
  ];
  return parts.filter(Boolean).join(' · ') || 'No change in distance or time';
}
