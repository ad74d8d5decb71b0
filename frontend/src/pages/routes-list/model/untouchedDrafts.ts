import type { Route } from '@route-optimizer/core/model';
import { deleteRoute, loadPlan, routesQuery } from '@/entities/route';
import { queryClient } from '@/shared/lib/queryClient';

/** Drafts that are as they were made. Listing them would leave one behind for every look at the editor. */
export function isUntouched(route: Route, visits: number): boolean {
  return visits === 0 && route.updatedAt === route.createdAt;
}

export async function discardUntouchedDrafts(): Promise<void> {
  for (const { route, tally } of await queryClient.ensureQueryData(
    routesQuery
  )) {
    if (!isUntouched(route, tally.visits)) continue;
    // The editor's last save may still be on its way, and this read waits for it.
    const plan = await loadPlan(route.id);
    if (plan && isUntouched(plan.route, plan.visits.length))
      await deleteRoute(route.id);
  }
}
