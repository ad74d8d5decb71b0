import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

interface WebViewHandle {
  postMessage(data: string): void;
  injectJavaScript(script: string): void;
}

interface WebViewProps {
  source: { html: string };
  onMessage?: (event: { nativeEvent: { data: string } }) => void;
  onLoadEnd?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  ref?: Ref<WebViewHandle>;
}

/** Gives the page what the native view would: `ReactNativeWebView` and injected scripts. */
const BRIDGE = `<script>
window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(String(data), '*') };
addEventListener('message', (event) => {
  if (event.source !== parent) event.stopImmediatePropagation();
  else if (typeof event.data === 'object') (0, eval)(event.data.script);
}, true);
</script>`;

/**
 * The part of react-native-webview that the map and the signature pad use, for the browser build.
 * The sandbox gives the page an origin of its own, so it cannot reach the app's storage.
 */
export function WebView({
  source,
  onMessage,
  onLoadEnd,
  accessibilityLabel = 'Embedded page',
  style,
  testID,
  ref,
}: WebViewProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (data) =>
        frame.current?.contentWindow?.postMessage(data, '*'),
      injectJavaScript: (script) =>
        frame.current?.contentWindow?.postMessage({ script }, '*'),
    }),
    []
  );

  useEffect(() => {
    function receive({ source: sender, data }: MessageEvent): void {
      if (sender === frame.current?.contentWindow)
        onMessage?.({ nativeEvent: { data } });
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        ref={frame}
        title={accessibilityLabel}
        data-testid={testID}
        sandbox="allow-scripts"
        srcDoc={source.html.replace(
          /^(\s*<!doctype[^>]*>)?/i,
          (doctype) => doctype + BRIDGE
        )}
        onLoad={onLoadEnd}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          border: 0,
        }}
      />
    </View>
  );
}
