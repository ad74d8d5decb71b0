import { resolveLimits } from '@route-optimizer/core/model';
import { ApiError } from '../common';
import type { Vehicle } from '../generated';
import { toHundredths, type ResolvedVehicle } from './rules';

function impossibility({ weightT, axles, axleLoadT }: Vehicle): string | null {
  if (!weightT || !axleLoadT) return null;
  if (axleLoadT > weightT)
    return `cannot be more than the whole weight of ${weightT} t`;
  return axles && toHundredths(axles * axleLoadT) < toHundredths(weightT)
    ? `is too low for ${axles} axles to carry ${weightT} t`
    : null;
}

/** Refuses sizes that no vehicle can have together. */
export function resolveVehicle(vehicle: Vehicle): ResolvedVehicle {
  const message = impossibility(vehicle);
  if (message) {
    const path = 'vehicle.axleLoadT';
    throw new ApiError('invalid_request', `${path} ${message}.`, {
      fields: [{ path, message }],
    });
  }
  return resolveLimits(vehicle);
}

export function vehicleKey(vehicle: Vehicle): string {
  return Object.values(resolveLimits(vehicle)).join();
}

/** Equal for vehicles that drive the same roads at the same speeds. */
export function roadsKey(vehicle: Vehicle): string {
  return vehicleKey({ ...vehicle, doorSide: 'any' });
}
