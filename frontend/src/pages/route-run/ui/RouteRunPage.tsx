import {
  attemptsAt,
  MAX_VISITS,
  numberOf,
  type Plan,
  pointOf,
  type Stop,
  stopName,
} from '@route-optimizer/core/model';
import {
  attemptsEnded,
  canDoNext,
  canRetry,
  canUndo,
  currentDoor,
  isOpen,
  missedCollectionOf,
  nextPlace,
  openVisits,
  provesDelivery,
  type RunAction,
} from '@route-optimizer/core/running';
import {
  describeRefusedMove,
  type StopRow,
} from '@route-optimizer/core/wording';
import { useQuery } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { draftQuery } from '@/entities/proof';
import { PlanGate } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { useVehicle } from '@/entities/vehicle';
import {
  dropUndo,
  FailDialog,
  moveToFront,
  putRouteBack,
  recordAction,
  undoAction,
  useUndoRecord,
} from '@/features/advance-run';
import { queryClient } from '@/shared/lib/queryClient';
import { useAppNavigation, type ScreenParams } from '@/shared/navigation';
import { attempt, confirm } from '@/shared/ui/prompts';
import { toast } from '@/shared/ui/toast';
import { ShareRouteButton } from '@/widgets/route-share';
import { runViewOf, undoNameOf } from '../model/runView';
import { useReplanning } from '../model/useReplanning';
import { useRunMap } from '../model/useRunMap';
import { ClosingBanners } from './ClosingBanners';
import { FindStop } from './FindStop';
import { RouteRunScreen, type RunActions } from './RouteRunScreen';
import { RunBanners } from './RunBanners';
import { StopSheet } from './StopSheet';
import { TurnsSheet } from './TurnsSheet';
import { useNavigationHandOff } from './useNavigationHandOff';

type Overlay =
  | { kind: 'find' }
  | { kind: 'fail'; hasEvidence: boolean }
  | { kind: 'stop'; stopId: string; openedAt: string }
  | { kind: 'turns'; stop: Stop };

export function RouteRunPage({
  routeId,
}: ScreenParams['RouteRun']): ReactElement {
  return (
    <PlanGate routeId={routeId}>
      {(plan) =>
        plan.record ? <Run plan={plan} /> : <NotStarted routeId={routeId} />
      }
    </PlanGate>
  );
}

/** A route that was put back has another screen. */
function NotStarted({ routeId }: { routeId: string }): ReactElement {
  const navigation = useAppNavigation();
  useEffect(
    () => navigation.replace('OptimizedRoute', { routeId }),
    [navigation, routeId]
  );
  return <View className="flex-1 bg-surface" />;
}

