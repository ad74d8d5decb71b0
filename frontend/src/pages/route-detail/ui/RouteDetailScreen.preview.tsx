import { METRIC } from '@route-optimizer/core/wording';
import { draftPlan, optimized } from '@route-optimizer/core/planningFixtures';
import {
  driven,
  parcelRound,
  proofsOf,
} from '@route-optimizer/core/runningFixtures';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RepeatRoute } from '@/features/create-route';
import type { PreviewStates } from '@/shared/lib/previewState';
import { Skeleton } from '@/shared/ui/Skeleton';
import { RouteDetailScreen } from './RouteDetailScreen';

function Sample({ stops }: { stops: number }): ReactElement {
  const { data: plan } = useQuery({
    queryKey: ['preview-detail', stops],
    queryFn: async () => driven(await optimized(draftPlan(parcelRound(stops)))),
  });
  if (!plan) return <Skeleton />;
  return (
    <RouteDetailScreen
      plan={plan}
      proofs={proofsOf(plan)}
      formats={METRIC}
      banner={null}
      headerAction={null}
      actions={<RepeatRoute plan={plan} />}
      onPressBack={() => undefined}
    />
  );
}

export const states: PreviewStates = {
  short: () => <Sample stops={3} />,
  full: () => <Sample stops={200} />,
};
