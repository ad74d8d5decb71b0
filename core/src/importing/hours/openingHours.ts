import { EVERY_DAY } from '../../model';
import type { Weekday } from '../../time';
import { around, closureIn } from './closures';
import { meansAnyTime, type DateOrder } from './moments';
import { parseRanges, plainHours, type MomentRange } from './ranges';
import {
  AND,
  CLOSED,
  EVERY_DAY_WORDS,
  RANGE_JOINT,
  RANGE_OPENING,
  WEEKDAY_NAMES,
  WEEKEND_WORDS,
  WORKDAY_WORDS,
} from './timeWords';

/** Windows as they were written. Weekdays without a range are open all day. */
export interface Opening {
  weekdays: Weekday[] | null;
  ranges: MomentRange[];
}

type DayOpening = Opening & { weekdays: Weekday[] };

const LONGEST_HOURS = 500;
const ALWAYS: Opening = {
  weekdays: null,
  ranges: [{ start: null, end: null }],
};
const DAY_SETS: [RegExp, string][] = [
  [new RegExp(EVERY_DAY_WORDS, 'g'), '{1}-{7}'],
  [new RegExp(WORKDAY_WORDS, 'g'), '{1}-{5}'],
  [new RegExp(WEEKEND_WORDS, 'g'), '{6}-{7}'],
  [/\bmwf\b/g, '{1},{3},{5}'],
  [/\bt[/,&]? ?th\b/g, '{2},{4}'],
  [/(?<![a-z.]|t\/)m(?=[-/, ])/g, 'mon'],
  [/(?<=^|[-/, ])w(?=[-/,]| \d)/g, 'wed'],
  [/\bf\b/g, 'fri'],
];
const WORD = /([a-zа-я]{2,})(?:-feira)?\.?/g;
const JOINING_WORD = new RegExp(
  `(?<=[a-zа-я}]\\.?) ${RANGE_JOINT} (?=[a-zа-я]{2})`,
  'g'
);
const DAY_RUN = new RegExp(
  `(?:${RANGE_OPENING} |on )?(\\{\\d\\}(?:(?: ?[-,/&+] ?| |,? ${AND} )\\{\\d\\})*)`
);
const CLOSED_BEFORE_DAYS = new RegExp(`${CLOSED} ${DAY_RUN.source}[).]?$`);
const IS_CLOSED = new RegExp(`^(?:${CLOSED}|off|zu)$`);
const PUNCTUATION = new RegExp(`^[ ,;:|/()]+|(?: ${AND})?[ ,;:|/()]*$`, 'g');

/** Reads `9-12, 2-5pm` and `Mon-Fri 10-4; Sat 9-1`. Null unless the whole text is understood. */
export function parseOpenings(
  cell: string,
  order: DateOrder | null
): Opening[] | null {
  if (cell.length > LONGEST_HOURS) return null;
  const text = plainHours(cell).replace(
    /^open:? | only$|[;,] ?ph (?:off|closed)/g,
    ''
  );
  const ranges = parseRanges(text, order);
  if (ranges) return [{ weekdays: null, ranges }];
  const interrupted = parseInterrupted(text, order);
  if (interrupted) return interrupted;
  const withSets = DAY_SETS.reduce(
    (all, [words, days]) => all.replace(words, days),
    text
  );
  // Languages are tried one by one, as `di` is Tuesday in one and Sunday in another.
  for (const week of WEEKDAY_NAMES) {
    const numbered = withDayNumbers(withSets, week);
    const openings = numbered.includes('{') && parseNumbered(numbered);
    if (openings) return openings;
  }
  return null;
}

