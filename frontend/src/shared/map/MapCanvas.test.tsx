import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { MapCanvas } from './MapCanvas';
import { loadStreetTile } from './tiles/streetTiles';

const mockSent = [];

jest.mock('react-native-webview', () => ({
  WebView: function WebView({ ref, ...props }) {
    const { createElement, useImperativeHandle } = jest.requireActual('react');
    useImperativeHandle(ref, () => ({
      postMessage: (text) => mockSent.push(JSON.parse(text)),
    }));
    return createElement('WebView', props);
  },
}));
jest.mock('../api', () => ({
  useServerStatus: () => ({
    data: { region: { id: 'town' } },
    dataUpdatedAt: 1,
  }),
}));
jest.mock('./tiles/streetTiles', () => ({ loadStreetTile: jest.fn() }));

const PIN = {
  id: 'a',
  kind: 'stop',
  label: '1',
  title: '</script><b>Stop',
  lat: 52,
  lon: 13,
};

async function pageSays(message) {
  const data = typeof message === 'string' ? message : JSON.stringify(message);
  const view = await screen.findByTestId('map');
  await act(async () => view.props.onMessage({ nativeEvent: { data } }));
}

beforeEach(() => {
  mockSent.length = 0;
});

test('sends pins as data once the page is ready, and then only what changes', async () => {
  render(<MapCanvas pins={[PIN]} />);
  const { source } = (await screen.findByTestId('map')).props;
  expect(mockSent).toEqual([]);
  await pageSays({ type: 'ready' });
  expect(mockSent).toContainEqual({ type: 'pins', pins: [PIN] });

  mockSent.length = 0;
  screen.rerender(<MapCanvas pins={[{ ...PIN }]} selectedId="a" />);
  expect(mockSent).toEqual([{ type: 'select', id: 'a' }]);
  expect(screen.getByTestId('map').props.source).toBe(source);
});

test('reports taps and picks, and ignores anything malformed', async () => {
  const [onPressPin, onPick] = [jest.fn(), jest.fn()];
  render(<MapCanvas onPressPin={onPressPin} onPick={onPick} />);
  for (const message of [
    '{',
    'null',
    { type: 'other' },
    { type: 'pin', id: 7 },
    { type: 'picked', lat: 91, lon: 0 },
  ])
    await pageSays(message);
  await pageSays({ type: 'pin', id: 'a' });
  await pageSays({ type: 'picked', lat: 52.5, lon: 13.4 });
  expect(onPressPin.mock.calls).toEqual([['a']]);
  expect(onPick.mock.calls).toEqual([[{ lat: 52.5, lon: 13.4 }]]);
});

test('answers for street tiles, missing ones and the bundled world', async () => {
  loadStreetTile
    .mockResolvedValueOnce(new Uint8Array([1, 2, 3]))
    .mockResolvedValueOnce(null);
  render(<MapCanvas />);
  await pageSays({
    type: 'tile',
    request: 1,
    set: 'streets',
    z: 14,
    x: 5,
    y: 6,
  });
  await pageSays({
    type: 'tile',
    request: 2,
    set: 'streets',
    z: 14,
    x: 5,
    y: 7,
  });
  await pageSays({ type: 'tile', request: 3, set: 'world', z: 0, x: 0, y: 0 });
  expect(loadStreetTile).toHaveBeenCalledWith({ z: 14, x: 5, y: 6 }, 'town');
  expect(mockSent.slice(0, 2)).toEqual([
    { type: 'tile', request: 1, data: 'AQID' },
    { type: 'tile', request: 2, data: null },
  ]);
  expect(atob(mockSent[2].data)).toContain('land');
});

test('offers a retry when the page fails, and starts afresh', async () => {
  render(<MapCanvas pins={[PIN]} />);
  await pageSays({ type: 'failed' });
  expect(screen.queryByTestId('map')).toBeNull();
  fireEvent.press(screen.getByTestId('map-retry'));
  await pageSays({ type: 'ready' });
  expect(mockSent).toContainEqual({ type: 'pins', pins: [PIN] });
});

test('gives each of several routes its colour, and moves the driver without sending them again', async () => {
  const routes = [{ color: 'route-2', pins: [PIN], lines: ['ab'] }];
  render(<MapCanvas routes={routes} highlightedLine="ab" />);
  await pageSays({ type: 'ready' });
  const sent = Object.fromEntries(
    mockSent.map((message) => [message.type, message])
  );
  expect(sent.pins.pins).toEqual([{ ...PIN, color: 'route-2' }]);
  expect(sent.lines.routes).toContainEqual({ color: 'route-2', lines: ['ab'] });
  expect(sent.highlight.line).toBe('ab');

  mockSent.length = 0;
  const point = { lat: 52, lon: 13 };
  screen.rerender(
    <MapCanvas routes={routes} highlightedLine="ab" position={point} />
  );
  expect(mockSent).toEqual([{ type: 'position', point }]);
});

// Each platform has its own event, and Android's view cannot be used again.
async function endWebView() {
  const event = Platform.select({
    ios: 'contentProcessDidTerminate',
    android: 'renderProcessGone',
  });
  fireEvent(await screen.findByTestId('map'), event, {
    nativeEvent: { didCrash: false },
  });
  mockSent.length = 0;
}

test('comes back by itself where the pin was when the system ends it, but not over and over', async () => {
  render(<MapCanvas pins={[PIN]} focus={[PIN]} onPick={jest.fn()} />);
  await pageSays({ type: 'ready' });
  await pageSays({ type: 'picked', lat: 52.5, lon: 13.4 });
  await endWebView();
  await pageSays({ type: 'ready' });
  expect(mockSent).toContainEqual({ type: 'pins', pins: [PIN] });
  expect(mockSent).toContainEqual({
    type: 'frame',
    points: [{ lat: 52.5, lon: 13.4 }],
  });
  await endWebView();
  expect(screen.getByTestId('map-retry')).toBeTruthy();
});

test('ended behind another app, it comes back with this one', async () => {
  render(<MapCanvas pins={[PIN]} />);
  AppState.currentState = 'background';
  await endWebView();
  expect(screen.queryByTestId('map')).toBeNull();
  AppState.currentState = 'active';
  act(() => AppState.addEventListener.mock.lastCall[1]('active'));
  await pageSays({ type: 'ready' });
  expect(mockSent).toContainEqual({ type: 'pins', pins: [PIN] });
});
