import {
  ADDRESS_PARTS,
  isAddressPart,
  namesStreet,
  type AddressPart,
} from '../cells/address';
import type { AddressColumn } from '../cells/joinAddress';
import { isNo, isYes } from '../cells/values';
import { columnValues, widthOf } from '../sheet';
import {
  addressKey,
  isBareNumber,
  isFree,
  UNKNOWN_HEADER,
  type Header,
} from './headers';

const HOUSE_NUMBER =
  /^(?:[1-9]\d{0,4}(?:\.0)? ?(?:[a-zа-я]|bis|ter)?(?: ?[-/] ?\w{1,2})?|s\/?n)$/i;
const POSTCODE =
  /^(?:\d{4,6}(?:-\d{3,4}| ?[A-Z]{2})?|\d\d-\d{3}|\d{3} \d\d|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z][A-Z\d])$/;
const TOWN = /^[^\d\sa-z@][^\d\s@]{2,}(?: [^\d\s]+){0,2}$/;
const UNIT = /^(?:apt|unit|suite|ste|flat|#)\.? ?\w{1,5}$/i;

function mostly(
  values: string[],
  test: RegExp | ((value: string) => boolean)
): boolean {
  const passing = values.filter((value) =>
    test instanceof RegExp ? test.test(value) : test(value)
  );
  return passing.length > values.length / 2;
}

function isStreetPart({ part }: AddressColumn): boolean {
  return part === 'line1' || part === 'fullAddress';
}

/** `5th Avenue` and `Rua 25 de Março` have a number, but not a house's. */
function lacksHouseNumbers(streets: string[]): boolean {
  return mostly(
    streets,
    (street) => !/\d(?!\d|st|nd|rd|th| de |\. [a-z]{3})/i.test(street)
  );
}

export function holdsPostcodes(sample: string[][], column: number): boolean {
  const values = columnValues(sample, column);
  return (
    mostly(values, POSTCODE) &&
    mostly(
      values,
      (value) => /\D/.test(value) || value.length === values[0].length
    ) &&
    values.every(({ length }) => length > 3)
  );
}

export function holdsHouseNumbers(sample: string[][], column: number): boolean {
  const values = columnValues(sample, column);
  const countsRows =
    (column === 0 || values.length > 2) &&
    values.every((value, row) => Number(value) === row + 1);
  return mostly(values, HOUSE_NUMBER) && !countsRows;
}

/** Adds the parts that no header names, by their values. */
export function withUnnamedParts(
  address: number[],
  sample: string[][],
  headers: Header[]
): number[] {
  return withLocality(
    withHouseNumbers(address, sample, headers),
    sample,
    headers
  );
}

/** Adds the column nearest to a street without numbers that holds house numbers, whatever its header. */
function withHouseNumbers(
  address: number[],
  sample: string[][],
  headers: Header[]
): number[] {
  const [parts = []] = addressesOf(address, sample, headers);
  const street = parts.find(isStreetPart);
  if (!street || parts.some(({ part }) => part === 'houseNumber'))
    return address;
  const streets = columnValues(sample, street.column);
  const header = headers[street.column] ?? UNKNOWN_HEADER;
  const [next, afterNext] = headers.slice(street.column + 1);
  // `Calle 45` and `Plein 1945` have a number of their own.
  const isAmidAddress =
    afterNext &&
    isBareNumber(next) &&
    isAddressPart(afterNext.meaning) &&
    !mostly(streets, /^\d+ /) &&
    holdsHouseNumbers(sample, street.column + 1);
  if (!isAmidAddress && !lacksHouseNumbers(streets)) return address;
  // Named places have no numbers either.
  const isStreet =
    header.meaning === 'line1' ||
    streets.some(namesStreet) ||
    (!header.meaning && address.length > 1);

  function remoteness(column: number): number {
    const other = headers[column] ?? UNKNOWN_HEADER;
    const distance = Math.abs(column - street!.column - 0.1);
    if (
      isBareNumber(other) &&
      (other.party === header.party || other.party === 'unnamed')
    ) {
      const follows = column === street!.column + 1;
      return follows ||
        (holdsHouseNumbers(sample, column) && (isStreet || distance < 2))
        ? distance / 100
        : Infinity;
    }
    const fits = isStreet && isFree(other) && holdsHouseNumbers(sample, column);
    if (!fits || !holdsPostcodes(sample, column))
      return fits ? distance : Infinity;
    return distance < 2 &&
      (column < street!.column || parts.some(({ part }) => part === 'postcode'))
      ? distance
      : Infinity;
  }
  const [nearest] = Array.from(
    { length: widthOf(sample) },
    (_, column) => column
  )
    .filter(
      (column) => !address.includes(column) && remoteness(column) < Infinity
    )
    .sort((a, b) => remoteness(a) - remoteness(b));
  if (nearest === undefined) return address;
  return address.flatMap((column) =>
    column === street.column ? [column, nearest] : column
  );
}

/** A file that parts street and number also has its town and postcode nearby, whatever their headers. */
function withLocality(
  address: number[],
  sample: string[][],
  headers: Header[]
): number[] {
  const [parts = []] = addressesOf(address, sample, headers);
  const columnOf = (wanted: AddressPart): number | undefined =>
    parts.find(({ part }) => part === wanted)?.column;
  const [knownTown, knownPostcode] = [columnOf('city'), columnOf('postcode')];
  // Beside a town or postcode in known words, an unknown header is more likely a gate code or a driver.
  const isUnderstood = [knownTown, knownPostcode].some(
    (column = -1) => headers[column]?.meaning && !headers[column].isTranslated
  );
  if (
    isUnderstood ||
    [columnOf('houseNumber'), columnOf('line1')].includes(undefined)
  )
    return address;
  function within(reach: number, anchors: number[]): number[] {
    return (
      Array.from({ length: reach }, (_, step) =>
        [step + 1, -step - 1].flatMap((offset) =>
          anchors.map((anchor) => anchor + offset)
        )
      )
        .flat()
        // The first column is a name or an ID.
        .filter(
          (column) =>
            column > 0 && !address.includes(column) && isFree(headers[column])
        )
    );
  }
  const postcode =
    knownPostcode ??
    (knownTown === undefined
      ? within(3, address)
      : within(1, [knownTown])
    ).find((column) => holdsPostcodes(sample, column));
  if (postcode === undefined) return address;
  const town =
    knownTown ??
    within(1, [postcode]).find((column) =>
      mostly(
        columnValues(sample, column),
        (value) => TOWN.test(value) && !isYes(value) && !isNo(value)
      )
    );
  return town === undefined
    ? address
    : [...new Set([...address, town, postcode])];
}

/** One list for each address that a row can hold, such as home and work, with its parts in their order. */
export function addressesOf(
  columns: number[],
  sample: string[][],
  headers: Header[]
): AddressColumn[][] {
  const groups = new Map<string, AddressColumn[]>();
  const unnamed: number[] = [];
  for (const column of columns) {
    const header = headers[column] ?? UNKNOWN_HEADER;
    const { meaning: part, isTranslated } = header;
    const key = addressKey(header);
    if (isAddressPart(part))
      groups.set(key, [
        ...(groups.get(key) ?? []),
        { column, part, isTranslated },
      ]);
    else unnamed.push(column);
  }
  const namesLine = (parts: AddressColumn[]): boolean =>
    parts.some(isStreetPart);
  const [first = [], ...others] = [...groups.values()].filter(namesLine);
  // A plain `City` goes with `Site street`.
  first.push(
    ...[...groups.values()].filter((parts) => !namesLine(parts)).flat()
  );
  const isStreet = (column: number): number =>
    Number(mostly(columnValues(sample, column), namesStreet));
  for (const column of unnamed.sort(
    (a, b) =>
      isStreet(b) - isStreet(a) ||
      Number(holdsPostcodes(sample, a)) - Number(holdsPostcodes(sample, b)) ||
      a - b
  ))
    first.push({
      column,
      part: partByValues(
        column,
        first,
        sample,
        headers[column] ?? UNKNOWN_HEADER
      ),
    });
  return [first, ...others].map((parts) =>
    parts.sort(
      (a, b) =>
        ADDRESS_PARTS.indexOf(a.part) - ADDRESS_PARTS.indexOf(b.part) ||
        a.column - b.column
    )
  );
}

function partByValues(
  column: number,
  known: AddressColumn[],
  sample: string[][],
  header: Header
): AddressPart {
  const values = columnValues(sample, column);
  const has = (wanted: AddressPart): boolean =>
    known.some(({ part }) => part === wanted);
  const street = known.find(isStreetPart);
  const needsNumber =
    !has('houseNumber') &&
    (!street || lacksHouseNumbers(columnValues(sample, street.column)));
  const isPostcode = holdsPostcodes(sample, column);
  const isBesideStreet = street && Math.abs(street.column - column) === 1;
  if (
    isBareNumber(header) ||
    (needsNumber &&
      mostly(values, HOUSE_NUMBER) &&
      (isBesideStreet || !isPostcode))
  )
    return 'houseNumber';
  if (isPostcode) return 'postcode';
  if (mostly(values, UNIT) || mostly(values, HOUSE_NUMBER)) return 'flat';
  if (!street) return 'line1';
  if (!mostly(values, /^[A-Z]{2,3}$/))
    return has('city') && has('postcode') ? 'country' : 'city';
  return has('state') ? 'country' : 'state';
}
