import * as plusCodes from 'pluscodes';
import { parseDegrees } from './degrees';
import { pinsInLink } from './mapLinks';
import type { Point } from './point';

// Node sees this package's exports only under `default`, and Metro only by name.
const { decode, expand }: typeof plusCodes =
  Reflect.get(plusCodes, 'default') ?? plusCodes;

/** A short code needs a town, and a padded one is too coarse for a door. */
const FULL_PLUS_CODE = /^[2-9C][2-9CFGHJMPQRV][2-9CFGHJMPQRVWX]{6}\+\w{2,7}$/i;
const LONGEST_TEXT = 2000;

function parsePosition(text: string): Point | null {
  if (!FULL_PLUS_CODE.test(text)) return parseDegrees(text);
  const cell = decode(text.toUpperCase());
  return cell && { lat: cell.latitude, lon: cell.longitude };
}

/**
 * Reads `39.42, -76.78`, degrees and minutes, a full plus code, or a `geo:` or map link that
 * holds one of these. Any other text is an address.
 */
export function parseCoordinates(text: string): Point | null {
  if (text.length > LONGEST_TEXT) return null;
  const trimmed = text.trim();
  return (
    (pinsInLink(trimmed) ?? [trimmed]).map(parsePosition).find(Boolean) ?? null
  );
}

/** A short plus code, such as `MJ24+36`, repeats every degree. This is the one nearest to `near`. */
export function parseShortPlusCode(code: string, near: Point): Point | null {
  // The library expands only codes with two signs after the plus.
  const full = expand(code.toUpperCase().slice(0, 7), {
    latitude: near.lat,
    longitude: near.lon,
  });
  return full ? parsePosition(full.slice(0, 4) + code) : null;
}

/** The inverse of `parseCoordinates`, to about a metre. */
export function formatCoordinates({ lat, lon }: Point): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
