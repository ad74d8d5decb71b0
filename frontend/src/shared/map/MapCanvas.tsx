import type { Point } from '@route-optimizer/core/geo';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { AppState, View } from 'react-native';
import { Banner } from '../ui/Banner';
import { MapWebView, type MapCanvasProps } from './MapWebView';

/** A page that is ended again this soon would only go on being ended. */
const RESTART_GAP_MS = 30_000;

/** The map. It fills its parent, and a retry notice takes its place if it fails. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const [hasFailed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);
  // A new page opens where the user had put the pin, since that is what Save would store.
  const picked = useRef<Point[]>(undefined);
  const [page, setPage] = useState<{ key: number; focus?: Point[] }>({
    key: 0,
  });
  const restart = useCallback(() => {
    setPage(({ key }) => ({ key: key + 1, focus: picked.current }));
    setFailed(false);
  }, []);

  // The system ends a web view when it is short of memory, mostly while a navigation app is in front.
  const endedAt = useRef(-Infinity);
  function recover(): void {
    const isRepeated = Date.now() - endedAt.current < RESTART_GAP_MS;
    endedAt.current = Date.now();
    if (isRepeated || AppState.currentState === 'background') fail();
    else restart();
  }
  useEffect(() => {
    if (!hasFailed) return undefined;
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') restart();
    });
    return () => listener.remove();
  }, [hasFailed, restart]);

  function pick(point: Point): void {
    picked.current = [point];
    props.onPick?.(point);
  }

  // Starting a WebView is slow, so the rest of the screen is drawn first.
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(setDue, 0, true));
    return () => cancelAnimationFrame(frame);
  }, []);
  if (!isDue) return <View className="flex-1 bg-map-land" />;
  if (!hasFailed)
    return (
      <MapWebView
        key={page.key}
        {...props}
        focus={page.focus ?? props.focus}
        onPick={props.onPick && pick}
        onFail={fail}
        onEnded={recover}
      />
    );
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
          onPress: restart,
          testID: 'map-retry',
        }}
        testID="map-failed"
      />
    </View>
  );
}
