import { emptyTable, type RoadTable } from './ports';

export interface Block<Stop> {
  sources: Stop[];
  targets: Stop[];
  row: number;
  column: number;
}

export function chunks<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size)
  );
}

export function blocksOf<Stop>(
  sources: Stop[],
  targets: Stop[],
  rows: number,
  columns: number
): Block<Stop>[] {
  return chunks(sources, rows).flatMap((someSources, down) =>
    chunks(targets, columns).map((someTargets, across) => ({
      sources: someSources,
      targets: someTargets,
      row: down * rows,
      column: across * columns,
    }))
  );
}

export function joinBlocks(
  blocks: Block<unknown>[],
  parts: RoadTable[],
  rows: number,
  columns: number
): RoadTable {
  const table = emptyTable(rows, columns);
  blocks.forEach(({ sources, targets, row, column }, index) => {
    const { seconds, metres } = parts[index];
    for (let line = 0; line < sources.length; line++) {
      const from = line * targets.length;
      const at = (row + line) * columns + column;
      table.seconds.set(seconds.subarray(from, from + targets.length), at);
      table.metres.set(metres.subarray(from, from + targets.length), at);
    }
  });
  return table;
}
