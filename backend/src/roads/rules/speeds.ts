import type { WayRules } from './readWay';
import { RANK, rankOf, type RoadClass } from './roadClasses';
import { IS_IN_CLASS, type ResolvedVehicle } from './vehicle';

/** What a car keeps up between junctions on an empty road. */
const CRUISING_KMH: Record<RoadClass, [rural: number, urban: number]> = {
  motorway: [112, 105],
  trunk: [90, 80],
  primary: [75, 50],
  secondary: [65, 45],
  tertiary: [55, 40],
  unclassified: [45, 35],
  residential: [35, 32],
  living_street: [15, 15],
  service: [20, 18],
  track: [15, 12],
  ferry: [15, 15],
};
/** Bends and other drivers keep the mean below the limit, least so on the largest roads. */
const SHARE_OF_LIMIT = { fast: 0.98, other: 0.95 };
const SHARE_ON_SURFACE = { cobbled: 0.85, unpaved: 0.6 };
const CURVE_KMH = { slipRoad: 60, roundabout: 30 };
/** Kilometres of street in a square kilometre. */
const DENSITY = { rural: 3, urban: 15 };

export interface Build {
  topKmh: number;
  /** Of a car's speed, off motorways and trunk roads. */
  speedShare: number;
  /** How many times as long as a car it takes to brake and to gather speed. */
  inertia: number;
}

const LIGHT: Build = {
  topKmh: CRUISING_KMH.motorway[0],
  speedShare: 1,
  inertia: 1,
};
const MEDIUM: Build = { topKmh: 84, speedShare: 0.93, inertia: 1.3 };
const HEAVY: Build = { topKmh: 82, speedShare: 0.87, inertia: 1.7 };

export function buildOf(vehicle: ResolvedVehicle): Build {
  if (!IS_IN_CLASS.hgv(vehicle)) return LIGHT;
  return IS_IN_CLASS.heavyHgv(vehicle) ? HEAVY : MEDIUM;
}

export function topKmh(vehicle: ResolvedVehicle): number {
  return Math.min(buildOf(vehicle).topKmh, vehicle.maxSpeedKmh ?? Infinity);
}

/** Equal for vehicles that take the same time on every road and turn. */
export function paceKey(vehicle: ResolvedVehicle): string {
  return [
    vehicle.type === 'truck',
    buildOf(vehicle).inertia,
    topKmh(vehicle),
  ].join();
}

/** Driveways and tracks are mapped too unevenly to tell a town by. */
export function countsForDensity(way: WayRules): boolean {
  return rankOf(way) < RANK.service && !way.isLink;
}

/** From 0 in open country to 1 in a city. */
export function urbanShare(kmPerSquareKm: number): number {
  const share =
    (kmPerSquareKm - DENSITY.rural) / (DENSITY.urban - DENSITY.rural);
  return Math.min(1, Math.max(0, share));
}

/** For a router that does not say where it drove. Slow legs are those in town. */
export function urbanShareAtSpeed(
  meanKmh: number,
  vehicle: ResolvedVehicle
): number {
  const [rural, urban] = CRUISING_KMH.secondary.map((kmh) =>
    Math.min(
      kmh * buildOf(vehicle).speedShare,
      (kmh * topKmh(vehicle)) / CRUISING_KMH.primary[0]
    )
  );
  return Math.min(1, Math.max(0, (rural - meanKmh) / (rural - urban)));
}

/** Between junctions on an empty road, where `urban` is its `urbanShare`. */
export function speedKmh(
  way: WayRules,
  forward: boolean,
  urban: number,
  vehicle: ResolvedVehicle
): number {
  const [inCountry, inCity] = CRUISING_KMH[way.roadClass];
  if (way.roadClass === 'ferry') return way.ferryKmh ?? inCountry;
  const { limitKmh = Infinity, hgvLimitKmh = Infinity } = forward
    ? way.forward
    : way.backward;
  const build = buildOf(vehicle);
  const limit = build === LIGHT ? limitKmh : Math.min(limitKmh, hgvLimitKmh);
  const isFast = rankOf(way) <= RANK.trunk;
  const cruising =
    (inCountry + (inCity - inCountry) * urban) *
    (way.surface ? SHARE_ON_SURFACE[way.surface] : 1);
  const car = Math.min(
    cruising,
    limit * SHARE_OF_LIMIT[isFast ? 'fast' : 'other'],
    way.isLink ? CURVE_KMH.slipRoad : Infinity,
    way.isRoundabout ? CURVE_KMH.roundabout : Infinity
  );
  return Math.min(isFast ? car : car * build.speedShare, topKmh(vehicle));
}
