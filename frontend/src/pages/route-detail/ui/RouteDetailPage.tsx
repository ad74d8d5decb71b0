import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { readProofs } from '@/entities/proof';
import { PlanGate } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { RepeatRoute } from '@/features/create-route';
import { ShareProofButton } from '@/features/print-route';
import { useAppNavigation, type ScreenParams } from '@/shared/navigation';
import { Banner } from '@/shared/ui/Banner';
import { describeFailure } from '@/shared/ui/prompts';
import { ShareRouteButton } from '@/widgets/route-share';
import { RouteDetailScreen } from './RouteDetailScreen';

export function RouteDetailPage({
  routeId,
  stopId,
}: ScreenParams['RouteDetail']): ReactElement {
  const navigation = useAppNavigation();
  const formats = useSettings();
  const proofs = useQuery({
    queryKey: ['proofs', routeId],
    queryFn: () => readProofs(routeId),
    gcTime: 0,
  });
  const banner = proofs.isError && (
    <Banner
      title="Could not read the proofs"
      message={describeFailure(proofs.error)}
      action={{ label: 'Retry', onPress: () => void proofs.refetch() }}
    />
  );
  return (
    <PlanGate routeId={routeId}>
      {(plan) => (
        <RouteDetailScreen
          plan={plan}
          proofs={proofs.data ?? []}
          stopId={stopId}
          formats={formats}
          banner={banner}
          actions={plan.record?.completion && <RepeatRoute plan={plan} />}
          headerAction={<ShareRouteButton plan={plan} />}
          stopAction={(id) => <ShareProofButton plan={plan} stopId={id} />}
          onPressBack={navigation.goBack}
        />
      )}
    </PlanGate>
  );
}
