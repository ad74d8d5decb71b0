import { ADDRESS_PARTS, addressKey, isAddressPart } from '../cells/address';
import { WEAK_RANK, type Header, type Party } from './headers';
import type { Meaning } from './knownHeaders';
import type { Columns } from './layout';
import { hasStreetColumn, sampledColumns, type Column } from './sampledColumns';

const PARTY_ORDER: Party[] = [
  'recipient',
  'unnamed',
  'home',
  'work',
  'other',
  'payer',
  'sender',
];

export function columnsByHeader(
  headers: Header[],
  sample: string[][]
): Columns {
  const all = sampledColumns(headers, sample).sort(byPreference);
  const address = addressColumns(all);
  const usable = all.filter(
    (column) =>
      column.party !== 'sender' && !locatesAnother(column, headers[address[0]])
  );
  function best(meaning: Meaning): number[] {
    return usable
      .filter((column) => column.meaning === meaning)
      .slice(0, 1)
      .map(({ index }) => index);
  }
  const hasEnds = usable.some(
    ({ meaning, values }) =>
      (meaning === 'windowStart' || meaning === 'windowEnd') &&
      values.length > 0
  );
  const hasPair = best('lat').length > 0 && best('lon').length > 0;
  return {
    address,
    label: labelColumns(usable),
    externalId: best('externalId'),
    windowStart: best('windowStart'),
    windowEnd: best('windowEnd'),
    window: hasEnds ? [] : best('window'),
    date: best('deliveryDate'),
    serviceMin: best('service'),
    priority: best('priority'),
    tags: best('tags'),
    note: usable
      .filter(({ meaning }) => meaning === 'note')
      .map(({ index }) => index)
      .sort((a, b) => a - b),
    lat: hasPair ? best('lat') : best('coordinates'),
    lon: hasPair ? best('lon') : [],
  };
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
  const best = ADDRESS_PARTS.flatMap(
    (part) => columns.find(({ meaning }) => meaning === part) ?? []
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

/** The recipient's name, or failing that the company. */
function labelColumns(usable: Column[]): number[] {
  const filled = usable.filter(({ values }) => values.length > 0);
  function find(meaning: Meaning, parties: Party[]): Column | undefined {
    return filled.find(
      (column) => column.meaning === meaning && parties.includes(column.party)
    );
  }
  for (const parties of [
    ['recipient'],
    ['unnamed', 'work'],
    ['payer'],
  ] satisfies Party[][]) {
    const [name, first, last] = (
      ['name', 'firstName', 'lastName'] as const
    ).map((meaning) => find(meaning, parties));
    // German lists pair `Vorname` with `Name`, which is then the surname.
    const isSurname =
      first &&
      !last &&
      !name?.values.some((value) => value.includes(first.values[0]));
    const person =
      first && (last || isSurname) ? [first, last ?? name] : [name ?? last];
    const company = find('company', ['recipient', ...parties]);
    const columns = [...person, company].flatMap(
      (column) => column?.index ?? []
    );
    if (person.some(Boolean) || (company && parties[0] !== 'recipient'))
      return columns;
  }
  return [];
}
