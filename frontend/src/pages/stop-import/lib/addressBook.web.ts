import type { AddressBook } from '../model/contacts';

export async function openAddressBook(): Promise<AddressBook> {
  return { kind: 'unavailable' };
}
