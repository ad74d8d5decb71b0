import { between, BUILT_IN_VEHICLES } from '@route-optimizer/core/model';
import { METRIC } from '@route-optimizer/core/wording';
import {
  draftPlan,
  north,
  optimized,
} from '@route-optimizer/core/planningFixtures';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { OptimizedRouteScreen } from './OptimizedRouteScreen';

let mockMap;

jest.mock('@/widgets/route-map', () => ({
  planPins: jest.requireActual('@/widgets/route-map/model/planPins').planPins,
  MapSheet: ({ map, header, children }) => {
    mockMap = map;
    return (
      <>
        {header}
        {children}
      </>
    );
  },
}));

async function show(visits = [north(30), north(10), north(20)]) {
  const { plan } = await optimized(draftPlan({ visits }));
  const calls = {
    onMove: jest.fn(() => true),
    onPressOffer: jest.fn(),
    onPressEditStop: jest.fn(),
    onPressBack: jest.fn(),
  };
  render(
    <OptimizedRouteScreen
      plan={plan}
      vehicle={BUILT_IN_VEHICLES.car}
      formats={METRIC}
      lines={[]}
      lastMove={null}
      {...calls}
    />,
    { wrapper: PaperProvider }
  );
  return { plan, ...calls };
}

function texts(testID) {
  return screen
    .getAllByTestId(testID)
    .map((node) => String(node.props.children));
}

test('shows each ETA in driving order, with the same numbers on the pins', async () => {
  await show();
  expect(texts('stop-name')).toEqual(['Stop 2', 'Stop 3', 'Stop 1']);
  expect(texts('stop-eta')).toEqual(['08:10', '08:20', '08:30']);
  expect(texts('optimized-route-distance')).toEqual(['30.0 km']);
  expect(mockMap.pins.map(({ title }) => title)).toEqual([
    'Start, Depot',
    'Stop 1, Stop 2',
    'Stop 2, Stop 3',
    'Stop 3, Stop 1',
  ]);
});

test('takes the map to a tapped row, and opens the row of a tapped pin', async () => {
  const { plan, onPressEditStop } = await show();
  fireEvent.press(screen.getAllByTestId('stop-open')[0]);
  expect(mockMap).toMatchObject({
    selectedId: plan.visits[0].id,
    focus: [north(10)],
  });
  act(() => mockMap.onPressPin(plan.visits[2].id));
  fireEvent.press(screen.getByTestId('stop-edit'));
  expect(onPressEditStop).toHaveBeenCalledWith(plan.visits[2].id);
});

test('moves a stop to a typed position, and refuses one that does not exist', async () => {
  const { plan, onMove } = await show();
  fireEvent.press(screen.getAllByTestId('stop-open')[2]);
  fireEvent.press(screen.getByTestId('stop-move'));
  fireEvent.changeText(screen.getByTestId('move-position'), '4');
  fireEvent.press(screen.getByTestId('move-confirm'));
  expect(screen.getByText('Enter a whole number from 1 to 3')).toBeTruthy();
  fireEvent.changeText(screen.getByTestId('move-position'), '1');
  fireEvent.press(screen.getByTestId('move-confirm'));
  expect(onMove.mock.calls).toEqual([[plan.visits[2].id, 0]]);
});

test('lets a screen reader move a stop', async () => {
  const { plan, onMove } = await show();
  for (const actionName of ['up', 'down'])
    fireEvent(screen.getAllByTestId('stop-open')[1], 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  expect(onMove.mock.calls).toEqual([
    [plan.visits[1].id, 0],
    [plan.visits[1].id, 2],
  ]);
});

test('leads from the late warning to the stop', async () => {
  const { plan } = await show([
    north(10),
    { ...north(45), hours: between(null, '08:30') },
  ]);
  expect(screen.getByText('15 min late, even if first')).toBeTruthy();
  fireEvent.press(screen.getByTestId('optimized-route-late-action'));
  expect(mockMap.selectedId).toBe(plan.visits[1].id);
});
