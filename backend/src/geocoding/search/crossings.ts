import { crossingKey } from '../indexFormat';
import { hasRole, type Token } from '../text/tokens';
import type { Candidate, SearchContext } from './candidates';
import type { Reading } from './readings';

/** These leave no token. */
const CROSSING_SIGN = /[&@+×]/;

function areLinked(
  tokens: Token[],
  first: Reading,
  second: Reading,
  text: string
): boolean {
  if (first.end > second.start) return false;
  const between = tokens.slice(first.end, second.start);
  const { gap } = tokens[second.start];
  return between.length > 0
    ? between.every((token) => hasRole(token, 'crossing'))
    : gap === '/' || (gap !== ',' && CROSSING_SIGN.test(text));
}

/** "Main St & Elm Ave", "NW corner of Main and Elm", "Ringstraße Ecke Kirchweg". */
export function crossingsIn(
  { index, query: { tokens }, matcher }: SearchContext,
  streets: Reading[],
  text: string
): Candidate[] {
  return streets.flatMap((first) =>
    streets
      .filter((second) => areLinked(tokens, first, second, text))
      .flatMap((second) => {
        let { start } = first;
        while (
          hasRole(tokens[start - 1], 'crossing') &&
          tokens[start - 1].key.length > 1
        )
          start -= 1;
        if (start < first.start && hasRole(tokens[start - 1], 'direction'))
          start -= 1;
        const reading = {
          ...first,
          start,
          end: second.end,
          cost: Math.max(first.cost, second.cost),
          unfinished: second.unfinished,
        };
        const [low, high] = [first.row, second.row].sort((a, b) => a.id - b.id);
        return index
          .spots(low, crossingKey(high.id))
          .map((spot): Candidate => ({
            reading: {
              ...reading,
              mistyped: first.mistyped || second.mistyped,
              row: {
                ...first.row,
                text: `${first.row.text} & ${second.row.text}`,
              },
            },
            spot,
            number: null,
            level: 'crossing',
            fit: matcher.fitOf({ ...reading, row: low }, null, spot),
          }));
      })
  );
}
