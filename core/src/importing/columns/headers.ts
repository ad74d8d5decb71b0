import Fuse from 'fuse.js';
import { isAddressPart } from '../cells/address';
import {
  KNOWN_HEADERS,
  PARTY_PREFIXES,
  PARTY_WORDS,
  type Meaning,
} from './knownHeaders';
import { cellLine, folded } from '../sheet';

export type Party = keyof typeof PARTY_WORDS | 'unnamed';

export interface Header {
  meaning: Meaning | null;
  /** The known header that it matched. */
  key: string;
  /** Lower wins among columns of one meaning. */
  rank: number;
  party: Party;
  /** Tells a row's addresses apart: the 2 in `Address 2 - Street`, the `depot` in `Depot City`. */
  group: string;
  /** For a duration: how many minutes one unit of the column is. */
  unitMin: number;
}

type Match = Pick<Header, 'meaning' | 'key' | 'rank'> & Partial<Header>;
type LookUp = (key: string) => Match | undefined;

export const UNKNOWN_HEADER: Header = {
  meaning: null,
  key: '',
  rank: 0,
  party: 'unnamed',
  group: '',
  unitMin: 1,
};

/** The group of `City 2` and its like. */
export const SECOND_ADDRESS = 'second';

const LONGEST_HEADER = 120;
const SHORTEST_FUZZY = 6;
/** From here on a match is a guess: a near spelling, or a vague word such as `Location`. */
export const WEAK_RANK = 100;
const UNITS: [RegExp, number][] = [
  [/^(?:s|secs?|seconds?|sek|sekunden)$/, 1 / 60],
  [/^(?:h|hrs?|hours?|std|stunden)$/, 60],
];
const FILLER =
  /^(?:in|of|the|des|der|de|di|s|secs?|seconds?|sek|sekunden|mins?|minutes?|minuten|h|hrs?|hours?|std|stunden|optional|required|hh|mm|hhmm|24h|deg|degrees|nach|preferred|requested|desired|gewunschte[rs]?)$/;
const OWNER =
  /^(?:customer|client|contact|person|stop|task|job|visit|order|name|location|address|street|mailing|default|primary|your|site|service|property|fulfill?ment|pool|adresse|kunde|kunden)$/;
/** An `Email Address` or an `Item Country` is no place to drive to. */
const NOT_OF_A_PLACE =
  /^(?:e?mail|ip|mac|web|wallet|item|lineitem|product|tax|bank|card|birth|phone|artikel)$/;
const NOTE_FOR = /^(?:notes?|instructions?|hinweise?) (?:for|fur|an)\b/;
const ASKED_FOR: Meaning[] = [
  'note',
  'postcode',
  'city',
  'fullAddress',
  'name',
];
const GERMAN_PARTY_PREFIX =
  /\b(liefer|versand|rechnungs|empfanger|empfaenger|absender|abhol|kunden)(?=adresse|anschrift|str|ort|plz|postleitzahl|land|name|zeit|hinweis|fenster)/;

const MATCHES = new Map<string, Match>();
for (const [meaning, names] of Object.entries(KNOWN_HEADERS)) {
  names
    .split(/\s+/)
    .forEach((name, rank) =>
      MATCHES.set(name, { meaning: meaning as Meaning, key: name, rank })
    );
}
const PARTIES = partiesByWord(PARTY_WORDS);
const PREFIX_PARTIES = partiesByWord(PARTY_PREFIXES);

