import { LOAD_MEASURES } from '../../model';
import { ADDRESS_PARTS, isAddressPart } from '../cells/address';
import { parseOpenings } from '../hours/openingHours';
import type { Columns } from './fields';
import { addressKey, WEAK_RANK, type Header, type Party } from './headers';
import type { Meaning } from './knownHeaders';
import { labelColumns } from './labelColumns';
import { hasStreetColumn, type Column } from './sampledColumns';

const PARTY_ORDER: Party[] = [
  'recipient',
  'unnamed',
  'home',
  'work',
  'other',
  'pickup',
  'payer',
  'sender',
];

/** Beside a column of items, these count the items. */
const ITEM_COUNT =
  /^(?:q|cantidad|menge$|anzahl$|aa?ntall?$|ilosc$|количество$)/;

export function columnsByHeader(headers: Column[]): Columns {
  const all = [...headers].sort(byPreference);
  const address = addressColumns(all);
  const owner = all.find(({ index }) => index === address[0]);
  const usable = all.filter(
    (column) =>
      (column.party === owner?.party ||
        (column.party !== 'sender' && column.party !== 'pickup')) &&
      !locatesAnother(column, owner)
  );
  function every(meaning: Meaning): number[] {
    return usable
      .filter((column) => column.meaning === meaning)
      .map(({ index }) => index);
  }
  function best(meaning: Meaning): number[] {
    return every(meaning).slice(0, 1);
  }
  /** The best column, and those for a second window or another weekday. */
  function series(meaning: Meaning): number[] {
    const columns = usable.filter((column) => column.meaning === meaning);
    const [plain] = columns.filter(({ isCounted }) => !isCounted);
    return columns
      .filter(
        ({ isCounted, key, party }) =>
          isCounted || (key === plain.key && party === plain.party)
      )
      .map(({ index }) => index)
      .sort((a, b) => a - b);
  }
  const hasEnds = usable.some(
    ({ meaning, values }) =>
      (meaning === 'windowStart' || meaning === 'windowEnd') &&
      values.length > 0
  );
  function holdsWindows(column: number): boolean {
    return usable.some(
      ({ index, values }) =>
        index === column && values.some((value) => parseOpenings(value, null))
    );
  }
  const hasPair = best('lat').length > 0 && best('lon').length > 0;
  return {
    address,
    label: labelColumns(usable),
    externalId: best('externalId'),
    windowStart: series('windowStart'),
    windowEnd: series('windowEnd'),
    window: [
      ...series('window').filter((column) => !hasEnds || holdsWindows(column)),
      ...every('closed'),
    ],
    date: best('deliveryDate'),
    serviceMin: best('service'),
    priority: best('priority'),
    tags: best('tags'),
    note: every('note').sort((a, b) => a - b),
    phone: every('phone'),
    task: [...best('task'), ...best('collectionFlag')].slice(0, 1),
    shipment: best('shipment'),
    collectFrom: owner?.party === 'pickup' ? [] : collectionAddress(all),
    weightKg: best('weight'),
    volumeM3: best('volume'),
    parcels: usable
      .filter(
        ({ meaning, key }) =>
          meaning === 'parcels' &&
          !(ITEM_COUNT.test(key) && best('item').length > 0)
      )
      .slice(0, 1)
      .map(({ index }) => index),
    lat: hasPair ? best('lat') : best('coordinates'),
    lon: hasPair ? best('lon') : [],
  };
}

/** Where goods are collected on the way. One address for several rows is more likely the depot. */
function collectionAddress(all: Column[]): number[] {
  const parts = oneAddress(all.filter(({ party }) => party === 'pickup'));
  const rows = Math.max(...all.map(({ values }) => values.length));
  const varies =
    rows === 1 ||
    parts.some(({ values }) => new Set(values).size > 1) ||
    (parts.some(({ values }) => values.length > 0) &&
      parts.every(({ values }) => values.length < rows));
  return hasStreetColumn(parts) && varies
    ? parts.map(({ index }) => index)
    : [];
}

/** The columns of a collection that shares its row with a delivery: at another address, or at the same door. */
export function collectionColumns(
  headers: Column[],
  columns: Columns
): Columns | null {
  const own = columnsByHeader(
    headers
      .filter(({ party }) => party === 'pickup')
      .map((header) => ({ ...header, party: 'unnamed' }))
  );
  const mapped = Object.values(columns).flat();
  const hasOwnLoad = LOAD_MEASURES.some((measure) =>
    own[measure].some((column) => !mapped.includes(column))
  );
  const { weightKg, volumeM3, parcels } = hasOwnLoad ? own : columns;
  const load = { weightKg, volumeM3, parcels };
  const { collectFrom: address, externalId, date, priority, tags } = columns;
  if (address.length > 0)
    return { ...own, ...load, address, externalId, date, priority, tags };
  return hasOwnLoad ? { ...columns, ...load } : null;
}

