import { fromByteArray } from 'base64-js';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import type { Point } from '@route-optimizer/core/geo';
import { useServerStatus } from '../api';
import { useColors } from '../config';
import page from './generated/page.json';
import world from './generated/world.json';
import {
  tileKey,
  type AppMessage,
  type MapInsets,
  type MapPin,
  type MapRoute,
  type PageMessage,
} from './messages';
import { parsePageMessage } from './parsePageMessage';
import { loadStreetTile } from './tiles/streetTiles';

export interface MapCanvasProps {
  pins?: MapPin[];
  /** Encoded polylines with six decimals. A draft has none. */
  lines?: string[];
  /** Several routes, each with its `routeColor`. Pins need IDs that differ across them all. */
  routes?: MapRoute[];
  /** One leg, encoded as `lines` are. It is drawn bold over the faded rest, and kept in view with the focus. */
  highlightedLine?: string | null;
  /** The driver, as a dot. The view does not follow it, unless it is in `focus`. */
  position?: Point | null;
  selectedId?: string | null;
  /** The points to bring into view whenever they change. Every pin and line, when there are none. */
  focus?: Point[];
  /** Brings the focus back into view whenever it changes. */
  recenterCount?: number;
  insets?: MapInsets;
  onPressPin?: (id: string) => void;
  /** Puts a pin in the middle, and reports the place under it after every move by the user. */
  onPick?: (point: Point) => void;
}

// Changing a WebView's source reloads it, so everything else goes by message.
const SOURCE = { html: page.html };
const NOTHING: never[] = [];
const NO_INSETS: MapInsets = { top: 0, bottom: 0 };
const READY_WITHIN_MS = 15_000;

/** Sends a message once the page is ready, and again whenever its content or `occasion` changes. */
function useMessage(
  view: RefObject<WebView | null>,
  message: AppMessage | false,
  occasion?: number
): void {
  const text = message && JSON.stringify(message);
  useEffect(() => {
    if (text) view.current?.postMessage(text);
  }, [view, text, occasion]);
}

export function MapWebView({
  pins = NOTHING,
  lines = NOTHING,
  routes = NOTHING,
  highlightedLine = null,
  position = null,
  selectedId = null,
  focus = NOTHING,
  recenterCount,
  insets = NO_INSETS,
  onPressPin,
  onPick,
  onFail,
  onEnded,
}: MapCanvasProps & { onFail: () => void; onEnded: () => void }): ReactElement {
  const colors = useColors();
  const view = useRef<WebView>(null);
  const [isReady, setReady] = useState(false);
  const status = useServerStatus();
  const region = status.data?.region.id ?? null;

  useEffect(() => {
    const timer = isReady ? undefined : setTimeout(onFail, READY_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [isReady, onFail]);

  useMessage(view, isReady && { type: 'colors', colors });
  useMessage(view, isReady && { type: 'insets', insets });
  const allPins = [
    ...pins,
    ...routes.flatMap((route) =>
      route.pins.map((pin) => ({ ...pin, color: route.color }))
    ),
  ];
  useMessage(view, isReady && { type: 'pins', pins: allPins });
  // A long route's lines are a megabyte, too much to compare on every render.
  useEffect(() => {
    if (!isReady) return;
    const message: AppMessage = {
      type: 'lines',
      routes: [
        { color: 'accent', lines },
        ...routes.map((route) => ({ color: route.color, lines: route.lines })),
      ],
    };
    view.current?.postMessage(JSON.stringify(message));
  }, [isReady, lines, routes]);
  useMessage(view, isReady && { type: 'highlight', line: highlightedLine });
  useMessage(view, isReady && { type: 'position', point: position });
  useMessage(view, isReady && { type: 'select', id: selectedId });
  useMessage(view, isReady && onPick !== undefined && { type: 'pick' });
  useMessage(view, isReady && { type: 'frame', points: focus }, recenterCount);
  useMessage(view, isReady && { type: 'retry-tiles' }, status.dataUpdatedAt);

  async function sendTile({
    request,
    set,
    z,
    x,
    y,
  }: Extract<PageMessage, { type: 'tile' }>): Promise<void> {
    const tile = { z, x, y };
    let data: string | null =
      (world as Record<string, string>)[tileKey(tile)] ?? '';
    if (set !== 'world') {
      const bytes = await loadStreetTile(tile, region);
      data = bytes && fromByteArray(bytes);
    }
    view.current?.postMessage(
      JSON.stringify({ type: 'tile', request, data } satisfies AppMessage)
    );
  }

  function receive({ nativeEvent }: WebViewMessageEvent): void {
    const message = parsePageMessage(nativeEvent.data);
    if (message?.type === 'ready') setReady(true);
    else if (message?.type === 'failed') onFail();
    else if (message?.type === 'pin') onPressPin?.(message.id);
    else if (message?.type === 'picked')
      onPick?.({ lat: message.lat, lon: message.lon });
    else if (message?.type === 'tile') void sendTile(message);
  }

  return (
    <WebView
      ref={view}
      source={SOURCE}
      originWhitelist={['about:*']}
      onMessage={receive}
      onError={onFail}
      onContentProcessDidTerminate={onEnded}
      onRenderProcessGone={onEnded}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      accessibilityLabel="Map"
      testID="map"
      style={{ backgroundColor: colors['map-land'] }}
    />
  );
}
