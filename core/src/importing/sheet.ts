import { MAX_LENGTH } from '../model';

/** A table as text. Time and date cells are written as `09:30` and `2027-03-10 09:30`. */
export interface Sheet {
  name: string;
  /** Index 0 is the spreadsheet's row 1. Rows may differ in length. */
  rows: string[][];
  /** The numbers of the rows that a workbook hides or filters out. */
  hiddenRows?: Set<number>;
  /** The workbook was saved with this sheet in front. */
  isActive?: boolean;
}

/** More than any field keeps, so that cutting still gets its warning, and little enough for any pattern. */
export const LONGEST_CELL = MAX_LENGTH.note + 100;
const SPREADSHEET_ERROR =
  /^#(?:N\/A|NV|REF!|BEZUG!|VALUE!|WERT!|NAME\?|DIV\/0!|NUM!|NULL!|ERROR!|SPILL!)$/i;
const NO_VALUE = /^(?:n\/a|null|nan|undefined|\\N|[-–—_=*?:]+|```\w*)$/i;
export const LINE_BREAK = /\r\n|[\r\n\u2028]/;
const INVISIBLE =
  /\u001b\[[\d;]*m|[\0-\b\v\f\u000e-\u001f\u00ad\u200b\u2060\ufeff]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
/** Exports write `'01060` or `="01060"` so that a spreadsheet keeps the zero. */
const KEPT_AS_TEXT = /^'(?=[\d+=@-])(?!.*')(.*)$|^="(.*)"$|^"([\d -]+)"$/;
const PLAIN = /^[A-Za-z\d][ -~]*$/;

/** A cell's text with its line breaks, or '' where it only stands for "nothing". */
export function cellText(cell: string | undefined): string {
  if (!cell) return '';
  const kept = cell.slice(0, LONGEST_CELL);
  const text = PLAIN.test(kept) ? kept.trim() : withoutExportMarks(kept);
  return NO_VALUE.test(text) ? '' : text;
}

function withoutExportMarks(cell: string): string {
  const text = cell
    .replace(INVISIBLE, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/\r\n?/g, '\n')
    .replace(FULL_WIDTH, (wide) =>
      String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET)
    )
    .normalize('NFC')
    .trim()
    .replace(KEPT_AS_TEXT, '$1$2$3');
  return SPREADSHEET_ERROR.test(text) ? '' : text;
}

export function isSpreadsheetError(cell: string | undefined): boolean {
  return cell?.[0] === '#' && SPREADSHEET_ERROR.test(cell);
}

/** A cell's text on one line, with single spaces. */
export function cellLine(cell: string | undefined): string {
  return cell ? cellText(cell).replace(/\s+/g, ' ') : '';
}

export function filledCells(row: string[]): string[] {
  return row.map(cellLine).filter(Boolean);
}

export function columnValues(rows: string[][], column: number): string[] {
  return filledCells(rows.map((row) => row[column]));
}

/** False for a row that is empty or only a rule. One that says `n/a` is still a row. */
export function hasContent(row: string[]): boolean {
  return row.some((cell) => cellLine(cell) || /^[^`]*[a-z]/i.test(cell));
}

export function widthOf(rows: string[][]): number {
  return rows.reduce((width, row) => Math.max(width, row.length), 0);
}

/** Those that Unicode does not part into a letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '³': '3',
};

/** Lower case without accents, so that `Straße`, `STRASSE` and `strasse` compare equal. */
export function folded(text: string): string {
  const lower = text.toLowerCase();
  if (/^[ -~]*$/.test(lower)) return lower;
  return lower
    .replace(/[ßæœøłđıς³]/g, (letter) => PLAIN_LETTERS[letter])
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** The folded words of a table that is written with spaces between them. */
export function wordsIn(table: string): string[] {
  return folded(table).split(/\s+/);
}
