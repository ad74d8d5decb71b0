const MAX_RANGES = 8;

/** `Row 7`, or `Rows 3, 7–9`. The rows are in order. */
export function namedRows(rows: number[]): string {
  const ranges: [number, number][] = [];
  for (const row of rows) {
    const last = ranges[ranges.length - 1];
    if (last?.[1] === row - 1) last[1] = row;
    else ranges.push([row, row]);
  }
  const shown = ranges
    .slice(0, MAX_RANGES)
    .map(([from, to]) => (from === to ? from : `${from}–${to}`));
  const more =
    ranges.length > MAX_RANGES
      ? ` and others up to ${rows[rows.length - 1]}`
      : '';
  return `${rows.length === 1 ? 'Row' : 'Rows'} ${shown.join(', ')}${more}`;
}
