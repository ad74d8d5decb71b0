import { looksLikeAddress } from '../cells/address';
import type { DateOrder } from '../cells/times';
import type { PriorityOrder } from '../cells/values';
import { cellLine, filledCells, type Sheet } from '../sheet';
import { columnsByContent, withUnnamedStreet } from './columnsByContent';
import { columnsByHeader } from './columnsByHeader';
import { findHeaderRow, firstDataRow, headersOf } from './headerRow';

export type Field =
  | 'address'
  | 'label'
  | 'externalId'
  | 'windowStart'
  | 'windowEnd'
  | 'window'
  | 'date'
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
