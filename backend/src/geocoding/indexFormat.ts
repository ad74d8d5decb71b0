import type { Point } from '../generated';
import type { NameKind } from './text/names';

export const INDEX_FILE = 'addresses.sqlite';
export const INDEX_VERSION = 7;

export const INDEX_SCHEMA = `
  CREATE TABLE names (id INTEGER PRIMARY KEY, kind TEXT, text TEXT, lat REAL, lon REAL, UNIQUE (kind, text));
  -- A name is always found through its anchor, its rarest telling word.
  CREATE TABLE postings (term TEXT, anchor INTEGER, name INTEGER, PRIMARY KEY (term, anchor, name)) WITHOUT ROWID;
  CREATE TABLE terms (term TEXT PRIMARY KEY, uses INTEGER) WITHOUT ROWID;
  CREATE TABLE deletions (deletion TEXT, term TEXT, PRIMARY KEY (deletion, term)) WITHOUT ROWID;
  CREATE TABLE localities (id INTEGER PRIMARY KEY, json TEXT UNIQUE);
  CREATE TABLE postcodes (
    code TEXT, town TEXT, south REAL, west REAL, north REAL, east REAL, PRIMARY KEY (code, town)
  ) WITHOUT ROWID;
  CREATE TABLE postcode_streets (code TEXT, name INTEGER, PRIMARY KEY (code, name)) WITHOUT ROWID;
  CREATE TABLE spots (
    name INTEGER, key TEXT, locality INTEGER, seq INTEGER, lat REAL, lon REAL,
    source INTEGER, number TEXT, street TEXT, postcode TEXT, postcodeIsOwn INTEGER, radiusM INTEGER,
    PRIMARY KEY (name, key, locality, seq)
  ) WITHOUT ROWID;
`;

export interface NameRow {
  id: number;
  kind: NameKind;
  text: string;
}

/** What the surroundings of a spot are called. */
export interface Locality {
  country: string;
  town: string;
  /** False when the town is a neighbour's or the nearest, for want of a tag or a boundary. */
  townIsOwn: boolean;
  state: string;
  /** The town under all its names, and the districts or villages of it that hold the spot. */
  local: string[];
  /** Counties, provinces and states. */
  wider: string[];
}

/** Where one number has several spots, the lowest source wins. */
export const SOURCE = { mapped: 0, covered: 1, interpolated: 2 } as const;

/** A named place's `source`. A landmark is a sight with an article, and a facility serves another place. */
export const PROMINENCE = {
  landmark: 0,
  sight: 1,
  ordinary: 2,
  facility: 3,
} as const;

/** A crossing is filed under the street with the lower id. Its key sorts ahead of every house's. */
export function crossingKey(otherStreet: number): string {
  return `&${otherStreet}`;
}

/** A house or a crossing, which have a `key`, or a named place, a town or one point of a street. */
export interface Spot extends Point {
  key: string;
  locality: number;
  source: number;
  number: string;
  /** The street of a named place. */
  street: string;
  postcode: string;
  /** 0 when the postcode was taken from a neighbour. */
  postcodeIsOwn: number;
  /** How far a named place's outline reaches from the point. */
  radiusM: number;
}

export function postcodeKey(postcode: string): string {
  return postcode.toLowerCase().replace(/^[a-z]{1,2}-(?=\d{4})|[^a-z0-9]/g, '');
}
