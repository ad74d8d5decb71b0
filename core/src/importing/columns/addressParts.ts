import {
  ADDRESS_PARTS,
  isAddressPart,
  namesStreet,
  type AddressColumn,
  type AddressPart,
} from '../cells/address';
import { filledCells, widthOf } from '../sheet';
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

function valuesOf(sample: string[][], column: number): string[] {
  return filledCells(sample.map((row) => row[column]));
}

/** `5th Avenue` has a number, but not a house's. */
function lacksHouseNumbers(streets: string[]): boolean {
  return mostly(streets, (street) => !/\d(?!\d|st|nd|rd|th)/i.test(street));
}

export function holdsPostcodes(sample: string[][], column: number): boolean {
  const values = valuesOf(sample, column);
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
  const values = valuesOf(sample, column);
  const countsRows =
    (column === 0 || values.length > 2) &&
    values.every((value, row) => Number(value) === row + 1);
  return mostly(values, HOUSE_NUMBER) && !countsRows;
}

/** Adds the column nearest to a street without numbers that holds house numbers, whatever its header. */
export function withHouseNumbers(
  address: number[],
  sample: string[][],
  headers: Header[]
): number[] {
  const [parts = []] = addressesOf(address, sample, headers);
  const street = parts.find(
    ({ part }) => part === 'line1' || part === 'fullAddress'
  );
  if (!street || parts.some(({ part }) => part === 'houseNumber'))
    return address;
  const streets = valuesOf(sample, street.column);
  const header = headers[street.column] ?? UNKNOWN_HEADER;
  if (!lacksHouseNumbers(streets)) return address;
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
  const [first = [], ...others] = groups.values();
  const isStreet = (column: number): number =>
    Number(mostly(valuesOf(sample, column), namesStreet));
  for (const column of unnamed.sort(
    (a, b) => isStreet(b) - isStreet(a) || a - b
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
  const values = valuesOf(sample, column);
  const has = (wanted: AddressPart): boolean =>
    known.some(({ part }) => part === wanted);
  const street = known.find(
    ({ part }) => part === 'line1' || part === 'fullAddress'
  );
  const needsNumber =
    !has('houseNumber') &&
    (!street || lacksHouseNumbers(valuesOf(sample, street.column)));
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
