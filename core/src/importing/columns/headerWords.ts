import { LOAD_UNITS } from '../cells/loads';
import { WEEKDAY_NAMES } from '../hours/timeWords';
import { folded, wordsIn } from '../sheet';
import type { Weekday } from '../../time';
import { KNOWN_HEADERS, PARTY_WORDS } from './knownHeaders';
import { TRANSLATED_HEADERS } from './translatedHeaders';

export const SECOND_WORDS = wordsIn('s sec secs second seconds sek sekunden');
export const MINUTE_WORDS = wordsIn(
  'min mins minute minutes minuten minutos minuti minut мин'
);
export const HOUR_WORDS = wordsIn('h hr hrs hour hours std stunden');

const UNITS = new Set([
  ...SECOND_WORDS,
  ...MINUTE_WORDS,
  ...HOUR_WORDS,
  ...LOAD_UNITS.weightKg.keys(),
  ...LOAD_UNITS.volumeM3.keys(),
]);
const FILLER = new Set(
  wordsIn(`in of the des der de di d du da do del della en em w в optional required hh mm hhmm 24h deg degrees nach
    preferred requested desired gewünschte gewünschter gewünschtes`)
);
/** Words that tell a row's windows or phone numbers apart. */
const COUNTING =
  /^(?:\d|1st|2nd|3rd|first|second|morning|afternoon|evening|am|pm|vormittag|nachmittag|matin|apresmidi|manana|manha|tarde|mattina|pomeriggio|ochtend|middag|rano)$/;
const KNOWN = new Set(
  [KNOWN_HEADERS, TRANSLATED_HEADERS].flatMap(Object.values).flatMap(wordsIn)
);
const OWNERS = new Set([
  'kunden',
  ...Object.values(PARTY_WORDS).flatMap(wordsIn),
]);

/** As databases shorten their columns' names. */
const ABBREVIATIONS = new Map(
  Object.entries({
    nbr: 'number',
    nm: 'name',
    cd: 'code',
    ord: 'order',
    cust: 'customer',
    wgt: 'weight',
    ph: 'phone',
    ln: 'line',
    dlv: 'delivery',
    deliv: 'delivery',
    svc: 'service',
    instr: 'instructions',
    pu: 'pickup',
  })
);

export function headerWords(text: string): string[] {
  return folded(
    text
      .replace(/^q?\d\d?[._):-]+ ?(?=\D)/i, '')
      .replace(/(gew.*)\bto\W*$/i, '$1t')
      .replace('#', ' number ')
      .replace('№', ' номер ')
      .replace(/\bn\.? ?[º°]/i, ' numero ')
      .replace(/([a-z]|^[A-Z]{2}(?=[A-Z][a-z]))([A-Z])/g, '$1 $2')
  )
    .replace(/\bde la? |\bde l['’]|\bpara [ao] /, '')
    .replace(
      /^(shipping|billing|delivery|recipient|shipto|billto)(?=[a-z]{3})/,
      '$1 '
    )
    .replace(/\b(ship|bill|deliver|post|sold)[\W_]+to(?![a-z])/, (_, verb) =>
      verb === 'sold' ? verb : `${verb}to`
    )
    .replace(
      /(apres(?=.midi)|ship(?=.from)|drop(?=.off)|pick(?=.up)|post(?=.code|.town)|\bcu(?:bic)?(?=\W+[fimy]))[\W_]+/g,
      '$1'
    )
    .replace(/(\D)0(\d)$/, '$1$2')
    .split(/[^a-z\d\u0370-\u04ff]+/)
    .filter(Boolean)
    .flatMap((word) => ABBREVIATIONS.get(word) ?? partsOf(word));
}

/** German, Dutch and the Nordic languages join whose it is to what it is: `Lieferort`, `Leveringspostnr`. */
function partsOf(word: string): string[] {
  if (KNOWN.has(word)) return [word];
  for (let at = 3; at < word.length - 1; at++) {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    const owner = [head, head.replace(/s$/, '')].find((each) =>
      OWNERS.has(each)
    );
    if (owner && KNOWN.has(tail) && (tail.length > 2 || tail === 'by'))
      return [owner, tail];
    if (
      KNOWN.has(head) &&
      OWNERS.has(tail) &&
      tail.length > 7 &&
      !OWNERS.has(word)
    )
      return [head, tail];
  }
  return [word];
}

/** `t` and `l` are units only after another word. */
export function unitIn(words: string[]): string {
  return (
    words
      .filter((word, at) => UNITS.has(word) && (at > 0 || word.length > 1))
      .pop() ?? ''
  );
}

/** A cell such as `(kg)`, in a row of units under the headers. */
export function loneUnit(cell: string): string {
  const unit = folded(cell).replace(/[()[\] .]/g, '');
  return UNITS.has(unit) ? unit : '';
}

export function withoutFiller(words: string[]): string[] {
  return words.filter((word) => !FILLER.has(word) && !UNITS.has(word));
}

export function weekdayIn(words: string[]): Weekday | null {
  for (const week of WEEKDAY_NAMES) {
    const day = week.findIndex(([name]) =>
      words.some(
        (word) =>
          word.length >= (words.length > 1 ? 3 : 2) && name.startsWith(word)
      )
    );
    if (day >= 0) return (day + 1) as Weekday;
  }
  return null;
}

/** `open_time1`, `Window 2 start` and `Monday open`, without the number or the day. */
export function withoutCounting(words: string[]): string[] {
  return words
    .filter(
      (word) =>
        !COUNTING.test(word) &&
        !(word.length >= (words.length > 1 ? 3 : 2) && weekdayIn([word]))
    )
    .map((word) => word.replace(/^(\D+)\d(\D*)$/, '$1$2'));
}
