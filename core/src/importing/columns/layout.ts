import { looksLikeAddress } from '../cells/address';
import { filledCells, type Sheet } from '../sheet';
import { withUnnamedParts } from './addressParts';
import { columnsByContent, withUnnamedStreet } from './columnsByContent';
import { columnsByHeader } from './columnsByHeader';
import type { Layout } from './fields';
import { findHeaderRow, headersOf, sampleRows } from './headerRow';

export function suggestLayout(
  sheet: Sheet,
  headerRow: number | null = findHeaderRow(sheet.rows)
): Layout {
  const sample = sampleRows(sheet, headerRow);
  const headers = headersOf(sheet, headerRow);
  const named = columnsByHeader(headers);
  named.address = withUnnamedParts(
    withUnnamedStreet(named.address, sample, headers),
    sample,
    headers
  );
  if (named.address.includes(named.externalId[0]))
    named.externalId = columnsByHeader(
      headers.filter(({ index }) => !named.address.includes(index))
    ).externalId;
  const isUsable = named.address.length > 0 || named.lat.length > 0;
  const columns = isUsable ? named : columnsByContent(sample, named, headers);
  return {
    headerRow,
    columns,
    dateOrder: null,
    priorityOrder: null,
    weightUnit: null,
  };
}

/** The active sheet if it holds stops, or else the one most likely to. */
export function likeliestSheet(sheets: Sheet[]): number {
  const scores = sheets.map((sheet, index) => {
    const { headerRow, columns } = suggestLayout(sheet);
    const located = [...columns.address, ...columns.lat];
    const texts = sampleRows(sheet, headerRow)
      .map((row) =>
        filledCells(located.map((column) => row[column])).join(', ')
      )
      .filter(Boolean);
    const named = headerRow === null ? 0 : 1 + 2 * Math.sign(texts.length);
    const score = Math.min(3, texts.filter(looksLikeAddress).length) + named;
    // The first sheet is active unless someone chose another, and may hold just the depot.
    const isChosen =
      sheet.isActive && score > 1 && texts.length > (index === 0 ? 1 : 0);
    return isChosen ? Infinity : score;
  });
  return scores.indexOf(Math.max(...scores));
}
