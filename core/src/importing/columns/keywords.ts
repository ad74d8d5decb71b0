import { parseTask } from '../cells/loads';
import { parseMoment } from '../hours/moments';
import { parseOpenings } from '../hours/openingHours';
import { WEAK_RANK, type Header } from './headers';
import { headerWords, weekdayIn, withoutCounting } from './headerWords';
import type { Meaning } from './knownHeaders';
import { exactMatch } from './matchHeader';

/** `Shift start`, `Lunch hours` and `Item weight` are not the stop's. */
const OF_SOMETHING_ELSE =
  /^(?:driver|route|tour|vehicle|truck|depot|shift|break|lunch|pause|closed|not?|actual|planned|estimated|eta|created|ordered|call|item|lineitem|product|variant|unit|each|per|dim|dimensional|volumetric|chargeable|billable|tare|max|limit|capacity|price|rate|cost)$/;

function isAmount(value: string): boolean {
  return /^\d[\d.,' ]*\D{0,6}3?$/.test(value);
}

function isTimeOfDay(value: string): boolean {
  const moment = parseMoment(value, null);
  return Boolean(
    moment?.time &&
    !moment.date &&
    !moment.unclearDate &&
    /[:aphu]|^\d\d\.?[03]0$/i.test(value)
  );
}

function isHours(value: string): boolean {
  return /\d/.test(value) && parseOpenings(value, null) !== null;
}

/** Under `Shipping method`, a pickup is the customer's own. */
const OF_THE_CUSTOMER =
  /^(?:method|option|mode|fulfill?ment|shipping|versand|versandart|delivery|status)$/;

function namesTasks(words: string[], values: string[]): boolean {
  return (
    !words.some((word) => OF_THE_CUSTOMER.test(word)) &&
    words.some((word) => exactMatch(word)?.meaning === 'task') &&
    values.length > 0 &&
    values.every((value) => value.length > 1 && parseTask(value))
  );
}

/** The first that fits wins: `Hours from` is a start. */
const FITTING_VALUES: [Meaning, (value: string) => boolean][] = [
  ['windowStart', isTimeOfDay],
  ['windowEnd', isTimeOfDay],
  ['window', isHours],
  ['weight', isAmount],
  ['volume', isAmount],
  ['phone', (value) => /^[+(\d][\d() ./-]{6,}$/.test(value)],
];

/** Reads a header that the table lacks, such as `Appt start` or `Peso bruto`, by one known word that its values bear out. */
export function byKeyword(
  header: Header,
  title: string,
  values: string[]
): Header {
  const all = headerWords(title);
  if (all.some((word) => OF_SOMETHING_ELSE.test(word))) return header;
  if (namesTasks(all, values))
    return { ...header, meaning: 'task', rank: WEAK_RANK };
  // A Polish `Kod` may be any code, but no other has this shape.
  if (all[0] === 'kod' && values.some((value) => /^\d\d-\d{3}$/.test(value)))
    return { ...header, meaning: 'postcode', rank: WEAK_RANK };
  const words = withoutCounting(all);
  const meanings = words.map((word) => exactMatch(word)?.meaning);
  const [meaning] =
    FITTING_VALUES.find(
      ([meaning, fits]) =>
        meanings.includes(meaning) &&
        values.filter(fits).length >= Math.max(1, values.length / 2)
    ) ?? [];
  if (!meaning) return header;
  const key = words.join('');
  return {
    ...header,
    meaning,
    key,
    rank: WEAK_RANK,
    isCounted: key !== all.join(''),
    weekday: weekdayIn(all),
  };
}
