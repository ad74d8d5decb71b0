import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { launchCameraAsync } from 'expo-image-picker';
import { Text } from 'react-native';
import { useImportFlow } from '../model/useImportFlow';
import { StopImportScreen } from './StopImportScreen';

jest.mock('expo-contacts', () => ({
  requestPermissionsAsync: jest.fn(),
  Contact: { getAllDetails: jest.fn() },
  ContactField: {
    FULL_NAME: 'fullName',
    COMPANY: 'company',
    ADDRESSES: 'addresses',
  },
}));
jest.mock('expo-camera', () => ({ useCameraPermissions: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));

const openSettings = jest.fn();

function Import() {
  const flow = useImportFlow();
  return (
    <StopImportScreen
      flow={flow}
      onPressBack={flow.back}
      onPressSettings={openSettings}
      renderPreview={({ source, reading }) => (
        <>
          {reading.stops.map(({ row, label, address }) => (
            <Text key={row}>{`${source}|${label}|${address}`}</Text>
          ))}
        </>
      )}
    />
  );
}

function start({
  camera = 'undetermined',
  allows = true,
  canAskAgain = true,
} = {}) {
  const request = jest.fn(async () => ({ granted: allows }));
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([
      { status: camera, canAskAgain },
      request,
      jest.fn(),
    ] as never);
  jest
    .mocked(requestPermissionsAsync)
    .mockResolvedValue({ granted: allows } as never);
  render(<Import />);
  return request;
}

function press(id: string) {
  fireEvent.press(screen.getByTestId(`stop-import-${id}`));
}

beforeEach(() => jest.clearAllMocks());

test('lists contacts that have an address, searches them, and takes the address that is ticked', async () => {
  jest.mocked(Contact.getAllDetails).mockResolvedValue([
    { id: 'a', fullName: 'Tobin Marrow', addresses: [] },
    {
      id: 'b',
      fullName: null,
      company: 'Corvid Foods',
      addresses: [{ street: '9 Salt Court', city: 'Boise' }],
    },
    {
      id: 'c',
      fullName: 'Jörg Mürbel',
      addresses: [
        {
          label: '_$!<Home>!$_',
          street: 'Drosselweg 12',
          postcode: '01067',
          city: 'Dresden',
          country: 'Germany',
        },
        {
          label: 'work',
          street: '14 Quill Lane\nApt 3',
          city: 'Amherst',
          region: 'MA',
          postcode: '01002',
        },
      ],
    },
  ] as never);
  start();
  press('source-contacts');
  await screen.findByText('Corvid Foods');
  expect(screen.queryByText(/Tobin/)).toBeNull();

  fireEvent.changeText(
    screen.getByTestId('stop-import-contact-search'),
    'murb'
  );
  expect(screen.queryByText('Corvid Foods')).toBeNull();
  expect(screen.getByText('Jörg Mürbel · Home')).toBeTruthy();
  press('contact-c-1');
  press('continue');
  expect(
    screen.getAllByText(/^contacts\|/).map(({ props }) => props.children)
  ).toEqual(['contacts|Jörg Mürbel|14 Quill Lane, Apt 3, Amherst, MA 01002']);
});

test('with contacts refused, it says so and the other sources work', async () => {
  start({ allows: false });
  press('source-contacts');
  await screen.findByText('No access to contacts');
  expect(Contact.getAllDetails).not.toHaveBeenCalled();

  press('source-voice');
  fireEvent.changeText(
    screen.getByTestId('stop-import-text'),
    '5 Oak Street next stop 9 Elm Road'
  );
  press('continue');
  expect(await screen.findByText('voice||9 Elm Road')).toBeTruthy();
});

// As Android's PermissionsService answers until the second refusal.
test('a camera refused once is asked for again', async () => {
  const request = start({ camera: 'denied' });
  await act(async () => press('source-camera'));
  expect(request).toHaveBeenCalledTimes(1);
});

test('a camera refused for good gives way to a link to settings, and the gallery stays', () => {
  start({ camera: 'denied', canAskAgain: false });
  expect(screen.queryByTestId('stop-import-source-camera')).toBeNull();
  expect(screen.getByTestId('stop-import-source-library')).toBeTruthy();
  expect(screen.getByTestId('stop-import-source-file')).toBeTruthy();
  fireEvent.press(screen.getByText('Open settings'));
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test.each([true, false])(
  'the camera opens only once it is allowed: %s',
  async (allows) => {
    const request = start({ allows });
    await act(async () => press('source-camera'));
    expect(request).toHaveBeenCalledTimes(1);
    expect(launchCameraAsync).toHaveBeenCalledTimes(allows ? 1 : 0);
  }
);

test('a double tap opens the camera once', async () => {
  start();
  await act(async () => {
    press('source-camera');
    press('source-camera');
  });
  expect(launchCameraAsync).toHaveBeenCalledTimes(1);
});
