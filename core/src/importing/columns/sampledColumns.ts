import { DAY, HOUR, MINUTE, type Seconds } from '../../time';
import { isAddressPart, looksLikeAddress } from '../cells/address';
import { LOAD_UNITS, parseTask } from '../cells/loads';
import { isDegrees, isNo, isYes, parseMinutes } from '../cells/values';
import { hasDate, parseMoment, withoutSerialDate } from '../hours/moments';
import {
  meansClosed,
  parseOpenings,
  parseWeekdays,
} from '../hours/openingHours';
import { parseRange } from '../hours/ranges';
import { columnValues } from '../sheet';
import { isBareNumber, WEAK_RANK, type Header } from './headers';
import { loneUnit, MINUTE_WORDS, SECOND_WORDS } from './headerWords';
import type { Meaning } from './knownHeaders';

/** A header with the first values under it. */
export interface Column extends Header {
  index: number;
  values: string[];
}

const ORDER_STATE =
  /^(?:new|open|pending|processing|paid|shipped|complete|completed|delivered|cancell?ed|pendi?ente|entreg(?:ado|ue)|enviado|cancelado|pagado|pago)$/i;

export function sampledColumns(
  headers: Header[],
  sample: string[][]
): Column[] {
  // Without its letter, 12B would be found at 12.
  function isHouseLetter({ meaning, key }: Header, index: number): boolean {
    const number = headers[index - 1];
    if ((meaning && key !== 'bis') || !number) return false;
    const values = columnValues(sample, index);
    return (
      (number.meaning === 'houseNumber' ||
        (isBareNumber(number) && headers[index - 2]?.meaning === 'line1')) &&
      values.every((value) => /^(?:[a-h]|bis|ter)$/i.test(value)) &&
      values.length > 0 &&
      // A zone or a class is given for every row, a letter for a few.
      (values.length < sample.length || key === 'bis')
    );
  }
  return headers
    .map((header, index): Header =>
      isHouseLetter(header, index)
        ? { ...headers[index - 1], meaning: 'houseSuffix', key: '' }
        : header
    )
    .map((header, index) => ({
      ...header,
      unit: header.unit || loneUnit(sample[0]?.[index] ?? ''),
      index,
      values: header.meaning ? columnValues(sample, index) : [],
    }))
    .map(correctedByValues);
}

/** Some headers mean different things in different exports, and only the values tell which. */
function correctedByValues(
  column: Column,
  _index: number,
  all: Column[]
): Column {
  const { meaning, key, party, values, unit } = column;
  if (values.length === 0) return column;
  if (meaning === 'parcels' && LOAD_UNITS.weightKg.has(unit))
    return { ...column, meaning: 'weight' };
  if (meaning === 'parcels' && LOAD_UNITS.volumeM3.has(unit))
    return { ...column, meaning: 'volume' };
  if (meaning === 'shipment' && !pairsStops(column, all))
    return { ...column, meaning: 'externalId', rank: WEAK_RANK / 2 };
  if (meaning === 'collectionFlag' && values.some(looksLikeAddress))
    return { ...column, meaning: 'fullAddress' };
  if (meaning === 'task' || meaning === 'collectionFlag') {
    const fits = values.some(
      (value) =>
        parseTask(value) ||
        (meaning !== 'task' && (isYes(value) || isNo(value)))
    );
    // A lone `C` or `P` among other letters is some other code.
    const isCode = values.some(
      (value) => meaning === 'task' && value.length === 1 && !parseTask(value)
    );
    return {
      ...column,
      meaning: fits && !isCode ? meaning : null,
      party: 'unnamed',
    };
  }
  if (meaning === 'service' || key === 'time') {
    const ends = all.filter((other) =>
      /^window(?:Start|End)$/.test(other.meaning ?? '')
    );
    const isInSeconds =
      !unit &&
      values.every((value) => Number(value) % 30 === 0) &&
      values.some((value) => Number(value) > 60) &&
      countedTimeUnit(ends.flatMap((end) => end.values)) === 1;
    if (isInSeconds) return { ...column, meaning: 'service', unit: 's' };
  }
  const hasTimes = all.some((other) => other.meaning?.startsWith('window'));
  if (meaning === 'closed') {
    const fits =
      (hasTimes || !key.startsWith('lunch')) &&
      values.some(
        (value) => isNoDate(value) && /\D/.test(value) && readsAsTime(value)
      );
    return fits ? column : { ...column, meaning: null };
  }
  if (meaning === 'weekdays') {
    const fits = hasTimes && values.some(parseWeekdays);
    return {
      ...column,
      meaning: fits ? 'deliveryDate' : null,
      rank: WEAK_RANK,
    };
  }
  if (key === 'zusatz' && values.every(({ length }) => length === 1))
    return { ...column, meaning: 'houseSuffix' };
  // The Czech house number, `č.p.`
  if (
    key === 'cp' &&
    all.some((other) => other.meaning === meaning && other.key !== key)
  )
    return { ...column, meaning: 'houseNumber' };
  // Danish and Norwegian for "town".
  if (key === 'by' && !values.some((value) => /\d/.test(value)))
    return {
      ...column,
      meaning: all.some(({ isTranslated }) => isTranslated) ? 'city' : null,
    };
  if (key === 'startdate' && all.some((other) => other.key === 'starttime'))
    return { ...column, meaning: 'deliveryDate', rank: WEAK_RANK };
  if (meaning === 'state' && values.some((value) => ORDER_STATE.test(value)))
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
  // `Visited` is one letter from `Visit ID`.
  if (
    meaning === 'externalId' &&
    column.rank >= WEAK_RANK &&
    (!values.some((value) => /\d/.test(value)) ||
      !values.some(isNoDate) ||
      values.every((value) => isYes(value) || isNo(value)))
  )
    return { ...column, meaning: null };
  const isForeign =
    FOREIGN_VALUES[key] ??
    (column.weekday ? isNoTime : null) ??
    (meaning && MISFITS[meaning]) ??
    (isAddressPart(meaning) ? isWebAddress : null);
  return isForeign && values.every(isForeign)
    ? { ...column, meaning: null }
    : column;
}

