import type { Opening, Problem } from './types';

const ANY_TIME: readonly Opening[] = [{ open: -Infinity, close: Infinity }];

export function endNode({ visits }: Pick<Problem, 'visits'>): number {
  return visits.length + 1;
}

export function depotNode({ visits }: Pick<Problem, 'visits'>): number {
  return visits.length + 2;
}

export function visitNodes({ visits }: Problem): number[] {
  return visits.map((_, index) => index + 1);
}

export function openingsOf(problem: Problem, node: number): readonly Opening[] {
  return (
    (node === endNode(problem)
      ? problem.endOpenings
      : problem.visits[node - 1]?.openings) ?? ANY_TIME
  );
}

export function placementOf(problem: Problem, node: number): number {
  return problem.visits[node - 1].placement ?? 0;
}

/** By node, the other half of its pair. */
export function partnersOf({ pairs = [] }: Problem): (number | undefined)[] {
  const partners: number[] = [];
  for (const { from, to } of pairs) {
    partners[from] = to;
    partners[to] = from;
  }
  return partners;
}
