import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import type { Itinerary } from '../model/itinerary';
import { ArrivalTime } from './ArrivalTime';

interface TerminusRowProps {
  kind: 'start' | 'finish';
  terminus: Itinerary['start'];
}

export function TerminusRow({
  kind,
  terminus,
}: TerminusRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-[10px] py-1 pl-[13px] pr-[45px]">
      <View className="size-7 items-center justify-center rounded-tile bg-ink">
        <Icon
          glyph={kind === 'start' ? House : Flag}
          size={16}
          color="surface"
        />
      </View>
      <Text variant="label" color="body" numberOfLines={1} className="flex-1">
        {terminus.name}
      </Text>
      <ArrivalTime arrival={terminus} testID={`optimized-route-${kind}-time`} />
    </View>
  );
}
