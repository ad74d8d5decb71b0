import { hasStreet } from '../cells/address';
import { closureIn } from '../hours/closures';
import { parseMoment } from '../hours/moments';
import { parseOpenings, weekdayNamed } from '../hours/openingHours';
import { plainHours } from '../hours/ranges';
import * as words from '../hours/timeWords';

const LIMIT = `(?:${words.ONLY_BEFORE}|${words.ONLY_AFTER}|between|zwischen|entre|tra|tussen|miedzy|mell[aeo][nm])`;
const CLOCK = String.raw`\d:\d\d|\d ?(?:[ap]\.?m|uhr|uur)\b|\d ?h(?:\d\d|\b)(?=.*\dh)|\dh\d\d\b|\d\.\d\d ?- ?\d\d?\.\d\d(?!\d)`;
/** No address holds these. */
const SURE_TIME = new RegExp(
  `${CLOCK}|(?:^|[ (])${LIMIT} (?:${words.BEFORE_CLOCK} ){0,2}(?:noon|\\d\\d?h?(?:$|[),]| (?:${words.AND}|${words.RANGE_JOINT}) (?:${words.BEFORE_CLOCK} )?\\d))`
);
/** Hours after a weekday or in brackets, and otherwise house numbers. */
const BARE_RANGE = /(?:^|[ (])\d\d? ?(?:-|to) ?\d\d?h?(?:$|[ ),;])/;
const TIME_WORD = new RegExp(
  `^(?:${Object.values(words)
    .filter((list) => typeof list === 'string')
    .join('|')
    .replace(/ /g, '|')}|[ap]m?|m|f|noon|midnight|open|only|feira|o'clock)$`
);
const UNIT_WORD =
  /(?:\b(?:apt|apartment|unit|suite|ste|flat|no|nr|building|bldg|block|dock|door|gate|bay|lot|room|floor|level|exit|hwy|highway|route)s?\.?|#)$/i;
/** A lone short day in another language is more likely the end of `Del Mar` or `Oak St`, and `MO` is Missouri. */
const DOUBTFUL_DAY = new RegExp(
  String.raw`^(?!(?:Mo|Di|Mi|Do|Fr|Sa|So)\b)\S{2,4} (?!(?:-|${words.RANGE_JOINT}|${words.AND}) (?!${LIMIT} )[a-zA-Z]{2,4}\b)`
);
const ENGLISH_DAY = /^(?:mon|tue|wed|thu|fri|sat|sun)/i;
/** In `1012 AB 12` nothing starts at noon. */
const AFTER_DUTCH_POSTCODE = /\b[A-Z]{2} \d\d?(?=$|,)/;
/** Times after `do not ring` or before `not possible` may be those to avoid. In capitals these are names: `Pas de Calais`. */
const NEGATION = String.raw`\b(?:[Nn]ot|NOT|no|[Nn]ever|[Dd]on['’]t|can['’]?n?o?t|out|[Cc]losed|nicht|keine?|pas|niet|geen|nie|non|não|inte|ikke)\b`;
const NEGATED_AHEAD = new RegExp(`${NEGATION}[^\\d,.;]{0,25}$`);
const NEGATED_BEHIND = new RegExp(
  `^${NEGATION}(?: (?:at |zu )?(?:home|hause|in|da|possible|möglich|available|deliver\\w+))?$`
);
const MAX_WORDS = 80;
const MAX_TRIMMED = 4;

interface TimedLine {
  text: string;
  times: string;
  /** What follows the times, where they end an address. */
  note: string;
}

export function mentionsTime(line: string): boolean {
  return SURE_TIME.test(plainHours(line.replace(AFTER_DUTCH_POSTCODE, '')));
}

/** Parts a time, a window or opening hours from the address before or after them. */
export function splitTimes(line: string): TimedLine {
  const plain = plainHours(line);
  const untimed = { text: line, times: '', note: '' };
  if (!SURE_TIME.test(plain) && !BARE_RANGE.test(plain)) return untimed;
  const all = line.split(' ');
  for (let from = 0; from < Math.min(all.length, MAX_WORDS); from++) {
    let to = from;
    while (to < all.length && isTimeWord(all[to])) to++;
    // The run may begin with the address's own last words, or end with its first.
    for (let start = from; start < Math.min(to, from + MAX_TRIMMED); start++) {
      for (let end = to; end > Math.max(start, to - MAX_TRIMMED); end--) {
        const [before, times, after] = [
          all.slice(0, start),
          all.slice(start, end),
          all.slice(end),
        ].map((part) => part.join(' '));
        const split = splitAround(before, times, after);
        if (split)
          return NEGATED_AHEAD.test(before) || NEGATED_BEHIND.test(after)
            ? untimed
            : split;
      }
    }
    from = to;
  }
  return untimed;
}

function isTimeWord(word: string): boolean {
  const plain = plainHours(word);
  return (
    !/\d{3}/.test(plain) &&
    (plain.match(/[a-z'\u0370-\u04ff]+/g) ?? []).every(
      (letters) => TIME_WORD.test(letters) || weekdayNamed(letters)
    )
  );
}

function trimmed(text: string): string {
  return text.replace(/^[-–—,;:|@ ]+|[-–—,;:|@ ]+$/g, '');
}

function splitAround(
  before: string,
  written: string,
  after: string
): TimedLine | null {
  const isBracketed = /^[([].*[)\]]\W?$/.test(written);
  const times = trimmed(written.replace(/[()[\]]/g, ''));
  if (
    /^[^([]*,$/.test(written.split(' ')[0]) &&
    written.includes(' ') &&
    !/[-–]/.test(written.split(' ')[0]) &&
    !ENGLISH_DAY.test(written)
  )
    return null;
  const openings = parseOpenings(times, null);
  if (!openings && !parseMoment(times, null)) return null;
  const hasDays = Boolean(openings?.[0].weekdays);
  if (
    hasDays &&
    DOUBTFUL_DAY.test(times) &&
    !ENGLISH_DAY.test(times) &&
    !isBracketed
  )
    return null;
  const [head, tail] = [trimmed(before), trimmed(after)];
  const hasClosure = closureIn(plainHours(times)) !== null;
  // `on` is no Swedish Wednesday before a date, and `closed` belongs to the hours behind it.
  if (/ (?:on|to|do|so)$/.test(times) && tail) return null;
  if (hasClosure && /\D$/.test(times) && BARE_RANGE.test(tail)) return null;
  // The house has its number already, and `2-3` is more likely a floor and door.
  const followsTown =
    /^(?:[6-9]|1\d)\b/.test(times) &&
    /^\d.*, .*\D$|^\d.*, .* \d{5}$/.test(head) &&
    hasStreet(head.split(',')[0]) &&
    !UNIT_WORD.test(head) &&
    !tail;
  if (
    !mentionsTime(times) &&
    !(
      openings &&
      /\d/.test(times) &&
      (hasDays || isBracketed || followsTown || hasClosure)
    )
  )
    return null;

  const takesHouseNumber =
    /^\d\d?(?:-\d\d?(?= [a-z]{4}))? /i.test(written) &&
    (UNIT_WORD.test(head) ||
      (head !== '' && !/\d/.test(head + tail) && hasStreet(`${head} 1`)));
  const takesNextNumber =
    / \d\d?$/.test(written) &&
    !/\d/.test(head) &&
    hasStreet(`1 ${tail.split(',')[0]}`) &&
    !/^\d/.test(tail);
  if (takesHouseNumber || takesNextNumber) return null;
  return /\d/.test(head)
    ? { text: head, times, note: tail }
    : { text: [head, tail].filter(Boolean).join(': '), times, note: '' };
}
