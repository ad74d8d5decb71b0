import {
  BUILT_IN_VEHICLES,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import { create } from 'zustand';
import { userDatabase, type Connection } from '@/shared/storage';

type VehiclesById = Record<string, VehicleProfile>;

const useStore = create<VehiclesById>(() => BUILT_IN_VEHICLES);

/** Without the built-in ones that were never edited. */
export async function selectVehicles(
  connection: Connection
): Promise<VehiclesById> {
  const rows = await connection.getAllAsync<{ id: string; body: string }>(
    'SELECT id, body FROM vehicles ORDER BY rowid'
  );
  return Object.fromEntries(rows.map(({ id, body }) => [id, JSON.parse(body)]));
}

/** A stored profile replaces the built-in one with its id. */
export async function loadVehicles(): Promise<void> {
  const stored = await userDatabase.read(selectVehicles);
  useStore.setState({ ...BUILT_IN_VEHICLES, ...stored }, true);
}

/** Call `loadVehicles` once the transaction has committed. */
export async function storeVehicle(
  connection: Connection,
  vehicle: VehicleProfile
): Promise<void> {
  await connection.runAsync(
    'INSERT INTO vehicles VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET body = excluded.body',
    [vehicle.id, JSON.stringify(vehicle)]
  );
}

/** Call `loadVehicles` once the transaction has committed. */
export async function removeVehicle(
  connection: Connection,
  id: string
): Promise<void> {
  await connection.runAsync('DELETE FROM vehicles WHERE id = ?', [id]);
}

export function useVehicles(): VehicleProfile[] {
  return Object.values(useStore());
}

export function useVehicle(id: string): VehicleProfile {
  return useStore((vehicles) => vehicles[id]);
}

export function getVehicle(id: string): VehicleProfile {
  return useStore.getState()[id];
}
