import {
  formatCount,
  MAX_VISITS,
  optimizeBlocker,
  type Plan,
  type Stop,
  stopName,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import type { RenderItemParams } from 'react-native-draggable-flatlist';
import { MapCanvas } from '@/shared/map';
import { ActionBar } from '@/shared/ui/ActionBar';
import { DragList, type DragListHandle } from '@/shared/ui/DragList';
import { MoveDialog } from '@/shared/ui/MoveDialog';
import { Screen } from '@/shared/ui/Screen';
import { StopSearchField } from '@/shared/ui/StopSearchField';
import { MAX_FONT_SCALE, Text } from '@/shared/ui/Text';
import { planPins } from '@/widgets/route-map';
import type { RouteForm } from '../model/useRouteForm';
import { useVisitList } from '../model/useVisitList';
import { EditorActions } from './EditorActions';
import { EditorTools } from './EditorTools';
import { ListFootnote } from './ListFootnote';
import { RouteDetails } from './RouteDetails';
import { VisitRow, visitRowHeight, type VisitActions } from './VisitRow';

interface RouteEditorScreenProps extends VisitActions {
  plan: Plan;
  form: RouteForm;
  vehicles: VehicleProfile[];
  /** Stay on screen, however long the list. */
  notices?: ReactNode;
  /** Go above the first stop. */
  hints?: ReactNode;
  /** Draws the buttons, or what takes their place while the route is planned. */
  withStatus?: (buttons: ReactElement) => ReactElement;
  onPressAdd: () => void;
  onPressImport: () => void;
  onPressOptimize: () => void;
  onPressKeepOrder: () => void;
  onPressShare: () => void;
  onPressResult: () => void;
  onPressDelete: () => void;
  onPressBack: () => void;
}

const MAP_SHARE_OF_WINDOW = 0.35;

function withoutStatus(buttons: ReactElement): ReactElement {
  return buttons;
}

export function RouteEditorScreen({
  plan,
  form,
  vehicles,
  notices,
  hints,
  withStatus = withoutStatus,
  onPressStop,
  onMove,
  onPressAdd,
  onPressImport,
  onPressOptimize,
  onPressKeepOrder,
  onPressShare,
  onPressResult,
  onPressDelete,
  onPressBack,
}: RouteEditorScreenProps): ReactElement {
  const { visits } = plan;
  const list = useRef<DragListHandle>(null);
  const [hasAskedWhy, setHasAskedWhy] = useState(false);
  const pins = useMemo(() => planPins(plan), [plan]);
  const [movingId, setMovingId] = useState<string | null>(null);
  const movingIndex = visits.findIndex(({ id }) => id === movingId);
  const { fontScale, height } = useWindowDimensions();
  const rowHeight = visitRowHeight(Math.min(fontScale, MAX_FONT_SCALE));
  const { tool, rows, selectedId, outsideSearch, ...view } = useVisitList(
    list,
    visits,
    rowHeight
  );
  const isSearching = tool === 'search';
  const offsets = useMemo(
    () => Array.from({ length: rows.length + 1 }, (_, row) => row * rowHeight),
    [rows.length, rowHeight]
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
        isSelected={item.id === selectedId}
        onLift={isSearching ? undefined : drag}
        onPressNumber={setMovingId}
        onPressStop={onPressStop}
        onMove={onMove}
      />
    ),
    [
      order,
      rowHeight,
      highlightedId,
      selectedId,
      isSearching,
      onPressStop,
      onMove,
    ]
  );

  function showBlocker(): void {
    Keyboard.dismiss();
    void form.save();
    setHasAskedWhy(true);
    outsideSearch(() => view.show(blocker?.stopId ?? null));
  }

  function saveThen(next: () => void): void {
    Keyboard.dismiss();
    outsideSearch(async () => {
      if (await form.save()) next();
      else view.show(plan.start.id);
    });
  }

  return (
    <Screen
      title="Plan route"
      onPressBack={onPressBack}
      headerAction={
        <EditorTools
          tool={tool}
          hasPins={pins.length > 0}
          hasStops={visits.length > 0}
          onChange={view.changeTool}
          onPressDelete={onPressDelete}
        />
      }
      testID="route-editor"
    >
      {tool === 'map' && (
        <View style={{ height: height * MAP_SHARE_OF_WINDOW }}>
          <MapCanvas
            pins={pins}
            selectedId={selectedId}
            onPressPin={view.select}
          />
        </View>
      )}
      {isSearching && (
        <StopSearchField
          autoFocus
          query={view.query}
          onChange={view.search}
          matches={rows.length}
          className="px-4 pt-1"
          testID="route-editor-search"
        />
      )}
      <DragList
        ref={list}
        rows={rows}
        offsets={offsets}
        renderItem={renderItem}
        onMove={onMove}
        initialNumToRender={4}
        testID="route-editor-list"
        header={
          isSearching ? (
            <View className="h-2" />
          ) : (
            <View className="gap-3 px-4 pb-3 pt-1">
              <RouteDetails
                plan={plan}
                form={form}
                vehicles={vehicles}
                onPressShare={
                  visits.length > 1 && !blocker && !plan.route.fleetId
                    ? () => saveThen(onPressShare)
                    : undefined
                }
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
              {hints}
            </View>
          )
        }
        footer={
          isSearching ? (
            <View />
          ) : (
            <ListFootnote isEmpty={visits.length === 0} />
          )
        }
      />
      {notices}
      <ActionBar>
        {withStatus(
          <EditorActions
            blocker={blocker}
            isTimed={plan.schedule !== null}
            onPressBlocker={showBlocker}
            onPressAdd={() => outsideSearch(onPressAdd)}
            onPressImport={() => outsideSearch(onPressImport)}
            onPressOptimize={() => saveThen(onPressOptimize)}
            onPressKeepOrder={() => saveThen(onPressKeepOrder)}
            onPressResult={() => saveThen(onPressResult)}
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
