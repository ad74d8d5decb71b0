import type {
  Feature,
  FeatureCollection,
  MultiLineString,
  MultiPolygon,
  Position,
} from 'geojson';
import geojsonvt from 'geojson-vt';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import vtpbf from 'vt-pbf';
import countries from 'world-atlas/countries-50m.json';
import { nearestTurn } from '../src/shared/map/geometry';
import { TILE_ZOOMS, tileKey } from '../src/shared/map/messages';

const atlas = countries as unknown as Topology<
  Record<'land' | 'countries', GeometryCollection>
>;
/** Antarctica goes round the pole, which a flat map cannot draw. */
const SOUTHERN_LIMIT = -60;
const WHOLE_WORLD = [
  [
    [-180, -90],
    [180, -90],
    [180, 90],
    [-180, 90],
    [-180, -90],
  ],
];

/** The atlas is spherical: Russia and Fiji jump from 180 to -180 in mid-outline. */
function unwrap(line: Position[]): Position[] {
  let previous = line[0][0];
  return line.map(([lon, lat]) => [
    (previous = nearestTurn(lon, previous)),
    lat,
  ]);
}

function indexOf(
  geometry: MultiPolygon | MultiLineString
): ReturnType<typeof geojsonvt> {
  const shape: Feature = { type: 'Feature', properties: {}, geometry };
  return geojsonvt(shape, { maxZoom: TILE_ZOOMS.world.max + 1, tolerance: 4 });
}

/** Sea, land and borders from Natural Earth, as base64 vector tiles by `z/x/y`. */
export function worldTiles(): Record<string, string> {
  const land = feature(
    atlas,
    atlas.objects.land
  ) as FeatureCollection<MultiPolygon>;
  const shores = land.features[0].geometry.coordinates.filter(
    ([outline]) => outline[0][1] > SOUTHERN_LIMIT
  );
  const borders = mesh(atlas, atlas.objects.countries, (a, b) => a !== b);
  const layers = Object.entries({
    sea: indexOf({ type: 'MultiPolygon', coordinates: [WHOLE_WORLD] }),
    land: indexOf({
      type: 'MultiPolygon',
      coordinates: shores.map((rings) => rings.map(unwrap)),
    }),
    border: indexOf({
      type: 'MultiLineString',
      coordinates: borders.coordinates.map(unwrap),
    }),
  });
  const tiles: Record<string, string> = {};
  for (let z = TILE_ZOOMS.world.min; z <= TILE_ZOOMS.world.max; z++) {
    for (let x = 0; x < 2 ** z; x++) {
      for (let y = 0; y < 2 ** z; y++) {
        const cut = layers.map(([name, index]) => [
          name,
          index.getTile(z, x, y) ?? { features: [] },
        ]);
        tiles[tileKey({ z, x, y })] = Buffer.from(
          vtpbf.fromGeojsonVt(Object.fromEntries(cut), { version: 2 })
        ).toString('base64');
      }
    }
  }
  return tiles;
}
