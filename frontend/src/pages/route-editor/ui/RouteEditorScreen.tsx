import {
  formatCount,
  MAX_VISITS,
  optimizeBlocker,
  type Plan,
  type Stop,
  stopName,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import type { RenderItemParams } from 'react-native-draggable-flatlist';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Button } from '@/shared/ui/Button';
import { DragList, type DragListHandle } from '@/shared/ui/DragList';
import { IconButton } from '@/shared/ui/IconButton';
import { MoveDialog } from '@/shared/ui/MoveDialog';
import { Screen } from '@/shared/ui/Screen';
import { MAX_FONT_SCALE, Text } from '@/shared/ui/Text';
import type { RouteForm } from '../model/useRouteForm';
import { EditorActions } from './EditorActions';
import { RouteDetails } from './RouteDetails';
import { VisitRow, visitRowHeight, type VisitActions } from './VisitRow';

interface RouteEditorScreenProps extends VisitActions {
  plan: Plan;
  form: RouteForm;
  vehicles: VehicleProfile[];
  notices?: ReactNode;
  /** Draws the buttons, or what takes their place while the route is planned. */
  withStatus?: (buttons: ReactElement) => ReactElement;
  onPressAdd: () => void;
  onPressImport: () => void;
  onPressOptimize: () => void;
  onPressResult: () => void;
  onPressDelete: () => void;
  onPressBack: () => void;
}

/** Left above a row that is scrolled to: enough for the heading and a notice. */
const ROOM_ABOVE = 140;
/** A list cannot scroll to rows that it has not laid out. */
const LAYOUT_MS = 100;

function withoutStatus(buttons: ReactElement): ReactElement {
  return buttons;
}

export function RouteEditorScreen({
  plan,
  form,
  vehicles,
  notices,
  withStatus = withoutStatus,
  onPressStop,
  onMove,
  onPressAdd,
  onPressImport,
  onPressOptimize,
  onPressResult,
  onPressDelete,
  onPressBack,
}: RouteEditorScreenProps): ReactElement {
  const { visits } = plan;
  const list = useRef<DragListHandle>(null);
  const [hasAskedWhy, setHasAskedWhy] = useState(false);
  const [movingId, setMovingId] = useState<string | null>(null);
  const movingIndex = visits.findIndex(({ id }) => id === movingId);
  const { fontScale } = useWindowDimensions();
  const rowHeight = visitRowHeight(Math.min(fontScale, MAX_FONT_SCALE));
  const offsets = useMemo(
    () =>
      Array.from({ length: visits.length + 1 }, (_, row) => row * rowHeight),
    [visits.length, rowHeight]
  );
  const blocker = optimizeBlocker(form.edited);
  const highlightedId = blocker?.reason === 'pending' ? null : blocker?.stopId;

  // As text, so that editing one stop does not redraw every row.
  const order = visits.map(({ id }) => id).join(' ');
  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<Stop>) => (
      <VisitRow
        stop={item}
        index={order.split(' ').indexOf(item.id)}
        height={rowHeight}
        isHighlighted={item.id === highlightedId}
        isLifted={isActive}
        onLift={drag}
        onPressNumber={setMovingId}
        onPressStop={onPressStop}
        onMove={onMove}
      />
    ),
    [order, rowHeight, highlightedId, onPressStop, onMove]
  );

  // The form fills a phone's screen, so stops that were just added are brought into view.
  const shownCount = useRef(visits.length);
  const plannedScroll = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    const firstNew = shownCount.current;
    shownCount.current = visits.length;
    if (visits.length <= firstNew) return undefined;
    plannedScroll.current = setTimeout(
      () => list.current?.scrollToRows(firstNew * rowHeight - ROOM_ABOVE),
      LAYOUT_MS
    );
    return () => clearTimeout(plannedScroll.current);
  }, [visits.length, rowHeight]);

  function showBlocker(): void {
    clearTimeout(plannedScroll.current);
    Keyboard.dismiss();
    void form.save();
    setHasAskedWhy(true);
    const index = visits.findIndex(({ id }) => id === blocker?.stopId);
    if (index < 0 && blocker?.stopId) list.current?.scrollToTop();
    else
      list.current?.scrollToRows(Math.max(0, index) * rowHeight - ROOM_ABOVE);
  }

  async function saveThen(next: () => void): Promise<void> {
    clearTimeout(plannedScroll.current);
    Keyboard.dismiss();
    if (await form.save()) next();
    else list.current?.scrollToTop();
  }

  return (
    <Screen
      title="Plan route"
      onPressBack={onPressBack}
      headerAction={
        <>
          {plan.schedule && (
            <Button
              compact
              variant="outline"
              icon={MapIcon}
              label="Result"
              onPress={() => void saveThen(onPressResult)}
              testID="route-editor-result"
            />
          )}
          <IconButton
            icon={Trash}
            color="secondary"
            label="Delete route"
            onPress={onPressDelete}
            testID="route-editor-delete"
          />
        </>
      }
      testID="route-editor"
    >
      <DragList
        ref={list}
        rows={visits}
        offsets={offsets}
        renderItem={renderItem}
        onMove={onMove}
        initialNumToRender={4}
        testID="route-editor-list"
        header={
          <View className="gap-3 px-4 pb-3 pt-1">
            <RouteDetails
              plan={plan}
              form={form}
              vehicles={vehicles}
              asksForStart={hasAskedWhy && blocker?.reason === 'no-start'}
              onPressStop={onPressStop}
            />
            <View className="mt-2 flex-row items-baseline justify-between">
              <Text
                variant="section"
                role="heading"
                testID="route-editor-count"
              >
                {formatCount(visits.length, 'stop')}
              </Text>
              <Text variant="caption">Up to {MAX_VISITS}</Text>
            </View>
            {notices}
          </View>
        }
        footer={
          <View className="px-4 pb-4">
            {visits.length === 0 ? (
              <View className="rounded-card border-[1.5px] border-dashed border-outline p-4">
                <Text variant="label" className="text-center">
                  Add stops one by one, or import a spreadsheet, a photo or a
                  pasted list.
                </Text>
              </View>
            ) : (
              <Text variant="caption" className="pt-1 text-center">
                Any order will do. Optimize finds the best one. To move a stop
                yourself, drag it or tap its number.
              </Text>
            )}
          </View>
        }
      />
      <ActionBar>
        {withStatus(
          <EditorActions
            blocker={blocker}
            onPressBlocker={showBlocker}
            onPressAdd={onPressAdd}
            onPressImport={onPressImport}
            onPressOptimize={() => void saveThen(onPressOptimize)}
          />
        )}
      </ActionBar>
      {movingIndex >= 0 && (
        <MoveDialog
          row={{
            name: stopName(visits[movingIndex]),
            position: movingIndex + 1,
          }}
          stopCount={visits.length}
          onDismiss={() => setMovingId(null)}
          onMove={(toIndex) => {
            setMovingId(null);
            void onMove(visits[movingIndex].id, toIndex);
          }}
        />
      )}
    </Screen>
  );
}
