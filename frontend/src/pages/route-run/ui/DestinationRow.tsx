import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/shared/ui/Text';
import type { Destination } from '../model/runView';
import { Interludes } from './Interludes';

export function DestinationRow({
  destination: { name, time, interludes },
}: {
  destination: Destination;
}): ReactElement {
  return (
    <View className="gap-2 py-3 pl-9 pr-3" testID="route-run-destination">
      <Interludes interludes={interludes} />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="label" className="shrink grow">
          {name}
        </Text>
        <Text variant="strong" color="body">
          {time.text}
        </Text>
      </View>
    </View>
  );
}
