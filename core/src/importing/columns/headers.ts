import type { Weekday } from '../../time';
import { BARE_NUMBERS, type Meaning, type PARTY_WORDS } from './knownHeaders';

export type Party = keyof typeof PARTY_WORDS | 'unnamed';

export interface Header {
  meaning: Meaning | null;
  /** The known header that it matched. */
  key: string;
  /** Lower wins among columns of one meaning. */
  rank: number;
  party: Party;
  /** Tells a row's addresses apart: the 2 in `Address 2 - Street`, the `depot` in `Depot City`. */
  group: string;
  /** The `kg` of `Weight (kg)`. */
  unit: string;
  /** One of several windows or phone numbers: `Window 2 start`, `Monday`. */
  isCounted?: boolean;
  weekday?: Weekday | null;
  /** Neither English nor German. */
  isTranslated?: boolean;
}

export const UNKNOWN_HEADER: Header = {
  meaning: null,
  key: '',
  rank: 0,
  party: 'unnamed',
  group: '',
  unit: '',
};

/** The group of `City 2` and its like. */
export const SECOND_ADDRESS = 'second';

/** From here on a match is a guess: a near spelling, or a vague word such as `Location`. */
export const WEAK_RANK = 100;

/** Some headers only count in company: `Depot Street` with `Depot City`, and `X` with `Y`. Alone, they are as likely values. */
export function confirmedByEachOther(headers: Header[]): Header[] {
  function companyOf({ group, key }: Header): string {
    return key.length === 1 ? 'x and y' : group.replace(/^\d$/, '');
  }
  return headers.map((header) => {
    const company = companyOf(header);
    const isConfirmed =
      !company ||
      headers.some(
        (other) =>
          other.meaning !== header.meaning && companyOf(other) === company
      );
    return isConfirmed ? header : { ...UNKNOWN_HEADER, party: header.party };
  });
}

/** `Address 2` is a second line, but beside `City 2` it is the street of a second address. */
export function withSecondAddress(headers: Header[]): Header[] {
  const second = headers.find(({ group }) => group === SECOND_ADDRESS);
  return headers.map((header) =>
    header.meaning === 'line2' &&
    header.key.endsWith('2') &&
    header.party === second?.party &&
    !header.group
      ? { ...header, meaning: 'line1', group: SECOND_ADDRESS }
      : header
  );
}

export function isBareNumber({ key }: Header): boolean {
  return BARE_NUMBERS.includes(key);
}

/** Columns with the same key make up one address. Shops mix `Street 1` with `Ship City`. */
export function addressKey({ party, group }: Header): string {
  return `${party === 'unnamed' ? 'recipient' : party} ${group}`;
}

export function isOtherParty(party: Party): boolean {
  return party === 'payer' || party === 'sender' || party === 'pickup';
}

/** Whether its values may decide what a column is. A billing or sender's column is never guessed to hold the stop. */
export function isFree(header: Header | undefined): boolean {
  return !header || (!header.meaning && !isOtherParty(header.party));
}

export function columnsMeaning(wanted: Meaning, headers: Header[]): number[] {
  return headers.flatMap(({ meaning }, column) =>
    meaning === wanted ? [column] : []
  );
}
