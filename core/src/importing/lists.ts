import { parseCoordinates } from '../planning';
import {
  addressLine,
  hasPostcode,
  hasStreet,
  looksLikeAddress,
} from './address';
import type { Reading } from './candidate';
import { parseDelimited } from './delimited';
import { checkFileSize } from './importFile';
import { headerScore } from './layout';
import { isListTitle } from './listTitle';
import { createOrderBook } from './orders';
import { ignoreProgress, type Progress } from './progress';
import { cellLine, filledCells, type Sheet } from './sheet';

/** One stop from a source that has no columns. */
export interface ListEntry {
  address: string;
  label: string;
}

export type PastedText =
  { kind: 'table'; sheet: Sheet } | { kind: 'list'; entries: ListEntry[] };

const BULLET = /^(?:[•◦▪▫‣●○■□☐☑✓✔·*>]+ ?|[-–—] |\[[ x]?\] ?)+/i;
const ORDINAL =
  /^(?:(?:stop )?\(?#?(\d{1,3})(?:\) ?|[.:] | [-–] |\.(?=[a-z]))|stop (\d{1,3}) )/i;
const COUNTED = /^(\d{1,3}) (?=\d+[a-z]? )/i;
const NEXT_STOP =
  /[ ,.;]*\b(?:next stop|n(?:ä|ae)chster (?:stopp?|halt))\b[ ,.;:!]*/gi;
const UNIT_LINE =
  /^(?:apt|apartment|unit|suite|ste|flat|floor|fl|bldg|building|#)\.? ?#?\w{1,5}$/i;
const COUNTRY_LINE =
  /^(?:usa?|united states|uk|united kingdom|canada|australia|germany|deutschland|österreich|schweiz)$/i;

/** Takes off bullets, and numbers that count the lines. The 17 of `17. Juni Straße 4` alone in a list stays. */
export function withoutListMarks(lines: string[]): string[] {
  const bare = lines.map((line) => line.replace(BULLET, ''));
  const mark = [ORDINAL, COUNTED].find((pattern) => {
    const numbers = bare
      .map((line) => pattern.exec(line))
      .flatMap((match) => (match ? [Number(match[1] ?? match[2])] : []));
    const counts = numbers.filter(
      (number, index) => number === numbers[index - 1] + 1
    ).length;
    return pattern === ORDINAL
      ? counts > 0 || numbers[0] === 1
      : counts > 1 && counts >= numbers.length / 2;
  });
  return mark ? bare.map((line) => line.replace(mark, '')) : bare;
}

/** A line that only finishes the address above it: a unit, a town with its postcode, or a country. */
export function continuesAddress(line: string): boolean {
  const isTown =
    hasPostcode(line) &&
    !/^\d{1,3}[a-z]? /i.test(line) &&
    line.split(',').length <= 2;
  return (
    UNIT_LINE.test(line) ||
    COUNTRY_LINE.test(line) ||
    (isTown && !hasStreet(line.replace(/^st\b/i, '')) && !/^\d+ .*,/.test(line))
  );
}

export function isNameLine(line: string): boolean {
  return /^[^\d:]{3,60}$/.test(line);
}

function entriesOf(text: string): ListEntry[] {
  const lines = withoutListMarks(
    text
      .split(/\r\n|[\r\n\u2028]/)
      .map((line) => addressLine(line.replace(/\*\*/g, '')))
  );
  const top = lines.findIndex(Boolean);
  const blocks = lines
    .filter((line, index) => index !== top || !isListTitle(line))
    .join('\n')
    .split(/\n{2,}/)
    .map((block) => block.split('\n').filter(Boolean));
  return blocks.flatMap(blockEntries);
}

/** One address a line, except where a block is written as on an envelope. */
function blockEntries(lines: string[]): ListEntry[] {
  const entries: ListEntry[] = [];
  lines.forEach((line, index) => {
    const last = entries[entries.length - 1];
    const isOpen =
      last &&
      hasStreet(last.address) &&
      (!hasPostcode(last.address) || COUNTRY_LINE.test(line));
    const isTownAbovePostcode =
      isNameLine(line) &&
      /^[A-Z\d -]{4,8}$/.test(lines[index + 1] ?? '') &&
      hasPostcode(lines[index + 1]);
    // Where house numbers come first, `2210 Kings Ridge` is the next address and not a postcode with its town.
    const isNextHouse =
      /^\d/.test(line) &&
      /^\d(?!.*\b(?:rue|avenue d|boulevard d))/i.test(last?.address ?? '');
    if (
      isOpen &&
      !isNextHouse &&
      (continuesAddress(line) || isTownAbovePostcode)
    )
      last.address += `, ${line}`;
    else if (!/^[^\d]*:$/.test(line))
      entries.push({ address: line, label: '' });
  });
  const [name, stop] = entries;
  const isEnvelope =
    entries.length === 2 &&
    lines.length > 2 &&
    isNameLine(name.address) &&
    looksLikeAddress(stop.address);
  return isEnvelope ? [{ ...stop, label: name.address }] : entries;
}

/** Cells copied from a spreadsheet, or text under a header row, are a table. Anything else is a list. */
export async function readPastedText(
  text: string,
  progress: Progress = ignoreProgress
): Promise<PastedText> {
  checkFileSize(text.length);
  const opening = text.trimStart().split('\n', 5);
  const hasCells = opening.some(
    (line) =>
      filledCells(line.replace(/^\s*(?:\d+[.)]|[•*-])\t/, '').split('\t'))
        .length > 1
  );
  const hasHeader =
    opening.length > 1 &&
    !opening[0].trim().endsWith(':') &&
    headerScore(opening[0].split(/[,;|\t]/)) > 2;
  // A spreadsheet quotes a copied cell that has a line break in it.
  const hasQuotedCells = opening.some((line) => /^"[^"]*$/.test(line));
  if (!hasCells && !hasHeader && !hasQuotedCells)
    return { kind: 'list', entries: entriesOf(text) };
  return {
    kind: 'table',
    sheet: { name: '', rows: await parseDelimited(text, progress) },
  };
}

/** Dictation has no line breaks unless they are spoken, so "next stop" starts a new address too. */
export function readDictation(text: string): ListEntry[] {
  return entriesOf(text.replace(NEXT_STOP, '\n').replace(/[.!?]+ *$/gm, ''));
}

export function readEntries(entries: ListEntry[]): Reading {
  const book = createOrderBook();
  entries.forEach((entry, index) => {
    const address = addressLine(entry.address);
    const point = parseCoordinates(address);
    book.add({
      warnings: [],
      candidate: {
        row: index + 1,
        address,
        label: cellLine(entry.label),
        externalId: '',
        windowStart: null,
        windowEnd: null,
        windowDate: null,
        windowEndsNextDay: false,
        serviceMin: null,
        priority: 'normal',
        tags: [],
        note: '',
        lat: point?.lat ?? null,
        lon: point?.lon ?? null,
      },
    });
  });
  return book.close();
}
