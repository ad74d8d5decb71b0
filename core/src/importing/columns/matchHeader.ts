import Fuse from 'fuse.js';
import { isAddressPart } from '../cells/address';
import {
  KNOWN_HEADERS,
  PARTY_PREFIXES,
  BARE_NUMBERS,
  PARTY_WORDS,
  RECIPIENT_WORDS,
  type Meaning,
} from './knownHeaders';
import { cellLine, wordsIn } from '../sheet';
import {
  SECOND_ADDRESS,
  UNKNOWN_HEADER,
  WEAK_RANK,
  type Header,
  type Party,
} from './headers';
import {
  headerWords,
  unitIn,
  weekdayIn,
  withoutCounting,
  withoutFiller,
} from './headerWords';
import { TRANSLATED_HEADERS } from './translatedHeaders';

type Match = Pick<Header, 'meaning' | 'key' | 'rank'> & Partial<Header>;
type LookUp = (key: string) => Match | undefined;

const LONGEST_HEADER = 120;
const SHORTEST_FUZZY = 6;
const OWNER =
  /^(?:customer|client|contact|person|stop|task|job|visit|order|name|location|address|addr|street|mailing|default|primary|your|site|service|property|fulfill?ment|pool|adresse|kunde|kunden|cliente|klienta|клиента|properties|attributes|fields)$/;
/** An `Email Address` or an `Item Country` is no place to drive to. */
const NOT_OF_A_PLACE =
  /^(?:e?mail|ip|mac|web|wallet|item|lineitem|product|tax|bank|card|birth|phone|artikel)$/;
/** Any other `… name` is the stop's, for want of a better one. */
const NOT_OF_A_STOP =
  /^(?:driver|route|vehicle|van|carrier|courier|user|file|middle|nick|variant|option|method|zone|team|rep|agent|order|fulfill?ment|service)$/;
const COUNTED: (Meaning | null)[] = [
  'windowStart',
  'windowEnd',
  'window',
  'phone',
  'note',
];
const NOTE_FOR = /^(?:notes?|instructions?|hinweise?) (?:for|fur|an)\b/;
const ASKED_FOR: Meaning[] = [
  'note',
  'postcode',
  'city',
  'fullAddress',
  'name',
];
const RECIPIENTS = wordsIn(RECIPIENT_WORDS);

const MATCHES = new Map<string, Match>();
for (const table of [TRANSLATED_HEADERS, KNOWN_HEADERS]) {
  const isTranslated = table === TRANSLATED_HEADERS;
  for (const [meaning, names] of Object.entries(table)) {
    wordsIn(names).forEach((key, rank) =>
      MATCHES.set(key, {
        meaning: meaning as Meaning,
        key,
        rank: BARE_NUMBERS.includes(key) ? WEAK_RANK - 1 : rank,
        isTranslated,
      })
    );
  }
}
const PARTIES = partiesByWord(PARTY_WORDS);
const PREFIX_PARTIES = partiesByWord(PARTY_PREFIXES);

function partiesByWord(
  table: Partial<Record<Party, string>>
): Map<string, Party> {
  return new Map(
    Object.entries(table).flatMap(([party, words]) =>
      wordsIn(words).map((word) => [word, party as Party])
    )
  );
}

/** What a header says, from the table of known headers alone. */
export function knownHeader(cell: string): Header {
  return describe(cell, exactMatch);
}

/** What a header says, forgiving a typing mistake. */
export function likelyHeader(cell: string): Header {
  const known = knownHeader(cell);
  return known.meaning ? known : describe(cell, nearMatch);
}

function describe(cell: string, lookUp: LookUp): Header {
  const text = cellLine(cell);
  if (!text || text.length > LONGEST_HEADER) return UNKNOWN_HEADER;
  const numbered = /^address (\d) - (.+)$/i.exec(text);
  if (numbered) {
    const header = describe(numbered[2], lookUp);
    // `Address 1 - Label` is "Home" or "Work", not the stop's label.
    return header.meaning === 'name'
      ? UNKNOWN_HEADER
      : { ...header, group: numbered[1] };
  }

  const all = headerWords(text);
  const unit = unitIn(all);
  const { party, words } = splitParty(all);
  const bare = withoutFiller(words);
  const match =
    lookUp(all.join('')) ??
    lookUp(withoutFiller(all).join('')) ??
    lookUp(words.join('')) ??
    lookUp(bare.join('')) ??
    numberedPartMatch(bare.join('')) ??
    loneWordMatch(all, bare, party) ??
    countedMatch(words) ??
    (text.includes('?')
      ? questionMatch(bare)
      : prefixedMatch(bare, party, lookUp)) ??
    (NOTE_FOR.test(all.join(' ')) ? exactMatch('notes') : undefined);
  const header = { ...UNKNOWN_HEADER, party, unit };
  // `Notes to Seller` and `Store Hours` only sound like a party's.
  if (
    match &&
    /(?:seller|other)$|^(?:storehours|businesshours)$/.test(match.key)
  )
    return { ...header, ...match, party: 'unnamed' };
  if (match) return { ...header, ...match };

  const withoutAside = text.replace(/\s*[([].*[)\]]\W*$/, '');
  return withoutAside === text
    ? header
    : { ...describe(withoutAside, lookUp), party, unit };
}

