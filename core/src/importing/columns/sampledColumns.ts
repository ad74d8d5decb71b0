import { isAddressPart, looksLikeAddress } from '../cells/address';
import {
  hasDate,
  parseMoment,
  parseRange,
  withoutSerialDate,
} from '../cells/times';
import { isDegrees } from '../cells/values';
import { filledCells } from '../sheet';
import { isBareNumber, WEAK_RANK, type Header } from './headers';

/** A header with the first values under it. */
export interface Column extends Header {
  index: number;
  values: string[];
}

const ORDER_STATE =
  /^(?:new|open|pending|processing|paid|shipped|complete|completed|delivered|cancell?ed)$/i;

export function sampledColumns(
  headers: Header[],
  sample: string[][]
): Column[] {
  return headers
    .map((header, index) => ({
      ...header,
      index,
      values: header.meaning
        ? filledCells(sample.map((row) => row[index]))
        : [],
    }))
    .map(correctedByValues);
}

/** Some headers mean different things in different exports, and only the values tell which. */
function correctedByValues(
  column: Column,
  index: number,
  all: Column[]
): Column {
  const { meaning, key, party, values } = column;
  if (
    isBareNumber(column) &&
    [all[index - 1], all[index + 1]].some(lacksHouseNumbers)
  ) {
    // `No.` before the street may as well count the rows.
    const counts =
      index === 0 && values.every((value, row) => Number(value) === row + 1);
    if (!counts) return { ...column, meaning: 'houseNumber' };
  }
  if (values.length === 0) return column;
  if (key === 'startdate' && all.some((other) => other.key === 'starttime'))
    return { ...column, meaning: 'deliveryDate', rank: WEAK_RANK };
  if (key === 'state' && values.some((value) => ORDER_STATE.test(value)))
    return { ...column, meaning: 'orderStatus' };
  if (meaning === 'name' && party === 'unnamed') {
    const hasPersonColumn = all.some(
      (other) => other.meaning === 'name' && other.party !== 'unnamed'
    );
    const orderName = hasPersonColumn ? /^\S*\d\S*$/ : /^#\S*\d\S*$/;
    if (
      key === 'name' &&
      values.filter((value) => orderName.test(value)).length > values.length / 2
    ) {
      return { ...column, meaning: 'externalId', rank: -1 };
    }
  }
  if (
    meaning === 'windowEnd' &&
    values.some(looksLikeAddress) &&
    !values.some(readsAsTime)
  ) {
    return { ...column, meaning: 'fullAddress', rank: WEAK_RANK };
  }
  // `Deliver to` beside `Address` names who, not where.
  const namesWho =
    meaning === 'fullAddress' &&
    column.rank === WEAK_RANK &&
    !values.some(looksLikeAddress) &&
    hasStreetColumn(all.filter(({ rank }) => rank < WEAK_RANK));
  if (namesWho) return { ...column, meaning: 'name' };
  const isForeign =
    FOREIGN_VALUES[key] ??
    (meaning === 'deliveryDate' ? isNoDate : null) ??
    (isAddressPart(meaning) ? isWebAddress : null);
  return isForeign && values.every(isForeign)
    ? { ...column, meaning: null }
    : column;
}

/** Values that show a vague header to be about something else: a carrier's service, the time of ordering. */
const FOREIGN_VALUES: Record<string, ((value: string) => boolean) | undefined> =
  {
    service: (value) => !/^\W?\d[\d.,: ]*(?:h|m|s|$)/i.test(value),
    time: (value) =>
      /^[^-]*:\d\d:\d\d[^-]*$/.test(value) ||
      (!parseRange(value, null) && Boolean(parseMoment(value, null)?.date)),
    from: looksLikeAddress,
    order: (value) => /^(?:first|last|auto)$/i.test(value),
    x: (value) => !isDegrees(value),
    y: (value) => !isDegrees(value),
    unit: (value) =>
      /^(?:kg|g|lbs?|pcs?|each|ea|box|stk|stück)\.?$/i.test(value),
    region: (value) =>
      /^(?:north|south|east|west|central|nord|süd|ost|mitte|(?:zone|area|region) \w{1,2}|\d{1,2})$/i.test(
        value
      ),
    title: (value) => /^(?:mr|mrs|ms|miss|mx|dr|prof)\.?$/i.test(value),
  };

function isNoDate(value: string): boolean {
  return !hasDate(
    parseMoment(withoutSerialDate(value), null) ??
      parseRange(value, null)?.start
  );
}

function isWebAddress(value: string): boolean {
  return /^\S+@\S+$|^https?:/.test(value);
}

function lacksHouseNumbers(column: Column | undefined): boolean {
  if (!column || !hasStreetColumn([column])) return false;
  return (
    column.values.filter((value) => /\d/.test(value)).length <
    column.values.length / 2
  );
}

function readsAsTime(value: string): boolean {
  return parseMoment(value, null) !== null || parseRange(value, null) !== null;
}

export function hasStreetColumn(columns: Column[]): boolean {
  return columns.some(
    ({ meaning }) => meaning === 'line1' || meaning === 'fullAddress'
  );
}
