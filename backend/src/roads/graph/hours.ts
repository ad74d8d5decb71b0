import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Span } from '../shift';
import { HOURS_FIELDS, type Graph } from './format';

function holdsOn(
  midnight: number,
  [weekdays, , , firstDate, lastDate]: Int32Array
): boolean {
  const day = new Date(midnight);
  const year = firstDate > 10_000 ? day.getUTCFullYear() : 0;
  const date = 10_000 * year + 100 * (day.getUTCMonth() + 1) + day.getUTCDate();
  const isInSeason =
    year > 0 || firstDate <= lastDate
      ? date >= firstDate && date <= lastDate
      : date >= firstDate || date <= lastDate;
  return isInSeason && (weekdays & (1 << day.getUTCDay())) !== 0;
}

/** The times when a record of `hours` holds, of those that meet `within`. */
export function spansOf(
  { edges }: Graph,
  number: number,
  within: Span
): Span[] {
  const hours = edges.hours.subarray(HOURS_FIELDS * number);
  const [, firstMinute, lastMinute] = hours;
  // Hours that pass midnight belong to the day on which they begin.
  const overnight = lastMinute <= firstMinute ? millisecondsInDay : 0;
  const dayBefore =
    millisecondsInDay * (Math.floor(within.from / millisecondsInDay) - 1);
  const spans: Span[] = [];
  for (
    let midnight = dayBefore;
    midnight < within.until;
    midnight += millisecondsInDay
  ) {
    const from = midnight + firstMinute * millisecondsInMinute;
    const until = midnight + lastMinute * millisecondsInMinute + overnight;
    if (from < within.until && until > within.from && holdsOn(midnight, hours))
      spans.push({ from, until });
  }
  return spans;
}

/** The numbers of the records in `hours` that hold at any time in the shift. */
export function hoursInForce(graph: Graph, shift: Span): number[] {
  return [...Array(graph.edges.hours.length / HOURS_FIELDS).keys()].filter(
    (number) => spansOf(graph, number, shift).length > 0
  );
}
