import { createHash } from 'node:crypto';
import type { Point } from '../../generated';
import type { ResolvedVehicle } from '../rules';
import { roadsKey } from '../vehicles';

// A normalized extract has one short road in the South Pacific, as far from land as can be.
// Asking a server for its name tells what its data was built from, so no setting can be wrong.

export const SEAL_ROAD: [Point, Point] = [
  { lat: -48.877, lon: -123.394 },
  { lat: -48.877, lon: -123.392 },
];
export const SEAL_PREFIX = 'Route Optimizer rules';
/** Raise it when servers must be built again to obey the rules. */
const RULES_VERSION = 1;

export function sealFor(osrmVehicle?: ResolvedVehicle): string {
  const madeFor = osrmVehicle
    ? createHash('sha256')
        .update(roadsKey(osrmVehicle))
        .digest('hex')
        .slice(0, 12)
    : 'all';
  return `${SEAL_PREFIX} ${RULES_VERSION} for ${madeFor}`;
}
