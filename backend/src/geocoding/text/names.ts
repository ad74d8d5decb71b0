import { remembered } from '../remembered';
import { hasRole, relinked, type Token, tokenize } from './tokens';

export type NameKind = 'street' | 'place' | 'area';

/** What each liberty taken with a name costs. From `omitted` up, it may mean another name, and from `guess` up it is never accepted. */
export const COST = {
  slight: 1,
  omitted: 4,
  typo: 6,
  guess: 15,
  loose: 20,
} as const;

/** One way to write a name. */
export interface Wording {
  words: Token[];
  cost: number;
}

export interface Name {
  kind: NameKind;
  words: Token[];
  /** The words that tell it from other names. */
  telling: Token[];
  wordings: Wording[];
}

const TOWN_CONNECTORS = new Set(
  'am an im in ob bei upon on sur en aan nad pod'.split(' ')
);
const NUMBERED_ROADS = ['route', 'highway'];
const GLYPH_TOWN_ENDINGS = '市区區町村县縣시구군';

/** The sign for city, ward or county that ends such a name in Chinese, Japanese and Korean. */
export function endsTownName({ kind, key }: Token): boolean {
  return kind === 'glyph' && GLYPH_TOWN_ENDINGS.includes(key);
}

function isGeneric(word: Token): boolean {
  return hasRole(word, 'leadingType', 'trailingType', 'particle', 'direction');
}

function isDirection(word: Token | undefined): boolean {
  return (
    word !== undefined &&
    /^(north|south|east|west)/.test(word.forms.at(-1) ?? '') &&
    hasRole(word, 'direction')
  );
}

/** "улица Ленина" is also "Ленина улица" and "Ленина". */
function withTypeMoved({ words, cost }: Wording): Wording[] {
  const first = words[0];
  const last = words[words.length - 1];
  const leads = hasRole(first, 'leadingType');
  const trails = hasRole(last, 'trailingType');
  if (words.length < 2 || (!leads && !trails)) return [];
  const wordings: Wording[] = [];
  if (leads && hasRole(first, 'trailingType'))
    wordings.push({ words: [...words.slice(1), first], cost });
  if (trails && hasRole(last, 'leadingType'))
    wordings.push({ words: [last, ...words.slice(0, -1)], cost });
  const rest = leads ? words.slice(1) : words.slice(0, -1);
  if (
    leads !== trails &&
    rest.some(
      (word) =>
        word.kind === 'letters' && !hasRole(word, 'particle', 'direction')
    )
  )
    wordings.push({ words: rest, cost: cost + COST.omitted });
  return wordings;
}

/** South Main Street has a northern twin with the same numbers, even where the extract lacks it. */
function costWithout(direction: Token): number {
  return direction.forms.some((form) => /^(north|south|east|west)$/.test(form))
    ? COST.guess
    : COST.omitted;
}

/** "North Main Street" is also "Main Street North" and "Main Street". */
function withDirectionMoved(words: Token[]): Wording[] {
  if (words.length < 3) return [];
  const first = words[0];
  const last = words[words.length - 1];
  const wordings: Wording[] = [];
  if (isDirection(first))
    wordings.push(
      { words: [...words.slice(1), first], cost: COST.omitted },
      { words: words.slice(1), cost: costWithout(first) }
    );
  if (isDirection(last))
    wordings.push(
      { words: [last, ...words.slice(0, -1)], cost: COST.omitted },
      { words: words.slice(0, -1), cost: costWithout(last) }
    );
  return wordings;
}

function isForename({ key, roles }: Token): boolean {
  // Slavic names stand in the genitive: Adama, Marii, Jerzego.
  const stems = [
    key.slice(0, -1),
    `${key.slice(0, -1)}a`,
    key.replace(/ego$/, 'y'),
  ];
  return (
    roles.has('givenName') ||
    roles.has('title') ||
    (/(a|ii|y|ego)$/.test(key) &&
      stems.some((stem) => hasRole(tokenize(stem)[0], 'givenName')))
  );
}

