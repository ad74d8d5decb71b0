import {
  type ClockTime,
  isIsoDate,
  type IsoDate,
  MINUTE,
  shiftDate,
  sinceMidnight,
} from '../../time';
import { folded } from '../sheet';

export type DateOrder = 'day-first' | 'month-first';

export interface Moment {
  time: ClockTime | null;
  date: IsoDate | null;
  /** A date such as 03/04/2027, left out until the user says which number is the day. */
  unclearDate: string | null;
  /** The zone that the cell named, which a window local to its stop cannot keep. */
  zone: string | null;
}

const DAY_MIN = 1440;
const FIRST_SERIAL_DAY = 43_831;
const MONTHS = [
  'jan',
  'feb',
  'mar|mrz',
  'apr',
  'ma[yi]',
  'jun',
  'jul',
  'aug',
  'sep',
  'o[ck]t',
  'nov',
  'de[cz]',
];
const MONTH = `(${MONTHS.join('|')})[a-z]*\\.?`;
const WEEKDAY =
  /^(?:mon|tue|wed|thu|fri|sat|sun|mo|di|mi|do|fr|sa|so)[a-z]*\.?,? (?=.*\d{4})/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)(?![\d:])/;
const DAY_THEN_NAME = new RegExp(
  `^(\\d\\d?)(?:st|nd|rd|th|\\.)?[ -]${MONTH},?[ -](\\d{4}|\\d\\d)(?![\\d:])`
);
const NAME_THEN_DAY = new RegExp(
  `^${MONTH} (\\d\\d?)(?:st|nd|rd|th)?,? (\\d{4})`
);
const CLOCK =
  /^(\d\d?)(?:(?:[:.,h]| uhr )?(\d\d)(?::\d\d(?:\.\d+)?)?)? ?(?:([ap])\.? ?(?:m\.?)?|uhr|h|hrs?|o'clock)?$/;
const ZONE = /(?<=:\d\d(?:\.\d+)?(?: ?[ap]m)?) ?(z|utc|gmt|[+-]\d\d:?\d\d)$/;
const MIDNIGHT_WORD = /^(?:midnight|mitternacht)$/;
const ANY_TIME =
  /^(?:any ?time|any|all day|none|flexible|ganztags|ganztagig|egal|jederzeit)$/;

/** Unlike a clock, it goes on past midnight: a window may end at 24:00 and a duration be 26:00. */
export function clockAt(minutes: number): ClockTime {
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** A date cell that has lost its format is a count of days, such as 46471.375. This takes the years 2020 to 2036. */
export function withoutSerialDate(text: string): string {
  const days = /^4\d{4}(?:[.,]\d+)?$/.test(text)
    ? Number(text.replace(',', '.'))
    : 0;
  if (days < FIRST_SERIAL_DAY) return text;
  const date = shiftDate('1899-12-30', Math.floor(days));
  return days % 1 === 0
    ? date
    : `${date} ${clockAt(Math.round((days % 1) * DAY_MIN))}`;
}

export function meansAnyTime(text: string): boolean {
  return !text || ANY_TIME.test(folded(text));
}

function parseClock(text: string): ClockTime | null {
  if (/^(?:12 )?(?:noon|midday|mittag)$/.test(text)) return '12:00';
  if (MIDNIGHT_WORD.test(text)) return '00:00';
  // A time cell that has lost its format is a share of the day.
  if (/^0[.,](?:\d|\d{3,}|[6-9]\d|25)$/.test(text)) {
    return clockAt(Math.round(Number(text.replace(',', '.')) * DAY_MIN));
  }
  const [, hourText, minuteText = '0', half] =
    CLOCK.exec(text.replace(/^(\d+)\.0$/, '$1')) ?? [];
  if (hourText === undefined) return null;
  let hour = Number(hourText);
  const minute = Number(minuteText);
  if (half && hour > 12 && half === 'a') return null;
  if (half && hour <= 12) hour = (hour % 12) + (half === 'p' ? 12 : 0);
  const minutes = hour * 60 + minute;
  return minute < 60 && minutes <= DAY_MIN ? clockAt(minutes) : null;
}

function isoDate(yearText: string, month: number, day: number): IsoDate | null {
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const iso = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return isIsoDate(iso) ? iso : null;
}

function monthNumber(name: string): number {
  return MONTHS.findIndex((month) => new RegExp(month).test(name)) + 1;
}

/** The order that a date such as 25/03/2027 proves, 'unclear' for 03/04/2027, or null for any other text. */
export function dateOrderOf(text: string): DateOrder | 'unclear' | null {
  const [, first, mark, second] =
    YEAR_LAST.exec(text.toLowerCase().replace(WEEKDAY, '')) ?? [];
  if (first === undefined || Number(first) === Number(second)) return null;
  if (Number(second) > 12) return 'month-first';
  return Number(first) > 12 || mark === '.' ? 'day-first' : 'unclear';
}

interface LeadingDate extends Pick<Moment, 'date' | 'unclearDate'> {
  rest: string;
}

/** Null for a date that no calendar has. */
function leadingDate(
  whole: string,
  order: DateOrder | null
): LeadingDate | null {
  const text = whole.replace(WEEKDAY, '');
  let date: IsoDate | null;
  let match: RegExpExecArray | null;
  if ((match = YEAR_FIRST.exec(text)))
    date = isoDate(match[1], Number(match[2]), Number(match[3]));
  else if ((match = DAY_THEN_NAME.exec(text)))
    date = isoDate(match[3], monthNumber(match[2]), Number(match[1]));
  else if ((match = NAME_THEN_DAY.exec(text)))
    date = isoDate(match[3], monthNumber(match[1]), Number(match[2]));
  else if ((match = YEAR_LAST.exec(text))) {
    const own = dateOrderOf(text);
    const chosen = own === 'unclear' ? order : (own ?? 'day-first');
    if (!chosen)
      return {
        date: null,
        unclearDate: match[0],
        rest: afterDate(text, match[0]),
      };
    const [day, month] =
      chosen === 'day-first' ? [match[1], match[3]] : [match[3], match[1]];
    date = isoDate(match[4], Number(month), Number(day));
  } else return { date: null, unclearDate: null, rest: whole };
  return date
    ? { date, unclearDate: null, rest: afterDate(text, match[0]) }
    : null;
}

function afterDate(text: string, date: string): string {
  return text
    .slice(date.length)
    .replace(/^(?:t(?=\d)|,? ?(?:at |um |@ ?|- )?)/, '');
}

/** Reads 9:00, 0900, 2pm or 8.30, with or without a date before it. */
export function parseMoment(
  text: string,
  order: DateOrder | null
): Moment | null {
  const leading = leadingDate(folded(text), order);
  if (!leading) return null;
  const { rest, date, unclearDate } = leading;
  const isDated = date !== null || unclearDate !== null;
  if (!rest)
    return isDated ? { time: null, date, unclearDate, zone: null } : null;
  // Without a date, `09:00-1100` is a range and not an offset.
  const zone = isDated || /z$/.test(rest) ? ZONE.exec(rest) : null;
  const time = parseClock(zone ? rest.slice(0, zone.index) : rest);
  return time
    ? { time, date, unclearDate, zone: zone ? zone[1].toUpperCase() : null }
    : null;
}

export function hasDate(moment: Moment | null | undefined): boolean {
  return Boolean(moment?.date ?? moment?.unclearDate);
}

export interface MomentRange {
  start: Moment | null;
  end: Moment | null;
}

const ONLY_END =
  /^(?:before|by|until|till|up to|no later than|not after|nicht nach|bis|vor|spatestens|<=?|-) ?(.+)$/;
const ONLY_START =
  /^(?:after|from|not before|nicht vor|ab|nach|fruhestens|>=?) ?(.+)$|^(.+?) ?(?:-|\+|onwards?|or later)$/;
/** A shop's name for a slot, as in `Morning (8am - 12pm)`. */
const NAMED_SLOT =
  /^(?:morning|midday|afternoon|evening|vormittags?|nachmittags?|abends?):? \(?([^()]+)\)?$/;
const RANGE_MARK =
  / ?(?:-|~|\bto\b|\buntil\b|\btill\b|\band\b|\bbis\b|\bund\b) ?/g;

/** Reads a window written in one cell: `8-12`, `9am to 1pm`, `bis 14:00`, `after 2pm`. */
export function parseRange(
  cell: string,
  order: DateOrder | null
): MomentRange | null {
  const text = folded(cell)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(NAMED_SLOT, '$1');
  const span = text.replace(/^(?:between|from|von|zwischen) /, '');
  for (const mark of span.matchAll(RANGE_MARK)) {
    const startText = span.slice(0, mark.index);
    const endText = span.slice(mark.index + mark[0].length);
    const start = parseMoment(startText, order);
    const end = parseMoment(endText, order);
    if (start?.time && end?.time)
      return { start: inEndsHalf(start, startText, end.time, endText), end };
  }
  const end = parseMoment(ONLY_END.exec(text)?.[1] ?? '', order);
  if (end) return { start: null, end };
  const [, after, before] = ONLY_START.exec(text) ?? [];
  const start = parseMoment(after ?? before ?? '', order);
  return start && { start, end: null };
}

/** In `2-4pm` the start is in the afternoon too; in `11-1pm` it is not. */
function inEndsHalf(
  start: Moment,
  startText: string,
  end: ClockTime,
  endText: string
): Moment {
  if (
    !start.time ||
    /[ap]\.? ?m?\.?$/.test(startText) ||
    !/p\.? ?m?\.?$/.test(endText)
  )
    return start;
  const later = sinceMidnight(start.time) / MINUTE + DAY_MIN / 2;
  return later < sinceMidnight(end) / MINUTE
    ? { ...start, time: clockAt(later) }
    : start;
}
