import { type ClockTime, daysBetween, MINUTE, sinceMidnight } from '../../time';
import type { ImportedWindow, Warn } from '../candidate';
import {
  clockAt,
  hasDate,
  meansAnyTime,
  parseMoment,
  parseRange,
  type DateOrder,
  type Moment,
  type MomentRange,
} from './times';

interface WindowCells {
  start: string;
  end: string;
  /** Both ends in one cell. */
  range: string;
  /** The day, for times that name none. */
  date: string;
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
  const written = [cells.start, cells.end].join(' ').trim() || cells.range;
  if (!written && !cells.date) return NO_WINDOW;
  const day = readDay(cells.date, order, warn);
  const times =
    cells.start || cells.end
      ? readEnds(cells, order, warn)
      : readRange(cells.range || day.times, order, warn);
  const { start } = times;
  const end = inWorkingDay(times, written);

  const dated = [start, end, day.moment].find(hasDate);
  const unclearDate =
    start?.unclearDate ?? end?.unclearDate ?? dated?.unclearDate;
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
  const window = {
    ...joinEnds(start, end, warn),
    windowDate: dated?.date ?? null,
  };
  const first = window.windowStart ?? window.windowEnd;
  const endsByNoon =
    !window.windowEndsNextDay && (window.windowEnd ?? '') <= '12:00';
  if (first && endsByNoon && mayMeanAfternoon(first, written))
    warn(
      'unclear_hour',
      `The time ${first} is read as early morning. For the afternoon, write it with pm or on the 24-hour clock.`
    );
  return window;
}

/** A date cell may also hold a time or a window, which `times` then gives. */
function readDay(
  text: string,
  order: DateOrder | null,
  warn: Warn
): { moment: Moment | null; times: string } {
  if (!text) return { moment: null, times: '' };
  const moment =
    parseMoment(text, order) ?? parseRange(text, order)?.start ?? null;
  if (!hasDate(moment)) {
    warn('bad_time', `"${text}" is not a date, so the route's date is used.`);
    return { moment: null, times: '' };
  }
  return { moment, times: (moment?.time ?? '00:00') === '00:00' ? '' : text };
}

/** `9-5` ends in the afternoon, unlike `09:00-05:00` and `9-5am`. */
function inWorkingDay(
  { start, end }: MomentRange,
  written: string
): Moment | null {
  if (!start?.time || !end?.time || !/[^\d:.][1-9](?:[:.]\d\d)?$/.test(written))
    return end;
  const later = clockAt(sinceMidnight(end.time) / MINUTE + 12 * 60);
  const isMeant =
    end.time < start.time &&
    start.time < '13:00' &&
    start.date === (end.date ?? start.date);
  return isMeant ? { ...end, time: later } : end;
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
  const moment = parseMoment(text, order);
  if (moment && !moment.time) return { start: moment, end: null };
  if (moment) {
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
  const window = { ...NO_WINDOW, windowStart, windowEnd };
  const days =
    start?.date && end?.date ? daysBetween(start.date, end.date) : null;
  const length =
    windowStart && windowEnd
      ? sinceMidnight(windowEnd) / MINUTE - sinceMidnight(windowStart) / MINUTE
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
  // Exports write 00:00 twice for "no window".
  if (length === 0 && windowStart === '00:00') return NO_WINDOW;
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
  return window;
}
