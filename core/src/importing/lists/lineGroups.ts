import { hasPostcode, hasStreet } from '../cells/address';
import {
  continuesAddress,
  isNameLine,
  isNumberedName,
  isUnitLine,
  mayBeName,
  startsNextHouse,
} from './addressLines';
import { isInstruction, phoneIn } from './lineExtras';

const HOUSE =
  /^(?:[^\d:]{2,40}: )?(?:\d+[a-z]?(?:[-/]\d+)? (?!floor\b)|\D+ \d+ ?[a-z]?(?:[-/]\w{1,3})?(?:$| \d{4,5} ))/i;
/** A house on a street without a word for "street": `14 Kings Ridge`. */
const NUMBER_AND_NAME = /^\d{1,4}[a-z]?(?: [A-Z][a-z]+){2,3}$/;
const PART_OF_A_SITE =
  /^(?:apt|apartment|unit|suite|flat|floor|block|building|bldg|dock|gate|lot|exit|highway|hwy|route)\b/i;
const MAX_ENVELOPE_LINES = 6;
const TOWN_AND_STATE = /^[^\d,]+,? [A-Z]{2}$/;

const KIND_OF_PLACE =
  /\b(?:library|lodge|hotel|inn|cafe|restaurant|bakery|pharmacy|market|mall|store|shop|school|college|university|hospital|clinic|church|cathedral|castle|palace|tower|gallery|theat(?:re|er)|cent(?:re|er)|hall|house|office|station|airport|zoo|farm|depot|warehouse|viewpoint|schloss|chateau)\b|mus[eé](?:um|[eou])|kirche\b|bahnhof|rathaus/i;

export function opensWithHouse(text: string): boolean {
  return HOUSE.test(text) && hasStreet(text) && !PART_OF_A_SITE.test(text);
}

/** Parts a line into its addresses, where commas or semicolons lead to a further house on a street. */
export function addressesInLine(line: string): string[] {
  const listed = line.split(
    / 2[.)] \d/.test(line) ? /,? \d{1,3}[.)] / : / ?(?:[;|→•]|-+>| \/ ) ?/
  );
  if (listed.length > 1 && listed.every(hasStreet)) return listed;
  const addresses: string[] = [];
  let hasHouse = false;
  let previous = '';
  // Brazil and Spain write `Rua Augusta, 1500`.
  for (const piece of line.split(
    /(?=,(?! ?\d{1,4}[a-z]?(?:,|$))|(?<! and) (?:and then|and|und|then) (?=\d+[a-z]? \D{3})|(?<=\d) (?:und|en|och|og|i) (?=\D{3,40} \d))/
  )) {
    const text = piece.replace(/^,? ?(?:(?:and|und|then|en|och|og|i) )*/, '');
    const isHouse =
      HOUSE.test(text) &&
      (hasStreet(text) ||
        (NUMBER_AND_NAME.test(text) && startsNextHouse(line, text))) &&
      !PART_OF_A_SITE.test(text) &&
      !/^\d{4,5} St\b/.test(text);
    if (addresses.length === 0 || (isHouse && hasHouse)) addresses.push(text);
    else addresses[addresses.length - 1] += piece;
    // In `Flat 2, 3 Rose Court, 12 Mill Lane` the first house is a building.
    if (isHouse) hasHouse = hasHouse || !isUnitLine(previous);
    previous = text;
  }
  return withOwnNames(addresses);
}

/** Where the first address has a name before it, the last words before each further one are its name. */
function withOwnNames(addresses: string[]): string[] {
  const parts = addresses.map((address) => address.split(', '));
  const last = parts[parts.length - 1];
  const opensWithName =
    parts[0].length === last.length + 2 && isNameLine(parts[0][0]);
  if (!opensWithName) return addresses;
  for (let at = 1; at < parts.length; at++) {
    const above = parts[at - 1];
    if (isNameLine(above[above.length - 1]))
      parts[at].unshift(...above.splice(-1));
  }
  return parts.map((pieces) => pieces.join(', '));
}

/** Not a phone number, a flat or a country, which some blocks have and others lack. */
function isMainLine(text: string): boolean {
  return !phoneIn(text) && (hasPostcode(text) || !continuesAddress(text));
}

/** Nothing but a street between two names, of which neither is a kind of place. */
export function isLoneEnvelope(lines: string[]): boolean {
  const filled = lines.filter(Boolean);
  if (filled.length > MAX_ENVELOPE_LINES) return false;
  const [name, street = '', town = '', ...more] = filled.filter(isMainLine);
  return (
    more.length === 0 &&
    hasStreet(street) &&
    name.includes(' ') &&
    /^[^\d ]+(?: [^\d ]+){0,2}$/.test(town) &&
    !TOWN_AND_STATE.test(town) &&
    !KIND_OF_PLACE.test(`${name} ${town}`) &&
    !isInstruction(town)
  );
}

/**
 * The lines that are the town of the street above them, though no postcode says so. A named place may
 * stand there too, so it takes a state, a town that recurs, or several blocks of one shape.
 */
export function townLines(all: string[]): Set<number> {
  const lines = all
    .map((text, index) => ({ text, index }))
    .filter(({ text }) => isMainLine(text));
  const textAt = (at: number): string => lines[at]?.text ?? '';
  const isStreet = (text: string): boolean =>
    hasStreet(text) || (isNumberedName(text) && !hasPostcode(text));
  const followsStreet = (at: number): boolean =>
    isNameLine(textAt(at)) &&
    isStreet(textAt(at - 1)) &&
    textAt(at - 1)
      .split(', ')
      .slice(1)
      .every(isUnitLine);

  const candidates = lines.map((_, at) => at).filter(followsStreet);
  const counts = new Map<string, number>();
  for (const at of candidates)
    counts.set(textAt(at), (counts.get(textAt(at)) ?? 0) + 1);
  const framed = candidates.filter((at) => {
    const [above, below] = [textAt(at - 2), textAt(at + 1)];
    return above
      ? mayBeName(above) && !followsStreet(at - 2) && !isStreet(below)
      : !below;
  });
  const sure = candidates.filter(
    (at) => TOWN_AND_STATE.test(textAt(at)) || (counts.get(textAt(at)) ?? 0) > 1
  );
  // Where streets and towns take turns from the first line on, a sure town or two of one word vouch for the others.
  const takesTurns =
    (sure.length > 0 ||
      candidates.filter((at) => !textAt(at).includes(' ')).length > 1) &&
    candidates.length * 2 === lines.filter(({ text }) => text).length;
  const towns = takesTurns
    ? candidates
    : [...sure, ...(framed.length > 1 || isLoneEnvelope(all) ? framed : [])];
  // A state or county recurs under the towns.
  const below = towns
    .map((at) => at + 1)
    .filter((at) => isNameLine(textAt(at)) && !isStreet(textAt(at + 1)));
  const regions =
    below.length > 1 && below.every((at) => textAt(at) === textAt(below[0]))
      ? below
      : [];
  return new Set([...towns, ...regions].map((at) => lines[at].index));
}
