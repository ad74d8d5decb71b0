// The app's storage code over a folder that stands for a phone's documents.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { routeTotalsOf, stopsOf } from '@route-optimizer/core/model';
import { routeLegsOf } from '@route-optimizer/core/planning';
import { itineraryOf, METRIC } from '@route-optimizer/core/wording';
import { DatabaseSync } from '@photostructure/sqlite';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readDraft, readProofs } from '@/entities/proof';
import { loadPlan, loadRoadTable, routesQuery } from '@/entities/route';
import { getSettings } from '@/entities/settings';
import { getVehicle } from '@/entities/vehicle';
import { readCorrections } from '@/entities/correction';
import { legKey, loadRoadLines } from '@/features/optimize-route/api/roadLines';
import { readRouteRecord, routeFiles, userDatabase } from '@/shared/storage';
import { Paths } from '../fileSystem';
import { databases } from '../sqlite';

/** Gives the database, for the caller to close. */
export async function mount(folder, asyncStorage = []) {
  const database = new DatabaseSync(path.join(folder, 'routes.db'));
  databases.set('routes.db', database);
  Paths.document = folder;
  for (const [key, value] of asyncStorage)
    await AsyncStorage.setItem(key, value);
  return database;
}

export async function roadsOf({ route }) {
  return {
    vehicle: getVehicle(route.vehicleProfileId),
    table: await loadRoadTable(route.id),
  };
}

async function photoHash(routeId, name) {
  const bytes = readFileSync(await routeFiles.uriOf(routeId, name));
  return createHash('sha256').update(bytes).digest('hex');
}

async function contentsOf({ route, tally }) {
  const plan = await loadPlan(route.id);
  const { vehicle, table } = await roadsOf(plan);
  const lines = await loadRoadLines(route.id);
  const proofs = await readProofs(route.id);
  const drafts = await Promise.all(
    stopsOf(plan).map(({ id }) => readDraft(route.id, id))
  );
  const photos = [...proofs, ...drafts].flatMap(({ photoUris }) => photoUris);
  const undo = await userDatabase.read((connection) =>
    readRouteRecord(connection, route.id, 'undo')
  );
  const batches = await userDatabase.read((connection) =>
    connection.getAllAsync(
      'SELECT body FROM import_batches WHERE route_id = ?',
      [route.id]
    )
  );
  return {
    plan,
    tally,
    vehicle,
    rows: itineraryOf(plan, METRIC).stops.map(
      ({
        id,
        number,
        status,
        call,
        leg,
        isLate,
        arrivedAt,
        completedAt,
        onTime,
        failReason,
      }) => ({
        id,
        number,
        status,
        call,
        leg,
        isLate,
        arrivedAt,
        completedAt,
        onTime,
        failReason,
      })
    ),
    totals: routeTotalsOf(plan),
    table: table && {
      ...table.facts,
      seconds: table.cells.seconds.join(),
      metres: table.cells.metres.join(),
    },
    lines: routeLegsOf(plan).flatMap((leg) => lines[legKey(leg)]?.line ?? []),
    proofs,
    drafts: drafts.filter(({ comment }) => comment),
    photos: await Promise.all(photos.map((name) => photoHash(route.id, name))),
    lastAction: JSON.parse(undo)?.action ?? null,
    batches: batches.map(({ body }) => JSON.parse(body)),
  };
}

/** All that the app can read back, as JSON, with the routes by name. */
export async function readContents() {
  const routes = {};
  for (const listed of await routesQuery.queryFn())
    routes[listed.route.name] = await contentsOf(listed);
  const corrections = Object.fromEntries(await readCorrections());
  return { routes, corrections, settings: getSettings() };
}
