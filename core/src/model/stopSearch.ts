import type { StopDetails } from './stops';

type Searchable = Pick<
  StopDetails,
  'label' | 'address' | 'externalId' | 'tags'
>;

/** Without case, accents or punctuation, so that `a1042` finds `A-1042`. */
function folded(text: string): string {
  return text
    .toUpperCase()
    .normalize('NFKD')
    .replace(/[\p{M}\p{P}]/gu, '');
}

/** All that a search reads of a stop, in one line. */
export function searchTextOf(stop: Searchable): string {
  const { label, address, externalId, tags } = stop;
  return folded([label, address, externalId, ...tags].join(' ')).replace(
    /\s+/g,
    ' '
  );
}

/** A stop matches if its search text has each of these. */
export function searchWordsOf(query: string): string[] {
  return folded(query).split(/\s+/).filter(Boolean);
}

/** Finds stops by name, address, ID or tag. An empty query matches them all. */
export function stopMatcher(query: string): (stop: Searchable) => boolean {
  const words = searchWordsOf(query);
  if (words.length === 0) return () => true;
  return (stop) => {
    const text = searchTextOf(stop);
    return words.every((word) => text.includes(word));
  };
}
