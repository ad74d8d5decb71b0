import type { OsmTags } from '../../common';
import { PROMINENCE } from '../indexFormat';
import { namesOf } from './mapTags';

const PLACE_KEYS = [
  'amenity',
  'shop',
  'tourism',
  'leisure',
  'historic',
  'office',
  'craft',
  'healthcare',
  'club',
  'building',
  'man_made',
  'mountain_pass',
];
const PLACE_VALUES: Record<string, string[]> = {
  railway: ['station', 'halt'],
  aeroway: ['aerodrome', 'terminal'],
  aerialway: ['station'],
  natural: [
    'peak',
    'beach',
    'cave_entrance',
    'spring',
    'water',
    'volcano',
    'rock',
    'stone',
    'arch',
    'cape',
    'gorge',
    'tree',
  ],
  waterway: ['waterfall'],
  landuse: ['cemetery', 'industrial', 'retail', 'commercial'],
  highway: ['services', 'rest_area'],
  place: ['farm', 'isolated_dwelling'],
};
const SIGHT_VALUES = {
  tourism: [
    'attraction',
    'museum',
    'gallery',
    'viewpoint',
    'zoo',
    'aquarium',
    'theme_park',
    'artwork',
  ],
  amenity: [
    'place_of_worship',
    'monastery',
    'theatre',
    'arts_centre',
    'planetarium',
  ],
  building: ['cathedral', 'church', 'castle', 'palace'],
  leisure: ['park', 'garden', 'stadium', 'nature_reserve'],
  man_made: ['bridge', 'lighthouse', 'tower', 'windmill'],
  natural: PLACE_VALUES.natural,
  waterway: PLACE_VALUES.waterway,
};
const FACILITY_VALUES = {
  amenity: [
    'parking',
    'parking_entrance',
    'bicycle_parking',
    'bicycle_rental',
    'car_sharing',
    'charging_station',
    'bus_station',
    'shelter',
    'taxi',
    'toilets',
    'post_box',
  ],
  highway: ['bus_stop', 'platform'],
  railway: ['tram_stop', 'platform', 'subway_entrance'],
  public_transport: ['platform', 'stop_position'],
  tourism: ['information'],
};

function hasAny(tags: OsmTags, values: Record<string, string[]>): boolean {
  return Object.keys(values).some((key) =>
    values[key].includes(tags[key] ?? '')
  );
}

function hasArticle(tags: OsmTags): boolean {
  return 'wikidata' in tags || 'wikipedia' in tags;
}

/** Any other square is a street, and an address on it needs a number. */
function isFamousSquare(tags: OsmTags): boolean {
  return (
    hasArticle(tags) &&
    (tags.place === 'square' ||
      (tags.highway === 'pedestrian' &&
        (tags.area === 'yes' || tags.type === 'multipolygon')))
  );
}

export function prominenceOf(tags: OsmTags): number {
  if ('historic' in tags || hasAny(tags, SIGHT_VALUES) || isFamousSquare(tags))
    return hasArticle(tags) ? PROMINENCE.landmark : PROMINENCE.sight;
  return hasAny(tags, FACILITY_VALUES)
    ? PROMINENCE.facility
    : PROMINENCE.ordinary;
}

/** The names under which an element can be a stop: a museum, a shop, a named house. */
export function placeNamesOf(tags: OsmTags): string[] {
  const houseName = tags['addr:housename'];
  if (!tags.name && !houseName) return [];
  const isSignpost =
    tags.information !== undefined && tags.information !== 'office';
  const isPlace =
    !isSignpost &&
    (PLACE_KEYS.some((key) => key in tags) ||
      hasAny(tags, PLACE_VALUES) ||
      isFamousSquare(tags));
  return [
    ...new Set([...(isPlace ? namesOf(tags) : []), houseName ?? '']),
  ].filter((name) => /\p{L}.*\p{L}/u.test(name));
}
