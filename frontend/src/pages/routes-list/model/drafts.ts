import {
  createPlan,
  type Route,
  type RouteFields,
} from '@route-optimizer/core/planning';
import { format } from 'date-fns/format';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import {
  deleteRoute,
  loadPlan,
  routesQuery,
  savePlans,
} from '@/entities/route';
import { getSettings } from '@/entities/settings';
import { defaultRouteName } from '@/shared/lib/defaultRouteName';
import { queryClient } from '@/shared/lib/queryClient';

/** A new route leaves at the next quarter of an hour. */
function draftFields(
  now: Date
): Pick<RouteFields, 'name' | 'date' | 'departTime'> {
  const departure = roundToNearestMinutes(now, {
    nearestTo: 15,
    roundingMethod: 'ceil',
  });
  const date = format(departure, 'yyyy-MM-dd');
  return {
    name: defaultRouteName(date),
    date,
    departTime: format(departure, 'HH:mm'),
  };
}

/** Drafts that are as they were made. Listing them would leave one behind for every look at the editor. */
export function isUntouched(route: Route, visits: number): boolean {
  return visits === 0 && route.updatedAt === route.createdAt;
}

/** Gives the new route's id. */
export function createDraft(): Promise<string> {
  return savePlans(async ({ context, put }) => {
    const plan = createPlan(
      {
        ...draftFields(new Date(context.now)),
        vehicleProfileId: getSettings().defaultVehicleId,
      },
      context
    );
    await put(plan);
    return plan.route.id;
  });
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
