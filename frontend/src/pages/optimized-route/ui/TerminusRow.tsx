import type { Itinerary } from '@route-optimizer/core/wording';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { useLargeText } from '@/shared/ui/textSize';
import { ArrivalTime } from './ArrivalTime';

interface TerminusRowProps {
  kind: 'start' | 'finish';
  terminus: Itinerary['start'];
}

export function TerminusRow({
  kind,
  terminus,
}: TerminusRowProps): ReactElement {
  const isStacked = useLargeText();
  const name = (
    <Text
      variant="label"
      color="body"
      numberOfLines={3}
      className={isStacked ? 'w-full' : 'flex-1'}
    >
      {terminus.name}
    </Text>
  );
  return (
    <View className="flex-row flex-wrap items-center gap-x-[10px] py-1 pl-[13px] pr-[45px]">
      <View className="size-7 items-center justify-center rounded-tile bg-ink">
        <Icon
          glyph={kind === 'start' ? House : Flag}
          size={16}
          color="surface"
        />
      </View>
      {!isStacked && name}
      <ArrivalTime
        arrival={terminus.time}
        isInline={isStacked}
        testID={`optimized-route-${kind}-time`}
      />
      {isStacked && name}
    </View>
  );
}
