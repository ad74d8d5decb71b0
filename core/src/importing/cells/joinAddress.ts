import { folded } from '../sheet';
import {
  ADDRESS_PARTS,
  addressLine,
  hasPostcode,
  LOCALITY,
  STREET_ENDING,
  STREET_OPENING,
  STREET_WORD,
  type AddressPart,
} from './address';

export interface AddressColumn {
  column: number;
  part: AddressPart;
  /** Its header is not English, which hints at the order of the parts. */
  isTranslated?: boolean;
}

export interface AddressText {
  address: string;
  /** False when only a town or a postcode is given. */
  hasLine: boolean;
}

/** A formula that looks up an empty cell gives 0, and eBay puts a code of its own in the second line. */
const NOT_A_PLACE =
  /^(?:|0|tbd|tba|tbc|none|unknown|unbekannt|folgt|same(?: as above)?|ditto|-?["〃]-?|''|s\. ?o\.|(?:local )?pick ?-?up|collection|(?:selbst)?abholung|see e-?mail|ebay:?\w{7}|[^\s@]+@\S+)$/i;
const POSTCODE_AFTER_CITY =
  /^(?:us|usa|united states.*|can?|canada|gbr?|uk|united kingdom|aus?|australia|nz|new zealand|ie|ireland)$/i;
const NUMBER_FIRST_STREET =
  /^(?:rue|avenue|boulevard|bd|quai|impasse|chemin|place|allee|route|cours|square|passage)\b/;
const DUTCH_POSTCODE = /^\d{4} ?[a-z]{2}$/i;
const NUMBER_FIRST_COUNTRY = /^(?:fra?|france|lux?|luxembourg)$/i;
const FIVE_DIGIT_POSTCODES =
  /^(?:us|usa|united states.*|deu?|germany|deutschland|fra?|france|esp?|spain|ita?|italy)$/i;
const STATES_WITH_ZERO_ZIPS =
  /^(?:ct|ma|me|nh|nj|ri|vt|pr|vi|connecticut|massachusetts|maine|new hampshire|new jersey|rhode island|vermont|puerto rico)$/i;

/** Writes one address as its country does, from columns in the order of `ADDRESS_PARTS`. A state or a country alone is no address. */
export function joinAddress(
  row: string[],
  columns: AddressColumn[]
): AddressText {
  const lines: string[] = [];
  const parts: Partial<Record<AddressPart, string>> = {};
  for (const { column, part } of columns) {
    const text =
      part === 'line1'
        ? streetIn(row, column, columns)
        : addressLine(row[column]);
    if (NOT_A_PLACE.test(text) || part === 'streetAffix') continue;
    if (part === 'houseNumber' || LOCALITY.some((name) => name === part))
      parts[part] = parts[part] ? `${parts[part]}, ${text}` : text;
    else if (
      part === 'houseSuffix' &&
      parts.houseNumber &&
      /^(?:[a-z]|bis|ter|quater|1\/2)$/i.test(text)
    )
      parts.houseNumber += text.length > 1 ? ` ${text}` : text;
    // As Dutch maps write a floor.
    else if (part === 'houseSuffix' && parts.houseNumber && /^\d+$/.test(text))
      parts.houseNumber += `-${text}`;
    // As Russian maps write one building of a house.
    else if (part === 'block' && parts.houseNumber)
      parts.houseNumber += ` к${text}`;
    // A bare number after the house's would read as another house.
    else if (part === 'flat' && /^\d+[a-z]?$/i.test(text))
      lines.push(`Apt ${text}`);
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

  const line = folded(lines[0] ?? '');
  const continental = country
    ? !POSTCODE_AFTER_CITY.test(country)
    : columns.some(({ isTranslated }) => isTranslated) ||
      (!parts.state &&
        !(
          columnOf('houseNumber', columns) < columnOf('line1', columns) &&
          !STREET_ENDING.test(`${line} 1`)
        ) &&
        /^(?:[A-Z]{1,2}-)?(?:\d{4}|\d\d-\d{3}|\d{3} \d\d)/.test(
          parts.postcode ?? ''
        ) &&
        !STREET_WORD.test(line));
  if (parts.houseNumber && lines.length > 0) {
    const isNumberFirst = continental
      ? NUMBER_FIRST_COUNTRY.test(country) ||
        (!country &&
          (NUMBER_FIRST_STREET.test(line) ||
            STREET_WORD.test(line.replace(/^\S+/, ''))))
      : !STREET_ENDING.test(`${line} 1`) &&
        Boolean(
          country ||
          parts.state ||
          STREET_WORD.test(line) ||
          !STREET_OPENING.test(line)
        );
    lines[0] = withHouseNumber(lines[0], parts.houseNumber, isNumberFirst);
  }
  const hasLine = lines.length > 0;
  // A Dutch or British postcode stands for a street, and many villages have no street names.
  if (parts.houseNumber && !hasLine) {
    if (DUTCH_POSTCODE.test(parts.postcode ?? ''))
      parts.postcode += ` ${parts.houseNumber}`;
    else
      lines.push(
        spaced(continental ? parts.city : undefined, parts.houseNumber)
      );
  }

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
  return { address, hasLine };
}

function columnOf(wanted: AddressPart, columns: AddressColumn[]): number {
  return columns.find(({ part }) => part === wanted)?.column ?? NaN;
}

/** Registers part a street into `N`, `Charles` and `St`. */
function streetIn(
  row: string[],
  name: number,
  columns: AddressColumn[]
): string {
  const text = addressLine(row[name]);
  const pieces = columns.filter(
    ({ part, column }) => part === 'streetAffix' || column === name
  );
  if (!text || pieces.length === 1) return text;
  return pieces
    .sort((a, b) => a.column - b.column)
    .map(({ column }) => addressLine(row[column]))
    .filter(Boolean)
    .join(' ');
}

function spaced(first: string | undefined, second: string | undefined): string {
  return first && second ? `${first} ${second}` : (first ?? second ?? '');
}

function withHouseNumber(
  street: string,
  houseNumber: string,
  isNumberFirst: boolean
): string {
  const number = houseNumber.replace(/\.0+$/, '');
  if (street.startsWith(`${number} `) || street.endsWith(` ${number}`))
    return street;
  return isNumberFirst ? `${number} ${street}` : `${street} ${number}`;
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
