import { greatCircleKm } from '@route-optimizer/core/planning';

import { type Locality, postcodeKey, type Spot } from '../indexFormat';
import type { Country } from '../text/countries';
import { hasRole, type Token } from '../text/tokens';
import type { Gazetteer } from './gazetteer';

export interface TypedPostcode {
  start: number;
  end: number;
  code: string;
}

export type PostcodeFit = 'same' | 'possible' | 'other';

const MOST_TOKENS = 6;
const AREA_DIGITS = 2;
const SAME_AREA_KM = 1.5;
const OUTWARD_CODE = /^[a-z]{1,2}\d[a-z\d]?$/;

function shapeOf(code: string): string {
  return code.replace(/[a-z]/g, 'a').replace(/\d/g, '0');
}

/** Stretches of the free tokens that may be a postcode here, the longest first. */
export function typedPostcodes(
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
        tokens[start - 1].key.length > 2);
    let code = '';
    for (
      let end = start + 1;
      end <= start + MOST_TOKENS && free[end - 1];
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
        (/[a-z]/.test(code) &&
          code.length > 4 &&
          shapeOf(code) === shapeOf(mapped) &&
          tokens[start].gap !== '') ||
        (end === start + 1 && /^\d{4,6}$/.test(code)) ||
        (country.code === 'GB' &&
          OUTWARD_CODE.test(code) &&
          tokens[start].gap !== '' &&
          tokens[start + 1].gap === '');
      if (whole && (code === mapped || (looksRight && !isFlat)))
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

export function postcodeFit(
  index: Gazetteer,
  typed: string,
  spot: Spot,
  { town }: Locality,
  country: Country
): PostcodeFit {
  const mapped = postcodeKey(spot.postcode);
  if (mapped && isSameCode(typed, mapped, spot.postcode)) return 'same';
  if (spot.postcodeIsOwn) return 'other';
  // The spot's postcode is a neighbour's or unknown, so judge by where the typed one is in use.
  const uses = index.postcodeUses(typed);
  if (uses.length === 0) {
    const plausible = mapped
      ? typed.startsWith(mapped.slice(0, AREA_DIGITS))
      : (country.postcode?.test(typed) ?? true) ||
        /^\d{4}$/.test(typed) ||
        OUTWARD_CODE.test(typed);
    return plausible ? 'possible' : 'other';
  }
  const fits = uses.some((use) => {
    const lat = Math.min(use.north, Math.max(use.south, spot.lat));
    const lon = Math.min(use.east, Math.max(use.west, spot.lon));
    const isNear = greatCircleKm(spot, { lat, lon }) < SAME_AREA_KM;
    return use.town === town ? isNear || !mapped : isNear && !mapped;
  });
  return fits ? 'possible' : 'other';
}
