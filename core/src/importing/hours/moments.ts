import {
  clockAfter,
  DAY,
  HOUR,
  isIsoDate,
  MINUTE,
  shiftDate,
  type ClockTime,
  type IsoDate,
  type Seconds,
} from '../../time';
import { folded } from '../sheet';
import { AFTER_CLOCK, ANY_TIME, BEFORE_CLOCK } from './timeWords';

export type DateOrder = 'day-first' | 'month-first';

export interface Moment {
  time: ClockTime | null;
  /** `2` and `2:00` leave the half of the day open, unlike `2pm`, `02:00` and `2 Uhr`. */
  clock: 'bare-hour' | 'bare-time' | 'twelve-hour' | 'full';
  date: IsoDate | null;
  /** A date such as 03/04/2027, left out until the user says which number is the day. */
  unclearDate: string | null;
  /** The zone that the cell named, which a window local to its stop cannot keep. */
  zone: string | null;
}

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
const CLOCK = new RegExp(
  String.raw`^(?:${BEFORE_CLOCK}\.? ){0,2}(\d\d?)(?:([:.,hu]| h | uhr |)(\d\d)(?::\d\d(?:\.\d+)?)?)? ?(?:([ap])\.? ?(?:m\.?)?|(${AFTER_CLOCK})\.?|o'clock)?$`
);
const ZONE = /(?<=:\d\d(?:\.\d+)?(?: ?[ap]m)?) ?(z|utc|gmt|[+-]\d\d:?\d\d)$/;
const IS_ANY_TIME = new RegExp(`^${ANY_TIME}$`);

/** Unlike a clock, it goes on past midnight: a window may end at 24:00 and a duration be 26:00. */
export function clockAt(time: Seconds): ClockTime {
  return twoDigits(Math.floor(time / HOUR)) + clockAfter(time).slice(2);
}

function clockAtShare(ofDay: number): ClockTime {
  return clockAt(Math.round((ofDay * DAY) / MINUTE) * MINUTE);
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
  return days % 1 === 0 ? date : `${date} ${clockAtShare(days % 1)}`;
}

export function meansAnyTime(text: string): boolean {
  return !text || IS_ANY_TIME.test(folded(text));
}

function parseClock(text: string): Pick<Moment, 'time' | 'clock'> | null {
  if (/^(?:12 )?(?:noon|midday|mittag|midi|mediodia)$/.test(text))
    return { time: '12:00', clock: 'twelve-hour' };
  if (/^(?:midnight|mitternacht|minuit)$/.test(text))
    return { time: '00:00', clock: 'twelve-hour' };
  // A time cell that has lost its format is a share of the day.
  if (/^0[.,](?:\d|\d{3,}|[6-9]\d|25)$/.test(text))
    return {
      time: clockAtShare(Number(text.replace(',', '.'))),
      clock: 'full',
    };
  const [, hourText, mark, minuteText = '0', half, fullWord] =
    CLOCK.exec(text.replace(/^(\d+)\.0$/, '$1')) ?? [];
  if (hourText === undefined) return null;
  let hour = Number(hourText);
  const minute = Number(minuteText);
  if (hour > 12 && half === 'a') return null;
  if (half && hour <= 12) hour = (hour % 12) + (half === 'p' ? 12 : 0);
  const sinceMidnight = hour * HOUR + minute * MINUTE;
  if (minute >= 60 || sinceMidnight > DAY) return null;
  const time = clockAt(sinceMidnight);
  if (half) return { time, clock: 'twelve-hour' };
  if (
    fullWord ||
    hour >= 12 ||
    hourText[0] === '0' ||
    mark === '' ||
    /[hu]/.test(mark ?? '')
  )
    return { time, clock: 'full' };
  return { time, clock: mark ? 'bare-time' : 'bare-hour' };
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
    return isDated
      ? { time: null, clock: 'full', date, unclearDate, zone: null }
      : null;
  // Without a date, `09:00-1100` is a range and not an offset.
  const zone = isDated || /z$/.test(rest) ? ZONE.exec(rest) : null;
  const time = parseClock(zone ? rest.slice(0, zone.index) : rest);
  return time
    ? { ...time, date, unclearDate, zone: zone ? zone[1].toUpperCase() : null }
    : null;
}

export function hasDate(moment: Moment | null | undefined): boolean {
  return Boolean(moment?.date ?? moment?.unclearDate);
}
