import {
  noteVehicleChange,
  type Route,
  type VehicleProfile,
} from '@route-optimizer/core/planning';
import { routesQuery, savePlans } from '@/entities/route';
import { loadVehicles, storeVehicle } from '@/entities/vehicle';
import { queryClient } from '@/shared/lib/queryClient';
import { changesRouting } from '../model/vehicleForm';

function awaitsVehicle(route: Route, vehicleId: string): boolean {
  return (
    route.vehicleProfileId === vehicleId &&
    (route.status === 'draft' || route.status === 'optimized')
  );
}

/** Routes planned for the old limits return to draft in the same transaction. */
export async function saveVehicle(
  before: VehicleProfile,
  vehicle: VehicleProfile
): Promise<void> {
  const routes = changesRouting(before, vehicle)
    ? await queryClient.ensureQueryData(routesQuery)
    : [];
  await savePlans(async ({ connection, context, load, put }) => {
    await storeVehicle(connection, vehicle);
    for (const { route } of routes) {
      const plan = awaitsVehicle(route, vehicle.id) && (await load(route.id));
      if (plan) await put(noteVehicleChange(plan, context));
    }
  });
  await loadVehicles();
}
