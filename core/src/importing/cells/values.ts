import { parseCoordinates, type Point } from '../../geo';
import { MAX_SERVICE_MIN, type Priority } from '../../model';
import type { Warn } from '../candidate';
import { cellLine, folded, wordsIn } from '../sheet';

export type PriorityOrder = 'smallest-first' | 'largest-first';

interface PriorityScale {
  order: PriorityOrder | null;
  smallest: number;
  largest: number;
}

const NUMBER = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;

/** With a decimal point or a decimal comma. */
function parseNumber(cell: string): number | null {
  const text = cell.replace('\u2212', '-');
  return NUMBER.test(text) ? Number(text.replace(',', '.')) : null;
}

export function isDegrees(value: string): boolean {
  return (
    /[.,]\d{3}/.test(value) && Math.abs(parseNumber(value) ?? Infinity) <= 180
  );
}

const AMOUNT = '(\\d+(?:[.,]\\d+)?)';
const WORDED_DURATION = new RegExp(
  `^(?:pt)?(?:${AMOUNT} ?(?:h|hrs?|hours?|std|stunden?)\\.? ?)?(?:${AMOUNT} ?(?:m|mins?|minutes?|minuten?|minut[oi]s?|minut|мин|минут|'|$)\\.? ?)?(?:${AMOUNT} ?(?:s|secs?|seconds?|sek|sekunden)\\.?)?$`
);

export function parseMinutes(text: string, unitMin: number): number | null {
  const plain = parseNumber(text);
  if (plain !== null) return plain < 0 ? null : plain * unitMin;
  const parts =
    /^(\d+):([0-5]\d)(?::([0-5]\d))?(?: ?h)?$/.exec(text) ??
    WORDED_DURATION.exec(folded(text));
  if (!parts || !/\d/.test(text)) return null;
  const [hours, minutes, seconds] = parts
    .slice(1)
    .map((part) => parseNumber(part ?? '') ?? 0);
  return hours * 60 + minutes + seconds / 60;
}

export function readServiceMin(
  cell: string | undefined,
  unitMin: number,
  warn: Warn
): number | null {
  // Elsewhere this stands for an empty cell. Here it may as well mean no time at all.
  const text = /^\s*n\/a\s*$/i.test(cell ?? '') ? 'n/a' : cellLine(cell);
  if (!text) return null;
  const minutes = parseMinutes(text, unitMin);
  if (minutes === null) {
    warn(
      'bad_service',
      `"${text}" is not a length of time, so the default service time is used.`
    );
    return null;
  }
  if (Math.round(minutes) > MAX_SERVICE_MIN) {
    warn(
      'service_capped',
      `The service time "${text}" is over the limit and was cut to ${MAX_SERVICE_MIN} minutes.`
    );
    return MAX_SERVICE_MIN;
  }
  return Math.round(minutes);
}

const PRIORITY_WORDS: [RegExp, Priority][] = [
  [
    /^(?:h|hi|high|highest|very high|c|critical|urgent|rush|express|asap|top|important|vip|yes|y|true|x|!+|hoch|dringend|eilig|wichtig|ja|wahr|haute|elevee|alta|urgente|hoog|wysoki|pilne|vysoka|hog|hoj|hoy|высокии|срочно)$/,
    'high',
  ],
  [
    /^(?:m|med|medium|n|normal|standard|regular|default|auto|none|no|false|mittel|nein|falsch|normale|moyenne|media|normaal|normalny|sredni|обычныи|среднии)$/,
    'normal',
  ],
  [
    /^(?:l|lo|low|lowest|very low|niedrig|gering|tief|basse|faible|baja|baixa|bassa|laag|niski|nizka|lag|lav|низкии)$/,
    'low',
  ],
];

export function parsePriorityWord(text: string): Priority | null {
  const word = folded(text).replace(/^\d ?[-.:] ?|[ -]?priority ?|\.$/g, '');
  return PRIORITY_WORDS.find(([words]) => words.test(word))?.[1] ?? null;
}

/** `2` or `P2`. */
export function parsePriorityNumber(text: string): number | null {
  return parseNumber(text.replace(/^p(?=\d)/i, ''));
}

