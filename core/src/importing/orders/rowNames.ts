import type { LeftOutRow } from '../candidate';

const MAX_RANGES = 8;
const SHOWN_REMARKS = 5;
const SHOWN_CHARS = 40;
const REASONS: [LeftOutRow['reason'], string][] = [
  ['header', 'Left out as further headers'],
  ['skipped_order', 'Left out as part of an order without an address'],
  ['unticked', 'Left unticked in the photo'],
];

/** `row 7`, or `rows 3, 7–9`. The rows are in order. */
export function namedRows(rows: number[]): string {
  const ranges: [number, number][] = [];
  for (const row of rows) {
    const last = ranges[ranges.length - 1];
    if (last?.[1] >= row - 1) last[1] = row;
    else ranges.push([row, row]);
  }
  const shown = ranges
    .slice(0, MAX_RANGES)
    .map(([from, to]) => (from === to ? from : `${from}–${to}`));
  const more =
    ranges.length > MAX_RANGES
      ? ` and others up to ${rows[rows.length - 1]}`
      : '';
  return `${rows.length === 1 ? 'row' : 'rows'} ${shown.join(', ')}${more}`;
}

/** Names what was passed over, so that a stop taken for a title does not vanish unseen. */
export function leftOutNotices(leftOut: LeftOutRow[]): string[] {
  const notices = REASONS.flatMap(([wanted, words]) => {
    const rows = leftOut
      .filter(({ reason }) => reason === wanted)
      .map(({ row }) => row);
    return rows.length > 0
      ? `${words}: ${namedRows(rows.sort((a, b) => a - b))}.`
      : [];
  });
  const remarks = leftOut.filter(({ reason }) => reason === 'remark');
  if (remarks.length === 0) return notices;
  const shown = remarks
    .slice(0, SHOWN_REMARKS)
    .map(
      ({ row, text }) =>
        `"${text.length > SHOWN_CHARS ? `${text.slice(0, SHOWN_CHARS)}…` : text}" (row ${row})`
    );
  const more = remarks.length - shown.length;
  return [
    `Left out as a title, total or footer: ${shown.join(', ')}${more > 0 ? ` and ${more} more` : ''}.`,
    ...notices,
  ];
}
