import { useIsFocused } from '@react-navigation/native';
import {
  editRoute,
  treatWindowsAsOpeningHours,
  type Plan,
} from '@route-optimizer/core/planning';
import { advance } from '@route-optimizer/core/running';
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { changePlan, PlanGate } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { useVehicle } from '@/entities/vehicle';
import {
  loadRoadTable,
  OptimizeStatus,
  useOptimizer,
  useRouteLines,
} from '@/features/optimize-route';
import { PrintButton } from '@/features/print-route';
import { useAppNavigation, type ScreenParams } from '@/shared/navigation';
import { Button } from '@/shared/ui/Button';
import { attempt } from '@/shared/ui/prompts';
import { useManualOrder } from '../model/useManualOrder';
import { OptimizedRouteScreen, type Offer } from './OptimizedRouteScreen';

export function OptimizedRoutePage({
  routeId,
}: ScreenParams['OptimizedRoute']): ReactElement {
  return (
    <PlanGate routeId={routeId}>
      {(plan) =>
        plan.route.status === 'optimized' ? (
          <TimedRoute stored={plan} />
        ) : (
          <MoveOn route={plan.route} />
        )
      }
    </PlanGate>
  );
}

/** An edit has returned the route to draft, or it has been started: either has another screen. */
function MoveOn({
  route: { id: routeId, status },
}: Pick<Plan, 'route'>): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    if (status === 'draft') navigation.popTo('RouteEditor', { routeId });
    else
      navigation.reset({
        index: 1,
        routes: [
          { name: 'Tabs' },
          {
            name: status === 'active' ? 'RouteRun' : 'RouteDetail',
            params: { routeId },
          },
        ],
      });
  }, [isFocused, navigation, routeId, status]);
  return <View className="flex-1 bg-surface" />;
}

function TimedRoute({ stored }: { stored: Plan }): ReactElement {
  const { id: routeId, optimizedAt, vehicleProfileId } = stored.route;
  const navigation = useAppNavigation();
  const { units } = useSettings();
  const vehicle = useVehicle(vehicleProfileId);
  const { data: table = null } = useQuery({
    queryKey: ['road-table', routeId, optimizedAt],
    queryFn: () => loadRoadTable(routeId),
  });
  const optimizer = useOptimizer(routeId);
  const { plan, lastMove, move, forget } = useManualOrder(
    stored,
    { vehicle, table },
    units,
    optimizer
  );
  const lines = useRouteLines(useDeferredValue(plan), vehicle);

  function accept(offer: Offer): void {
    if (offer === 'rests')
      return navigation.navigate('VehicleEditor', { vehicleId: vehicle.id });
    const context = { now: new Date().toISOString() };
    forget();
    optimizer.run({
      kind: 'optimize',
      edit: (current) =>
        offer === 'opening-hours'
          ? treatWindowsAsOpeningHours(current, context)
          : editRoute(
              current,
              {
                departTime:
                  current.route.report?.laterDepartTime ??
                  current.route.departTime,
              },
              context
            ),
    });
  }

  async function start(): Promise<void> {
    const roads = { vehicle, table: await loadRoadTable(routeId) };
    await changePlan(routeId, (current, { now }) =>
      advance(current, { kind: 'start' }, { ...roads, now })
    );
  }

  return (
    <OptimizedRouteScreen
      plan={plan}
      vehicle={vehicle}
      units={units}
      lines={lines}
      lastMove={lastMove}
      printButton={<PrintButton floating plan={plan} />}
      onMove={move}
      onPressOffer={accept}
      onPressEditStop={(stopId) =>
        navigation.navigate('StopEditor', { routeId, stopId })
      }
      onPressBack={() => navigation.goBack()}
    >
      <OptimizeStatus plan={plan} optimizer={optimizer}>
        <View className="flex-row gap-2">
          <Button
            variant="outline"
            label="Edit"
            className="basis-28"
            onPress={() =>
              navigation.navigate('RouteEditor', { routeId }, { pop: true })
            }
            testID="optimized-route-edit"
          />
          <Button
            label="Start route"
            className="flex-1"
            onPress={() => void attempt(start, 'Could not start the route')}
            testID="optimized-route-start"
          />
        </View>
      </OptimizeStatus>
    </OptimizedRouteScreen>
  );
}
