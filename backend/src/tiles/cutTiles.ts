import { getChildren, type Tile } from '@mapbox/tilebelt';
import type { Feature, Geometry } from 'geojson';
import geojsonvt from 'geojson-vt';
import vtpbf from 'vt-pbf';
import type { Cell } from './featureSpool';
import { joinLines } from './joinLines';
import {
  BUILDING_ZOOM,
  isArea,
  isPoint,
  type Layer,
  type MapFeature,
} from './mapFeature';

type Traits = Omit<MapFeature, 'parts'>;

/** Below this zoom a street is too small to carry its name. */
const STREET_NAME_ZOOM = 12;
/** Of a tile's 4096 units: the app draws a tile 512 points wide, so 8 make a point. */
const TOLERANCE = 5;

function toGeoJson(traits: Traits, geometry: Geometry): Feature {
  return { type: 'Feature', properties: traits, geometry };
}

function geoJsonOf({ features, band }: Cell): Feature[] {
  const shapes: Feature[] = [];
  const streets = new Map<string, MapFeature>();
  for (const { parts, ...traits } of features) {
    if (isPoint(traits.layer)) {
      shapes.push(
        toGeoJson(traits, { type: 'Point', coordinates: parts[0][0] })
      );
    } else if (isArea(traits.layer)) {
      shapes.push(toGeoJson(traits, { type: 'Polygon', coordinates: parts }));
    } else {
      const name = band.maxZoom < STREET_NAME_ZOOM ? '' : traits.name;
      const key = `${traits.kind} ${traits.minZoom} ${name}`;
      const street = streets.get(key);
      if (street) street.parts.push(...parts);
      else streets.set(key, { ...traits, name, parts });
    }
  }
  for (const { parts, ...traits } of streets.values()) {
    for (const line of joinLines(parts)) {
      shapes.push(toGeoJson(traits, { type: 'LineString', coordinates: line }));
    }
  }
  return shapes;
}

function encode(features: geojsonvt.Feature[], zoom: number): Uint8Array {
  const layers: Partial<Record<Layer, { features: geojsonvt.Feature[] }>> = {};
  for (const feature of features) {
    const { layer, kind, name, minZoom } = feature.tags as Traits;
    if (minZoom > zoom) continue;
    const isNamed =
      name !== '' && (layer === 'place' || zoom >= STREET_NAME_ZOOM);
    (layers[layer] ??= { features: [] }).features.push({
      ...feature,
      tags: isNamed ? { kind, name } : { kind },
    });
  }
  // vt-pbf takes geojson-vt's tiles, where its typings ask for whole indexes.
  return vtpbf.fromGeojsonVt(layers as never, { version: 2 });
}

/** Yields every tile of a cell that has something to show, as a Mapbox vector tile. */
export function* cutTiles(
  cell: Cell
): Generator<[tile: Tile, data: Uint8Array]> {
  const { minZoom, maxZoom } = cell.band;
  const index = geojsonvt(
    { type: 'FeatureCollection', features: geoJsonOf(cell) },
    // geojson-vt leaves its last zoom unsimplified, which only the corners of buildings need.
    { maxZoom: BUILDING_ZOOM, indexMaxZoom: 0, tolerance: TOLERANCE }
  );
  const waiting: Tile[] = [[cell.x, cell.y, minZoom]];
  for (const tile of waiting) {
    const [x, y, zoom] = tile;
    const cut = index.getTile(zoom, x, y);
    if (!cut) continue;
    const data = encode(cut.features, zoom);
    if (data.length > 0) yield [tile, data];
    if (zoom < maxZoom) waiting.push(...getChildren(tile));
  }
}
