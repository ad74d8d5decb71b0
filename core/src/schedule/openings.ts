import {
  type Departure,
  type Hours,
  openingDateOf,
  type RouteRequest,
  type Stop,
  type TimeWindow,
  type WeeklyWindow,
  zoneOf,
} from '../model';
import {
  dateOf,
  DAY,
  instantIn,
  type IsoDate,
  offsetAt,
  type Seconds,
  shiftDate,
  timeAt,
  utcDateAt,
  weekdayOf,
  type Zone,
} from '../time';

/** Lateness is judged in whole minutes, so the window's last minute is on time. */
export const GRACE: Seconds = 59;
/** A weekly series begins early enough to hold the origin in any zone, and a window of several days. */
export const DAYS_BEFORE_ORIGIN = 8;

/** When a place is open, in order, counted from an origin. An empty end is infinite. */
export interface Openings {
  /** Those of weekly hours grow as `nextAt` reads them. */
  opens: Seconds[];
  closes: Seconds[];
  /** The first that closes at or after `time`, or else the last. */
  nextAt: (time: Seconds) => number;
}

/** Turns hours on a local clock into openings, less the spans in which the place is `shut`. */
export type Calendar = (
  hours: Hours,
  zone: Zone,
  shut?: readonly Span[]
) => Openings;

export type Span = [from: Seconds, until: Seconds];

function spanOf(
  { start, end, endsAfterDays }: TimeWindow,
  date: IsoDate,
  zone: Zone
): Span {
  const close =
    end === null ? Infinity : timeAt(shiftDate(date, endsAfterDays), end, zone);
  // A start that the clocks skip can land after the end.
  return [
    start === null ? -Infinity : Math.min(timeAt(date, start, zone), close),
    close,
  ];
}

// A long route asks for months of these, each time that it is timed, and a zone's clock is slow to read.
const spansByWindows = new WeakMap<WeeklyWindow[], Map<string, Span[]>>();

/** `day` counts from 1970. */
function spansOnDay(windows: WeeklyWindow[], day: number, zone: Zone): Span[] {
  const known = spansByWindows.get(windows) ?? new Map<string, Span[]>();
  const date = utcDateAt(day * DAY);
  const spans =
    known.get(zone + date) ??
    windows
      .filter(({ weekdays }) => weekdays.includes(weekdayOf(date)))
      .map(({ start, end, endsAfterDays }) =>
        spanOf(
          {
            start: start ?? '00:00',
            end: end ?? '23:59',
            endsAfterDays: end ? endsAfterDays : 0,
          },
          date,
          zone
        )
      );
  spansByWindows.set(windows, known.set(zone + date, spans));
  return spans;
}

function without(spans: Span[], shut: readonly Span[]): Span[] {
  return shut.reduce(
    (left, [from, until]) =>
      left.flatMap(([open, close]) =>
        (
          [
            [open, Math.min(close, from)],
            [Math.max(open, until), close],
          ] as Span[]
        ).filter(([start, end]) => start <= end)
      ),
    spans
  );
}

/** Each different set of hours is worked out once. */
export function createCalendar(
  origin: Seconds,
  originZone: Zone,
  departure: Departure
): Calendar {
  const firstDay =
    Math.floor((origin + offsetAt(origin, originZone)) / DAY) -
    DAYS_BEFORE_ORIGIN;
  const known = new Map<string, Openings>();

  function create(hours: Hours, zone: Zone, shut: readonly Span[]): Openings {
    const opens: Seconds[] = [];
    const closes: Seconds[] = [];
    let day = firstDay;

    function add(spans: Span[]): void {
      for (const [open, close] of spans.sort((a, b) => a[0] - b[0] || 0)) {
        const last = closes.length - 1;
        if (open - origin < closes[last])
          closes[last] = Math.max(closes[last], close - origin);
        else {
          opens.push(open - origin);
          closes.push(close - origin);
        }
      }
    }

    function nextAt(time: Seconds): number {
      if (hours.kind === 'weekly')
        while (!(closes[closes.length - 1] >= time))
          add(without(spansOnDay(hours.windows, day++, zone), shut));
      let low = 0;
      let high = closes.length - 1;
      while (low < high) {
        const middle = (low + high) >> 1;
        if (closes[middle] < time) low = middle + 1;
        else high = middle;
      }
      return low;
    }

    if (hours.kind === 'weekly') nextAt(0);
    else {
      const spans: Span[] =
        hours.kind === 'any'
          ? [[-Infinity, Infinity]]
          : hours.windows.map((window) =>
              spanOf(
                window,
                hours.date ?? openingDateOf(window, departure),
                zone
              )
            );
      const reachable = without(spans, shut).filter(
        ([, close]) => shut.length === 0 || close >= origin
      );
      // A window that a ban covers whole is kept, and the stop is marked instead.
      add(reachable.length > 0 ? reachable : spans);
    }
    return { opens, closes, nextAt };
  }

  return (hours, zone, shut = []) => {
    const key =
      hours.kind === 'any' && shut.length === 0
        ? ''
        : JSON.stringify([zone, hours, shut]);
    const openings = known.get(key) ?? create(hours, zone, shut);
    known.set(key, openings);
    return openings;
  };
}

/**
 * The window by which an arrival at `time` is judged: the first that has not closed, or else the
 * last. Of weekly hours it is the one just missed, when that is nearer than the next.
 */
export function windowAround(
  request: RouteRequest,
  stop: Stop,
  time: Seconds
): { opensAt: Seconds; closesAt: Seconds } {
  const zone = zoneOf(request, stop);
  const { opens, closes, nextAt } = createCalendar(
    time,
    zone,
    request.route
  )(stop.hours, zone);
  const next = nextAt(-GRACE);
  const reopensThatDay =
    dateOf(instantIn(time + Math.max(0, opens[next]), zone)) ===
    dateOf(instantIn(time, zone));
  const isMissed =
    stop.hours.kind === 'weekly' &&
    !reopensThatDay &&
    -closes[next - 1] < opens[next];
  const opening = isMissed ? next - 1 : next;
  return { opensAt: time + opens[opening], closesAt: time + closes[opening] };
}
