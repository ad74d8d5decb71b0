import type { Point } from '../../generated';
import type { Address } from './mapTags';

/** The side of the squares in which spots are given their surroundings: about a kilometre. */
export const CELL_DEGREES = 0.01;
export const CELLS_PER_ROW = 36_002;

export function cellOf({ lat, lon }: Point): number {
  return (
    Math.floor((lat + 90) / CELL_DEGREES) * CELLS_PER_ROW +
    Math.floor((lon + 180) / CELL_DEGREES)
  );
}

/** Something on the map that a query may name. */
export interface Feature extends Point {
  kind: 'address' | 'street' | 'area' | 'crossing';
  /** Of the street, the area, or the place at the address. */
  names: string[];
  address: Address;
  source: number;
  place?: { prominence: number; radiusM: number };
  /** At a crossing, the names of the other street. */
  crossNames?: string[];
}

/** What is read from the extract waits on disk, so that memory does not grow with its size. */
export const SCRATCH_SCHEMA = `
  CREATE TABLE scratch.features (cell INTEGER, json TEXT);
  CREATE TABLE scratch.street_points (cell INTEGER, names TEXT, points TEXT);
  CREATE TABLE scratch.numbered_nodes (id INTEGER PRIMARY KEY, json TEXT);
  CREATE TABLE scratch.street_members (
    type TEXT, ref INTEGER, json TEXT, PRIMARY KEY (type, ref)
  ) WITHOUT ROWID;
  CREATE TABLE scratch.member_ways (id INTEGER PRIMARY KEY, json TEXT);
  CREATE TABLE scratch.aliases (street TEXT, cell INTEGER, alias TEXT, PRIMARY KEY (street, cell, alias)) WITHOUT ROWID;
  CREATE TABLE scratch.areas (id INTEGER PRIMARY KEY, json TEXT, lines TEXT);
  CREATE VIRTUAL TABLE scratch.area_boxes USING rtree (id, south, north, west, east);
  CREATE TABLE scratch.settlements (id INTEGER PRIMARY KEY, json TEXT);
  CREATE VIRTUAL TABLE scratch.settlement_boxes USING rtree (id, south, north, west, east);
  CREATE TABLE scratch.neighbours (
    cell INTEGER, patch TEXT, street TEXT, town TEXT, postcode TEXT, state TEXT, lat REAL, lon REAL,
    PRIMARY KEY (cell, patch, street, town, postcode)
  ) WITHOUT ROWID;
  CREATE TABLE scratch.name_terms (term TEXT, name INTEGER, mayAnchor INTEGER);
  CREATE TABLE scratch.spellings (spelling TEXT, term TEXT, PRIMARY KEY (spelling, term)) WITHOUT ROWID;
`;
