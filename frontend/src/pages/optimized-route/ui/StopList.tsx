import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {
  Platform,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { MAX_FONT_SCALE } from '@/shared/ui/Text';
import { approachHeight, metricsFor, rowOffsets } from '../lib/rowLayout';
import type { Itinerary, StopRow } from '../model/itinerary';
import { ApproachLines } from './ApproachLines';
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

const IS_WEB = Platform.OS === 'web';
const REVEAL_MARGIN = 8;
// In a browser the library measures rows against the scrolled view unless that is no offset parent.
const SCROLLER_STYLE = IS_WEB
  ? ({ position: 'static', transform: 'none' } as ViewStyle)
  : undefined;

/** A browser reports a row's new size but not its new place, so rows that shift also change width, unseen. */
function remeasureNudge(headerHeight: number, offsets: number[]): number {
  return (
    (offsets.reduce((sum, offset) => sum + offset, headerHeight) % 61) / 64
  );
}

function keyOf(row: StopRow): string {
  return row.id;
}

export function StopList({
  itinerary,
  selectedId,
  summary,
  actions,
  ref,
}: StopListProps): ReactElement {
  const { start, stops, finish } = itinerary;
  const list = useRef<FlatList<StopRow>>(null);
  const dropIndex = useRef(-1);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [refusals, setRefusals] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const metrics = useMemo(() => metricsFor(fontScale), [fontScale]);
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
      list.current?.scrollToOffset({
        offset: headerHeight + top - REVEAL_MARGIN,
        animated: false,
      });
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

  // On release, and not when the row has settled, so that the new times show at once.
  function drop(from: number): void {
    if (from === dropIndex.current) return;
    // The library leaves a row where it was dropped unless the data changes, so a refusal starts it afresh.
    if (!actions.onMove(stops[from].id, dropIndex.current))
      setRefusals(refusals + 1);
  }

  return (
    <DraggableFlatList
      key={refusals}
      ref={list}
      data={stops}
      keyExtractor={keyOf}
      renderItem={renderItem}
      getItemLayout={(_, index) => ({
        index,
        offset: headerHeight + offsets[index],
        length: offsets[index + 1] - offsets[index],
      })}
      onDragBegin={(index) => (dropIndex.current = index)}
      onPlaceholderIndexChange={(index) => (dropIndex.current = index)}
      onRelease={drop}
      activationDistance={IS_WEB ? 5 : 0}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={3}
      containerStyle={{ flex: 1 }}
      style={SCROLLER_STYLE}
      contentContainerStyle={
        IS_WEB && { paddingRight: remeasureNudge(headerHeight, offsets) }
      }
      testID="optimized-route-list"
      ListHeaderComponent={
        <View
          className="gap-2 px-4"
          onLayout={({ nativeEvent: { layout } }) =>
            layout.height > 0 && setHeaderHeight(layout.height)
          }
        >
          {summary}
          <TerminusRow kind="start" terminus={start} />
        </View>
      }
      ListFooterComponent={
        <View className="px-4 pb-20">
          <ApproachLines approach={finish} metrics={metrics} />
          <TerminusRow kind="finish" terminus={finish} />
        </View>
      }
    />
  );
}
