import {
  ANY_TIME,
  EVERY_DAY,
  type Hours,
  type TimeWindow,
} from '@route-optimizer/core/model';
import type { IsoDate, Weekday } from '@route-optimizer/core/time';
import { typedNumber } from '@/shared/lib/typedNumber';

export interface WindowForm extends Record<keyof TimeWindow, string> {
  weekdays: Weekday[];
}

/** A stop's hours as they are being typed. */
export interface HoursForm {
  appliesOn: 'route' | 'date' | 'daily' | 'weekdays';
  date: IsoDate | null;
  windows: WindowForm[];
}

export const BLANK_WINDOW: WindowForm = {
  start: '',
  end: '',
  endsAfterDays: '0',
  weekdays: [],
};

export function formOfHours(hours: Hours): HoursForm {
  if (hours.kind === 'any')
    return { appliesOn: 'route', date: null, windows: [BLANK_WINDOW] };
  const windows = hours.windows.map((window) => ({
    ...BLANK_WINDOW,
    ...window,
    start: window.start ?? '',
    end: window.end ?? '',
    endsAfterDays: String(window.endsAfterDays),
  }));
  if (hours.kind === 'once')
    return {
      appliesOn: hours.date ? 'date' : 'route',
      date: hours.date,
      windows,
    };
  const isDaily = windows.every(
    (window) => hasTimes(window) && window.weekdays.length === EVERY_DAY.length
  );
  return { appliesOn: isDaily ? 'daily' : 'weekdays', date: null, windows };
}

export function hasTimes({ start, end }: WindowForm): boolean {
  return start !== '' || end !== '';
}

export function windowOfForm({
  start,
  end,
  endsAfterDays,
}: WindowForm): TimeWindow {
  return {
    start: start || null,
    end: end || null,
    endsAfterDays: end ? typedNumber(endsAfterDays) : 0,
  };
}

/** A window without times is all day on the weekdays chosen for it, and otherwise no window. */
export function hoursOfForm({ appliesOn, date, windows }: HoursForm): Hours {
  const filled = windows.filter(
    (window) =>
      hasTimes(window) ||
      (appliesOn === 'weekdays' && window.weekdays.length > 0)
  );
  if (filled.length === 0) return ANY_TIME;
  if (appliesOn === 'route' || appliesOn === 'date')
    return {
      kind: 'once',
      date: appliesOn === 'date' ? date : null,
      windows: filled.map(windowOfForm),
    };
  return {
    kind: 'weekly',
    windows: filled.map((window) => ({
      ...windowOfForm(window),
      weekdays: appliesOn === 'daily' ? EVERY_DAY : window.weekdays,
    })),
  };
}
