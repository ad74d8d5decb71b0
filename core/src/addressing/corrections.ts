import type { Point } from '../geo';

/** Where the user said an address is, by `addressKey`. */
export type Corrections = ReadonlyMap<string, Point>;

const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[\s.,;:#'’"()]+/g;

/** The same for texts that differ only in letter case, accents, spacing or punctuation. */
export function addressKey(address: string): string {
  return address
    .normalize('NFKD')
    .replace(LATIN_ACCENTS, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(PUNCTUATION, ' ')
    .trim();
}
