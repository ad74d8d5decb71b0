import {
  type Call,
  departureOf,
  destinationOf,
  type Leg,
  type Plan,
  type Rest,
  serviceOf,
  stateOf,
  type Stop,
  stopName,
  type StopStatus,
  type VisitCall,
} from '../model';
import {
  clockOf,
  dateOf,
  type IsoDate,
  type IsoInstant,
  offsetOf,
  timeOf,
} from '../time';
import { badgesOf, type StopBadge } from './badges';
import {
  formatClock,
  formatDay,
  formatDistance,
  formatDuration,
  formatLeg,
  formatLoad,
  type Formats,
} from './format';
import { formatHours } from './hours';

/** A line between two stops: a day that begins, a clock change, a rest or a reload. */
export interface Interlude {
  kind: 'day' | 'clocks' | 'reload' | Rest['kind'];
  text: string;
}

/** A time, planned or real. `text` is `note` and `clock` together. */
export interface TimeText {
  text: string;
  clock: string;
  /** The day when it is not the route's, and "about" after a leg that is not routed yet. */
  note: string;
}

export interface ItineraryRow {
  name: string;
  /** The ETA, or the real time once there is one. */
  time: TimeText;
  /** What is met on the way there. */
  interludes: Interlude[];
  leg: Leg | null;
  /** Null when there is no drive. */
  drive: string | null;
}

export interface StopRow extends ItineraryRow {
  id: string;
  stop: Stop;
  number: number;
  status: StopStatus;
  /** The rest of the address, then the hours, the load, the ID and the tags. */
  detail: string;
  hours: string | null;
  badges: StopBadge[];
  /** Null once the stop is reached, and while its roads are not known. */
  call: VisitCall | null;
  isLate: boolean;
  arrivedAt: IsoInstant | null;
  completedAt: IsoInstant | null;
  onTime: boolean | null;
  failReason: string | null;
}

export interface Itinerary {
  /** The date that times are told against: the route's, or that of its real start. */
  day: IsoDate;
  start: ItineraryRow;
  stops: StopRow[];
  finish: ItineraryRow;
}

/** A shorter part, such as a flat or a house number, does not name a place. */
const STREET_AND_TOWN = /^(.{10,}?),\s*(.*[a-z].*)$/i;
const REST_NAMES = {
  break: 'Break',
  daily: 'Night’s rest',
  weekly: 'Weekly rest',
  ban: 'Road closed, wait',
};

/** `Break 10:30–11:15 · 45 min` */
export function describeRest(
  { kind, startAt, endAt }: Rest,
  formats: Formats
): string {
  const [from, until] = [startAt, endAt].map((at) =>
    formatClock(clockOf(at), formats)
  );
  return `${REST_NAMES[kind]} ${from}–${until} · ${formatDuration(timeOf(endAt) - timeOf(startAt))}`;
}

function timeText(
  at: IsoInstant | null | undefined,
  day: IsoDate,
  isRough: boolean,
  formats: Formats
): TimeText {
  if (!at) return { text: '–', clock: '–', note: '' };
  const clock = formatClock(clockOf(at), formats);
  const note =
    `${isRough ? 'about' : ''} ${dateOf(at) === day ? '' : formatDay(dateOf(at))}`.trim();
  return { text: note ? `${note} ${clock}` : clock, clock, note };
}

/** Words the way to each call in turn. Only a route of several days names them. */
function createNarrator(
  plan: Plan,
  leftAt: IsoInstant,
  formats: Formats
): (
  call: Call & { reload?: Call }
) => Pick<ItineraryRow, 'time' | 'interludes'> {
  let last = leftAt;
  let isRough = false;
  return (call) => {
    const interludes: Interlude[] = [];
    function reach(at: IsoInstant): void {
      const forward =
        at.slice(19) === last.slice(19) ? 0 : offsetOf(at) - offsetOf(last);
      if (forward !== 0)
        interludes.push({
          kind: 'clocks',
          text: `Clocks go ${forward > 0 ? 'forward' : 'back'} ${formatDuration(Math.abs(forward))}`,
        });
      if (dateOf(at) !== dateOf(last))
        interludes.push({ kind: 'day', text: formatDay(dateOf(at)) });
      last = at;
    }
    function drive({ leg, eta }: Call): TimeText {
      isRough ||= leg.estimated;
      for (const rest of leg.rests) {
        reach(rest.startAt);
        interludes.push({ kind: rest.kind, text: describeRest(rest, formats) });
      }
      reach(eta);
      return timeText(eta, dateOf(leftAt), isRough, formats);
    }
    if (call.reload) {
      const parts = [
        `Reload ${drive(call.reload).clock}`,
        formatLoad(call.reload.aboard, formats.units),
        `${formatDistance(call.reload.leg.km, formats.units)} back to ${stopName(plan.start)}`,
      ];
      interludes.push({
        kind: 'reload',
        text: parts.filter(Boolean).join(' · '),
      });
    }
    return { time: drive(call), interludes };
  };
}

