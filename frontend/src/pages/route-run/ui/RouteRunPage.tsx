import {
  destinationOf,
  findStop,
  MAX_VISITS,
  pendingVisits,
  type Plan,
  pointOf,
  type Stop,
} from '@route-optimizer/core/model';
import {
  canUndo,
  currentStop,
  openVisits,
  type RunAction,
} from '@route-optimizer/core/running';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { draftQuery } from '@/entities/proof';
import { loadRoadTable, PlanGate } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { useVehicle } from '@/entities/vehicle';
import {
  dropUndo,
  recordAction,
  undoAction,
  useUndoRecord,
} from '@/features/advance-run';
import { LookupBanner, useGeocodePending } from '@/features/geocode-stops';
import { OptimizeStatus } from '@/features/optimize-route';
import { useAppNavigation, type ScreenParams } from '@/shared/navigation';
import { Banner } from '@/shared/ui/Banner';
import { attempt, confirm } from '@/shared/ui/prompts';
import { toast } from '@/shared/ui/toast';
import { runViewOf, undoNameOf } from '../model/runView';
import { useReplanning } from '../model/useReplanning';
import { useRunMap } from '../model/useRunMap';
import { FailDialog } from './FailDialog';
import { RouteRunScreen, type RunActions } from './RouteRunScreen';
import { StopSheet } from './StopSheet';
import { useNavigationHandOff } from './useNavigationHandOff';

type Overlay = { kind: 'fail' | 'stop'; stopId: string } | null;

export function RouteRunPage({
  routeId,
}: ScreenParams['RouteRun']): ReactElement {
  return <PlanGate routeId={routeId}>{(plan) => <Run plan={plan} />}</PlanGate>;
}

function Run({ plan }: { plan: Plan }): ReactElement {
  const routeId = plan.route.id;
  const navigation = useAppNavigation();
  const formats = useSettings();
  const vehicle = useVehicle(plan.route.vehicleProfileId);
  const lookup = useGeocodePending(plan);
  const { optimizer, isLocating, reoptimize } = useReplanning(plan);
  const { navigateTo, chooser } = useNavigationHandOff(vehicle.type);
  const record = useUndoRecord(routeId);
  const [overlay, setOverlay] = useState<Overlay>(null);
  const view = useMemo(() => runViewOf(plan, formats), [plan, formats]);
  const open = openVisits(plan);
  const current = currentStop(plan);
  const showStop = useCallback(
    (stopId: string) => setOverlay({ kind: 'stop', stopId }),
    []
  );
  const map = useRunMap(plan, vehicle, showStop);
  // Read ahead, so that Deliver opens the form in one step.
  useQuery({
    ...draftQuery(routeId, current?.id ?? ''),
    enabled: current !== null,
    notifyOnChangeProps: [],
  });
  const undoable = record && canUndo(plan, record) ? record : null;
  const edit = (stopId?: string): void =>
    navigation.navigate('StopEditor', { routeId, stopId });

  async function save(action: RunAction): Promise<void> {
    await recordAction(routeId, action, {
      vehicle,
      table: await loadRoadTable(routeId),
    });
    setOverlay(null);
  }
  const act = (action: RunAction): void => void attempt(() => save(action));

  function navigate(stop: Stop | null, choose = false): void {
    const point = stop && pointOf(stop);
    if (point) navigateTo(point, { choose });
    else if (stop)
      navigation.navigate('AddressReview', { routeId, stopId: stop.id });
  }

  async function finish(): Promise<void> {
    const left = open.length;
    const message = `${left === 1 ? 'The stop that is left' : `The ${left} stops that are left`} will be marked as skipped.`;
    if (
      left === 0 ||
      (await confirm({
        title: 'Finish early?',
        message,
        confirmLabel: 'Finish early',
      }))
    )
      act({ kind: 'finish-early' });
  }

  async function takeBack(): Promise<void> {
    if (undoable && (await undoAction(routeId, undoable)))
      toast(`Undid the ${undoNameOf(undoable)}`);
  }

  const actions: RunActions = {
    onPressNavigate: (stopId) => navigate(findStop(plan, stopId)),
    onPressNavigateToEnd: () => navigate(destinationOf(plan)),
    onPressArrived: (stopId) => act({ kind: 'arrive', stopId }),
    onPressSkip: (stopId) => act({ kind: 'skip', stopId }),
    onPressFail: (stopId) => setOverlay({ kind: 'fail', stopId }),
    onPressDeliver: (stopId) =>
      navigation.navigate('ProofCapture', { routeId, stopId }),
    onPressStop: showStop,
    onPressFinish: () => void finish(),
    onPressUndo: () => void attempt(takeBack, 'Could not undo'),
    onPressAddStop: () =>
      plan.visits.length < MAX_VISITS
        ? edit()
        : toast(`A route holds at most ${MAX_VISITS} stops`),
    onPressReoptimize: reoptimize,
    onPressReport: () => navigation.navigate('RouteDetail', { routeId }),
    onPressBack: () => navigation.popTo('Tabs'),
    onPressDone() {
      navigation.popTo('Tabs');
      void attempt(() => dropUndo(routeId));
    },
  };

  const unresolved = open.find(({ location }) =>
    ['ambiguous', 'failed'].includes(location.status)
  );
  const banner = (
    <>
      <LookupBanner lookup={lookup} testID="route-run-lookup" />
      {unresolved && (
        <Banner
          title="An address needs a look"
          message={unresolved.address}
          action={{
            label: 'Review',
            onPress: () =>
              navigation.navigate('AddressReview', {
                routeId,
                stopId: unresolved.id,
              }),
          }}
        />
      )}
      <OptimizeStatus plan={plan} optimizer={optimizer} />
    </>
  );
  const chosen = overlay && open.find((stop) => stop.id === overlay.stopId);
  const nextPending = pendingVisits(plan)[0];
  const close = (): void => setOverlay(null);

  return (
    <>
      <RouteRunScreen
        view={view}
        map={map}
        undoName={undoable && undoNameOf(undoable)}
        banner={banner}
        isLocating={isLocating}
        actions={actions}
      />
      {chosen && overlay.kind === 'fail' && (
        <FailDialog
          onDismiss={close}
          onConfirm={(reason) =>
            act({ kind: 'fail', stopId: chosen.id, reason })
          }
        />
      )}
      {chosen && overlay.kind === 'stop' && (
        <StopSheet
          stop={chosen}
          onPressDoNext={
            chosen === current || chosen === nextPending
              ? undefined
              : () => act({ kind: 'do-next', stopId: chosen.id })
          }
          onPressNavigate={() => navigate(chosen, true)}
          onPressEdit={() => edit(chosen.id)}
          onClose={close}
        />
      )}
      {chooser}
    </>
  );
}
