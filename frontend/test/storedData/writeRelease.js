// Writes this release's folder beside this file. It needs Jest's stand-ins for the phone:
// npx jest --selectProjects iOS --roots test --testMatch '**/writeRelease.js'
/* global __dirname, expect, test */
import { encode } from '@mapbox/polyline';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fakePorts } from '@route-optimizer/core/planningFixtures';
import { greatCircleKm } from '@route-optimizer/core/geo';
import {
  addStops,
  between,
  BUILT_IN_VEHICLES,
  createPlan,
  DEFAULT_WORKDAY,
  defaultStopDetails,
  locatedAt,
  setEnd,
  setStart,
  statusOf,
} from '@route-optimizer/core/model';
import { routeLegsOf } from '@route-optimizer/core/planning';
import { currentStop, EMPTY_PROOF_ENTRY } from '@route-optimizer/core/running';
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { keepPhoto, saveDraft } from '@/entities/proof';
import { editContext, loadPlan, savePlans } from '@/entities/route';
import { saveSettings } from '@/entities/settings';
import { loadVehicles, storeVehicle } from '@/entities/vehicle';
import { recordAction } from '@/features/advance-run';
import { rememberCorrection } from '@/entities/correction';
import { planningPorts } from '@/features/optimize-route/api/planningPorts';
import { legKey, saveRoadLines } from '@/features/optimize-route/api/roadLines';
import { planRoute } from '@/features/optimize-route/model/planRoute';
import { userDatabase } from '@/shared/storage';
import appConfig from '../../app.config';
import { databases } from '../sqlite';
import { mount, readContents } from './device';

jest.mock('expo-file-system', () => require('../fileSystem'));

const FOLDER = path.join(__dirname, appConfig.version);
const SIGNATURE =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 150"><path d="M 20,90 C 80,10 140,140 280,50" stroke="#222" fill="none"/></svg>';
const VEHICLE = {
  ...BUILT_IN_VEHICLES.van,
  id: 'chilled',
  name: 'Chilled van',
  heightM: 2.9,
  avoidTolls: true,
  hours: DEFAULT_WORKDAY,
};

const at = (address, lat, lon) => ({
  address,
  location: locatedAt({ lat, lon }),
});
const STOPS = [
  {
    ...at('3 Mühlenweg', 52.54, 13.4),
    label: 'Café "Süd"',
    externalId: '007',
    tags: ['cold', 'fragile'],
  },
  {
    ...at('1 Mill Lane', 52.51, 13.4),
    hours: between('08:00', '09:00'),
    phone: '+49 30 555 0100',
    load: { weightKg: 12.5, volumeM3: 0, parcels: 2 },
    extras: [{ name: 'Gate', value: '0042' }],
    priority: 'high',
  },
  { ...at('2 Mill Lane', 52.525, 13.41), note: 'Ring twice\n受付へ 📦' },
];

/** A road is as long as the straight line, at 30 km/h. */
function road(from, to) {
  const km = greatCircleKm(from, to);
  return { km, minutes: km * 2 };
}

async function draft(name, stops) {
  const context = editContext();
  const fields = {
    name,
    date: '2027-03-02',
    departTime: '08:00',
    vehicleProfileId: VEHICLE.id,
  };
  let plan = createPlan(fields, context);
  plan = setStart(plan, at('Depot', 52.5, 13.4), context);
  plan = setEnd(plan, at('Home', 52.55, 13.42), context);
  const visits = stops.map((stop) => ({
    ...defaultStopDetails(5),
    ...stop,
  }));
  plan = addStops(plan, visits, context).plan;
  const routeId = plan.route.id;
  const counts = { rowCount: stops.length, acceptedCount: stops.length };
  const batch = {
    id: context.newId(),
    routeId,
    source: 'csv',
    ...counts,
    createdAt: context.now,
  };
  await savePlans(async ({ put, connection }) => {
    await put(plan);
    await connection.runAsync('INSERT INTO import_batches VALUES (?, ?, ?)', [
      batch.id,
      routeId,
      JSON.stringify(batch),
    ]);
  });
  return routeId;
}

