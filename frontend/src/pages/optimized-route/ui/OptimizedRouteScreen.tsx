import {
  findStop,
  lateVisits,
  type Plan,
  pointOf,
  type TimedPlan,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import { type Formats, itineraryOf } from '@route-optimizer/core/wording';
import {
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Badge } from '@/shared/ui/Badge';
import { MoveDialog } from '@/shared/ui/MoveDialog';
import { Text } from '@/shared/ui/Text';
import { MapSheet, planPins } from '@/widgets/route-map';
import { summaryOf, type AdviceKind } from '../model/summary';
import { MoveBar, type MoveBarProps } from './MoveBar';
import type { StopActions } from './StopCard';
import { StopList, type StopListHandle } from './StopList';
import { SummaryPanel } from './SummaryPanel';

export type Offer = Exclude<AdviceKind, 'late' | 'road-gaps' | 'closed-roads'>;

export interface OptimizedRouteScreenProps extends Pick<
  StopActions,
  'onMove' | 'onPressEditStop'
> {
  plan: TimedPlan;
  /** The part before this one of a split route. */
  previous?: Plan | null;
  vehicle: VehicleProfile;
  formats: Formats;
  lines: string[];
  lastMove: MoveBarProps | null;
  /** Floats over the map. */
  printButton?: ReactNode;
  /** What the action bar holds. */
  children: ReactNode;
  onPressOffer: (offer: Offer) => void;
  onPressBack: () => void;
}

export function OptimizedRouteScreen({
  plan,
  previous,
  vehicle,
  formats,
  lines,
  lastMove,
  printButton,
  children,
  onMove,
  onPressEditStop,
  onPressOffer,
  onPressBack,
}: OptimizedRouteScreenProps): ReactElement {
  const list = useRef<StopListHandle>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // A tap on a pin leaves the map where it is, and a tap on a row takes it to the stop.
  const [focusId, setFocusId] = useState<string | null>(null);
  const [movingId, setMovingId] = useState<string | null>(null);
  // After a move, the times are drawn before the map.
  const mapped = useDeferredValue(plan);
  const pins = useMemo(() => planPins(mapped), [mapped]);
  const itinerary = useMemo(() => itineraryOf(plan, formats), [plan, formats]);
  const summary = useMemo(
    () => summaryOf(plan, vehicle, formats, previous),
    [plan, vehicle, formats, previous]
  );
  const focused = focusId === null ? null : findStop(plan, focusId);
  const focus = focused && pointOf(focused);
  const moving = itinerary.stops.find((row) => row.id === movingId);

  function toggle(stopId: string): void {
    const next = stopId === selectedId ? null : stopId;
    setSelectedId(next);
    setFocusId(next);
    if (next) list.current?.reveal(next);
  }

  // The rows get the same functions for good, or each change of the screen would redraw them all.
  const latest = useRef({ onMove, onPressEditStop, toggle });
  useLayoutEffect(() => {
    latest.current = { onMove, onPressEditStop, toggle };
  });
  const actions = useMemo<StopActions>(
    () => ({
      onMove: (stopId, toIndex) => latest.current.onMove(stopId, toIndex),
      onPressEditStop: (stopId) => latest.current.onPressEditStop(stopId),
      onPressMove: setMovingId,
      onPressStop: (stopId) => latest.current.toggle(stopId),
    }),
    []
  );

  function select(stopId: string): void {
    setSelectedId(stopId);
    list.current?.reveal(stopId);
  }

  function showNext(stopIds: string[]): void {
    const next =
      stopIds[(stopIds.indexOf(selectedId ?? '') + 1) % stopIds.length];
    if (plan.visits.some(({ id }) => id === next)) list.current?.reveal(next);
    // The start and the end have no card to show.
    else onPressEditStop(next);
    setSelectedId(next);
    setFocusId(next);
  }

  function follow(advice: AdviceKind): void {
    if (advice === 'road-gaps')
      showNext(plan.schedule.roadGaps.map(({ stopId }) => stopId));
    else if (advice === 'closed-roads')
      showNext(plan.schedule.closedRoads.map(({ stopId }) => stopId));
    else if (advice === 'late') showNext(lateVisits(plan).map(({ id }) => id));
    else onPressOffer(advice);
  }

  return (
    <MapSheet
      restAt={0.52}
      map={{
        pins,
        lines,
        selectedId,
        focus: focus ? [focus] : [],
        onPressPin: select,
      }}
      onRecenter={() => setFocusId(null)}
      onPressBack={onPressBack}
      actions={printButton}
      header={
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="section" role="heading" numberOfLines={1}>
              {summary.title}
            </Text>
            <Text variant="label" numberOfLines={1}>
              {summary.subtitle}
            </Text>
          </View>
          {summary.punctuality && (
            <Badge
              {...summary.punctuality}
              testID="optimized-route-punctuality"
            />
          )}
        </View>
      }
      footer={<ActionBar>{children}</ActionBar>}
      testID="optimized-route"
    >
      <StopList
        ref={list}
        itinerary={itinerary}
        selectedId={selectedId}
        actions={actions}
        summary={<SummaryPanel summary={summary} onPressAdvice={follow} />}
      />
      {lastMove && <MoveBar {...lastMove} />}
      {moving && (
        <MoveDialog
          row={{ name: moving.name, position: moving.number }}
          stopCount={plan.visits.length}
          onDismiss={() => setMovingId(null)}
          onMove={(toIndex) => {
            setMovingId(null);
            onMove(moving.id, toIndex);
          }}
        />
      )}
    </MapSheet>
  );
}
