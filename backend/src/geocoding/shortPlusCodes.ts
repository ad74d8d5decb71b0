import {
  formatCoordinates,
  parseShortPlusCode,
} from '@route-optimizer/core/geo';

import type { GeocodeRequest, Suggestion } from '../generated';
import type { Geocoder } from './ports';
import { signatureOf } from './text/tokens';

const WITH_TOWN =
  /^\s*([2-9CFGHJMPQRVWX]{4}\+[2-9CFGHJMPQRVWX]{2,3})\b[\s,]*(.*)$/is;

function firstPart(address: string): string {
  return signatureOf(address.split(',')[0]);
}

/** Reads "MJ24+36 Toronto". Null for other text. It is exact only where the map has that very town. */
export async function locateShortPlusCode(
  geocoder: Geocoder,
  { query, near }: GeocodeRequest,
  signal?: AbortSignal
): Promise<Suggestion[] | null> {
  const [, code, town] = WITH_TOWN.exec(query) ?? [];
  if (!code) return null;
  const found = town
    ? await geocoder.search({ query: town, near }, signal)
    : [];
  const towns = found.filter(
    ({ address }) => firstPart(address) === firstPart(town)
  );
  const guesses = near && !town ? [near] : found;
  const points = new Map(
    (towns.length > 0 ? towns : guesses)
      .flatMap((centre) => parseShortPlusCode(code, centre) ?? [])
      .map((point) => [formatCoordinates(point), point])
  );
  const exact = towns.length > 0 && points.size === 1;
  return [...points].map(([address, point]) => ({ address, ...point, exact }));
}
