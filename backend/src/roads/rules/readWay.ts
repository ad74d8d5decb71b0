import type { OsmTags } from '../../common';
import { byRuleTags } from './byRuleTags';
import type { Clause } from './clauses';
import { inForceAt } from './hours';
import { readClauses, type Direction } from './readClauses';
import { narrowSign, sizeSigns } from './readLimits';
import {
  accessClauses,
  accessReading,
  admitsDeliveries,
  furtherBans,
  hazmatSigns,
  motorTagsOnly,
  openingHoursSign,
  SIGN_KEY,
  signOf,
  tollSign,
} from './readSigns';
import { RANK, ROAD_CLASSES, type RoadClass } from './roadClasses';
import { barsAll, type Access, type Sign } from './signs';
import { readKmh, readSeconds } from './units';

/** One direction of a way. */
export interface Passage {
  signs: Sign[];
  limitKmh?: number;
  hgvLimitKmh?: number;
}

/** Plain JSON without names or ids, so that a map has few distinct ones. */
export interface WayRules {
  roadClass: RoadClass;
  isLink: boolean;
  isRoundabout: boolean;
  /** A road for fast traffic alone, where nobody may stop. */
  isExpressway: boolean;
  surface?: 'cobbled' | 'unpaved';
  structure?: 'bridge' | 'tunnel';
  /** Of a ferry's whole way, until `withLength` turns it into `ferryKmh`. */
  crossingSeconds?: number;
  ferryKmh?: number;
  forward: Passage;
  backward: Passage;
}

const WAY_KEY =
  /^(highway|route|ferry|duration|junction|motorroad|service|area|surface|smoothness|impassable|4wd_only|ice_road|winter_road|disused|foot|bicycle|barrier|bridge|tunnel|zone:traffic)$|maxspeed/;
/** Not meant for our vehicles, though a tag may let them in. */
const PATH = /^(pedestrian|busway|footway|cycleway|path|bridleway)$/;
const COBBLED = /^(sett|cobblestone|unhewn_cobblestone)/;
const UNPAVED =
  /^(unpaved|compacted|(fine_)?gravel|pebblestone|dirt|earth|ground|grass|mud|sand|rock)$/;
const DOUBTFUL_IF_YES = ['4wd_only', 'ice_road', 'winter_road', 'disused'];
/** Where a limit is named after its law or its zone, as in `DE:zone30`. */
const SPEED_ZONE_KEYS = [
  'zone:maxspeed',
  'maxspeed:type',
  'source:maxspeed',
  'zone:traffic',
];
const ALWAYS_BARRED: Clause<Access>[] = [{ value: 'barred' }];
/** Speeds are the same at every hour, so the limit is that of a weekday's late morning. */
const WORKING_HOUR = Date.parse('2025-10-15T11:00Z');

function classOf({ highway = '', route }: OsmTags): RoadClass | undefined {
  if (route === 'ferry' || route === 'shuttle_train') return 'ferry';
  if (highway === 'road') return 'unclassified';
  if (PATH.test(highway)) return 'living_street';
  const name = highway.replace(/_link$/, '');
  return ROAD_CLASSES.find((roadClass) => roadClass === name);
}

function usualFerryAccess(tags: OsmTags): Access {
  const takesCars =
    [tags.motorcar, tags.vehicle].includes('yes') ||
    ROAD_CLASSES.some((name) => name === tags.ferry);
  if (takesCars) return 'open';
  // One that says nothing may carry only people, yet be the one way to an island.
  return (tags.foot ?? tags.bicycle ?? tags.ferry) ? 'barred' : 'last-resort';
}

function usualAccess(tags: OsmTags): Access {
  if (tags.route === 'ferry') return usualFerryAccess(tags);
  if (PATH.test(tags.highway ?? '') || tags.service === 'emergency_access')
    return 'barred';
  const isDoubtful =
    tags.highway === 'track' ||
    tags.smoothness === 'horrible' ||
    /^(bollard|block)$/.test(tags.barrier ?? '') ||
    DOUBTFUL_IF_YES.some((key) => tags[key] === 'yes');
  return isDoubtful ? 'last-resort' : 'open';
}

function accessSign(tags: OsmTags, direction: Direction): Sign[] {
  const usual = usualAccess(tags);
  const isShoppingStreet =
    tags.highway === 'pedestrian' && admitsDeliveries(tags);
  const counted =
    usual === 'barred' && !isShoppingStreet ? motorTagsOnly(tags) : tags;
  return signOf('vehicleBan', accessClauses(counted, direction, usual));
}

function isRoundabout({ junction }: OsmTags): boolean {
  return junction === 'roundabout' || junction === 'circular';
}

