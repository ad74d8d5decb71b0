import type { ClockTime, IsoInstant } from '../time';
import type { Capacity } from './load';
import type { Quantity } from './units';

export type VehicleType = 'car' | 'van' | 'truck';
/** On which two-way roads the door must be on the driving side. */
export type DoorSide = 'any' | 'busy-roads' | 'always';
/** The ADR code of a load of dangerous goods. */
export type TunnelCode = 'B' | 'C' | 'D' | 'E';

interface Sizes {
  maxSpeedKmh: number;
  heightM: number;
  widthM: number;
  lengthM: number;
  weightT: number;
  axles: number;
  axleLoadT: number;
}

export type VehicleSize = keyof Sizes;

/** Null for a count. */
export const SIZE_QUANTITIES = {
  maxSpeedKmh: 'speed',
  heightM: 'height',
  widthM: 'height',
  lengthM: 'height',
  weightT: 'weight',
  axles: null,
  axleLoadT: 'weight',
} as const satisfies Record<VehicleSize, Quantity | null>;

/** All that routing needs to know of a vehicle. */
export interface ResolvedLimits extends Sizes {
  type: VehicleType;
  doorSide: DoorSide;
  hazmat: boolean;
  tunnelCode: TunnelCode | null;
  avoidTolls: boolean;
  avoidFerries: boolean;
  avoidMotorways: boolean;
}

type Defaulted = VehicleSize | 'doorSide';

/** Null stands for the type's default. */
export type VehicleLimits = Omit<ResolvedLimits, Defaulted> & {
  [Field in Defaulted]: ResolvedLimits[Field] | null;
};

export interface Workday {
  kind: 'workday';
  dayStart: ClockTime;
  dayEnd: ClockTime;
  lunchAt: ClockTime;
  lunchMin: number;
}

/** `us` is 70 hours in 8 days, and `us-60` is 60 hours in 7. */
export type DrivingLaw = 'eu' | 'us' | 'us-60';
export type DriverHours = { kind: 'none' | DrivingLaw } | Workday;

/** How the driver's real drives compare with the map's. */
export interface Pace {
  /** 1.12 is 12% slower. */
  factor: number;
  /** A pace that the user `set` is never replaced by a learned one. */
  source: 'default' | 'learned' | 'set';
  /** Routes completed before this teach nothing. */
  resetAt: IsoInstant | null;
}

export interface VehicleProfile extends VehicleLimits {
  id: string;
  name: string;
  hours: DriverHours;
  capacity: Capacity;
  /** Null for a vehicle that does not go back to reload. */
  reloadMin: number | null;
  pace: Pace;
}

/** The one set of default sizes, for the app, the command and the API. The truck is a rigid lorry. */
export const DEFAULT_LIMITS: Record<
  VehicleType,
  Pick<ResolvedLimits, Defaulted>
> = {
  car: {
    maxSpeedKmh: 140,
    heightM: 1.6,
    widthM: 1.8,
    lengthM: 4.5,
    weightT: 1.5,
    axles: 2,
    axleLoadT: 1,
    doorSide: 'busy-roads',
  },
  van: {
    maxSpeedKmh: 140,
    heightM: 2.6,
    widthM: 2,
    lengthM: 5.9,
    weightT: 3.5,
    axles: 2,
    axleLoadT: 2.2,
    doorSide: 'busy-roads',
  },
  truck: {
    maxSpeedKmh: 90,
    heightM: 4,
    widthM: 2.55,
    lengthM: 10,
    weightT: 18,
    axles: 2,
    axleLoadT: 11.5,
    doorSide: 'always',
  },
};

/** The driven axle of a two-axle lorry carries 11.5 of its 18 t, the most that the EU allows. */
const HEAVIEST_AXLE = { share: 11.5 / 18, mostT: 11.5 };
/** Gives 18 t two axles, 26 t three and 44 t five. */
const MEAN_AXLE_T = 9;
/** The EU's longest articulated and rigid lorries, with the weight that a shorter kind cannot pass. */
const HEAVY_LORRIES = [
  { overT: 32, lengthM: 16.5 },
  { overT: 18, lengthM: 12 },
];

/** The part of a profile that goes to the server, with every default filled in. */
export function resolveLimits(
  vehicle: Pick<VehicleLimits, 'type'> & {
    [Field in keyof VehicleLimits]?: VehicleLimits[Field] | null;
  }
): ResolvedLimits {
  const defaults = DEFAULT_LIMITS[vehicle.type];
  const weightT = vehicle.weightT ?? defaults.weightT;
  const axles =
    vehicle.axles ??
    Math.max(
      defaults.axles,
      Math.ceil(weightT / Math.min(MEAN_AXLE_T, vehicle.axleLoadT ?? Infinity))
    );
  const heaviestT = Math.min(
    HEAVIEST_AXLE.mostT,
    weightT * HEAVIEST_AXLE.share
  );
  const tunnelCode = vehicle.tunnelCode ?? null;
  return {
    type: vehicle.type,
    maxSpeedKmh: vehicle.maxSpeedKmh ?? defaults.maxSpeedKmh,
    heightM: vehicle.heightM ?? defaults.heightM,
    widthM: vehicle.widthM ?? defaults.widthM,
    lengthM:
      vehicle.lengthM ??
      (HEAVY_LORRIES.find(({ overT }) => weightT > overT) ?? defaults).lengthM,
    weightT,
    axles,
    axleLoadT:
      vehicle.axleLoadT ??
      Math.ceil(Math.max(heaviestT, weightT / axles) * 10 - 1e-9) / 10,
    doorSide: vehicle.doorSide ?? defaults.doorSide,
    hazmat: vehicle.hazmat === true || tunnelCode !== null,
    tunnelCode,
    avoidTolls: vehicle.avoidTolls ?? false,
    avoidFerries: vehicle.avoidFerries ?? false,
    avoidMotorways: vehicle.avoidMotorways ?? false,
  };
}

function builtIn(type: VehicleType, name: string): VehicleProfile {
  return {
    id: type,
    name,
    type,
    maxSpeedKmh: null,
    heightM: null,
    widthM: null,
    lengthM: null,
    weightT: null,
    axles: null,
    axleLoadT: null,
    doorSide: null,
    hazmat: false,
    tunnelCode: null,
    avoidTolls: false,
    avoidFerries: false,
    avoidMotorways: false,
    hours: { kind: 'none' },
    capacity: { weightKg: null, volumeM3: null, parcels: null },
    reloadMin: null,
    pace: { factor: 1, source: 'default', resetAt: null },
  };
}

/** Each one's id is its type. */
export const BUILT_IN_VEHICLES: Record<VehicleType, VehicleProfile> = {
  car: builtIn('car', 'Car'),
  van: builtIn('van', 'Van'),
  truck: builtIn('truck', 'Truck'),
};

export const DEFAULT_WORKDAY: Workday = {
  kind: 'workday',
  dayStart: '08:00',
  dayEnd: '18:00',
  lunchAt: '12:30',
  lunchMin: 30,
};
