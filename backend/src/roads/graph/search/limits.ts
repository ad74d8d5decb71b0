import type { Vehicle } from '../../../generated';
import { sizeOf } from '../../vehicles';
import {
  CAR,
  LIMIT_FIELDS,
  MEASURE,
  TOLL_CHARGED,
  TRUCK,
  VAN,
  type Graph,
} from '../format';

const MODES = { car: CAR, van: CAR | VAN, truck: TRUCK };
/** Valhalla's usual truck. It keeps axles as a count, where other measures are in hundredths. */
const TRUCK_AXLES = { loadT: 9.07, count: 5 / 100 };

interface Limit {
  edge: number;
  exemptsDeliveries: boolean;
  /** The number of a record in `hours`, or ALWAYS. */
  hours: number;
}

/** The limits and bans that this vehicle is too large for. */
export function limitsOn(
  { edges: { limits } }: Graph,
  vehicle: Vehicle
): Limit[] {
  const { heightM, widthM, lengthM, weightT } = sizeOf(vehicle);
  const needs = {
    [MEASURE.height]: heightM,
    [MEASURE.width]: widthM,
    [MEASURE.length]: lengthM,
    [MEASURE.weight]: weightT,
    [TOLL_CHARGED]: vehicle.avoidTolls ? 1 : 0,
    ...(vehicle.type === 'truck' && {
      [MEASURE.axleLoad]: Math.min(weightT, TRUCK_AXLES.loadT),
      [MEASURE.axles]: TRUCK_AXLES.count,
    }),
  };
  const found: Limit[] = [];
  for (let at = 0; at < limits.length; at += LIMIT_FIELDS) {
    const [edge, measure, modes, hundredths, isExempt, hours] = limits.subarray(
      at,
      at + LIMIT_FIELDS
    );
    if (modes & MODES[vehicle.type] && needs[measure] > hundredths / 100)
      found.push({ edge, exemptsDeliveries: isExempt === 1, hours });
  }
  return found;
}
