import type { InForce } from './hours';
import {
  IS_IN_CLASS,
  sizeOf,
  type Measure,
  type ResolvedVehicle,
  type VehicleClass,
} from './vehicle';

export const COMPARE = {
  '<': (size, bound) => size < bound,
  '<=': (size, bound) => size <= bound,
  '=': (size, bound) => size === bound,
  '>=': (size, bound) => size >= bound,
  '>': (size, bound) => size > bound,
} satisfies Record<string, (size: number, bound: number) => boolean>;

/** Everything in it must hold. */
export interface Condition {
  vehicles?: VehicleClass;
  sizes?: [Measure, keyof typeof COMPARE, number][];
  hours?: string[];
  withHazmat?: true;
  /** Only on the way to or from a stop there. */
  forStops?: true;
  /** Part of it could not be read, so it may hold or not. */
  isUnclear?: true;
}

export type Clause<Value> = Condition & { value: Value };

export interface Situation {
  vehicle: ResolvedVehicle;
  inForce: InForce;
  hasStopThere?: boolean;
  unclearHolds?: boolean;
}

function holds(condition: Condition, situation: Situation): boolean {
  const { vehicles, sizes = [], hours = [] } = condition;
  const { vehicle, inForce, hasStopThere, unclearHolds } = situation;
  if (condition.forStops && !hasStopThere) return false;
  if (condition.isUnclear && !unclearHolds) return false;
  if (condition.withHazmat && !vehicle.hazmat) return false;
  return (
    (!vehicles || IS_IN_CLASS[vehicles](vehicle)) &&
    sizes.every(([measure, sign, bound]) =>
      COMPARE[sign](sizeOf(vehicle, measure), bound)
    ) &&
    hours.every((text) => inForce(text))
  );
}

/** Clauses are in order of precedence, so the first that holds decides. */
export function decidingClause<Value>(
  clauses: Clause<Value>[],
  situation: Situation
): Clause<Value> | undefined {
  return clauses.find((clause) => holds(clause, situation));
}
