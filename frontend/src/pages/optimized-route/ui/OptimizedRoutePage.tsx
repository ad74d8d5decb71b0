import { useIsFocused } from '@react-navigation/native';
import {
  editRoute,
  isTimed,
  type Plan,
  type RouteStatus,
  statusOf,
  type TimedPlan,
} from '@route-optimizer/core/model';
import {
  followOn,
  treatWindowsAsOpeningHours,
} from '@route-optimizer/core/planning';
import { hasParcels } from '@route-optimizer/core/running';
import { useQuery } from '@tanstack/react-query';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { loadPlan, loadRoadTable, PlanGate } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { useVehicle } from '@/entities/vehicle';
import { StartButton } from '@/features/advance-run';
import {
  OptimizeStatus,
  useOptimizer,
  useRouteLines,
} from '@/features/optimize-route';
import {
  ROUTE_SCREENS,
  showOverTabs,
  useAppNavigation,
  type ScreenParams,
} from '@/shared/navigation';
import { Button } from '@/shared/ui/Button';
import { ShareRouteButton } from '@/widgets/route-share';
import type { Offer } from '../model/advice';
import { useManualOrder } from '../model/useManualOrder';
import { FleetNotice } from './FleetNotice';
import { OptimizedRouteScreen } from './OptimizedRouteScreen';
import { PlanningRests } from './PlanningRests';

export function OptimizedRoutePage({
  routeId,
}: ScreenParams['OptimizedRoute']): ReactElement {
  return (
    <PlanGate routeId={routeId}>{(plan) => <ByStatus plan={plan} />}</PlanGate>
  );
}

function ByStatus({ plan }: { plan: Plan }): ReactElement {
  const status = statusOf(plan);
  const { optimizedAt, vehicleProfileId } = plan.route;
  const { hours } = useVehicle(vehicleProfileId);
  // Saving the driver's hours returns the route to draft, and who asked for rests wants them planned.
  const [restsAskedOf, setRestsAskedOf] = useState<string | null>();
  if (status === 'optimized' && isTimed(plan))
    return (
      <TimedRoute
        stored={plan}
        onAskForRests={() => setRestsAskedOf(optimizedAt)}
      />
    );
  if (
    status === 'draft' &&
    restsAskedOf === optimizedAt &&
    hours.kind !== 'none'
  )
    return (
      <PlanningRests plan={plan} onGiveUp={() => setRestsAskedOf(undefined)} />
    );
  return <MoveOn routeId={plan.route.id} status={status} />;
}

/** An edit has returned the route to draft, or it has been started: either has another screen. */
function MoveOn({
  routeId,
  status,
}: {
  routeId: string;
  status: RouteStatus;
}): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    if (status === 'draft') navigation.popTo('RouteEditor', { routeId });
    else navigation.dispatch(showOverTabs(ROUTE_SCREENS[status], { routeId }));
  }, [isFocused, navigation, routeId, status]);
  return <View className="flex-1 bg-surface" />;
}

function TimedRoute({
  stored,
  onAskForRests,
}: {
  stored: TimedPlan;
  onAskForRests: () => void;
}): ReactElement {
  const { id: routeId, optimizedAt, vehicleProfileId, follows } = stored.route;
  const navigation = useAppNavigation();
  const formats = useSettings();
  const vehicle = useVehicle(vehicleProfileId);
  const { data: table = null } = useQuery({
    queryKey: ['road-table', routeId, optimizedAt],
    queryFn: () => loadRoadTable(routeId),
  });
  const { data: previous } = useQuery({
    queryKey: ['previous-part', routeId],
    queryFn: () => loadPlan(follows!.routeId),
    enabled: follows !== undefined,
    gcTime: 0,
  });
  const optimizer = useOptimizer(routeId);
  const { plan, lastMove, move, forget } = useManualOrder(
    stored,
    { vehicle, table },
    formats.units,
    optimizer
  );
  const { lines } = useRouteLines(useDeferredValue(plan), vehicle);

  const showInFleet = useCallback(
    (stopId: string) =>
      navigation.navigate('Fleet', { routeId, stopId }, { pop: true }),
    [navigation, routeId]
  );

  function accept(offer: Offer): void {
    if (offer === 'rests') {
      onAskForRests();
      return navigation.navigate('VehicleEditor', { vehicleId: vehicle.id });
    }
    const context = { now: new Date().toISOString() };
    function edit(current: Plan): Plan {
      if (offer === 'opening-hours')
        return treatWindowsAsOpeningHours(current, context);
      if (offer === 'follow-on') return followOn(current, previous!, context);
      return editRoute(
        current,
        { departTime: current.schedule?.laterDepartTime ?? undefined },
        context
      );
    }
    forget();
    // A new departure is no reason to lose an order that may have been dragged.
    optimizer.run({
      kind: offer === 'opening-hours' ? 'optimize' : 'retime',
      edit,
    });
  }

  return (
    <OptimizedRouteScreen
      plan={plan}
      previous={previous}
      vehicle={vehicle}
      formats={formats}
      lines={lines}
      lastMove={lastMove}
      printButton={<ShareRouteButton floating plan={plan} />}
      fleetNotice={<FleetNotice plan={plan} />}
      onPressHandOver={stored.route.fleetId ? showInFleet : undefined}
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
            className="basis-20"
            // Closes this screen, whose moves and selection would outlive the order that they belong to.
            onPress={() => navigation.popTo('RouteEditor', { routeId })}
            testID="optimized-route-edit"
          />
          {hasParcels(plan) && (
            <Button
              variant="outline"
              label="Load"
              className="basis-20"
              onPress={() => navigation.navigate('LoadingList', { routeId })}
              testID="optimized-route-loading"
            />
          )}
          <StartButton
            plan={plan}
            className="flex-1"
            testID="optimized-route-start"
          />
        </View>
      </OptimizeStatus>
    </OptimizedRouteScreen>
  );
}
