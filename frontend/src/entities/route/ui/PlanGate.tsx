import { useIsFocused } from '@react-navigation/native';
import type { Plan } from '@route-optimizer/core/planning';
import { useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/shared/navigation';
import { Notice } from '@/shared/ui/Notice';
import { describeFailure } from '@/shared/ui/prompts';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';
import { Skeleton } from '@/shared/ui/Skeleton';
import { loadPlan, planKey } from '../api/planStore';

interface PlanGateProps {
  routeId: string;
  children: (plan: Plan) => ReactElement;
}

/** Draws its child with the live plan, or else says why there is none. */
export function PlanGate({ routeId, children }: PlanGateProps): ReactElement {
  const navigation = useAppNavigation();
  const { data, error, refetch } = useQuery({
    queryKey: planKey(routeId),
    queryFn: () => loadPlan(routeId),
    // A covered screen would otherwise redraw 200 rows for every change made above it.
    subscribed: useIsFocused(),
    gcTime: Infinity,
  });
  if (data) return children(data);
  return (
    <Screen title="Route" onPressBack={navigation.goBack}>
      <ScreenScroll>
        {error ? (
          <Notice
            kind="error"
            icon={CircleAlert}
            title="Could not open this route"
            message={describeFailure(error)}
            actions={[{ label: 'Retry', onPress: refetch }]}
          />
        ) : data === null ? (
          <Notice
            kind="error"
            icon={CircleAlert}
            title="This route is gone"
            message="It is no longer on this device."
            actions={[
              { label: 'See all routes', onPress: navigation.popToTop },
            ]}
          />
        ) : (
          <Skeleton />
        )}
      </ScreenScroll>
    </Screen>
  );
}