function oneWaySign(tags: OsmTags, direction: Direction): Sign[] {
  function only(allowed: Direction): Access {
    return direction === allowed ? 'open' : 'barred';
  }
  const reading = accessReading((text) => {
    if (/^(yes|true|1)$/.test(text)) return only('forward');
    if (/^(-1|reverse)$/.test(text)) return only('backward');
    if (/^(no|false|0|alternating)$/.test(text)) return 'open';
    return text === 'reversible' ? 'barred' : undefined;
  });
  const isImplied = tags.highway === 'motorway' || isRoundabout(tags);
  return signOf('oneWay', [
    ...readClauses(tags, 'oneway', direction, reading),
    { value: isImplied ? only('forward') : 'open' },
  ]);
}

function speedLimits(
  tags: OsmTags,
  direction: Direction
): Omit<Passage, 'signs'> {
  const maxspeed = SPEED_ZONE_KEYS.map((key) => tags[key] ?? '').find(readKmh);
  const clauses = readClauses({ maxspeed, ...tags }, 'maxspeed', direction, {
    valueOf: readKmh,
    frees: () => false,
  }).filter(
    ({ hours, withHazmat, forStops, isUnclear }) =>
      !(withHazmat ?? forStops ?? isUnclear) &&
      (!hours || hours.every(inForceAt({ lat: 0, lon: 0 }, WORKING_HOUR)))
  );
  const forAll = clauses.find(({ vehicles, sizes }) => !vehicles && !sizes);
  const forLarger = clauses.filter(({ vehicles, sizes }) => vehicles ?? sizes);
  return {
    ...(forAll && { limitKmh: forAll.value }),
    ...(forLarger.length > 0 && {
      hgvLimitKmh: Math.min(...forLarger.map(({ value }) => value)),
    }),
  };
}

function passageOf(
  tags: OsmTags,
  roadClass: RoadClass,
  direction: Direction
): Passage {
  const signs = [
    ...oneWaySign(tags, direction),
    ...accessSign(tags, direction),
    ...furtherBans(tags, direction),
    ...sizeSigns(tags, direction),
    ...(RANK[roadClass] > RANK.tertiary ? narrowSign(tags) : []),
    ...hazmatSigns(tags, direction),
    ...(roadClass === 'motorway' ? signOf('motorway', ALWAYS_BARRED) : []),
    ...(roadClass === 'ferry'
      ? [
          ...signOf('ferry', ALWAYS_BARRED),
          ...openingHoursSign(tags, 'vehicleBan'),
        ]
      : []),
    ...tollSign(tags, direction),
  ];
  const closed = signs.find(barsAll);
  return closed
    ? { signs: [closed] }
    : { signs, ...speedLimits(tags, direction) };
}

function surfaceOf({ surface = '' }: OsmTags): WayRules['surface'] {
  if (COBBLED.test(surface)) return 'cobbled';
  return UNPAVED.test(surface) ? 'unpaved' : undefined;
}

function structureOf({
  bridge = 'no',
  tunnel = 'no',
}: OsmTags): WayRules['structure'] {
  if (tunnel !== 'no') return 'tunnel';
  return bridge === 'no' ? undefined : 'bridge';
}

/** Whether any vehicle may drive this direction at any hour. */
export function mayEverDrive(way: WayRules, forward: boolean): boolean {
  return !(forward ? way.forward : way.backward).signs.some(barsAll);
}

const readRoad = byRuleTags([WAY_KEY, SIGN_KEY], (tags): WayRules | null => {
  const roadClass = classOf(tags);
  const isImpassable =
    tags.impassable === 'yes' ||
    /^(impassable|very_horrible)$/.test(tags.smoothness ?? '');
  if (!roadClass || isImpassable || tags.area === 'yes') return null;
  const way: WayRules = {
    roadClass,
    isLink: tags.highway?.endsWith('_link') ?? false,
    isRoundabout: isRoundabout(tags),
    isExpressway: roadClass === 'motorway' || tags.motorroad === 'yes',
    surface: surfaceOf(tags),
    structure: structureOf(tags),
    crossingSeconds:
      roadClass === 'ferry' ? readSeconds(tags.duration ?? '') : undefined,
    forward: passageOf(tags, roadClass, 'forward'),
    backward: passageOf(tags, roadClass, 'backward'),
  };
  return mayEverDrive(way, true) || mayEverDrive(way, false) ? way : null;
});

/** Null for a way that no vehicle ever drives. */
export function readWay(tags: OsmTags): WayRules | null {
  return (tags.highway ?? tags.route) ? readRoad(tags) : null;
}

/** Spreads a ferry's duration over the length of its whole way. */
export function withLength(way: WayRules, metres: number): WayRules {
  const { crossingSeconds, ...rest } = way;
  return crossingSeconds && metres > 0
    ? { ...rest, ferryKmh: (3.6 * metres) / crossingSeconds }
    : way;
}
