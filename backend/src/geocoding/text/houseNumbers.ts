import type { Country } from './countries';
import { hasRole, type Token, tokenize } from './tokens';

/** A house number as it stands in a query. */
export interface TypedNumber {
  start: number;
  end: number;
  parts: Token[];
  /** A word or sign says that its first part is a flat: "Unit 5-123". */
  startsWithFlat?: boolean;
}

const SUFFIXES = new Set(
  'bis ter quater hs huis bg ii iii iv rosso'.split(' ')
);
const BUILDING_PARTS = new Map([
  ...['k', 'korp', 'korpus'].map((word) => [word, 'k'] as const),
  ...['s', 'str', 'stroenie'].map((word) => [word, 's'] as const),
]);
const REPEATS = new Map([
  ['b', 'bis'],
  ['t', 'ter'],
  ['bis', 'b'],
  ['ter', 't'],
]);
const LONGEST_RANGE = 40;

/** "12 A" and "12a" give "12a", "4510 1/2" gives "4510-1-2", and "5 корпус 2" gives "5k2". */
export function numberKey(parts: Token[]): string {
  return parts
    .map((part, at) => {
      if (part.kind !== 'number')
        return BUILDING_PARTS.get(part.text) ?? part.text;
      const digits = part.text.replace(/^0+(?=\d)/, '');
      return parts[at - 1]?.kind === 'number' ? `-${digits}` : digits;
    })
    .join('');
}

function isFractionAt(tokens: Token[], at: number): boolean {
  const [above, below] = [tokens[at], tokens[at + 1]];
  return (
    below?.gap === '/' &&
    Number(above.text) < Number(below.text) &&
    (above.text === '1' || below.text.length === 1)
  );
}

/** Whether the token at `at` goes on with the house number before it. */
function continues(tokens: Token[], at: number): boolean {
  const [before, token, next] = [
    tokens[at - 1],
    tokens[at],
    tokens[at + 1] as Token | undefined,
  ];
  const numberFollows =
    next?.kind === 'number' && next.gap !== ',' && next.text.length < 4;
  if (BUILDING_PARTS.has(token.text) && numberFollows) return true;
  if (token.gap === ',')
    return before.kind === 'number' && /^(bis|ter|quater)$/.test(token.text);
  // A full stop closes a Hungarian number: "12. II/5".
  if (
    token.gap === '#' ||
    (before.dotted && before.kind === 'number' && next?.gap === '/')
  )
    return false;
  if (token.kind === 'number')
    return (
      token.gap !== ' ' ||
      (BUILDING_PARTS.has(before.text) && token.text.length < 4) ||
      isFractionAt(tokens, at)
    );
  if (token.kind !== 'letters') return false;
  if (token.gap === '')
    return token.text.length <= 2 || SUFFIXES.has(token.text);
  if (before.kind !== 'number')
    return token.gap === '/' && token.text.length === 1;
  // In "12 m. 3", "12 H0201" and "12 r/c" the letter names a flat.
  const namesFlat =
    token.gap === ' ' &&
    ((token.text === 'm' && numberFollows) ||
      (next?.gap === '' && next.text.length === 4) ||
      (next?.gap === '/' && next.kind === 'letters'));
  return (token.text.length === 1 && !namesFlat) || SUFFIXES.has(token.text);
}

/** The number that begins at `start` and ends by `limit`. */
export function numberAt(
  tokens: Token[],
  start: number,
  limit = tokens.length
): TypedNumber | null {
  if (tokens[start]?.kind !== 'number') return null;
  let end = start + 1;
  while (end < limit && continues(tokens, end)) end += 1;
  return { start, end, parts: tokens.slice(start, end) };
}

/** The number that ends just before `end`. */
export function numberBefore(tokens: Token[], end: number): TypedNumber | null {
  for (let start = Math.max(0, end - 6); start < end; start += 1) {
    const found = numberAt(tokens, start, end);
    if (found?.end === end) return found;
  }
  return null;
}

/** Whether it follows "Apt", "Floor" or the like. */
export function isFlatNumber(tokens: Token[], { start }: TypedNumber): boolean {
  const before = tokens[start - 1];
  return (
    tokens[start].gap !== ',' &&
    hasRole(before, 'unit') &&
    !hasRole(before, 'numberSign', 'company') &&
    !/^(house|haus)$/.test(before.key)
  );
}

function splitAt(parts: Token[], gaps: string): Token[][] {
  const groups: Token[][] = [];
  for (const part of parts)
    if (groups.length === 0 || (part.gap !== '' && gaps.includes(part.gap)))
      groups.push([part]);
    else groups[groups.length - 1].push(part);
  return groups;
}

