import type { StopRow } from '@route-optimizer/core/wording';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, View } from 'react-native';
import { FigureGrid } from '@/entities/proof';
import { shadows } from '@/shared/config';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { ListEnds, ListHeader } from '@/shared/ui/ListEnds';
import { Progress } from '@/shared/ui/Progress';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { MapSheet } from '@/widgets/route-map';
import type { Destination, RunView } from '../model/runView';
import { CurrentStopCard } from './CurrentStopCard';
import { DestinationRow } from './DestinationRow';
import { RunControls, type RunControlActions } from './RunControls';
import { TimelineRow } from './TimelineRow';

export interface RunActions extends RunControlActions {
  onPressStop: (stopId: string) => void;
  onPressUndo: () => void;
  onPressAddStop: () => void;
  onPressReoptimize: () => void;
  onPressReport: () => void;
  onPressBack: () => void;
}

interface RouteRunScreenProps {
  view: RunView;
  map: ComponentProps<typeof MapSheet>['map'];
  /** What Undo would take back, or null. */
  undoName: string | null;
  /** Planning under way, or why it failed. */
  banner: ReactNode;
  isLocating: boolean;
  actions: RunActions;
}

type Item =
  | { kind: 'heading'; id: string }
  | ({ kind: 'end'; id: string } & Destination)
  | ({ kind: 'stop' } & StopRow);

function itemsOf({ upcoming, handled, destination, phase }: RunView): Item[] {
  const section = (title: string, rows: StopRow[]): Item[] =>
    rows.length === 0
      ? []
      : [
          { kind: 'heading', id: title },
          ...rows.map((row) => ({ kind: 'stop' as const, ...row })),
        ];
  const end: Item[] =
    destination && (phase.kind === 'driving' || destination.leg)
      ? [{ kind: 'end', id: 'end', ...destination }]
      : [];
  return [
    ...section('Up next', upcoming),
    ...end,
    ...section('Behind you', handled),
  ];
}

export function RouteRunScreen({
  view,
  map,
  undoName,
  banner,
  isLocating,
  actions,
}: RouteRunScreenProps): ReactElement {
  const { phase, done, total } = view;
  const { onPressStop } = actions;
  // The next stop's card is drawn first, and the list follows.
  const listed = useDeferredValue(view);
  const items = useMemo(() => itemsOf(listed), [listed]);
  const list = useRef<FlatList<Item>>(null);
  const currentId = phase.kind === 'driving' ? phase.stop.id : null;

  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [currentId]
  );

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item.kind === 'heading')
      return (
        <Text variant="title" role="heading" className="pb-1 pt-4">
          {item.id}
        </Text>
      );
    if (item.kind === 'stop')
      return <TimelineRow row={item} onPress={onPressStop} />;
    return <DestinationRow destination={item} />;
  }

  const header = (
    <View className="gap-1">
      <View className="flex-row items-baseline gap-2">
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          className="flex-1"
        >
          {view.title}
        </Text>
        <Text
          variant="strong"
          aria-label={`${done} of ${total} stops done`}
          testID="route-run-progress"
        >{`${done}/${total}`}</Text>
      </View>
      <Progress share={total === 0 ? 1 : done / total} label="Stops done" />
      <Text variant="label" numberOfLines={2} testID="route-run-summary">
        {view.summary}
      </Text>
    </View>
  );

  const top = (
    <View className="gap-2">
      {banner}
      {phase.kind === 'completed' ? (
        <>
          <FigureGrid figures={phase.figures} />
          <Button
            compact
            variant="outline"
            label="See the report and proofs"
            onPress={actions.onPressReport}
            testID="route-run-report"
          />
        </>
      ) : (
        <>
          {phase.kind === 'driving' && (
            <CurrentStopCard
              row={phase.stop}
              onPress={() => actions.onPressStop(phase.stop.id)}
            />
          )}
          <View className="flex-row flex-wrap gap-2">
            <Button
              compact
              variant="outline"
              label="Add stop"
              onPress={actions.onPressAddStop}
              className="grow"
              testID="route-run-add-stop"
            />
            {view.upcoming.length > 0 && (
              <Button
                compact
                variant="outline"
                label="Re-optimize the rest"
                busy={isLocating}
                onPress={actions.onPressReoptimize}
                className="grow"
                testID="route-run-reoptimize"
              />
            )}
            {phase.kind === 'driving' && (
              <Button
                compact
                variant="danger"
                label="Finish early"
                onPress={actions.onPressFinish}
                className="grow"
                testID="route-run-finish"
              />
            )}
          </View>
        </>
      )}
    </View>
  );

  return (
    <>
      <MapSheet
        restAt={0.68}
        map={map}
        header={header}
        footer={<RunControls view={view} actions={actions} />}
        actions={
          undoName && (
            <UndoButton name={undoName} onPress={actions.onPressUndo} />
          )
        }
        onPressBack={actions.onPressBack}
        testID="route-run"
      >
        <ListEnds header={top}>
          <FlatList
            ref={list}
            data={items}
            renderItem={renderItem}
            ListHeaderComponent={ListHeader}
            initialNumToRender={3}
            maxToRenderPerBatch={3}
            windowSize={3}
            contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
            testID="route-run-list"
          />
        </ListEnds>
      </MapSheet>
    </>
  );
}

function UndoButton({
  name,
  onPress,
}: {
  name: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable
      aria-label={`Undo the ${name}`}
      onPress={() => onPress()}
      style={shadows.floating}
      className="min-h-touch flex-row items-center gap-1.5 rounded-full bg-surface px-4"
      testID="route-run-undo"
    >
      <Icon glyph={Undo2} size={18} />
      <Text variant="strong">Undo</Text>
    </Touchable>
  );
}
