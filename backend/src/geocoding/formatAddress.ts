import type { Country } from './text/countries';

export interface AddressParts {
  name?: string;
  number?: string;
  street?: string;
  town?: string;
  state?: string;
  postcode?: string;
}

function joined(separator: string, ...parts: (string | undefined)[]): string {
  return [...new Set(parts)].filter(Boolean).join(separator);
}

/** One line, in the order that the country writes it. */
export function formatAddress(
  { name, number, street, town, state, postcode }: AddressParts,
  country: Country
): string {
  const house =
    street &&
    (country.numberFirst
      ? joined(' ', number, street)
      : joined(' ', street, number));
  const place = country.postcodeFirst
    ? [joined(' ', postcode, town)]
    : state
      ? [town, joined(' ', state, postcode)]
      : [joined(' ', town, postcode)];
  return joined(', ', name, house, ...place);
}
