import type { Route } from '@route-optimizer/core/model';
import { format } from 'date-fns/format';
import { routesQuery } from '@/entities/route';
import { settingsToBackUp } from '@/entities/settings';
import { getVehicle, selectVehicles } from '@/entities/vehicle';
import { saveFile, shareFile, type OutgoingFile } from '@/shared/outbox';
import { queryClient } from '@/shared/lib/queryClient';
import { nextTurn } from '@/shared/lib/turns';
import type { CarriedTile } from '@/shared/map';
import {
  DATA_FORMAT,
  DEVICE_TABLES,
  dumpTables,
  PLAIN_NAME,
  ROUTE_TABLES,
  routeFiles,
  userDatabase,
} from '@/shared/storage';
import { writeArchive, type AddEntry } from '../lib/archive';
import { sha256 } from '../lib/sha256';
import { APP, ENTRIES, type DeviceData, type Manifest } from './fileFormat';
import type { Report } from './progress';

function archive(
  title: string,
  fill: (add: AddEntry) => Promise<void>
): OutgoingFile {
  return {
    title,
    kind: 'routes',
    write: (append) => writeArchive(append, sha256, fill),
  };
}

async function addRoutes(
  add: AddEntry,
  kind: Manifest['kind'],
  routes: readonly Route[],
  report: Report
): Promise<void> {
  const routeIds = routes.map(({ id }) => id);
  const manifest: Manifest = { app: APP, format: DATA_FORMAT, kind, routeIds };
  await add(ENTRIES.manifest, JSON.stringify(manifest));
  for (const [index, { id, vehicleProfileId }] of routes.entries()) {
    const rows = await userDatabase.read((connection) =>
      dumpTables(connection, ROUTE_TABLES, id)
    );
    await add(ENTRIES.rows(index), rows);
    const vehicle = getVehicle(vehicleProfileId);
    const photos = (await routeFiles.list(id)).filter((name) =>
      PLAIN_NAME.test(name)
    );
    await add(ENTRIES.belongings(index), JSON.stringify({ vehicle, photos }));
    for (const [done, name] of photos.entries()) {
      await add(ENTRIES.photo(index, name), await routeFiles.read(id, name));
      await report((index + done / photos.length) / routes.length);
    }
    await report((index + 1) / routes.length);
  }
}

/** True when the file is known to have been saved. */
export function backUp(report: Report): Promise<boolean> {
  const title = `Backup ${format(new Date(), 'yyyy-MM-dd HH-mm-ss')}`;
  return saveFile(
    archive(title, async (add) => {
      const listed = await queryClient.fetchQuery(routesQuery);
      const routes = listed.map(({ route }) => route);
      await addRoutes(add, 'backup', routes, report);
      const device = await userDatabase.read<DeviceData>(
        async (connection) => ({
          settings: await settingsToBackUp(),
          vehicles: Object.values(await selectVehicles(connection)),
          rows: JSON.parse(await dumpTables(connection, DEVICE_TABLES)),
        })
      );
      await add(ENTRIES.device, JSON.stringify(device));
    })
  );
}

/** One route with its vehicle, roads and proofs, and nothing else of this device. */
export function sendRoute(
  route: Route,
  tiles: readonly CarriedTile[]
): Promise<void> {
  return shareFile(
    archive(route.name, async (add) => {
      await addRoutes(add, 'route', [route], nextTurn);
      const listed = tiles.map(({ z, x, y, region }) => ({ z, x, y, region }));
      await add(ENTRIES.tiles, JSON.stringify(listed));
      for (const [index, { data }] of tiles.entries())
        await add(ENTRIES.tile(index), data);
    })
  );
}
