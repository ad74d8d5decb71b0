import { greatCircleKm } from '@route-optimizer/core/geo';

import type { Bounds } from '../../generated';
import { type Locality, postcodeKey, type Spot } from '../indexFormat';
import type { Country } from '../text/countries';
import type { Query } from '../text/nameMatch';
import { hasRole, type Token } from '../text/tokens';
import type { Gazetteer } from './gazetteer';
import type { TokenCoverage } from './TokenCoverage';

interface TypedPostcode {
  start: number;
  end: number;
  code: string;
}

export type PostcodeFit = 'same' | 'possible' | 'other';

export const MOST_POSTCODE_TOKENS = 6;
const AREA_DIGITS = 2;
/** The end of a long postcode that tells one street from the next. */
const LOCAL_PART = 3;
const SAME_AREA_KM = 1.5;
const OUTWARD_CODE = /^[a-z]{1,2}\d[a-z\d]?$/;

function shapeOf(code: string): string {
  return code.replace(/[a-z]/g, 'a').replace(/\d/g, '0');
}

/** Stretches of the free tokens that may be a postcode here, the longest first. */
function typedPostcodes(
  tokens: Token[],
  free: boolean[],
  country: Country,
  mapped: string
): TypedPostcode[] {
  const found: TypedPostcode[] = [];
  for (let start = 0; start < tokens.length; start += 1) {
    const isFlat =
      tokens[start].gap === '#' ||
      (tokens[start].gap === ' ' &&
        hasRole(tokens[start - 1], 'unit') &&
        free[start - 1] &&
        tokens[start - 1].key.length > 2 &&
        // A town's name may end like a flat's label: "Roland Park 21210".
        tokens[start].text.length < 5);
    let code = '';
    for (
      let end = start + 1;
      end <= start + MOST_POSTCODE_TOKENS && free[end - 1];
      end += 1
    ) {
      if (end > start + 1 && tokens[end - 1].gap === ',') break;
      code += tokens[end - 1].text;
      if (!/\d/.test(code) && code !== mapped) continue;
      const whole =
        tokens[end]?.gap !== '' ||
        tokens[end].kind === 'glyph' ||
        code.length >= 4;
      const looksRight =
        (country.postcode?.test(code) ?? false) ||
        (shapeOf(code) === shapeOf(mapped) &&
          (code.length > 4
            ? /[a-z]/.test(code) && tokens[start].gap !== ''
            : code.length > 2 && tokens[start].gap === ',')) ||
        (end === start + 1 && /^\d{4,6}$/.test(code)) ||
        (country.code === 'GB' &&
          OUTWARD_CODE.test(code) &&
          tokens[start].gap !== '' &&
          tokens[start + 1].gap === '');
      // A spreadsheet drops the zero of 01067.
      const lacksZero = code.length > 2 && code === mapped.replace(/^0+/, '');
      if (whole && lacksZero && !isFlat)
        found.push({ start, end, code: mapped });
      else if (whole && (code === mapped || (looksRight && !isFlat)))
        found.push({ start, end, code });
    }
  }
  return found.sort((a, b) => b.end - b.start - (a.end - a.start));
}

/** One may be the longer form of the other: ZIP+4, or a Dutch code with its letters. */
function isSameCode(typed: string, mapped: string, postcode: string): boolean {
  const [short, long] =
    typed.length < mapped.length ? [typed, mapped] : [mapped, typed];
  return (
    short === long ||
    (short.length >= 4 &&
      /^\d+$/.test(short) &&
      long.length - short.length >= 2 &&
      long.startsWith(short)) ||
    (typed === postcodeKey(postcode.split(' ')[0]) && OUTWARD_CODE.test(typed))
  );
}

function postcodeFit(
  index: Gazetteer,
  typed: string,
  spot: Spot,
  { town }: Locality,
  country: Country
): PostcodeFit {
  const mapped = postcodeKey(spot.postcode);
  if (mapped && isSameCode(typed, mapped, spot.postcode)) return 'same';
  if (spot.postcodeIsOwn) return 'other';
  // The spot's postcode is a neighbour's or unknown, so go by where the typed one is in use.
  const isNear = ({ south, west, north, east }: Bounds): boolean => {
    const lat = Math.min(north, Math.max(south, spot.lat));
    const lon = Math.min(east, Math.max(west, spot.lon));
    return greatCircleKm(spot, { lat, lon }) < SAME_AREA_KM;
  };
  const uses = index.postcodeUses(typed).filter(({ code }) => code === typed);
  const fits =
    uses.length > 0
      ? uses.some((use) =>
          use.town === town ? !mapped || isNear(use) : !mapped && isNear(use)
        )
      : mapped
        ? typed.startsWith(mapped.slice(0, AREA_DIGITS)) ||
          (typed.length > LOCAL_PART + 1 &&
            index.postcodeUses(typed.slice(0, -LOCAL_PART)).some(isNear))
        : (country.postcode?.test(typed) ?? true) ||
          /^\d{4}$/.test(typed) ||
          OUTWARD_CODE.test(typed);
  return fits ? 'possible' : 'other';
}

/** Crosses off the query's postcode, and gives how it fits the spot. */
export function takePostcode(
  index: Gazetteer,
  { tokens, open, isBusinessMail }: Query,
  coverage: TokenCoverage,
  spot: Spot,
  locality: Locality,
  country: Country
): PostcodeFit | 'none' {
  const mapped = postcodeKey(spot.postcode);
  const last = tokens.length - 1;
  if (
    open &&
    tokens[last].kind === 'number' &&
    mapped.startsWith(tokens[last].text) &&
    coverage.take({ start: last, end: last + 1 })
  )
    return 'same';
  const typed = typedPostcodes(tokens, coverage.free, country, mapped);
  // "3511 AB" is not "3511 CD", though "3511" alone would do.
  const whole = typed.filter(
    (a) =>
      !typed.some(
        (b) =>
          b !== a && b.start <= a.start && b.end >= a.end && a.code !== mapped
      )
  );
  const fits = whole.map(({ code }) => {
    const fit = postcodeFit(index, code, spot, locality, country);
    const mayBeOfBox =
      isBusinessMail && code.startsWith(mapped.slice(0, AREA_DIGITS));
    return fit === 'other' && mayBeOfBox ? 'possible' : fit;
  });
  const fit = (['same', 'other', 'possible'] as const).find((kind) =>
    fits.includes(kind)
  );
  if (fit) coverage.take(whole[fits.indexOf(fit)]);
  return fit ?? 'none';
}
