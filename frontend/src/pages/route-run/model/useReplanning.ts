import { useIsFocused } from '@react-navigation/native';
import type { Point } from '@route-optimizer/core/geo';
import {
  hasEstimatedLegs,
  pendingVisits,
  type Plan,
  pointOf,
  statusOf,
} from '@route-optimizer/core/model';
import {
  currentStop,
  originOf,
  weighReordering,
  withRetriesHeldBack,
} from '@route-optimizer/core/running';
import type { Origin, RoadData } from '@route-optimizer/core/schedule';
import { describeReordering } from '@route-optimizer/core/wording';
import { useEffect, useRef } from 'react';
import { getSettings } from '@/entities/settings';
import { useOptimizer, type Optimizer } from '@/features/optimize-route';
import { freshPosition } from '@/shared/position';
import { useOneAtATime } from '@/shared/lib/useOneAtATime';
import { confirm } from '@/shared/ui/prompts';
import { toast } from '@/shared/ui/toast';

interface Replanning {
  optimizer: Optimizer;
  isLocating: boolean;
  reoptimize: () => void;
}

const POSITION_WAIT_MS = 4000;
const PLANNED = 'The rest of the route is planned';

function originNow(plan: Plan, position: Point | null = null): Origin {
  return originOf(plan, new Date().toISOString(), position);
}

/** Re-optimizes on request, and by itself finds roads for stops that were added or moved on the way. */
export function useReplanning(plan: Plan): Replanning {
  const news = useRef(PLANNED);
  const optimizer = useOptimizer(plan.route.id, () => toast(news.current));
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
    news.current = PLANNED;
    // The stop being driven to stays next, also if it is new itself.
    const stopIds = untimed
      .filter((stop) => stop !== currentStop(plan))
      .map((stop) => stop.id);
    const origin = (current: Plan): Origin => originNow(current);
    run(
      stopIds.length > 0 && stopIds.length < pending.length
        ? { kind: 'insert', stopIds, origin }
        : { kind: 'retime', origin }
    );
  });

  async function reoptimize(): Promise<void> {
    const position = await freshPosition(POSITION_WAIT_MS);
    let origin = originNow(plan, position);
    // The parcels are shelved in the present order, so another must be worth the search for them.
    async function choose(
      before: Plan,
      found: Plan,
      roads: RoadData
    ): Promise<Plan> {
      const reordering = weighReordering(before, found, origin.at, roads);
      const isTaken =
        reordering.isWorthIt &&
        (await confirm({
          title: 'Use the new order?',
          message: describeReordering(reordering, getSettings().units),
          confirmLabel: 'Use it',
          cancelLabel: 'Keep mine',
        }));
      news.current = isTaken
        ? PLANNED
        : `Your order is kept${reordering.isWorthIt ? '' : ': no other saves enough'}`;
      return isTaken ? reordering.offered : reordering.kept;
    }
    run({
      kind: 'optimize',
      origin: (current) => (origin = originNow(current, position)),
      edit: withRetriesHeldBack,
      choose,
    });
  }

  return {
    optimizer,
    isLocating,
    reoptimize: () => void exclusively(reoptimize),
  };
}
