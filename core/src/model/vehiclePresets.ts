import {
  DEFAULT_LIMITS,
  type ResolvedLimits,
  resolveLimits,
  type VehicleProfile,
} from './vehicle';

const BODY = ['type', 'heightM', 'widthM', 'lengthM', 'weightT'] as const;

export type VehiclePreset = { name: string } & Pick<
  ResolvedLimits,
  (typeof BODY)[number]
>;

/** Usual European sizes. The articulated lorry is the largest that the EU allows everywhere. */
// prettier-ignore
export const VEHICLE_PRESETS: VehiclePreset[] = [
  { name: 'Car', type: 'car', ...DEFAULT_LIMITS.car },
  { name: 'Small van', type: 'van', heightM: 1.9, widthM: 1.85, lengthM: 4.5, weightT: 2.3 },
  { name: 'Large van', type: 'van', ...DEFAULT_LIMITS.van },
  { name: 'Box van', type: 'van', heightM: 3.2, widthM: 2.2, lengthM: 6.8, weightT: 3.5 },
  { name: '7.5 t lorry', type: 'truck', heightM: 3.5, widthM: 2.5, lengthM: 8, weightT: 7.5 },
  { name: '18 t lorry', type: 'truck', ...DEFAULT_LIMITS.truck },
  { name: '26 t lorry', type: 'truck', heightM: 4, widthM: 2.55, lengthM: 12, weightT: 26 },
  { name: 'Articulated lorry', type: 'truck', heightM: 4, widthM: 2.55, lengthM: 16.5, weightT: 40 },
];

export function presetOf(vehicle: VehicleProfile): VehiclePreset | undefined {
  const limits = resolveLimits(vehicle);
  return VEHICLE_PRESETS.find((preset) =>
    BODY.every((field) => preset[field] === limits[field])
  );
}

/** The axles follow from the weight, and a name that the user chose stays. */
export function withPreset(
  vehicle: VehicleProfile,
  preset: VehiclePreset
): VehicleProfile {
  const isNamed =
    vehicle.name.trim() !== '' && vehicle.name !== presetOf(vehicle)?.name;
  return {
    ...vehicle,
    ...Object.fromEntries(BODY.map((field) => [field, preset[field]])),
    name: isNamed ? vehicle.name : preset.name,
    axles: null,
    axleLoadT: null,
  };
}
