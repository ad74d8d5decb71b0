import { ANY_TIME, EVERY_DAY, MAX_WINDOWS } from '../../model';
import type { Weekday } from '../../time';
import type { Candidate, Warn } from '../candidate';
import { around } from './closures';
import {
  hasDate,
  meansAnyTime,
  parseMoment,
  type DateOrder,
  type Moment,
} from './moments';
import {
  meansClosed,
  parseOpenings,
  parseWeekdays,
  type Opening,
} from './openingHours';
import {
  inAfternoon,
  lacksHalf,
  parseRange,
  settledEnd,
  settledStart,
  type MomentRange,
} from './ranges';
import { ALL_DAY, windowOf } from './windowOf';

/** A pair of columns for a window's ends, or one cell that holds whole windows. */
export type WindowCells = (
  { start: string; end: string } | { text: string }
) & {
  /** Given by a header such as `Monday`. */
  weekday?: Weekday | null;
  /** The days or hours are those to avoid, as under `Lunch break`. */
  isClosed?: boolean;
};

/** What the rest of a file tells about the times in a row. */
export interface TimeStyle {
  dateOrder: DateOrder | null;
  /** `4:00` is then in the morning. */
  uses24Hours: boolean;
}

type DayRange = MomentRange & Pick<Opening, 'weekdays'>;

const NO_RANGE: MomentRange = { start: null, end: null };
/** Without am or pm, an hour before this is seldom meant as the morning. */
const EARLIEST_MORNING = '06:00';
/** Nor are `after 6` and `by 6`. */
const EARLIEST_LIMIT = '07:00';

/** `dayText` gives the date or the weekdays of the times that name no day. */
export function readHours(
  cells: WindowCells[],
  dayText: string,
  style: TimeStyle,
  warn: Warn
): Pick<Candidate, 'hours' | 'date'> {
  const { dateOrder } = style;
  const openDays = parseWeekdays(dayText);
  const day = openDays ? null : readDay(dayText, dateOrder, warn);
  const filled = cells.filter((cell) => textOf(cell) && !cell.isClosed);
  const closures = cells
    .filter((cell) => cell.isClosed)
    .map(textOf)
    .filter((text) => text && !/^(?:no|none|keine?r?)$/i.test(text));
  if (filled.length === 0 && (openDays || (day?.time ?? '00:00') !== '00:00'))
    filled.push({ text: dayText });
  if (filled.length + closures.length === 0 && !day)
    return { hours: ANY_TIME, date: null };

  let ranges: DayRange[] = [];
  for (const cell of filled) {
    for (const opening of readOpenings(cell, dateOrder, warn)) {
      const weekdays =
        opening.weekdays ?? (cell.weekday ? [cell.weekday] : openDays);
      if (opening.ranges.length === 0) ranges.push({ ...NO_RANGE, weekdays });
      for (const range of opening.ranges) {
        const previous = ranges
          .filter((each) => String(each.weekdays) === String(weekdays))
          .pop();
        const implied = { ...range, start: settledStart(range, previous) };
        const likely = inLikelyHalf(implied, textOf(cell), style, warn);
        ranges.push({ ...likely, end: settledEnd(likely), weekdays });
      }
    }
  }
  for (const text of closures)
    ranges = withoutClosure(ranges, text, style, warn);

  const moments = [...ranges.flatMap(({ start, end }) => [start, end]), day];
  const dated = moments.find(hasDate);
  warnOfLostParts(dated === day ? moments : moments.slice(0, -1), warn);
  const date = dated?.date ?? null;
  const windows = ranges.flatMap((range, index) => {
    const own = range.start?.date ?? range.end?.date ?? date;
    if (own !== date || index >= MAX_WINDOWS) {
      warn(
        'bad_time',
        `A stop has at most ${MAX_WINDOWS} windows, which open on one date. Window ${index + 1} was left out.`
      );
      return [];
    }
    const window =
      range.weekdays && !range.start && !range.end
        ? ALL_DAY
        : windowOf(range, warn);
    return window ? [{ window, weekdays: range.weekdays }] : [];
  });
  if (windows.length === 0) return { hours: ANY_TIME, date };
  return {
    date,
    hours: windows.some(({ weekdays }) => weekdays)
      ? {
          kind: 'weekly',
          windows: windows.map(({ window, weekdays }) => ({
            ...window,
            weekdays: weekdays ?? EVERY_DAY,
          })),
        }
      : { kind: 'once', date, windows: windows.map(({ window }) => window) },
  };
}

/** Hours in running text, which no column helps to read. */
export function readWrittenHours(
  text: string,
  dayText: string,
  warn: Warn
): Pick<Candidate, 'hours' | 'date'> {
  return readHours(
    [{ text }],
    dayText,
    { dateOrder: null, uses24Hours: false },
    warn
  );
}

