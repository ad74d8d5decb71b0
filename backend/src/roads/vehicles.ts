import { resolveLimits, VEHICLE_RANGES } from '@route-optimizer/core/model';
import { ApiError } from '../common';
import type { Vehicle } from '../generated';
import { toHundredths, type ResolvedVehicle } from './rules';

function impossible(field: keyof Vehicle, message: string): ApiError {
  const path = `vehicle.${field}`;
  return new ApiError('invalid_request', `${path} ${message}.`, {
    fields: [{ path, message }],
  });
}

/** Refuses sizes that no vehicle can have together. */
export function resolveVehicle(vehicle: Vehicle): ResolvedVehicle {
  const resolved = resolveLimits(vehicle);
  const { weightT, axles, axleLoadT } = resolved;
  if (axleLoadT > weightT)
    throw impossible(
      'axleLoadT',
      `cannot be more than the whole weight of ${weightT} t`
    );
  if (axleLoadT > VEHICLE_RANGES.axleLoadT.max)
    throw impossible(
      'axles',
      `must be more than ${axles} to carry ${weightT} t`
    );
  if (
    vehicle.weightT &&
    toHundredths(axles * axleLoadT) < toHundredths(weightT)
  )
    throw impossible(
      'axleLoadT',
      `is too low for ${axles} axles to carry ${weightT} t`
    );
  return resolved;
}

export function vehicleKey(vehicle: Vehicle): string {
  return Object.values(resolveLimits(vehicle)).join();
}

/** Equal for vehicles that drive the same roads at the same speeds. */
export function roadsKey(vehicle: Vehicle): string {
  return vehicleKey({ ...vehicle, doorSide: 'any' });
}
