import type { Limit } from '../../../generated';
import {
  bestWayVerdict,
  turnVerdict,
  wayVerdict,
  type InForce,
  type ResolvedVehicle,
  type Verdict,
} from '../../rules';
import { signOf, type Rule } from '../format';
import { PENALTY_POINT } from './weight';

/** What a sign means for one vehicle. A drive pays a penalty wherever the grade rises. */
export const OPEN = 0;
/** Turning back where the road goes on, but not for this vehicle. No sign has this grade. */
export const TIGHT_TURN = 1;
/** This vehicle may only serve stops there, while cars drive through. */
export const ACCESS_ONLY = 2;
/** Every vehicle may only serve stops there. */
export const PRIVATE = 3;
/** Barred at this hour, but not at all hours. */
export const CLOSED = 4;
/** Barred even to cars, in a search for what bars a stop. */
const BLOCKED = 5;
export const BARRED = 6;

export const ENTRY_PENALTIES = Float64Array.of(
  0,
  1,
  4,
  4,
  256,
  4096,
  Infinity
).map((points) => points * PENALTY_POINT);

/** By sign. */
export type Grades = Uint8Array;

const GRADE_OF_ACCESS = {
  open: OPEN,
  'last-resort': ACCESS_ONLY,
  barred: BARRED,
};

function verdictOf(
  rule: Rule,
  side: number,
  vehicle: ResolvedVehicle,
  inForce?: InForce
): Verdict {
  switch (rule.kind) {
    case 'way':
    case 'node':
      return inForce
        ? wayVerdict(rule.rules, side === 0, vehicle, inForce)
        : bestWayVerdict(rule.rules, side === 0, vehicle);
    case 'turn': {
      const clocks = inForce ? [inForce] : [() => false, () => true];
      const isBarred = clocks.every(
        (clock) =>
          turnVerdict(rule.rules, vehicle, clock) ===
          (side === 0 ? 'no' : 'only')
      );
      return { access: isBarred ? 'barred' : 'open' };
    }
  }
}

/** Reads a map's signs for one vehicle. */
export class Grader {
  /** Each sign at its mildest hour. */
  readonly mildest: Grades;

  /** `carGrades` are the mildest grades of an ordinary car, and absent for that car itself. */
  constructor(
    private readonly rules: Rule[],
    readonly vehicle: ResolvedVehicle,
    private readonly carGrades?: Grades
  ) {
    const mildest = new Uint8Array(2 * rules.length);
    for (let sign = 0; sign < mildest.length; sign++) {
      const { original } = rules[sign >> 1];
      mildest[sign] =
        original === undefined
          ? this.judge(sign)
          : mildest[signOf(original, sign & 1)];
    }
    this.mildest = mildest;
  }

  gradeWhen(sign: number, inForce: InForce): number {
    return Math.max(
      this.mildest[sign],
      Math.min(CLOSED, this.judge(sign, inForce))
    );
  }

  limitAt(sign: number): Limit | undefined {
    if (this.mildest[sign] !== BARRED) return undefined;
    return verdictOf(this.rules[sign >> 1], sign & 1, this.vehicle).limit;
  }

  /** Grades under which a drive breaks limits, but as few as it can. */
  breakingLimits(): Grades {
    const { mildest, carGrades = mildest } = this;
    return mildest.map((grade, sign) => {
      if (!this.limitAt(sign)) return grade;
      return carGrades[sign] === BARRED ? BLOCKED : CLOSED;
    });
  }

  private judge(sign: number, inForce?: InForce): number {
    const grade =
      GRADE_OF_ACCESS[
        verdictOf(this.rules[sign >> 1], sign & 1, this.vehicle, inForce).access
      ];
    return grade === ACCESS_ONLY && this.carGrades?.[sign] !== OPEN
      ? PRIVATE
      : grade;
  }
}
