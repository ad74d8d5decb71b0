import { draftPlan, optimized } from '@route-optimizer/core/planningFixtures';
import { currentStop } from '@route-optimizer/core/running';
import { METRIC } from '@route-optimizer/core/wording';
import { driven, parcelRound } from '@route-optimizer/core/runningFixtures';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { PreviewStates } from '@/shared/lib/previewState';
import { Skeleton } from '@/shared/ui/Skeleton';
import { planPins } from '@/widgets/route-map';
import { runViewOf } from '../model/runView';
import { RouteRunScreen, type RunActions } from './RouteRunScreen';

function ignore(): void {}

const NO_ACTIONS = new Proxy({}, { get: () => ignore }) as RunActions;

function Sample({
  stops,
  done,
}: {
  stops: number;
  done: number;
}): ReactElement {
  const { data: plan } = useQuery({
    queryKey: ['preview-run', stops, done],
    queryFn: async () =>
      driven(await optimized(draftPlan(parcelRound(stops))), done),
  });
  if (!plan) return <Skeleton />;
  return (
    <RouteRunScreen
      view={runViewOf(plan, METRIC)}
      map={{ pins: planPins(plan, currentStop(plan)?.id), lines: [] }}
      undoName={done > 0 ? `delivery of stop ${done}` : null}
      banner={null}
      isLocating={false}
      actions={NO_ACTIONS}
    />
  );
}

export const states: PreviewStates = {
  started: () => <Sample stops={4} done={0} />,
  full: () => <Sample stops={200} done={120} />,
  completed: () => <Sample stops={4} done={4} />,
};
