import type { Stop } from '@route-optimizer/core/planning';

const RANKS = { first: 0, any: 1, last: 2 };

/** Whether the stop at `index` stands against a Go first or a Go last, its own or another's. */
export function overruledPlacement(
  visits: readonly Pick<Stop, 'placement'>[],
  index: number
): 'first' | 'last' | null {
  const own = visits[index].placement;
  const passed = visits.find(
    ({ placement }, at) => (at - index) * (RANKS[placement] - RANKS[own]) < 0
  );
  if (!passed) return null;
  return own === 'first' || passed.placement === 'first' ? 'first' : 'last';
}
