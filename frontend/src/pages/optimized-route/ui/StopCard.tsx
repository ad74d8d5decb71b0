import type { StopRow, TimeText } from '@route-optimizer/core/wording';
import { createContext, memo, use, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { shadows } from '@/shared/config';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { DragHandle, MOVE_ACTIONS } from '@/shared/ui/DragList';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { badgeLinesOf, cardHeight, type RowMetrics } from '../lib/rowLayout';
import { ApproachLines } from './ApproachLines';
import { ArrivalTime } from './ArrivalTime';

export interface StopActions {
  onPressStop: (stopId: string) => void;
  onPressMove: (stopId: string) => void;
  onPressEditStop: (stopId: string) => void;
  /** Only on a route that is one of several. */
  onPressHandOver?: (stopId: string) => void;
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

type CardProps = Omit<StopCardProps, 'row'> & {
  row: Pick<
    StopRow,
    | 'id'
    | 'number'
    | 'name'
    | 'detail'
    | 'isLate'
    | 'badges'
    | 'interludes'
    | 'drive'
  >;
};

// A move changes every later time, and little else. The time comes by context, so that it alone is redrawn.
const RowArrival = createContext<TimeText>({ text: '', clock: '', note: '' });

export function StopCard({
  row: { time, id, number, name, detail, isLate, badges, interludes, drive },
  ...rest
}: StopCardProps): ReactElement {
  return (
    <RowArrival value={time}>
      <Card
        row={{ id, number, name, detail, isLate, badges, interludes, drive }}
        {...rest}
      />
    </RowArrival>
  );
}

function Eta(look: { isLate: boolean; isInline: boolean }): ReactElement {
  return <ArrivalTime arrival={use(RowArrival)} {...look} testID="stop-eta" />;
}

function looksSame(
  { row: a, ...before }: CardProps,
  { row: b, ...after }: CardProps
): boolean {
  return shallow(before, after) && JSON.stringify(a) === JSON.stringify(b);
}

const Card = memo(function Card({
  row,
  metrics,
  isSelected,
  isLifted,
  onLift,
  actions,
}: CardProps): ReactElement {
  const { id, number: position } = row;
  const { isStacked } = metrics;
  const { onPressHandOver } = actions;
  const isCrowded = isStacked || onPressHandOver !== undefined;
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
  const number = (
    <View
      className={`min-h-7 min-w-7 items-center justify-center rounded-tile px-0.5 ${isStacked ? '' : 'mt-[5px]'} ${tile}`}
    >
      <Text
        variant={position < 100 ? 'strong' : 'badge'}
        color={row.isLate ? 'late' : 'surface'}
        testID="stop-number"
      >
        {position}
      </Text>
    </View>
  );
  const eta = <Eta isLate={row.isLate} isInline={isStacked} />;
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
            className={`flex-1 pl-3 pt-[11px] ${isStacked ? 'gap-1' : 'flex-row items-start gap-[10px]'}`}
            aria-expanded={isSelected}
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.onMove(
                id,
                nativeEvent.actionName === 'up' ? position - 2 : position
              )
            }
            onPress={() => actions.onPressStop(id)}
            testID="stop-open"
          >
            {isStacked ? (
              <View className="flex-row items-center gap-2">
                {number}
                {eta}
              </View>
            ) : (
              number
            )}
            <View className="flex-1 gap-1">
              <View className="flex-row gap-2">
                <View className="flex-1">
                  <Text variant="title" numberOfLines={1} testID="stop-name">
                    {row.name}
                  </Text>
                  <Text variant="label" numberOfLines={isStacked ? 2 : 1}>
                    {row.detail}
                  </Text>
                </View>
                {!isStacked && eta}
              </View>
              {badgeLinesOf(row.badges, metrics).map(
                ({ badges, textLines }, line) => (
                  <View key={line} className="flex-row gap-1">
                    {badges.map((badge) => (
                      <Badge key={badge.label} {...badge} lines={textLines} />
                    ))}
                  </View>
                )
              )}
            </View>
          </Touchable>
          <DragHandle onLift={onLift} />
        </View>
        {isSelected && (
          <View
            className="flex-row gap-2 px-3 pb-3"
            style={{ height: metrics.actions }}
          >
            <Button
              compact
              variant="outline"
              label={isCrowded ? 'Move' : 'Move to position'}
              className="grow"
              onPress={() => actions.onPressMove(id)}
              testID="stop-move"
            />
            <Button
              compact
              variant="outline"
              label={isCrowded ? 'Edit' : 'Edit stop'}
              className="grow"
              onPress={() => actions.onPressEditStop(id)}
              testID="stop-edit"
            />
            {onPressHandOver && (
              <Button
                compact
                variant="outline"
                label={isStacked ? 'Give' : 'Other vehicle'}
                className="grow"
                onPress={() => onPressHandOver(id)}
                testID="stop-hand-over"
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}, looksSame);
