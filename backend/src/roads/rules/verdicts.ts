import type { InForce } from './hours';
import {
  hoursIn,
  verdictAt,
  verdictsOfAnyHour,
  type Sign,
  type Signposted,
  type TwoSided,
  type Verdict,
} from './signs';
import type { TurnRules } from './turnRestrictions';
import type { ResolvedVehicle } from './vehicle';

function signsAlong(place: TwoSided, forward: boolean): Signposted {
  return {
    signs: (forward ? place.forward : place.backward).signs,
    structure: place.structure,
  };
}

export function signsOfBothSides({ forward, backward }: TwoSided): Sign[] {
  return [...forward.signs, ...backward.signs];
}

/** Of a way or a node. */
export function wayVerdict(
  place: TwoSided,
  forward: boolean,
  vehicle: ResolvedVehicle,
  inForce: InForce
): Verdict {
  return verdictAt(signsAlong(place, forward), vehicle, inForce);
}

/** The best verdict of any hour. */
export function bestWayVerdict(
  place: TwoSided,
  forward: boolean,
  vehicle: ResolvedVehicle
): Verdict {
  return verdictsOfAnyHour(signsAlong(place, forward), vehicle)[0];
}

/** Every set of hours that the rules name. Without any, their verdict is the same at all times. */
export function hoursOf(rules: TwoSided | TurnRules): string[] {
  return hoursIn(
    'clauses' in rules
      ? rules.clauses
      : signsOfBothSides(rules).flatMap(({ clauses }) => clauses)
  );
}