function withoutClosure(
  ranges: DayRange[],
  text: string,
  style: TimeStyle,
  warn: Warn
): DayRange[] {
  const days = parseWeekdays(text);
  const written = parseRange(text, null);
  const gap = written && inLikelyHalf(written, text, style, warn);
  const open = ranges.length > 0 ? ranges : [{ ...NO_RANGE, weekdays: null }];
  const left = open.flatMap((range) => {
    if (gap) return around(range, gap).map((part) => ({ ...range, ...part }));
    const weekdays = (range.weekdays ?? EVERY_DAY).filter(
      (day) => days && !days.includes(day)
    );
    return weekdays.length > 0 ? [{ ...range, weekdays }] : [];
  });
  if (left.length > 0) return left;
  warn(
    'bad_time',
    `"${text}" is not a closing time that fits the stop's hours, so it was left out.`
  );
  return ranges;
}

function textOf(cell: WindowCells): string {
  return 'text' in cell ? cell.text : cell.start || cell.end;
}

/** A date cell may also hold a time or a window. */
function readDay(
  text: string,
  order: DateOrder | null,
  warn: Warn
): Moment | null {
  if (!text) return null;
  const moment =
    parseMoment(text, order) ?? parseRange(text, order)?.start ?? null;
  if (hasDate(moment)) return moment;
  warn('bad_time', `"${text}" is not a date, so the route's date is used.`);
  return null;
}

function readOpenings(
  cell: WindowCells,
  order: DateOrder | null,
  warn: Warn
): Opening[] {
  const text = textOf(cell);
  if (cell.weekday && meansClosed(text)) return [];
  if ('start' in cell) {
    const isWhole =
      !cell.end && !text.startsWith('-') && !parseMoment(text, order);
    const openings = isWhole && parseOpenings(text, order);
    if (openings) return openings;
    const [start, end] = (['start', 'end'] as const).map((side) =>
      readEnd(cell[side], side, order, warn)
    );
    return start || end ? [{ weekdays: null, ranges: [{ start, end }] }] : [];
  }
  if (meansAnyTime(text)) return [{ weekdays: null, ranges: [] }];
  const openings = parseOpenings(text, order);
  if (openings) return openings;
  const start = parseMoment(text, order);
  if (start && !start.time)
    return [{ weekdays: null, ranges: [{ start, end: null }] }];
  warn(
    'bad_time',
    start
      ? `"${text}" does not say whether to come before or after, so the stop has no window.`
      : `"${text}" is not a time window, so the stop has none.`
  );
  return [];
}

function readEnd(
  text: string,
  side: keyof MomentRange,
  order: DateOrder | null,
  warn: Warn
): Moment | null {
  if (meansAnyTime(text)) return null;
  const moment = parseMoment(text, order);
  if (moment) return moment;
  const range = text.startsWith('-') ? null : parseRange(text, order);
  if (range?.[side] && !(range.start && range.end)) return range[side];
  warn('bad_time', `"${text}" is not a time, so the window has no ${side}.`);
  return null;
}

/** `1-3` and `after 2` are in the afternoon. Nothing in them says so, hence the warning. */
function inLikelyHalf(
  range: MomentRange,
  text: string,
  { uses24Hours }: TimeStyle,
  warn: Warn
): MomentRange {
  const { start, end } = range;
  const first = start?.time ? start : end;
  const earliest = /^(?:after|before|by|until|till) /i.test(text)
    ? EARLIEST_LIMIT
    : EARLIEST_MORNING;
  if (
    !lacksHalf(first) ||
    first.time >= earliest ||
    (end?.time && !lacksHalf(end))
  )
    return range;
  const isMorning = uses24Hours && first.clock === 'bare-time';
  const meant = isMorning ? first : inAfternoon(first);
  warn(
    'unclear_hour',
    `"${text}" has no am or pm, and is read as ${first === start ? 'from' : 'until'} ${meant.time}.`
  );
  return first === start ? { start: meant, end } : { start, end: meant };
}

function warnOfLostParts(moments: (Moment | null)[], warn: Warn): void {
  const unclearDate = moments.find(
    (moment) => moment?.unclearDate
  )?.unclearDate;
  if (unclearDate)
    warn(
      'unclear_date',
      `The date ${unclearDate} can be read day first or month first, so the window uses the route's date. Choose the order, or write dates as 2027-03-25.`
    );
  const zone = moments.find((moment) => moment?.zone)?.zone;
  if (zone)
    warn(
      'time_zone',
      `The time zone (${zone}) was left out: the window is read as the stop's local time.`
    );
}
