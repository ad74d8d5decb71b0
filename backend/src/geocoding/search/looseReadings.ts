import type { NameRow } from '../indexFormat';
import { findNameLoosely } from '../text/nameMatch';
import { nameOf } from '../text/names';
import { hasRole } from '../text/tokens';
import type { SearchContext } from './candidates';
import { distinct } from './gazetteer';
import { type Reading, readingsOf } from './readings';

const MOST_LOOSE_WORDS = 4;
const MOST_LOOSE_READINGS = 40;

function loosePrefixes({ query }: SearchContext, areas: Reading[]): string[] {
  const { tokens, open } = query;
  const isTown = (at: number): boolean =>
    at > 1 &&
    areas.some(
      ({ start, end, unfinished }) => !unfinished && at >= start && at < end
    );
  const prefixes = tokens.flatMap((token, at) => {
    const isLast = at === tokens.length - 1;
    if (token.kind === 'number' || isTown(at)) return [];
    // What is typed so far, read as one word, narrows a common beginning: "rue de la r".
    const run = token.runs[tokens.length - 1 - at];
    const isTelling =
      (token.key.length > 2 &&
        !hasRole(token, 'leadingType', 'trailingType')) ||
      (open && isLast);
    return [
      ...(open && run && !isLast ? [run.key] : []),
      ...(isTelling ? [token.key] : []),
      ...(token.kind === 'glyph' && token.runs[1] ? [token.runs[1].key] : []),
    ];
  });
  return prefixes.slice(0, MOST_LOOSE_WORDS);
}

/** Names that the query has begun or holds only part of, beyond those that it holds `whole`. */
export function looseReadings(
  context: SearchContext,
  rows: NameRow[],
  whole: Reading[]
): Reading[] {
  const { index, query, near } = context;
  const areas = whole.filter(({ row }) => row.kind === 'area');
  const read = new Set(whole.map(({ row }) => row.id));
  const unread = distinct([
    ...index.namesStarting(loosePrefixes(context, areas), near),
    ...rows,
  ]).filter(({ id }) => !read.has(id));
  const begun = query.open ? readingsOf(query, unread) : [];
  for (const { row } of begun) read.add(row.id);
  const partly = unread
    .filter(({ id, kind }) => kind !== 'area' && !read.has(id))
    .flatMap((row) => {
      const name = nameOf(row.kind, row.text);
      const match = findNameLoosely(query, name);
      return match ? [{ ...match, row, name }] : [];
    })
    .sort((a, b) => b.end - b.start - (a.end - a.start) || a.cost - b.cost);
  return [...begun, ...partly.slice(0, MOST_LOOSE_READINGS)];
}
