import type { BitRecord } from './tileRecords';

// Valhalla's kinds of limit that hold at certain hours.
const OPEN_AT = 6;
const CLOSED_AT = 7;
const RESIDENTS_ONLY_AT = 8;

const EVERY_DAY = 0b1111111;
const DAY_MINUTES = 24 * 60;
const [NEW_YEAR, YEARS_END] = [101, 1231];
const ALWAYS = [EVERY_DAY, 0, DAY_MINUTES, NEW_YEAR, YEARS_END];

export function isTimed(kind: number): boolean {
  return [OPEN_AT, CLOSED_AT, RESIDENTS_ONLY_AT].includes(kind);
}

/** From Valhalla's TimeDomain, in which 0 means "not given". */
function readHours(time: BitRecord): number[] {
  const [firstMonth, lastMonth] = [time.bits(19, 4), time.bits(42, 4)];
  // "From the first Sunday in March" is widened to the whole month.
  const [firstDay, lastDay] = time.flag(0)
    ? [0, 0]
    : [time.bits(23, 5), time.bits(46, 5)];
  return [
    time.bits(1, 7) || EVERY_DAY,
    60 * time.bits(8, 5) + time.bits(13, 6),
    60 * time.bits(31, 5) + time.bits(36, 6) || DAY_MINUTES,
    ...(firstMonth && lastMonth
      ? [100 * firstMonth + (firstDay || 1), 100 * lastMonth + (lastDay || 31)]
      : [NEW_YEAR, YEARS_END]),
  ];
}

/** Collects the graph's `bans` and `banHours`. Many roads share few sets of hours. */
export class TimedBans {
  readonly bans: number[] = [];
  readonly hours: number[] = [];
  private readonly numbers = new Map<string, number>();

  add(edge: number, kind: number, modes: number, time: BitRecord): void {
    // A road that only opens at certain hours is closed for some of nearly every shift.
    const hours = kind === OPEN_AT ? ALWAYS : readHours(time);
    const key = hours.join();
    if (!this.numbers.has(key)) {
      this.numbers.set(key, this.numbers.size);
      this.hours.push(...hours);
    }
    this.bans.push(edge, modes, this.numbers.get(key)!);
  }
}
