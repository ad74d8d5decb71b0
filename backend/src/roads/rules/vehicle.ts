import type { Vehicle } from '../../generated';

type MayBeNull = 'maxSpeedKmh' | 'tunnelCode';

/** A vehicle with every field filled in. */
export type ResolvedVehicle = {
  [Field in Exclude<keyof Vehicle, MayBeNull>]: NonNullable<Vehicle[Field]>;
} & Required<Pick<Vehicle, MayBeNull>>;
