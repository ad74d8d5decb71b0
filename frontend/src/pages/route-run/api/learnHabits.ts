import {
  completedRoutes,
  type Habits,
  habitsOf,
  ROUTES_REMEMBERED,
  withLearnedPace,
} from '@route-optimizer/core/history';
import { timeOf } from '@route-optimizer/core/time';
import { loadPlan, routesQuery } from '@/entities/route';
import { getVehicle, loadVehicles, storeVehicle } from '@/entities/vehicle';
import { queryClient } from '@/shared/lib/queryClient';
import { userDatabase } from '@/shared/storage';

/** Reads a vehicle's latest routes, and stores the pace that they show. */
export async function learnHabits(vehicleId: string): Promise<Habits> {
  const { resetAt } = getVehicle(vehicleId).pace;
  const all = await queryClient.ensureQueryData(routesQuery);
  const latest = completedRoutes(all, { from: null, to: null, tag: null })
    .filter(
      ({ route, tally: { startedAt } }) =>
        route.vehicleProfileId === vehicleId &&
        (!resetAt || (startedAt && timeOf(startedAt) >= timeOf(resetAt)))
    )
    .slice(0, ROUTES_REMEMBERED);
  const plans = await Promise.all(
    latest.map(({ route }) => loadPlan(route.id))
  );
  const habits = habitsOf(plans.filter((plan) => plan !== null));
  const vehicle = withLearnedPace(getVehicle(vehicleId), habits);
  if (vehicle !== getVehicle(vehicleId)) {
    await userDatabase.write((connection) => storeVehicle(connection, vehicle));
    await loadVehicles();
  }
  return habits;
}
