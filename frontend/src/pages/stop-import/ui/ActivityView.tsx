import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '@/shared/config';
import { Button } from '@/shared/ui/Button';
import { Progress } from '@/shared/ui/Progress';
import { Text } from '@/shared/ui/Text';
import type { Activity } from '../model/useTask';

export function ActivityView({
  label,
  share,
  onPressCancel,
}: Activity & { onPressCancel: () => void }): ReactElement {
  const colors = useColors();
  return (
    <View className="flex-1 justify-center gap-4 px-10 pb-20">
      <Text variant="section" role="heading" className="text-center">
        {label}
      </Text>
      <View className="h-6 justify-center">
        {share === null ? (
          <ActivityIndicator aria-label={label} color={colors.accent} />
        ) : (
          <Progress share={share} label={label} testID="stop-import-progress" />
        )}
      </View>
      <Button
        variant="outline"
        label="Cancel"
        onPress={onPressCancel}
        className="min-w-[200px] self-center"
        testID="stop-import-cancel"
      />
    </View>
  );
}
