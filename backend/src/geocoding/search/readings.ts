import type { NameRow } from '../indexFormat';
import type { Country } from '../text/countries';
import {
  isFlatNumber,
  numberAt,
  numberBefore,
  type TypedNumber,
} from '../text/houseNumbers';
import { findName, type Match, type Query } from '../text/nameMatch';
import { type Name, nameOf } from '../text/names';
import { hasRole, type Token } from '../text/tokens';

/** One way to read a query: this stretch of it is that name on the map. */
export interface Reading extends Match {
  row: NameRow;
  name: Name;
}

export function readingsOf(query: Query, rows: NameRow[]): Reading[] {
  const readings: Reading[] = [];
  for (const row of rows) {
    const name = nameOf(row.kind, row.text);
    for (const match of findName(query, name))
      readings.push({ row, name, ...match });
  }
  return readings;
}

export function startsSegment(tokens: Token[], at: number): boolean {
  return at === 0 || at === tokens.length || tokens[at].gap === ',';
}

function withSign(tokens: Token[], number: TypedNumber): TypedNumber {
  const signed =
    !startsSegment(tokens, number.start) &&
    hasRole(tokens[number.start - 1], 'numberSign');
  return signed ? { ...number, start: number.start - 1 } : number;
}

function numberAhead(tokens: Token[], { start }: Match): TypedNumber | null {
  const number = numberBefore(tokens, start);
  if (!number) return null;
  const isFlat = isFlatNumber(tokens, number);
  const holdsTwo =
    tokens[start].gap !== ',' &&
    number.parts
      .slice(1)
      .some(
        ({ kind, gap }) => kind === 'number' && (gap === '-' || gap === '/')
      );
  if (holdsTwo && (isFlat || tokens[number.start].gap === '#'))
    return { ...number, startsWithFlat: true };
  // In "Unit B-123" the letter is the flat.
  if (
    isFlat &&
    !(
      tokens[number.start].gap === '-' &&
      hasRole(tokens[number.start - 2], 'unit')
    )
  )
    return null;
  const signed = withSign(tokens, number);
  // Across a comma it must stand alone, as in "12, rue Foch", or it belongs to the words before it.
  return tokens[start].gap !== ',' || startsSegment(tokens, signed.start)
    ? signed
    : null;
}

function numberBehind(tokens: Token[], { end }: Match): TypedNumber | null {
  const signed =
    hasRole(tokens[end], 'numberSign') ||
    /^(haus|house)$/.test(tokens[end]?.key ?? '');
  const number = numberAt(tokens, signed ? end + 1 : end);
  if (!number) return null;
  // In 테헤란로7길 the number names a lane off the street.
  const next = tokens.at(number.end);
  return next?.kind === 'glyph' && '길로번巷弄段街路'.includes(next.text)
    ? null
    : { ...number, start: end };
}

/** The house numbers that touch the street's name: one, or one on each side. */
export function numbersBeside(tokens: Token[], match: Match): TypedNumber[] {
  return [numberAhead(tokens, match), numberBehind(tokens, match)].filter(
    (number) => number !== null
  );
}

/** Of two numbers, one is a flat or a postcode. Commas tell which, or else the country's custom. */
export function houseNumberAmong(
  numbers: TypedNumber[],
  tokens: Token[],
  match: Match,
  country: Country
): TypedNumber | null {
  const isPostcode = (number: TypedNumber): boolean =>
    country.postcode?.test(number.parts.map((part) => part.text).join('')) ??
    false;
  if (numbers.length < 2) {
    const [only = null] = numbers;
    return only &&
      only.start >= match.end &&
      tokens[only.start].gap === ',' &&
      country.numberFirst &&
      isPostcode(only)
      ? null
      : only;
  }
  const [ahead, behind] = numbers;
  const aheadIsApart = tokens[match.start].gap === ',';
  const behindIsApart = tokens[behind.start].gap === ',';
  if (
    aheadIsApart &&
    !behindIsApart &&
    !isPostcode(behind) &&
    tokens[behind.start].gap !== '#'
  )
    return behind;
  if (behindIsApart && !aheadIsApart) return ahead;
  return country.numberFirst || (isPostcode(behind) && !isPostcode(ahead))
    ? ahead
    : behind;
}
