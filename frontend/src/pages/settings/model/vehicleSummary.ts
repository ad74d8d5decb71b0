import {
  formatNumber,
  type Quantity,
  resolveLimits,
  toUserUnits,
  unitLabel,
  type Units,
  type VehicleProfile,
} from '@route-optimizer/core/model';

const HOURS = {
  none: null,
  eu: 'EU hours',
  us: 'US hours',
  'us-60': 'US hours',
  workday: 'Own working day',
};

export function vehicleSummary(vehicle: VehicleProfile, units: Units): string {
  function amount(value: number | null, quantity: Quantity): string | null {
    if (value === null) return null;
    const decimals = units === 'km' ? 2 : quantity === 'height' ? 1 : 0;
    const shown = toUserUnits(value, quantity, units);
    const rounded = Number(shown.toFixed(decimals));
    const text = rounded < 1000 ? rounded : formatNumber(rounded);
    return `${text} ${unitLabel(quantity, units)}`;
  }
  const limits = resolveLimits(vehicle);
  const parts = [
    amount(limits.maxSpeedKmh, 'speed'),
    amount(limits.heightM, 'height'),
    amount(limits.weightT, 'weight'),
    vehicle.avoidTolls && 'No tolls',
    HOURS[vehicle.hours.kind],
  ];
  return parts.filter(Boolean).join(' · ') || 'No limits';
}
