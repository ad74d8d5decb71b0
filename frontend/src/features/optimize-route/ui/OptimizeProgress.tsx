import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/ui/Button';
import { Progress } from '@/shared/ui/Progress';
import { Text } from '@/shared/ui/Text';
import { useLargeText } from '@/shared/ui/textSize';
import { useOptimizerProgress } from '../model/optimizerState';

const STEPS = {
  roads: { number: 1, label: 'Measuring the roads' },
  waiting: { number: 1, label: 'Waiting for the server' },
  ordering: { number: 2, label: 'Finding the best order' },
};

export function OptimizeProgress({
  routeId,
  onCancel,
}: {
  routeId: string;
  onCancel: () => void;
}): ReactElement {
  const progress = useOptimizerProgress((byRoute) => byRoute[routeId]);
  const { number, label } = STEPS[progress?.step ?? 'roads'];
  const isStacked = useLargeText();
  return (
    <View
      className={isStacked ? 'gap-3' : 'flex-row items-center gap-4'}
      testID="optimize-progress"
    >
      <View className={isStacked ? 'gap-2' : 'flex-1 gap-2'}>
        <View className="flex-row items-baseline justify-between gap-2">
          <Text
            variant="strong"
            aria-live="polite"
            className="shrink"
            testID="optimize-step"
          >
            {label}
          </Text>
          <Text variant="caption" className="shrink-0">
            {number} of 2
          </Text>
        </View>
        <Progress share={progress?.fraction ?? 0} label={label} />
      </View>
      <Button
        variant="outline"
        label="Cancel"
        onPress={onCancel}
        testID="optimize-cancel"
      />
    </View>
  );
}
