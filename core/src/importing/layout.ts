import { isAddressPart, looksLikeAddress } from './address';
import { columnsByContent, withUnnamedStreet } from './columnsByContent';
import { columnsByHeader } from './columnsByHeader';
import { knownHeader, likelyHeader, type Header } from './headers';
import { cellLine, filledCells, widthOf, type Sheet } from './sheet';
import type { DateOrder } from './times';
import type { PriorityOrder } from './values';

export type Field =
  | 'address'
  | 'label'
  | 'externalId'
  | 'windowStart'
  | 'windowEnd'
  | 'window'
  | 'serviceMin'
  | 'priority'
  | 'tags'
  | 'note'
  | 'lat'
  | 'lon';

/** The columns that feed each field, counted from 0. */
export type Columns = Record<Field, number[]>;

/** How a sheet is read: what the mapping step shows and the user can change. */
export interface Layout {
  /** An index into the sheet's rows, or null when it has no header. */
  headerRow: number | null;
  columns: Columns;
  /** The user's answers. Until they are given, the values concerned get a warning. */
  dateOrder: DateOrder | null;
  priorityOrder: PriorityOrder | null;
}

/** How far down a header row is looked for. */
export const HEADER_SEARCH_ROWS = 30;
const SAMPLE_ROWS = 100;

export function suggestLayout(
  sheet: Sheet,
  headerRow: number | null = findHeaderRow(sheet.rows)
): Layout {
  const sample = sampleRows(sheet, headerRow);
  const headers = headersOf(sheet, headerRow);
  const named = columnsByHeader(headers, sample);
  named.address = withUnnamedStreet(named.address, sample, headers);
  const isUsable = named.address.length > 0 || named.lat.length > 0;
  const columns = isUsable ? named : columnsByContent(sample, named, headers);
  return { headerRow, columns, dateOrder: null, priorityOrder: null };
}

export function firstDataRow(headerRow: number | null): number {
  return headerRow === null ? 0 : headerRow + 1;
}

function sampleRows({ rows }: Sheet, headerRow: number | null): string[][] {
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

const headersByRow = new WeakMap<string[], Header[]>();

export function headersOf({ rows }: Sheet, headerRow: number | null): Header[] {
  if (headerRow === null) return [];
  const row = rows[headerRow];
  const headers =
    headersByRow.get(row) ??
    withGroupTitles(row, rows[headerRow - 1] ?? []).map(likelyHeader);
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
  if (
    cells.some((cell) => looksLikeAddress(cell) && !knownHeader(cell).meaning)
  )
    return 0;
  const meanings = new Set(cells.map((cell) => knownHeader(cell).meaning));
  meanings.delete(null);
  const locates = [...meanings].some(
    (meaning) =>
      isAddressPart(meaning) || meaning === 'lat' || meaning === 'coordinates'
  );
  return locates ? meanings.size + 2 : Math.max(0, meanings.size - 1);
}

function findHeaderRow(rows: string[][]): number | null {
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
  const found = best >= 0 ? best : unknownHeaderRow(opening);
  return found === null ? null : top + found;
}

/** Headers in words that the table lacks: a full row without a digit, just above the first address. */
function unknownHeaderRow(rows: string[][]): number | null {
  const above = rows.findIndex((row) => row.some(looksLikeAddress)) - 1;
  if (above < 0) return null;
  const cells = filledCells(rows[above]);
  if (cells.some((cell) => isAddressPart(likelyHeader(cell).meaning)))
    return above;
  const isFull =
    cells.length > 1 && cells.length >= widthOf(rows.map(filledCells));
  const isProse = rows[above].slice(1).some((cell) => cell.startsWith(' '));
  return isFull && !isProse && !cells.some((cell) => /\d/.test(cell))
    ? above
    : null;
}

export interface ColumnSummary {
  /** Its header, or `Column C`. */
  title: string;
  /** Its first few values. */
  samples: string[];
}

export function summarizeColumns(
  sheet: Sheet,
  headerRow: number | null
): ColumnSummary[] {
  const header = headerRow === null ? [] : sheet.rows[headerRow];
  const sample = sampleRows(sheet, headerRow);
  return Array.from({ length: widthOf([header, ...sample]) }, (_, column) => ({
    title: cellLine(header[column]) || `Column ${columnLetters(column)}`,
    samples: [...new Set(filledCells(sample.map((row) => row[column])))].slice(
      0,
      3
    ),
  }));
}

function columnLetters(column: number): string {
  const letter = String.fromCharCode(65 + (column % 26));
  return column < 26
    ? letter
    : columnLetters(Math.floor(column / 26) - 1) + letter;
}

/** The index of the sheet most likely to hold the stops; the first wins a tie. */
export function likeliestSheet(sheets: Sheet[]): number {
  const scores = sheets.map((sheet) => {
    const { headerRow, columns } = suggestLayout(sheet);
    const located = [...columns.address, ...columns.lat];
    const texts = sampleRows(sheet, headerRow)
      .map((row) =>
        filledCells(located.map((column) => row[column])).join(', ')
      )
      .filter(Boolean);
    const named = headerRow === null ? 0 : 1 + 2 * Math.sign(texts.length);
    return Math.min(3, texts.filter(looksLikeAddress).length) + named;
  });
  return scores.indexOf(Math.max(...scores));
}
