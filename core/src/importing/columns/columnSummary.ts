import { cellLine, filledCells, widthOf, type Sheet } from '../sheet';
import { headersOf } from './headerRow';
import type { Meaning } from './knownHeaders';
import { sampleRows, type Layout } from './layout';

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

const READ_WITHOUT_A_FIELD: (Meaning | null)[] = [
  'depot',
  'orderStatus',
  'cancelled',
];

/** The columns that hold values and have no effect. */
export function unreadColumns(
  sheet: Sheet,
  { headerRow, columns }: Layout
): (ColumnSummary & { column: number })[] {
  const headers = headersOf(sheet, headerRow);
  const used = new Set(Object.values(columns).flat());
  return summarizeColumns(sheet, headerRow)
    .map((summary, column) => ({ ...summary, column }))
    .filter(
      ({ samples, column }) =>
        samples.length > 0 &&
        !used.has(column) &&
        !READ_WITHOUT_A_FIELD.includes(headers[column]?.meaning)
    );
}
