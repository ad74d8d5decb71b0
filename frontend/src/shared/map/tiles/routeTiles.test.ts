import { encode } from '@mapbox/polyline';
import { pointToTile } from '@mapbox/tilebelt';
import { tileKey } from '../messages';
import { tilesForRoute } from './routeTiles';

function keyAt({ lat, lon }, z) {
  const [x, y] = pointToTile(lon, lat, z);
  return tileKey({ z, x, y });
}

async function keysFor(stops) {
  const line = encode(
    stops.map(({ lat, lon }) => [lat, lon]),
    6
  );
  return (await tilesForRoute(stops, [line])).map(tileKey);
}

test('keeps every zoom of a city route, also between its stops', async () => {
  const keys = await keysFor([
    { lat: 39.35, lon: -76.8 },
    { lat: 39.45, lon: -76.6 },
  ]);
  for (let z = 4; z <= 14; z++)
    expect(keys).toContain(keyAt({ lat: 39.4, lon: -76.7 }, z));
  expect(new Set(keys).size).toBe(keys.length);
});

test('keeps the streets at each of 200 stops over 10,000 km, and the road between them coarsely', async () => {
  const stops = Array.from({ length: 200 }, (_, index) => ({
    lat: 45 + (index % 2) * 0.1,
    lon: index * 0.62,
  }));
  const keys = await keysFor(stops);
  // These come first, since the download may be cut short.
  expect(keys.slice(0, 200)).toEqual(stops.map((stop) => keyAt(stop, 14)));
  expect(keys).toContain(keyAt({ lat: 45.05, lon: 0.31 }, 9));
  expect(keys).not.toContain(keyAt({ lat: 45.05, lon: 0.31 }, 14));
  // Buildings come last, so that they are the first to go when the route's share runs out.
  const buildings = keys.filter((key) => key.startsWith('15/'));
  expect(buildings).toContain(keyAt(stops[7], 15));
  expect(keys.slice(-buildings.length)).toEqual(buildings);
  expect(keys.length - buildings.length).toBeLessThan(2000);
});

test('takes the short way across the 180th meridian', async () => {
  const stops = [
    { lat: -16.8, lon: 179.995 },
    { lat: -16.8, lon: -179.995 },
  ];
  const closest = (await keysFor(stops)).filter((key) => key.startsWith('14/'));
  expect(new Set(closest.map((key) => key.split('/')[1]))).toEqual(
    new Set(['16382', '16383', '0', '1'])
  );
});