export function readPriority(
  text: string,
  scale: PriorityScale,
  warn: Warn
): Priority {
  if (!text) return 'normal';
  const word = parsePriorityWord(text);
  if (word) return word;
  const number = parsePriorityNumber(text);
  if (number !== null && scale.order) return onScale(number, scale);
  const cause =
    number === null
      ? 'is not low, normal or high'
      : 'does not say whether small or large numbers come first';
  warn('bad_priority', `The priority "${text}" ${cause}, so it is normal.`);
  return 'normal';
}

function onScale(
  number: number,
  { order, smallest, largest }: PriorityScale
): Priority {
  // A column of 0 and 1 marks the urgent stops; the others are not "low".
  if (smallest === 0 && largest <= 1)
    return number === (order === 'largest-first' ? 1 : 0) ? 'high' : 'normal';
  const bottom = Math.min(smallest, 1);
  const share = (number - bottom) / (Math.max(largest, bottom + 2) - bottom);
  const urgency = order === 'largest-first' ? share : 1 - share;
  if (urgency > 0.67) return 'high';
  return urgency < 0.33 ? 'low' : 'normal';
}

/** Without repeats, whatever their case. */
export function readTags(texts: string[]): string[] {
  const tags = new Map<string, string>();
  for (const text of texts) {
    for (const piece of text.split(/[,;|\n]|:::/)) {
      const tag = piece.replace(/\s+/g, ' ').trim();
      // Google Contacts marks its own groups with a star.
      if (tag && !tag.startsWith('* ') && !tags.has(tag.toLowerCase()))
        tags.set(tag.toLowerCase(), tag);
    }
  }
  return [...tags.values()];
}

const DEGREES =
  /^([NSEWO])? ?([^NSEWO°]+?) ?(?:° ?(?:([\d.,]+) ?['′] ?(?:([\d.,]+) ?(?:"|″|''))?)?)? ?([NSEWO])?$/i;

function parseDegrees(
  text: string,
  negative: string,
  positive: string
): number | null {
  const [, before, amount, minutes = '0', seconds = '0', after] =
    DEGREES.exec(text) ?? [];
  const whole = parseNumber(amount ?? text);
  const fraction =
    (parseNumber(minutes) ?? 0) / 60 + (parseNumber(seconds) ?? 0) / 3600;
  const degrees =
    whole === null
      ? null
      : whole + (/^[-−]/.test(amount ?? '') ? -fraction : fraction);
  const side = (before ?? after)?.toUpperCase();
  if (degrees === null || !side) return degrees;
  if (side === negative) return -Math.abs(degrees);
  return positive.includes(side) ? degrees : null;
}

/** `latText` may hold both numbers. */
export function readPoint(
  latText: string,
  lonText: string,
  warn: Warn
): Point | null {
  if (!latText && !lonText) return null;
  const lat = parseDegrees(latText, 'S', 'N');
  const lon = parseDegrees(lonText, 'W', 'EO');
  const pair =
    lat !== null && lon !== null
      ? `${lat.toFixed(7)}, ${lon.toFixed(7)}`
      : null;
  const point = parseCoordinates(pair ?? (lonText ? '' : latText));
  // Exports write 0, 0 for "unknown".
  if (point && (point.lat !== 0 || point.lon !== 0)) return point;
  const written = [latText, lonText].filter(Boolean).join(', ');
  warn(
    'bad_coordinates',
    `"${written}" is not a usable latitude and longitude, so it was left out.`
  );
  return null;
}

const YES = wordsIn('1 1.0 x y yes true ja wahr oui vrai sí sim tak ano да');
const NO = wordsIn(
  '0 0.0 n no false nein falsch non faux não nee nie ne nej нет'
);

export function isYes(text: string): boolean {
  return YES.includes(folded(text));
}

export function isNo(text: string): boolean {
  return NO.includes(folded(text));
}

export function isRoundedId(id: string): boolean {
  return /^\d(?:[.,]\d+)?E\+\d+$/i.test(id);
}

/** Gives '' for a word that only stands in for an ID. */
export function readId(id: string, warn: Warn): string {
  if (isRoundedId(id))
    warn(
      'rounded_id',
      `A spreadsheet has rounded the ID to ${id}. Export it again with the column as text.`
    );
  return /^(?:n\.?a\.?|nil|none|unknown|pending|new|tb[acd]|k\. ?a\.|s\/n)$/i.test(
    id
  )
    ? ''
    : id.replace(/^(\d+)\.0$/, '$1');
}
