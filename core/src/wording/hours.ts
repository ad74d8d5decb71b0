import { EVERY_DAY, type Hours, type Plan, type TimeWindow } from '../model';
import { plainWindowDateOf } from '../planning';
import { type IsoDate, shiftDate } from '../time';
import { formatClock, formatDay, type Formats } from './format';

export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function formatWindow(
  { start, end, endsAfterDays }: TimeWindow,
  date: IsoDate | null,
  formats: Formats
): string {
  const [from, until] = [start, end].map(
    (time) => time && formatClock(time, formats)
  );
  if (!until) return from ? `from ${from}` : 'all day';
  if (date && endsAfterDays > 0)
    return `${from ? `${from} ` : ''}to ${formatDay(shiftDate(date, endsAfterDays))} ${until}`;
  const span = from ? `${from}–${until}` : `by ${until}`;
  if (endsAfterDays === 0) return span;
  return `${span} ${endsAfterDays === 1 ? 'next day' : `${endsAfterDays} days later`}`;
}

/** `Mon–Fri, Sun` */
function formatWeekdays(weekdays: readonly number[]): string {
  if (EVERY_DAY.every((day) => weekdays.includes(day))) return 'daily';
  return EVERY_DAY.filter(
    (day) => weekdays.includes(day) && !weekdays.includes(day - 1)
  )
    .map((first) => {
      let last: number = first;
      while (weekdays.includes(last + 1)) last++;
      return (
        WEEKDAY_NAMES[first - 1] +
        (last > first ? `–${WEEKDAY_NAMES[last - 1]}` : '')
      );
    })
    .join(', ');
}

/** `09:00–12:00, 14:00–17:00`, `from 09:00 Mon–Fri`, `22:00–02:00 next day`, or null for any time. */
export function formatHours(hours: Hours, formats: Formats): string | null {
  if (hours.kind === 'any') return null;
  if (hours.kind === 'once') {
    const windows = hours.windows
      .map((window) => formatWindow(window, hours.date, formats))
      .join(', ');
    return hours.date ? `${formatDay(hours.date)} ${windows}` : windows;
  }
  const byDays = new Map<string, string[]>();
  for (const window of hours.windows) {
    const days = formatWeekdays(window.weekdays);
    byDays.set(days, [
      ...(byDays.get(days) ?? []),
      formatWindow(window, null, formats),
    ]);
  }
  return Array.from(
    byDays,
    ([days, windows]) => `${windows.join(', ')} ${days}`
  ).join('; ');
}

export function askAboutOpeningHours(plan: Plan): string {
  return `Its time windows count only on ${formatDay(plainWindowDateOf(plan))}. Treat them as daily opening hours?`;
}
