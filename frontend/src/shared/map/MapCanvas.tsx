import { fromByteArray } from 'base64-js';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import type { Point } from '@route-optimizer/core/planning';
import { useServerStatus } from '../api';
import { useColors } from '../config';
import { Banner } from '../ui/Banner';
import page from './generated/page.json';
import world from './generated/world.json';
import {
  tileKey,
  type AppMessage,
  type MapInsets,
  type MapPin,
  type PageMessage,
} from './messages';
import { parsePageMessage } from './parsePageMessage';
import { loadStreetTile } from './tiles/streetTiles';

export interface MapCanvasProps {
  pins?: MapPin[];
  /** Encoded polylines with six decimals. */
  lines?: string[];
  selectedId?: string | null;
  /** The points to bring into view whenever they change. Every pin, when there are none. */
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

function LivePage({
  pins = NOTHING,
  lines = NOTHING,
  selectedId = null,
  focus = NOTHING,
  recenterCount,
  insets = NO_INSETS,
  onPressPin,
  onPick,
  onFail,
}: MapCanvasProps & { onFail: () => void }): ReactElement {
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
  useMessage(view, isReady && { type: 'pins', pins });
  useMessage(view, isReady && { type: 'select', id: selectedId });
  useMessage(view, isReady && onPick !== undefined && { type: 'pick' });
  useMessage(view, isReady && { type: 'frame', points: focus }, recenterCount);
  useMessage(view, isReady && { type: 'retry-tiles' }, status.dataUpdatedAt);
  // A long route's lines are a megabyte, too much to compare on every render.
  useEffect(() => {
    if (isReady)
      view.current?.postMessage(
        JSON.stringify({ type: 'lines', lines } satisfies AppMessage)
      );
  }, [isReady, lines]);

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
    if (set === 'streets') {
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
      onContentProcessDidTerminate={onFail}
      onRenderProcessGone={onFail}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      accessibilityLabel="Map"
      testID="map"
      style={{ backgroundColor: colors['map-land'] }}
    />
  );
}

/** The map. It fills its parent, and a retry notice takes its place if it fails. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const [hasFailed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);
  // Starting a WebView is slow, so the rest of the screen is drawn first.
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(setDue, 0, true));
    return () => cancelAnimationFrame(frame);
  }, []);
  if (!isDue) return <View className="flex-1 bg-map-land" />;
  if (!hasFailed) return <LivePage {...props} onFail={fail} />;
  return (
    <View
      className="flex-1 items-center justify-center bg-canvas px-4"
      style={{
        paddingTop: props.insets?.top,
        paddingBottom: props.insets?.bottom,
      }}
    >
      <Banner
        tone="neutral"
        title="The map could not be drawn"
        message="Everything else still works."
        action={{
          label: 'Retry',
          onPress: () => setFailed(false),
          testID: 'map-retry',
        }}
        testID="map-failed"
      />
    </View>
  );
}
