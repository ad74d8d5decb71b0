import {
  type ClockTime,
  daysBetween,
  minutesFromClock,
  type TimeWindow,
} from '../planning';
import type { Warn } from './candidate';
import {
  meansAnyTime,
  parseMoment,
  parseRange,
  type DateOrder,
  type Moment,
  type MomentRange,
} from './times';

export type ImportedWindow = Omit<TimeWindow, 'windowDaily'>;

export interface WindowCells {
  start: string;
  end: string;
  /** Both ends in one cell. */
  range: string;
}

const NO_WINDOW: ImportedWindow = {
  windowStart: null,
  windowEnd: null,
  windowDate: null,
  windowEndsNextDay: false,
};

export function readWindow(
  cells: WindowCells,
  order: DateOrder | null,
  warn: Warn
): ImportedWindow {
  if (!cells.start && !cells.end && !cells.range) return NO_WINDOW;
  const { start, end } =
    cells.start || cells.end
      ? readEnds(cells, order, warn)
      : readRange(cells.range, order, warn);

  const unclearDate = start?.unclearDate ?? end?.unclearDate;
  if (unclearDate) {
    warn(
      'unclear_date',
      `The date ${unclearDate} can be read day first or month first, so the window uses the route's date. Choose the order, or write dates as 2027-03-25.`
    );
  }
  const zone = start?.zone ?? end?.zone;
  if (zone)
    warn(
      'time_zone',
      `The time zone (${zone}) was left out: the window is read as the stop's local time.`
    );
  const window = joinEnds(start, end, warn);
  const first = window.windowStart ?? window.windowEnd;
  const written =
    cells.start || cells.end ? `${cells.start} ${cells.end}` : cells.range;
  const endsByNoon =
    !window.windowEndsNextDay && (window.windowEnd ?? '') <= '12:00';
  if (first && endsByNoon && mayMeanAfternoon(first, written))
    warn(
      'unclear_hour',
      `The time ${first} is read as early morning. For the afternoon, write it with pm or on the 24-hour clock.`
    );
  return window;
}

/** `1-3` and `after 2` are seldom meant as the small hours, unlike `01:00` and `2am`. */
function mayMeanAfternoon(time: ClockTime, written: string): boolean {
  const hour = /^\D*([1-5])(?!\d)/.exec(written)?.[1];
  return (
    hour !== undefined &&
    time.startsWith(`0${hour}`) &&
    !/\d ?(?:a\.?m?|uhr)\b/i.test(written)
  );
}

function readEnds(
  cells: WindowCells,
  order: DateOrder | null,
  warn: Warn
): MomentRange {
  function readEnd(text: string, side: keyof MomentRange): Moment | null {
    if (meansAnyTime(text)) return null;
    const range = /^-/.test(text) ? null : parseRange(text, order);
    const moment =
      parseMoment(text, order) ??
      (range?.start && range.end ? null : range?.[side]);
    if (!moment)
      warn(
        'bad_time',
        `"${text}" is not a time, so the window has no ${side}.`
      );
    return moment ?? null;
  }
  if (!cells.end && !parseMoment(cells.start, order)) {
    const range = parseRange(cells.start, order);
    if (range?.start) return range;
  }
  return {
    start: readEnd(cells.start, 'start'),
    end: readEnd(cells.end, 'end'),
  };
}

function readRange(
  text: string,
  order: DateOrder | null,
  warn: Warn
): MomentRange {
  const range = parseRange(text, order);
  if (range) return range;
  if (parseMoment(text, order)?.time) {
    warn(
      'bad_time',
      `"${text}" does not say whether to come before or after, so the stop has no window.`
    );
  } else if (!meansAnyTime(text)) {
    warn('bad_time', `"${text}" is not a time window, so the stop has none.`);
  }
  return { start: null, end: null };
}

function joinEnds(
  start: Moment | null,
  end: Moment | null,
  warn: Warn
): ImportedWindow {
  if (start?.time === '24:00')
    warn('bad_time', 'A window cannot start at 24:00, so it has no start.');
  const windowStart = start?.time === '24:00' ? null : (start?.time ?? null);
  const windowEnd = end?.time ?? null;
  const windowDate = start?.date ?? end?.date ?? null;
  const window = {
    windowStart,
    windowEnd,
    windowDate,
    windowEndsNextDay: false,
  };
  const days =
    start?.date && end?.date ? daysBetween(start.date, end.date) : null;
  const length =
    windowStart && windowEnd
      ? minutesFromClock(windowEnd) - minutesFromClock(windowStart)
      : null;

  if (days === 1 && length !== null && length <= 0)
    return { ...window, windowEndsNextDay: true };
  if (days) {
    const fault = days < 0 ? 'ends before it starts' : 'is longer than a day';
    warn(
      'bad_time',
      `The window from ${start?.date} to ${end?.date} ${fault}, so only its start is kept.`
    );
    return { ...window, windowEnd: null };
  }
  if (length === 0) {
    warn(
      'zero_length_window',
      `The window starts and ends at ${windowStart}, so it is added as one minute long.`
    );
  } else if (length !== null && length < 0) {
    warn(
      'window_ends_next_day',
      `The window ${windowStart}–${windowEnd} is read as ending the next day. Check that this is meant.`
    );
    return { ...window, windowEndsNextDay: true };
  }
  return windowStart || windowEnd ? window : NO_WINDOW;
}
