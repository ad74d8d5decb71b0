import type { ResolvedLimits } from '@route-optimizer/core/model';

/** A vehicle with every field filled in. */
export type ResolvedVehicle = ResolvedLimits;

export const FIELD_OF_MEASURE = {
  height: 'heightM',
  width: 'widthM',
  length: 'lengthM',
  weight: 'weightT',
  axleLoad: 'axleLoadT',
  axles: 'axles',
} as const;
export type Measure = keyof typeof FIELD_OF_MEASURE;

const MAX_LIGHT_GOODS_T = 3.5;
const MAX_MEDIUM_GOODS_T = 12;
export const MAX_RIGID_M = 12;

/** The sizes at which a vehicle passes into another class. */
export const CLASS_BOUNDS: Partial<Record<Measure, number[]>> = {
  weight: [MAX_LIGHT_GOODS_T, MAX_MEDIUM_GOODS_T],
  length: [MAX_RIGID_M],
};

export function isHgv({ type, weightT }: ResolvedVehicle): boolean {
  return type === 'truck' || (type === 'van' && weightT > MAX_LIGHT_GOODS_T);
}

/** The groups of vehicles that a sign can name. */
export const IS_IN_CLASS = {
  light: (vehicle) => !isHgv(vehicle),
  goods: ({ type }) => type !== 'car',
  lightGoods: (vehicle) => vehicle.type === 'van' && !isHgv(vehicle),
  hgv: isHgv,
  mediumHgv: (vehicle) =>
    isHgv(vehicle) && vehicle.weightT <= MAX_MEDIUM_GOODS_T,
  heavyHgv: (vehicle) => isHgv(vehicle) && vehicle.weightT > MAX_MEDIUM_GOODS_T,
  articulated: (vehicle) => isHgv(vehicle) && vehicle.lengthM > MAX_RIGID_M,
} satisfies Record<string, (vehicle: ResolvedVehicle) => boolean>;
export type VehicleClass = keyof typeof IS_IN_CLASS;

/** Sizes are compared in hundredths, so that a truck of 13 ft 6 in passes a sign for just that. */
export function toHundredths(size: number): number {
  return Math.round(100 * size) / 100;
}

export function sizeOf(vehicle: ResolvedVehicle, measure: Measure): number {
  return toHundredths(vehicle[FIELD_OF_MEASURE[measure]]);
}
