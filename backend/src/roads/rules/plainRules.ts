import { resolveLimits } from '@route-optimizer/core/model';
import { SEVERITY, verdictsOfAnyHour, type Access, type Sign } from './signs';
import {
  CLASS_BOUNDS,
  FIELD_OF_MEASURE,
  IS_IN_CLASS,
  sizeOf,
  toHundredths,
  type Measure,
  type ResolvedVehicle,
} from './vehicle';

/** Signs in the few terms that other routers know: stricter than the signs at times, and never laxer. */
export interface PlainRules {
  light: Access;
  hgv: Access;
  barsHazmat: boolean;
  limits: { measure: Measure; most: number; beyond: Access }[];
}

const USUAL_VAN = resolveLimits({ type: 'van' });
/** Other routers ask these only of a truck, so every car and van counts as the usual van. */
export const LIGHT_AXLES = {
  axles: USUAL_VAN.axles,
  axleLoadT: USUAL_VAN.axleLoadT,
};
const HUNDREDTH = 0.01;
const SMALLEST = {
  heightM: HUNDREDTH,
  widthM: HUNDREDTH,
  lengthM: HUNDREDTH,
  weightT: HUNDREDTH,
};
const [CAR, VAN, TRUCK] = [
  resolveLimits({ type: 'car', ...SMALLEST, ...LIGHT_AXLES }),
  resolveLimits({ type: 'van', ...SMALLEST, ...LIGHT_AXLES }),
  resolveLimits({ type: 'truck', ...SMALLEST, axles: 2, axleLoadT: HUNDREDTH }),
];

function worstOf(all: Access[]): Access {
  return all.reduce(
    (worst, one) => (SEVERITY[one] > SEVERITY[worst] ? one : worst),
    'open'
  );
}

/** Other routers cannot plan round hours, so a timed ban holds at all of them. */
export function worstAccess(signs: Sign[], vehicle: ResolvedVehicle): Access {
  return worstOf(
    verdictsOfAnyHour({ signs }, vehicle).map(({ access }) => access)
  );
}

function isAskedOf(measure: Measure, vehicle: ResolvedVehicle): boolean {
  return (
    IS_IN_CLASS.hgv(vehicle) || !(FIELD_OF_MEASURE[measure] in LIGHT_AXLES)
  );
}

export function plainAccess(
  rules: PlainRules,
  vehicle: ResolvedVehicle
): Access {
  if (vehicle.hazmat && rules.barsHazmat) return 'barred';
  return worstOf([
    IS_IN_CLASS.hgv(vehicle) ? rules.hgv : rules.light,
    ...rules.limits
      .filter(
        ({ measure, most }) =>
          isAskedOf(measure, vehicle) && sizeOf(vehicle, measure) > most
      )
      .map(({ beyond }) => beyond),
  ]);
}

/** The sizes at which a verdict can change. */
function boundsOf(signs: Sign[], measure: Measure): number[] {
  const named = signs.flatMap(({ kind, clauses }) =>
    clauses.flatMap(({ value, sizes = [], vehicles }) => [
      ...(kind === measure && typeof value === 'number' ? [value] : []),
      ...sizes.filter(([of]) => of === measure).map(([, , bound]) => bound),
      ...((vehicles && CLASS_BOUNDS[measure]) ?? []),
    ])
  );
  return [...new Set(named)];
}

/** Grows the smallest vehicles one measure at a time, and sets a limit wherever one would get too far. */
export function plainRulesOf(
  signs: Sign[],
  only?: ResolvedVehicle
): PlainRules {
  const rules: PlainRules = {
    light: worstOf(
      (only ? [only] : [CAR, VAN]).map((vehicle) => worstAccess(signs, vehicle))
    ),
    hgv: worstAccess(signs, only ?? TRUCK),
    barsHazmat: false,
    limits: [],
  };
  if (only) return rules;
  function getsTooFar(vehicle: ResolvedVehicle): boolean {
    return (
      SEVERITY[worstAccess(signs, vehicle)] >
      SEVERITY[plainAccess(rules, vehicle)]
    );
  }

  let fleet = [CAR, VAN, TRUCK];
  for (const measure of [
    'axles',
    'height',
    'width',
    'length',
    'axleLoad',
    'weight',
  ] as const) {
    const step = measure === 'axles' ? 1 : HUNDREDTH;
    const sizes = boundsOf(signs, measure).flatMap((bound) => [
      bound,
      bound + step,
    ]);
    fleet = fleet.flatMap((vehicle) => [
      vehicle,
      ...(isAskedOf(measure, vehicle) ? sizes : []).map((size) => ({
        ...vehicle,
        [FIELD_OF_MEASURE[measure]]: size,
      })),
    ]);
    const tooLarge = fleet.filter(getsTooFar);
    if (tooLarge.length === 0) continue;
    rules.limits.push({
      measure,
      most: toHundredths(
        Math.min(...tooLarge.map((vehicle) => sizeOf(vehicle, measure))) - step
      ),
      beyond: worstOf(tooLarge.map((vehicle) => worstAccess(signs, vehicle))),
    });
  }
  rules.barsHazmat = fleet
    .filter(IS_IN_CLASS.hgv)
    .some((vehicle) => getsTooFar({ ...vehicle, hazmat: true }));
  return rules;
}
