import { type Point, pointKey } from '../geo';
import {
  type ResolvedLimits,
  resolveLimits,
  type VehicleLimits,
} from '../model';
import {
  instantIn,
  type IsoInstant,
  type Seconds,
  timeOf,
  zoneAt,
} from '../time';
import type { Road } from './Cells';
import { checkAnswer } from './client';
import type { Capabilities, Closure, Conditions, Door, Matrix } from './ports';

/** A part of a road that is closed at times. Its ends are in seconds of the drive on empty roads. */
export interface Ban {
  start: Seconds;
  end: Seconds;
  closed: [from: Seconds, until: Seconds][];
}

/** The drives on empty roads between a point and the edge of the ban that shuts it in. */
export interface BanDepth {
  wayIn: Seconds;
  wayOut: Seconds;
}

/** A road, and the times for which the server gave it. */
export interface RoutedRoad extends Road {
  departAt: IsoInstant;
  takesSeconds?: Seconds;
  bans?: Ban[];
}

/** All of a road table but its cells. Points are named by `pointKey`. */
export interface TableFacts {
  vehicle: ResolvedLimits;
  departAt: IsoInstant;
  /** When the first cells and the latest conditions were fetched. Both are 0 where the approaches are not the server's. */
  fetchedAt: Seconds;
  checkedAt: Seconds;
  capabilities: Capabilities | null;
  conditions: Conditions;
  /** The departure by the clock that the hourly factors go by. */
  trafficFrom: IsoInstant;
  /** Too wide for every pair to be routed: the gaps are estimated. */
  isWide: boolean;
  points: Door[];
  /** In metres, for the points that are far from the road they are served from. */
  roadGaps: Record<string, number | undefined>;
  /** When timed bans close every way to a point. */
  closures: Record<string, Closure[] | undefined>;
  /** Of those points. Null where the whole route lies behind the ban, and never meets it. */
  banDepths: Record<string, BanDepth | null | undefined>;
  /** Some cell's only road is closed at departure. */
  crossesBans?: boolean;
  /** The cells hold until the first of these. Each begins a period with other bans or live reports. */
  changesAt: Seconds[];
  /** The legs that have been routed for those later periods, or to and from a point with closures. */
  laterRoads: Record<string, RoutedRoad | undefined>;
}

export function emptyFacts(
  vehicle: VehicleLimits,
  departAt: IsoInstant,
  now: Seconds
): TableFacts {
  return {
    vehicle: resolveLimits(vehicle),
    departAt,
    fetchedAt: now,
    checkedAt: now,
    capabilities: null,
    conditions: {
      traffic: 'none',
      trafficByHour: { urban: [1], rural: [1] },
      weatherFactor: 1,
    },
    trafficFrom: departAt,
    isWide: false,
    points: [],
    roadGaps: {},
    closures: {},
    banDepths: {},
    changesAt: [],
    laterRoads: {},
  };
}

/** With what an answer says of its `coordinates`. The conditions are those where the route begins. */
export function withAnswer(
  facts: TableFacts,
  coordinates: readonly Point[],
  matrix: Matrix,
  holdsStart: boolean
): TableFacts {
  const { traffic, trafficByHour, weatherFactor, weather } = matrix;
  const { urban, rural } = trafficByHour;
  checkAnswer(
    urban.length > 0 &&
      urban.length === rural.length &&
      [weatherFactor, ...urban, ...rural].every((factor) => factor > 0)
  );
  const roadGaps = { ...facts.roadGaps };
  for (const { index, metres } of matrix.roadGaps ?? [])
    roadGaps[pointKey(coordinates[index])] = metres;
  const closures: Record<string, Closure[]> = {};
  for (const { index, ...closure } of matrix.closures ?? [])
    (closures[pointKey(coordinates[index])] ??= []).push(closure);
  const changesAt = new Set([
    ...facts.changesAt,
    ...(matrix.changesAt ?? []).map(timeOf),
  ]);
  const conditions = holdsStart
    ? { traffic, trafficByHour, weatherFactor, weather }
    : facts.conditions;
  // One live answer makes the whole table age as live traffic does.
  const isLive = traffic === 'live' || facts.conditions.traffic === 'live';
  return {
    ...facts,
    conditions: isLive ? { ...conditions, traffic: 'live' } : conditions,
    trafficFrom: holdsStart
      ? instantIn(timeOf(facts.departAt), zoneAt(coordinates[0]))
      : facts.trafficFrom,
    roadGaps,
    closures: { ...facts.closures, ...closures },
    crossesBans: facts.crossesBans ?? matrix.crossesBans,
    changesAt: Array.from(changesAt).sort((a, b) => a - b),
  };
}
