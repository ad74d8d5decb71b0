import { toHundredths, type Measure } from './vehicle';

/** `next` is what a bare number after this unit counts in, as the 6 of 12'6. */
type Unit = [spelling: RegExp, size: number, next?: number];

const INCH_M = 0.0254;
const POUND_T = 0.000_453_592_37;

const LENGTHS: Unit[] = [
  [/^(m|м|met(er|re|ro)s?|)$/, 1],
  [/^cm$/, 0.01],
  [/^mm$/, 0.001],
  [/^('|ft|foot|feet)$/, 12 * INCH_M, INCH_M],
  [/^("|''|in|inch|inches)$/, INCH_M],
];
const WEIGHTS: Unit[] = [
  [/^(t|т|to|tonnes?|tonnen|metrictons?|)$/, 1],
  [/^kgs?$/, 0.001],
  // A plain ton is taken for the smallest of the three.
  [/^(st|(short|us)?tons?)$/, 2000 * POUND_T],
  [/^(lt|longtons?)$/, 2240 * POUND_T],
  [/^cwt$/, 112 * POUND_T],
  [/^(lbs?|pounds?)$/, POUND_T],
];
const COUNTS: Unit[] = [[/^$/, 1]];
const DURATIONS: Unit[] = [
  [/^(d|days?)$/, 86_400],
  [/^(h|hrs?|hours?|std)$/, 3600, 60],
  [/^(m|mins?|minute[ns]?|)$/, 60],
  [/^(s|secs?|seconds?)$/, 1],
];
const SPEEDS: Unit[] = [
  [/^(km\/?h|kph|)$/, 1],
  [/^mph$/, 1.609_344],
  [/^knots?$/, 1.852],
];
const UNITS: Record<Measure, Unit[]> = {
  height: LENGTHS,
  width: LENGTHS,
  length: LENGTHS,
  weight: WEIGHTS,
  axleLoad: WEIGHTS,
  axles: COUNTS,
};
/** Limits that a country's law implies, where they are low enough to bind. */
const IMPLIED_KMH: [RegExp, number][] = [
  [/walk|living_street/, 7],
  [/bicycle_road/, 30],
  [/urban$|nsl_restricted/, 50],
];

/** A dash or a slash only after decimals, since 12-6 and 3 1/2 are single values. */
const BETWEEN_VALUES = /;|, |(?<=\.\d+ ?)[-–/]/;

/** The total of one or more numbers, each with its unit. */
function readAmount(text: string, units: Unit[]): number | undefined {
  const plain = text
    .toLowerCase()
    .replace(/^\s*(<=?|[~≈]|(ca|approx|about|max)\.?)/, '')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]/g, '"')
    .replace(/(?<=\d)[,. ](?=\d{3}\s*(kg|lb|pound))/g, '')
    .replace(/(?<=\d),(?=\d)/g, '.')
    .replace(/\(.*\)|\s|(?<=[a-z'])[.-]/g, '')
    .replace(/^(\d+)([mt])(\d+)$/, '$1.$3$2');
  if (!/^\.?\d/.test(plain)) return undefined;
  let total = 0;
  let next: number | undefined;
  for (const [, number, name] of plain.matchAll(/([\d.]+)([^\d.]*)/g)) {
    const unit = units.find(([spelling]) => spelling.test(name));
    if (!unit) return undefined;
    total += Number(number) * (name === '' && next ? next : unit[1]);
    next = unit[2];
  }
  return total > 0 ? total : undefined;
}

/** Several values hold at once, so the least counts. Of several lanes, the best can be taken. */
function readLimit(text: string, units: Unit[]): number | undefined {
  const lanes = text
    .split('|')
    .map((lane) =>
      Math.min(
        ...lane
          .split(BETWEEN_VALUES)
          .map((one) => readAmount(one, units) ?? Infinity)
      )
    );
  const limit = Math.max(...lanes);
  return limit < Infinity ? toHundredths(limit) : undefined;
}

/** In metres, tonnes or axles. */
export function readSize(text: string, measure: Measure): number | undefined {
  const units = UNITS[measure];
  // No sign allows a thousand tonnes or a hundred metres.
  if (units === WEIGHTS && /^\d{4,}$/.test(text))
    return readLimit(`${text} kg`, units);
  const isCentimetres = units === LENGTHS && /^\d{3}$/.test(text);
  return readLimit(isCentimetres ? `${text} cm` : text, units);
}

export function readKmh(text: string): number | undefined {
  return (
    readLimit(text.replace(/^[a-z-]+:(zone:?)?(?=\d)/i, ''), SPEEDS) ??
    IMPLIED_KMH.find(([name]) => name.test(text))?.[1]
  );
}

/** From minutes, `h:mm`, `h:mm:ss`, ISO 8601 or words. Of a range, the longer end. */
export function readSeconds(text: string): number | undefined {
  const choices = text.split(/[;–-]/).map((one) => {
    const words = one
      .trim()
      .replace(/^(\d+):(\d\d?):(\d\d)$/, '$1h$2m$3s')
      .replace(':', 'h')
      .replace(/^P(\d+D)?T?/i, '$1');
    return readAmount(words, DURATIONS) ?? 0;
  });
  return Math.max(...choices) || undefined;
}
