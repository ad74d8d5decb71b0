import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/shared/ui/Text';

export function ListFootnote({ isEmpty }: { isEmpty: boolean }): ReactElement {
  return (
    <View className="px-4 pb-4">
      {isEmpty ? (
        <View className="rounded-card border-[1.5px] border-dashed border-outline p-4">
          <Text variant="label" className="text-center">
            Add stops one by one, or import a spreadsheet, a photo or a pasted
            list.
          </Text>
        </View>
      ) : (
        <Text variant="caption" className="pt-1 text-center">
          Any order will do. Optimize finds the best one. To move a stop
          yourself, drag it or tap its number.
        </Text>
      )}
    </View>
  );
}
