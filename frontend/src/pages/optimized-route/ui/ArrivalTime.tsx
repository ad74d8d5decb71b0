import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/shared/ui/Text';
import type { Arrival } from '../model/itinerary';

interface ArrivalTimeProps {
  arrival: Arrival;
  isLate?: boolean;
  testID: string;
}

export function ArrivalTime({
  arrival,
  isLate = false,
  testID,
}: ArrivalTimeProps): ReactElement {
  return (
    <View className="items-end">
      <Text
        variant="title"
        color={isLate ? 'late' : 'ink'}
        style={{ fontVariant: ['tabular-nums'] }}
        testID={testID}
      >
        {arrival.clock}
      </Text>
      {arrival.note ? <Text variant="caption">{arrival.note}</Text> : null}
    </View>
  );
}
