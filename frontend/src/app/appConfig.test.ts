import { browserLink, navigationLinks } from '@route-optimizer/core/running';
import { palettes } from '@/shared/config';
import appConfig from '../../app.config';

const POINT = { lat: 52.5, lon: 13.4 };
const schemeOf = ({ url }) => url.split(':')[0];

// A phone reports an app as missing when its scheme is not declared, and a browser never shows that.
test('iOS declares exactly the navigation apps that have a link', () => {
  expect(appConfig.ios.infoPlist.LSApplicationQueriesSchemes).toEqual(
    navigationLinks(POINT, 'ios').map(schemeOf)
  );
});

test('the splash screen has the ground of the dark theme', () => {
  const [, { dark }] = appConfig.plugins.find(
    ([name]) => name === 'expo-splash-screen'
  );
  expect(dark.backgroundColor).toBe(palettes.dark.surface);
});

test('Android declares them too, and the browser', () => {
  const [, { android }] = appConfig.plugins.find(
    ([name]) => name === 'expo-build-properties'
  );
  expect(android.manifestQueries.intent.map(({ data }) => data.scheme)).toEqual(
    [...navigationLinks(POINT, 'android'), browserLink(POINT)].map(schemeOf)
  );
});