function splitParty(all: string[]): { party: Party; words: string[] } {
  const named = all
    .map((word) => PARTIES.get(word))
    .filter((party) => party !== undefined);
  return {
    party:
      named.find((party) => party !== 'recipient') ?? named[0] ?? 'unnamed',
    words: all.filter((word) => !PARTIES.has(word)),
  };
}

/** `City 1` belongs to a row's first address, and `City 2` to its second. */
function numberedPartMatch(key: string): Match | undefined {
  const [, part = '', number] = /^(\D+)([12])$/.exec(key) ?? [];
  const match = exactMatch(part);
  if (!match || !isAddressPart(match.meaning)) return undefined;
  return { ...match, group: number === '1' ? '' : SECOND_ADDRESS };
}

function countedMatch(words: string[]): Match | undefined {
  const rest = withoutCounting(words);
  if (rest.join('') === words.join('')) return undefined;
  const weekday = weekdayIn(words);
  const match =
    exactMatch(rest.length === 0 && weekday ? 'hours' : rest.join('')) ??
    exactMatch(withoutFiller(rest).join(''));
  return match && COUNTED.includes(match.meaning)
    ? { ...match, rank: match.rank + 0.5, isCounted: true, weekday }
    : undefined;
}

/** A known header behind further words: `Customer City`, `To City`, `Depot City`. */
function prefixedMatch(
  words: string[],
  party: Party,
  lookUp: LookUp
): Match | undefined {
  if (/^\d/.test(words[0] ?? '')) return undefined;
  for (let start = 1; start < words.length; start++) {
    if (NOT_OF_A_PLACE.test(words[start - 1])) return undefined;
    const prefix = words
      .slice(0, start)
      .filter((word) => !OWNER.test(word))
      .join(' ');
    const found = (prefix ? exactMatch : lookUp)(words.slice(start).join(''));
    if (!found) continue;
    const match = { ...found, rank: found.rank + 0.5 };
    const isSomeName =
      match.key === 'name' &&
      !PREFIX_PARTIES.has(prefix) &&
      party !== 'recipient';
    if (isSomeName)
      return words.some((word) => NOT_OF_A_STOP.test(word))
        ? undefined
        : { ...match, rank: prefix ? WEAK_RANK : match.rank };
    if (!prefix) return keepsMeaningWhenOwned(match, party) ? match : undefined;
    const named = PREFIX_PARTIES.get(prefix);
    const isPlace = isAddressPart(match.meaning);
    if (named && (isPlace || /name$|company|phone/i.test(match.meaning ?? '')))
      return { ...match, party: named };
    return isPlace ? { ...match, group: prefix } : undefined;
  }
  return undefined;
}

/** `Customer City` is a city, but `Order Time` is no window and `Address Type` no depot mark. */
function keepsMeaningWhenOwned({ meaning }: Match, party: Party): boolean {
  const standsAlone: (Meaning | null)[] = [
    'window',
    'depot',
    'task',
    'parcels',
    'name',
    'externalId',
    'service',
  ];
  return (
    (party === 'recipient' && meaning === 'name') ||
    !standsAlone.includes(meaning)
  );
}

/** A form's export has its questions for headers: `Which town do you live in?` */
function questionMatch(words: string[]): Match | undefined {
  if (words.some((word) => NOT_OF_A_PLACE.test(word))) return undefined;
  const matches = words.map(exactMatch);
  const match = ASKED_FOR.map((meaning) =>
    matches.find((each) => each?.meaning === meaning)
  ).find(Boolean);
  return match && { ...match, rank: match.rank + WEAK_RANK, party: 'unnamed' };
}

/** Headers such as `Recipient` or `Destination`, whose one word is also the word for a party. */
function loneWordMatch(
  all: string[],
  bare: string[],
  party: Party
): Match | undefined {
  const key = all.join('');
  if (RECIPIENTS.includes(key)) return { meaning: 'name', key, rank: 1 };
  const isPlace =
    /^(?:destinations?|shipto|billto|deliverto|dropoff|locations?|places?|stops|where|ziel|standort|destino|lieu|lugar|ubicacion|luogo|locatie|collectfrom|pickupfrom)$/.test(
      key
    ) ||
    ((party === 'recipient' || party === 'pickup') &&
      bare.join('') === 'location');
  return isPlace ? { meaning: 'fullAddress', key, rank: WEAK_RANK } : undefined;
}

export function exactMatch(key: string): Match | undefined {
  return MATCHES.get(key);
}

const namesByShape = new Map<string, Fuse<string>>();

/** Fuse matches parts of words, so it only sees names of about this length and the same first letter. */
function nearMatch(key: string): Match | undefined {
  if (key.length < SHORTEST_FUZZY) return undefined;
  const shape = `${key[0]}${key.length}`;
  let names = namesByShape.get(shape);
  if (!names) {
    const alike = [...MATCHES.keys()].filter(
      (name) =>
        name[0] === key[0] &&
        Math.abs(name.length - key.length) <= 1 &&
        // A short word of another language is too often near an English one.
        (name.length > 8 || !MATCHES.get(name)?.isTranslated)
    );
    names = new Fuse(alike, {
      threshold: Math.min(0.17, 1.5 / key.length),
      ignoreLocation: true,
    });
    namesByShape.set(shape, names);
  }
  const digits = key.replace(/\D/g, '');
  const nearest = names
    .search(key)
    .find(({ item }) => item.replace(/\D/g, '') === digits);
  const match = nearest && MATCHES.get(nearest.item);
  return match && { ...match, rank: match.rank + WEAK_RANK };
}
