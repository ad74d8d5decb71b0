import type { Stop } from '@route-optimizer/core/model';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSettings } from '@/entities/settings';
import { shadows } from '@/shared/config';
import { Badge } from '@/shared/ui/Badge';
import { DragHandle, MOVE_ACTIONS } from '@/shared/ui/DragList';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { describeTerms, locationBadge } from '../model/stopBadges';

export interface VisitActions {
  onPressStop: (stop: Stop) => void;
  /** False when the move could not be saved. */
  onMove: (stopId: string, toIndex: number) => Promise<boolean>;
}

interface VisitRowProps extends VisitActions {
  stop: Stop;
  index: number;
  height: number;
  isHighlighted: boolean;
  isLifted: boolean;
  /** Its pin was tapped on the map. */
  isSelected: boolean;
  /** Absent while the list shows only some of the stops. */
  onLift?: () => void;
  onPressNumber: (stopId: string) => void;
}

/** Three lines of text, the card's padding and the gap below it. */
export function visitRowHeight(fontScale: number): number {
  return Math.ceil(56 * fontScale) + 26;
}

export const VisitRow = memo(function VisitRow({
  stop,
  index,
  height,
  isHighlighted,
  isLifted,
  isSelected,
  onLift,
  onPressNumber,
  onPressStop,
  onMove,
}: VisitRowProps): ReactElement {
  const formats = useSettings();
  const badge = locationBadge(stop);
  const edge = isHighlighted
    ? 'border-2 border-danger'
    : `border p-px ${isLifted || isSelected ? 'border-accent' : 'border-hairline'}`;
  return (
    <View
      className="flex-row items-center pb-2 pr-4"
      style={{ height }}
      testID={`route-editor-stop-${stop.id}`}
    >
      <Touchable
        aria-label={`Move stop ${index + 1} to another position`}
        className="justify-center self-stretch pl-4 pr-[10px]"
        onPress={() => onPressNumber(stop.id)}
        testID="visit-move"
      >
        <View
          className={`min-h-7 min-w-7 items-center justify-center rounded-full ${isHighlighted ? 'bg-danger' : 'bg-neutral'}`}
        >
          <Text
            variant="badge"
            color={isHighlighted ? 'surface' : 'ink'}
            testID="visit-number"
          >
            {index + 1}
          </Text>
        </View>
      </Touchable>
      <View
        className={`flex-1 flex-row self-stretch rounded-card bg-surface ${edge}`}
        style={isLifted ? shadows.card : undefined}
        testID={
          isLifted
            ? 'stop-lifted'
            : isHighlighted
              ? 'visit-highlighted'
              : undefined
        }
      >
        <Touchable
          className="flex-1 justify-center pl-3"
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            void onMove(
              stop.id,
              index + (nativeEvent.actionName === 'up' ? -1 : 1)
            )
          }
          onPress={() => onPressStop(stop)}
        >
          <Text
            variant="title"
            numberOfLines={stop.label ? 1 : 2}
            className="shrink"
            testID="visit-name"
          >
            {stop.address}
          </Text>
          {stop.label ? (
            <Text variant="label" color="body" numberOfLines={1}>
              {[stop.label, stop.externalId].filter(Boolean).join(' · ')}
            </Text>
          ) : null}
          <View className="flex-row items-center gap-2">
            {badge && <Badge {...badge} testID="visit-problem" />}
            <Text variant="caption" numberOfLines={1} className="flex-1">
              {describeTerms(stop, formats)}
            </Text>
          </View>
        </Touchable>
        {onLift ? <DragHandle onLift={onLift} /> : <View className="w-3" />}
      </View>
    </View>
  );
});
