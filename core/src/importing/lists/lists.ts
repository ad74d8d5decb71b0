import { parseCoordinates } from '../../geo';
import type { Reading } from '../candidate';
import {
  addressLine,
  hasPostcode,
  hasStreet,
  looksLikeAddress,
} from '../cells/address';
import { createOrderBook } from '../orders/orderBook';
import { ROWS_PER_STEP, stage, type Progress } from '../progress';
import { hasContent } from '../sheet';
import {
  continuesAddress,
  isCountryLine,
  isNameLine,
  isNumberedName,
  isUnitLine,
  mayBeName,
  startsNextHouse,
} from './addressLines';
import { orderOf } from './entries';
import { splitTimes } from './hoursInLine';
import {
  captionOf,
  isInstruction,
  phoneIn,
  withoutChatStamp,
} from './lineExtras';
import { entriesOf, type Entry } from './lineEntries';
import { isLoneEnvelope, townLines } from './lineGroups';
import { listMarkOf, withoutListMark } from './listMarks';
import { isHeading, isReportLine } from './remarks';

const MAX_TITLE_LINES = 3;
const MAX_NAME_LINES = 2;
const MAX_NAMED_HOUSE_LINES = 5;

/**
 * One address a line, except where lines are written as on an envelope, which `joinsLines` allows.
 * A line may come cut at its commas.
 */
export async function readList(
  rows: string[][],
  progress: Progress,
  joinsLines = true
): Promise<Reading> {
  const opening = rows.slice(0, ROWS_PER_STEP).map(lineOf);
  const mark = listMarkOf(opening);
  const titleRows = joinsLines ? titleBlockEnd(opening) : 0;
  const book = createOrderBook();
  const lines: string[] = [];
  await inSteps(rows, stage(progress, 0, 0.2), (cells) =>
    lines.push(withoutListMark(lineOf(cells), mark))
  );

  // A line with a list's mark of its own is an item, and not the town of the item above.
  const towns = townLines(lines);
  for (const index of towns)
    if (lines[index] !== lineOf(rows[index])) towns.delete(index);
  const entries: Entry[] = [];
  await inSteps(lines, stage(progress, 0.2, 0.7), (text, index) => {
    const row = index + 1;
    const last: Entry | undefined = entries[entries.length - 1];
    const above =
      joinsLines && last?.address && endsAbove(last, row) ? last : undefined;
    if (!text) {
      if (hasContent(rows[index])) entries.push(...entriesOf('', row));
    } else if (above && addTo(above, text, lines[row] ?? '', towns.has(index)))
      above.rows.push(row);
    else if (
      index < titleRows ||
      isHeading(text) ||
      (isReportLine(text) && !looksLikeAddress(text))
    )
      book.leaveOut({ row, reason: 'remark', text });
    else {
      entries.push(...entriesOf(text, row));
      if (joinsLines && isLonePostcode(text)) joinNamedHouse(entries);
      if (joinsLines && last && isUnitLine(last.address) && hasStreet(text))
        joinLineAbove(entries, isUnitLine);
    }
  });

  const stops = joinsLines ? withNamesAsLabels(entries) : entries;
  if (joinsLines && mayOpenWithTitle(stops))
    stops[0].doubts.push([
      'maybe_no_stop',
      'This line has no street. Leave it out if it is a title.',
    ]);
  if (stops.length === 1 && isLoneEnvelope(lines))
    stops[0].doubts.push([
      'joined_lines',
      'These lines were read as a name, a street and a town. If they are three stops, put an empty line between them.',
    ]);
  await inSteps(stops, stage(progress, 0.7, 1), (entry) =>
    book.add(orderOf(entry))
  );
  return book.close();
}

async function inSteps<Item>(
  items: Item[],
  progress: Progress,
  visit: (item: Item, index: number) => void
): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % ROWS_PER_STEP === 0) await progress(index / items.length);
    visit(items[index], index);
  }
}

function endsAbove({ rows }: Entry, row: number): boolean {
  return rows[rows.length - 1] === row - 1;
}

function lineOf(cells: string[]): string {
  return withoutChatStamp(cells.map(addressLine).filter(Boolean).join(', '));
}

function isLocated(text: string): boolean {
  return looksLikeAddress(text) || parseCoordinates(text) !== null;
}

