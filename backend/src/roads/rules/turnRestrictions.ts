import type { OsmTags } from '../../common';
import { decidingClause, type Clause } from './clauses';
import type { InForce } from './hours';
import { MODES, readClauses } from './readClauses';
import type { ResolvedVehicle } from './vehicle';

/** `no` forbids the turn that the relation describes, and `only` forbids every other. */
export type TurnBan = 'no' | 'only';

export interface TurnRules {
  clauses: Clause<TurnBan | null>[];
}

function banOf(text: string): TurnBan | null | undefined {
  if (text === 'none' || text.endsWith('_on_red')) return null;
  return /^(no|only)_/.exec(text)?.[1] as TurnBan | undefined;
}

/** From the tags of a relation. Null when it restricts none of our vehicles. */
export function readTurnRestriction(tags: OsmTags): TurnRules | null {
  const { type = '', except = '', restriction, ...rest } = tags;
  if (!/^restriction(:|$)/.test(type)) return null;
  // `type=restriction:hgv` says whom a plain `restriction` is for.
  const bans = readClauses(
    { [type]: restriction, ...rest },
    'restriction',
    'forward',
    {
      valueOf: banOf,
      frees: (ban) => ban === null,
    }
  );
  const exempt = MODES.filter(
    ([mode]) => mode && except.split(/\s*[;,]\s*/).includes(mode)
  ).map(([, vehicles]) => ({ ...(vehicles && { vehicles }), value: null }));
  // A ban that may hold is obeyed, and an exemption that may hold is not used.
  const clauses = [
    ...exempt,
    ...bans.filter(({ value, isUnclear }) => value ?? !isUnclear),
  ];
  return bans.some(({ value }) => value) ? { clauses } : null;
}

export function turnVerdict(
  { clauses }: TurnRules,
  vehicle: ResolvedVehicle,
  inForce: InForce
): TurnBan | null {
  return (
    decidingClause(clauses, { vehicle, inForce, unclearHolds: true })?.value ??
    null
  );
}
