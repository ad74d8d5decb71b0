import type { TalliedRoute } from '@route-optimizer/core/history';
import type { RouteStatus } from '@route-optimizer/core/model';
import { isUntouched } from './untouchedDrafts';

export interface RouteSection {
  key: string;
  data: TalliedRoute[];
}

const GROUPS: Record<string, RouteStatus[]> = {
  Active: ['active'],
  Draft: ['draft', 'optimized'],
  Completed: ['completed'],
};

function sortKey({ route }: TalliedRoute): string {
  return route.date + route.departTime + route.createdAt;
}

/** The groups that hold a route, each with its latest departure first. */
export function routeSections(routes: TalliedRoute[]): RouteSection[] {
  const listed = routes
    .filter(({ route, tally }) => !isUntouched(route, tally.visits))
    .sort((a, b) =>
      sortKey(a) === sortKey(b)
        ? a.route.name.localeCompare(b.route.name)
        : sortKey(a) < sortKey(b)
          ? 1
          : -1
    );
  return Object.entries(GROUPS)
    .map(([key, statuses]) => ({
      key,
      data: listed.filter(({ tally }) => statuses.includes(tally.status)),
    }))
    .filter(({ data }) => data.length > 0);
}
