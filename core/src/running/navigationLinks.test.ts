import { expect, it } from 'vitest';
import { browserLink, navigationLinks } from './navigationLinks';

const point = { lat: 39.2904, lon: -76.6122 };
const urls = (device) =>
  Object.fromEntries(
    navigationLinks(point, device).map(({ app, url }) => [app, url])
  );

it('links to each app in its own form, Sygic with the longitude first', () => {
  expect(urls('android')).toEqual({
    system: 'geo:39.2904,-76.6122?q=39.2904,-76.6122',
    google: 'google.navigation:q=39.2904,-76.6122',
    waze: 'waze://?ll=39.2904%2C-76.6122&navigate=yes',
    sygic: 'com.sygic.aura://coordinate%7C-76.6122%7C39.2904%7Cdrive',
  });
  expect(urls('ios')).toMatchObject({
    system: 'maps://?daddr=39.2904,-76.6122&dirflg=d',
    google: 'comgooglemaps://?daddr=39.2904,-76.6122&directionsmode=driving',
    osmand: 'osmandmaps://navigate?lat=39.2904&lon=-76.6122',
  });
  expect(
    Object.values(urls('web')).map((url) => new URL(url).protocol)
  ).toEqual(['https:', 'https:', 'https:']);
});

it('never writes an exponent', () => {
  expect(browserLink({ lat: 1e-7, lon: -0.000002 }).url).toContain(
    'destination=0%2C-0.000002&'
  );
});