/** The houses of "71-75", or none if it is not a range. */
function housesInRange(parts: Token[], country: Country): string[] {
  if (parts.length !== 2 || parts[1].gap !== '-') return [];
  const [from, to] = parts.map((part) => Number(part.text));
  if (
    !(to > from && to - from <= LONGEST_RANGE) ||
    (country.hyphenated && (from < 100 || !'US CA'.includes(country.code)))
  )
    return [];
  const step = (to - from) % 2 === 0 ? 2 : 1;
  return Array.from(
    { length: (to - from) / step + 1 },
    (_, at) => `${from + at * step}`
  );
}

/** The keys of a mapped number: its own, and those of the houses that it takes in. */
export function mappedKeys(
  number: string,
  country: Country
): { own: string[]; covered: string[] } {
  const parts = tokenize(number.replace(/\s+-\s+/, '-'));
  const isList = parts.every(
    (part) => part.gap !== ',' || part.kind === 'number'
  );
  const listed = isList ? splitAt(parts, ',') : [parts];
  const covered = listed.flatMap((house) => {
    const [first, second, ...more] = splitAt(house, '/');
    if (!second || more.length > 0) {
      const range = housesInRange(house, country);
      // In Queens, 82-11 is also written 8211.
      const joined =
        country.code === 'US' && /^\d+-\d\d$/.test(number)
          ? [number.replace('-', '')]
          : [];
      return range.length > 0 ? range : joined;
    }
    // Czech and Slovak houses have two numbers, and go by either.
    if (country.code === 'CZ' || country.code === 'SK')
      return [numberKey(first), numberKey(second)];
    const isLetters =
      first.length === 2 &&
      first[1].kind === 'letters' &&
      second[0].kind === 'letters';
    return isLetters
      ? [numberKey(first), numberKey([first[0], ...second])]
      : [];
  });
  return { own: listed.map(numberKey), covered };
}

/** What a typed number may mean when the map does not have it whole. */
export interface Fallback {
  key: string;
  /** The far end of a range, which must be mapped close by. */
  rangeEnd?: string;
  /** The part taken for a flat. If the street has such a house too, either may be meant. */
  rival?: string;
}

const DUTCH_FLOOR = /^(hs|huis|bg|i{1,3}|iv)$/;

/** "12m4" in Poland, a Finnish staircase, a Turkish door, a Dutch floor. */
function startsFlat(parts: Token[], at: number, { code }: Country): boolean {
  const { text, kind, gap } = parts[at];
  if (code === 'PL') return /^[a-z]?m$/.test(text) && at < parts.length - 1;
  if (code === 'NL') return DUTCH_FLOOR.test(text);
  return (
    kind === 'letters' &&
    gap === ' ' &&
    (code === 'FI' || (code === 'TR' && /^[dk]$/.test(text)))
  );
}

function behindFlat(
  { parts, startsWithFlat }: TypedNumber,
  country: Country
): Fallback | null {
  // A British "Unit 5-7" or "Flat 2/1" is all flat.
  const signs = !startsWithFlat
    ? country.flatAheadSigns
    : /US|CA|AU|NZ/.test(country.code)
      ? '/-'
      : '';
  const [flat, house, ...more] = splitAt(parts, signs);
  if (
    house?.[0].kind !== 'number' ||
    more.length > 0 ||
    flat.filter(({ kind }) => kind === 'number').length > 1
  )
    return null;
  const mayBeHouse = !startsWithFlat && house[0].gap === '-';
  return {
    key: numberKey(house),
    rival: mayBeHouse ? numberKey(flat) : undefined,
  };
}

function aheadOfFlat(parts: Token[], country: Country): Fallback[] {
  const keys = parts.flatMap((part, at) => {
    const house = numberKey(parts.slice(0, at));
    if (at === 0) return [];
    if (startsFlat(parts, at, country))
      return country.code === 'PL' ? house + part.text.slice(0, -1) : house;
    const isParted =
      part.kind === 'number' &&
      part.gap !== '' &&
      country.flatBehindSigns.includes(part.gap);
    return isParted &&
      !(at > 1 && parts[at - 1].gap === ' ' && parts[at - 1].kind === 'number')
      ? house
      : [];
  });
  return keys.reverse().map((key) => ({ key }));
}

/** The likeliest first. */
export function fallbacksOf(number: TypedNumber, country: Country): Fallback[] {
  const { parts } = number;
  const house = behindFlat(number, country);
  if (house || number.startsWithFlat) return house ? [house] : [];
  const repeat = REPEATS.get(parts[1].text);
  if (repeat && parts.length === 2 && country.code === 'FR')
    return [{ key: parts[0].text + repeat }];
  const houses = aheadOfFlat(parts, country);
  const range = housesInRange(parts, country);
  return houses.length > 0 || range.length === 0
    ? houses
    : [{ key: range[0], rangeEnd: range.at(-1) }];
}
