import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import type { Cell, SheetWriter } from './sheet';

/** Without it Excel reads the file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;
/** A spreadsheet shows these as they were typed. */
const PLAIN_INTEGER = /^(0|[1-9]\d{0,10})$/;
const MONTH =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t(ember)?)?|oct(ober)?|nov(ember)?|dec(ember)?';
/** Digits with nothing but what may stand in a number, a date or a time: `007`, `3-4`, `12E3`, `MAR1`. */
const NUMBER_OR_DATE = new RegExp(
  `^(?=.*\\d)([\\d\\s.,:/()%$€£+-]|e(?=[\\d+-])|[ap]m|${MONTH})+$`,
  'i'
);

function fieldOf(cell: Cell): string | number | undefined {
  // An apostrophe keeps a user's text from being turned into a number or a date.
  if (typeof cell === 'string')
    return NUMBER_OR_DATE.test(cell) && !PLAIN_INTEGER.test(cell)
      ? `'${cell}`
      : cell;
  if (typeof cell === 'number') return cell;
  if (cell) return 'local' in cell ? cell.local.replace('T', ' ') : cell.plain;
}

export function csvWriter(): SheetWriter {
  let start = BYTE_ORDER_MARK;
  return {
    add(rows) {
      if (rows.length === 0) return [];
      const fields = rows.map((row) => row.map(fieldOf));
      const text = `${start}${Papa.unparse(fields, { escapeFormulae: FORMULA })}\r\n`;
      start = '';
      return [strToU8(text)];
    },
    end: () => [],
  };
}
