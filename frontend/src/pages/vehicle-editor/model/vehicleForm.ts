import {
  DEFAULT_WORKDAY,
  type DriverHours,
  type FieldErrors,
  fromUserUnits,
  type Pace,
  patched,
  SIZE_QUANTITIES,
  toFeetAndInches,
  type Units,
  validateVehicle,
  type VehicleField,
  type VehiclePreset,
  type VehicleProfile,
  type VehicleSize,
  withPreset,
} from '@route-optimizer/core/model';
import { amountText, typedAmount } from '@/shared/lib/typedAmount';
import { typedNumber } from '@/shared/lib/typedNumber';
import { type TypedLoad, withTypedLoad } from '@/shared/ui/LoadFields';

/** One text, or feet and then inches. */
type SizeTexts = string[];

/** A profile as it is being typed, in the user's units. */
export interface VehicleForm extends Record<
  'dayStart' | 'dayEnd' | 'lunchAt' | 'lunchMin',
  string
> {
  /** Holds the name, the choices and each amount that has not been typed over. */
  vehicle: VehicleProfile;
  units: Units;
  typedSizes: Partial<Record<VehicleSize, SizeTexts>>;
  typedCapacity: TypedLoad;
  /** In percent. Null until it is typed. */
  typedPace: string | null;
  /** Null for a vehicle that does not reload. */
  reloadMin: string | null;
  hours: DriverHours['kind'];
}

export interface VehicleFieldsProps {
  form: VehicleForm;
  errors: FieldErrors<VehicleField>;
  onChange: (changes: Partial<VehicleForm>) => void;
}

export function sizeTexts(
  value: number | null,
  size: VehicleSize,
  units: Units
): SizeTexts {
  const quantity = SIZE_QUANTITIES[size];
  if (quantity !== 'height' || units === 'km')
    return [amountText(value, quantity, units)];
  return value ? toFeetAndInches(value).map(String) : ['', ''];
}

function typedSize(
  [text, inches = '']: SizeTexts,
  size: VehicleSize,
  units: Units
): number | null {
  const amount = typedAmount(text, SIZE_QUANTITIES[size], units);
  return inches.trim() === ''
    ? amount
    : (amount ?? 0) + fromUserUnits(typedNumber(inches) / 12, 'height', units);
}

function typedSizesOf(form: VehicleForm): [VehicleSize, SizeTexts][] {
  return Object.entries(form.typedSizes) as [VehicleSize, SizeTexts][];
}

function paceOf({ vehicle: { pace }, typedPace }: VehicleForm): Pace {
  return typedPace === null
    ? pace
    : { ...pace, factor: typedNumber(typedPace) / 100, source: 'set' };
}

export function formOfVehicle(
  vehicle: VehicleProfile,
  units: Units
): VehicleForm {
  const { hours } = vehicle;
  const day = hours.kind === 'workday' ? hours : DEFAULT_WORKDAY;
  return {
    vehicle,
    units,
    typedSizes: {},
    typedCapacity: {},
    typedPace: null,
    reloadMin: vehicle.reloadMin?.toString() ?? null,
    hours: hours.kind,
    dayStart: day.dayStart,
    dayEnd: day.dayEnd,
    lunchAt: day.lunchAt,
    lunchMin: String(day.lunchMin),
  };
}

export function vehicleOfForm(form: VehicleForm): VehicleProfile {
  const { vehicle, units, hours: kind, dayStart, dayEnd, lunchAt } = form;
  const lunchMin = typedNumber(form.lunchMin);
  const sizes = typedSizesOf(form).map(([size, texts]) => [
    size,
    typedSize(texts, size, units),
  ]);
  return {
    ...vehicle,
    ...Object.fromEntries(sizes),
    name: vehicle.name.trim(),
    capacity: withTypedLoad(vehicle.capacity, form.typedCapacity, units, null),
    reloadMin: form.reloadMin === null ? null : typedNumber(form.reloadMin),
    pace: paceOf(form),
    hours:
      kind === 'workday'
        ? { kind, dayStart, dayEnd, lunchAt, lunchMin }
        : { kind },
  };
}

export function errorsOfForm(
  form: VehicleForm,
  fleet: readonly VehicleProfile[]
): FieldErrors<VehicleField> {
  const errors = validateVehicle(vehicleOfForm(form), form.units, fleet);
  for (const [size, [feet, inches = '']] of typedSizesOf(form))
    if (typedNumber(feet) > 0 && typedNumber(inches) >= 12)
      errors[size] = 'Enter fewer than 12 inches.';
  return errors;
}

export function formWithPreset(
  { vehicle, typedSizes: { maxSpeedKmh } }: VehicleForm,
  preset: VehiclePreset
): Partial<VehicleForm> {
  return {
    vehicle: withPreset(vehicle, preset),
    typedSizes: maxSpeedKmh ? { maxSpeedKmh } : {},
  };
}

/** Every change makes a route's times wrong, but for the name and where the pace came from. */
export function changesRouting(
  before: VehicleProfile,
  after: VehicleProfile
): boolean {
  const pace = { ...before.pace, factor: after.pace.factor };
  return patched(before, { ...after, name: before.name, pace }) !== before;
}
