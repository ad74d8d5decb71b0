import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import type { Reload } from '../model/runView';

export function ReloadCard({ reload }: { reload: Reload }): ReactElement {
  return (
    <View
      className="flex-row items-start gap-3 rounded-card border-[1.5px] border-accent bg-surface p-[14px]"
      testID="route-run-reload"
    >
      <View className="size-10 items-center justify-center rounded-control bg-action">
        <Icon glyph={Warehouse} size={22} color="surface" />
      </View>
      <View className="flex-1 gap-1">
        <Text variant="section" role="heading" aria-live="polite">
          Go back to reload
        </Text>
        <Text>{reload.place}</Text>
        <Text variant="label" color="body">
          {reload.facts.join('\n')}
        </Text>
      </View>
    </View>
  );
}