function Run({ plan }: { plan: Plan }): ReactElement {
  const routeId = plan.route.id;
  const navigation = useAppNavigation();
  const formats = useSettings();
  const vehicle = useVehicle(plan.route.vehicleProfileId);
  const { optimizer, isLocating, reoptimize } = useReplanning(plan);
  const { navigateTo, chooser } = useNavigationHandOff(vehicle.type);
  const record = useUndoRecord(routeId);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const view = useMemo(() => runViewOf(plan, formats), [plan, formats]);
  const [stopId = '', ...alsoIds] = currentDoor(plan).map(({ id }) => id);
  const target = nextPlace(plan);
  const showStop = useCallback(
    (id: string) =>
      setOverlay({
        kind: 'stop',
        stopId: id,
        openedAt: new Date().toISOString(),
      }),
    []
  );
  const { map, turnsTo } = useRunMap(plan, vehicle, showStop);
  // Read ahead, so that Deliver opens the form in one step.
  useQuery({
    ...draftQuery(routeId, stopId),
    enabled: stopId !== '',
    notifyOnChangeProps: [],
  });
  const undoable = record && canUndo(plan, record) ? record : null;
  const close = (): void => setOverlay(null);

  async function save(action: RunAction): Promise<void> {
    const after = (await recordAction(plan, action))?.plan;
    close();
    if (!after) return;
    if (action.kind === 'retry') {
      const others = openVisits(after).length - openVisits(plan).length - 1;
      toast(
        `Stop ${numberOf(plan, action.stopId)} is back on the list${others > 0 ? `, with ${others} more` : ''}`
      );
    }
    const stranded = attemptsEnded(plan, after).find((ended) =>
      missedCollectionOf(after, ended.stopId)
    );
    if (stranded && action.kind !== 'finish-early')
      toast(
        `Stop ${numberOf(plan, stranded.stopId)} is skipped: there is nothing to bring`
      );
  }
  const act = (action: RunAction): void => void attempt(() => save(action));

  async function doNext(id: string): Promise<void> {
    const refusal = await moveToFront(plan, id);
    if (refusal)
      throw new Error(describeRefusedMove(refusal, plan, formats.units));
  }

  async function askWhyItFailed(): Promise<void> {
    const draft = await queryClient.ensureQueryData(
      draftQuery(routeId, stopId)
    );
    setOverlay({ kind: 'fail', hasEvidence: provesDelivery(draft) });
  }

  function navigate(stop: Stop | null, choose = false): void {
    const point = stop && pointOf(stop);
    if (point) navigateTo(point, { choose });
    else if (stop)
      navigation.navigate('AddressReview', { routeId, stopId: stop.id });
  }

  async function finish(): Promise<void> {
    const left = openVisits(plan).length;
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
    if (undoable && (await undoAction(undoable)))
      toast(`Undid the ${undoNameOf(undoable)}`);
  }

  const actions: RunActions = {
    onPressNavigate: () => navigate(target),
    onPressTurns: () => setOverlay(target && { kind: 'turns', stop: target }),
    onPressArrived: () => act({ kind: 'arrive', stopId }),
    onPressSkip: () => act({ kind: 'skip', stopId, alsoIds }),
    onPressFail: () => void attempt(askWhyItFailed, 'Could not read the proof'),
    onPressDeliver: () =>
      navigation.navigate('ProofCapture', { routeId, stopId }),
    onPressReloaded: () => act({ kind: 'reload' }),
    onPressScan: () => navigation.navigate('DoorCheck', { routeId }),
    onPressLoading: () => navigation.navigate('LoadingList', { routeId }),
    onPressFind: () => setOverlay({ kind: 'find' }),
    onPressStop: showStop,
    onPressFinish: () => void finish(),
    onPressPutBack: () => void attempt(() => putRouteBack(plan)),
    onPressUndo: () => void attempt(takeBack, 'Could not undo'),
    onPressAddStop: () =>
      plan.visits.length < MAX_VISITS
        ? navigation.navigate('StopEditor', { routeId })
        : toast(`A route holds at most ${MAX_VISITS} stops`),
    onPressReoptimize: reoptimize,
    onPressReport: () => navigation.navigate('RouteDetail', { routeId }),
    onPressBack: () => navigation.popTo('Tabs'),
    onPressDone() {
      navigation.popTo('Tabs');
      void attempt(() => dropUndo(routeId));
    },
  };

  function choicesFor(
    row: StopRow,
    now: string
  ): ComponentProps<typeof StopSheet>['choices'] {
    const { id, stop, call, drive } = row;
    const params = { routeId, stopId: id };
    return {
      'do-next':
        canDoNext(plan, id) &&
        (() => void attempt(() => doNext(id), 'That stop cannot go next')),
      retry:
        canRetry(plan, id, now) && (() => act({ kind: 'retry', stopId: id })),
      'navigate-with': isOpen(row) && (() => navigate(stop, true)),
      'turns-to':
        Boolean(call && drive) && (() => setOverlay({ kind: 'turns', stop })),
      edit: isOpen(row) && (() => navigation.navigate('StopEditor', params)),
      record:
        !attemptsAt(plan, id).every(isOpen) &&
        (() => navigation.navigate('RouteDetail', params)),
    };
  }

  const chosen =
    overlay?.kind === 'stop' &&
    view.stops.find(({ id }) => id === overlay.stopId);
  return (
    <>
      <RouteRunScreen
        view={view}
        map={map}
        undoName={undoable && undoNameOf(undoable)}
        banner={
          view.phase.kind === 'completed' ? (
            <ClosingBanners plan={plan} vehicle={vehicle} />
          ) : (
            <RunBanners plan={plan} vehicle={vehicle} optimizer={optimizer} />
          )
        }
        shareButton={<ShareRouteButton floating plan={plan} />}
        isLocating={isLocating}
        actions={actions}
      />
      {overlay?.kind === 'find' && (
        <FindStop rows={view.stops} onPressStop={showStop} onClose={close} />
      )}
      {overlay?.kind === 'fail' && (
        <FailDialog
          plan={plan}
          hasEvidence={overlay.hasEvidence}
          onConfirm={act}
          onDismiss={close}
        />
      )}
      {overlay?.kind === 'turns' && (
        <TurnsSheet
          place={stopName(overlay.stop)}
          steps={turnsTo(overlay.stop.id)}
          onClose={close}
        />
      )}
      {overlay?.kind === 'stop' && chosen && (
        <StopSheet
          row={chosen}
          choices={choicesFor(chosen, overlay.openedAt)}
          onClose={close}
        />
      )}
      {chooser}
    </>
  );
}