/** Values that show a vague header to be about something else: a carrier's service, the time of ordering. */
const FOREIGN_VALUES: Record<string, ((value: string) => boolean) | undefined> =
  {
    service: (value) => parseMinutes(value.replace(/^-/, ''), 1) === null,
    van: (value) => !/\d[:.u]/.test(value),
    do: isNoTime,
    tot: isNoTime,
    interval: isNoTime,
    time: (value) =>
      /^[^-]*:\d\d:\d\d[^-]*$/.test(value) ||
      (!parseRange(value, null) && Boolean(parseMoment(value, null)?.date)),
    st: (value) => !/^[a-z]{2,3}$/i.test(value),
    job: (value) => !/^\S*\d\S*$/.test(value),
    site: looksLikeAddress,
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

const MISFITS: Partial<Record<Meaning, (value: string) => boolean>> = {
  deliveryDate: isNoDate,
  externalId: (value) => /\D/.test(value) && (isYes(value) || isNo(value)),
  phone: (value) => !/\d/.test(value),
  parcels: (value) => !/^-?\d/.test(value),
};

function isNoTime(value: string): boolean {
  return !meansClosed(value) && (/^\d$/.test(value) || !readsAsTime(value));
}

/** Most exports give each row a `Shipment ID` of its own, which is an ID and pairs nothing. */
function pairsStops({ key, values }: Column, all: Column[]): boolean {
  const tasks =
    all.find(
      ({ meaning }) => meaning === 'task' || meaning === 'collectionFlag'
    )?.values ?? [];
  const hasCollections = tasks.some(
    (value) => parseTask(value) === 'collection' || isYes(value)
  );
  return (
    /^pa|^related|^linked|key$/.test(key) ||
    (hasCollections && new Set(values).size < tasks.length)
  );
}

/** What one stands for, where a window's ends are counted from midnight as routing programs do: 32400 is 09:00. */
export function countedTimeUnit(
  values: string[],
  headerUnit = ''
): Seconds | null {
  const counts = values.map(Number).filter(Number.isInteger);
  if (counts.length <= values.length / 2) return null;
  if (SECOND_WORDS.includes(headerUnit)) return 1;
  if (MINUTE_WORDS.includes(headerUnit)) return MINUTE;
  // A date that has lost its format is near 46,000 too, but seldom a round number of minutes.
  const isSeconds =
    counts.some((count) => count >= HOUR) &&
    counts.every((count) => count <= 2 * DAY && [0, 299].includes(count % 300));
  if (isSeconds) return 1;
  const noClocks = counts.filter((count) => count % 100 >= 60);
  const isMinutes =
    noClocks.length >= Math.max(2, counts.length / 5) &&
    counts.every((count) => count % 5 === 0 && count <= DAY / MINUTE);
  return isMinutes ? MINUTE : null;
}

function isNoDate(value: string): boolean {
  return !hasDate(
    parseMoment(withoutSerialDate(value), null) ??
      parseRange(value, null)?.start
  );
}

function isWebAddress(value: string): boolean {
  return /^\S+@\S+$|^https?:/.test(value);
}

function readsAsTime(value: string): boolean {
  return (
    parseMoment(value, null) !== null || parseOpenings(value, null) !== null
  );
}

export function hasStreetColumn(columns: Column[]): boolean {
  return columns.some(
    ({ meaning }) => meaning === 'line1' || meaning === 'fullAddress'
  );
}
