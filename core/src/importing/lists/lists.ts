import { parseCoordinates } from '../../geo';
import { defaultStopDetails } from '../../model';
import type { Reading, Warning } from '../candidate';
import {
  addressLine,
  hasPostcode,
  hasStreet,
  looksLikeAddress,
} from '../cells/address';
import { readWindow } from '../cells/window';
import { ROWS_PER_STEP, type Progress } from '../progress';
import { createOrderBook, type OrderRow } from '../rows/orders';
import {
  isHeading,
  isReportLine,
  remarkNotices,
  type Remark,
} from '../rows/remarks';
import { cellLine } from '../sheet';
import {
  continuesAddress,
  isCountryLine,
  isNameLine,
  isNumberedName,
  listMarkOf,
  startsNextHouse,
  withoutListMark,
} from './addressLines';
import { captionOf, splitTimes, withoutChatStamp } from './lineExtras';

/** One stop from a source that has no columns. */
export interface ListEntry {
  address: string;
  label: string;
}

interface LineEntry extends ListEntry {
  row: number;
  lastRow: number;
  note: string;
  /** The time or window written beside the address. */
  times: string;
  /** Set where a caption such as `Name:` says what the line is. */
  isCaptioned?: boolean;
}

const PHONE_LINE =
  /^(?:(?:tel|phone|mob)[a-z]*\.?:? ?)?\+?(?:[()/ -]*\d){9,15}$/i;
const NAME_THEN_ADDRESS = /^([^\d,:]{2,40}?)(?::| [-–—]) (.+)$/;
const MAX_TITLE_LINES = 3;
const MAX_NAME_LINES = 2;
const MAX_NAMED_HOUSE_LINES = 5;

/** The ticked lines of a photo, or chosen contacts. */
export function readEntries(entries: ListEntry[]): Reading {
  const book = createOrderBook();
  entries.forEach(({ address, label }, index) =>
    book.add(
      orderOf({
        address: addressLine(address),
        label: cellLine(label),
        row: index + 1,
        note: '',
        times: '',
      })
    )
  );
  return book.close([]);
}

/** One address a line, except where lines are written as on an envelope. A line may come cut at its commas. */
export async function readList(
  rows: string[][],
  progress: Progress
): Promise<Reading> {
  const mark = listMarkOf(rows.slice(0, ROWS_PER_STEP).map(lineOf));
  const titleRows = titleBlockEnd(rows.slice(0, ROWS_PER_STEP).map(lineOf));
  const entries: LineEntry[] = [];
  const remarks: Remark[] = [];
  for (let index = 0; index < rows.length; index++) {
    if (index % ROWS_PER_STEP === 0) await progress(index / rows.length / 2);
    const text = withoutListMark(lineOf(rows[index]), mark);
    if (!text) continue;
    if (
      index < titleRows ||
      isHeading(text) ||
      (isReportLine(text) &&
        !looksLikeAddress(text) &&
        !(entries[entries.length - 1]?.isCaptioned && captionOf(text).field))
    )
      remarks.push({ row: index + 1, text });
    else addLine(entries, text, index + 1, lineOf(rows[index + 1] ?? []));
  }

  const stops = withNamesAsLabels(entries);
  const book = createOrderBook();
  for (const [index, entry] of stops.entries()) {
    if (index % ROWS_PER_STEP === 0)
      await progress(0.5 + index / stops.length / 2);
    book.add(orderOf(entry, index === 0 ? titleWarnings(stops) : []));
  }
  return book.close(remarkNotices(remarks));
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

function addLine(
  entries: LineEntry[],
  line: string,
  row: number,
  nextLine: string
): void {
  const last: LineEntry | undefined = entries[entries.length - 1];
  const { field, value } = captionOf(line);
  if (last?.lastRow === row - 1) {
    const isNote = field === 'note' || PHONE_LINE.test(line);
    if (isNote || field === 'times' || finishes(last.address, line, nextLine)) {
      if (isNote) last.note = `${last.note}\n${line}`.trim();
      else if (field === 'times') last.times = value;
      else last.address += `, ${line}`;
      last.lastRow = row;
      return;
    }
  }
  const { text, times } = splitTimes(value);
  const [, name, rest = ''] = NAME_THEN_ADDRESS.exec(text) ?? [];
  const isNamed = hasStreet(rest) && !hasStreet(`${name} 1`);
  entries.push({
    address: isNamed ? rest : text,
    label: isNamed ? name : '',
    note: '',
    times,
    isCaptioned: field !== null,
    row,
    lastRow: row,
  });
  if (isLonePostcode(line)) joinNamedHouse(entries);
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
function joinNamedHouse(entries: LineEntry[]): void {
  for (let lines = 0; lines < MAX_NAMED_HOUSE_LINES; lines++) {
    const [above, entry] = entries.slice(-2);
    if (!entry || above.lastRow !== entry.row - 1 || !isNameLine(above.address))
      return;
    above.address += `, ${entry.address}`;
    above.lastRow = entry.lastRow;
    entries.pop();
  }
}

/** A name is the label of the address under it, where that has several lines or names and addresses take turns. */
function withNamesAsLabels(entries: LineEntry[]): LineEntry[] {
  function isName({ address, label }: LineEntry): boolean {
    return !label && isNameLine(address);
  }
  const takesTurns =
    entries.length >= 4 &&
    entries.length % 2 === 0 &&
    entries.every((entry, index) =>
      index % 2 === 0 ? isName(entry) : hasStreet(entry.address)
    );
  const stops: LineEntry[] = [];
  for (const entry of entries) {
    const isEnvelope =
      (entry.isCaptioned && !isName(entry)) ||
      ((takesTurns || entry.lastRow > entry.row) &&
        looksLikeAddress(entry.address));
    for (let names = 0; isEnvelope && names < MAX_NAME_LINES; names++) {
      const above: LineEntry | undefined = stops[stops.length - 1];
      if (above?.lastRow !== entry.row - 1 || !isName(above)) break;
      stops.pop();
      entry.label = [above.address, entry.label].filter(Boolean).join(', ');
      entry.row = above.row;
      entry.note = `${above.note}\n${entry.note}`.trim();
      entry.times ||= above.times;
    }
    stops.push(entry);
  }
  return stops;
}

/** A first line without a number, over nothing but addresses, is a named place or a title. */
function titleWarnings([first, ...others]: LineEntry[]): Warning[] {
  const standsOut =
    isNameLine(first.address) &&
    others.length > 1 &&
    others.slice(0, ROWS_PER_STEP).every(({ address }) => isLocated(address));
  const message = 'This line has no street. Leave it out if it is a title.';
  return standsOut ? [{ row: first.row, code: 'maybe_no_stop', message }] : [];
}

function orderOf(
  { row, address, label, note, times }: Omit<LineEntry, 'lastRow'>,
  warnings: Warning[] = []
): OrderRow {
  const point = parseCoordinates(address);
  return {
    warnings,
    candidate: {
      ...defaultStopDetails(),
      ...readWindow(
        { start: '', end: '', range: times, date: '' },
        null,
        (code, message) => warnings.push({ row, code, message })
      ),
      row,
      address,
      label,
      note,
      serviceMin: null,
      lat: point?.lat ?? null,
      lon: point?.lon ?? null,
    },
  };
}
