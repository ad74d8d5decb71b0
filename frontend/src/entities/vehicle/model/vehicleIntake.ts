import {
  BUILT_IN_VEHICLES,
  counterpartOf,
  isSameBuild,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import { randomUUID } from 'expo-crypto';
import type { Connection } from '@/shared/storage';
import { selectVehicles, storeVehicle } from './vehicles';

/** Each call gives the vehicle's id on this device. */
export interface VehicleIntake {
  /** For a route, which needs exactly the vehicle that it was planned for. */
  adopt(vehicle: VehicleProfile): Promise<string>;
  /** For a backup's list, over which this device's edits win. */
  restore(vehicle: VehicleProfile): Promise<string>;
}

/** Takes in a file's vehicles, and changes none that this device relies on. Call `loadVehicles` after the commit. */
export async function vehicleIntake(
  connection: Connection
): Promise<VehicleIntake> {
  const edited = await selectVehicles(connection);
  const own = new Map(Object.entries({ ...BUILT_IN_VEHICLES, ...edited }));
  const used = await connection.getAllAsync<{ id: string }>(
    `SELECT DISTINCT body ->> 'vehicleProfileId' AS id FROM routes`
  );

  async function adopt(
    sent: VehicleProfile,
    replaced?: VehicleProfile
  ): Promise<string> {
    const others = [...own.values()].filter((other) => other !== replaced);
    const vehicle = counterpartOf(sent, others, randomUUID);
    if (own.get(vehicle.id) !== vehicle)
      await storeVehicle(connection, vehicle);
    own.set(vehicle.id, vehicle);
    return vehicle.id;
  }

  async function restore(vehicle: VehicleProfile): Promise<string> {
    if (vehicle.id in edited) return vehicle.id;
    const builtIn = own.get(vehicle.id);
    const isReplaceable =
      builtIn &&
      (isSameBuild(builtIn, vehicle) ||
        !used.some(({ id }) => id === vehicle.id));
    return adopt(vehicle, isReplaceable ? builtIn : undefined);
  }

  return { adopt, restore };
}
