import { cellText, folded } from '../sheet';

const LINES = [
  'fullAddress',
  'line1',
  'streetAffix',
  'houseNumber',
  'houseSuffix',
  'block',
  'flat',
  'line2',
  'line3',
  'line4',
  'line5',
] as const;
export const LOCALITY = [
  'district',
  'city',
  'state',
  'postcode',
  'country',
] as const;
export const ADDRESS_PARTS = [...LINES, ...LOCALITY];
export type AddressPart = (typeof ADDRESS_PARTS)[number];

/** Where these are used, the house number comes first. */
export const STREET_WORD =
  /\b(?:st|street|rd|road|ave?|avenue|blvd|boulevard|dr|drive|ln|lane|way|ct|court|pl|place|sq|square|ter|terrace|cir|circle|pkwy|parkway|hwy|highway|pike|trail|loop|close|crescent|row|mews|walk|rise|parade|quay|grove|gardens|alley|plaza|broadway|rue|quai|impasse|chemin)\b/;
/** And here it follows the street. */
export const STREET_OPENING =
  /(?:^|[ ,])(?:rua|travessa|estrada|alameda|praca|largo|calle|avenida|avda|paseo|carrera|carrer|camino|via|viale|corso|piazza|vicolo|ul|ulica|aleja|al(?=\.)|os(?=\.)|strada|utca|улица|ул|проспект|пр-т|переулок|шоссе|вулиця|вул)[ .,]/;
export const STREET_ENDING =
  /(?:strasse|str\.?|weg|platz|gasse|allee|ring|damm|ufer|steig|markt|straat|laan|gracht|plein|kade|gatan|vagen|gade|vej|veien|gata|katu)\.? ?\d/;
/** `Alameda, CA 94501` is no street. */
const TOWN_AND_ZIP = /[^\d,]+,? [a-z]{2},? \d{5}.*$/;
const POSTCODE =
  /\b[A-Z]{2},? \d{5}\b|\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}\b|\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/;
const POSTCODE_AND_TOWN =
  /(?:^|, )(?:[A-Z]{1,2}-)?(?:\d{4,5}(?:-\d{3}| ?[A-Z]{2})?|\d\d-\d{3}|\d{3} \d\d) ([A-ZÀ-ÞĀ-Ž][^\d,]+)\D*$/;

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
    /\d/.test(plain) &&
    (STREET_WORD.test(plain) ||
      STREET_ENDING.test(plain) ||
      STREET_OPENING.test(plain.replace(TOWN_AND_ZIP, '')))
  );
}

/** A street's name, with or without a number. */
export function namesStreet(text: string): boolean {
  return hasStreet(`${text} 1`);
}

export function looksLikeAddress(text: string): boolean {
  return (
    !text.includes('@') &&
    (hasStreet(text) ||
      hasPostcode(text) ||
      /^\d+[a-z]? [^\d,]{4,}, \D{3}/i.test(text))
  );
}

export function isAddressPart(meaning: string | null): meaning is AddressPart {
  return ADDRESS_PARTS.includes(meaning as AddressPart);
}

export function addressLine(cell: string | undefined): string {
  return cellText(cell)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?(?:(?:,|\n|<br ?\/?>) ?)+/gi, (gap) =>
      gap === ',' ? gap : ', '
    )
    .replace(/^, ?|, ?$/g, '');
}
