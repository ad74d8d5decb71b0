import type { Plan } from '@route-optimizer/core/model';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import {
  OptimizeStatus,
  useOptimizer,
  useOptimizerState,
} from '@/features/optimize-route';
import { useAppNavigation } from '@/shared/navigation';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';
import { Skeleton } from '@/shared/ui/Skeleton';

interface PlanningRestsProps {
  plan: Plan;
  /** The attempt has failed or was cancelled, and the route is still a draft. */
  onGiveUp: () => void;
}

/** Optimizes a route whose vehicle has just been given driver's hours. */
export function PlanningRests({
  plan,
  onGiveUp,
}: PlanningRestsProps): ReactElement {
  const navigation = useAppNavigation();
  const isPlanned = useRef(false);
  const optimizer = useOptimizer(plan.route.id, () => {
    isPlanned.current = true;
  });
  const { run } = optimizer;
  useEffect(() => void run(), [run]);

  const isWorking = useOptimizerState(plan.route.id).kind === 'working';
  const hasBegun = useRef(false);
  const giveUp = useEffectEvent(onGiveUp);
  useEffect(() => {
    if (isWorking) hasBegun.current = true;
    else if (hasBegun.current && !isPlanned.current) giveUp();
  }, [isWorking]);

  return (
    <Screen title="Planning the rests" onPressBack={navigation.goBack}>
      <ScreenScroll>
        <Skeleton />
      </ScreenScroll>
      <ActionBar>
        <OptimizeStatus plan={plan} optimizer={optimizer} />
      </ActionBar>
    </Screen>
  );
}
