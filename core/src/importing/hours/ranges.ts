import { HOUR, sinceMidnight, type ClockTime } from '../../time';
import { folded } from '../sheet';
import { clockAt, parseMoment, type DateOrder, type Moment } from './moments';
import {
  AND,
  ONLY_AFTER,
  ONLY_BEFORE,
  RANGE_JOINT,
  RANGE_OPENING,
} from './timeWords';

export interface MomentRange {
  start: Moment | null;
  end: Moment | null;
}

const LONGEST_RANGE = 80;
const OPENING = new RegExp(`^${RANGE_OPENING} `);
const JOINT = new RegExp(
  ` ?[-~] ?| (?:${RANGE_JOINT}|${AND}) |/(?=\\d{4}-)`,
  'g'
);
const ONLY_END = new RegExp(`^(?:${ONLY_BEFORE} |(?:<=?|-) ?)(.+)$`);
const ONLY_START = new RegExp(
  `^(?:${ONLY_AFTER} |>=? ?)(.+)$|^(.+?) ?(?:-|\\+|onwards?|or later)$`
);
const BETWEEN_RANGES = new RegExp(`,? ${AND} | ?[,;/&|+] ?| `, 'g');
/** A shop's name for a slot, as in `Morning (8am - 12pm)`. */
const NAMED_SLOT =
  /^(?:morning|midday|afternoon|evening|vormittags?|nachmittags?|abends?):? \(?([^()]+)\)?$/;

export function plainHours(text: string): string {
  return folded(text).replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Reads one window: `8-12`, `9am to 1pm`, `bis 14:00`, `after 2pm`. */
export function parseRange(
  cell: string,
  order: DateOrder | null
): MomentRange | null {
  const text = plainHours(cell).replace(NAMED_SLOT, '$1');
  const span = text.replace(OPENING, '');
  for (const joint of span.matchAll(JOINT)) {
    const start = parseMoment(span.slice(0, joint.index), order);
    const end =
      start && parseMoment(span.slice(joint.index + joint[0].length), order);
    if (end && (start.time || !end.time)) return { start, end };
  }
  const end = parseMoment(ONLY_END.exec(text)?.[1] ?? '', order);
  if (end) return { start: null, end };
  const [, after, before] = ONLY_START.exec(text) ?? [];
  const start = parseMoment(after ?? before ?? '', order);
  return start && { start, end: null };
}

/** Reads one window or several: `9-12, 2-5pm`. Null unless the whole text is understood. */
export function parseRanges(
  text: string,
  order: DateOrder | null
): MomentRange[] | null {
  const whole = text.length <= LONGEST_RANGE && parseRange(text, order);
  if (whole) return [whole];
  const gaps = [...text.slice(0, LONGEST_RANGE).matchAll(BETWEEN_RANGES)];
  for (const gap of gaps) {
    const range = parseRange(text.slice(0, gap.index), order);
    const rest = text.slice(gap.index + gap[0].length);
    // In `9 - 12` and `9-12 pm` the range goes on after the gap.
    if (
      !range ||
      (gap[0] === ' ' &&
        parseRange(
          `${text.slice(0, gap.index)} ${rest.split(/[ ,;/]/)[0]}`,
          order
        ))
    )
      continue;
    const others = parseRanges(rest, order);
    const both = others?.length === 1 && bothLimits(range, others[0]);
    return both ? [both] : others && [range, ...others];
  }
  return null;
}

/** `after 10, before 2` is one window, and `before 10 or after 3` two. */
function bothLimits(
  first: MomentRange,
  second: MomentRange
): MomentRange | null {
  const [from, until] = first.start ? [first, second] : [second, first];
  if (from.end || until.start || (from === second && lacksHalf(from.start)))
    return null;
  const range = { start: from.start, end: until.end };
  const [start, end] = [range.start?.time, settledEnd(range)?.time];
  // In `after 3 or before 10` the 3 is in the afternoon.
  const startsLater =
    lacksHalf(range.start) &&
    range.start.time < '06:00' &&
    lacksHalf(range.end) &&
    range.end.time >= '08:00';
  return start && end && start < end && !startsLater ? range : null;
}

export function inAfternoon(moment: Moment): Moment {
  const time = clockAt(sinceMidnight(moment.time ?? '00:00') + 12 * HOUR);
  return { ...moment, time, clock: 'twelve-hour' };
}

export function lacksHalf(
  moment: Moment | null
): moment is Moment & { time: ClockTime } {
  return moment?.clock === 'bare-hour' || moment?.clock === 'bare-time';
}

/** Moves a start to the afternoon where its end or the window before it says so: `2-4pm`, `9-12, 2-5`. */
export function settledStart(
  { start, end }: MomentRange,
  previous: MomentRange | undefined
): Moment | null {
  if (!lacksHalf(start)) return start;
  const later = inAfternoon(start);
  const endsLater =
    !end?.time ||
    lacksHalf(end) ||
    (later.time ?? '') < (end.time === '00:00' ? '24:00' : end.time);
  const isImplied =
    end?.clock === 'twelve-hour' ||
    start.time < (previous?.start?.time ?? previous?.end?.time ?? '');
  return isImplied && endsLater && isOneDay({ start, end }) ? later : start;
}

/** `9-5` and `7-7` end in the afternoon, unlike `09:00-05:00`, `9-5am` and `22-2`. */
export function settledEnd({ start, end }: MomentRange): Moment | null {
  if (!start?.time || !lacksHalf(end) || !isOneDay({ start, end })) return end;
  const later = inAfternoon(end);
  const isBackwards =
    end.clock === 'bare-hour'
      ? end.time <= start.time
      : end.time < start.time &&
        (start.time < '13:00' || start.clock === 'twelve-hour');
  return isBackwards && (later.time ?? '') > start.time ? later : end;
}

function isOneDay({ start, end }: MomentRange): boolean {
  return !start?.date || !end?.date || start.date === end.date;
}
