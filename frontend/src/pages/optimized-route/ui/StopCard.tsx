import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { Platform, Pressable, View, type ViewStyle } from 'react-native';
import { shadows } from '@/shared/config';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { cardHeight, type RowMetrics } from '../lib/rowLayout';
import type { StopRow } from '../model/itinerary';
import { ApproachLines } from './ApproachLines';
import { ArrivalTime } from './ArrivalTime';

export interface StopActions {
  onPressStop: (stopId: string) => void;
  onPressMove: (stopId: string) => void;
  onPressEditStop: (stopId: string) => void;
  /** False when the move is refused. */
  onMove: (stopId: string, toIndex: number) => boolean;
}

interface StopCardProps {
  row: StopRow;
  metrics: RowMetrics;
  isSelected: boolean;
  isLifted: boolean;
  onLift: () => void;
  actions: StopActions;
}

const NUDGES = [
  { name: 'up', label: 'Move up' },
  { name: 'down', label: 'Move down' },
];
// A browser would take a drag on the handle for a scroll.
const HANDLE_STYLE =
  Platform.OS === 'web'
    ? ({ touchAction: 'none', cursor: 'grab' } as unknown as ViewStyle)
    : undefined;

export const StopCard = memo(function StopCard({
  row,
  metrics,
  isSelected,
  isLifted,
  onLift,
  actions,
}: StopCardProps): ReactElement {
  const { id, position } = row;
  const edge = isLifted
    ? 'border-accent'
    : isSelected
      ? 'border-ink'
      : 'border-hairline';
  const tile = row.isLate
    ? 'border border-late bg-late-tint'
    : isSelected
      ? 'bg-ink'
      : 'bg-action';
  return (
    <View className="px-4" testID={`optimized-route-stop-${id}`}>
      <View style={{ opacity: isLifted ? 0 : 1 }}>
        <ApproachLines approach={row} metrics={metrics} />
      </View>
      <View
        className={`rounded-card border bg-surface ${edge}`}
        style={isLifted ? shadows.card : undefined}
        testID={isLifted ? 'stop-lifted' : undefined}
      >
        <View
          className="flex-row"
          style={{ height: cardHeight(row, metrics) - 2 }}
        >
          <Touchable
            className="flex-1 flex-row items-start gap-[10px] pl-3 pt-[11px]"
            aria-expanded={isSelected}
            accessibilityActions={NUDGES}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.onMove(
                id,
                nativeEvent.actionName === 'up' ? position - 2 : position
              )
            }
            onPress={() => actions.onPressStop(id)}
            testID="stop-open"
          >
            <View
              className={`mt-[5px] min-h-7 min-w-7 items-center justify-center rounded-tile px-0.5 ${tile}`}
            >
              <Text
                variant={position < 100 ? 'strong' : 'badge'}
                color={row.isLate ? 'late' : 'surface'}
                testID="stop-number"
              >
                {position}
              </Text>
            </View>
            <View className="flex-1 gap-1">
              <View className="flex-row gap-2">
                <View className="flex-1">
                  <Text variant="title" numberOfLines={1} testID="stop-name">
                    {row.name}
                  </Text>
                  <Text variant="label" numberOfLines={1}>
                    {row.detail}
                  </Text>
                </View>
                <ArrivalTime
                  arrival={row}
                  isLate={row.isLate}
                  testID="stop-eta"
                />
              </View>
              {row.badges.length > 0 && (
                <View className="flex-row gap-1">
                  {row.badges.map((badge) => (
                    <Badge key={badge.label} {...badge} />
                  ))}
                </View>
              )}
            </View>
          </Touchable>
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
        </View>
        {isSelected && (
          <View
            className="flex-row gap-2 px-3 pb-3"
            style={{ height: metrics.actions }}
          >
            <Button
              compact
              variant="outline"
              label="Move to position"
              className="grow"
              onPress={() => actions.onPressMove(id)}
              testID="stop-move"
            />
            <Button
              compact
              variant="outline"
              label="Edit stop"
              className="grow"
              onPress={() => actions.onPressEditStop(id)}
              testID="stop-edit"
            />
          </View>
        )}
      </View>
    </View>
  );
});
