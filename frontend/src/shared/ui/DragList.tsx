import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform, Pressable, View, type ViewStyle } from 'react-native';
import DraggableFlatList, {
  type RenderItem,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { Icon } from './Icon';
import { ListEnds, ListFooter, ListHeader } from './ListEnds';

export interface DragListHandle {
  /** `offset` counts from the first row. */
  scrollToRows(offset: number): void;
  scrollToTop(): void;
}

interface DragListProps<Row> {
  rows: Row[];
  /** Where each row begins, and last where the rows end. */
  offsets: number[];
  renderItem: RenderItem<Row>;
  /** False when the move is refused. */
  onMove: (id: string, toIndex: number) => boolean | Promise<boolean>;
  header: ReactElement;
  footer: ReactElement;
  initialNumToRender: number;
  testID: string;
  ref?: Ref<DragListHandle>;
}

const IS_WEB = Platform.OS === 'web';
// In a browser the library measures rows against the scrolled view unless that is no offset parent.
const SCROLLER_STYLE = IS_WEB
  ? ({ position: 'static', transform: 'none' } as ViewStyle)
  : undefined;
// A browser would take a drag on the handle for a scroll.
const HANDLE_STYLE = IS_WEB
  ? ({ touchAction: 'none', cursor: 'grab' } as unknown as ViewStyle)
  : undefined;

/** What a row offers a screen reader in place of the drag. */
export const MOVE_ACTIONS = [
  { name: 'up', label: 'Move up' },
  { name: 'down', label: 'Move down' },
];

/** A browser reports a row's new size but not its new place, so rows that shift also change width, unseen. */
function remeasureNudge(headerHeight: number, offsets: number[]): number {
  return (
    (offsets.reduce((sum, offset) => sum + offset, headerHeight) % 61) / 64
  );
}

function keyOf(row: { id: string }): string {
  return row.id;
}

export function DragHandle({ onLift }: { onLift: () => void }): ReactElement {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      className="w-touch items-center justify-center"
      style={HANDLE_STYLE}
      onPressIn={onLift}
      testID="stop-handle"
    >
      <Icon glyph={GripVertical} size={18} color="field" />
    </Pressable>
  );
}

/** A screen's only scroller: rows of known heights, drawn as they come into view and moved by a handle. */
export function DragList<Row extends { id: string }>({
  rows,
  offsets,
  onMove,
  header,
  footer,
  ref,
  renderItem,
  initialNumToRender,
  testID,
}: DragListProps<Row>): ReactElement {
  const list = useRef<FlatList<Row>>(null);
  const dropIndex = useRef(-1);
  const refusedIndex = useRef<number | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [refusals, setRefusals] = useState(0);

  function scrollTo(offset: number): void {
    list.current?.scrollToOffset({ offset, animated: false });
  }

  useImperativeHandle(ref, () => ({
    scrollToRows: (offset) => scrollTo(headerHeight + offset),
    scrollToTop: () => scrollTo(0),
  }));

  // On release, and not when the row has settled, so that the result shows at once.
  async function drop(from: number): Promise<void> {
    if (from === dropIndex.current) return;
    // The library leaves a row where it was dropped unless the data changes, so a refusal starts it afresh.
    if (await onMove(rows[from].id, dropIndex.current)) return;
    refusedIndex.current = from;
    setRefusals(refusals + 1);
  }

  function returnToRefusedRow(): void {
    if (refusedIndex.current === null) return;
    const offset = headerHeight + offsets[refusedIndex.current];
    refusedIndex.current = null;
    scrollTo(offset);
  }

  return (
    <ListEnds
      header={
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            layout.height > 0 && setHeaderHeight(layout.height)
          }
        >
          {header}
        </View>
      }
      footer={footer}
    >
      <DraggableFlatList
        renderItem={renderItem}
        initialNumToRender={initialNumToRender}
        testID={testID}
        key={refusals}
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        getItemLayout={(_, index) => ({
          index,
          offset: headerHeight + offsets[index],
          length: offsets[index + 1] - offsets[index],
        })}
        onDragBegin={(index) => (dropIndex.current = index)}
        onPlaceholderIndexChange={(index) => (dropIndex.current = index)}
        onRelease={(from) => void drop(from)}
        onContentSizeChange={returnToRefusedRow}
        activationDistance={IS_WEB ? 5 : 0}
        maxToRenderPerBatch={3}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        // Android would detach a field in the header, and its keyboard with it.
        removeClippedSubviews={false}
        containerStyle={{ flex: 1 }}
        style={SCROLLER_STYLE}
        contentContainerStyle={
          IS_WEB && { paddingRight: remeasureNudge(headerHeight, offsets) }
        }
        ListHeaderComponent={ListHeader}
        ListFooterComponent={ListFooter}
      />
    </ListEnds>
  );
}
