import {
  DEFAULT_WORKDAY,
  type DriverHours,
  fromUserUnits,
  patched,
  type Quantity,
  toUserUnits,
  type Units,
  type VehicleField,
  type VehicleProfile,
  type VehicleType,
} from '@route-optimizer/core/model';
import { typedNumber } from '@/shared/lib/typedNumber';

export const QUANTITIES = {
  maxSpeedKmh: 'speed',
  heightM: 'height',
  weightT: 'weight',
} as const satisfies Partial<Record<VehicleField, Quantity>>;

export type Limit = keyof typeof QUANTITIES;

/** A profile as it is being typed, in the user's units. */
export interface VehicleForm extends Record<
  Limit | 'name' | 'dayStart' | 'dayEnd' | 'lunchAt' | 'lunchMin',
  string
> {
  type: VehicleType;
  avoidTolls: boolean;
  hours: DriverHours['kind'];
}

const GROUPED_THOUSANDS = /^\d{1,3}([,. ]\d{3})+$/;

function limitText(value: number | null, limit: Limit, units: Units): string {
  if (value === null) return '';
  const decimals = units === 'km' ? 3 : limit === 'heightM' ? 2 : 0;
  const shown = toUserUnits(value, QUANTITIES[limit], units);
  return String(Number(shown.toFixed(decimals)));
}

function typedLimit(text: string, limit: Limit, units: Units): number | null {
  if (text === '') return null;
  // "26,000" lb is not 26 lb, while "3,500" t is three and a half tonnes.
  const isGrouped =
    units === 'mi' && limit === 'weightT' && GROUPED_THOUSANDS.test(text);
  const typed = typedNumber(isGrouped ? text.replace(/\D/g, '') : text);
  const metric = fromUserUnits(typed, QUANTITIES[limit], units);
  return units === 'mi' && limit === 'maxSpeedKmh'
    ? Math.round(metric)
    : metric;
}

export function formOfVehicle(
  vehicle: VehicleProfile,
  units: Units
): VehicleForm {
  const { hours } = vehicle;
  const day = hours.kind === 'workday' ? hours : DEFAULT_WORKDAY;
  return {
    name: vehicle.name,
    type: vehicle.type,
    maxSpeedKmh: limitText(vehicle.maxSpeedKmh, 'maxSpeedKmh', units),
    heightM: limitText(vehicle.heightM, 'heightM', units),
    weightT: limitText(vehicle.weightT, 'weightT', units),
    avoidTolls: vehicle.avoidTolls,
    hours: hours.kind,
    dayStart: day.dayStart,
    dayEnd: day.dayEnd,
    lunchAt: day.lunchAt,
    lunchMin: String(day.lunchMin),
  };
}

/** A limit that still reads as it did keeps its exact value, which the shown one only rounds. */
export function vehicleOfForm(
  form: VehicleForm,
  before: VehicleProfile,
  units: Units
): VehicleProfile {
  function valueOf(limit: Limit): number | null {
    const text = form[limit].trim();
    return text === limitText(before[limit], limit, units)
      ? before[limit]
      : typedLimit(text, limit, units);
  }
  const { hours: kind, dayStart, dayEnd, lunchAt } = form;
  const lunchMin = typedNumber(form.lunchMin);
  return {
    ...before,
    name: form.name.trim(),
    type: form.type,
    maxSpeedKmh: valueOf('maxSpeedKmh'),
    heightM: valueOf('heightM'),
    weightT: valueOf('weightT'),
    avoidTolls: form.avoidTolls,
    hours:
      kind === 'workday'
        ? { kind, dayStart, dayEnd, lunchAt, lunchMin }
        : { kind },
  };
}

/** Every change but a new name makes a route's times wrong. */
export function changesRouting(
  before: VehicleProfile,
  after: VehicleProfile
): boolean {
  return patched(before, { ...after, name: before.name }) !== before;
}
