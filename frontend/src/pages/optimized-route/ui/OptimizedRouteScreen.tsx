import {
  findStop,
  pointOf,
  type Plan,
  type Units,
  type VehicleProfile,
} from '@route-optimizer/core/planning';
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
import { Text } from '@/shared/ui/Text';
import { MapSheet, planPins } from '@/widgets/route-map';
import { itineraryOf } from '../model/itinerary';
import { summaryOf, type AdviceKind } from '../model/summary';
import { MoveBar, type MoveBarProps } from './MoveBar';
import { MoveDialog } from './MoveDialog';
import type { StopActions } from './StopCard';
import { StopList, type StopListHandle } from './StopList';
import { SummaryPanel } from './SummaryPanel';

export type Offer = Exclude<AdviceKind, 'late'>;

export interface OptimizedRouteScreenProps extends Pick<
  StopActions,
  'onMove' | 'onPressEditStop'
> {
  plan: Plan;
  /** The part before this one of a split route. */
  previous?: Plan | null;
  vehicle: VehicleProfile;
  units: Units;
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
  units,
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
  const itinerary = useMemo(() => itineraryOf(plan, units), [plan, units]);
  const summary = useMemo(
    () => summaryOf(plan, vehicle, units, previous),
    [plan, vehicle, units, previous]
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

  function follow(advice: AdviceKind): void {
    if (advice !== 'late') return onPressOffer(advice);
    const late = plan.visits.filter((stop) => stop.late);
    const next =
      late[
        (late.findIndex((stop) => stop.id === selectedId) + 1) % late.length
      ];
    select(next.id);
    setFocusId(next.id);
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
          row={moving}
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
