import { PLACEMENT_RANKS, type Stop } from '@route-optimizer/core/model';

/** Whether the stop at `index` stands against a Go first or a Go last, its own or another's. */
export function overruledPlacement(
  visits: readonly Pick<Stop, 'placement'>[],
  index: number
): 'first' | 'last' | null {
  const own = visits[index].placement;
  const passed = visits.find(
    ({ placement }, at) =>
      (at - index) * (PLACEMENT_RANKS[placement] - PLACEMENT_RANKS[own]) < 0
  );
  if (!passed) return null;
  return own === 'first' || passed.placement === 'first' ? 'first' : 'last';
}
