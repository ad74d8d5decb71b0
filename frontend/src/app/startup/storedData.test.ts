import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expectedOfFormat1 } from '@test/storedData/format1';
import appConfig from '../../../app.config';

jest.mock('expo-file-system', () => jest.requireActual('@test/fileSystem'));
jest.mock('expo-font', () => ({ loadAsync: async () => undefined }));
jest.mock('./launch', () => ({ readLaunch: async () => ({}) }));

const STORED_DATA = path.join(__dirname, '../../../test/storedData');
const RELEASES = readdirSync(STORED_DATA).filter((name) => /^\d/.test(name));
const FORMAT_1 = ['0.1.0', '0.2.0'];
const VERSION_OFFSET = 60;

let folder;
let database;

const jsonIn = (name) =>
  JSON.parse(readFileSync(path.join(folder, name), 'utf8'));
const databaseFile = () => path.join(folder, 'routes.db');

function install(release) {
  folder = mkdtempSync(path.join(tmpdir(), 'stored-data-'));
  cpSync(path.join(STORED_DATA, release), folder, { recursive: true });
}

/** Loads the app's modules anew, as a launch does. */
async function launch() {
  jest.resetModules();
  const { queryClient } = jest.requireActual('@/shared/lib/queryClient');
  queryClient.setDefaultOptions({ queries: { gcTime: Infinity } });
  const { mount } = jest.requireActual('@test/storedData/device');
  database = await mount(folder, jsonIn('asyncStorage.json'));
  return jest.requireActual('./startUp').startUp();
}

afterEach(() => {
  database.close();
  rmSync(folder, { recursive: true });
});

test.each(RELEASES)(
  'the data of release %s opens whole, and its routes carry on',
  async (release) => {
    install(release);
    expect(await launch()).toEqual({ kind: 'ready' });
    const { readContents, roadsOf } = jest.requireActual(
      '@test/storedData/device'
    );
    const written = jsonIn('contents.json');
    expect(await readContents()).toMatchObject(
      FORMAT_1.includes(release) ? expectedOfFormat1(written) : written
    );

    const { reorderPlan } = jest.requireActual(
      '@route-optimizer/core/planning'
    );
    const { deleteRoute } = jest.requireActual('@/entities/route');
    const { recordAction } = jest.requireActual('@/features/advance-run');
    const { Optimized, Active, Completed } = (await readContents()).routes;

    // The last stop is 4.45 km from the start, which takes 8.9 minutes on the stored roads.
    const move = { stopId: Optimized.plan.visits[2].id, toIndex: 0 };
    const now = Optimized.plan.route.updatedAt;
    const {
      visits: [first],
      schedule,
    } = reorderPlan(Optimized.plan, move, {
      ...(await roadsOf(Optimized.plan)),
      now,
    }).plan;
    expect({ ...first, ...schedule.calls[first.id] }).toMatchObject({
      address: '3 Mühlenweg',
      leg: {
        km: expect.closeTo(4.45, 2),
        drive: 534,
        estimated: false,
      },
    });

    const skip = { kind: 'skip', stopId: Active.plan.visits[1].id };
    await recordAction(Active.plan, skip);
    expect(Completed.photos).toHaveLength(1);
    await deleteRoute(Completed.plan.route.id);

    const { routes } = await readContents();
    expect(routes.Active.rows.map(({ status }) => status)).toEqual([
      'delivered',
      'skipped',
      'pending',
    ]);
    expect(Object.keys(routes).sort()).toEqual([
      'Active',
      'Draft',
      'Optimized',
    ]);
    expect(readdirSync(path.join(folder, 'photos'))).toEqual([]);
  }
);

test.each([
  [
    'newer',
    (bytes) => bytes.writeUInt32BE(999, VERSION_OFFSET),
    /saved by a newer release/,
  ],
  ['damaged', (bytes) => bytes.fill(0x55, 0, 100), /could not be read/],
])(
  'a %s database stops the launch, and nothing is changed',
  async (_, alter, cause) => {
    install(appConfig.version);
    const bytes = readFileSync(databaseFile());
    alter(bytes);
    writeFileSync(databaseFile(), bytes);
    const files = readdirSync(folder, { recursive: true });

    expect(await launch()).toEqual({
      kind: 'blocked',
      message: expect.stringMatching(cause),
    });
    expect(readFileSync(databaseFile()).equals(bytes)).toBe(true);
    expect(readdirSync(folder, { recursive: true })).toEqual(files);
  }
);
