import {
  finishDeletions,
  markForDeletion,
  mergeRoute,
  type Merged,
} from '@/entities/route';
import { restoreSettings } from '@/entities/settings';
import {
  getVehicle,
  loadVehicles,
  vehicleIntake,
  type VehicleIntake,
} from '@/entities/vehicle';
import type { PickedFile } from '@/shared/lib/pickedFile';
import { queryClient } from '@/shared/lib/queryClient';
import { adoptTile } from '@/shared/map';
import {
  DEVICE_TABLES,
  insertTables,
  routeFiles,
  userDatabase,
  type Connection,
} from '@/shared/storage';
import { describeFailure, isOutOfSpace } from '@/shared/ui/prompts';
import { DamagedFileError } from '../lib/archive';
import {
  belongingsSchema,
  checkRoute,
  deviceSchema,
  ENTRIES,
  rowsSchema,
  tilesSchema,
  type DeviceData,
  type Manifest,
} from './fileFormat';
import { openFile, type OpenFile } from './openFile';
import type { Report } from './progress';

export type Receipt = Pick<Merged, 'routeId' | 'outcome'>;

interface Intake {
  file: OpenFile;
  connection: Connection;
  vehicles: VehicleIntake;
  /** Photos lie outside the transaction, so they are removed by hand if it fails. */
  newPhotos: [routeId: string, name: string][];
}

interface Taken {
  receipts: Receipt[];
  /** Null for a route file. */
  settings: DeviceData['settings'] | null;
}

/** Of the progress. Merging takes the rest. */
const CHECKING_SHARE = 0.2;

async function takeDeviceData({
  file,
  connection,
  vehicles,
}: Intake): Promise<DeviceData['settings']> {
  const device = await file.json(ENTRIES.device, deviceSchema);
  const settings = { ...device.settings };
  for (const vehicle of device.vehicles) {
    const id = await vehicles.restore(vehicle);
    if (vehicle.id === device.settings.defaultVehicleId)
      settings.defaultVehicleId = id;
  }
  await insertTables(connection, DEVICE_TABLES, device.rows);
  return settings;
}

async function takeRoute(
  { file, connection, vehicles, newPhotos }: Intake,
  index: number,
  report: Report
): Promise<Receipt> {
  const tables = await file.json(ENTRIES.rows(index), rowsSchema);
  const { vehicle, photos } = await file.json(
    ENTRIES.belongings(index),
    belongingsSchema
  );
  let merged: Merged;
  try {
    const sent = { id: file.routeIds[index], tables };
    merged = await mergeRoute(connection, sent, () => vehicles.adopt(vehicle));
    if (merged.outcome !== 'kept') checkRoute(merged.plan, tables);
  } catch (error) {
    throw isOutOfSpace(error) ? error : new DamagedFileError();
  }
  const { routeId, outcome } = merged;
  if (outcome === 'kept') return merged;
  const present = new Set(await routeFiles.list(routeId));
  for (const [done, name] of photos.entries()) {
    if (present.has(name)) continue;
    newPhotos.push([routeId, name]);
    const bytes = await file.bytes(ENTRIES.photo(index, name));
    await routeFiles.write(routeId, name, bytes);
    await report(done / photos.length);
  }
  return { routeId, outcome };
}

/** All of the file in one transaction, or none of it. */
async function takeAll(file: OpenFile, report: Report): Promise<Taken> {
  const newPhotos: Intake['newPhotos'] = [];
  const count = file.routeIds.length;
  await userDatabase.write((connection) =>
    markForDeletion(connection, file.routeIds)
  );
  try {
    return await userDatabase.write(async (connection) => {
      const vehicles = await vehicleIntake(connection);
      const intake = { file, connection, vehicles, newPhotos };
      const settings =
        file.kind === 'backup' ? await takeDeviceData(intake) : null;
      const receipts: Receipt[] = [];
      for (let index = 0; index < count; index++) {
        const reportPart: Report = (part) => report((index + part) / count);
        receipts.push(await takeRoute(intake, index, reportPart));
        await reportPart(1);
      }
      return { receipts, settings };
    });
  } catch (error) {
    for (const photo of newPhotos) await routeFiles.remove(...photo);
    await finishDeletions();
    throw error;
  }
}

async function takeTiles(file: OpenFile): Promise<void> {
  const tiles = await file.json(ENTRIES.tiles, tilesSchema);
  for (const [index, tile] of tiles.entries())
    await adoptTile({ ...tile, data: await file.bytes(ENTRIES.tile(index)) });
}

function refuse(error: unknown): never {
  throw new Error(`${describeFailure(error)} Nothing was changed.`);
}

/** Merges a backup or a route file into this device's data, and tells what became of each route. */
export async function receive(
  picked: PickedFile,
  expected: Manifest['kind'],
  report: Report
): Promise<Receipt[]> {
  const file = await openFile(picked, expected, (share) =>
    report(CHECKING_SHARE * share)
  ).catch(refuse);
  const { receipts, settings } = await takeAll(file, (share) =>
    report(CHECKING_SHARE + (1 - CHECKING_SHARE) * share)
  ).catch(refuse);
  await loadVehicles();
  await queryClient.resetQueries({
    predicate: ({ queryKey }) => queryKey[0] !== 'server',
  });
  if (settings) {
    if (!getVehicle(settings.defaultVehicleId ?? ''))
      delete settings.defaultVehicleId;
    await restoreSettings(settings);
  } else {
    // A full tile store costs the offline map, not the route.
    await takeTiles(file).catch(() => undefined);
  }
  return receipts;
}
