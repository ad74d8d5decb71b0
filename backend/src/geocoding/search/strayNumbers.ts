import { numberAt, numberKey } from '../text/houseNumbers';
import type { Span } from '../text/nameMatch';
import { hasRole, type Token } from '../text/tokens';
import { startsSegment } from './readings';
import type { Leftovers } from './strayWords';

function isJoined(token: Token | undefined): boolean {
  return token !== undefined && ['', '/', '-'].includes(token.gap);
}

/** "Apt 4", "#4", "Flat no. 2/1", "3. Stock". */
function isLabelled(tokens: Token[], free: boolean[], at: number): boolean {
  const isLabel = (other: number): boolean =>
    free[other] &&
    (hasRole(tokens[other], 'unit') || tokens[other].kind === 'glyph');
  if (tokens[at].gap === '#') return true;
  // A floor in a cell of its own, behind the house: "45, 2., th".
  if (
    tokens[at].dotted &&
    tokens[at].text.length === 1 &&
    tokens[at].gap === ',' &&
    tokens[at + 1]?.gap === ','
  )
    return true;
  if (
    !startsSegment(tokens, at + 1) &&
    isLabel(at + 1) &&
    !(tokens[at + 1].gap === '' && /^[a-z]$/.test(tokens[at + 1].text)) &&
    (startsSegment(tokens, at + 2) ||
      !free[at + 2] ||
      tokens[at + 2].kind !== 'number' ||
      tokens[at].dotted)
  )
    return true;
  if (startsSegment(tokens, at) || !free[at - 1]) return false;
  return (
    isLabel(at - 1) ||
    ((isJoined(tokens[at]) || hasRole(tokens[at - 1], 'numberSign')) &&
      isLabelled(tokens, free, at - 1))
  );
}

/** The positions of numbers that are no part of the match, and that no word makes a flat's. */
export function strayNumbers(tokens: Token[], free: boolean[]): number[] {
  return tokens.flatMap(({ kind }, at) =>
    free[at] && kind === 'number' && !isLabelled(tokens, free, at) ? [at] : []
  );
}

/** "12 14", "12, 14" and "12 and 14". */
function adjoins(tokens: Token[], at: number, { start, end }: Span): boolean {
  const between =
    at < start ? tokens.slice(at + 1, start) : tokens.slice(end, at);
  return between.every(({ key }) =>
    /^(and|or|to|und|oder|et|ou|y|en|och)$/.test(key)
  );
}

/**
 * Whether a stray number may be the house's or a part of it, as in "45 16 Old Court Road".
 * `isHouse` says whether the street has a house of that number.
 */
export function mayBeHouseNumber(
  { tokens, free, reading, number, country, isCrossing }: Leftovers,
  at: number,
  isHouse: (key: string) => boolean
): boolean {
  const { text, gap, dotted } = tokens[at];
  if (!number) return isCrossing;
  // "H0101", "4B" and "2/1" are flats by their shape, unless the street has such a house.
  if (isJoined(tokens[at])) return false;
  if (isJoined(tokens[at + 1])) {
    const { parts } = numberAt(tokens, at)!;
    const key = numberKey(parts);
    // Few floors are as high as the "88c" of "Landstrasse 17 88c".
    const isSecondHouse =
      at === number.end && !country.bareFlat && /^\d{2,}[a-z]$/.test(key);
    return isSecondHouse || (parts.length > 1 && isHouse(key));
  }
  const followsWords = !startsSegment(tokens, at) && free[at - 1];
  const leadsWords = !startsSegment(tokens, at + 1) && free[at + 1];
  if (!adjoins(tokens, at, number))
    return (
      (startsSegment(tokens, at) || at === reading.end) &&
      !leadsWords &&
      isHouse(text)
    );
  if (at < number.start)
    return !(followsWords && startsSegment(tokens, at + 1));
  const isFlat =
    tokens[number.end - 1].kind !== 'number' ||
    (leadsWords && (gap === ',' || dotted || country.bareFlat !== null)) ||
    country.bareFlat?.test(gap + text);
  return !isFlat;
}

/** The "B" of "12, B" is a door, unless the street has a 12B. */
export function hasStrayLetter(
  { tokens, free, number }: Leftovers,
  isHouse: (key: string) => boolean
): boolean {
  if (!number || !free[number.end]) return false;
  const letter = tokens[number.end];
  return (
    /^[a-z]$/.test(letter.text) &&
    startsSegment(tokens, number.end + 1) &&
    isHouse(numberKey([...number.parts, letter]))
  );
}
