import type { OsmTags } from '../../common';

/** How far from its node a settlement's name is used, in km. */
export const SETTLEMENT_REACH_KM: Partial<Record<string, number>> = {
  city: 15,
  town: 5,
  village: 2.5,
};
export const DISTRICT_REACH_KM: Partial<Record<string, number>> = {
  borough: 4,
  suburb: 2,
  quarter: 1,
  neighbourhood: 0.6,
  hamlet: 0.8,
};

const NOT_STREETS = new Set([
  'bus_stop',
  'platform',
  'proposed',
  'services',
  'rest_area',
]);
const NAME_KEY =
  /^(?:(?:alt|official|short|int|loc)_)?name(?::[a-z]{2}(?:[-_][A-Za-z]+)?)?$/;
const TOWN_KEYS = [
  'city',
  'town',
  'village',
  'municipality',
  'suburb',
  'hamlet',
  'district',
  'subdistrict',
  'quarter',
  'neighbourhood',
  'place',
];
const LONGEST_NAME = 120;

/** What an element says of its own address. Absent parts are empty. */
export interface Address {
  number: string;
  street: string;
  /** The town first, then its parts. */
  towns: string[];
  state: string;
  postcode: string;
  country: string;
}

export const NO_ADDRESS: Address = {
  number: '',
  street: '',
  towns: [],
  state: '',
  postcode: '',
  country: '',
};

export function addressOf(tags: OsmTags): Address {
  const part = (key: string): string => tags[`addr:${key}`]?.trim() ?? '';
  const czechNumber = [part('conscriptionnumber'), part('streetnumber')]
    .filter(Boolean)
    .join('/');
  const number = part('housenumber') || czechNumber;
  // A Japanese house is numbered within its block, and the block within a district.
  const block = part('street') ? '' : part('block_number');
  const district =
    block &&
    part('quarter') &&
    /^[\d０-９一-十]+丁目$/.test(part('neighbourhood'))
      ? part('quarter') + part('neighbourhood')
      : part('neighbourhood') || part('quarter');
  return {
    number: block && number ? `${block}-${number}` : number,
    street: part('street') || part('place') || district || part('hamlet'),
    towns: TOWN_KEYS.map(part).filter(Boolean),
    state: part('state') || part('province'),
    postcode: part('postcode').split(/[;,]/)[0],
    country: /^[A-Z]{2}$/.test(part('country')) ? part('country') : '',
  };
}

/** "Rue Haute - Hoogstraat" is also each of its halves. */
export function withHalves(name: string): string[] {
  const halves = name.split(/ [-/–] /);
  return halves.length > 1 ? [name, ...halves] : [name];
}

/** The main name first, then those in other languages and other forms. */
export function namesOf(tags: OsmTags): string[] {
  if (!tags.name) return [];
  const others = Object.keys(tags)
    .filter((key) => NAME_KEY.test(key))
    .flatMap((key) => tags[key]?.split(';') ?? []);
  return [
    ...new Set(
      [...withHalves(tags.name), ...others].map((name) => name.trim())
    ),
  ].filter((name) => name !== '' && name.length <= LONGEST_NAME);
}

export function isStreet(tags: OsmTags): boolean {
  return (
    tags.name !== undefined &&
    (tags.place === 'square' ||
      (tags.highway !== undefined && !NOT_STREETS.has(tags.highway)))
  );
}

export function isSettlement({ place = '', name }: OsmTags): boolean {
  return (
    name !== undefined &&
    Object.hasOwn({ ...SETTLEMENT_REACH_KM, ...DISTRICT_REACH_KM }, place)
  );
}

export const MUNICIPAL_LEVEL = 8;

export interface AreaTags {
  names: string[];
  /** As `admin_level`: 4 is a state, 8 a municipality, 10 a part of one. */
  level: number;
  /** A city that is also a state or a county. */
  isTown: boolean;
  postcode: string;
}

export function areaOf(tags: OsmTags): AreaTags | null {
  if (tags.boundary === 'postal_code' && tags.postal_code)
    return { names: [], level: 0, isTown: false, postcode: tags.postal_code };
  const isTown = Object.hasOwn(SETTLEMENT_REACH_KM, tags.place ?? '');
  const placeLevel = isSettlement(tags)
    ? MUNICIPAL_LEVEL + (isTown ? 1 : 2)
    : NaN;
  const level =
    tags.boundary === 'administrative' ? Number(tags.admin_level) : placeLevel;
  return level > 2 && tags.name
    ? { names: namesOf(tags), level, isTown, postcode: '' }
    : null;
}
