import {
  completedRoutes,
  type TalliedRoute,
} from '@route-optimizer/core/history';
import { searchWordsOf, type Stop } from '@route-optimizer/core/model';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { findCompletedStops } from '@/entities/route';

export interface FoundStop {
  stop: Stop;
  listed: TalliedRoute;
}

export const MOST_FOUND = 50;

/** The latest stops of all completed routes that match. */
export function useStopSearch(
  routes: readonly TalliedRoute[],
  query: string
): UseQueryResult<FoundStop[]> {
  const words = searchWordsOf(query);
  return useQuery({
    queryKey: ['stop-search', words, routes.length],
    queryFn: async ({ signal }) => {
      const latest = completedRoutes(routes, {
        from: null,
        to: null,
        tag: null,
      });
      const byId = new Map(latest.map((listed) => [listed.route.id, listed]));
      const stops = await findCompletedStops(
        [...byId.keys()],
        words,
        MOST_FOUND,
        signal
      );
      return stops.map((stop) => ({ stop, listed: byId.get(stop.routeId)! }));
    },
    enabled: words.length > 0,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
