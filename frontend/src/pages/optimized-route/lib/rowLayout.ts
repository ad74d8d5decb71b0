import type { Approach, StopRow } from '../model/itinerary';

/** Rows have known heights, so that the list can jump to any of 200 without drawing those between. */
export interface RowMetrics {
  interlude: number;
  drive: number;
  /** Between two stops at one door. */
  gap: number;
  card: number;
  badges: number;
  actions: number;
}

export function metricsFor(fontScale: number): RowMetrics {
  function height(text: number, padding: number): number {
    return Math.ceil(text * fontScale) + padding;
  }
  return {
    interlude: height(18, 16),
    drive: height(16, 10),
    gap: 6,
    card: height(38, 24),
    badges: height(14, 8),
    actions: Math.max(44, height(18, 12)) + 12,
  };
}

export function approachHeight(
  { interludes, drive }: Approach,
  metrics: RowMetrics
): number {
  return (
    interludes.length * metrics.interlude +
    (drive ? metrics.drive : metrics.gap)
  );
}

export function cardHeight(
  row: Pick<StopRow, 'badges'>,
  metrics: RowMetrics
): number {
  return metrics.card + (row.badges.length > 0 ? metrics.badges : 0);
}

/** Where each row begins, and last where the rows end. */
export function rowOffsets(
  rows: StopRow[],
  selectedId: string | null,
  metrics: RowMetrics
): number[] {
  const offsets = [0];
  rows.forEach((row, index) => {
    const actions = row.id === selectedId ? metrics.actions : 0;
    offsets.push(
      offsets[index] +
        approachHeight(row, metrics) +
        cardHeight(row, metrics) +
        actions
    );
  });
  return offsets;
}
