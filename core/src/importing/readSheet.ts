import { parseCoordinates } from '../planning';
import { looksLikeAddress } from './address';
import type { Candidate, Reading, Warn, Warning } from './candidate';
import { ImportError } from './importError';
import {
  firstDataRow,
  headersOf,
  summarizeColumns,
  type Layout,
} from './layout';
import { isListTitle } from './listTitle';
import { createOrderBook } from './orders';
import { ignoreProgress, type Progress } from './progress';
import { createRowReader } from './rowReader';
import { cellLine, filledCells, folded, type Sheet } from './sheet';

const ROWS_PER_STEP = 100;
const TOTAL =
  /^(?:(?:sub|grand) ?)?(?:totals?|sum|summe|gesamt|gesamtsumme|zwischensumme|insgesamt|count|anzahl)(?: (?:stops|orders|rows))?:?(?: \(?[\d.,]+(?: [a-z]+)?\)?)?$/;
const REPORT_LINE =
  /^(?:(?:printed|generated|exported|created|downloaded|erstellt|gedruckt|exportiert)(?: ?[:,]| (?:on|at|by|from|with|using|am|von|mit)\b| .*\d|$)|(?:source|note|quelle|stand|seller id) ?:|(?:page|seite) \d+(?! [a-z]{4})|end of (?:the )?(?:report|list|file|data|export|manifest|route|orders|records)\b|\d+ (?:records?|rows?|orders?|stops?)\b(?!.*,)|# |\/\/)/;

/** Turns a sheet's rows into stops. A bad cell costs a warning, never the stop. */
export async function readSheet(
  sheet: Sheet,
  layout: Layout,
  progress: Progress = ignoreProgress
): Promise<Reading> {
  const { rows } = sheet;
  const { columns, headerRow } = layout;
  if (columns.address.length === 0 && columns.lat.length === 0) {
    throw new ImportError(
      'No column holds an address. Give the column with the addresses the header "Address".'
    );
  }
  const reader = createRowReader(sheet, layout);
  const header = headerRow === null ? null : rows[headerRow];
  const listsItems = headersOf(sheet, headerRow).some(
    ({ meaning }) => meaning === 'item'
  );
  const isTable = header ? filledCells(header).length > 2 : false;
  const firstColumn = header?.findIndex(cellLine) ?? 0;
  const [firstBody, lastBody] = bodyOf(rows, firstDataRow(headerRow));
  const titleRow = header ? -1 : titleRowOf(rows);
  const book = createOrderBook();

  for (let index = firstDataRow(headerRow); index < rows.length; index++) {
    if (index % ROWS_PER_STEP === 0) await progress(index / rows.length);
    const opening = cellLine(rows[index].find(cellLine));
    if (
      !opening ||
      index === titleRow ||
      (header && repeatsHeader(rows[index], header))
    )
      continue;

    const warnings: Warning[] = [];
    const warn: Warn = (code, message) =>
      warnings.push({ row: index + 1, code, message });
    const cells = header
      ? withinHeader(rows[index], header, columns.address, warn)
      : rows[index];
    const candidate = reader.read(cells, index + 1, warn);
    if (sheet.hiddenRows?.has(index + 1))
      warn('hidden_row', 'This row is hidden or filtered out in the workbook.');

    const isOutsideBody =
      (index < firstBody && !header) ||
      (index > lastBody &&
        isTable &&
        // A footer starts at the table's edge. Further in, a lone cell is a named place.
        !(candidate.address && rows[index].findIndex(cellLine) > firstColumn) &&
        filledCells(rows[index - 1]).length === 0);
    if (
      isRemark(cells, opening, candidate, isOutsideBody) ||
      (listsItems && isBareItem(candidate))
    )
      continue;
    if (candidate.address && reader.isDepot(cells))
      book.addDepot({ candidate, warnings });
    else book.add({ candidate, warnings });
  }
  const reading = book.close();
  return {
    ...reading,
    warnings: [...layoutWarnings(sheet, layout), ...reading.warnings],
  };
}

/** The first and last rows with several cells. A lone cell outside them is a title or a footer. */
function bodyOf(rows: string[][], from: number): [number, number] {
  function isWide(row: string[]): boolean {
    return filledCells(row).length > 1 && !row[1].startsWith(' ');
  }
  let last = rows.length - 1;
  while (last >= from && !(rows[last].length > 1 && isWide(rows[last]))) last--;
  return last < from
    ? [from, rows.length]
    : [rows.findIndex((row) => row.length > 1 && isWide(row)), last];
}

/** In a list of one column, a title has the shape of the rows below it. */
function titleRowOf(rows: string[][]): number {
  const top = rows.findIndex((row) => row.some(cellLine));
  const cells = filledCells(rows[top] ?? []);
  return cells.length === 1 && isListTitle(cells[0]) ? top : -1;
}

function repeatsHeader(cells: string[], header: string[]): boolean {
  return header.every(
    (title, column) => title.trim() === (cells[column] ?? '').trim()
  );
}

/** Titles, totals and footers, also where their words stand in the address column. */
function isRemark(
  cells: string[],
  opening: string,
  { address, label }: Candidate,
  isOutsideBody: boolean
): boolean {
  const words = folded(opening);
  if (TOTAL.test(words) || REPORT_LINE.test(words)) {
    // A total may sum the latitudes too.
    if (!address || parseCoordinates(address)) return true;
    return address.startsWith(opening) && !looksLikeAddress(opening);
  }
  if (
    !address &&
    /^\d+ (?:record|row|\w+ in total)/.test(
      folded(filledCells(cells).join(' '))
    )
  )
    return true;
  if (
    !address &&
    !label &&
    filledCells(cells).some((cell) => TOTAL.test(folded(cell)))
  )
    return true;
  return (
    isOutsideBody &&
    filledCells(cells).length === 1 &&
    !looksLikeAddress(opening) &&
    !parseCoordinates(opening)
  );
}

/** A further item of the order above, in exports that repeat nothing of the order. */
function isBareItem({ address, externalId, label }: Candidate): boolean {
  return !address && !externalId && !label;
}

/** An address with unquoted commas spills over the columns after it. This puts it back in its own. */
function withinHeader(
  cells: string[],
  header: string[],
  addressColumns: number[],
  warn: Warn
): string[] {
  if (cells.length <= header.length) return cells;
  const spilled = cells.slice(header.length).filter(cellLine).length;
  const column = addressColumns[0];
  let prose = 0;
  while (
    prose < cells.length - header.length &&
    cells[column + prose + 1]?.startsWith(' ')
  )
    prose++;
  const surplus = header.length === 1 ? cells.length - 1 : prose;
  if (
    surplus < spilled ||
    (spilled > 0 && surplus < cells.length - header.length)
  ) {
    warn(
      'extra_cells',
      'The row has more cells than the header, so its values may be in the wrong columns.'
    );
  }
  if (surplus === 0) return cells;
  const address = cells
    .slice(column, column + surplus + 1)
    .map((cell) => cell.trim())
    .filter(Boolean)
    .join(', ');
  return [
    ...cells.slice(0, column),
    address,
    ...cells.slice(column + surplus + 1),
  ];
}

function layoutWarnings(
  sheet: Sheet,
  { headerRow, columns }: Layout
): Warning[] {
  if (headerRow !== null) {
    const party = headersOf(sheet, headerRow)[columns.address[0]]?.party;
    const whose = party === 'payer' ? 'billing' : "sender's";
    return party === 'payer' || party === 'sender'
      ? [
          {
            row: headerRow + 1,
            code: 'billing_address',
            message: `The stops use the ${whose} address, not a delivery address.`,
          },
        ]
      : [];
  }
  const used = new Set(Object.values(columns).flat());
  const unread = summarizeColumns(sheet, null).filter(
    ({ samples }, column) => samples.length > 0 && !used.has(column)
  );
  if (unread.length === 0) return [];
  const message = `With no header to say what they hold, these were not read: ${unread.map(({ title }) => title).join(', ')}.`;
  return [{ row: 1, code: 'unread_column', message }];
}
