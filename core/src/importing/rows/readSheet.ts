import { parseCoordinates } from '../../geo';
import type {
  Candidate,
  LeftOutRow,
  Reading,
  Warn,
  Warning,
} from '../candidate';
import { looksLikeAddress } from '../cells/address';
import { lacksWeightUnit } from '../columns/ambiguities';
import type { Layout } from '../columns/fields';
import { firstDataRow, headerScore } from '../columns/headerRow';
import { loneUnit } from '../columns/headerWords';
import { suggestLayout } from '../columns/layout';
import { ImportError } from '../importError';
import { readList } from '../lists/lists';
import {
  isHeading,
  isReportLine,
  isTotal,
  readsAsName,
} from '../lists/remarks';
import { createOrderBook } from '../orders/orderBook';
import { ignoreProgress, ROWS_PER_STEP, type Progress } from '../progress';
import {
  cellLine,
  filledCells,
  folded,
  hasContent,
  widthOf,
  type Sheet,
} from '../sheet';
import { layoutWarnings } from './layoutWarnings';
import { withinHeader, wrappedLines } from './spilledAddress';
import { tableOf } from './table';

/** Turns a sheet's rows into stops. A bad cell costs a warning, never the stop. */
export async function readSheet(
  sheet: Sheet,
  layout: Layout,
  progress: Progress = ignoreProgress
): Promise<Reading> {
  const { rows } = sheet;
  if (!locatesStops(layout)) {
    throw new ImportError(
      'No column holds an address. Give the column with the addresses the header "Address".'
    );
  }
  if (isBareList(sheet, layout)) return readList(rows, progress);

  const book = createOrderBook();
  const firstRow = firstDataRow(layout.headerRow);
  const notices =
    !layout.weightUnit && lacksWeightUnit(sheet, layout)
      ? ['The weights have no unit, and were read as kilograms.']
      : [];
  function leaveOut(index: number, reason: LeftOutRow['reason']): void {
    if (hasContent(rows[index]))
      book.leaveOut({
        row: index + 1,
        reason,
        text: filledCells(rows[index]).join(' '),
      });
  }
  for (let index = 0; index < firstRow - 1; index++) leaveOut(index, 'remark');
  const [firstWide, lastWide] = wideRows(rows, firstRow);
  let table = tableOf(sheet, layout);
  let lastWrapped = -1;

  for (let index = firstRow; index < rows.length; index++) {
    if (index % ROWS_PER_STEP === 0) await progress(index / rows.length);
    const { header, reader } = table;
    const row = index + 1;
    if (index <= lastWrapped || !hasContent(rows[index])) continue;
    if (header && repeatsHeader(rows[index], header)) {
      leaveOut(index, 'header');
      continue;
    }

    const warnings: Warning[] = [];
    const warn: Warn = (code, message) => warnings.push({ row, code, message });
    const cells = header
      ? withinHeader(rows[index], header, table.layout.columns.address, warn)
      : rows[index];
    const [column] = table.layout.columns.address;
    const wrapped = wrappedLines(rows, index, column);
    lastWrapped = index + wrapped.length;
    const candidate = reader.read(
      wrapped.length > 0
        ? cells.map((cell, at) =>
            at === column ? [cell, ...wrapped].join('\n') : cell
          )
        : cells,
      row,
      warn
    );
    candidate.joinedRows = wrapped.map((_, line) => row + 1 + line);
    if (sheet.hiddenRows?.has(row))
      warn('hidden_row', 'This row is hidden or filtered out in the workbook.');

    const next =
      header &&
      !/\d\d/.test(candidate.address) &&
      layoutFrom(sheet, index, layout);
    if (next) {
      table = tableOf(sheet, next);
      leaveOut(index, 'header');
      notices.push(
        `Row ${row} starts another table, which was read by its own headers.`
      );
      continue;
    }
    const standsApart = header
      ? index > lastWide && !rows[index - 1].some(cellLine)
      : index < firstWide;
    const kind = kindOfRow(cells, candidate, standsApart);
    if (kind === 'doubtful')
      warn(
        'maybe_no_stop',
        'This row stands apart from the others. Leave it out if it is no stop.'
      );
    if (kind === 'remark' && wrapped.length === 0) leaveOut(index, 'remark');
    else if (candidate.address && reader.isDepot(cells))
      book.addDepot({ candidate, warnings });
    else {
      for (const order of table.withCollection({ candidate, warnings }, cells))
        book.add(order, table.style);
    }
  }

  const reading = book.close();
  if (reading.stops.length + reading.skippedRows.length === 0 && !reading.start)
    throw new ImportError(
      'There are no stops under the header. Each stop needs a row of its own.'
    );
  return {
    ...reading,
    notices: [...reading.notices, ...notices],
    warnings: [...layoutWarnings(sheet, layout), ...reading.warnings],
  };
}

