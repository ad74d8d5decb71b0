import { useIsFocused } from '@react-navigation/native';
import type { Point } from '@route-optimizer/core/geo';
import {
  hasEstimatedLegs,
  pendingVisits,
  type Plan,
  pointOf,
  statusOf,
} from '@route-optimizer/core/model';
import { originOf } from '@route-optimizer/core/running';
import type { Origin } from '@route-optimizer/core/schedule';
import { useEffect, useRef } from 'react';
import { useOptimizer, type Optimizer } from '@/features/optimize-route';
import { freshPosition } from '@/shared/lib/freshPosition';
import { useOneAtATime } from '@/shared/lib/useOneAtATime';
import { toast } from '@/shared/ui/toast';

interface Replanning {
  optimizer: Optimizer;
  isLocating: boolean;
  reoptimize: () => void;
}

const POSITION_WAIT_MS = 4000;

function originNow(plan: Plan, position: Point | null = null): Origin {
  return originOf(plan, new Date().toISOString(), position);
}

/** Re-optimizes on request, and by itself finds roads for stops that were added or moved on the way. */
export function useReplanning(plan: Plan): Replanning {
  const optimizer = useOptimizer(plan.route.id, () =>
    toast('The rest of the route is planned')
  );
  const [isLocating, exclusively] = useOneAtATime();
  const isFocused = useIsFocused();
  const { run } = optimizer;

  const pending = pendingVisits(plan);
  const isLocated = pending.every(pointOf);
  const untimed = pending.filter(({ id }) => !plan.schedule?.calls[id]);
  const needsRoads =
    statusOf(plan) === 'active' &&
    isLocated &&
    (untimed.length > 0 || hasEstimatedLegs(plan));
  // Each need is tried once. After a failure the driver has the Retry button.
  const need = needsRoads
    ? JSON.stringify(untimed.map((stop) => [stop.id, pointOf(stop)]))
    : null;
  const tried = useRef<string | null>(null);
  useEffect(() => {
    if (!isFocused || need === tried.current) return;
    tried.current = need;
    if (need === null) return;
    const stopIds = untimed.map((stop) => stop.id);
    const origin = (current: Plan): Origin => originNow(current);
    run(
      stopIds.length > 0 && stopIds.length < pending.length
        ? { kind: 'insert', stopIds, origin }
        : { kind: 'retime', origin }
    );
  });

  async function reoptimize(): Promise<void> {
    const position = await freshPosition(POSITION_WAIT_MS);
    run({
      kind: 'optimize',
      origin: (current) => originNow(current, position),
    });
  }

  return {
    optimizer,
    isLocating,
    reoptimize: () => void exclusively(reoptimize),
  };
}
