import {
  addStops,
  createPlan,
  defaultStopDetails,
} from '@route-optimizer/core/planning';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderInApp } from '@test/render';
import { editContext, loadPlan, savePlans } from '@/entities/route';
import { StopEditorPage } from './StopEditorPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@/features/geocode-stops/model/useSuggestions', () => ({
  useSuggestions: () => ({ kind: 'idle' }),
}));

const field = (name) => screen.getByTestId(`stop-editor-${name}`);
const type = (input, text) =>
  act(async () => fireEvent.changeText(input, text));

async function open({ count = 1, status = 'draft', edit = false } = {}) {
  const empty = createPlan(
    {
      name: 'Monday',
      date: '2027-03-01',
      departTime: '08:00',
      vehicleProfileId: 'car',
    },
    editContext()
  );
  const stop = { ...defaultStopDetails(), address: '4 Oak St', lat: 1, lon: 2 };
  const { plan } = addStops(empty, Array(count).fill(stop), editContext());
  await savePlans(({ put }) =>
    put({ ...plan, route: { ...plan.route, status } })
  );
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
  const { route, visits } = await stored();
  expect(route.status).toBe('active');
  expect(visits.slice(1)).toMatchObject([
    {
      address: '9 Elm St',
      geocodeStatus: 'pending',
      serviceMin: 5,
      tags: ['Cold', 'gate'],
    },
  ]);
});

test('saving an untouched stop keeps the route optimized', async () => {
  const { stored, reaches } = await open({ status: 'optimized', edit: true });
  fireEvent.press(field('save'));
  await reaches('Tabs');
  expect((await stored()).route.status).toBe('optimized');
});

test('an edit returns the route to draft and keeps the pin', async () => {
  const { stored, reaches } = await open({ status: 'optimized', edit: true });
  await type(field('service'), '12');
  fireEvent.press(field('save'));
  await reaches('Tabs');
  expect(await stored()).toMatchObject({
    route: { status: 'draft' },
    visits: [{ serviceMin: 12, lat: 1, lon: 2 }],
  });
});

test('a new address is saved before its pin is moved', async () => {
  const { stored, reaches } = await open({ edit: true });
  await type(field('address'), '9 Elm St');
  fireEvent.press(field('move-pin'));
  await reaches('PinEditor');
  expect((await stored()).visits).toMatchObject([
    { address: '9 Elm St', lat: null },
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

test('a full route says so before anything is typed', async () => {
  await open({ count: 200 });
  expect(screen.getByText(/at most 200 stops/)).toBeTruthy();
  expect(screen.queryByTestId('stop-editor-save')).toBeNull();
});
