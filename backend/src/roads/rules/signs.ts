import type { Limit } from '../../generated';
import { decidingClause, type Clause, type Situation } from './clauses';
import type { InForce } from './hours';
import { sizeOf, type Measure, type ResolvedVehicle } from './vehicle';

/** A last resort serves the stops on it and behind it, and is never a shortcut. */
export type Access = 'open' | 'last-resort' | 'barred';
export const SEVERITY: Record<Access, number> = {
  open: 0,
  'last-resort': 1,
  barred: 2,
};

/** One thing that can keep a vehicle out. A number is the greatest size that passes. */
export interface Sign {
  kind: Limit['kind'] | 'oneWay' | 'toll';
  clauses: Clause<Access | number>[];
  /** Of a tunnel under the ADR, from B to E. */
  category?: string;
}

export interface Verdict {
  access: Access;
  /** Absent for an open road, a one-way street and a toll. */
  limit?: Limit;
}

export interface Signposted {
  signs: Sign[];
  structure?: Limit['structure'];
}

/** A way, or a node by the direction of the way on which it is reached. */
export interface TwoSided extends Pick<Signposted, 'structure'> {
  forward: Pick<Signposted, 'signs'>;
  backward: Pick<Signposted, 'signs'>;
}

const OPEN: Verdict = { access: 'open' };
/** Beyond this many sets of hours on one road, their combinations are not all tried. */
const MAX_HOURS_COMBINED = 8;

function concerns(
  { kind, category = '' }: Sign,
  vehicle: ResolvedVehicle
): boolean {
  switch (kind) {
    case 'toll':
      return vehicle.avoidTolls;
    case 'ferry':
      return vehicle.avoidFerries;
    case 'motorway':
      return vehicle.avoidMotorways;
    case 'hazmat':
      return vehicle.hazmat;
    case 'tunnel':
      // A code names the first category that bars the load. Without one, the load may be of any.
      return vehicle.hazmat && (vehicle.tunnelCode ?? 'B') <= category;
    default:
      return true;
  }
}

function verdictOfSign(sign: Sign, situation: Situation): Verdict {
  const { vehicle } = situation;
  const clause =
    concerns(sign, vehicle) && decidingClause(sign.clauses, situation);
  if (!clause || clause.value === 'open') return OPEN;
  const { kind } = sign;
  const { value, sizes } = clause;
  if (typeof value === 'number') {
    const measure = kind as Measure;
    return sizeOf(vehicle, measure) > value
      ? { access: 'barred', limit: { kind: measure, value } }
      : OPEN;
  }
  if (kind === 'oneWay' || kind === 'toll') return { access: value };
  const exceeded = sizes?.find(([, comparison]) => comparison.startsWith('>'));
  return {
    access: value,
    limit: exceeded ? { kind: exceeded[0], value: exceeded[2] } : { kind },
  };
}

function strictest(signs: Sign[], situation: Situation): Verdict {
  return signs
    .map((sign) => verdictOfSign(sign, situation))
    .reduce(
      (worst, one) =>
        SEVERITY[one.access] > SEVERITY[worst.access] ? one : worst,
      OPEN
    );
}

export function verdictAt(
  { signs, structure }: Signposted,
  vehicle: ResolvedVehicle,
  inForce: InForce
): Verdict {
  if (signs.length === 0) return OPEN;
  const passing = strictest(signs, { vehicle, inForce });
  if (passing.access === 'open') {
    const doubted = strictest(signs, { vehicle, inForce, unclearHolds: true });
    return doubted.access === 'open'
      ? OPEN
      : { ...doubted, access: 'last-resort' };
  }
  if (passing.access === 'last-resort') return passing;
  const { access, limit } = strictest(signs, {
    vehicle,
    inForce,
    hasStopThere: true,
  });
  if (access !== 'barred') return { ...passing, access: 'last-resort' };
  return {
    access,
    ...(limit && { limit: { ...limit, ...(structure && { structure }) } }),
  };
}

export function hoursIn(clauses: Clause<unknown>[]): string[] {
  return [...new Set(clauses.flatMap(({ hours = [] }) => hours))];
}

/** The verdicts under each combination of the signs' hours, the best first. */
export function verdictsOfAnyHour(
  place: Signposted,
  vehicle: ResolvedVehicle
): Verdict[] {
  const hours = hoursIn(place.signs.flatMap(({ clauses }) => clauses));
  return Array.from(
    { length: 2 ** Math.min(hours.length, MAX_HOURS_COMBINED) },
    (_, chosen) =>
      verdictAt(place, vehicle, (text) =>
        Boolean((chosen >> (hours.indexOf(text) % MAX_HOURS_COMBINED)) & 1)
      )
  ).sort((a, b) => SEVERITY[a.access] - SEVERITY[b.access]);
}

/** Whether a sign bars every vehicle at every hour. */
export function barsAll({ kind, clauses }: Sign): boolean {
  return (
    ['oneWay', 'vehicleBan', 'barrier'].includes(kind) &&
    clauses.every(({ value }) => value === 'barred') &&
    clauses.some(isUnconditional)
  );
}

export function isUnconditional(clause: Clause<unknown>): boolean {
  return Object.keys(clause).length === 1;
}
