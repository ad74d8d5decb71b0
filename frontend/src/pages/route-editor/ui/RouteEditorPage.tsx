import { useFocusEffect } from '@react-navigation/native';
import { tallyOf } from '@route-optimizer/core/history';
import {
  moveStop,
  type Plan,
  type RouteStatus,
  statusOf,
  type Stop,
} from '@route-optimizer/core/model';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { changePlan, PlanGate } from '@/entities/route';
import { useVehicles } from '@/entities/vehicle';
import { askToDelete } from '@/features/delete-route';
import { AddressNotices, OddStopNotices } from '@/features/geocode-stops';
import {
  OptimizeStatus,
  useOptimizer,
  useRoadPrefetch,
} from '@/features/optimize-route';
import {
  ROUTE_SCREENS,
  useAppNavigation,
  type ScreenParams,
} from '@/shared/navigation';
import { attempt } from '@/shared/ui/prompts';
import { needsReview } from '../model/stopBadges';
import { useRouteForm } from '../model/useRouteForm';
import { RouteEditorScreen } from './RouteEditorScreen';

export function RouteEditorPage({
  routeId,
}: ScreenParams['RouteEditor']): ReactElement {
  return (
    <PlanGate routeId={routeId}>
      {(plan) =>
        plan.record ? (
          <AlreadyStarted routeId={routeId} status={statusOf(plan)} />
        ) : (
          <Editor plan={plan} />
        )
      }
    </PlanGate>
  );
}

/** An old link can lead here, but a route that has been driven is no longer a plan. */
function AlreadyStarted({
  routeId,
  status,
}: {
  routeId: string;
  status: RouteStatus;
}): ReactElement {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(
      () =>
        navigation.replace(ROUTE_SCREENS[status], {
          routeId,
        }),
      [navigation, routeId, status]
    )
  );
  return <View className="flex-1 bg-surface" />;
}

function Editor({ plan }: { plan: Plan }): ReactElement {
  const routeId = plan.route.id;
  const navigation = useAppNavigation();
  const form = useRouteForm(plan);
  const vehicles = useVehicles();
  useRoadPrefetch(plan);

  const showResult = useCallback(() => {
    if (navigation.isFocused())
      navigation.navigate('OptimizedRoute', { routeId }, { pop: true });
  }, [navigation, routeId]);
  const optimizer = useOptimizer(routeId, showResult);

  const openStop = useCallback(
    (stop: Stop) =>
      navigation.navigate(
        stop.kind !== 'visit' && needsReview(stop)
          ? 'AddressReview'
          : 'StopEditor',
        { routeId, stopId: stop.id }
      ),
    [navigation, routeId]
  );
  const move = useCallback(
    (stopId: string, toIndex: number) =>
      attempt(() =>
        changePlan(routeId, (current, context) =>
          moveStop(current, stopId, toIndex, context)
        )
      ),
    [routeId]
  );

  return (
    <RouteEditorScreen
      plan={plan}
      form={form}
      vehicles={vehicles}
      notices={<AddressNotices plan={plan} />}
      hints={<OddStopNotices plan={plan} />}
      withStatus={(buttons) => (
        <OptimizeStatus plan={plan} optimizer={optimizer}>
          {buttons}
        </OptimizeStatus>
      )}
      onPressStop={openStop}
      onMove={move}
      onPressAdd={() => navigation.navigate('StopEditor', { routeId })}
      onPressImport={() => navigation.navigate('StopImport', { routeId })}
      onPressOptimize={() => optimizer.run()}
      onPressKeepOrder={() => optimizer.run({ kind: 'retime' })}
      onPressShare={() => navigation.navigate('StopSharing', { routeId })}
      onPressResult={showResult}
      onPressDelete={() =>
        void askToDelete(
          { route: form.edited.route, tally: tallyOf(plan) },
          () => navigation.popToTop()
        )
      }
      onPressBack={() => navigation.goBack()}
    />
  );
}
