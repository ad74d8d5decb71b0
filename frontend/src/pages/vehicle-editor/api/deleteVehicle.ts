import type { TalliedRoute } from '@route-optimizer/core/history';
import type { VehicleProfile } from '@route-optimizer/core/model';
import { routesQuery, savePlans } from '@/entities/route';
import { getSettings, saveSettings } from '@/entities/settings';
import { loadVehicles, removeVehicle } from '@/entities/vehicle';
import { queryClient } from '@/shared/lib/queryClient';

export async function routesOf({
  id,
}: VehicleProfile): Promise<TalliedRoute[]> {
  return (await queryClient.ensureQueryData(routesQuery)).filter(
    ({ route }) => route.vehicleProfileId === id
  );
}

/** Whatever still names the vehicle passes to the built-in one of its type, whose id is that type. */
export async function deleteVehicle(vehicle: VehicleProfile): Promise<void> {
  if (getSettings().defaultVehicleId === vehicle.id)
    await saveSettings({ defaultVehicleId: vehicle.type });
  const routes = await routesOf(vehicle);
  await savePlans(async ({ connection, context, load, put }) => {
    await removeVehicle(connection, vehicle.id);
    for (const listed of routes) {
      const plan = await load(listed.route.id);
      if (!plan) continue;
      // A new `updatedAt` ends the offer to undo, whose copy of the route names the vehicle.
      const route = {
        ...plan.route,
        vehicleProfileId: vehicle.type,
        updatedAt: context.now,
      };
      await put({ ...plan, route });
    }
  });
  await loadVehicles();
}
