import { firstDataRow, headersOf, sampleRows } from './headerRow';
import type { Layout } from './fields';
import { cellLine, type Sheet } from '../sheet';
import { dateOrderOf, type DateOrder } from '../hours/moments';
import { parsePriorityNumber } from '../cells/values';

/** What a sheet's values leave open, for the mapping step to ask about. */
interface Ambiguities {
  /** The order that another date in the sheet proves. */
  provenDateOrder: DateOrder | null;
  /** A date that can be read both ways, when nothing settles it. */
  unclearDate: string | null;
  /** The range of priorities given as numbers. */
  priorityNumbers: { smallest: number; largest: number } | null;
  /** A column such as `Date`, which may be the day of the windows or of the order. */
  vagueDateColumn: number | null;
}

/** Whether some weight is a bare number, with no unit in a header either. */
export function lacksWeightUnit(
  sheet: Sheet,
  { headerRow, columns }: Layout
): boolean {
  const [column] = columns.weightKg;
  const headers = headersOf(sheet, headerRow);
  return (
    column !== undefined &&
    !headers[column]?.unit &&
    !headers.some(({ meaning }) => meaning === 'weightUnit') &&
    sampleRows(sheet, headerRow).some((row) =>
      /\d$/.test(cellLine(row[column]))
    )
  );
}

export function findAmbiguities(
  sheet: Sheet,
  { headerRow, columns }: Layout
): Ambiguities {
  const { rows } = sheet;
  function distinctValues(indexes: number[]): string[] {
    const cells = new Set<string>();
    for (const column of indexes) {
      for (let index = firstDataRow(headerRow); index < rows.length; index++)
        cells.add(rows[index][column]);
    }
    return [...cells].map(cellLine);
  }

  const dates = distinctValues([
    ...columns.windowStart,
    ...columns.windowEnd,
    ...columns.window,
    ...columns.date,
  ]);
  const orders = dates.map(dateOrderOf);
  const proven = (['day-first', 'month-first'] as const).filter((order) =>
    orders.includes(order)
  );
  const provenDateOrder = proven.length === 1 ? proven[0] : null;
  const unclearDate = provenDateOrder
    ? undefined
    : dates[orders.indexOf('unclear')];

  const numbers = distinctValues(columns.priority)
    .map(parsePriorityNumber)
    .filter((number) => number !== null)
    .sort((a, b) => a - b);
  const vagueDate = headersOf(sheet, headerRow).findIndex(
    ({ meaning, party }) => meaning === 'vagueDate' && party === 'unnamed'
  );
  const hasWindows = [
    columns.windowStart,
    columns.windowEnd,
    columns.window,
  ].some(({ length }) => length > 0);
  const isDateOpen =
    vagueDate >= 0 &&
    hasWindows &&
    columns.date.every((column) => column === vagueDate);
  return {
    vagueDateColumn: isDateOpen ? vagueDate : null,
    provenDateOrder,
    unclearDate: unclearDate
      ? (/\d+[-/]\d+[-/]\d+/.exec(unclearDate)?.[0] ?? unclearDate)
      : null,
    priorityNumbers:
      numbers.length > 0
        ? { smallest: numbers[0], largest: numbers[numbers.length - 1] }
        : null,
  };
}
