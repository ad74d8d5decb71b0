import { addressLine } from '../cells/address';

const AS_LETTER: Record<string, string> = {
  0: 'O',
  2: 'Z',
  5: 'S',
  7: 'Z',
  8: 'B',
};
const AS_DIGIT: Record<string, string> = {
  O: '0',
  I: '1',
  L: '1',
  S: '5',
  Z: '2',
  B: '8',
};
/** A British postcode after its town, with look-alikes allowed in each place. */
const POSTCODE_LIKE =
  /(?<=^|[a-z],? )([A-Z](?:[A-Za-z]|0(?=\w\w? ))?)([\dOIl][\dA-Zl]?) ([\dOIlSZB])([A-Za-z02578]{2,3})$/;

const ENGLISH_STREET =
  /^\d+[a-z]? [a-z' ]+ (?:street|road|avenue|lane|drive|way|walk|court|close|crescent|circle|square)(?=,|$)/i;

/** Corrects what text recognition commonly gets wrong in an address. */
export function withMisreadingsFixed(text: string): string {
  return (
    addressLine(text.replace(/^[|_~=—\s]+|[|_~=—\s]+$/g, ''))
      // The English model knows no ß.
      .replace(/([Ss]tra)(?![sdntvck])\S{1,3}e(?= \d)/g, '$1ße')
      // A dotted or slashed zero.
      .replace(/(?<=\d)[@©®Ø](?=[\d ,]|$)|(?<=^| )[@©®Ø](?=\d\d)/g, '0')
      .replace(ENGLISH_STREET, withCapitals)
      // No name starts with a small l and a consonant: that is a capital I.
      .replace(/(^| )l(?=[b-df-hj-np-tv-xz][a-z]{2})/g, '$1I')
      // In sans-serif print, the l of `Elm` is the I of `Inn`.
      .replace(/\b([A-Z])l?I(?=[a-z])/g, '$1l')
      .replace(/^(?:(?:ship|deliver) )?to ?: ?(?=.)/i, '')
      // An O in a postcode is often read twice, as letter and as digit.
      .replace(/\b([A-Z])(?:O0|0O)(?=\d\d? \d\w\w$)/, '$1O')
      .replace(POSTCODE_LIKE, britishPostcode)
  );
}

/** These letters look the same in both cases, above all in typewriter print. */
function withCapitals(street: string): string {
  return street.replace(/ [cosuvwz](?=[a-z]{2})/g, (start) =>
    start.toUpperCase()
  );
}

/** Each place in the code is either a letter or a digit, which settles `Y010 977` as `YO10 9ZZ`. */
function britishPostcode(
  whole: string,
  area: string,
  district: string,
  sector: string,
  unit: string
): string {
  if (!/\d/.test(whole)) return whole;
  const letters = (text: string): string =>
    text.toUpperCase().replace(/\d/g, (digit) => AS_LETTER[digit]);
  const digits = (text: string): string =>
    text.toUpperCase().replace(/[OILSZB]/g, (letter) => AS_DIGIT[letter]);
  // A third character is a letter that was read twice, as in `9Z7Z`.
  const pair = letters(unit).replace(/^(.)\1(.)$|^(.)(.)\4$/, '$1$2$3$4');
  if (pair.length > 2) return whole;
  return `${letters(area)}${district.replace(/[OIl]/g, digits)} ${digits(sector)}${pair}`;
}
