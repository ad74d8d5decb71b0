import { hasPostcode, hasStreet, looksLikeAddress } from '../cells/address';

/** With arrows, emoji and the digits on keycaps. */
const BULLET =
  /^(?:(?:\d\ufe0f?\u20e3|[•‣·*>\u2190-\u27bf]|[\ud83c-\ud83e].|\ufe0f) ?|[a-z]\) |[-–—] |\[[ x]?\] ?)+/i;
const ORDINAL =
  /^(?:(?:stop )?\(?#?(\d{1,3})(?:\) ?|[.:] | [-–] |\.(?=[a-z]))|stop (\d{1,3}) )/i;
/** `2.3702 Julian Court`, but not `2.3702 N, 4.1 E`. */
const GLUED = /^(\d{1,3})\.(?=\d+[a-z]? (?:[nsew]\.? )?\d*[^\d\s,°]{2})/i;
const COUNTED = /^(\d{1,3}) (?=\d+[a-z]? )/i;
const UNIT_LINE =
  /^(?:apt|apartment|unit|suite|ste|flat|floor|fl|bldg|building|wohnung|whg|etage|top|#)(?![a-z]{2})\.? ?#?\w{1,5}$/i;
const CARE_OF_LINE = /^(?:c\/o|attn\.?:?|z\. ?hd\.?) \D+$/i;
const COUNTRY_LINE =
  /^(?:usa?|united states|uk|united kingdom|canada|australia|germany|deutschland|österreich|schweiz)$/i;

/** The pattern of the numbers that count the lines, if any do. The 17 of `17. Juni Straße 4` alone in a list does not. */
export function listMarkOf(lines: string[]): RegExp | undefined {
  const ordinalOrGlued = new RegExp(`${ORDINAL.source}|${GLUED.source}`, 'i');
  return [ordinalOrGlued, ORDINAL, COUNTED].find((pattern) => {
    const numbers = lines
      .map((line) => pattern.exec(line.replace(BULLET, '')))
      .flatMap((match) =>
        match ? [Number(match[1] ?? match[2] ?? match[3])] : []
      );
    const counts = numbers.filter(
      (number, index) => number === numbers[index - 1] + 1
    ).length;
    if (pattern === ORDINAL) return numbers[0] === 1;
    return pattern === COUNTED
      ? counts > 1 && counts >= numbers.length / 2
      : counts > 0;
  });
}

export function withoutListMark(
  line: string,
  mark: RegExp | undefined
): string {
  const bare = line.replace(BULLET, '');
  return mark ? bare.replace(mark, '') : bare;
}

export function isUnitLine(line: string): boolean {
  return UNIT_LINE.test(line);
}

export function isCountryLine(line: string): boolean {
  return COUNTRY_LINE.test(line);
}

/** `Am Anger 3` or `12 Oberon`: a street, if a town with its postcode follows. */
export function isNumberedName(line: string): boolean {
  return /^\d+[a-z]? \D+$|^\D+ \d+ ?[a-z]?$/i.test(line);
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
    !/^\d{1,3}[a-z]? /i.test(line) &&
    line.split(',').length <= 2 &&
    !startsWithHouse(line);
  return (
    UNIT_LINE.test(line) ||
    COUNTRY_LINE.test(line) ||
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
