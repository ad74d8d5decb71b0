import type { Itinerary, StopRow } from '@route-optimizer/core/wording';
import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { RenderItemParams } from 'react-native-draggable-flatlist';
import { DragList, type DragListHandle } from '@/shared/ui/DragList';
import { MAX_FONT_SCALE } from '@/shared/ui/Text';
import { useLargeText } from '@/shared/ui/textSize';
import { approachHeight, metricsFor, rowOffsets } from '../lib/rowLayout';
import { ApproachLines, DayHeading } from './ApproachLines';
import { StopCard, type StopActions } from './StopCard';
import { TerminusRow } from './TerminusRow';

export interface StopListHandle {
  /** Scrolls to a stop as it lies once it is the selected one. The start and the end have no row of their own. */
  reveal(stopId: string): void;
}

interface StopListProps {
  itinerary: Itinerary;
  selectedId: string | null;
  summary: ReactElement;
  actions: StopActions;
  ref: Ref<StopListHandle>;
}

const REVEAL_MARGIN = 8;

export function StopList({
  itinerary,
  selectedId,
  summary,
  actions,
  ref,
}: StopListProps): ReactElement {
  const { start, stops, finish } = itinerary;
  const list = useRef<DragListHandle>(null);
  const { fontScale, width } = useWindowDimensions();
  const isStacked = useLargeText();
  const metrics = useMemo(
    () => metricsFor(Math.min(fontScale, MAX_FONT_SCALE), width, isStacked),
    [fontScale, width, isStacked]
  );
  const offsets = useMemo(
    () => rowOffsets(stops, selectedId, metrics),
    [stops, selectedId, metrics]
  );

  useImperativeHandle(ref, () => ({
    reveal(stopId) {
      const index = stops.findIndex((row) => row.id === stopId);
      if (index < 0) return;
      const top =
        rowOffsets(stops, stopId, metrics)[index] +
        approachHeight(stops[index], metrics);
      list.current?.scrollToRows(top - REVEAL_MARGIN);
    },
  }));

  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<StopRow>) => (
      <StopCard
        row={item}
        metrics={metrics}
        isSelected={item.id === selectedId}
        isLifted={isActive}
        onLift={drag}
        actions={actions}
      />
    ),
    [metrics, selectedId, actions]
  );

  return (
    <DragList
      ref={list}
      rows={stops}
      offsets={offsets}
      renderItem={renderItem}
      onMove={actions.onMove}
      initialNumToRender={3}
      testID="optimized-route-list"
      header={
        <View className="gap-2 px-4">
          {summary}
          {start.interludes.map(({ text }) => (
            <DayHeading key={text} text={text} metrics={metrics} />
          ))}
          <TerminusRow kind="start" terminus={start} />
        </View>
      }
      footer={
        <View className="px-4 pb-20">
          <ApproachLines approach={finish} metrics={metrics} />
          <TerminusRow kind="finish" terminus={finish} />
        </View>
      }
    />
  );
}
