import { hasPostcode, hasStreet } from '../cells/address';
import {
  continuesAddress,
  isNameLine,
  isNumberedName,
  isUnitLine,
} from './addressLines';
import { phoneIn } from './lineExtras';

const HOUSE = /^(?:[^\d:]{2,40}: )?(?:\d+[a-z]? (?!floor\b)|\D+ \d+ ?[a-z]?$)/i;
const PART_OF_A_SITE =
  /^(?:apt|apartment|unit|suite|flat|floor|block|building|bldg|dock|gate|lot|exit|highway|hwy|route)\b/i;
const TOWN_AND_STATE = /^[^\d,]+,? [A-Z]{2}$/;

/** Parts a line into its addresses, where commas or semicolons lead to a further house on a street. */
export function addressesInLine(line: string): string[] {
  const listed = line.split(/ ?; ?/);
  if (listed.length > 1 && listed.every(hasStreet)) return listed;
  const addresses: string[] = [];
  let hasHouse = false;
  let previous = '';
  for (const piece of line.split(
    /(?=,| (?:and|und|then) (?=\d+[a-z]? \D{3}))/
  )) {
    const text = piece.replace(/^,? ?(?:(?:and|und|then) )*/, '');
    const isHouse =
      HOUSE.test(text) &&
      hasStreet(text) &&
      !PART_OF_A_SITE.test(text) &&
      !/^\d{4,5} St\b/.test(text);
    if (addresses.length === 0 || (isHouse && hasHouse)) addresses.push(text);
    else addresses[addresses.length - 1] += piece;
    // In `Flat 2, 3 Rose Court, 12 Mill Lane` the first house is a building.
    if (isHouse) hasHouse = hasHouse || !isUnitLine(previous);
    previous = text;
  }
  return addresses;
}

/**
 * The lines that are the town of the street above them, though no postcode says so. A named place may
 * stand there too, so it takes a state, a town that recurs, or several blocks of one shape.
 */
export function townLines(all: string[]): Set<number> {
  const lines = all
    .map((text, index) => ({ text, index }))
    .filter(
      ({ text }) =>
        !phoneIn(text) && (hasPostcode(text) || !continuesAddress(text))
    );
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
      ? isNameLine(above) && !followsStreet(at - 2) && !isStreet(below)
      : !below;
  });
  const sure = candidates.filter(
    (at) => TOWN_AND_STATE.test(textAt(at)) || (counts.get(textAt(at)) ?? 0) > 1
  );
  // Where streets and towns take turns from the first line on, one sure town vouches for the others.
  const takesTurns =
    sure.length > 0 &&
    candidates.length * 2 === lines.filter(({ text }) => text).length;
  const towns = takesTurns
    ? candidates
    : [...sure, ...(framed.length > 1 ? framed : [])];
  return new Set(towns.map((at) => lines[at].index));
}
