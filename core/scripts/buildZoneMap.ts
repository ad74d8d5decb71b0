// Runs on install. Reduces geo-tz's time zone borders (from OpenStreetMap) to what a phone needs:
// no coasts, no border between zones that keep the same time, and no detail under about 20 m.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import polyline from '@mapbox/polyline';
// @ts-expect-error geobuf 4 has no types.
import { decode } from 'geobuf';
import moment from 'moment-timezone';
import Pbf from 'pbf';
import simplify from 'simplify-js';
import {
  type BorderSquare,
  type Square,
  SQUARE_UNITS,
  WORLD_REACH,
  type ZoneIndex,
} from '../src/time/zoneMap/format';

type Ring = [lon: number, lat: number][];

interface Area {
  properties: { tzid: string };
  geometry:
    | { type: 'Polygon'; coordinates: Ring[] }
    | { type: 'MultiPolygon'; coordinates: Ring[][] };
}

/** geo-tz's tree: the zones that fill a square, where its areas lie in the data file, or its quarters. */
type Source =
  | number[]
  | { pos: number; len: number }
  | { a?: Source; b?: Source; c?: Source; d?: Source };

interface Box {
  south: number;
  west: number;
  height: number;
  width: number;
}

const SOURCE_QUARTERS = ['c', 'd', 'b', 'a'] as const;
/** No route is older. */
const CLOCKS_SINCE = Date.UTC(2026, 0);
const CLOCKS_UNTIL = Date.UTC(2037, 0);
/** Squares this deep, some 1,000 km wide, are kept as text until they are needed. */
const PACKED_DEPTH = 5;
const TOLERANCE_UNITS = 1;

function readSource(ending: string): Buffer {
  return readFileSync(
    new URL(
      `../data/timezones-1970.geojson.${ending}`,
      import.meta.resolve('geo-tz')
    )
  );
}

const index: { timezones: string[]; lookup: Source } = JSON.parse(
  readSource('index.json').toString()
);
const areaData = readSource('geo.dat');

function rulesOf(name: string): moment.MomentZone {
  const rules = moment.tz.zone(name);
  if (!rules) throw new Error(`moment-timezone does not know ${name}`);
  return rules;
}

function clocksOf(name: string): string {
  const rules = rulesOf(name);
  const changes = rules.untils.filter(
    (ms) =>
      ms > CLOCKS_SINCE &&
      ms < CLOCKS_UNTIL &&
      rules.utcOffset(ms) !== rules.utcOffset(ms - 1)
  );
  return [CLOCKS_SINCE, ...changes]
    .map((ms) => [ms, rules.utcOffset(ms)])
    .join();
}

// The most populous zone names all that keep its time, and wins where two overlap, as in Xinjiang.
const zones: string[] = [];
const indexByClocks = new Map<string, ZoneIndex>();
const indexByName = new Map<string, ZoneIndex>();
for (const name of [...index.timezones].sort(
  (a, b) => rulesOf(b).population - rulesOf(a).population
)) {
  const clocks = clocksOf(name);
  if (!indexByClocks.has(clocks))
    indexByClocks.set(clocks, zones.push(name) - 1);
  indexByName.set(name, indexByClocks.get(clocks)!);
}

/** Corners on the square's edge stay, or a sliver along it would fall to another zone. */
function packRing(ring: Ring, { south, west, height, width }: Box): string {
  const corners = ring.map(([lon, lat]) => ({
    x: Math.round(((lon - west) / width) * SQUARE_UNITS),
    y: Math.round(((lat - south) / height) * SQUARE_UNITS),
  }));
  const kept: typeof corners = [];
  let from = 0;
  corners.forEach(({ x, y }, to) => {
    const isOnEdge = x % SQUARE_UNITS === 0 || y % SQUARE_UNITS === 0;
    if (!isOnEdge && to < corners.length - 1) return;
    const stretch = corners.slice(from, to + 1);
    kept.push(...simplify(stretch, TOLERANCE_UNITS, true).slice(0, -1));
    from = to;
  });
  return polyline.encode(
    kept.map(({ x, y }) => [y, x]),
    0
  );
}

function borderSquare(areas: Area[], box: Box): Square {
  const zoneOf = (area: Area): ZoneIndex =>
    indexByName.get(area.properties.tzid)!;
  const rest = Math.max(...areas.map(zoneOf));
  const parts = areas
    .filter((area) => zoneOf(area) !== rest)
    .sort((a, b) => zoneOf(a) - zoneOf(b))
    .map((area): BorderSquare['parts'][number] => {
      const { geometry } = area;
      const rings =
        geometry.type === 'Polygon'
          ? geometry.coordinates
          : geometry.coordinates.flat();
      return [zoneOf(area), ...rings.map((ring) => packRing(ring, box))];
    });
  return parts.length > 0 ? { parts, rest } : rest;
}

function firstZoneIn(square: Square): ZoneIndex {
  if (typeof square === 'number') return square;
  if (typeof square === 'string') return firstZoneIn(JSON.parse(square));
  return Array.isArray(square) ? firstZoneIn(square[0]) : square.rest;
}

function reduced(source: Source, box: Box, depth: number): Square {
  if (Array.isArray(source))
    return Math.min(
      ...source.map((zone) => indexByName.get(index.timezones[zone])!)
    );
  if ('pos' in source) {
    const bytes = areaData.subarray(source.pos, source.pos + source.len);
    return borderSquare(decode(new Pbf(bytes)).features, box);
  }
  const [height, width] = [box.height / 2, box.width / 2];
  const land = SOURCE_QUARTERS.map((key, quarter) => {
    const south = box.south + (quarter >> 1) * height;
    const west = box.west + (quarter & 1) * width;
    const inner = source[key];
    return inner && reduced(inner, { south, west, height, width }, depth + 1);
  });
  const shore = firstZoneIn(land.find((square) => square !== undefined)!);
  const quarters = land.map((square) => square ?? shore);
  if (quarters.every((square) => square === shore)) return shore;
  return depth === PACKED_DEPTH ? JSON.stringify(quarters) : quarters;
}

const { lat, lon } = WORLD_REACH;
const world = reduced(
  index.lookup,
  { south: -lat, west: -lon, height: 2 * lat, width: 2 * lon },
  0
);
const folder = new URL('../src/time/zoneMap/generated/', import.meta.url);
mkdirSync(folder, { recursive: true });
writeFileSync(
  new URL('zoneMap.json', folder),
  JSON.stringify({ zones, world })
);
