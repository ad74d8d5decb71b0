import { formatCount, formatNumber } from '../../model';
import type { Reading } from '../candidate';

const OUTCOMES = {
  stops: 'listed below',
  joined: 'joined to another',
  depot: 'for the depot',
  skipped: 'without an address',
  leftOut: 'left out',
};

type Outcome = keyof typeof OUTCOMES;
type RowTally = Record<Outcome | 'all', number>;

/** What became of each row with content, the header aside. */
export function tallyRows({
  stops,
  start,
  skippedRows,
  leftOut,
}: Reading): RowTally {
  const own = new Set(stops.map(({ row }) => row));
  const joined = (start ? [start, ...stops] : stops)
    .flatMap(({ joinedRows }) => joinedRows)
    .filter((row) => !own.has(row));
  const counts = {
    stops: own.size,
    joined: new Set(joined).size,
    depot: start ? 1 : 0,
    skipped: skippedRows.length,
    leftOut: leftOut.length,
  };
  return { ...counts, all: Object.values(counts).reduce((a, b) => a + b) };
}

export function describeTally(tally: RowTally): string {
  const parts = (Object.keys(OUTCOMES) as Outcome[])
    .filter((outcome) => tally[outcome] > 0)
    .map((outcome) => `${formatNumber(tally[outcome])} ${OUTCOMES[outcome]}`);
  return `Of ${formatCount(tally.all, 'row')}: ${parts.join(', ')}.`;
}
