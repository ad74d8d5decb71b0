import { looksLikeAddressee } from '../text/addressee';
import type { Country } from '../text/countries';
import type { TypedNumber } from '../text/houseNumbers';
import { COST, endsTownName } from '../text/names';
import { hasRole, isNumeric, type Token } from '../text/tokens';
import type { Reading } from './readings';

/** A query after the street, the number and the surroundings have been accounted for. */
export interface Leftovers {
  tokens: Token[];
  free: boolean[];
  reading: Reading;
  number: TypedNumber | null;
  country: Country;
  /** The town or the postcode agrees. */
  areaConfirmed: boolean;
  isCrossing: boolean;
  /** A named place that came with its own street, or with a postcode as narrow as one. */
  isOnOwnStreet: boolean;
}

function isShortLabel(token: Token | undefined): boolean {
  return (
    token !== undefined &&
    (isNumeric(token) || token.text.length === 1 || /^[ivx]+$/.test(token.text))
  );
}

/** "Apt 4B", "2. OG", "3º Esq", "г." and other small parts that say nothing of where the house is. */
function isFiller(tokens: Token[], at: number): boolean {
  const token = tokens[at];
  if (token.kind === 'glyph')
    return (
      (isShortLabel(tokens[at - 1]) && tokens[at - 1].kind !== 'glyph') ||
      '室階楼樓층호'.includes(token.text)
    );
  if (isShortLabel(token) || hasRole(token, 'townPrefix', 'numberSign'))
    return true;
  if (token.gap === '' && token.text.length <= 2) return true;
  if (!hasRole(token, 'unit') && !/^\d/.test(token.forms.at(-1) ?? ''))
    return false;
  const mates = [
    token.gap !== ',' && tokens[at - 1],
    tokens[at + 1]?.gap !== ',' && tokens[at + 1],
  ].filter((mate) => mate !== false && mate !== undefined);
  return (
    mates.length === 0 ||
    mates.some((mate) => isShortLabel(mate) || hasRole(mate, 'unit'))
  );
}

/** The positions of words that nothing explains: a person, a company, a note or another town. */
export function strayPositions({
  tokens,
  free,
}: Pick<Leftovers, 'tokens' | 'free'>): number[] {
  return tokens.flatMap((_, at) =>
    free[at] && !isFiller(tokens, at) ? [at] : []
  );
}

function changesStreet(token: Token): boolean {
  return hasRole(token, 'direction', 'modifier', 'particle', 'title');
}

/** "Alte Landstrasse" is not Landstrasse, but "Hans Meier Landstrasse" is. */
function extendsNameAhead({ tokens, free, reading }: Leftovers): boolean {
  const { start, end, cost, name } = reading;
  const before = tokens[start - 1];
  if (!free[start - 1] || tokens[start].gap === ',' || isNumeric(before))
    return false;
  if (before.kind === 'glyph') return !endsTownName(before);
  if (tokens[start].gap !== ' ') return true;
  if (before.gap === '' && before.text.length <= 2) return false;
  const opensWithType =
    name.words.length > 1 &&
    cost < COST.omitted &&
    hasRole(tokens[start], 'leadingType');
  if (
    opensWithType ||
    (hasRole(before, 'company') &&
      before.text.length > 1 &&
      !changesStreet(before))
  )
    return false;
  const isPerson =
    before.gap === ' ' &&
    free[start - 2] &&
    hasRole(tokens[start - 2], 'givenName') &&
    !changesStreet(before);
  return !isPerson || cost >= COST.omitted || end - start !== name.words.length;
}

/** "Main Street North" is not Main Street, but "Main Street Apt 4" is. */
function extendsNameBehind(
  { tokens, free, reading }: Leftovers,
  strays: number[]
): boolean {
  const { end, cost, name } = reading;
  const after = tokens[end];
  if (!free[end] || after.gap === ',' || after.gap === '#' || isNumeric(after))
    return false;
  if (hasRole(after, 'direction') && !hasRole(tokens[end + 1], 'unit'))
    return true;
  if (
    cost >= COST.omitted &&
    hasRole(after, 'trailingType') &&
    !isShortLabel(tokens[end + 1])
  )
    return true;
  if (!strays.includes(end)) return false;
  const closesWithType =
    name.words.length > 1 &&
    cost < COST.omitted &&
    hasRole(tokens[end - 1], 'trailingType');
  return (
    !closesWithType || changesStreet(after) || hasRole(after, 'trailingType')
  );
}

/** Whether the unexplained words may mean that another house is meant. */
export function straysCastDoubt(
  leftovers: Leftovers,
  strays: number[]
): boolean {
  const { tokens, free, reading, number, country, areaConfirmed } = leftovers;
  if (extendsNameAhead(leftovers) || extendsNameBehind(leftovers, strays))
    return true;
  if (!number)
    return (
      strays.length > 0 &&
      !(areaConfirmed && (leftovers.isCrossing || leftovers.isOnOwnStreet))
    );
  const start = Math.min(reading.start, number.start);
  // In "Zwirnweg 12 Steg" the number is not that of a house in Steg.
  const againstCustom = number.start < reading.start !== country.numberFirst;
  if (
    againstCustom &&
    number.start === start &&
    free[start - 1] &&
    tokens[start].gap !== ',' &&
    strays.includes(start - 1)
  )
    return true;
  if (areaConfirmed) return false;
  // Without a town to go by, words ahead of the address must be a person or a company.
  const ahead = strays.filter((at) => at < start);
  if (ahead.length < strays.length) return true;
  return ahead.length > 0 && !looksLikeAddressee(ahead.map((at) => tokens[at]));
}
