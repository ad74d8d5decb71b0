const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const WEB_VIEW_TWIN = path.join(__dirname, 'src/shared/web-view/index.ts');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web' && name === 'react-native-webview'
    ? { type: 'sourceFile', filePath: WEB_VIEW_TWIN }
    : context.resolveRequest(context, name, platform);

module.exports = withNativeWind(config, {
  input: './src/app/theme/global.css',
  configPath: './tailwind.config.ts',
  // The browser's rem, so that a class is the same size on every platform.
  inlineRem: 16,
});
