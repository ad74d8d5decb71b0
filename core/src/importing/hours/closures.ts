import {
  parseRange,
  settledEnd,
  settledStart,
  type MomentRange,
} from './ranges';
import { ABSENT, CLOSED, LUNCH } from './timeWords';

/** A part of the day without deliveries, and the texts around it. */
interface Closure {
  before: string;
  gap: MomentRange;
  after: string;
}

const SHUT = `(?:(?:${CLOSED}|${ABSENT})(?: ${LUNCH})?|${LUNCH})`;
const CLOSURES = [
  new RegExp(`^(.*?)(?:^|[ ,;(]+)${SHUT}:? ([^(),;]+)[ ),;]*(.*)$`),
  new RegExp(`^(.*?)(?:^| ?[,;(] ?)([^(),;]+?) ${SHUT}(?:$|[),;]+ ?)(.*)$`),
];
const MENTION = new RegExp(`\\b${SHUT}\\b`);
const SAYS_CLOSED = new RegExp(
  `\\b(?:${CLOSED}|${ABSENT})\\b|mittagspause|lunch ?(?:break|pauze)|paus[ae] [dp]`
);

/** Finds `closed 12-1`, `(lunch 12-1)` or `not between 12 and 2` in plain hours. */
export function closureIn(plain: string): Closure | null {
  if (!MENTION.test(plain)) return null;
  for (const pattern of CLOSURES) {
    const [, before, times = '', after] = pattern.exec(plain) ?? [];
    const gap = parseRange(times, null);
    // `Lunch 12-2` alone is when the lunch is wanted.
    if (gap && (before || SAYS_CLOSED.test(plain)))
      return { before, gap, after };
  }
  return null;
}

/** What is left of a range on either side of a gap: the range itself where they do not meet. */
export function around(range: MomentRange, gap: MomentRange): MomentRange[] {
  const start = settledStart(range, undefined);
  const end = settledEnd({ ...range, start });
  const closes = settledStart(gap, { start, end });
  const reopens = settledEnd({ start: closes ?? start, end: gap.end });
  const [from, to] = [start?.time ?? '00:00', end?.time ?? '24:00'];
  const [shutFrom, shutTo] = [closes?.time ?? from, reopens?.time ?? to];
  if (shutFrom >= to || shutTo <= from) return [range];
  return [
    ...(from < shutFrom ? [{ start, end: closes }] : []),
    ...(shutTo < to ? [{ start: reopens, end }] : []),
  ];
}
