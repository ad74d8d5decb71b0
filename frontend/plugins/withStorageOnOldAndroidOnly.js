const { withAndroidManifest } = require('expo/config-plugins');

const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9 = '28';

/** expo-image-picker refuses to open the camera without this permission, but only up to Android 9. */
module.exports = function withStorageOnOldAndroidOnly(config) {
  return withAndroidManifest(config, (mod) => {
    const { $: attributes } = mod.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === WRITE_STORAGE
    );
    attributes['android:maxSdkVersion'] = ANDROID_9;
    attributes['tools:replace'] = 'android:maxSdkVersion';
    return mod;
  });
};
