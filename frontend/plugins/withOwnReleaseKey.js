const { CodeGenerator, withAppBuildGradle } = require('expo/config-plugins');

const SIGNING_CONFIG = `        release {
            if (findProperty('RELEASE_STORE_FILE')) {
                storeFile file(findProperty('RELEASE_STORE_FILE'))
                storePassword findProperty('RELEASE_STORE_PASSWORD')
                keyAlias findProperty('RELEASE_KEY_ALIAS')
                keyPassword findProperty('RELEASE_KEY_PASSWORD')
            }
        }`;
const RELEASE_SIGNING = /(buildTypes \{.*?release \{.*?signingConfigs\.)\w+/s;

/** Expo's template signs releases with a debug key that everyone has, so anyone could replace the app. */
module.exports = function withOwnReleaseKey(config) {
  return withAppBuildGradle(config, (mod) => {
    if (!RELEASE_SIGNING.test(mod.modResults.contents))
      throw new Error('build.gradle has no signing of releases to replace.');
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'own-release-key',
      src: mod.modResults.contents.replace(RELEASE_SIGNING, '$1release'),
      newSrc: SIGNING_CONFIG,
      anchor: /signingConfigs \{/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });
};
