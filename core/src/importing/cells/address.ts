import type { Header } from '../columns/headers';
import type { AddressPart, Meaning } from '../columns/knownHeaders';
import { cellText, folded } from '../sheet';

const LOCALITY: AddressPart[] = [
  'district',
  'city',
  'state',
  'postcode',
  'country',
];
export const ADDRESS_PARTS: AddressPart[] = [
  'fullAddress',
  'line1',
  'houseNumber',
  'houseSuffix',
  'line2',
  'line3',
  'line4',
  'line5',
  ...LOCALITY,
];

const STREET_WORD =
  /\b(?:st|street|rd|road|ave?|avenue|blvd|boulevard|dr|drive|ln|lane|way|ct|court|pl|place|sq|square|ter|terrace|cir|circle|pkwy|parkway|hwy|highway|pike|trail|loop|close|crescent|row|mews|walk|rise|parade|quay|grove|gardens|alley|plaza|broadway|rue|rua|via|calle|avenida)\b/;
const STREET_ENDING =
  /(?:strasse|str\.?|weg|platz|gasse|allee|ring|damm|ufer|steig|markt|straat|laan)\.? ?\d/;
const POSTCODE =
  /\b[A-Z]{2},? \d{5}\b|\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}\b|\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/;
const POSTCODE_AND_TOWN =
  /(?:^|, )(?:[A-Z]{1,2}-)?\d{4,5}(?:-\d{3}| ?[A-Z]{2})? ([A-ZÀ-Þ][^\d,]+)\D*$/;

export function hasPostcode(text: string): boolean {
  if (POSTCODE.test(text)) return true;
  // `1023 Foxglove Court` has the shape of `9490 Vaduz`.
  const town = POSTCODE_AND_TOWN.exec(text)?.[1];
  return (
    town !== undefined && !STREET_WORD.test(folded(town).replace(/^st\b/, ''))
  );
}

/** A street with its house number. */
export function hasStreet(text: string): boolean {
  const plain = folded(text);
  return (
    (/\d/.test(plain) && STREET_WORD.test(plain)) || STREET_ENDING.test(plain)
  );
}

export function looksLikeAddress(text: string): boolean {
  return (
    !text.includes('@') &&
    (hasStreet(text) ||
      hasPostcode(text) ||
      /^\d+[a-z]? [^\d,]{4,}, \D{3}/i.test(text))
  );
}

export function isAddressPart(meaning: Meaning | null): meaning is AddressPart {
  return ADDRESS_PARTS.includes(meaning as AddressPart);
}

/** Columns with the same key make up one address. Shops mix `Street 1` with `Ship City`. */
export function addressKey({ party, group }: Header): string {
  return `${party === 'unnamed' ? 'recipient' : party} ${group}`;
}

export interface AddressColumn {
  column: number;
  /** Null for a column that the user chose and whose header says nothing. */
  part: AddressPart | null;
}

export interface AddressText {
  address: string;
  /** False when only a town or a postcode is given. */
  hasLine: boolean;
}

export function addressLine(cell: string | undefined): string {
  return cellText(cell)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?(?:(?:,|\n|<br ?\/?>) ?)+/gi, (gap) =>
      gap === ',' ? gap : ', '
    )
    .replace(/^, ?|, ?$/g, '');
}

