import { folded, type ListEntry } from '@route-optimizer/core/importing';

/** One postal address of one contact. */
export interface ContactAddress extends ListEntry {
  id: string;
  /** `Home` or `Work`, where the contact says. */
  kind: string;
}

export type AddressBook =
  | { kind: 'open'; addresses: ContactAddress[] }
  | { kind: 'refused' | 'unavailable' };

/** Every word of the query must be in the name or the address. */
export function searchContacts(
  addresses: ContactAddress[],
  query: string
): ContactAddress[] {
  const words = folded(query).split(/\s+/);
  return addresses.filter(({ label, address }) => {
    const text = folded(`${label} ${address}`);
    return words.every((word) => text.includes(word));
  });
}