/** Where a few opening lines without an address end, if an empty line sets them off from a solid list of addresses. */
function titleBlockEnd(lines: string[]): number {
  const top = lines.findIndex(Boolean);
  const end = lines.indexOf('', top);
  const bodyStart = lines.findIndex((line, index) => index > end && line);
  const isTitle =
    end > top &&
    end - top <= MAX_TITLE_LINES &&
    !lines.slice(top, end).some(isLocated) &&
    bodyStart > 0 &&
    [lines[bodyStart], lines[bodyStart + 1] ?? ''].every(
      (line) => isLocated(line) && !continuesAddress(line)
    );
  return isTitle ? end : 0;
}

/** Adds a line to the entry above it, if it belongs there. */
function addTo(
  entry: Entry,
  line: string,
  nextLine: string,
  isTown: boolean
): boolean {
  const { field, value } = captionOf(line);
  const { text, times, note } = splitTimes(line);
  const phone = phoneIn(line);
  if (phone && !entry.phone) entry.phone = phone;
  else if (
    phone ||
    field === 'note' ||
    (isInstruction(line) && !isLocated(line))
  )
    entry.note = `${entry.note}\n${line}`.trim();
  else if (!entry.times && (field === 'times' || !text))
    entry.times = text ? value : times;
  else if (
    !note &&
    !(times && entry.times) &&
    (isTown || finishes(entry.address, text, nextLine))
  ) {
    entry.address += `, ${text}`;
    entry.times ||= times;
    entry.isInBlock = true;
  } else return false;
  return true;
}

/** Whether a line is the rest of the address above it. */
function finishes(address: string, line: string, nextLine: string): boolean {
  if (
    startsNextHouse(address, line) ||
    !(hasStreet(address) || (isNumberedName(address) && hasPostcode(line))) ||
    (hasPostcode(address) && !isCountryLine(line))
  )
    return false;
  return (
    continuesAddress(line) || (isNameLine(line) && isLonePostcode(nextLine))
  );
}

function isLonePostcode(line: string): boolean {
  return /^[A-Z\d -]{4,8}$/.test(line) && hasPostcode(line);
}

/** A house with a name has no number, and only the postcode under its lines shows that they belong together. */
function joinNamedHouse(entries: Entry[]): void {
  for (let lines = 0; lines < MAX_NAMED_HOUSE_LINES; lines++)
    joinLineAbove(entries, isNameLine);
}

/** Makes the line above the last entry the start of its address, if it fits. */
function joinLineAbove(
  entries: Entry[],
  fits: (line: string) => boolean
): void {
  const [above, entry] = entries.slice(-2);
  if (!entry || !endsAbove(above, entry.rows[0]) || !fits(above.address))
    return;
  entries.splice(-2, 2, {
    ...joined(above, entry),
    address: `${above.address}, ${entry.address}`,
    isInBlock: true,
  });
}

function joined(above: Entry, entry: Entry): Entry {
  return {
    ...entry,
    rows: [...above.rows, ...entry.rows],
    phone: entry.phone || above.phone,
    task: above.task === 'collection' ? above.task : entry.task,
    note: `${above.note}\n${entry.note}`.trim(),
    times: entry.times || above.times,
  };
}

/** A name is the label of the address under it, where that is in a block or names and addresses take turns. */
function withNamesAsLabels(entries: Entry[]): Entry[] {
  function isName({ address, label }: Entry): boolean {
    return !label && mayBeName(address);
  }
  const takesTurns =
    entries.length >= 4 &&
    entries.length % 2 === 0 &&
    entries.every((entry, index) =>
      index % 2 === 0 ? isName(entry) : hasStreet(entry.address)
    );
  const stops: Entry[] = [];
  for (let entry of entries) {
    const isEnvelope =
      (takesTurns || entry.isInBlock || entry.rows.length > 1) &&
      !isName(entry);
    for (let names = 0; isEnvelope && names < MAX_NAME_LINES; names++) {
      const above: Entry | undefined = stops[stops.length - 1];
      if (!above || !endsAbove(above, entry.rows[0]) || !isName(above)) break;
      stops.pop();
      entry = {
        ...joined(above, entry),
        label: [above.address, entry.label].filter(Boolean).join(', '),
      };
    }
    stops.push(entry);
  }
  return stops;
}

/** A first line without a number, over nothing but addresses, is a named place or a title. */
function mayOpenWithTitle(entries: Entry[]): boolean {
  return (
    entries.length > 2 &&
    isNameLine(entries[0].address) &&
    entries.slice(1, ROWS_PER_STEP).every(({ address }) => isLocated(address))
  );
}
