import {
  findStop,
  type Plan,
  pointOf,
  stopMatcher,
  type TimedPlan,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import { type Formats, itineraryOf } from '@route-optimizer/core/wording';
import Search from 'lucide-react-native/icons/search';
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
import { FindStopDialog, type FoundStop } from '@/shared/ui/FindStopDialog';
import { IconButton } from '@/shared/ui/IconButton';
import { MoveDialog } from '@/shared/ui/MoveDialog';
import { Text } from '@/shared/ui/Text';
import { MapSheet, planPins } from '@/widgets/route-map';
import type { Advice, Offer } from '../model/advice';
import { summaryOf } from '../model/summary';
import { MoveBar, type MoveBarProps } from './MoveBar';
import type { StopActions } from './StopCard';
import { StopList, type StopListHandle } from './StopList';
import { SummaryPanel } from './SummaryPanel';

export interface OptimizedRouteScreenProps extends Pick<
  StopActions,
  'onMove' | 'onPressEditStop' | 'onPressHandOver'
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
  /** Goes above the other advice. */
  fleetNotice?: ReactNode;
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
  fleetNotice,
  children,
  onPressHandOver,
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
  const [isFinding, setIsFinding] = useState(false);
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
      onPressHandOver,
      onPressStop: (stopId) => latest.current.toggle(stopId),
    }),
    [onPressHandOver]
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

  function follow(advice: Advice): void {
    if ('stopIds' in advice) showNext(advice.stopIds);
    else onPressOffer(advice.kind);
  }

  function find(query: string): FoundStop[] {
    const matches = stopMatcher(query);
    return itinerary.stops
      .filter(({ stop }) => matches(stop))
      .map(({ id, number, name, time, detail }) => ({
        id,
        title: name,
        detail: `Stop ${number} at ${time.text} · ${detail}`,
      }));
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
      actions={
        <>
          <IconButton
            floating
            icon={Search}
            label="Search the stops"
            onPress={() => setIsFinding(true)}
            testID="optimized-route-find"
          />
          {printButton}
        </>
      }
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
        summary={
          <SummaryPanel summary={summary} onPressAdvice={follow}>
            {fleetNotice}
          </SummaryPanel>
        }
      />
      {lastMove && <MoveBar {...lastMove} />}
      {isFinding && (
        <FindStopDialog
          find={find}
          onPick={(stopId) => showNext([stopId])}
          onClose={() => setIsFinding(false)}
        />
      )}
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