async function optimized(name) {
  const routeId = await draft(name, STOPS);
  await planRoute(
    routeId,
    { kind: 'optimize' },
    new AbortController().signal,
    () => {}
  );
  const plan = await loadPlan(routeId);
  const lines = routeLegsOf(plan).map((leg) => [
    legKey(leg),
    {
      steps: [],
      line: encode(
        [leg.from, leg.to].map(({ lat, lon }) => [lat, lon]),
        6
      ),
    },
  ]);
  await saveRoadLines(routeId, Object.fromEntries(lines));
  return routeId;
}

async function act(routeId, action, entry) {
  const plan = await loadPlan(routeId);
  const stopId = currentStop(plan)?.id;
  if (entry)
    await saveDraft(routeId, stopId, { ...entry, signatureStrokes: null });
  await recordAction(
    plan,
    action.kind === 'start' ? action : { ...action, stopId },
    { lat: 52.51, lon: 13.4 }
  );
}

function takePhoto(routeId) {
  const uri = path.join(FOLDER, 'camera.jpg');
  const icon = path.join(__dirname, '../../assets/icon.png');
  // sharp does not load under the phone's export conditions.
  execFileSync(process.execPath, [
    '-e',
    "require('sharp')(process.argv[1]).resize(64).toFile(process.argv[2])",
    icon,
    uri,
  ]);
  return keepPhoto(routeId, { uri, width: 64 });
}

test(`writes the stored data of release ${appConfig.version}`, async () => {
  // Throws if the folder is there: a released one never changes.
  mkdirSync(FOLDER);
  jest.useFakeTimers({
    now: new Date('2027-03-02T07:00:00Z'),
    advanceTimers: true,
  });
  const { getStatus, getMatrix } = fakePorts({
    road,
    traffic: 'typical',
    hourlyFactors: [1, 1.1],
  });
  Object.assign(planningPorts, { getStatus, getMatrix });
  const database = await mount(FOLDER);

  await saveSettings({
    units: 'mi',
    defaultVehicleId: VEHICLE.id,
    defaultServiceMin: 7,
    navApp: 'waze',
  });
  await userDatabase.write((connection) => storeVehicle(connection, VEHICLE));
  await loadVehicles();
  await rememberCorrection('3 Mühlenweg', { lat: 52.54, lon: 13.4 });

  await draft('Draft', [
    ...STOPS,
    { address: '9 Lost Road', location: { status: 'failed' } },
  ]);
  await optimized('Optimized');

  const active = await optimized('Active');
  await act(active, { kind: 'start' });
  await act(
    active,
    { kind: 'deliver' },
    { ...EMPTY_PROOF_ENTRY, comment: 'In the porch' }
  );
  const unfinished = {
    ...EMPTY_PROOF_ENTRY,
    comment: 'Left with a neigh',
    signatureStrokes: null,
  };
  await saveDraft(active, currentStop(await loadPlan(active)).id, unfinished);

  const completed = await optimized('Completed');
  const photoUris = [await takePhoto(completed)];
  await act(completed, { kind: 'start' });
  await act(
    completed,
    { kind: 'deliver' },
    {
      photoUris,
      signatureSvg: SIGNATURE,
      recipientName: 'Reception',
      comment: '',
    }
  );
  await act(completed, { kind: 'fail', reason: 'Nobody home' });
  await act(completed, { kind: 'skip' });

  const contents = await readContents();
  const asyncStorage = await AsyncStorage.multiGet(
    await AsyncStorage.getAllKeys()
  );
  writeFileSync(path.join(FOLDER, 'contents.json'), JSON.stringify(contents));
  writeFileSync(
    path.join(FOLDER, 'asyncStorage.json'),
    JSON.stringify(asyncStorage)
  );
  database.close();
  databases.clear();
  for (const [name, { plan }] of Object.entries(contents.routes))
    expect(statusOf(plan)).toBe(name.toLowerCase());
});
