import type {
  DriverHours,
  VehicleLimits,
  VehicleProfile,
  VehicleType,
} from './model';

const UNLIMITED = {
  maxSpeedKmh: null,
  heightM: null,
  weightT: null,
  avoidTolls: false,
  hours: { kind: 'none' },
} as const;

/** Each one's id is its type. */
export const BUILT_IN_VEHICLES: Record<VehicleType, VehicleProfile> = {
  car: { ...UNLIMITED, id: 'car', name: 'Car', type: 'car' },
  van: {
    ...UNLIMITED,
    id: 'van',
    name: 'Van',
    type: 'van',
    heightM: 2.6,
    weightT: 3.5,
  },
  truck: {
    ...UNLIMITED,
    id: 'truck',
    name: 'Truck',
    type: 'truck',
    maxSpeedKmh: 90,
    heightM: 4,
    weightT: 18,
  },
};

export const DEFAULT_WORKDAY: Extract<DriverHours, { kind: 'workday' }> = {
  kind: 'workday',
  dayStart: '08:00',
  dayEnd: '18:00',
  lunchAt: '12:30',
  lunchMin: 30,
};

/** The part of a profile that goes to the server. */
export function limitsOf(vehicle: VehicleLimits): VehicleLimits {
  const { type, maxSpeedKmh, heightM, weightT, avoidTolls } = vehicle;
  return { type, maxSpeedKmh, heightM, weightT, avoidTolls };
}
