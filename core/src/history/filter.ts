import Fuse from 'fuse.js';

import type { IsoDate } from '../time';
import { dayDriven } from './analytics';
import type { TalliedRoute } from './tally';

/** Both days are included. Null leaves that part open. */
export interface HistoryFilter {
  from: IsoDate | null;
  to: IsoDate | null;
  tag: string | null;
}

/** The completed routes that pass the filter, latest first. */
export function completedRoutes<Row extends TalliedRoute>(
  routes: readonly Row[],
  { from = null, to = null, tag }: Partial<HistoryFilter> = {}
): Row[] {
  const wanted = tag?.toLowerCase();
  return routes
    .filter(({ route, tally }) => {
      const day = dayDriven({ route, tally });
      return (
        tally.status === 'completed' &&
        (from === null || day >= from) &&
        (to === null || day <= to) &&
        (wanted === undefined ||
          tally.tags.some((own) => own.toLowerCase() === wanted))
      );
    })
    .map((row) => ({
      row,
      at: Date.parse(row.tally.completedAt ?? row.route.updatedAt),
    }))
    .sort((a, b) => b.at - a.at)
    .map(({ row }) => row);
}

/** Every tag once whatever its case, the most used first. */
export function tagsInUse(routes: readonly TalliedRoute[]): string[] {
  const uses = new Map<string, { tag: string; count: number }>();
  for (const tag of routes.flatMap(({ tally }) => tally.tags)) {
    const use = uses.get(tag.toLowerCase()) ?? { tag, count: 0 };
    use.count += 1;
    uses.set(tag.toLowerCase(), use);
  }
  return [...uses.values()]
    .sort((a, b) => b.count - a.count)
    .map(({ tag }) => tag);
}

/** The tags that resemble the query, typing slips included, best first. */
export function findTags(tags: readonly string[], query: string): string[] {
  if (query.trim() === '') return [...tags];
  return new Fuse(tags, { threshold: 0.35, ignoreLocation: true })
    .search(query.trim())
    .map(({ item }) => item);
}
