import { draftPlan, north } from '@route-optimizer/core/planningFixtures';
import { storeAs } from '@test/plans';
import { renderInApp } from '@test/render';
import {
  act,
  configure,
  fireEvent,
  screen,
} from '@testing-library/react-native';
import CameraManager from 'expo-camera/build/ExpoCameraManager';
import { Platform } from 'react-native';
import { DoorCheckPage } from './DoorCheckPage';
import { LoadingListPage } from './LoadingListPage';

// Only the native view and module are replaced: the library's own component and hook run.
jest.mock('expo-camera/build/ExpoCamera', () => 'ExpoCamera');
jest.mock('expo-camera/build/ExpoCameraManager', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

configure({ asyncUtilTimeout: 20_000 });

const EAN = '0012345678905';
const VISITS = [
  { externalId: 'P7001' },
  { externalId: 'P7002', ...north(5) },
  { externalId: 'P7003', task: 'collection' },
  { externalId: EAN },
];

async function open(Page, status, permission = 'granted') {
  const granted = permission === 'granted';
  const answer = { status: permission, granted, canAskAgain: granted };
  CameraManager.getCameraPermissionsAsync.mockResolvedValue(answer);
  CameraManager.requestCameraPermissionsAsync.mockResolvedValue(answer);
  const { route } = await storeAs(status, draftPlan({ visits: VISITS }));
  return renderInApp(<Page routeId={route.id} />);
}

/** As BarcodeScannerUtils.swift and ExpoCameraView.kt report a code. */
async function show(code, type = 'code128') {
  const { props } = await screen.findByTestId('scanner-camera');
  expect(props.barcodeScannerEnabled).toBe(true);
  expect(props.barcodeScannerSettings.barcodeTypes).toContain(type);
  const nativeEvent =
    Platform.OS === 'ios'
      ? { type, data: type === 'ean13' ? code.replace(/^0/, '') : code }
      : { type, data: code, raw: code };
  await act(async () => props.onBarcodeScanned({ nativeEvent }));
}

const result = () => screen.getByTestId('scan-result');
const listed = () =>
  screen
    .getAllByTestId(/^loading-stop-/)
    .map(({ props }) => props.testID.at(-1));

test('a scanned parcel shows its number, and leaves the missing ones', async () => {
  await open(LoadingListPage, 'optimized');
  fireEvent.press(await screen.findByTestId('scanner-open'));
  expect(listed()).toEqual(['4', '2', '1']);
  await show(EAN, 'ean13');
  // The label's other code does not push the number away.
  await show('42021117');
  expect(screen.getByTestId('scan-number')).toHaveTextContent('4');
  await show('P7003');
  expect(result()).toHaveTextContent(/Not to load/);
  fireEvent.press(await screen.findByText('2 missing'));
  expect(listed()).toEqual(['2', '1']);
});

test('at the door, a parcel is right, wrong or unknown, and a link stays text', async () => {
  await open(DoorCheckPage, 'active');
  await show('routeoptimizer://settings?<b>', 'qr');
  expect(
    screen.getByText('No stop has the code routeoptimizer://settings?<b>')
  ).toBeTruthy();
  await show(EAN, 'ean13');
  expect(result()).toHaveTextContent(/^4Not for this door/);
  await show('P7002');
  expect(result()).toHaveTextContent(/Right parcel/);
  expect(screen.getAllByText(/scanned$/i)).toHaveLength(2);
  expect(screen.getAllByText('Scanned')).toHaveLength(1);
});

test('with the camera refused, a code can be typed', async () => {
  await open(DoorCheckPage, 'active', 'denied');
  await screen.findByText('Open settings');
  expect(screen.queryByTestId('scanner-camera')).toBeNull();
  fireEvent.changeText(screen.getByTestId('scanner-code'), 'p7001');
  fireEvent(screen.getByTestId('scanner-code'), 'submitEditing');
  expect(result()).toHaveTextContent(/Right parcel/);
});
