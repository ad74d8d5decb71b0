import type { Figure } from '@route-optimizer/core/history';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/shared/ui/Text';
import { isLargeText } from '@/shared/ui/textSize';

/** What a completed route came to. */
export function FigureGrid({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-y-3 rounded-card bg-panel p-4">
      {figures.map(({ key, label, text }) => (
        <View key={key} className={`pr-1 ${isLargeText() ? 'w-1/2' : 'w-1/3'}`}>
          <Text variant="title" testID={`figure-${key}`}>
            {text}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
