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
import { type PlanChange } from '@route-optimizer/core/planning';
import { MINUTE } from '@route-optimizer/core/time';
import {
  describeConditions,
  describeLoads,
  formatDay,
  formatDistance,
  formatDuration,
  formatEta,
  type Formats,
} from '@route-optimizer/core/wording';
import type { Tone } from '@/shared/ui/tones';
import { type Advice, adviceFor } from './advice';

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
  loads: string[];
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
    loads: describeLoads(schedule, units),
    savings: describeSavings(plan, units),
    conditions: describeConditions(schedule).join(' · '),
    advice: adviceFor(plan, vehicle, formats, previous),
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
