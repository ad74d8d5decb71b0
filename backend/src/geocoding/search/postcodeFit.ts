import { greatCircleKm } from '@route-optimizer/core/geo';

import type { Bounds } from '../../generated';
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
/** The end of a long postcode that tells one street from the next. */
const LOCAL_PART = 3;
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
        (shapeOf(code) === shapeOf(mapped) &&
          (code.length > 4
            ? /[a-z]/.test(code) && tokens[start].gap !== ''
            : code.length > 2 && tokens[start].gap === ',')) ||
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
