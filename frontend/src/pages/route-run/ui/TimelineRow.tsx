import type { StopRow } from '@route-optimizer/core/wording';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { useLargeText } from '@/shared/ui/textSize';
import { Interludes } from './Interludes';

const MARKS = {
  delivered: { glyph: Check, fill: 'bg-done-mark' },
  failed: { glyph: X, fill: 'bg-danger' },
  skipped: { glyph: Minus, fill: 'bg-secondary' },
};

/** A stop on the rail. */
export const TimelineRow = memo(function TimelineRow({
  row,
  onPress,
}: {
  row: StopRow;
  onPress: (stopId: string) => void;
}): ReactElement {
  const mark =
    row.status === 'pending' || row.status === 'arrived'
      ? null
      : MARKS[row.status];
  const badges = row.badges.filter(
    ({ topic }) =>
      topic === 'status' || topic === 'timing' || (topic === 'request' && !mark)
  );
  const isStacked = useLargeText();
  const name = (
    <Text
      variant="title"
      numberOfLines={isStacked ? 2 : 1}
      className={isStacked ? '' : 'flex-1'}
    >
      {row.name}
    </Text>
  );
  return (
    <View className="flex-row gap-2">
      <View className="w-7 items-center justify-center">
        <View className="absolute inset-y-0 w-0.5 bg-outline" />
        {mark ? (
          <View
            className={`size-[26px] items-center justify-center rounded-full ${mark.fill}`}
          >
            <Icon glyph={mark.glyph} size={16} color="surface" />
          </View>
        ) : (
          <View className="size-3 rounded-full border-2 border-field bg-surface" />
        )}
      </View>
      <View className="flex-1 gap-2 py-1">
        <Interludes interludes={row.interludes} />
        <Card
          onPress={() => onPress(row.id)}
          className="gap-1 !rounded-control !p-3"
          testID={`route-run-stop-${row.number}`}
        >
          <View className="flex-row justify-between gap-2">
            <Text variant="title" color="secondary">
              {row.number}
            </Text>
            {!isStacked && name}
            <Text variant="strong" color="body" className="shrink text-right">
              {row.time.text}
            </Text>
          </View>
          {isStacked && name}

          <View
            className={
              isStacked ? 'items-start gap-1' : 'flex-row items-center gap-1'
            }
          >
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
            <Text
              variant="label"
              numberOfLines={isStacked ? 2 : 1}
              className={isStacked ? '' : 'flex-1'}
            >
              {row.failReason ?? row.detail}
            </Text>
          </View>
        </Card>
      </View>
    </View>
  );
});