/** The rows of a route in any state, which the list, the run view, the printout, the CSV and the command all lay out. */
export function itineraryOf(plan: Plan, formats: Formats): Itinerary {
  const { route, start, visits, schedule, record } = plan;
  const leftAt = record?.startedAt ?? departureOf(plan);
  const day = dateOf(leftAt);
  const narrate = createNarrator(plan, leftAt, formats);
  const happened = (
    at?: IsoInstant | null
  ): Pick<ItineraryRow, 'time' | 'interludes'> => ({
    time: timeText(at, day, false, formats),
    interludes: [],
  });

  function rowOf(stop: Stop, index: number): StopRow {
    const state = stateOf(plan, stop.id);
    const call = schedule?.calls[stop.id] ?? null;
    const arrival = state.status === 'pending' ? null : state.arrival;
    const completedAt = 'completedAt' in state ? state.completedAt : null;
    const { time, interludes } = call
      ? narrate(call)
      : happened(completedAt ?? arrival?.at);
    const leg = (call ?? arrival)?.leg ?? null;
    const hours = formatHours(stop.hours, formats);
    // Without a label the street is the name, and the town moves to the second line.
    const [, street = stop.address, town] =
      STREET_AND_TOWN.exec(stop.address) ?? [];
    const facts = [
      stop.label && stop.address,
      hours,
      formatLoad(stop.load, formats.units),
      stop.shipment && `Shipment ${stop.shipment}`,
      !stop.label && town,
      stop.externalId,
      ...stop.tags,
    ];
    return {
      id: stop.id,
      stop,
      number: record?.numbers[stop.id] ?? index + 1,
      status: state.status,
      name: stop.label || street,
      detail:
        facts.filter(Boolean).join(' · ') ||
        `${formatDuration(serviceOf(stop))} at the stop`,
      hours,
      badges: badgesOf(stop, state, schedule, formats),
      time,
      interludes,
      leg,
      drive: formatLeg(leg, formats.units),
      call,
      isLate: Boolean((call ?? arrival)?.lateBy),
      arrivedAt: arrival?.at ?? null,
      completedAt,
      onTime: 'onTime' in state ? state.onTime : null,
      failReason: state.status === 'failed' ? state.reason : null,
    };
  }

  const stops = visits.map(rowOf);
  const destination = destinationOf(plan);
  const finalLeg =
    (destination && schedule?.finish.leg) ??
    record?.completion?.finalLeg ??
    null;
  const finish = {
    name: destination
      ? `${route.returnToStart ? 'Back at' : 'End at'} ${stopName(destination)}`
      : 'Finish at the last stop',
    // The drive home comes after the last tap, so its end is never a recorded time.
    ...(schedule
      ? narrate(schedule.finish)
      : {
          time: timeText(
            record?.completion?.finishAt,
            day,
            finalLeg !== null,
            formats
          ),
          interludes: (finalLeg?.rests ?? []).map((rest) => ({
            kind: rest.kind,
            text: describeRest(rest, formats),
          })),
        }),
    leg: finalLeg,
    drive: formatLeg(finalLeg, formats.units),
  };
  const takesDays = [...stops, finish].some(({ interludes }) =>
    interludes.some(({ kind }) => kind === 'day')
  );
  return {
    day,
    start: {
      name: `Leave ${stopName(start)}`,
      time: happened(leftAt).time,
      interludes: takesDays ? [{ kind: 'day', text: formatDay(day) }] : [],
      leg: null,
      drive: null,
    },
    stops,
    finish,
  };
}
