import type { TalliedRoute } from '@route-optimizer/core/history';
import {
  noteVehicleChange,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import { routesQuery, savePlans } from '@/entities/route';
import { loadVehicles, storeVehicle } from '@/entities/vehicle';
import { queryClient } from '@/shared/lib/queryClient';
import { changesRouting } from '../model/vehicleForm';

function awaitsVehicle(
  { route, tally }: TalliedRoute,
  vehicleId: string
): boolean {
  return route.vehicleProfileId === vehicleId && tally.status !== 'completed';
}

/** Routes planned for the old limits return to draft in the same transaction, and a running one's times become estimates. */
export async function saveVehicle(
  before: VehicleProfile,
  vehicle: VehicleProfile
): Promise<void> {
  const routes = changesRouting(before, vehicle)
    ? await queryClient.ensureQueryData(routesQuery)
    : [];
  await savePlans(async ({ connection, context, load, put }) => {
    await storeVehicle(connection, vehicle);
    for (const listed of routes) {
      const plan =
        awaitsVehicle(listed, vehicle.id) && (await load(listed.route.id));
      if (plan) await put(noteVehicleChange(plan, context));
    }
  });
  await loadVehicles();
}
