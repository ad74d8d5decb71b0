import { parseCoordinates, type Point } from '../geo';
import { locatedAt, type StopLocation, type Suggestion } from '../model';
import { addressKey, type Corrections } from './corrections';

/** Gives one list of suggestions for each query, or rejects when the server cannot be asked. */
export type GeocodeBatch = (
  queries: string[],
  near: Point | null
) => Promise<Suggestion[][]>;

export interface AddressSources {
  geocodeBatch: GeocodeBatch;
  corrections?: Corrections;
}

/** Locations by the exact text that was asked about. */
export type Answers = ReadonlyMap<string, StopLocation>;

const MAX_BATCH = 500;
const MAX_QUERY_LENGTH = 500;

/** Only a lone exact suggestion is accepted. Anything else is for the user to pick. */
export function locationFrom(suggestions: Suggestion[]): StopLocation {
  if (suggestions.length === 1 && suggestions[0].exact)
    return { ...locatedAt(suggestions[0]), readAs: suggestions[0].readAs };
  return suggestions.length > 0
    ? { status: 'ambiguous', suggestions }
    : { status: 'failed' };
}

/** What needs no server: coordinates, remembered corrections and text that cannot be an address. */
export function knownAnswers(
  addresses: readonly string[],
  corrections?: Corrections
): Map<string, StopLocation> {
  const answers = new Map<string, StopLocation>();
  for (const address of addresses) {
    const key = addressKey(address);
    const point = parseCoordinates(address) ?? corrections?.get(key);
    if (point) answers.set(address, locatedAt(point));
    else if (key === '' || address.length > MAX_QUERY_LENGTH)
      answers.set(address, locationFrom([]));
  }
  return answers;
}

/** An answer for every address. The server is asked once about each distinct text still unknown. */
export async function locateAddresses(
  addresses: readonly string[],
  { geocodeBatch, corrections }: AddressSources,
  near: Point | null = null
): Promise<Answers> {
  const answers = knownAnswers(addresses, corrections);
  const unknown = [...new Set(addresses)].filter((text) => !answers.has(text));
  for (let from = 0; from < unknown.length; from += MAX_BATCH) {
    const queries = unknown.slice(from, from + MAX_BATCH);
    const lists = await geocodeBatch(queries, near);
    if (lists.length !== queries.length)
      throw new Error(
        `The server answered ${lists.length} of ${queries.length} addresses.`
      );
    queries.forEach((text, at) => answers.set(text, locationFrom(lists[at])));
  }
  return answers;
}
