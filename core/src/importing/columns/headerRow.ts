import { isAddressPart, looksLikeAddress } from '../cells/address';
import {
  cellLine,
  columnValues,
  filledCells,
  widthOf,
  type Sheet,
} from '../sheet';
import { confirmedByEachOther, withSecondAddress } from './headers';
import { byKeyword } from './keywords';
import { knownHeader, likelyHeader } from './matchHeader';
import { withOriginsAsPickups } from './origins';
import { sampledColumns, type Column } from './sampledColumns';

/** How far down a header row is looked for. */
export const HEADER_SEARCH_ROWS = 30;

export function firstDataRow(headerRow: number | null): number {
  return headerRow === null ? 0 : headerRow + 1;
}

const SAMPLE_ROWS = 100;

export function sampleRows(
  { rows }: Sheet,
  headerRow: number | null
): string[][] {
  const sample: string[][] = [];
  for (
    let index = firstDataRow(headerRow);
    index < rows.length && sample.length < SAMPLE_ROWS;
    index++
  ) {
    if (rows[index].some(cellLine)) sample.push(rows[index]);
  }
  return sample;
}

const headersByRow = new WeakMap<string[], Column[]>();

/** What each header means, given the values under it. */
export function headersOf(sheet: Sheet, headerRow: number | null): Column[] {
  const { rows } = sheet;
  if (headerRow === null) return [];
  const row = rows[headerRow];
  const known = headersByRow.get(row);
  if (known) return known;
  const sample = sampleRows(sheet, headerRow);
  const titles = withOriginsAsPickups(
    withGroupTitles(row, rows[headerRow - 1] ?? []).map(cellLine),
    sample
  );
  const headers = sampledColumns(
    confirmedByEachOther(withSecondAddress(titles.map(likelyHeader))).map(
      (header, column) =>
        header.meaning
          ? header
          : byKeyword(header, titles[column], columnValues(sample, column))
    ),
    sample
  );
  headersByRow.set(row, headers);
  return headers;
}

/** A row above the headers may group them: `Billing` over one set of columns, `Shipping` over the next. */
function withGroupTitles(row: string[], above: string[]): string[] {
  const parties = above.map((title) => knownHeader(`${title} city`).party);
  if (!parties.includes('payer') && !parties.includes('sender')) {
    return row.map(
      (cell, column) =>
        cell || (filledCells(above).length > 1 ? (above[column] ?? '') : '')
    );
  }
  let group = '';
  return row.map((cell, column) => {
    if (cellLine(above[column]))
      group = parties[column] === 'unnamed' ? '' : above[column];
    return `${group} ${cell}`;
  });
}

/** How much a row reads like headers: 0 for data, titles and blank rows. */
export function headerScore(row: string[]): number {
  const cells = filledCells(row);
  const headers = confirmedByEachOther(cells.map(knownHeader));
  if (
    cells.some(
      (cell, index) => !headers[index].meaning && looksLikeAddress(cell)
    )
  )
    return 0;
  const meanings = new Set(headers.map(({ meaning }) => meaning));
  meanings.delete(null);
  const locates = [...meanings].some(
    (meaning) =>
      isAddressPart(meaning) || meaning === 'lat' || meaning === 'coordinates'
  );
  return locates ? meanings.size + 2 : Math.max(0, meanings.size - 1);
}

export function findHeaderRow(rows: string[][]): number | null {
  const top = Math.max(
    0,
    rows.findIndex((row) => row.some(cellLine))
  );
  const opening = rows.slice(top, top + HEADER_SEARCH_ROWS);
  let best = -1;
  let bestScore = 0;
  let addressRows = 0;
  for (let index = 0; index < opening.length && addressRows < 3; index++) {
    const score = headerScore(opening[index]);
    if (score > bestScore) [best, bestScore] = [index, score];
    if (opening[index].some(looksLikeAddress)) addressRows++;
  }
  const found =
    best >= 0
      ? best
      : (unknownHeaderRow(opening) ?? wordsAboveNumbers(opening));
  return found === null ? null : top + found;
}

/** Headers in words that the table lacks: a full row without a digit, just above the first address. */
function unknownHeaderRow(rows: string[][]): number | null {
  const above = rows.findIndex((row) => row.some(looksLikeAddress)) - 1;
  if (above < 0) return null;
  const cells = filledCells(rows[above]);
  if (
    confirmedByEachOther(cells.map(likelyHeader)).some(({ meaning }) =>
      isAddressPart(meaning)
    )
  )
    return above;
  const isFull =
    cells.length > 1 && cells.length >= widthOf(rows.map(filledCells));
  const isProse = rows[above].slice(1).some((cell) => cell.startsWith(' '));
  return isFull && !isProse && !cells.some((cell) => /\d/.test(cell))
    ? above
    : null;
}

/** Unknown headers over addresses in pieces: a first row without a number, over a column of postcodes or the like. */
function wordsAboveNumbers([first, ...below]: string[][]): number | null {
  const titles = (first ?? []).map(cellLine);
  const isWords =
    titles.length > 2 && titles.every((title) => /^\D+(?:\d\D*)?$/.test(title));
  const isAboveNumbers = titles.some((_, column) => {
    const values = filledCells(below.map((row) => row[column]));
    return (
      values.length > 0 && values.every((value) => /^\d[\d -]{2,}$/.test(value))
    );
  });
  return isWords && isAboveNumbers ? 0 : null;
}
