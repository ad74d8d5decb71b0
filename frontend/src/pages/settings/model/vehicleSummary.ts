import {
  formatNumber,
  type Quantity,
  resolveLimits,
  toFeetAndInches,
  unitLabel,
  type Units,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import { describePace, formatLoad } from '@route-optimizer/core/wording';
import { amountText } from '@/shared/lib/typedAmount';

const HOURS = {
  none: null,
  eu: 'EU hours',
  us: 'US 70 h',
  'us-60': 'US 60 h',
  workday: 'Own working day',
};

export function vehicleSummary(vehicle: VehicleProfile, units: Units): string {
  function amount(value: number, quantity: Quantity): string {
    const shown = Number(amountText(value, quantity, units));
    return `${shown < 1000 ? shown : formatNumber(shown)} ${unitLabel(quantity, units)}`;
  }
  const { maxSpeedKmh, heightM, weightT, hazmat } = resolveLimits(vehicle);
  const [feet, inches] = toFeetAndInches(heightM);
  const { weightKg, volumeM3, parcels } = vehicle.capacity;
  const capacity = formatLoad(
    { weightKg: weightKg ?? 0, volumeM3: volumeM3 ?? 0, parcels: parcels ?? 0 },
    units
  );
  return [
    amount(maxSpeedKmh, 'speed'),
    units === 'km' ? amount(heightM, 'height') : `${feet} ft ${inches} in`,
    amount(weightT, 'weight'),
    capacity && `Carries ${capacity}`,
    hazmat && 'Dangerous goods',
    vehicle.avoidTolls && 'No tolls',
    vehicle.avoidFerries && 'No ferries',
    vehicle.avoidMotorways && 'No motorways',
    HOURS[vehicle.hours.kind],
    describePace(vehicle.pace.factor),
  ]
    .filter(Boolean)
    .join(' · ');
}
