import type { TimeText } from '@route-optimizer/core/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/shared/ui/Text';

interface ArrivalTimeProps {
  arrival: TimeText;
  isLate?: boolean;
  /** Puts the day before the time, and not under it. */
  isInline?: boolean;
  testID: string;
}

export function ArrivalTime({
  arrival,
  isLate = false,
  isInline = false,
  testID,
}: ArrivalTimeProps): ReactElement {
  return (
    <View
      className={
        isInline ? 'flex-1 flex-row-reverse items-baseline gap-2' : 'items-end'
      }
    >
      <Text
        variant="title"
        color={isLate ? 'late' : 'ink'}
        style={{ fontVariant: ['tabular-nums'] }}
        testID={testID}
      >
        {arrival.clock}
      </Text>
      {arrival.note ? (
        <Text variant="caption" numberOfLines={1} className="shrink">
          {arrival.note}
        </Text>
      ) : null}
    </View>
  );
}
