import type { LonLat, OsmTags } from '../common';

export type Layer =
  'green' | 'water' | 'waterway' | 'road' | 'place' | 'building' | 'number';

export interface FeatureClass {
  layer: Layer;
  kind: string;
  minZoom: number;
}

export interface MapFeature extends FeatureClass {
  name: string;
  /** One point for a place or a house number, one line for a road or waterway, and rings, the outer first, for an area. */
  parts: LonLat[][];
}

type Kinds = Map<string | undefined, [kind: string, minZoom: number]>;

export const MIN_ZOOM = 4;
export const MAX_STREET_ZOOM = 14;
/** Buildings and house numbers have these tiles to themselves, so that the streets stay a small download. */
export const BUILDING_ZOOM = 15;

const ROADS: Kinds = new Map([
  ['motorway', ['highway', MIN_ZOOM]],
  ['trunk', ['highway', 5]],
  ['primary', ['major', 7]],
  ['secondary', ['major', 9]],
  ['tertiary', ['medium', 10]],
  ['motorway_link', ['medium', 11]],
  ['trunk_link', ['medium', 11]],
  ['primary_link', ['medium', 11]],
  ['secondary_link', ['minor', 12]],
  ['tertiary_link', ['minor', 12]],
  ['unclassified', ['minor', 11]],
  ['residential', ['minor', 11]],
  ['living_street', ['minor', 12]],
  ['road', ['minor', 12]],
  ['pedestrian', ['service', 13]],
  ['service', ['service', 13]],
  ['track', ['service', 14]],
]);

const WATERWAYS: Kinds = new Map([
  ['river', ['river', 8]],
  ['canal', ['river', 11]],
  ['stream', ['stream', 13]],
]);

const PLACES: Kinds = new Map([
  ['city', ['city', MIN_ZOOM]],
  ['town', ['town', 7]],
  ['village', ['village', 10]],
  ['suburb', ['village', 11]],
  ['hamlet', ['hamlet', 12]],
  ['neighbourhood', ['hamlet', 13]],
]);

const WATER_USES = new Set<string | undefined>(['reservoir', 'basin']);
const GREEN_USES = new Set<string | undefined>([
  'forest',
  'wood',
  'park',
  'golf_course',
  'recreation_ground',
  'cemetery',
]);

function lookUp(
  layer: Layer,
  kinds: Kinds,
  value: string | undefined
): FeatureClass | undefined {
  const found = kinds.get(value);
  return found && { layer, kind: found[0], minZoom: found[1] };
}

export function classifyPlace(tags: OsmTags): FeatureClass | undefined {
  return tags.name ? lookUp('place', PLACES, tags.place) : undefined;
}

export function classifyHouseNumber(
  tags: OsmTags
): Omit<MapFeature, 'parts'> | undefined {
  const name = tags['addr:housenumber'];
  return name
    ? { layer: 'number', kind: 'number', minZoom: BUILDING_ZOOM, name }
    : undefined;
}

export function classifyLine(tags: OsmTags): FeatureClass | undefined {
  if (tags.natural === 'coastline') {
    return { layer: 'waterway', kind: 'coast', minZoom: 7 };
  }
  if (tags.route === 'ferry') {
    return { layer: 'waterway', kind: 'ferry', minZoom: 8 };
  }
  return (
    lookUp('road', ROADS, tags.highway) ??
    lookUp('waterway', WATERWAYS, tags.waterway)
  );
}

export function classifyArea(tags: OsmTags): FeatureClass | undefined {
  if (tags.building && tags.building !== 'no') {
    return { layer: 'building', kind: 'building', minZoom: BUILDING_ZOOM };
  }
  if (
    tags.natural === 'water' ||
    tags.waterway === 'riverbank' ||
    WATER_USES.has(tags.landuse)
  ) {
    return { layer: 'water', kind: 'water', minZoom: MIN_ZOOM };
  }
  if (
    [tags.leisure, tags.landuse, tags.natural].some((use) =>
      GREEN_USES.has(use)
    )
  ) {
    return { layer: 'green', kind: 'green', minZoom: 8 };
  }
  return undefined;
}

export function isArea(layer: Layer): boolean {
  return layer === 'water' || layer === 'green' || layer === 'building';
}

export function isPoint(layer: Layer): boolean {
  return layer === 'place' || layer === 'number';
}