/** A formula that looks up an empty cell gives 0, and eBay puts a code of its own in the second line. */
const NOT_A_PLACE =
  /^(?:|0|tbd|tba|tbc|none|unknown|unbekannt|folgt|same(?: as above)?|ditto|-?["〃]-?|''|s\. ?o\.|(?:local )?pick ?-?up|collection|(?:selbst)?abholung|see e-?mail|ebay:?\w{7}|[^\s@]+@\S+)$/i;
const POSTCODE_AFTER_CITY =
  /^(?:us|usa|united states.*|can?|canada|gbr?|uk|united kingdom|aus?|australia|nz|new zealand|ie|ireland)$/i;
const FIVE_DIGIT_POSTCODES =
  /^(?:us|usa|united states.*|deu?|germany|deutschland|fra?|france|esp?|spain|ita?|italy)$/i;
const STATES_WITH_ZERO_ZIPS =
  /^(?:ct|ma|me|nh|nj|ri|vt|pr|vi|connecticut|massachusetts|maine|new hampshire|new jersey|rhode island|vermont|puerto rico)$/i;

/** Writes one address from its columns as its country does. A state or a country alone is no address. */
export function joinAddress(
  row: string[],
  columns: AddressColumn[]
): AddressText {
  const lines: string[] = [];
  const parts: Partial<Record<AddressPart, string>> = {};
  for (const { column, part } of columns) {
    const text = addressLine(row[column]);
    if (NOT_A_PLACE.test(text)) continue;
    if (part && (part === 'houseNumber' || LOCALITY.includes(part)))
      parts[part] = text;
    else if (
      part === 'houseSuffix' &&
      parts.houseNumber &&
      /^[a-z]$/i.test(text)
    )
      parts.houseNumber += text;
    else if (!lines.some((line) => `, ${line},`.includes(`, ${text},`)))
      lines.push(text);
  }
  if (lines.length === 0 && !parts.city && !parts.postcode)
    return { address: '', hasLine: false };

  const country = parts.country ?? '';
  const hasFiveDigits =
    FIVE_DIGIT_POSTCODES.test(country) ||
    (!country && STATES_WITH_ZERO_ZIPS.test(parts.state ?? ''));
  parts.postcode = parts.postcode?.replace(/\.0+$/, '');
  // A spreadsheet drops the zero of 02113.
  if (hasFiveDigits && /^\d{3,4}$/.test(parts.postcode ?? ''))
    parts.postcode = parts.postcode?.padStart(5, '0');
  if (hasFiveDigits && /^\d{8,9}$/.test(parts.postcode ?? ''))
    parts.postcode = parts.postcode?.padStart(9, '0').replace(/\d{4}$/, '-$&');

  const continental = country
    ? !POSTCODE_AFTER_CITY.test(country)
    : !parts.state &&
      /^(?:[A-Z]{1,2}-)?\d{4}/.test(parts.postcode ?? '') &&
      !STREET_WORD.test(folded(lines[0] ?? ''));
  if (parts.houseNumber && lines.length > 0)
    lines[0] = withHouseNumber(lines[0], parts.houseNumber, continental);

  const street = lines.join(', ');
  const { district, city, state, postcode } = withoutRepeats(street, parts);
  const locality = continental
    ? [spaced(postcode, city), state]
    : [city, spaced(state, postcode)];
  const address = [
    street,
    district,
    ...locality,
    withoutRepeats(street, parts).country,
  ]
    .filter(Boolean)
    .join(', ');
  return { address, hasLine: lines.length > 0 };
}

function spaced(first: string | undefined, second: string | undefined): string {
  return first && second ? `${first} ${second}` : (first ?? second ?? '');
}

function withHouseNumber(
  street: string,
  houseNumber: string,
  continental: boolean
): string {
  const number = houseNumber.replace(/\.0+$/, '');
  if (street.startsWith(`${number} `) || street.endsWith(` ${number}`))
    return street;
  return continental || STREET_ENDING.test(folded(`${street} 1`))
    ? `${street} ${number}`
    : `${number} ${street}`;
}

/** Drops the parts that a full address already ends with, but not York after `12 York Road`. */
function withoutRepeats(
  street: string,
  parts: Partial<Record<AddressPart, string>>
): Partial<Record<AddressPart, string>> {
  if (
    !street.includes(',') &&
    !(parts.postcode && street.includes(` ${parts.postcode}`))
  )
    return parts;
  const missing = { ...parts };
  let head = street.toLowerCase();
  for (;;) {
    const part = LOCALITY.find(
      (name) =>
        missing[name] && head.endsWith(` ${missing[name].toLowerCase()}`)
    );
    if (!part) break;
    head = head
      .slice(0, -(missing[part] as string).length)
      .replace(/[ ,]+$/, '');
    missing[part] = undefined;
  }
  for (const segment of head.split(', ').slice(1)) {
    for (const name of LOCALITY) {
      const text = missing[name]?.toLowerCase();
      const isCode = name === 'postcode' || name === 'state';
      if (
        text === segment ||
        (text &&
          isCode &&
          hasPostcode(segment.toUpperCase()) &&
          ` ${segment} `.includes(` ${text} `))
      ) {
        missing[name] = undefined;
      }
    }
  }
  return missing;
}

/** An address from its named parts, as a contact card holds them. */
export function addressFromParts(
  parts: Partial<Record<AddressPart, string | null>>
): string {
  const cells = ADDRESS_PARTS.map((part) => parts[part] ?? '');
  return joinAddress(
    cells,
    ADDRESS_PARTS.map((part, column) => ({ part, column }))
  ).address;
}