/** `8-5 (closed 12-1)`. A closure holds for all the hours before it, or else for those after it. */
function parseInterrupted(
  text: string,
  order: DateOrder | null
): Opening[] | null {
  const closure = closureIn(text);
  if (!closure) return null;
  const [open = [ALWAYS], others = []] = [closure.before, closure.after]
    .filter(Boolean)
    .map((part) => parseOpenings(part, order));
  if (!open || !others) return null;
  const parted = open.map(({ weekdays, ranges }) => ({
    weekdays,
    ranges: ranges.flatMap((range) => around(range, closure.gap)),
  }));
  const isCut = parted.some(({ ranges }, at) =>
    ranges.some((range) => !open[at].ranges.includes(range))
  );
  return isCut && parted.every(({ ranges }) => ranges.length > 0)
    ? [...parted, ...others]
    : null;
}

/** The days of a text such as `Mon/Wed`, which names no time. */
export function parseWeekdays(text: string): Weekday[] | null {
  return (
    (/^\D+$/.test(text) && parseOpenings(text, null)?.[0].weekdays) || null
  );
}

function dayIn(week: string[][], word: string): number {
  return (
    1 + week.findIndex((names) => names.some((name) => name.startsWith(word)))
  );
}

/** The day that a folded word names, in the first language that knows it. */
export function weekdayNamed(word: string): Weekday | null {
  const day =
    word.length > 1 &&
    WEEKDAY_NAMES.map((week) => dayIn(week, word)).find(Boolean);
  return day ? (day as Weekday) : null;
}

/** `mon to fri 9-5` becomes `{1}-{5} 9-5`. */
function withDayNumbers(text: string, week: string[][]): string {
  return text
    .replace(JOINING_WORD, '-')
    .replace(WORD, (whole, word: string) => {
      const day = dayIn(week, word);
      return day ? `{${day}}` : whole;
    });
}

function parseNumbered(text: string): Opening[] | null {
  const exception = CLOSED_BEFORE_DAYS.exec(text);
  const closed = daysOf(exception?.[1] ?? '');
  // Times and runs of days take turns, with times at both ends.
  const pieces = text
    .slice(0, exception?.index)
    .split(DAY_RUN)
    .map((piece) => piece.replace(PUNCTUATION, ''));
  if (pieces.length === 1) pieces.push('{1}-{7}', '');
  if (pieces[0] && pieces[pieces.length - 1]) return null;
  const toTimes = pieces[0] ? -1 : 1;

  const openings: DayOpening[] = [];
  for (let at = 1; at < pieces.length; at += 2) {
    const [weekdays, times] = [daysOf(pieces[at]), pieces[at + toTimes]];
    const ranges = meansAnyTime(times) ? [] : parseRanges(times, null);
    if (ranges) openings.push({ weekdays, ranges });
    else if (meansClosed(times)) closed.push(...weekdays);
    else return null;
  }
  const open = openings
    .map((opening) => {
      const elsewhere = openings
        .filter((other) => isException(other, opening))
        .flatMap(({ weekdays }) => weekdays);
      return {
        ...opening,
        weekdays: opening.weekdays.filter(
          (day) => ![...closed, ...elsewhere].includes(day)
        ),
      };
    })
    .filter(({ weekdays }) => weekdays.length > 0);
  return open.length > 0 ? open : null;
}

/** After `Mon-Fri 9-5`, `Wed 9-12` replaces that day's hours, while `Wed 6-8pm` adds to them. */
function isException(opening: DayOpening, rule: DayOpening): boolean {
  return (
    opening.weekdays.length < rule.weekdays.length &&
    rule.ranges.some((range) =>
      opening.ranges.some((own) => around(range, own)[0] !== range)
    )
  );
}

export function meansClosed(text: string): boolean {
  return IS_CLOSED.test(plainHours(text));
}

function daysOf(run: string): Weekday[] {
  const spans = [...run.matchAll(/\{(\d)\}(?: ?- ?\{(\d)\})?/g)];
  // `Mon-Wed-Fri` is a list.
  const isList = /- ?\{\d\} ?-/.test(run);
  return EVERY_DAY.filter((day) =>
    isList
      ? run.includes(String(day))
      : spans.some(
          ([, from, to = from]) =>
            (day - Number(from) + 7) % 7 <= (Number(to) - Number(from) + 7) % 7
        )
  );
}
