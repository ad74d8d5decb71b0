import { unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import { read, type Range, type WorkBook, type WorkSheet } from 'xlsx';
import { ImportError } from '../importError';
import { ROWS_PER_STEP, stage, type Progress } from '../progress';
import type { Sheet } from '../sheet';
import { textOfCell } from './workbookCell';

/** A real 5 MB workbook unpacks to about 50 MB. */
const MAX_UNPACKED_MB = 80;
const MAX_ROWS = 1_048_576;
const MAX_CELLS = 5_000_000;
/** SheetJS reads in one step, which is most of the work. */
const PARSED = 0.8;

/** Hidden sheets come last. */
export async function readWorkbook(
  bytes: Uint8Array,
  progress: Progress
): Promise<Sheet[]> {
  await progress(0);
  const {
    SheetNames: names,
    Sheets: tables,
    Workbook: settings,
  } = parseWorkbook(bytes);
  const date1904 = Boolean(settings?.WBProps?.date1904);
  // SheetJS reads this, but its types leave it out.
  const [view] =
    (settings as { WBView?: { activeTab: number }[] }).WBView ?? [];
  const [shown, hidden]: Sheet[][] = [[], []];
  let cellCount = 0;
  function count(cells: number): void {
    cellCount += cells;
    if (cellCount > MAX_CELLS)
      throw new ImportError(
        'This workbook has too many cells. Copy the stops into a new workbook.'
      );
  }

  for (const [index, name] of names.entries()) {
    const table = tables[name];
    const share = stage(
      stage(progress, PARSED, 1),
      index / names.length,
      (index + 1) / names.length
    );
    const rows = await rowsOf(table, date1904, count, share);
    fillMerges(rows, table['!merges'] ?? [], count);
    const hiddenRows = new Set<number>();
    table['!rows']?.forEach((row, at) => row?.hidden && hiddenRows.add(at + 1));
    const isActive = index === Number(view?.activeTab);
    (settings?.Sheets?.[index]?.Hidden ? hidden : shown).push({
      name,
      rows,
      hiddenRows,
      isActive,
    });
  }
  return [...shown, ...hidden];
}

function parseWorkbook(bytes: Uint8Array): WorkBook {
  try {
    // Without `cellStyles`, SheetJS does not say which rows are hidden.
    const book = read(uncompressed(bytes), {
      type: 'array',
      dense: true,
      cellNF: true,
      cellStyles: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
    if (book.SheetNames.every((name) => isWhole(book.Sheets[name])))
      return book;
  } catch (error) {
    if (error instanceof ImportError) throw error;
  }
  throw new ImportError(
    'This workbook is damaged or incomplete. Save or download it again.'
  );
}

/** SheetJS leaves out a sheet that it cannot parse, or the rows of one that is cut short, and says nothing. */
function isWhole(table: WorkSheet | undefined): boolean {
  const rowCount = Math.max(
    table?.['!data']?.length ?? 0,
    table?.['!rows']?.length ?? 0
  );
  const claimsRows = /:\D+(?!1$)\d/.test(table?.['!ref'] ?? '');
  return (
    table !== undefined &&
    rowCount <= MAX_ROWS &&
    (rowCount > 0 || !claimsRows || '!margins' in table)
  );
}

/** SheetJS would unpack without a limit. fflate keeps each part to the size that it declares. */
function uncompressed(bytes: Uint8Array): Uint8Array {
  let unpacked = 0;
  function filter({ originalSize }: UnzipFileInfo): boolean {
    unpacked += originalSize;
    if (unpacked <= MAX_UNPACKED_MB * 1024 * 1024) return true;
    throw new ImportError(
      `This workbook unpacks to more than ${MAX_UNPACKED_MB} MB. Copy the stops into a new workbook.`
    );
  }
  const parts = unzipSync(bytes, { filter });
  if (!Object.keys(parts).some((name) => /^xl[/\\]workbook/i.test(name)))
    throw new ImportError(
      'This is a zip archive or another kind of document, not an Excel workbook. Save the table as .xlsx or .csv.'
    );
  return zipSync(parts, { level: 0 });
}

async function rowsOf(
  table: WorkSheet,
  date1904: boolean,
  count: (cells: number) => void,
  progress: Progress
): Promise<string[][]> {
  const data = table['!data'] ?? [];
  const rows: string[][] = [];
  for (const cells of data) {
    if (rows.length % ROWS_PER_STEP === 0)
      await progress(rows.length / data.length);
    count(cells?.length ?? 0);
    const row = Array.from(cells ?? [], (cell) =>
      cell ? textOfCell(cell, date1904) : ''
    );
    // Cells that hold only a colour or a border.
    while (row[row.length - 1] === '') row.pop();
    rows.push(row);
  }
  return rows;
}

/** A cell merged down several rows holds for each of them. */
function fillMerges(
  rows: string[][],
  merges: Range[],
  count: (cells: number) => void
): void {
  for (const { s: first, e: last } of merges) {
    const text = rows[first.r]?.[first.c];
    for (const row of text ? rows.slice(first.r + 1, last.r + 1) : []) {
      count(first.c + 1);
      if (row.length === 0) continue;
      while (row.length < first.c) row.push('');
      row[first.c] = text;
    }
  }
}
