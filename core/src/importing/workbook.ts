import { read, SSF, type CellObject, type WorkBook } from 'xlsx';
import { ImportError } from './importError';
import type { Progress } from './progress';
import type { Sheet } from './sheet';

export async function readWorkbook(
  bytes: Uint8Array,
  progress: Progress
): Promise<Sheet[]> {
  let book: WorkBook;
  try {
    book = read(bytes, {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
  } catch {
    throw new ImportError('This workbook is damaged.');
  }
  await progress(1);
  const date1904 = Boolean(book.Workbook?.WBProps?.date1904);
  return book.SheetNames.map((name) => ({
    name,
    rows: Array.from(
      (book.Sheets[name]['!data'] ?? []) as CellObject[][],
      (row) => Array.from(row ?? [], (cell) => textOfCell(cell, date1904))
    ),
  }));
}

function textOfCell(cell: CellObject | undefined, date1904: boolean): string {
  if (!cell || cell.v === undefined || cell.t === 'e') return '';
  if (typeof cell.v !== 'number') return String(cell.v);
  const format = String(cell.z ?? '');
  if (SSF.is_date(format)) {
    const minutes = Math.round(cell.v * 1440);
    const two = (n: number): string => String(n).padStart(2, '0');
    if (cell.v < 2)
      return `${two(Math.floor(minutes / 60))}:${two(minutes % 60)}`;
    return SSF.format('yyyy-mm-dd hh:mm', minutes / 1440, { date1904 });
  }
  return /^0{2,}$/.test(format) ? SSF.format(format, cell.v) : String(cell.v);
}
