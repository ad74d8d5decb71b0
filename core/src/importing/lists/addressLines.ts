import { hasPostcode, hasStreet, looksLikeAddress } from '../cells/address';
import { folded, wordsIn } from '../sheet';

const UNIT_LINE =
  /^(?:apt|apartment|unit|suite|ste|flat|floor|fl|bldg|building|wohnung|whg|etage|top|#)(?![a-z]{2})\.? ?#?\w{1,5}$/i;
const CARE_OF_LINE = /^(?:c\/o|attn\.?:?|z\. ?hd\.?) \D+$/i;
const COUNTRIES =
  wordsIn(`us usa unitedstates uk unitedkingdom england scotland wales ireland canada australia newzealand germany deutschland austria österreich
  switzerland schweiz suisse svizzera liechtenstein france belgium belgique belgië netherlands thenetherlands nederland spain españa portugal italy italia
  poland polska sweden sverige norway norge denmark danmark finland suomi brazil brasil méxico`);

export function isUnitLine(line: string): boolean {
  return UNIT_LINE.test(line);
}

export function isCountryLine(line: string): boolean {
  return COUNTRIES.includes(folded(line).replace(/[ .]/g, ''));
}

/** `Am Anger 3`, `12 Oberon` or `Alcalá, 45, 3º B`: a street, if a town with its postcode follows. */
export function isNumberedName(line: string): boolean {
  return /^\d+[a-z]? \D+$|^\D+ \d+ ?[a-z]?(?:(?:[-/]|,? )(?:\d{1,3}[.ºª°]?[a-z]?|[a-z]|i{2,3}|hs|t[hv]|izq|dcha|esq|dto)\.?){0,3}$/i.test(
    line
  );
}

/** `Im Sand 48, 9495 Triesen` has no word for "street", and is a whole address all the same. */
function startsWithHouse(line: string): boolean {
  const house = /^([^\d,]{3,} \d+ ?[a-z]?), \d/i.exec(line)?.[1];
  return house !== undefined && !UNIT_LINE.test(house);
}

/** A line that only finishes the address above it: a unit, a town with its postcode, or a country. */
export function continuesAddress(line: string): boolean {
  const isTown =
    hasPostcode(line) &&
    !/^\d{1,3}[a-z]? (?!\d\d )/i.test(line) &&
    line.split(',').length <= 2 &&
    !startsWithHouse(line);
  return (
    UNIT_LINE.test(line) ||
    isCountryLine(line) ||
    CARE_OF_LINE.test(line) ||
    (isTown && !hasStreet(line.replace(/^st\b/i, '')) && !/^\d+ .*,/.test(line))
  );
}

/** Where house numbers come first, `2210 Kings Ridge` is the next address and not a postcode with its town. */
export function startsNextHouse(address: string, line: string): boolean {
  return (
    /^\d/.test(line) && /^\d(?!.*\b(?:rue|avenue d|boulevard d))/i.test(address)
  );
}

export function isNameLine(line: string): boolean {
  return /^[^\d:]{3,60}$/.test(line);
}

/** Over an address, a name may have digits: `7-Eleven`. */
export function mayBeName(line: string): boolean {
  return (
    isNameLine(line) ||
    (/^(?=.*[a-z]{3})[^:,+]{3,60}$/.test(line) &&
      !looksLikeAddress(line) &&
      !isNumberedName(line))
  );
}
