import { fakePorts, north } from '@route-optimizer/core/planningFixtures';
import {
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { existsSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { Paths } from '@test/fileSystem';
import { fileThatLeft } from '@test/phones';
import { renderInApp } from '@test/render';
import { act, planned, serve } from '@test/workingDay';
import { loadPlan } from '@/entities/route';
import { saveSettings } from '@/entities/settings';
import { ShareProofButton } from '@/features/print-route';
import { ShareRouteButton } from './ShareRouteButton';

jest.mock('expo-file-system', () => jest.requireActual('@test/fileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: {
    manipulate(uri) {
      const base64 = jest.requireActual('node:fs').readFileSync(uri, 'base64');
      const image = {
        resize: () => image,
        renderAsync: async () => image,
        saveAsync: async () => ({ uri: `${uri}.scaled`, base64 }),
        release: jest.fn(),
      };
      return image;
    },
  },
}));
jest.mock('@/shared/api/useServerStatus', () => ({
  useServerStatus: () => ({}),
}));

const { planningPorts } = jest.requireActual(
  '@/features/optimize-route/api/planningPorts'
);

configure({ asyncUtilTimeout: 60_000 });

const ROUND = {
  name: '../Nord: 1/2',
  returnToStart: true,
  visits: [
    {
      label: '<b>Ada</b>',
      externalId: '007',
      note: 'Slow payer',
      extras: [{ name: 'Gate', value: '12' }],
    },
    { label: 'Bo' },
  ],
};

beforeEach(async () => {
  await saveSettings({ units: 'km', clock: '24h' });
  Object.assign(planningPorts, fakePorts());
});

async function choose(routeId, testId) {
  renderInApp(<ShareRouteButton plan={await loadPlan(routeId)} />);
  fireEvent.press(screen.getByTestId('share-route'));
  fireEvent.press(await screen.findByTestId(testId));
}

function loseConnection() {
  planningPorts.getLegs = () => Promise.reject(new Error('Network Error'));
}

test('a route is sent with the lines that it still lacked, under a name that is no path', async () => {
  await choose(await planned(ROUND), 'send-route');
  const { name, bytes } = await waitFor(fileThatLeft);
  expect(name).toBe('Nord 1 2.routes');
  expect(bytes.toString().match(/steps/g)).toHaveLength(3);
});

test('a route that lacks lines is sent only if the user agrees', async () => {
  loseConnection();
  await choose(await planned(ROUND), 'send-route');
  const agree = await screen.findByText('Send anyway');
  expect(shareAsync).not.toHaveBeenCalled();
  fireEvent.press(agree);
  await waitFor(fileThatLeft);
});

test('GPX has a waypoint for each stop and a segment for each leg', async () => {
  await choose(await planned(ROUND), 'export-gpx');
  const gpx = (await waitFor(fileThatLeft)).bytes.toString();
  expect(gpx.match(/<wpt /g)).toHaveLength(2);
  expect(gpx.match(/<trkseg>/g)).toHaveLength(3);
  expect(gpx).toContain('&lt;b&gt;Ada');
});

test('GPX with a gap is refused', async () => {
  loseConnection();
  await choose(await planned(ROUND), 'export-gpx');
  await screen.findByText(/Connect to the server/);
  expect(shareAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('OK'));
});

test('a workbook is shared as one', async () => {
  await choose(await planned(ROUND), 'export-route');
  expect((await waitFor(fileThatLeft)).bytes.toString()).toMatch(/^PK/);
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\.xlsx$/),
    expect.objectContaining({ UTI: 'org.openxmlformats.spreadsheetml.sheet' })
  );
});

test('a completed route prints its real times, and closing the dialog is no fault', async () => {
  // PrintIncompleteException in ExpoPrintWithPrinter.swift. Android resolves as the dialog opens.
  if (Platform.OS === 'ios')
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  const id = await planned(ROUND);
  await serve(id, 'Stop 1');
  await serve(id, 'Stop 2');
  await choose(id, 'print-route');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(printAsync.mock.calls[0][0].html).toMatch(
    /Start 08:02.*Finish about 08:15.*Delivered 08:03.*Delivered 08:05/s
  );
  await screen.findByLabelText('Share or print');
  expect(screen.queryByText('Could not print')).toBeNull();
});

test('a stop’s proof has every attempt, and nothing of anyone else', async () => {
  const rendered = `${Paths.cache}/5B1F.pdf`;
  printToFileAsync.mockImplementation(async ({ html }) => {
    writeFileSync(rendered, html);
    return { uri: rendered, numberOfPages: 1 };
  });
  const id = await planned(ROUND);
  const { visits } = await serve(id, 'Stop 1', { reason: 'Closed' });
  const stopId = visits.find(({ externalId }) => externalId).id;
  await act(id, { kind: 'retry', stopId });
  await serve(id, 'Stop 2', { recipientName: 'Bo' });
  const plan = await serve(id, 'Stop 1', {
    signatureSvg: '<svg/>',
    position: north(7.4),
  });
  renderInApp(<ShareProofButton plan={plan} stopId={stopId} />);
  fireEvent.press(screen.getByTestId('share-proof'));

  const { name, bytes } = await waitFor(fileThatLeft);
  expect(name).toBe('Proof 007.pdf');
  expect(bytes.toString()).toMatch(
    /&lt;b&gt;Ada.*Failed.*Attempt 1 of 2 · Tue 2 Mar 2027, 08:03.*Closed.*"Photo".*Delivered.*2.4 km from the door.*08:08.*"Photo".*"Signature"/s
  );
  for (const secret of ['Bo', 'Stop 2', btoa('Stop 2'), 'Nord', 'Slow payer'])
    expect(bytes.toString()).not.toContain(secret);
  expect(existsSync(rendered)).toBe(false);
});
