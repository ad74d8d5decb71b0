import {
  type Plan,
  pointOf,
  type Suggestion,
} from '@route-optimizer/core/model';
import { useQuery } from '@tanstack/react-query';
import { loadPlan, routesQuery } from '@/entities/route';
import { queryClient } from '@/shared/lib/queryClient';

async function lastStartBefore(routeId: string): Promise<Suggestion | null> {
  const routes = await queryClient.ensureQueryData(routesQuery);
  const [last] = routes
    .filter(({ route, tally }) => route.id !== routeId && tally.visits > 0)
    .sort((a, b) => b.route.createdAt.localeCompare(a.route.createdAt));
  const start = last && (await loadPlan(last.route.id))?.start;
  const point = start && pointOf(start);
  return point ? { ...point, address: start.address, exact: true } : null;
}

/** Where the newest other route starts, while this one has no start. Most drivers leave from one depot. */
export function useLastStart({ route, start }: Plan): Suggestion | null {
  const { data } = useQuery({
    queryKey: ['last-start', route.id],
    queryFn: () => lastStartBefore(route.id),
    enabled: start.address === '',
    gcTime: 0,
  });
  return data ?? null;
}
