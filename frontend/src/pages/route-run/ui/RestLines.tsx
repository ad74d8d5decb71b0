import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

export function RestLines({ rests }: { rests: string[] }): ReactElement[] {
  return rests.map((rest, index) => (
    <View key={index} className="flex-row items-center gap-1">
      <Icon glyph={Coffee} size={14} color="done" />
      <Text variant="label" color="done" className="shrink">
        {rest}
      </Text>
    </View>
  ));
}