function locatesStops({ columns }: Layout): boolean {
  return columns.address.length > 0 || columns.lat.length > 0;
}

/** Without a header, and with nothing but addresses: a list, as if it had been pasted. */
function isBareList(
  { rows, hiddenRows }: Sheet,
  { headerRow, columns }: Layout
): boolean {
  return (
    headerRow === null &&
    !hiddenRows?.size &&
    Object.values(columns).flat().length === columns.address.length &&
    columns.address.every((column, index) => column === index) &&
    columns.address.length >= widthOf(rows.slice(0, ROWS_PER_STEP))
  );
}

/** The layout of a further table, if its header is in this row. The user's answers carry over. */
function layoutFrom(sheet: Sheet, index: number, first: Layout): Layout | null {
  const cells = filledCells(sheet.rows[index]);
  const isSetOff = filledCells(sheet.rows[index - 1]).length < 2;
  if (!isSetOff || cells.length < 2 || headerScore(cells) < 4) return null;
  const { headerRow, columns } = suggestLayout(sheet, index);
  const layout = { ...first, headerRow, columns };
  return locatesStops(layout) ? layout : null;
}

/** The first and last rows with several cells. */
function wideRows(rows: string[][], from: number): [number, number] {
  function isWide(row: string[]): boolean {
    return (
      row.length > 1 && filledCells(row).length > 1 && !row[1].startsWith(' ')
    );
  }
  let last = rows.length - 1;
  while (last >= from && !isWide(rows[last])) last--;
  return last < from ? [from, rows.length] : [rows.findIndex(isWide), last];
}

function repeatsHeader(cells: string[], header: string[]): boolean {
  return header.every(
    (title, column) => title.trim() === (cells[column] ?? '').trim()
  );
}

/** Tells titles, totals and footers from orders, also where their words stand in the address column. */
function kindOfRow(
  cells: string[],
  { address, label }: Candidate,
  standsApart: boolean
): 'order' | 'remark' | 'doubtful' {
  const opening = cellLine(cells.find(cellLine));
  if (isReportLine(opening)) {
    // A total may sum the latitudes too.
    const isRemark =
      !address ||
      parseCoordinates(address) ||
      (address.startsWith(opening) && !looksLikeAddress(opening));
    return isRemark ? 'remark' : 'order';
  }
  if (address && address !== opening) return 'order';
  const filled = filledCells(cells);
  const sumsUp =
    /^\d+ (?:record|row|\w+ in total)/.test(folded(filled.join(' '))) ||
    (!label && filled.some(isTotal));
  if (!address && (sumsUp || (filled.length > 0 && filled.every(loneUnit))))
    return 'remark';
  if (
    filled.length > 1 ||
    looksLikeAddress(opening) ||
    parseCoordinates(opening)
  )
    return 'order';
  if (isHeading(opening)) return 'remark';
  if (!standsApart) return 'order';
  if (!address || !readsAsName(opening)) return 'remark';
  return cellLine(cells[0]) ? 'doubtful' : 'order';
}
