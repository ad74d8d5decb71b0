import type { Country } from './countries';
import { hasRole, type Token, tokenize } from './tokens';

/** A house number as it stands in a query. */
export interface TypedNumber {
  start: number;
  end: number;
  parts: Token[];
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
  if (token.gap === ',' || token.gap === '#') return false;
  if (token.kind === 'number')
    return (
      token.gap !== ' ' ||
      (BUILDING_PARTS.has(before.text) && token.text.length < 4) ||
      (token.text === '1' && next?.gap === '/' && next.text === '2')
    );
  if (token.kind !== 'letters') return false;
  if (token.gap === '')
    return token.text.length <= 2 || SUFFIXES.has(token.text);
  if (before.kind !== 'number')
    return token.gap === '/' && token.text.length === 1;
  // In "12 m. 3" and "12 r/c" the letter names a flat.
  const namesFlat =
    token.gap === ' ' &&
    ((token.text === 'm' && numberFollows) ||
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

/**
 * What else a typed number may mean when the map does not have it whole. Every key of a choice
 * must be on the street, and the first is the house.
 */
export function fallbackKeys(
  { parts }: TypedNumber,
  country: Country
): string[][] {
  const range = housesInRange(parts, country);
  if (range.length > 0) return [[range[0], range[range.length - 1]]];
  const repeat = REPEATS.get(parts[1].text);
  if (repeat && parts.length === 2 && country.code === 'FR')
    return [[parts[0].text + repeat]];
  // In Finland a letter that stands apart is a staircase.
  if (
    country.code === 'FI' &&
    parts[1].kind === 'letters' &&
    parts[1].gap === ' '
  )
    return [[numberKey([parts[0]])]];
  const groups = splitAt(
    parts,
    country.code === 'NL' || country.code === 'CA' ? '/-' : '/'
  );
  if (
    groups.length < 2 ||
    groups[1][0].kind !== 'number' ||
    groups[0].some(
      (part) => part.gap === ' ' && part !== parts[0] && part.kind === 'number'
    )
  )
    return [];
  if (country.flatAfterSlash) return [[numberKey(groups[0])]];
  return country.flatBeforeSlash
    ? [[numberKey(groups[groups.length - 1])]]
    : [];
}
