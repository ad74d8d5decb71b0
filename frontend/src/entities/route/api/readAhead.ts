import { queryClient } from '@/shared/lib/queryClient';
import { whenCalm } from '@/shared/lib/turns';
import { planQuery, routesQuery } from './planStore';

const ROUTES_AHEAD = 3;

/** Reads the unfinished routes that were last worked on, so that they open without a wait. */
export async function readPlansAhead(): Promise<void> {
  // The Routes list meets the same fault, and reports it.
  const routes = await queryClient.ensureQueryData(routesQuery).catch(() => []);
  const likeliest = routes
    .filter(({ tally }) => tally.status !== 'completed')
    .map(({ route }) => route)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
    .slice(0, ROUTES_AHEAD);
  for (const { id } of likeliest) {
    await whenCalm();
    await queryClient.prefetchQuery(planQuery(id));
  }
}
