import type { Point } from '../geo';

/** Where the user said an address is. */
export interface Correction extends Point {
  /** As it was written. */
  address?: string;
  /** The address that it was retyped as. */
  meant?: string;
}

/** By `addressKey`. */
export type Corrections = ReadonlyMap<string, Correction>;

/** Up to 0.2.0, an address retyped before its look-up was stored as well. Those releases kept no `address`. */
export function isConfirmed({ address }: Correction): boolean {
  return address !== undefined;
}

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
