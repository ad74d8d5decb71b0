import type { Bounds, Point } from '../../generated';
import type { Locality, NameRow, Spot } from '../indexFormat';
import type { Query } from '../text/nameMatch';

export interface PostcodeUse extends Bounds {
  code: string;
  town: string;
}

/** What a search looks things up in: the region's index, or what a Photon server has answered. */
export interface Gazetteer {
  /** Every name that may stand whole in the query, with at most one typo. */
  namesIn(query: Query): NameRow[];
  /** Some names with a word that begins with one of the prefixes, the nearest first. */
  namesStarting(prefixes: string[], near: Point | undefined): NameRow[];
  /** Only in countries where a postcode is a street or part of one. */
  streetsWithPostcode(code: string): NameRow[];
  /** The houses with this number key, or with none, the name's own spots. */
  spots(name: NameRow, key?: string): Spot[];
  housesNearNumber(
    name: NameRow,
    localities: number[],
    number: number,
    limit: number
  ): Spot[];
  locality(id: number): Locality;
  /** Where the codes that begin like this are in use. */
  postcodeUses(prefix: string): PostcodeUse[];
}

export function distinct(names: NameRow[]): NameRow[] {
  return [...new Map(names.map((name) => [name.id, name])).values()];
}