/** "Via Giuseppe Garibaldi" is also "Via Garibaldi". Saints keep their title. */
function withoutForenames(words: Token[]): Wording[] {
  if (hasRole(words.at(-1), 'trailingType')) return [];
  const head = hasRole(words[0], 'leadingType') ? 1 : 0;
  const wordings: Wording[] = [];
  for (let at = head; at < words.length - 1; at += 1) {
    const word = words[at];
    if (hasRole(word, 'particle')) continue;
    if (
      !isForename(word) ||
      hasRole(word, 'modifier') ||
      (/^s(an|ain|a?o|w|v)/.test(word.key) && hasRole(word, 'title'))
    )
      break;
    const rest = words.slice(at + 1);
    if (rest.some((other) => other.key.length > 3 && !isGeneric(other)))
      wordings.push({
        words: [...words.slice(0, head), ...rest],
        cost: COST.omitted,
      });
  }
  return wordings;
}

/** "State Route 27" is also "Route 27" and "Highway 27". */
function asNumberedRoad(words: Token[]): Wording[] {
  const [type, number] = words.slice(-2);
  const isNumbered =
    number?.kind === 'number' &&
    NUMBERED_ROADS.some((word) => type.forms.includes(word));
  return isNumbered
    ? NUMBERED_ROADS.map((word) => ({
        words: [...tokenize(word), number],
        cost: COST.omitted,
      }))
    : [];
}

function streetWordings(words: Token[]): Wording[] {
  const whole = [{ words, cost: 0 }, ...withoutForenames(words)];
  return [
    ...whole,
    ...whole.flatMap(withTypeMoved),
    ...withDirectionMoved(words),
    ...asNumberedRoad(words),
  ];
}

/** "Stadt Feldkirch", "Buchs (SG)" and "Frankfurt am Main" are known by one word. */
function areaWordings(words: Token[]): Wording[] {
  const from =
    words.length > 1 &&
    words[0].key.length > 2 &&
    hasRole(words[0], 'townPrefix')
      ? 1
      : 0;
  const cut = words.findIndex(
    (word, at) =>
      at > from && (word.gap === ',' || TOWN_CONNECTORS.has(word.key))
  );
  const glyphEnding = words.length > 2 && endsTownName(words[words.length - 1]);
  const short = words.slice(from, cut > 0 ? cut : glyphEnding ? -1 : undefined);
  const unconnected = words.filter(
    (word, at) => at === 0 || !TOWN_CONNECTORS.has(word.key)
  );
  const shorter = [
    { words: unconnected, cost: 0 },
    { words: short, cost: COST.slight },
  ];
  return [
    { words, cost: 0 },
    ...shorter.filter((wording) => wording.words.length < words.length),
  ];
}

function readName(kind: NameKind, text: string): Name {
  const words = tokenize(text);
  // Every word of "Tower Road" may be a street type, but only the last is one here.
  const untyped = words.filter(
    (word, at) =>
      !(at === words.length - 1
        ? hasRole(word, 'trailingType')
        : at === 0 && hasRole(word, 'leadingType'))
  );
  const telling =
    [words.filter((word) => !isGeneric(word)), untyped].find(
      ({ length }) => length > 0
    ) ?? words;
  const wordings =
    kind === 'street'
      ? streetWordings(words)
      : kind === 'area'
        ? areaWordings(words)
        : [{ words, cost: 0 }];
  return {
    kind,
    words,
    telling,
    wordings: wordings.map((wording) =>
      wording.words === words
        ? wording
        : { ...wording, words: relinked(wording.words) }
    ),
  };
}

const NAMES_KEPT = 8_000;
const readers = {
  street: remembered(NAMES_KEPT, (text: string) => readName('street', text)),
  place: remembered(NAMES_KEPT, (text: string) => readName('place', text)),
  area: remembered(NAMES_KEPT, (text: string) => readName('area', text)),
};

export function nameOf(kind: NameKind, text: string): Name {
  return readers[kind](text);
}
