import { parseCoordinates } from '../../geo';
import { isAddressPart, looksLikeAddress, namesStreet } from '../cells/address';
import { columnValues, wordsIn } from '../sheet';
import { headerWords } from './headerWords';
import { knownHeader } from './matchHeader';

const ORIGIN_WORDS = wordsIn(
  'from origin von départ origen desde origem partenza van skąd från fra'
);
const DESTINATION_WORDS = wordsIn(
  'to nach ziel arrivée hasta arrivo destinazione naar dokąd till til'
);

/**
 * `From Address` is the shop's own on shipping labels. Where it changes from row to row, the goods
 * are fetched there, so `From` is read as `Pickup` and `To` as `Delivery`.
 */
export function withOriginsAsPickups(
  titles: string[],
  sample: string[][]
): string[] {
  function holdsStreets(column: number): boolean {
    const values = columnValues(sample, column);
    const streets = values.filter(
      (value) =>
        looksLikeAddress(value) || namesStreet(value) || parseCoordinates(value)
    );
    return streets.length > values.length / 2;
  }
  /** Null unless the column is about that end of the trip: `Time from` is not. */
  function retitled(
    column: number,
    ends: string[],
    party: string
  ): string | null {
    const words = headerWords(titles[column]);
    if (!words.some((word) => ends.includes(word))) return null;
    const rest = words.filter((word) => !ends.includes(word)).join(' ');
    const { meaning } = knownHeader(rest);
    if (
      isAddressPart(meaning) ||
      /name$|company|phone|^lat|^lon/i.test(meaning ?? '')
    )
      return `${party} ${rest}`;
    return !rest && holdsStreets(column) ? `${party} address` : null;
  }

  const pickups = titles.map((_, column) =>
    retitled(column, ORIGIN_WORDS, 'pickup')
  );
  function streets(isPickup: boolean): string[] {
    const column = pickups.findIndex(
      (pickup, at) =>
        Boolean(pickup) === isPickup &&
        (/^(?:line1|fullAddress)$/.test(
          knownHeader(pickup ?? titles[at]).meaning ?? ''
        ) ||
          holdsStreets(at))
    );
    return columnValues(sample, column);
  }
  const origins = streets(true);
  if (new Set(origins).size < 2) return titles;
  const destinations = streets(false);
  // Each leg of a trip starts where the last one ended.
  const areLegs = origins
    .slice(1)
    .every((origin, row) => origin === destinations[row]);
  return destinations.length > 0 && !areLegs
    ? titles.map(
        (title, column) =>
          pickups[column] ??
          retitled(column, DESTINATION_WORDS, 'delivery') ??
          title
      )
    : titles;
}
