// Metro gives this to the browser build in place of react-native-webview.
export { WebView } from './WebView.web';
