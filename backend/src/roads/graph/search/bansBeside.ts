import { mayTurnOnSpot } from '../../rules';
import { ENTRY_PENALTIES, OPEN } from '../costing/grades';
import { PENALTY_POINT } from '../costing/weight';
import { NONE, type Network } from '../format';
import type { Metric } from '../hierarchy/Metric';
import { exitsOf, headOf, signAtHead, signOnEdge, wayOf } from '../topology';
import type { Route } from './findRoute';

function endsAtTimedSign(network: Network, edge: number): boolean {
  return exitsOf(network, headOf(network, edge))
    .map((exit) => signOnEdge(network, exit))
    .concat(signAtHead(network, edge))
    .some((sign) => sign !== NONE && network.rules[sign >> 1].place);
}

/**
 * A ban makes a dead end of the road before it, and so decides whether a vehicle may turn there.
 * That can change a route which never passes its sign, by sparing it a penalty or adding one.
 */
export function dependsOnBansBeside(
  { graph, costing }: Metric,
  { cost, traversals }: Route
): boolean {
  const { access, conditions } = costing;
  const last = traversals.at(-1);
  if (!last) return false;
  const unavoidable = ENTRY_PENALTIES[access.gradeOf(last.edge)];
  return (
    cost >= unavoidable + PENALTY_POINT ||
    traversals.some(({ edge }, at) => {
      const turnsBack = traversals.at(at + 1)?.edge === (edge ^ 1);
      // On a road of last resort, a tight turn costs no further point.
      return (
        (turnsBack || access.gradeOf(edge) > OPEN) &&
        !mayTurnOnSpot(wayOf(graph, edge), conditions.vehicle) &&
        endsAtTimedSign(graph, edge)
      );
    })
  );
}