/** Coordinates beat the address, so those of the billing address must not pass for the delivery's. */
function locatesAnother(
  { meaning, party }: Column,
  address: Header | undefined
): boolean {
  return (
    (meaning === 'lat' || meaning === 'lon' || meaning === 'coordinates') &&
    party === 'payer' &&
    address !== undefined &&
    address.party !== 'payer'
  );
}

function byPreference(a: Column, b: Column): number {
  const isPersonal = a.meaning === b.meaning && a.meaning !== 'externalId';
  return (
    String(a.meaning).localeCompare(String(b.meaning)) ||
    Number(b.values.length > 0) - Number(a.values.length > 0) ||
    (isPersonal
      ? PARTY_ORDER.indexOf(a.party) - PARTY_ORDER.indexOf(b.party)
      : 0) ||
    a.rank - b.rank ||
    a.index - b.index
  );
}

/** Shipping beats billing. A contact's home, work and other addresses stand in for each other. */
function addressColumns(all: Column[]): number[] {
  const [parts, foreign] = [false, true].map((isForeign) =>
    all.filter(
      ({ meaning, group }) =>
        isAddressPart(meaning) && /\D/.test(group) === isForeign
    )
  );
  // Two addresses under unknown words, such as `Site` and `Office`, do not stand in for each other.
  const [firstForeign] = foreign
    .filter((column) => hasStreetColumn([column]) && column.values.length > 0)
    .sort(
      (a, b) =>
        PARTY_ORDER.indexOf(a.party) - PARTY_ORDER.indexOf(b.party) ||
        a.index - b.index
    );
  function of(...parties: Party[]): Column[] {
    return parts.filter(({ party }) => parties.includes(party));
  }
  const bothHaveStreets =
    hasStreetColumn(of('recipient')) &&
    hasStreetColumn(of('unnamed').filter(({ rank }) => rank < WEAK_RANK));
  const delivery = bothHaveStreets
    ? of('recipient')
    : of('recipient', 'unnamed');
  const chosen =
    [
      [...delivery, ...of('home', 'work', 'other')],
      firstForeign
        ? [
            ...foreign.filter(
              (column) => addressKey(column) === addressKey(firstForeign)
            ),
            ...delivery,
          ].map((column) => ({
            ...column,
            party: 'unnamed' as const,
            group: '',
          }))
        : [],
      of('pickup'),
      of('payer'),
      of('sender'),
    ].find(hasStreetColumn) ?? delivery;

  const keys = [
    ...new Set(
      [...chosen]
        .sort(
          (a, b) =>
            PARTY_ORDER.indexOf(a.party) - PARTY_ORDER.indexOf(b.party) ||
            a.group.localeCompare(b.group)
        )
        .map(addressKey)
    ),
  ];
  const addresses = keys.map((key) =>
    oneAddress(chosen.filter((column) => addressKey(column) === key))
  );
  return addresses
    .filter(
      (columns) =>
        hasStreetColumn(columns) ||
        (addresses.length === 1 &&
          columns.some(
            ({ meaning }) => meaning === 'city' || meaning === 'postcode'
          ))
    )
    .flatMap((columns) => columns.map(({ index }) => index));
}

function oneAddress(columns: Column[]): Column[] {
  const best = ADDRESS_PARTS.flatMap((part) =>
    columns
      .filter(({ meaning }) => meaning === part)
      .slice(0, part === 'streetAffix' ? undefined : 1)
  );
  const [full, street] = ['fullAddress', 'line1'].map((part) =>
    best.find(({ meaning }) => meaning === part)
  );
  if (!full || !street) return best;
  // `Address` followed by `Address 1` and `Address 2` is a first line, not a repeat of them.
  const repeats = street.values.some((line) =>
    full.values.some((address) => address.includes(line))
  );
  if (!repeats && full.rank < WEAK_RANK) return best;
  const hasTown = best.some(
    ({ meaning }) => meaning === 'city' || meaning === 'postcode'
  );
  const keepsStreet =
    full.rank >= WEAK_RANK ||
    (hasTown && street.values.length >= full.values.length);
  return best.filter((column) => column !== (keepsStreet ? full : street));
}
