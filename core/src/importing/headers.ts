import Fuse from 'fuse.js';
import { KNOWN_HEADERS, PARTY_WORDS, type Meaning } from './knownHeaders';
import { cellLine, folded } from './sheet';

export type Party = keyof typeof PARTY_WORDS | 'unnamed';

export interface Header {
  meaning: Meaning | null;
  /** The known header that it matched. */
  key: string;
  /** Lower wins among columns of one meaning. */
  rank: number;
  party: Party;
  /** Which of a contact's addresses: the 2 in `Address 2 - Street`. */
  nth: number;
  /** For a duration: how many minutes one unit of the column is. */
  unitMin: number;
}

type Match = Pick<Header, 'meaning' | 'key' | 'rank'>;

export const UNKNOWN_HEADER: Header = {
  meaning: null,
  key: '',
  rank: 0,
  party: 'unnamed',
  nth: 1,
  unitMin: 1,
};

const LONGEST_HEADER = 60;
const SHORTEST_FUZZY = 6;
/** From here on a match is a guess: a near spelling, or a vague word such as `Location`. */
export const WEAK_RANK = 100;
const UNITS: [RegExp, number][] = [
  [/^(?:s|secs?|seconds?|sek|sekunden)$/, 1 / 60],
  [/^(?:h|hrs?|hours?|std|stunden)$/, 60],
];
const FILLER =
  /^(?:in|of|the|des|der|s|secs?|seconds?|sek|sekunden|mins?|minutes?|minuten|h|hrs?|hours?|std|stunden|optional|required|hh|mm|hhmm|24h|deg|degrees)$/;
const OWNER =
  /^(?:customer|client|contact|stop|task|job|order|location|address|mailing|adresse|kunde|kunden)$/;
const GERMAN_PARTY_PREFIX =
  /^(liefer|versand|rechnungs|empfanger|empfaenger|absender|kunden)(?=adresse|anschrift|str|ort|plz|postleitzahl|land|name|zeit|hinweis|fenster)/;

const MATCHES = new Map<string, Match>();
for (const [meaning, names] of Object.entries(KNOWN_HEADERS)) {
  names
    .split(/\s+/)
    .forEach((name, rank) =>
      MATCHES.set(name, { meaning: meaning as Meaning, key: name, rank })
    );
}
const PARTIES = new Map<string, Party>();
for (const [party, words] of Object.entries(PARTY_WORDS)) {
  for (const word of words.split(/\s+/)) PARTIES.set(word, party as Party);
}

/** What a header says, from the table of known headers alone. */
export function knownHeader(cell: string): Header {
  return describe(cell, (key) => MATCHES.get(key));
}

/** What a header says, forgiving a typing mistake. */
export function likelyHeader(cell: string): Header {
  const known = knownHeader(cell);
  return known.meaning ? known : describe(cell, nearMatch);
}

/** `No.` or `Nr.`: a house number in an address, and otherwise an ID. */
export function isBareNumber({ key }: Header): boolean {
  return /^(?:number|no|nr|nummer)$/.test(key);
}

function describe(
  cell: string,
  lookUp: (key: string) => Match | undefined
): Header {
  const text = cellLine(cell);
  if (!text || text.length > LONGEST_HEADER) return UNKNOWN_HEADER;
  const numbered = /^address (\d) - (.+)$/i.exec(text);
  if (numbered) {
    const header = describe(numbered[2], lookUp);
    // `Address 1 - Label` is "Home" or "Work", not the stop's label.
    return header.meaning === 'name'
      ? UNKNOWN_HEADER
      : { ...header, nth: Number(numbered[1]) };
  }

  const all = wordsOf(text.replace('#', ' number '));
  const unitMin =
    UNITS.find(([unit]) => all.some((word) => unit.test(word)))?.[1] ?? 1;
  const { party, words } = splitParty(all);
  const bare = words.filter((word) => !FILLER.test(word));
  const match =
    lookUp(all.join('')) ??
    lookUp(words.join('')) ??
    lookUp(bare.join('')) ??
    (OWNER.test(bare[0] ?? '')
      ? ownedMatch(lookUp(bare.slice(1).join('')), party)
      : undefined) ??
    loneWordMatch(all, bare, party);
  if (match) return { ...match, party, nth: 1, unitMin };

  const withoutAside = text.replace(/\s*[([].*[)\]]\W*$/, '');
  return withoutAside === text
    ? UNKNOWN_HEADER
    : { ...describe(withoutAside, lookUp), party, unitMin };
}

function wordsOf(text: string): string[] {
  return folded(text.replace(/([a-z])([A-Z])/g, '$1 $2'))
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

/** `Customer City` is a city, but `Order Time` is no window and `Address Type` no depot mark. */
function ownedMatch(match: Match | undefined, party: Party): Match | undefined {
  const standsAlone: (Meaning | null)[] = [
    'window',
    'depot',
    'name',
    'externalId',
    'service',
  ];
  const isRecipient = party === 'recipient' && match?.meaning === 'name';
  return match && (isRecipient || !standsAlone.includes(match.meaning))
    ? { ...match, rank: match.rank + 0.5 }
    : undefined;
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
