import { statusOf } from '@route-optimizer/core/model';
import { draftPlan } from '@route-optimizer/core/planningFixtures';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { storeAs } from '@test/plans';
import { renderInApp } from '@test/render';
import { loadPlan } from '@/entities/route';
import { StopEditorPage } from './StopEditorPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@/features/geocode-stops/model/useSuggestions', () => ({
  useSuggestions: () => ({ kind: 'idle' }),
}));

const field = (name) => screen.getByTestId(`stop-editor-${name}`);
const type = (input, text) =>
  act(async () => fireEvent.changeText(input, text));

async function open({
  count = 1,
  status = 'draft',
  edit = false,
  delivered = 0,
  stop = {},
} = {}) {
  const visits = Array(count).fill({ address: '4 Oak St', lat: 52.6, ...stop });
  const plan = await storeAs(status, draftPlan({ visits }), delivered);
  const routeId = plan.route.id;
  const stopId = edit ? plan.visits[0].id : undefined;
  const app = renderInApp(<StopEditorPage routeId={routeId} stopId={stopId} />);
  await screen.findByTestId(/^stop-editor-(save|refusal)$/);
  return {
    stored: () => loadPlan(routeId),
    reaches: (name) =>
      waitFor(() => expect(app.currentScreen().name).toBe(name)),
  };
}

test('a double tap on the road adds one stop, and the route stays active', async () => {
  const { stored, reaches } = await open({ status: 'active' });
  await type(field('address'), ' 9 Elm St ');
  await type(field('tag'), 'Cold, cold, gate');
  fireEvent.press(field('save'));
  fireEvent.press(field('save'));
  await reaches('Tabs');
  const plan = await stored();
  expect(statusOf(plan)).toBe('active');
  expect(plan.visits.slice(1)).toMatchObject([
    {
      address: '9 Elm St',
      location: { status: 'pending' },
      serviceMin: 5,
      tags: ['Cold', 'gate'],
    },
  ]);
});

test('saving an untouched stop keeps the route optimized', async () => {
  const { stored, reaches } = await open({ status: 'optimized', edit: true });
  fireEvent.press(field('save'));
  await reaches('Tabs');
  expect(statusOf(await stored())).toBe('optimized');
});

test('an edit returns the route to draft and keeps the pin', async () => {
  const { stored, reaches } = await open({ status: 'optimized', edit: true });
  await type(field('service'), '12');
  fireEvent.press(field('save'));
  await reaches('Tabs');
  expect(await stored()).toMatchObject({
    schedule: null,
    visits: [{ serviceMin: 12, location: { point: { lat: 52.6 } } }],
  });
});

test('a new address is saved before its pin is moved', async () => {
  const { stored, reaches } = await open({ edit: true });
  await type(field('address'), '9 Elm St');
  fireEvent.press(field('move-pin'));
  await reaches('PinEditor');
  expect((await stored()).visits).toMatchObject([
    { address: '9 Elm St', location: { status: 'pending' } },
  ]);
});

test('typed text is dropped only after a question', async () => {
  const { stored, reaches } = await open({ edit: true });
  await type(field('note'), 'Ring twice');
  fireEvent.press(screen.getByTestId('back'));
  fireEvent.press(await screen.findByTestId('prompt-confirm'));
  await reaches('Tabs');
  expect((await stored()).visits[0].note).toBe('');
});

test('a delivered stop cannot be opened for editing', async () => {
  await open({ count: 2, status: 'active', delivered: 1, edit: true });
  expect(field('refusal')).toHaveTextContent(/This stop is finished/);
});

test('a new note leaves all that was imported as it was', async () => {
  const stop = {
    hours: {
      kind: 'weekly',
      windows: [
        { start: '08:00', end: '12:00', endsAfterDays: 0, weekdays: [1, 2] },
        { start: '14:00', end: null, endsAfterDays: 0, weekdays: [6] },
      ],
    },
    load: { weightKg: 1.23456, volumeM3: 0, parcels: 2 },
    extras: [{ name: 'Gate', value: '17' }],
  };
  const { stored, reaches } = await open({ edit: true, stop });
  await type(field('note'), 'Ring twice');
  fireEvent.press(field('save'));
  await reaches('Tabs');
  expect((await stored()).visits).toMatchObject([
    { ...stop, note: 'Ring twice' },
  ]);
});

test('loads show on request, and a negative weight and half a pair are named', async () => {
  await open({ edit: true });
  expect(screen.queryByTestId('stop-editor-load-weight')).toBeNull();
  fireEvent.press(field('more'));
  await type(field('load-weight'), '-4');
  await type(field('shipment'), 'S1');
  fireEvent.press(field('save'));
  expect(field('save-faults')).toHaveTextContent('Not saved. Check: weight.');
  expect(screen.getByText(/has no collection yet/)).toBeTruthy();
});

test('a stop in doubt shows its matches, and a pick mends its typo', async () => {
  const match = {
    address: '4 Oaken Street, Wrenford',
    lat: 1,
    lon: 2,
    exact: false,
    readAs: 'Oaken Street',
  };
  const { stored, reaches } = await open({
    edit: true,
    stop: {
      address: '4 Oakne Street Apt 2',
      location: { status: 'ambiguous', suggestions: [match] },
    },
  });
  fireEvent.press(field('match-0'));
  fireEvent.press(field('save'));
  await reaches('Tabs');
  expect((await stored()).visits).toMatchObject([
    {
      address: '4 Oaken Street, Apt 2, Wrenford',
      location: { point: { lat: 1, lon: 2 } },
    },
  ]);
});

test('a full route says so before anything is typed', async () => {
  await open({ count: 200 });
  expect(screen.getByText(/at most 200 stops/)).toBeTruthy();
  expect(screen.queryByTestId('stop-editor-save')).toBeNull();
});
