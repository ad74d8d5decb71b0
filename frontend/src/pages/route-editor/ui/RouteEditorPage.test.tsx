import { markRoadProblems } from '@route-optimizer/core/model';
import { draftPlan } from '@route-optimizer/core/planningFixtures';
import { renderInApp } from '@test/render';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { loadPlan, savePlans } from '@/entities/route';
import { RouteEditorPage } from './RouteEditorPage';

jest.mock('react-native-webview', () => ({}));
jest.mock('@/features/optimize-route/model/useRoadPrefetch');
jest.mock('@/features/geocode-stops/model/useSuggestions', () => ({
  useSuggestions: () => ({ kind: 'idle' }),
}));

async function open(plan) {
  await savePlans(({ put }) => put(plan));
  const view = renderInApp(<RouteEditorPage routeId={plan.route.id} />);
  await screen.findByTestId('route-editor');
  return { ...view, saved: () => loadPlan(plan.route.id) };
}

const field = (name) => screen.getByTestId(`route-editor-${name}`);

test('badges every stop with a problem, and says why Optimize is off', async () => {
  const plan = draftPlan({
    visits: [
      { location: { status: 'ambiguous', suggestions: [] } },
      { location: { status: 'failed' } },
      {},
      {},
    ],
  });
  await open(
    markRoadProblems(plan, [
      { stopId: plan.visits[2].id, problem: { reason: 'toll_only' } },
    ])
  );
  expect(
    screen.getAllByTestId('visit-problem').map(({ props }) => props.children)
  ).toEqual(['Pick a match', 'Not found', 'Toll road only']);
  expect(field('optimize')).toBeDisabled();
  expect(field('blocker')).toHaveTextContent(/1 address was not found/);
  expect(screen.getByTestId('visit-highlighted')).toHaveTextContent(/Stop 2/);
});

test('saves what is typed when it closes, except a time that does not exist', async () => {
  const { saved, unmount } = await open(draftPlan());
  fireEvent.changeText(field('name'), ' Harbour ');
  fireEvent.changeText(field('depart'), '2599');
  fireEvent.changeText(field('end'), '5 Garage Street');
  unmount();
  expect(await saved()).toMatchObject({
    route: { name: 'Harbour', departTime: '08:00' },
    end: { address: '5 Garage Street' },
  });
});

test.each([
  ['Tuesday route', 'Friday route'],
  ['Harbour', 'Harbour'],
])('moved to a Friday, %s is called %s', async (name, renamed) => {
  const { saved } = await open(draftPlan({ name }));
  fireEvent(
    screen.UNSAFE_getByProps({ label: 'Date' }),
    'change',
    '2027-03-05'
  );
  await waitFor(() => screen.UNSAFE_getByProps({ value: '2027-03-05' }));
  expect((await saved()).route.name).toBe(renamed);
});

test('keeps the end address while the route returns to its start', async () => {
  const { saved } = await open(draftPlan());
  fireEvent.changeText(field('end'), '5 Garage Street');
  fireEvent.press(field('return'));
  await waitFor(async () =>
    expect((await saved()).route.returnToStart).toBe(true)
  );
  fireEvent.press(field('return'));
  await waitFor(async () =>
    expect(await saved()).toMatchObject({
      route: { returnToStart: false },
      end: { address: '5 Garage Street' },
    })
  );
});

test('lets a screen reader move a stop', async () => {
  await open(draftPlan({ visits: [{}, {}, {}] }));
  fireEvent(screen.getByText('Stop 3'), 'accessibilityAction', {
    nativeEvent: { actionName: 'up' },
  });
  await waitFor(() =>
    expect(
      screen.getAllByTestId('visit-name').map(({ props }) => props.children)
    ).toEqual(['Stop 1', 'Stop 3', 'Stop 2'])
  );
});

test('moves a stop to a typed position', async () => {
  const { saved } = await open(draftPlan({ visits: [{}, {}, {}] }));
  fireEvent.press(screen.getByLabelText('Move stop 3 to another position'));
  fireEvent.changeText(screen.getByTestId('move-position'), '1');
  fireEvent.press(screen.getByTestId('move-confirm'));
  await waitFor(async () =>
    expect((await saved()).visits.map(({ address }) => address)).toEqual([
      'Stop 3',
      'Stop 1',
      'Stop 2',
    ])
  );
});

test('deletes the route and returns to the list', async () => {
  const { saved, currentScreen } = await open(draftPlan({ visits: [{}] }));
  fireEvent.press(field('delete'));
  fireEvent.press(await screen.findByTestId('prompt-confirm'));
  await waitFor(async () => expect(await saved()).toBeNull());
  expect(currentScreen().name).toBe('Tabs');
});
