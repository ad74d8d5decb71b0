import type { Vehicle } from '../generated';
import type { ResolvedVehicle } from './rules';

export interface VehicleSize {
  heightM: number;
  weightT: number;
  widthM: number;
  lengthM: number;
}

/** What a vehicle is taken to be where its profile is silent. Car and truck are Valhalla's. */
const USUAL_SIZE: Record<Vehicle['type'], VehicleSize> = {
  car: { heightM: 1.6, weightT: 0.8, widthM: 1.9, lengthM: 2.7 },
  van: { heightM: 2.5, weightT: 3.5, widthM: 2, lengthM: 5.9 },
  truck: { heightM: 4.11, weightT: 21.77, widthM: 2.6, lengthM: 21.64 },
};

/** Limits are kept in hundredths, and a truck of 13 ft 6 in must pass a sign for just that. */
function rounded(size: number): number {
  return Math.round(100 * size) / 100;
}

export function sizeOf({ type, heightM, weightT }: Vehicle): VehicleSize {
  const usual = USUAL_SIZE[type];
  return {
    ...usual,
    heightM: rounded(heightM ?? usual.heightM),
    weightT: rounded(weightT ?? usual.weightT),
  };
}

/** Equal for vehicles that drive the same roads at the same speeds. */
export function vehicleKey(vehicle: Vehicle): string {
  const { heightM, weightT } = sizeOf(vehicle);
  return [
    vehicle.type,
    heightM,
    weightT,
    vehicle.maxSpeedKmh,
    vehicle.avoidTolls ?? false,
  ].join();
}

export function resolveVehicle(vehicle: Vehicle): ResolvedVehicle {
  const size = sizeOf(vehicle);
  const axles = vehicle.axles ?? 2;
  return {
    ...size,
    type: vehicle.type,
    maxSpeedKmh: vehicle.maxSpeedKmh ?? null,
    widthM: vehicle.widthM ?? size.widthM,
    lengthM: vehicle.lengthM ?? Math.min(size.lengthM, 10),
    axles,
    axleLoadT: vehicle.axleLoadT ?? size.weightT / axles,
    hazmat: Boolean(vehicle.hazmat || vehicle.tunnelCode),
    tunnelCode: vehicle.tunnelCode ?? null,
    avoidTolls: vehicle.avoidTolls ?? false,
    avoidFerries: vehicle.avoidFerries ?? false,
    avoidMotorways: vehicle.avoidMotorways ?? false,
    doorSide:
      vehicle.doorSide ?? (vehicle.type === 'truck' ? 'always' : 'busy-roads'),
  };
}
