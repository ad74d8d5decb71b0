import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatCoordinates, greatCircleKm, parseCoordinates } from '.';

const OPERA = { lat: -33.8568, lon: 151.2153 };

it.each([
  '(-33.8568, 151.2153)',
  '−33.8568\t151.2153',
  '-33,8568; 151,2153',
  '-33,8568, 151,2153',
  'Lat: -33.8568 Long: 151.2153',
  '-33.8568°, 151.2153°',
  '33.8568° S, 151.2153° E',
  '151.2153E 33.8568S',
  `33°51'24.5"S 151°12'55.1"E`,
  '33º 51′ 24,5″ s, 151º 12′ 55,1″ e',
  `-33°51'24.5'', 151°12'55.1''`,
  'S 33° 51.408 E 151° 12.918',
  '33 51 24 S 151 12 55 E',
  '4RRH46V8+74',
  '4rrh46v8+74m',
  'geo:-33.8568,151.2153,12;u=35',
  'geo:0,0?q=-33.8568,151.2153(Opera House)',
  'geo:-33.8568,151.2153?q=Opera',
  'google.navigation:q=-33.8568,151.2153',
  'https://maps.google.com/?q=loc:-33.8568,+151.2153&z=17',
  'https://www.google.com/maps/search/?api=1&query=-33.8568%2C151.2153',
  'https://www.google.com/maps?q=4RRH46V8%2B74',
  'https://www.google.com/maps/@-33.8568,151.2153,17z',
  'https://www.google.de/maps/place/Opera/@-33.9,151.1,12z/data=!4m6!8m2!3d-33.8568!4d151.2153!16s',
  `https://www.google.com/maps/place/33%C2%B051'24.5%22S+151%C2%B012'55.1%22E/@-33.9,151.1,12z`,
  'https://www.google.com/maps/dir/-33.7,151.0/-33.8568,151.2153/@-33.8,151.1,12z',
  'https://www.google.com/maps/dir/?api=1&origin=-33.7,151.0&destination=-33.8568,151.2153',
  'https://maps.apple.com/?ll=-33.8568,151.2153&q=Dropped%20Pin',
  'https://waze.com/ul?ll=-33.8568%2C151.2153&navigate=yes',
  'https://www.openstreetmap.org/?mlat=-33.8568&mlon=151.2153#map=12/-33.9/151.1',
  'www.openstreetmap.org/#map=19/-33.8568/151.2153',
  'https://www.bing.com/maps?cp=-33.8568~151.2153&lvl=18',
  'https://yandex.com/maps/?ll=151.1,-33.9&pt=151.2153,-33.8568',
])('reads %s', (text) => {
  expect(greatCircleKm(parseCoordinates(text), OPERA)).toBeLessThan(0.02);
});

it.each([
  '12 14',
  '8.30 12.00',
  '50 N 100 W',
  'N64 W23',
  '91.0001 10.0001',
  `33°61'24"S 151°12'55"E`,
  `33°51'S 51°12'N`,
  '46V8+74',
  '4RRH0000+',
  'geo:0,0?q=12 Main Street',
  'https://maps.app.goo.gl/AbC123',
  'https://www.google.com/maps/search/bakery/@-33.9,151.1,12z',
  'https://www.google.com/maps/dir/-33.7,151.0/Opera/@-33.8,151.1,12z',
  'https://example.org/%',
])('finds no point in %s', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

it('reads back any point that it wrote, also from a link', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const point = fc.record({ lat: degrees(90), lon: degrees(180) });
  fc.assert(
    fc.property(point, (written) => {
      const text = formatCoordinates(written);
      for (const form of [text, `geo:0,0?q=${encodeURIComponent(text)}`])
        expect(greatCircleKm(parseCoordinates(form), written)).toBeLessThan(
          0.002
        );
    })
  );
});
