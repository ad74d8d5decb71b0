import {
  BUILT_IN_VEHICLES,
  departureOf,
  stateOf,
} from '@route-optimizer/core/model';
import { advance } from '@route-optimizer/core/running';
import {
  draftPlan,
  north,
  optimized,
} from '@route-optimizer/core/planningFixtures';
import { moveTo } from '@test/location';
import { renderInApp } from '@test/render';
import { databases } from '@test/sqlite';
import {
  act,
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { readDraft, readProofs, saveDraft } from '@/entities/proof';
import { loadPlan, savePlans } from '@/entities/route';
import { readRouteJson, userDatabase } from '@/shared/storage';
import { ProofCapturePage } from './ProofCapturePage';

jest.mock('expo-camera', () => ({ useCameraPermissions: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: jest.requireActual('react-native').Image,
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
  }
  return {
    Directory: Entry,
    File: Entry,
    Paths: { document: 'file:///first' },
  };
});
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-location', () => jest.requireActual('@test/location'));

configure({ asyncUtilTimeout: 20_000 });

let routeId;
let stopId;

function setCamera(status) {
  useCameraPermissions.mockReturnValue([{ status }, jest.fn(), jest.fn()]);
}

async function openProof() {
  const view = renderInApp(
    <ProofCapturePage routeId={routeId} stopId={stopId} />
  );
  await screen.findByTestId('proof-save');
  return view;
}

const type = (comment) =>
  act(async () =>
    fireEvent.changeText(screen.getByTestId('proof-comment'), comment)
  );
const save = () =>
  act(async () => fireEvent.press(screen.getByTestId('proof-save')));

async function storedStatuses() {
  const { visits } = await loadPlan(routeId);
  const record = await userDatabase.read((connection) =>
    readRouteJson(connection, routeId, 'record')
  );
  return visits.map(({ id }) => stateOf({ record }, id).status);
}

async function startRoute(visits) {
  const { plan, table } = await optimized(draftPlan({ visits }));
  const active = advance(
    plan,
    { kind: 'start' },
    { vehicle: BUILT_IN_VEHICLES.car, table, now: departureOf(plan) }
  );
  await savePlans(({ put }) => put(active));
  routeId = active.route.id;
  stopId = active.visits[0].id;
}

beforeEach(async () => {
  setCamera('granted');
  await startRoute([{}, {}]);
});

test('Fail begins with the parcels that the proof was to cover', async () => {
  const door = { ...north(5), address: '5 Mill Lane' };
  await startRoute([door, door]);
  await openProof();
  fireEvent.press(screen.getByTestId('proof-parcel-1'));
  await act(async () => fireEvent.press(screen.getByText('Fail')));
  expect(screen.getByTestId('fail-parcel-1')).not.toBeChecked();
  expect(screen.getByTestId('fail-parcel-2')).toBeChecked();
});

test('a refused camera hides photos and links to settings, and a comment still delivers', async () => {
  setCamera('denied');
  const { currentScreen } = await openProof();
  expect(screen.queryByTestId('proof-add-photo')).toBeNull();
  await act(async () => fireEvent.press(screen.getByText('Open settings')));
  expect(openSettings).toHaveBeenCalled();
  await type('In the porch');
  await save();
  await waitFor(() => expect(currentScreen().name).toBe('RouteRun'));
  expect(await readProofs(routeId)).toMatchObject([
    { stopId, comment: 'In the porch', position: null },
  ]);
});

test('a name and a comment of spaces are no proof', async () => {
  await openProof();
  await act(async () =>
    fireEvent.changeText(screen.getByTestId('proof-recipient'), 'Ada')
  );
  await type('   ');
  await save();
  expect(
    screen.getByText('Add a photo, a signature or a comment')
  ).toBeTruthy();
  expect(await storedStatuses()).toEqual(['pending', 'pending']);
});

test('a proof far from the door says so, unless the fix is too rough to tell', async () => {
  const { currentScreen } = await openProof();
  await act(async () => moveTo(north(7.4), 2000));
  expect(screen.queryByTestId('proof-far')).toBeNull();
  await act(async () => moveTo(north(7.4)));
  expect(screen.getByText('You are 2.4 km from the door')).toBeTruthy();
  await type('In the porch');
  await save();
  await waitFor(() => expect(currentScreen().name).toBe('RouteRun'));
  expect(await readProofs(routeId)).toMatchObject([{ position: north(7.4) }]);
});

test('a double tap saves once', async () => {
  const { currentScreen } = await openProof();
  await type('In the porch');
  const button = screen.getByTestId('proof-save');
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitFor(() => expect(currentScreen().name).toBe('RouteRun'));
  expect(screen.queryByTestId('prompt')).toBeNull();
  expect(await readProofs(routeId)).toHaveLength(1);
  expect(await storedStatuses()).toEqual(['delivered', 'pending']);
});

test('a full disk leaves the stop undelivered, and the proof ready for another try', async () => {
  const { currentScreen } = await openProof();
  await type('In the porch');
  // The undo step is the transaction's last write, so the stop and the proof must be rolled back.
  const database = databases.get('routes.db');
  database.exec(`CREATE TRIGGER full_disk BEFORE INSERT ON route_records WHEN NEW.name = 'undo'
    BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`);
  await save();
  database.exec('DROP TRIGGER full_disk');
  expect(await screen.findByText('The stop is not delivered yet')).toBeTruthy();
  expect(screen.getByText(/no space left/)).toBeTruthy();
  expect(await storedStatuses()).toEqual(['pending', 'pending']);
  expect(await readProofs(routeId)).toEqual([]);
  expect((await readDraft(routeId, stopId)).comment).toBe('In the porch');

  await act(async () => fireEvent.press(screen.getByTestId('prompt-confirm')));
  await save();
  await waitFor(() => expect(currentScreen().name).toBe('RouteRun'));
  expect(await storedStatuses()).toEqual(['delivered', 'pending']);
});

test('a photo still shows after the app’s folder has moved', async () => {
  await saveDraft(routeId, stopId, {
    ...(await readDraft(routeId, stopId)),
    photoUris: ['door.jpg'],
  });
  for (const folder of ['file:///first', 'file:///second']) {
    Paths.document = folder;
    const { unmount } = await openProof();
    expect((await screen.findByTestId('proof-photo')).props.source).toEqual({
      uri: `${folder}/photos/${routeId}/door.jpg`,
    });
    unmount();
    // Queries that nothing shows are dropped on the next tick.
    await new Promise((resolve) => setTimeout(resolve));
  }
});