function partiesByWord(
  table: Partial<Record<Party, string>>
): Map<string, Party> {
  return new Map(
    Object.entries(table).flatMap(([party, words]) =>
      words.split(/\s+/).map((word) => [word, party as Party])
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

/** Some headers only count in company: `Depot Street` with `Depot City`, and `X` with `Y`. Alone, they are as likely values. */
export function confirmedByEachOther(headers: Header[]): Header[] {
  function companyOf({ group, key }: Header): string {
    return key.length === 1 ? 'x and y' : group.replace(/^\d$/, '');
  }
  return headers.map((header) => {
    const company = companyOf(header);
    const isConfirmed =
      !company ||
      headers.some(
        (other) =>
          other.meaning !== header.meaning && companyOf(other) === company
      );
    return isConfirmed ? header : { ...UNKNOWN_HEADER, party: header.party };
  });
}

/** `Address 2` is a second line, but beside `City 2` it is the street of a second address. */
export function withSecondAddress(headers: Header[]): Header[] {
  const second = headers.find(({ group }) => group === SECOND_ADDRESS);
  return headers.map((header) =>
    header.meaning === 'line2' &&
    header.key.endsWith('2') &&
    header.party === second?.party &&
    !header.group
      ? { ...header, meaning: 'line1', group: SECOND_ADDRESS }
      : header
  );
}

/** `No.` or `Nr.`: a house number in an address, and otherwise an ID. */
export function isBareNumber({ key }: Header): boolean {
  return /^(?:number|no|nr|nummer)$/.test(key);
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

  const all = wordsOf(text.replace('#', ' number '));
  const unitMin =
    UNITS.find(([unit]) => all.some((word) => unit.test(word)))?.[1] ?? 1;
  const { party, words } = splitParty(all);
  const bare = words.filter((word) => !FILLER.test(word));
  const match =
    lookUp(all.join('')) ??
    lookUp(all.filter((word) => !FILLER.test(word)).join('')) ??
    lookUp(words.join('')) ??
    lookUp(bare.join('')) ??
    numberedPartMatch(bare.join('')) ??
    loneWordMatch(all, bare, party) ??
    (text.includes('?')
      ? questionMatch(bare)
      : prefixedMatch(bare, party, lookUp)) ??
    (NOTE_FOR.test(all.join(' ')) ? exactMatch('notes') : undefined);
  const header = { ...UNKNOWN_HEADER, party, unitMin };
  // `Notes to Seller` and `State/Prov/Other` only end like a party.
  if (match && /(?:seller|other)$/.test(match.key))
    return { ...header, ...match, party: 'unnamed' };
  if (match) return { ...header, ...match };

  const withoutAside = text.replace(/\s*[([].*[)\]]\W*$/, '');
  return withoutAside === text
    ? header
    : { ...describe(withoutAside, lookUp), party, unitMin };
}

function wordsOf(text: string): string[] {
  return folded(
    text.replace(/([a-z]|^[A-Z]{2}(?=[A-Z][a-z]))([A-Z])/g, '$1 $2')
  )
    .replace(GERMAN_PARTY_PREFIX, '$1 ')
    .replace(
      /^(shipping|billing|delivery|recipient|shipto|billto)(?=[a-z]{3})/,
      '$1 '
    )
    .replace(/\b(ship|bill|deliver|post|sold)[\W_]+to(?![a-z])/, (_, verb) =>
      verb === 'sold' ? verb : `${verb}to`
    )
    .replace(/\bship[\W_]+from/, 'shipfrom')
    .replace(/\bdrop[\W_]+off/, 'dropoff')
    .replace(/\bpick[\W_]+up/, 'pickup')
    .replace(/\bpost[\W_]+(code|town)/, 'post$1')
    .split(/[^a-z\d]+/)
    .filter(Boolean);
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

/** A known header behind further words: `Customer City`, `To City`, `Depot City`. */
function prefixedMatch(
  words: string[],
  party: Party,
  lookUp: LookUp
): Match | undefined {
  if (
    /^\d/.test(words[0] ?? '') ||
    words.some((word) => NOT_OF_A_PLACE.test(word))
  )
    return undefined;
  for (let start = 1; start < words.length; start++) {
    const prefix = words
      .slice(0, start)
      .filter((word) => !OWNER.test(word))
      .join(' ');
    const found = (prefix ? exactMatch : lookUp)(words.slice(start).join(''));
    if (!found) continue;
    const match = { ...found, rank: found.rank + 0.5 };
    if (!prefix) return keepsMeaningWhenOwned(match, party) ? match : undefined;
    const named = PREFIX_PARTIES.get(prefix);
    const isPlace = isAddressPart(match.meaning);
    if (named && (isPlace || /name$|company/i.test(match.meaning ?? '')))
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
  if (
    /^(?:recipient|consignee|receiver|buyer|empfanger|empfaenger)$/.test(key)
  ) {
    return { meaning: 'name', key, rank: 1 };
  }
  const isPlace =
    /^(?:destinations?|shipto|billto|deliverto|dropoff|locations?|places?|stops|where|ziel|standort)$/.test(
      key
    ) ||
    (party === 'recipient' && bare.join('') === 'location');
  return isPlace ? { meaning: 'fullAddress', key, rank: WEAK_RANK } : undefined;
}

function exactMatch(key: string): Match | undefined {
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
      (name) => name[0] === key[0] && Math.abs(name.length - key.length) <= 1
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
