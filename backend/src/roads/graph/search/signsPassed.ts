import { secondsIn } from '../costing/weight';
import { NONE } from '../format';
import type { Metric } from '../hierarchy/Metric';
import { recordsOf, signAtHead, signOnEdge } from '../topology';
import type { Route } from './findRoute';

export interface PassedSign {
  sign: number;
  /** The edge that it stands on, or at the end of. */
  edge: number;
  /** Since the departure, on empty roads. */
  seconds: number;
}

/** The signs of the roads, junctions and turns of a route, in driving order. */
export function signsPassed(
  { graph, costing }: Metric,
  { from, traversals }: Route
): PassedSign[] {
  const passed: PassedSign[] = [];
  let seconds = secondsIn(from.stretch.cost);
  traversals.forEach(({ state, edge, start, end }, at) => {
    passed.push({ sign: signOnEdge(graph, edge), edge, seconds });
    const next = traversals.at(at + 1);
    if (!next || end < 1) return;
    const count = costing.findTurns(state, end - start);
    seconds += secondsIn(
      costing.turns.slice(0, count).find((turn) => turn.state === next.state)
        ?.cost ?? 0
    );
    const signs = recordsOf(graph, state, next.edge).map(
      (record) => graph.restrictions.sign[record]
    );
    if (next.edge !== (edge ^ 1)) signs.push(signAtHead(graph, edge));
    for (const sign of signs)
      if (sign !== NONE) passed.push({ sign, edge, seconds });
  });
  return passed;
}
