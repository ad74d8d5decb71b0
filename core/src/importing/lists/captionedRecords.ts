import { hasStreet } from '../cells/address';
import { isOtherParty } from '../columns/headers';
import { knownHeader } from '../columns/matchHeader';
import { LINE_BREAK } from '../sheet';
import { captionOf, phoneIn } from './lineExtras';

const CAPTIONED = /^\s*([^\d\s:,;"|][^:,;"|\t]{1,29}?) ?:\s+(.+)$/;
const OPENING_LINES = 40;
const MAX_CAPTIONS = 50;

function namesDoor(caption: string): boolean {
  const { meaning, party } = knownHeader(caption);
  return (
    (meaning === 'line1' || meaning === 'fullAddress') && !isOtherParty(party)
  );
}

/**
 * Orders written as `City: Towson`, line after line, are a table whose headers are the captions.
 * Null for any other text, and for one whose few captions a plain list understands.
 */
export function captionedRecords(text: string): string[][] | null {
  const opening = text
    .split(LINE_BREAK, OPENING_LINES)
    .filter((line) => line.trim());
  const captioned = opening.filter((line) => CAPTIONED.test(line));
  if (
    captioned.length <= opening.length / 2 ||
    captioned.every((line) => captionOf(line).field || phoneIn(line))
  )
    return null;
  const streets = captioned
    .map((line) => line.replace(CAPTIONED, '$1'))
    .filter(namesDoor);
  if (streets.length === 0) return null;

  const header = [streets[0]];
  const rows: string[][] = [[]];
  let column = -1;
  for (const line of text.split(LINE_BREAK)) {
    let row = rows[rows.length - 1];
    if (!line.trim()) {
      if (row[0]) rows.push([]);
      column = -1;
      continue;
    }
    const [, written, value = line] = CAPTIONED.exec(line) ?? [];
    if (
      !written &&
      column >= 0 &&
      (!hasStreet(line) || (column === 0 && !hasStreet(row[0])))
    ) {
      row[column] += `\n${line}`;
      continue;
    }
    const isStreet = written ? streets.includes(written) : hasStreet(line);
    const caption = isStreet ? header[0] : (written ?? 'Note');
    if (!header.includes(caption) && header.push(caption) > MAX_CAPTIONS)
      return null;
    column = header.indexOf(caption);
    if (row[column]) rows.push((row = []));
    row[column] = value;
  }
  return [header, ...rows.map((row) => Array.from(row, (cell = '') => cell))];
}
