import { addressFromParts } from '@route-optimizer/core/importing';
import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import type { AddressBook } from '../model/contacts';

export async function openAddressBook(): Promise<AddressBook> {
  if (!(await requestPermissionsAsync()).granted) return { kind: 'refused' };
  const contacts = await Contact.getAllDetails([
    ContactField.FULL_NAME,
    ContactField.COMPANY,
    ContactField.ADDRESSES,
    ContactField.PHONES,
  ]);
  const addresses = contacts.flatMap((contact) =>
    (contact.addresses ?? []).map(
      ({ label, street, city, state, region, postcode, country }, index) => ({
        id: `${contact.id}-${index}`,
        label: contact.fullName || contact.company || '',
        phone: contact.phones?.[0]?.number,
        // iOS wraps its built-in labels: `_$!<Home>!$_`.
        kind: label?.replace(/^_\$!<(.*)>!\$_$/, '$1') ?? '',
        address: addressFromParts({
          line1: street,
          city,
          state: state || region,
          postcode,
          country,
        }),
      })
    )
  );
  return {
    kind: 'open',
    addresses: addresses
      .filter(({ address }) => address)
      .sort((a, b) => a.label.localeCompare(b.label)),
  };
}
