import {
  type Failure,
  hasEstimatedLegs,
  type Plan,
  statusOf,
  type TimedPlan,
  type Units,
} from '@route-optimizer/core/model';
import { comparePlans, reorderPlan } from '@route-optimizer/core/planning';
import type { RoadData } from '@route-optimizer/core/schedule';
import { describeRefusedMove } from '@route-optimizer/core/wording';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { changePlan } from '@/entities/route';
import {
  onSetback,
  useOptimizerState,
  type Optimizer,
} from '@/features/optimize-route';
import { attempt } from '@/shared/ui/prompts';
import type { MoveBarProps } from '../ui/MoveBar';
import { overruledPlacement } from './overruledPlacement';
import { describeChange } from './summary';

interface Move {
  stopId: string;
  fromIndex: number;
  toIndex: number;
  before: TimedPlan;
}

interface ManualOrder {
  /** With the last move in it, also while that is still being saved. */
  plan: TimedPlan;
  lastMove: MoveBarProps | null;
  move: (stopId: string, toIndex: number) => boolean;
  /** For when the order is replaced, and the moves can no longer be undone. */
  forget: () => void;
}

/** Moves stops by hand, offline too, and undoes the moves one by one. */
export function useManualOrder(
  stored: TimedPlan,
  roads: RoadData,
  units: Units,
  optimizer: Optimizer
): ManualOrder {
  const [unsaved, setUnsaved] = useState<TimedPlan | null>(null);
  const [moves, setMoves] = useState<Move[]>([]);
  const [refusal, setRefusal] = useState<string | null>(null);
  const plan = unsaved ?? stored;

  function forget(): void {
    setMoves([]);
    setRefusal(null);
  }

  async function save(next: Plan): Promise<void> {
    const isSaved = await attempt(() =>
      changePlan(next.route.id, (current) =>
        statusOf(current) === 'optimized' ? next : current
      )
    );
    if (!isSaved) forget();
    setUnsaved((latest) => (latest === next ? null : latest));
  }

  function refuse(failure: Failure): void {
    setRefusal(describeRefusedMove(failure, plan, units));
  }

  function show(next: TimedPlan): void {
    setRefusal(null);
    setUnsaved(next);
    // After the new times have been drawn.
    requestAnimationFrame(() => setTimeout(save, 0, next));
  }

  function place(stopId: string, toIndex: number): boolean {
    const outcome = reorderPlan(
      plan,
      { stopId, toIndex },
      { ...roads, now: new Date().toISOString() }
    );
    if (outcome.kind !== 'planned') {
      refuse(outcome);
      return false;
    }
    show(outcome.plan);
    return true;
  }

  function move(stopId: string, toIndex: number): boolean {
    const fromIndex = plan.visits.findIndex((stop) => stop.id === stopId);
    if (
      toIndex === fromIndex ||
      !plan.visits[toIndex] ||
      !place(stopId, toIndex)
    )
      return false;
    setMoves([...moves, { stopId, fromIndex, toIndex, before: plan }]);
    return true;
  }

  const last = moves.at(-1);
  function undo(): void {
    if (!last) return;
    show(last.before);
    setMoves(moves.slice(0, -1));
  }

  // On a route too wide for a full table, a move can make legs that still have to be routed.
  const { run } = optimizer;
  const state = useOptimizerState(stored.route.id);
  const routed = useRef<Plan | null>(null);
  useEffect(() => {
    if (
      state.kind === 'working' ||
      routed.current === stored ||
      !hasEstimatedLegs(stored)
    )
      return;
    routed.current = stored;
    run({ kind: 'retime' });
  }, [state.kind, stored, run]);

  const takeBack = useEffectEvent((failure: Failure) => {
    if (!last) return;
    undo();
    refuse(failure);
  });
  useEffect(
    () =>
      onSetback(stored.route.id, ({ request, setback }) => {
        if (request.kind !== 'retime') return;
        if (setback.kind === 'too-long' || setback.kind === 'no-road')
          takeBack(setback);
      }),
    [stored.route.id]
  );

  let lastMove: MoveBarProps | null = null;
  if (refusal) {
    lastMove = {
      title: 'That move was undone',
      message: refusal,
      onDismiss: () => setRefusal(null),
    };
  } else if (last) {
    const cost = describeChange(comparePlans(last.before, plan), units);
    const overruled = overruledPlacement(plan.visits, last.toIndex);
    lastMove = {
      title: `Stop ${last.fromIndex + 1} is now stop ${last.toIndex + 1}${overruled ? `, against Go ${overruled}` : ''}`,
      message: hasEstimatedLegs(plan) ? `About ${cost}` : cost,
      onPressUndo: undo,
      onDismiss: forget,
    };
  }
  return { plan, lastMove, move, forget };
}
