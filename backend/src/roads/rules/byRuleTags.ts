import { LRUCache } from 'lru-cache';
import type { OsmTags } from '../../common';

/**
 * Reads each combination of the tags that matter once, since a country's millions of roads have
 * few. Equal tags give the same object, which must not be changed.
 */
export function byRuleTags<Rules>(
  keys: RegExp[],
  read: (tags: OsmTags) => Rules
): (tags: OsmTags) => Rules {
  const matters = new RegExp(keys.map(({ source }) => source).join('|'));
  const known = new LRUCache<string, { rules: Rules }>({
    max: 50_000,
    memoMethod: (entries) => ({
      rules: read(Object.fromEntries(JSON.parse(entries))),
    }),
  });
  return (tags) =>
    known.memo(
      JSON.stringify(Object.entries(tags).filter(([key]) => matters.test(key)))
    ).rules;
}
