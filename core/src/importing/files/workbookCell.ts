import { SSF, type CellObject } from 'xlsx';
import { DAY } from '../../time';
import { clockAt } from '../hours/moments';

/** Excel's own precision. */
const DIGITS = 15;
/** `0.0" lb"` */
const UNIT = /"( ?[a-z]+[3³]?)"$/i;
const ERRORS: Record<number, string> = {
  0: '#NULL!',
  7: '#DIV/0!',
  15: '#VALUE!',
  23: '#REF!',
  29: '#NAME?',
  36: '#NUM!',
};

type FormatKind =
  | 'plain'
  | 'code'
  | 'decimals'
  | 'duration'
  | 'clock'
  | 'date'
  | 'dateAndClock';

const kinds = new Map<string, FormatKind>([['General', 'plain']]);

function kindOf(format: string): FormatKind {
  const codes = format
    .split(';')[0]
    .replace(/"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]/gi, '');
  if (!SSF.is_date(format)) {
    if (/^0\.0+$/.test(codes)) return 'decimals';
    // Digits laid out as an ID, a postcode or a phone number.
    return /^[^,%$€£@?]*[0#][^,%$€£@?]*$/.test(codes) &&
      !/^[^.]*\.[^.]*$|e[+-]/i.test(codes)
      ? 'code'
      : 'plain';
  }
  if (codes.includes('[')) return 'duration';
  if (!/[dy]/i.test(codes)) return 'clock';
  return /h/i.test(codes) ? 'dateAndClock' : 'date';
}

/** The formatted text turns a long ID into 4.1E+12, and the raw value drops a postcode's zero, so each cell is decided by its format. */
export function textOfCell(
  { t: type, v: value, z }: CellObject,
  date1904: boolean
): string {
  if (value === undefined || value === null) return '';
  if (type === 'e') return ERRORS[Number(value)] ?? '#N/A';
  if (typeof value !== 'number') return String(value);
  const format = String(z ?? 'General');
  const kind = kinds.get(format) ?? kindOf(format);
  kinds.set(format, kind);

  if (kind === 'code' && Number.isSafeInteger(value))
    return codeText(format, value);
  // 8.30 is a time only while it keeps its zero.
  if (
    kind === 'decimals' &&
    !Number.isInteger(value) &&
    Number(value.toFixed(2)) === value
  )
    return value.toFixed(2);
  if (
    kind === 'plain' ||
    kind === 'code' ||
    kind === 'decimals' ||
    !(value >= 0)
  )
    return numberText(value) + (UNIT.exec(format)?.[1] ?? '');
  return timeText(value, kind, date1904);
}

function codeText(format: string, value: number): string {
  try {
    // SheetJS takes a locale for a dollar sign, and any slash for a fraction's.
    const plain = format.replace(/\[\$-\w+\]/g, '').replace(/\//g, '\u2215');
    return SSF.format(plain, value)
      .replace(/\u2215/g, '/')
      .trim();
  } catch {
    // SheetJS does not know every format that Excel accepts.
    return String(value);
  }
}

function numberText(value: number): string {
  if (Number.isSafeInteger(value)) return String(value);
  return Number.isInteger(value)
    ? value.toExponential().toUpperCase()
    : String(Number(value.toPrecision(DIGITS)));
}

/** Works on the serial number, since `Date` would shift it by the device's zone. */
function timeText(days: number, kind: FormatKind, date1904: boolean): string {
  const seconds = Math.round(days * DAY);
  if (kind === 'duration' || seconds <= DAY) return clockText(seconds);
  const clock = clockText(seconds % DAY);
  if (kind === 'clock') return clock;
  const date: string = SSF.format('yyyy-mm-dd', Math.floor(seconds / DAY), {
    date1904,
  });
  return kind === 'date' && clock === '00:00' ? date : `${date} ${clock}`;
}

function clockText(seconds: number): string {
  const clock = clockAt(seconds);
  return seconds % 60 === 0
    ? clock
    : `${clock}:${String(seconds % 60).padStart(2, '0')}`;
}
