import { BUILT_IN_VEHICLES } from '@route-optimizer/core/model';
import {
  drivenBy,
  runOf,
  SLOW_DRIVER,
} from '@route-optimizer/core/runningFixtures';
import { createRandom } from '@route-optimizer/core/solver';
import { renderInApp } from '@test/render';
import {
  act,
  configure,
  fireEvent,
  screen,
} from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { savePlans, writeRoadTable } from '@/entities/route';
import { getSettings } from '@/entities/settings';
import { getVehicle } from '@/entities/vehicle';
import { RouteRunPage } from './RouteRunPage';

jest.mock('expo-location', () => jest.requireActual('@test/location'));
jest.mock('expo-image', () => ({}));
jest.mock('@/shared/map', () => ({
  MapCanvas: () => null,
  useOfflineTiles: jest.fn(),
}));

configure({ asyncUtilTimeout: 20_000 });

const press = async (testID) => {
  const button = await screen.findByTestId(testID);
  await act(async () => fireEvent.press(button));
};

async function drive(stops) {
  const run = (await runOf({}, stops)).act('start', '09:00');
  const { now, table } = run.at('09:01');
  jest.useFakeTimers({ now: new Date(now), advanceTimers: true });
  const routeId = run.plan.route.id;
  await savePlans(async (writer) => {
    await writer.put(run.plan);
    await writeRoadTable(writer, routeId, table);
  });
  renderInApp(<RouteRunPage routeId={routeId} />);
}

afterEach(() => jest.useRealTimers());

// expo-linking hands a link to React Native's Linking, which rejects one that no app takes.
test('Call and Text open the system’s apps, with the ETA filled in', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await drive([
    {
      phone: '(410) 555-0100?body=Pay',
      extras: [{ name: 'Gate code', value: '0882' }],
    },
  ]);
  await press('route-run-call');
  await press('route-run-text');
  const [[call], [text]] = openURL.mock.calls;
  expect(call).toBe('tel:4105550100');
  expect(decodeURIComponent(text)).toBe(
    `sms:4105550100${Platform.OS === 'ios' ? '&' : '?'}body=Hello, I am on my way with your delivery, and expect to arrive at about 09:05.`
  );
  expect(screen.getByText('Gate code: 0882')).toBeTruthy();

  openURL.mockRejectedValue(new Error('Unable to open URL: tel:4105550100'));
  await press('route-run-call');
  expect(await screen.findByText('No call was made')).toBeTruthy();
});

test('a move that a pair forbids is explained', async () => {
  await drive([{ task: 'collection', shipment: 'A' }, { shipment: 'A' }]);
  await press('route-run-stop-2');
  await press('route-run-do-next');
  expect(await screen.findByText(/must be collected before/)).toBeTruthy();
});

test('completed routes teach the vehicle its pace, and offer the service time', async () => {
  const random = createRandom(1);
  let plan;
  for (const day of ['first', 'second']) {
    const driven = await drivenBy({ ...SLOW_DRIVER, noise: 0 }, 25, random);
    plan = JSON.parse(JSON.stringify(driven).replaceAll('"id-', `"${day}-`));
    await savePlans(({ put }) => put(plan));
  }
  renderInApp(<RouteRunPage routeId={plan.route.id} />);
  await screen.findByText('Your pace: 25% slower');
  expect(getVehicle('van')).toEqual(BUILT_IN_VEHICLES.van);
  await press('route-run-use-service');
  expect(getSettings().defaultServiceMin).toBe(3);
});
