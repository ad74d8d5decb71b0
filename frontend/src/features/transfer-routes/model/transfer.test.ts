import {
  BUILT_IN_VEHICLES,
  editRoute,
  statusOf,
} from '@route-optimizer/core/model';
import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { File } from '@test/fileSystem';
import { fileThatLeft, storedState, tablesOf, takePhone } from '@test/phones';
import { databases } from '@test/sqlite';
import { edit, planned, serve } from '@test/workingDay';
import { readProofs } from '@/entities/proof';
import {
  deleteRoute,
  finishDeletions,
  loadPlan,
  loadRoadTable,
  routesQuery,
  savePlans,
} from '@/entities/route';
import { getSettings, saveSettings } from '@/entities/settings';
import { getVehicle, loadVehicles, storeVehicle } from '@/entities/vehicle';
import {
  DATA_FORMAT,
  DEVICE_TABLES,
  ROUTE_TABLES,
  routeFiles,
  userDatabase,
} from '@/shared/storage';
import { entryAt, textOf, writeArchive } from '../lib/archive';
import { sha256 } from '../lib/sha256';
import { receive } from './receive';
import { backUp, sendRoute } from './send';

jest.mock('expo-file-system', () => jest.requireActual('@test/fileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const { readDrawnTiles } = jest.requireActual('@/shared/map/tiles/tileStore');
const { truck, van } = BUILT_IN_VEHICLES;
const SERVER = { serverUrl: 'https://office.example', serverToken: 's3cret' };
const DAMAGED = /damaged or incomplete.*Nothing was changed/;

const quietly = async () => undefined;

const sourceOf = (bytes) => ({
  size: bytes.length,
  read: async (at, length) => new Uint8Array(bytes.subarray(at, at + length)),
});

async function open(bytes, report = quietly) {
  const receipts = await receive(sourceOf(bytes), 'backup', report);
  return receipts.map(({ outcome }) => outcome).sort();
}

async function backup() {
  await backUp(quietly);
  return fileThatLeft().bytes;
}

async function sent(routeId, tiles = []) {
  await sendRoute((await loadPlan(routeId)).route, tiles);
  return fileThatLeft().bytes;
}

/** The same file with other text in its entries and their names, and with right checksums. */
async function rewritten(bytes, change) {
  const parts = [];
  const append = async (part) => void parts.push(part);
  await writeArchive(append, sha256, async (add) => {
    for (let at = 0; ;) {
      const { name, offset, size } = await entryAt(sourceOf(bytes), at);
      if (name === 'SHA256SUMS') return;
      const text = textOf(bytes.subarray(offset, offset + size));
      await add(change(name), change(text));
      at = offset + 512 * Math.ceil(size / 512);
    }
  });
  return Buffer.concat(parts);
}

async function own(vehicle) {
  await userDatabase.write((connection) => storeVehicle(connection, vehicle));
  await loadVehicles();
}

const rename = (routeId, name) =>
  edit(routeId, (plan, context) => editRoute(plan, { name }, context));

/** By name: each route's status, its vehicle, and what its proofs' photos show. */
async function routes() {
  const found = {};
  for (const { route } of await routesQuery.queryFn()) {
    const photos = [];
    for (const { photoUris } of await readProofs(route.id))
      photos.push(textOf(await routeFiles.read(route.id, photoUris[0])));
    const { name, heightM } = getVehicle(route.vehicleProfileId);
    found[route.name] = [
      statusOf(await loadPlan(route.id)),
      heightM ? `${name} ${heightM}` : name,
      ...photos.sort(),
    ];
  }
  return found;
}

const WEEK = {
  Monday: ['completed', 'Car', 'Stop 1', 'Stop 2'],
  Tuesday: ['active', 'Truck 4.2', 'Stop 1'],
  Wednesday: ['optimized', 'Kühler 🧊 2.9'],
};

async function workAWeek() {
  await own({ ...truck, heightM: 4.2 });
  await own({ ...van, id: 'cold', name: 'Kühler 🧊', heightM: 2.9 });
  await saveSettings({ units: 'mi', defaultVehicleId: 'cold', ...SERVER });
  databases
    .get('routes.db')
    .exec(
      `INSERT INTO address_corrections VALUES ('mill', '{"lat":1,"lon":2}')`
    );
  const monday = await planned({ name: 'Monday' });
  await serve(monday, 'Stop 1', { signatureSvg: '<svg/>', comment: '"Hof"\n' });
  await serve(monday, 'Stop 2', { reason: 'Closed' });
  const tuesday = await planned({ name: 'Tuesday', vehicleProfileId: 'truck' });
  await serve(tuesday, 'Stop 1');
  await planned({ name: 'Wednesday', vehicleProfileId: 'cold' });
  return { monday, tuesday };
}

describe('a backup', () => {
  test('leaves no table out', () => {
    // Vehicles travel as profiles, and pending deletions concern only this device's folders.
    const apart = ['vehicles', 'pending_deletions'];
    expect(tablesOf(databases.get('routes.db')).sort()).toEqual(
      [...Object.keys({ ...ROUTE_TABLES, ...DEVICE_TABLES }), ...apart].sort()
    );
  });

  test('gives a new phone everything but the token, however often it is restored', async () => {
    await workAWeek();
    const { rows, photos, settings } = await storedState();
    const file = await backup();
    expect(file.includes(SERVER.serverToken)).toBe(false);
    await takePhone('new');
    expect(await open(file)).toEqual(['added', 'added', 'added']);
    await finishDeletions();
    const restored = await storedState();
    expect(restored).toEqual({
      rows: {
        ...rows,
        proofs: expect.arrayContaining(rows.proofs),
        route_records: expect.arrayContaining(
          rows.route_records.filter(({ name }) => name !== 'road-table')
        ),
      },
      photos,
      settings: { ...settings, serverToken: undefined },
    });
    expect(await open(file)).toEqual(['kept', 'kept', 'kept']);
    expect(await storedState()).toEqual(restored);
  });

  // A released format's sample never changes. WRITE_SAMPLE=1 writes that of the current one.
  const formats = Array.from({ length: DATA_FORMAT - 1 }, (_, at) => at + 2);
  test.each(formats)(
    'of format %i opens, and its drive carries on',
    async (format) => {
      const sample = path.join(
        __dirname,
        `../../../../test/backups/format-${format}.routes`
      );
      if (process.env.WRITE_SAMPLE && format === DATA_FORMAT) {
        await workAWeek();
        writeFileSync(sample, await backup());
      }
      await takePhone('new');
      await open(readFileSync(sample));
      expect(await routes()).toEqual(WEEK);
      expect(getSettings()).toMatchObject({
        units: 'mi',
        defaultVehicleId: 'cold',
      });
      const { id } = (await routesQuery.queryFn())[1].route;
      expect((await loadRoadTable(id)).facts.points).toHaveLength(3);
      expect(statusOf(await serve(id, 'Stop 2'))).toBe('completed');
    }
  );

  test('is a tar file', async () => {
    await workAWeek();
    expect(
      execFileSync('tar', ['-tf', '-'], { input: await backup() }).toString()
    ).toMatch(/^route-optimizer.json\s.*\.jpg\s.*SHA256SUMS\s+$/s);
  });

  test('brings back what was deleted, and keeps all newer work', async () => {
    const { monday, tuesday } = await workAWeek();
    const file = await backup();
    await deleteRoute(monday);
    await serve(tuesday, 'Stop 2');
    await own({ ...truck, heightM: 3.8 });
    await saveSettings({ units: 'km' });
    await planned({ name: 'Thursday' });
    expect(await open(file)).toEqual(['added', 'kept', 'kept']);
    expect(await routes()).toEqual({
      ...WEEK,
      Tuesday: ['completed', 'Truck 3.8', 'Stop 1', 'Stop 2'],
      Thursday: ['optimized', 'Car'],
    });
    expect(getSettings()).toMatchObject({ units: 'km', ...SERVER });
    expect((await storedState()).rows.vehicles).toHaveLength(2);
  });

  test('changes neither a vehicle in use nor the server that the token is for', async () => {
    await workAWeek();
    const file = await backup();
    await takePhone('new');
    await planned({ name: 'Own', vehicleProfileId: 'truck' });
    await saveSettings({ serverToken: 'mine' });
    await open(file);
    expect(await routes()).toMatchObject({
      Own: ['optimized', 'Truck'],
      Tuesday: ['active', 'Truck (2) 4.2', 'Stop 1'],
    });
    expect(getSettings().serverUrl).toBe('');
  });
});

describe('a route file', () => {
  let id;
  let outbound;

  beforeEach(async () => {
    await own({ ...truck, heightM: 4.2 });
    await saveSettings(SERVER);
    await planned({ name: 'Another customer' });
    id = await planned({ name: 'Round', vehicleProfileId: 'truck' });
    const tile = { z: 14, x: 1, y: 2, region: 'r', data: Uint8Array.of(7) };
    outbound = await sent(id, [tile]);
    await takePhone('driver');
  });

  test('carries no other route and no settings', () => {
    expect(outbound.toString()).not.toMatch(/Another|s3cret|office.example/);
  });

  test('is driven with its own vehicle, and comes back with its proofs', async () => {
    await own({ ...truck, heightM: 3.2 });
    expect(await loadRoadTable(id)).toBeNull();
    expect(await open(outbound)).toEqual(['added']);
    expect(await routes()).toEqual({ Round: ['optimized', 'Truck (2) 4.2'] });
    expect(getVehicle('truck').heightM).toBe(3.2);
    expect((await loadRoadTable(id)).facts.vehicle.heightM).toBe(4.2);
    const tiles = await readDrawnTiles([1, 2].map((y) => ({ z: 14, x: 1, y })));
    expect(tiles.map(({ y, data }) => [y, ...data])).toEqual([[2, 7]]);
    await serve(id, 'Stop 1');
    const atNoon = await sent(id);
    await serve(id, 'Stop 2');
    const atNight = await sent(id);
    expect(await open(outbound)).toEqual(['kept']);

    await takePhone('office');
    expect(await open(atNoon)).toEqual(['updated']);
    expect(await open(atNight)).toEqual(['updated']);
    expect(await open(atNoon)).toEqual(['kept']);
    expect((await routes()).Round).toEqual([
      'completed',
      'Truck 4.2',
      'Stop 1',
      'Stop 2',
    ]);
    expect((await storedState()).rows.vehicles).toHaveLength(1);
  });

  test('replaces an earlier one that the driver has not touched', async () => {
    await open(outbound);
    await takePhone('office');
    await rename(id, 'Revised');
    const revised = await sent(id);
    await takePhone('driver');
    expect(await open(revised)).toEqual(['updated']);
    expect(await open(outbound)).toEqual(['kept']);
    expect(await routes()).toEqual({ Revised: ['optimized', 'Truck (2) 4.2'] });
  });

  test.each([
    ['edited', () => rename(id, 'Revised')],
    ['driven', () => serve(id, 'Stop 2')],
  ])('stands beside a copy that was %s meanwhile', async (_, change) => {
    await open(outbound);
    await serve(id, 'Stop 1');
    const returned = await sent(id);
    await takePhone('office');
    await change();
    const before = await routes();
    expect(await open(returned)).toEqual(['forked']);
    expect(await open(returned)).toEqual(['kept']);
    expect(await routes()).toEqual({
      ...before,
      'Round (2)': ['active', 'Truck 4.2', 'Stop 1'],
    });
  });

  test('takes no stop from the route that it has since moved to', async () => {
    await takePhone('office');
    const { visits } = await loadPlan(id);
    await deleteRoute(id);
    const heir = await loadPlan(await planned({ name: 'Heir' }));
    const moved = visits.map((stop) => ({ ...stop, routeId: heir.route.id }));
    await savePlans(({ put }) =>
      put({ ...heir, visits: moved, schedule: null })
    );
    await open(outbound);
    expect((await loadPlan(heir.route.id)).visits).toEqual(moved);
    const back = await loadPlan(id);
    expect(Object.keys(back.schedule.calls)).toEqual(
      back.visits.map((stop) => stop.id)
    );
  });

  test('loses no proof, in whatever order three phones drive and exchange it', async () => {
    let run = 0;
    const step = fc.tuple(
      fc.nat(2),
      fc.constantFrom('serve', 'send', 'open'),
      fc.nat()
    );
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 14 }), async (steps) => {
        const files = [{ bytes: outbound, photos: [] }];
        const photosOf = async (routeIds) =>
          (await Promise.all(routeIds.map(readProofs)))
            .flat()
            .map(({ photoUris }) => photoUris[0]);
        const held = async () =>
          (await routesQuery.queryFn()).map(({ route }) => route.id);
        run++;
        for (const [phone, deed, choice] of steps) {
          await takePhone(`${run}-${phone}`);
          await open(outbound);
          if (deed === 'send')
            files.push({ bytes: await sent(id), photos: await photosOf([id]) });
          const count = (await photosOf([id])).length;
          if (deed === 'serve' && count < 2)
            await serve(id, `Stop ${count + 1}`);
          if (deed !== 'open') continue;
          const { bytes, photos } = files[choice % files.length];
          const owed = [...photos, ...(await photosOf(await held()))];
          await open(bytes);
          expect(await photosOf(await held())).toEqual(
            expect.arrayContaining(owed)
          );
          expect(await open(bytes)).toEqual(['kept']);
        }
      }),
      { numRuns: 10 }
    );
  });
});

