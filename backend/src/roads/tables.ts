import type { ApproachTable, Matrix, Table } from '../generated';
import { cellOf, emptyTable, FULLY_URBAN, type RoadTable } from './roadEngine';
import { factorFor, type TrafficFactors } from './traffic/typicalTraffic';

function base64({ buffer, byteOffset, byteLength }: ArrayBufferView): string {
  return Buffer.from(buffer, byteOffset, byteLength).toString('base64');
}

export function encodeTable(table: RoadTable): ApproachTable {
  return {
    seconds: base64(table.seconds),
    metres: base64(table.metres),
    urban: base64(table.urban),
  };
}

/** Of the four cells between two points. */
export function quickestCell(
  { seconds }: RoadTable,
  source: number,
  target: number,
  targets: number
): number {
  let best = cellOf(source, target, targets);
  for (let pair = 1; pair < 4; pair++) {
    const cell = cellOf(source, target, targets, pair >> 1, pair & 1);
    if (seconds[cell] < seconds[best]) best = cell;
  }
  return best;
}

/** Puts a table's rows and columns at the given positions of a larger one. */
export function spreadTable(
  part: RoadTable,
  [rows, columns]: number[][],
  [sources, targets]: number[]
): RoadTable {
  if (rows.length === sources && columns.length === targets) return part;
  const table = emptyTable(sources, targets);
  rows.forEach((source, row) =>
    columns.forEach((target, column) => {
      for (let pair = 0; pair < 4; pair++) {
        const from = cellOf(row, column, columns.length, pair >> 1, pair & 1);
        const to = cellOf(source, target, targets, pair >> 1, pair & 1);
        table.seconds[to] = part.seconds[from];
        table.metres[to] = part.metres[from];
        table.urban[to] = part.urban[from];
      }
    })
  );
  return table;
}

/** Each pair by its quickest approaches, in typical traffic. */
export function plainTables(
  table: RoadTable,
  [sources, targets]: number[],
  factors: TrafficFactors
): Pick<Matrix, 'minutes' | 'km'> {
  const cells = Array.from({ length: sources }, (_, source) =>
    Array.from({ length: targets }, (_, target) =>
      quickestCell(table, source, target, targets)
    )
  );
  function tabulate(valueOf: (cell: number) => number): Table {
    return cells.map((row) =>
      row.map((cell) => (table.seconds[cell] < Infinity ? valueOf(cell) : null))
    );
  }
  return {
    minutes: tabulate(
      (cell) =>
        (table.seconds[cell] / 60) *
        factorFor(factors, table.urban[cell] / FULLY_URBAN)
    ),
    km: tabulate((cell) => table.metres[cell] / 1000),
  };
}

export function hasUnjoinedPair(
  table: RoadTable,
  [sources, targets]: number[]
): boolean {
  for (let source = 0; source < sources; source++)
    for (let target = 0; target < targets; target++)
      if (
        table.seconds[quickestCell(table, source, target, targets)] === Infinity
      )
        return true;
  return false;
}

/** From 0 to 1, over the cells that are driven. */
export function meanUrbanShare({ seconds, urban }: RoadTable): number {
  let [sum, count] = [0, 0];
  for (let cell = 0; cell < seconds.length; cell++) {
    if (seconds[cell] === 0 || seconds[cell] === Infinity) continue;
    sum += urban[cell];
    count++;
  }
  return count && sum / count / FULLY_URBAN;
}
