import { useIsFocused } from '@react-navigation/native';
import type { Plan } from '@route-optimizer/core/model';
import { useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactElement } from 'react';
import { useAppNavigation } from '@/shared/navigation';
import { Notice } from '@/shared/ui/Notice';
import { describeFailure } from '@/shared/ui/prompts';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';
import { Skeleton } from '@/shared/ui/Skeleton';
import { planQuery } from '../api/planStore';

interface PlanGateProps {
  routeId: string;
  children: (plan: Plan) => ReactElement;
}

// A screen that is being covered would otherwise redraw just as the next one opens.
const Content = memo(
  function Content({
    plan,
    draw,
  }: {
    plan: Plan;
    draw: PlanGateProps['children'];
    isFocused: boolean;
  }): ReactElement {
    return draw(plan);
  },
  (_, next) => !next.isFocused
);

/** Draws its child with the live plan, or else says why there is none. */
export function PlanGate({ routeId, children }: PlanGateProps): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { data, error, refetch } = useQuery({
    ...planQuery(routeId),
    // A covered screen would otherwise redraw 200 rows for every change made above it.
    subscribed: isFocused,
  });
  if (data)
    return <Content plan={data} draw={children} isFocused={isFocused} />;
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
