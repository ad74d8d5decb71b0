import type { Warn } from '../candidate';
import { hasPostcode, hasStreet } from '../cells/address';
import { continuesAddress, startsNextHouse } from '../lists/addressLines';
import { cellLine } from '../sheet';

/** A printed report wraps a long address into the rows below, which then hold nothing else. Gives those lines. */
export function wrappedLines(
  rows: string[][],
  index: number,
  column: number
): string[] {
  const lines = [cellLine(rows[index][column])];
  for (let below = index + 1; below < rows.length; below++) {
    const line = cellLine(rows[below][column]);
    const isRest =
      line &&
      !rows[below].some((cell, at) => at !== column && cellLine(cell)) &&
      hasStreet(lines[0]) &&
      !lines.some(hasPostcode) &&
      !startsNextHouse(lines[0], line) &&
      continuesAddress(line);
    if (!isRest) break;
    lines.push(line);
  }
  return lines.slice(1);
}

/** An address with unquoted commas spills over the columns after it. This puts it back in its own. */
export function withinHeader(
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
