import type { InForce } from './hours';
import type { NodeRules } from './readNode';
import type { WayRules } from './readWay';
import {
  hoursIn,
  verdictAt,
  verdictsOfAnyHour,
  type Signposted,
  type Verdict,
} from './signs';
import type { TurnRules } from './turnRestrictions';
import type { ResolvedVehicle } from './vehicle';

export function signsAlong(way: WayRules, forward: boolean): Signposted {
  return {
    signs: (forward ? way.forward : way.backward).signs,
    structure: way.structure,
  };
}

export function wayVerdict(
  way: WayRules,
  forward: boolean,
  vehicle: ResolvedVehicle,
  inForce: InForce
): Verdict {
  return verdictAt(signsAlong(way, forward), vehicle, inForce);
}

/** The best verdict of any hour. */
export function bestWayVerdict(
  way: WayRules,
  forward: boolean,
  vehicle: ResolvedVehicle
): Verdict {
  return verdictsOfAnyHour(signsAlong(way, forward), vehicle)[0];
}

export function bestNodeVerdict(
  node: NodeRules,
  vehicle: ResolvedVehicle
): Verdict {
  return verdictsOfAnyHour(node, vehicle)[0];
}

/** Every set of hours that the rules name. Without any, their verdict is the same at all times. */
export function hoursOf(rules: WayRules | NodeRules | TurnRules): string[] {
  if ('clauses' in rules) return hoursIn(rules.clauses);
  const signs =
    'signs' in rules
      ? rules.signs
      : [...rules.forward.signs, ...rules.backward.signs];
  return hoursIn(signs.flatMap(({ clauses }) => clauses));
}
