import {
  formatNumber,
  toUserUnits,
  unitLabel,
  type Quantity,
  type Units,
  type VehicleProfile,
} from '@route-optimizer/core/planning';

const HOURS = {
  none: null,
  eu: 'EU hours',
  us: 'US hours',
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
  const parts = [
    amount(vehicle.maxSpeedKmh, 'speed'),
    amount(vehicle.heightM, 'height'),
    amount(vehicle.weightT, 'weight'),
    vehicle.avoidTolls && 'No tolls',
    HOURS[vehicle.hours.kind],
  ];
  return parts.filter(Boolean).join(' · ') || 'No limits';
}
