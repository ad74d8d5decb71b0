import type { ClockTime, IsoDate, Stop, TimeWindow } from '../model';
import {
  DAY_MS,
  dateOf,
  instantAt,
  instantOfWall,
  localInstant,
  MINUTE_MS,
  minutesFromClock,
  shiftDate,
  type Zone,
  zoneAt,
} from '../zones';

export const HOUR = 3600;
export const DAY = 24 * HOUR;
/** Lateness is judged in whole minutes, so the window's last minute is on time. */
export const GRACE = 59;
/** Day 0 of a daily series is early enough to hold the origin in any zone, overnight too. */
export const DAYS_BEFORE_ORIGIN = 3;

/** Hours that repeat on a local clock, in seconds from an origin. The lists grow as they are read. */
export interface DailyHours {
  opens: number[];
  closes: number[];
  /** The first day that closes at or after `time`. */
  dayAt(time: number): number;
}

/** In seconds from the origin; an empty end is infinite. */
export interface Window {
  open: number;
  close: number;
  daily: DailyHours | null;
}

/** Turns local clock times into seconds from one instant, working out each only once. */
export interface Calendar {
  dailyHours(
    zone: Zone,
    start: ClockTime,
    end: ClockTime,
    endsNextDay: boolean
  ): DailyHours;
  windowOf(stop: TimeWindow, zone: Zone): Window;
}

const ALWAYS_OPEN: Window = { open: -Infinity, close: Infinity, daily: null };

export function hasWindow({ windowStart, windowEnd }: TimeWindow): boolean {
  return windowStart !== null || windowEnd !== null;
}

export function createCalendar(
  originMs: number,
  originZone: Zone,
  routeDate: IsoDate
): Calendar {
  const firstMidnight =
    Date.parse(dateOf(localInstant(originMs, originZone))) -
    DAYS_BEFORE_ORIGIN * DAY_MS;
  const series = new Map<string, DailyHours>();
  const windows = new Map<string, Window>();
  const secondsAt = (ms: number): number => Math.round((ms - originMs) / 1000);

  function createDailyHours(
    zone: Zone,
    startMin: number,
    endMin: number
  ): DailyHours {
    const opens: number[] = [];
    const closes: number[] = [];
    function addDay(): void {
      const midnight = firstMidnight + opens.length * DAY_MS;
      const open = secondsAt(
        instantOfWall(midnight + startMin * MINUTE_MS, zone)
      );
      opens.push(open);
      closes.push(
        Math.max(
          open,
          secondsAt(instantOfWall(midnight + endMin * MINUTE_MS, zone))
        )
      );
    }
    function dayAt(time: number): number {
      while (closes[closes.length - 1] < time) addDay();
      // Starts a day short, because clock changes make days uneven.
      let day = Math.max(0, Math.floor((time - closes[0]) / DAY) - 1);
      while (closes[day] < time) day++;
      return day;
    }
    addDay();
    return { opens, closes, dayAt };
  }

  function dailyHours(
    zone: Zone,
    start: ClockTime,
    end: ClockTime,
    endsNextDay: boolean
  ): DailyHours {
    const key = [zone, start, end, endsNextDay].join();
    const endMin = minutesFromClock(end) + (endsNextDay ? DAY / 60 : 0);
    const hours =
      series.get(key) ??
      createDailyHours(zone, minutesFromClock(start), endMin);
    series.set(key, hours);
    return hours;
  }

  function createWindow(stop: TimeWindow, zone: Zone): Window {
    const { windowStart: start, windowEnd: end } = stop;
    const endsNextDay = end !== null && stop.windowEndsNextDay;
    if (stop.windowDaily) {
      const daily = dailyHours(
        zone,
        start ?? '00:00',
        end ?? '23:59',
        endsNextDay
      );
      const day = daily.dayAt(-GRACE);
      return { open: daily.opens[day], close: daily.closes[day], daily };
    }
    const date = stop.windowDate ?? routeDate;
    const open =
      start === null ? -Infinity : secondsAt(instantAt(date, start, zone));
    const close =
      end === null
        ? Infinity
        : secondsAt(instantAt(shiftDate(date, endsNextDay ? 1 : 0), end, zone));
    // A start that the clocks skip can land after the end.
    return { open: Math.min(open, close), close, daily: null };
  }

  function windowOf(stop: TimeWindow, zone: Zone): Window {
    if (!hasWindow(stop)) return ALWAYS_OPEN;
    const key = [
      zone,
      stop.windowStart,
      stop.windowEnd,
      stop.windowDate,
      stop.windowEndsNextDay,
      stop.windowDaily,
    ].join();
    const window = windows.get(key) ?? createWindow(stop, zone);
    windows.set(key, window);
    return window;
  }

  return { dailyHours, windowOf };
}

/**
 * A stop's window in milliseconds since 1970, with null for an empty end. Of opening hours, it is
 * the one that holds `at`, or else the nearest.
 */
export function windowAround(
  stop: Stop,
  routeDate: IsoDate,
  at: number
): { opensAt: number | null; closesAt: number | null } {
  const zone = zoneAt(stop);
  const window = createCalendar(at, zone, routeDate).windowOf(stop, zone);
  let { open, close } = window;
  if (window.daily) {
    const before = window.daily.dayAt(-GRACE) - 1;
    if (-window.daily.closes[before] < open)
      [open, close] = [window.daily.opens[before], window.daily.closes[before]];
  }
  const instant = (seconds: number): number | null =>
    Number.isFinite(seconds) ? Math.round(at / 1000 + seconds) * 1000 : null;
  return { opensAt: instant(open), closesAt: instant(close) };
}