describe('nothing changes', () => {
  let file;
  let ids;
  let before;

  // The phone has one of the file's routes in an earlier state.
  beforeEach(async () => {
    ids = await workAWeek();
    const earlier = await sent(ids.tuesday);
    await serve(ids.tuesday, 'Stop 2');
    file = await backup();
    await takePhone('other');
    await open(earlier);
    before = await storedState();
  });

  afterEach(async () => expect(await storedState()).toEqual(before));

  test.each(['', 'Address\n1 Mill Lane\n', 'PK\x03\x04'.repeat(999)])(
    'for a foreign file (%#)',
    (text) =>
      expect(open(Buffer.from(text))).rejects.toThrow(/not a route file/)
  );

  test('for a backup that is opened as a route', () =>
    expect(receive(sourceOf(file), 'route', quietly)).rejects.toThrow(
      /Restore it in Settings/
    ));

  test('for a file of a newer release', async () => {
    const newer = await rewritten(file, (text) =>
      text.replace(
        /"format":\d+,"kind":"backup"/,
        `"format":${DATA_FORMAT + 1}`
      )
    );
    await expect(open(newer)).rejects.toThrow(/newer release/);
  });

  test('for a file that is cut short', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 512, max: file.lastIndexOf('\n') }),
        (length) =>
          expect(open(file.subarray(0, length))).rejects.toThrow(DAMAGED)
      ),
      { numRuns: 30 }
    ));

  test.each(['Stop 2\0', 'Wednesday', 'mill'])(
    'for a wrong bit in %j',
    (text) => {
      file[file.lastIndexOf(text)] ^= 1;
      return expect(open(file)).rejects.toThrow(DAMAGED);
    }
  );

  test.each([
    ['a path for a photo', () => [/[\w-]+\.jpg/g, '../../routes.jpg']],
    ['a path for a route', () => [ids.monday, '..']],
    ['a path in a proof', () => ['photoUris\\":[\\"', '$&../']],
    ['a link in a signature', () => ['<svg/>', '<image href=x/>']],
    [
      'a row of another route',
      () => [
        `"route_id":"${ids.monday}","name"`,
        `"route_id":"${ids.tuesday}","name"`,
      ],
    ],
    ['a stop without tags', () => ['\\"tags\\":[],', '']],
    ['a correction without a place', () => ['lat\\":1,', 'x\\":1,']],
    ['an impossible vehicle', () => ['"heightM":2.9', '"heightM":-1']],
  ])('for a well-formed file with %s', async (_, swap) => {
    const altered = await rewritten(file, (text) => text.replaceAll(...swap()));
    await expect(open(altered)).rejects.toThrow(DAMAGED);
  });

  test.each([0.1, 0.4, 0.7, 0.99])('when it is interrupted at %d', (end) =>
    expect(
      open(file, async (share) => {
        if (share > end) throw new Error('Cancelled.');
      })
    ).rejects.toThrow('Cancelled.')
  );

  test('when the disk fills up', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('write failed: ENOSPC (No space left on device)');
    });
    await expect(open(file)).rejects.toThrow(/no space left/);
  });
});
