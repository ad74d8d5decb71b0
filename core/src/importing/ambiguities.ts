import { firstDataRow, type Layout } from './layout';
import { cellLine, type Sheet } from './sheet';
import { dateOrderOf, type DateOrder } from './times';
import { parsePriorityNumber } from './values';

/** What a sheet's values leave open, for the mapping step to ask about. */
export interface Ambiguities {
  /** The order that another date in the sheet proves. */
  provenDateOrder: DateOrder | null;
  /** A date that can be read both ways, when nothing settles it. */
  unclearDate: string | null;
  /** The range of priorities given as numbers. */
  priorityNumbers: { smallest: number; largest: number } | null;
}

export function findAmbiguities(
  { rows }: Sheet,
  { headerRow, columns }: Layout
): Ambiguities {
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
  return {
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
