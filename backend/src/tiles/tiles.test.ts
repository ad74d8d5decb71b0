import { pointToTile } from '@mapbox/tilebelt';
import { VectorTile } from '@mapbox/vector-tile';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import Pbf from 'pbf';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { writeExtract } from '../common';
import { openTiles, tilesBuildStep } from './index';

const root = mkdtempSync(path.join(tmpdir(), 'tiles-'));
const extractPath = path.join(root, 'town.osm.pbf');
const bounds = { south: 49, west: 9, north: 52, east: 180 };
const nodes = [];
const ways = [];
const progress = [];
let tiles;

function node([lon, lat], tags = {}) {
  const known = nodes.find((other) => other.lon === lon && other.lat === lat);
  return known?.id ?? nodes.push({ id: nodes.length + 1, lon, lat, tags });
}

function way(points, tags = {}) {
  return ways.push({
    id: ways.length + 1,
    refs: points.map((point) => node(point)),
    tags,
  });
}

function build(name, signal = new AbortController().signal) {
  const outputDir = path.join(root, name);
  mkdirSync(outputDir);
  return tilesBuildStep.build({
    extractPath,
    outputDir,
    bounds,
    signal,
    onProgress: (done) => progress.push(done),
  });
}

function featuresAt([lon, lat], zoom, layerName) {
  const [x, y] = pointToTile(lon, lat, zoom);
  const data = tiles.tile(zoom, x, y);
  const layer =
    data && new VectorTile(new Pbf(gunzipSync(data))).layers[layerName];
  return Array.from({ length: layer?.length ?? 0 }, (_, i) =>
    layer.feature(i).toGeoJSON(x, y, zoom)
  );
}

function propertiesAt(point, zoom, layerName) {
  return featuresAt(point, zoom, layerName).map((feature) => ({
    ...feature.properties,
  }));
}

function isWater(point, zoom) {
  return featuresAt(point, zoom, 'water').some((area) =>
    booleanPointInPolygon(point, area)
  );
}

beforeAll(async () => {
  node([10.5, 50.5], { place: 'town', name: 'Müllheim' });
  node([10.5006, 50.5012], { 'addr:housenumber': '14a' });
  way(
    [
      [10.5001, 50.5011],
      [10.5003, 50.5011],
      [10.5003, 50.5012],
      [10.5001, 50.5012],
      [10.5001, 50.5011],
    ],
    { building: 'house', 'addr:housenumber': '12' }
  );
  way(
    [
      [10.5, 50.501],
      [10.502, 50.501],
    ],
    { highway: 'residential', name: 'Mill Lane' }
  );
  way(
    [
      [10.5, 50.502],
      [10.502, 50.502],
    ],
    { highway: 'footway', name: 'Mill Walk' }
  );
  way(
    [
      [10.5, 50.503],
      [10.502, 50.503],
      [10.502, 50.504],
      [10.5, 50.503],
    ],
    { leisure: 'park' }
  );
  way(
    [
      [179.99, 51],
      [180, 51],
    ],
    { highway: 'primary', name: 'Date Line Road' }
  );
  for (let piece = 0; piece < 500; piece++) {
    const ends = [
      [(9500 + piece) / 1000, 50],
      [(9501 + piece) / 1000, 50],
    ];
    way(piece % 3 ? ends : ends.reverse(), { highway: 'motorway', ref: 'A 7' });
  }
  const members = [
    [
      'outer',
      way([
        [11, 51],
        [11.6, 51],
        [11.6, 51.4],
      ]),
    ],
    [
      'outer',
      way([
        [11, 51],
        [11, 51.4],
        [11.6, 51.4],
      ]),
    ],
    [
      'inner',
      way([
        [11.2, 51.1],
        [11.3, 51.1],
        [11.3, 51.2],
        [11.2, 51.2],
        [11.2, 51.1],
      ]),
    ],
    [
      'outer',
      way([
        [12, 51],
        [12.1, 51],
        [12.1, 51.1],
      ]),
    ],
  ].map(([role, ref]) => ({ type: 'way', role, ref }));
  await writeExtract(extractPath, {
    nodes,
    ways,
    relations: [
      { id: 1, members, tags: { type: 'multipolygon', natural: 'water' } },
    ],
  });
  await build('whole');
  tiles = openTiles(path.join(root, 'whole'));
});

