import type { Warn } from '../candidate';
import { isNo } from '../cells/values';
import type { Layout } from '../columns/fields';
import { columnsMeaning, type Header } from '../columns/headers';
import { cellLine, isSpreadsheetError } from '../sheet';

/** As a workbook holds it, and as a CSV file is saved: `10-Dec`, `10. Dez`. */
const BARE_DATE =
  /^\d{4}-\d\d-\d\d$|^\d\d?(?:-|\. )(?:jan|feb|m[aä]r|mrz|apr|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|de[cz])$/i;

const CUSTOMER_COLLECTS = /pick ?-?up(?! point)|click (?:&|and) collect|abhol/i;

/** Warns of what is wrong with a row without changing how it is read. */
export function createCellChecker(
  { columns }: Layout,
  headers: Header[]
): (cells: string[], address: string, warn: Warn) => void {
  const inAddress = (column: number): boolean =>
    columns.address.includes(column);
  const mapped = Object.values(columns).flat();
  const postcodes = columnsMeaning('postcode', headers).filter(inAddress);
  const ranges = [
    ...columnsMeaning('houseNumber', headers).filter(inAddress),
    ...columns.window,
  ];
  const statuses = columnsMeaning('orderStatus', headers);
  const cancellations = columnsMeaning('cancelled', headers);
  const methods = columnsMeaning('deliveryMethod', headers);

  return (cells, address, warn) => {
    for (const column of postcodes) {
      const text = cellLine(cells[column]);
      if (/^\D+$/.test(text) && address.includes(text))
        warn(
          'bad_postcode',
          `"${text}" is not a postcode. Check that this row is a stop, with its values in the right columns.`
        );
    }
    for (const column of ranges) {
      const text = cellLine(cells[column]);
      if (BARE_DATE.test(text))
        warn(
          'turned_into_date',
          `"${text}" is a date, which a spreadsheet makes of a range such as 10-12. If a range was meant, export the column as text.`
        );
    }
    for (const column of mapped) {
      if (isSpreadsheetError(cells[column]))
        warn(
          'error_cell',
          `A cell holds the error ${cells[column]} and was read as empty.`
        );
    }
    const method = methods
      .map((column) => cellLine(cells[column]))
      .find((text) => CUSTOMER_COLLECTS.test(text));
    if (method)
      warn(
        'customer_collects',
        `This order is marked "${method}". Leave it out if the customer fetches it.`
      );
    const isCancelled =
      statuses.some((column) =>
        /^(?!.*partial).*(?:cancel|storn|refunded$|void)/i.test(
          cells[column] ?? ''
        )
      ) ||
      cancellations.some((column) => !isNo(cellLine(cells[column]) || 'no'));
    if (isCancelled)
      warn('cancelled_order', 'This order was cancelled or refunded.');
  };
}
