import {
  greatCircleKm,
  isSamePoint,
  parseCoordinates,
  type Point,
} from '../geo';
import {
  locatedAt,
  type Place,
  type StopLocation,
  type Suggestion,
} from '../model';
import {
  addressKey,
  type Correction,
  type Corrections,
  isConfirmed,
} from './corrections';
import { textAfterPick } from './pickedText';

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
const SAME_HOUSE_KM = 0.003;
/** Further off, a street of the same name is another town's. */
const SAME_STREET_KM = 1;

/** Only a lone exact suggestion is accepted. Anything else is for the user to pick. */
export function locationFrom(suggestions: Suggestion[]): StopLocation {
  if (suggestions.length === 1 && suggestions[0].exact)
    return { ...locatedAt(suggestions[0]), readAs: suggestions[0].readAs };
  return suggestions.length > 0
    ? { status: 'ambiguous', suggestions }
    : { status: 'failed' };
}

function correctedTo(correction: Correction): StopLocation {
  return {
    ...locatedAt(correction),
    isCorrected: true,
    readAs: correction.meant,
  };
}

/** A correction that may be false is a question wherever the map is sure of another place. */
function locationWith(
  correction: Correction | undefined,
  suggestions: Suggestion[]
): StopLocation {
  const found = locationFrom(suggestions);
  if (!correction) return found;
  if (isConfirmed(correction) || found.status !== 'ok')
    return correctedTo(correction);
  if (greatCircleKm(found.point, correction) < SAME_HOUSE_KM) return found;
  return locationFrom([
    ...suggestions,
    {
      ...correction,
      address: 'The pin remembered for this address',
      exact: true,
    },
  ]);
}

/** The text and place of a suggestion that was tapped. A pin that was moved for this address stays moved. */
export function placeAfterPick(
  typed: string,
  suggestion: Suggestion,
  offered: Suggestion[],
  corrections: Corrections
): Required<Place> {
  const address = textAfterPick(typed, suggestion.address);
  const otherSpellings = [
    typed,
    suggestion.address,
    suggestion.address.split(',')[0],
  ];
  const correction =
    corrections.get(addressKey(address)) ??
    otherSpellings
      .map((text) => corrections.get(addressKey(text)))
      .find(
        (pin) =>
          pin && !pin.meant && greatCircleKm(pin, suggestion) < SAME_STREET_KM
      );
  // The user could have tapped the remembered place, and chose another.
  const isPassedOver =
    correction && offered.some((other) => isSamePoint(other, correction));
  const { lat, lon } = suggestion;
  return {
    address,
    location: locationWith(isPassedOver ? undefined : correction, [
      { address, lat, lon, exact: true },
    ]),
  };
}

/** What needs no server: coordinates, confirmed corrections and text that cannot be an address. */
export function knownAnswers(
  addresses: readonly string[],
  corrections?: Corrections
): Map<string, StopLocation> {
  const answers = new Map<string, StopLocation>();
  for (const address of addresses) {
    const key = addressKey(address);
    const point = parseCoordinates(address);
    const correction = corrections?.get(key);
    if (point) answers.set(address, locatedAt(point));
    else if (correction && isConfirmed(correction))
      answers.set(address, correctedTo(correction));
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
    queries.forEach((text, at) =>
      answers.set(
        text,
        locationWith(corrections?.get(addressKey(text)), lists[at])
      )
    );
  }
  return answers;
}
