import type { Figure } from '@route-optimizer/core/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/shared/ui/Text';
import { useLargeText } from '@/shared/ui/textSize';

/** What a completed route came to. */
export function FigureGrid({ figures }: { figures: Figure[] }): ReactElement {
  const width = useLargeText() ? 'w-1/2' : 'w-1/3';
  return (
    <View className="flex-row flex-wrap gap-y-3 rounded-card bg-panel p-4">
      {figures.map(({ key, label, text }) => (
        <View key={key} className={`pr-1 ${width}`}>
          <Text variant="title" testID={`figure-${key}`}>
            {text}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