afterAll(() => {
  tiles.close();
  rmSync(root, { recursive: true });
});

test('draws a street with its name close up, without it further out, and no footpath', () => {
  expect(propertiesAt([10.501, 50.501], 14, 'road')).toEqual([
    { kind: 'minor', name: 'Mill Lane' },
  ]);
  expect(propertiesAt([10.501, 50.501], 11, 'road')).toEqual([
    { kind: 'minor' },
  ]);
  expect(propertiesAt([10.501, 50.501], 10, 'road')).toEqual([]);
});

test('puts a street within two metres of its place', () => {
  const [[west, lat], [east]] = featuresAt([10.501, 50.501], 14, 'road')[0]
    .geometry.coordinates;
  expect(
    Math.abs(west - 10.5) + Math.abs(east - 10.502) + Math.abs(lat - 50.501)
  ).toBeLessThan(2e-5);
});

test('names places and draws parks', () => {
  expect(propertiesAt([10.5, 50.5], 8, 'place')).toEqual([
    { kind: 'town', name: 'Müllheim' },
  ]);
  expect(propertiesAt([10.501, 50.503], 14, 'green')).toEqual([
    { kind: 'green' },
  ]);
});

test('keeps a motorway made of short pieces as one line at the widest zoom', () => {
  const roads = featuresAt([9.7, 50], 4, 'road');
  expect(roads).toHaveLength(1);
  const lons = roads[0].geometry.coordinates.map(([lon]) =>
    Number(lon.toFixed(1))
  );
  expect(lons.sort((a, b) => a - b)).toEqual([9.5, 10]);
});

test('leaves no gap where a road passes from one cell to the next', () => {
  for (let lon = 9.505; lon < 10; lon += 0.01) {
    expect(propertiesAt([lon, 50], 14, 'road')).toEqual([
      { kind: 'highway', name: 'A 7' },
    ]);
  }
});

test.each([6, 9, 14])(
  'fills a lake round its island at zoom %i, and leaves out an open ring',
  (zoom) => {
    expect(isWater([11.45, 51.3], zoom)).toBe(true);
    expect(isWater([11.25, 51.15], zoom)).toBe(false);
    expect(isWater([12.08, 51.02], zoom)).toBe(false);
  }
);

test('draws a road that ends on the 180th meridian', () => {
  expect(propertiesAt([179.995, 51], 14, 'road')).toEqual([
    { kind: 'major', name: 'Date Line Road' },
  ]);
});

test('has nothing where nothing is mapped', () => {
  expect(tiles.tile(14, 0, 0)).toBeNull();
});

test('reports rising progress and leaves only the tiles behind', () => {
  expect(progress).toEqual(progress.toSorted((a, b) => a - b));
  expect(progress.at(-1)).toBe(1);
  expect(readdirSync(path.join(root, 'whole'))).toEqual(['tiles.sqlite']);
});

test('stops when told to', async () => {
  await expect(build('stopped', AbortSignal.abort())).rejects.toThrow(/abort/);
});

test('refuses a missing or damaged folder', () => {
  expect(() => openTiles(root)).toThrow(/unable to open/);
  writeFileSync(
    path.join(root, 'tiles.sqlite'),
    'not a database, though long enough to have a header'
  );
  expect(() => openTiles(root)).toThrow(/not a database/);
});

test('buildings and house numbers have the closest tiles to themselves', () => {
  const door = [10.5002, 50.50115];
  const [house] = featuresAt(door, 15, 'building');
  const numbers = featuresAt(door, 15, 'number');
  expect(
    numbers.map((number) => [
      number.properties.name,
      booleanPointInPolygon(number, house),
    ])
  ).toEqual([
    ['14a', false],
    ['12', true],
  ]);
  expect(featuresAt(door, 15, 'road')).toEqual([]);
  expect(featuresAt(door, 14, 'building')).toEqual([]);
  expect(featuresAt(door, 14, 'number')).toEqual([]);
});
