import { MAX_WINDOW_DAYS, type TimeWindow } from '../../model';
import { daysBetween } from '../../time';
import type { Warn } from '../candidate';
import type { MomentRange } from './ranges';

export const ALL_DAY: TimeWindow = {
  start: '00:00',
  end: '23:59',
  endsAfterDays: 0,
};

export function windowOf(range: MomentRange, warn: Warn): TimeWindow | null {
  const opensAtMidnight = range.start?.time === '24:00';
  if (opensAtMidnight)
    warn('bad_time', 'A window cannot start at 24:00, so it has no start.');
  const start = opensAtMidnight ? null : (range.start?.time ?? null);
  const end = range.end?.time ?? null;
  const [from, to] = [range.start?.date, range.end?.date];
  const days = from && to ? daysBetween(from, to) : 0;

  if (days > 0 && days <= MAX_WINDOW_DAYS)
    return {
      start: start ?? ALL_DAY.start,
      end: end ?? ALL_DAY.end,
      endsAfterDays: days,
    };
  if (days !== 0) {
    const fault = days < 0 ? 'ends before it starts' : 'is longer than a year';
    warn(
      'bad_time',
      `The window from ${from} to ${to} ${fault}, so only its start is kept.`
    );
    return start ? { start, end: null, endsAfterDays: 0 } : null;
  }
  // Exports write 00:00 twice for "no window".
  if (start === end && (start ?? '00:00') === '00:00') return null;
  if (start === end)
    warn(
      'zero_length_window',
      `The window starts and ends at ${start}, so it is added as one minute long.`
    );
  const isOvernight = start !== null && end !== null && end < start;
  if (isOvernight)
    warn(
      'window_ends_next_day',
      `The window ${start}–${end} is read as ending the next day. Check that this is meant.`
    );
  return { start, end, endsAfterDays: Number(isOvernight) };
}
