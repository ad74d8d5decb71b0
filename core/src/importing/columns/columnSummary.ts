import { cellLine, columnValues, widthOf, type Sheet } from '../sheet';
import { collectionColumns } from './columnsByHeader';
import type { Layout } from './fields';
import { headersOf, sampleRows } from './headerRow';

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
    title: columnTitle(sheet, headerRow, column),
    samples: [...new Set(columnValues(sample, column))].slice(0, 3),
  }));
}

export function columnTitle(
  { rows }: Sheet,
  headerRow: number | null,
  column: number
): string {
  return (
    cellLine(rows[headerRow ?? -1]?.[column]) ||
    `Column ${columnLetters(column)}`
  );
}

function columnLetters(column: number): string {
  const letter = String.fromCharCode(65 + (column % 26));
  return column < 26
    ? letter
    : columnLetters(Math.floor(column / 26) - 1) + letter;
}

export function usedColumns(
  sheet: Sheet,
  { headerRow, columns }: Layout
): Set<number> {
  const headers = headersOf(sheet, headerRow);
  const collection = collectionColumns(headers, columns) ?? {};
  return new Set([
    ...[columns, collection].flatMap((each) =>
      Object.values<number[]>(each).flat()
    ),
    ...headers
      .filter(({ meaning }) => meaning === 'depot' || meaning === 'weightUnit')
      .map(({ index }) => index),
  ]);
}

/** The columns that hold values and feed no field. Stops keep them as they are. */
export function otherColumns(
  sheet: Sheet,
  layout: Layout
): (ColumnSummary & { column: number })[] {
  const used = usedColumns(sheet, layout);
  return summarizeColumns(sheet, layout.headerRow)
    .map((summary, column) => ({ ...summary, column }))
    .filter(({ samples, column }) => samples.length > 0 && !used.has(column));
}
