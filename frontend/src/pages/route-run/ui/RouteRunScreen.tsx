import type { StopRow } from '@route-optimizer/core/wording';
import Search from 'lucide-react-native/icons/search';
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
import { shadows } from '@/shared/config';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { ListEnds, ListHeader } from '@/shared/ui/ListEnds';
import { Progress } from '@/shared/ui/Progress';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { MapSheet } from '@/widgets/route-map';
import type { Destination, RunView } from '../model/runView';
import { DestinationRow } from './DestinationRow';
import { RunControls, type RunControlActions } from './RunControls';
import { RunTop, type RunTopActions } from './RunTop';
import { TimelineRow } from './TimelineRow';

export interface RunActions extends RunControlActions, RunTopActions {
  onPressFind: () => void;
  onPressUndo: () => void;
  onPressBack: () => void;
}

interface RouteRunScreenProps {
  view: RunView;
  map: ComponentProps<typeof MapSheet>['map'];
  /** What Undo would take back, or null. */
  undoName: string | null;
  /** Planning under way, or why it failed. */
  banner: ReactNode;
  shareButton?: ReactNode;
  isLocating: boolean;
  actions: RunActions;
}

type Item =
  | { kind: 'heading'; id: string }
  | ({ kind: 'end'; id: string } & Destination)
  | ({ kind: 'stop' } & StopRow);

function itemsOf({
  upcoming,
  missed,
  delivered,
  destination,
  phase,
}: RunView): Item[] {
  const section = (title: string, rows: StopRow[]): Item[] =>
    rows.length === 0
      ? []
      : [
          { kind: 'heading', id: title },
          ...rows.map((row) => ({ kind: 'stop' as const, ...row })),
        ];
  const end: Item[] =
    destination && (phase.kind !== 'completed' || destination.leg)
      ? [{ kind: 'end', id: 'end', ...destination }]
      : [];
  return [
    ...section('Up next', upcoming),
    ...end,
    ...section('Failed or skipped', missed),
    ...section('Behind you', delivered),
  ];
}

export function RouteRunScreen({
  view,
  map,
  undoName,
  banner,
  shareButton,
  isLocating,
  actions,
}: RouteRunScreenProps): ReactElement {
  const { phase, done, total } = view;
  const { onPressStop } = actions;
  // The next stop's card is drawn first, and the list follows.
  const listed = useDeferredValue(view);
  const items = useMemo(() => itemsOf(listed), [listed]);
  const list = useRef<FlatList<Item>>(null);
  const currentId = phase.kind === 'driving' ? phase.door[0].id : phase.kind;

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
      {view.warning !== '' && (
        <Text
          variant="label"
          color="late"
          numberOfLines={2}
          testID="route-run-warning"
        >
          {view.warning}
        </Text>
      )}
    </View>
  );

  const top = (
    <View className="gap-2">
      {banner}
      <RunTop view={view} isLocating={isLocating} actions={actions} />
    </View>
  );

  return (
    <MapSheet
      restAt={0.68}
      map={map}
      header={header}
      footer={<RunControls view={view} actions={actions} />}
      actions={
        <>
          {shareButton}
          <IconButton
            floating
            icon={Search}
            label="Find a stop"
            onPress={actions.onPressFind}
            testID="route-run-find"
          />
          {undoName && (
            <UndoButton name={undoName} onPress={actions.onPressUndo} />
          )}
        </>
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
