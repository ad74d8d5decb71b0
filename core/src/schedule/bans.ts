import type { Point } from '../geo';
import {
  clockOf,
  dateOf,
  DAY,
  MINUTE,
  type Seconds,
  timeAt,
  zoneAt,
} from '../time';
import { type Ban, RoadTable } from '../travel';
import type { Span } from './openings';
import type { Slowdown } from './traffic';

/** A weekend's ban is waited out. A longer closure is only pointed out. */
const LONGEST_WAIT = 3 * DAY;
/** For turning, or for leaving by another street than the quickest. */
const SPARE_TO_LEAVE = 2 * MINUTE;
/** A driver whom a ban catches this near its edge drives out, and does not spend the night there. */
const SHORT_WAY_OUT = 10 * MINUTE;
/** A longer stretch is driven piece by piece, since no day might be long enough for all of it. */
const LONGEST_PIECE = 15 * MINUTE;

function canBeWaitedOut([from, until]: Span): boolean {
  return until - from <= LONGEST_WAIT;
}

export function spanAround(
  spans: readonly Span[],
  time: Seconds
): Span | undefined {
  return spans.find(([from, until]) => from <= time && time < until);
}

/** When timed bans shut a point in. */
export function closedSpansAt(table: RoadTable, point: Point | null): Span[] {
  if (!point) return [];
  const time = (local: string): Seconds =>
    timeAt(dateOf(local), clockOf(local), zoneAt(point));
  return table
    .closuresAt(point)
    .map(({ from, until }): Span => [
      time(from),
      until ? time(until) : Infinity,
    ])
    .filter(canBeWaitedOut);
}

/** When work cannot begin behind a ban: the drive in comes after it, and the work and the drive out before. */
export function shutSpansOf(
  closed: readonly Span[],
  { wayIn, wayOut, service }: Record<'wayIn' | 'wayOut' | 'service', Seconds>,
  slowdown: Slowdown | null,
  origin: Seconds
): Span[] {
  const drive = (time: Seconds, base: Seconds, urban: number): Seconds =>
    slowdown?.duration(time - origin, base, urban) ?? Math.round(base);
  // The way in is taken at its quickest, as the leg itself says how long it really is.
  return closed.map(([from, until]) => [
    from -
      (wayOut && drive(from - wayOut, wayOut, 1) + SPARE_TO_LEAVE) -
      service -
      MINUTE,
    until + drive(until, wayIn, 0),
  ]);
}

/** The bans of a road at which the vehicle waits, with times counted from `origin`. */
export function bansToWaitFor(
  { seconds, bans }: { seconds: Seconds; bans: readonly Ban[] },
  isUnderWay: boolean,
  stretch: number,
  origin: Seconds
): Ban[] {
  return bans.flatMap(({ start, end, closed }) => {
    if (isUnderWay && start === 0 && end < Math.min(seconds, SHORT_WAY_OUT))
      return [];
    const length = Math.max(1, Math.ceil((end - start) / LONGEST_PIECE));
    const at = (piece: number): Seconds =>
      Math.round(stretch * (start + ((end - start) * piece) / length));
    const waits = closed
      .filter(canBeWaitedOut)
      .map(([from, until]): Span => [from - origin, until - origin]);
    return Array.from({ length }, (_, piece) => ({
      start: at(piece),
      end: at(piece + 1),
      closed: waits,
    }));
  });
}
