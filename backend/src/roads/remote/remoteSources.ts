import { DEFAULT_LIMITS } from '@route-optimizer/core/model';
import { LRUCache } from 'lru-cache';
import type { Logger } from '../../common';
import type { Capabilities } from '../../generated';
import { FULL_CAPABILITIES } from '../capabilities';
import type { RoadEngine } from '../roadEngine';
import { isHgv, LIGHT_AXLES, type ResolvedVehicle } from '../rules';
import { roadsKey } from '../vehicles';
import { createOsrmRouter } from './osrmRouter';
import { createRemoteEngine } from './remoteEngine';
import type { RemoteRouter } from './remoteRouter';
import { SEAL_PREFIX, SEAL_ROAD, sealFor } from './seal';
import { createValhallaRouter, VALHALLA_MAX_PAIRS } from './valhallaRouter';

/** A server may be given other data while we run. */
const SEAL_KEPT_MS = 60_000;
/** Valhalla searches the whole area from every stop. */
const VALHALLA_FULL_MATRIX_KM = 150;
/** Valhalla takes a longer vehicle for one of its default length. */
const VALHALLA_LONGEST_M = 50;
const SIZES = [
  'heightM',
  'widthM',
  'lengthM',
  'weightT',
  'axles',
  'axleLoadT',
] as const;
const NEEDS_NORMALIZING: string[] = [...SIZES, 'hazmat', 'tunnelCode'];
const NOT_NORMALIZED =
  'was not built from the extract that "route-optimizer normalize" writes';

/** Asks what a server's data was built from, and warns once if that is not `expected`. */
function sealReader(
  router: RemoteRouter,
  expected: string,
  warn: () => void
): () => Promise<string> {
  let last = expected;
  const seals = new LRUCache<string, string>({
    max: 1,
    ttl: SEAL_KEPT_MS,
    async fetchMethod() {
      const seal = await router.nameAt(SEAL_ROAD[0]);
      if (seal !== expected && seal !== last) warn();
      return (last = seal);
    },
  });
  return () => seals.forceFetch(expected);
}

function isOrdinaryCar(vehicle: ResolvedVehicle): boolean {
  return (
    vehicle.type === 'car' &&
    !vehicle.hazmat &&
    SIZES.every((size) => vehicle[size] <= DEFAULT_LIMITS.car[size])
  );
}

function valhallaRefusal(
  vehicle: ResolvedVehicle,
  isNormalized: boolean
): string | null {
  if (!isNormalized)
    return isOrdinaryCar(vehicle)
      ? null
      : `This server routes only cars of the usual size. It would miss limits on this vehicle, since its Valhalla ${NOT_NORMALIZED}.`;
  if (vehicle.lengthM > VALHALLA_LONGEST_M)
    return `This server routes vehicles of at most ${VALHALLA_LONGEST_M} m.`;
  const needsTruckRules =
    vehicle.hazmat ||
    vehicle.axles > LIGHT_AXLES.axles ||
    vehicle.axleLoadT > LIGHT_AXLES.axleLoadT;
  return needsTruckRules && !isHgv(vehicle)
    ? `This server obeys rules on dangerous goods, on more than ${LIGHT_AXLES.axles} axles and on axle loads over ${LIGHT_AXLES.axleLoadT} t only for trucks. Make this vehicle a truck.`
    : null;
}

export interface MainSource {
  engine: RoadEngine;
  capabilities: () => Capabilities;
  /** Why it would not obey all of this vehicle's limits, or null. */
  refusal: (vehicle: ResolvedVehicle) => Promise<string | null>;
}

export async function openValhalla(
  url: string,
  logger: Logger
): Promise<MainSource> {
  const router = createValhallaRouter(url);
  const readSeal = sealReader(router, sealFor(), () =>
    logger.warn(
      `The Valhalla server ${NOT_NORMALIZED}, so only cars are routed, by its own rules and speeds.`
    )
  );
  // A server that is down now is reported to the first caller.
  let seal = await readSeal().catch(() => '');
  return {
    engine: createRemoteEngine(router),
    capabilities: () => ({
      fullMatrixKm: VALHALLA_FULL_MATRIX_KM,
      pairsPerCall: VALHALLA_MAX_PAIRS,
      vehicleRules: FULL_CAPABILITIES.vehicleRules.filter(
        (field) => seal === sealFor() || !NEEDS_NORMALIZING.includes(field)
      ),
    }),
    async refusal(vehicle) {
      seal = await readSeal();
      return valhallaRefusal(vehicle, seal === sealFor());
    },
  };
}

export interface OsrmSource {
  engine: RoadEngine;
  serves: (vehicle: ResolvedVehicle) => Promise<boolean>;
}

export function openOsrm(
  url: string,
  prepared: ResolvedVehicle,
  logger: Logger
): OsrmSource {
  const router = createOsrmRouter(url);
  const readSeal = sealReader(router, sealFor(prepared), () =>
    logger.warn(
      `The OSRM server ${NOT_NORMALIZED} for a ${prepared.type}. On a plain extract it routes only the car, by its own rules and speeds.`
    )
  );
  return {
    engine: createRemoteEngine(router),
    async serves(vehicle) {
      if (roadsKey(vehicle) !== roadsKey(prepared)) return false;
      const seal = await readSeal();
      return seal.startsWith(SEAL_PREFIX)
        ? seal === sealFor(prepared)
        : isOrdinaryCar(vehicle);
    },
  };
}
