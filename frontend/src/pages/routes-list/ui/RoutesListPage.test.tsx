import { draftPlan, testContext } from '@route-optimizer/core/planningFixtures';
import { storeAs } from '@test/plans';
import { renderInApp } from '@test/render';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { loadPlan } from '@/entities/route';
import { RoutesListPage } from './RoutesListPage';

jest.mock('@/shared/api/useServerStatus', () => ({
  useServerStatus: () => ({ data: { region: { demo: true } } }),
}));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => ({
  __esModule: true,
  default: ({ children }) => children,
}));

/** The route is named after its status, and its id is `<status>-1`. */
function store(status, visits = [{}, {}], date = '2027-03-02') {
  const plan = draftPlan({ name: status, date, visits }, testContext(status));
  return storeAs(status, plan);
}

test('groups routes, with an optimized one among the drafts', async () => {
  await store('completed');
  await store('draft', [{}], '2027-03-01');
  await store('optimized');
  await store('active');
  renderInApp(<RoutesListPage />);

  await screen.findByText('Mon 1 Mar · 1 stop');
  expect(
    screen
      .getAllByText(/^(active|draft|optimized|completed)$/i)
      .map(({ props }) => props.children)
      .join(' ')
  ).toBe('Active active Draft optimized Optimized draft Completed completed');
  expect(screen.getAllByText('Tue 2 Mar · 2 stops · 10.0 km')).toHaveLength(2);
  expect(screen.getByText('You are in the demo town')).toBeTruthy();
});

test.each([
  ['draft', 'RouteEditor'],
  ['optimized', 'OptimizedRoute'],
  ['active', 'RouteRun'],
  ['completed', 'RouteDetail'],
])('opens a route that is %s in %s', async (status, name) => {
  await store(status);
  const { currentScreen } = renderInApp(<RoutesListPage />);
  fireEvent.press(await screen.findByText(status));
  expect(currentScreen()).toMatchObject({
    name,
    params: { routeId: `${status}-1` },
  });
});

test('discards an untouched draft', async () => {
  await store('draft', []);
  renderInApp(<RoutesListPage />);
  await screen.findByText('Create your first route');
  await waitFor(async () => expect(await loadPlan('draft-1')).toBeNull());
});

test('lets a screen reader delete a route, after a question', async () => {
  await store('draft');
  renderInApp(<RoutesListPage />);
  fireEvent(
    await screen.findByTestId('routes-list-route-draft-1'),
    'accessibilityAction'
  );
  const agree = await screen.findByTestId('prompt-confirm');
  expect(await loadPlan('draft-1')).not.toBeNull();
  fireEvent.press(agree);
  await screen.findByText('Create your first route');
  expect(await loadPlan('draft-1')).toBeNull();
});
