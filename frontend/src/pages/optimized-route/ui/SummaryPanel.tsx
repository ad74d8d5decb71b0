import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/shared/ui/Banner';
import { Text } from '@/shared/ui/Text';
import type { AdviceKind, Summary } from '../model/summary';

interface SummaryPanelProps {
  summary: Summary;
  onPressAdvice: (kind: AdviceKind) => void;
}

export function SummaryPanel({
  summary,
  onPressAdvice,
}: SummaryPanelProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="gap-2 rounded-card bg-panel p-3">
        <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
          {summary.figures.map(({ name, label, value }) => (
            <View key={name} accessible>
              <Text variant="caption">{label}</Text>
              <Text variant="title" testID={`optimized-route-${name}`}>
                {value}
              </Text>
            </View>
          ))}
        </View>
        <View className="gap-0.5 border-t border-outline pt-2">
          {summary.savings && (
            <Text
              variant="caption"
              color={summary.savings.isGain ? 'done' : 'secondary'}
              testID="optimized-route-savings"
            >
              {summary.savings.text}
            </Text>
          )}
          <Text variant="caption" testID="optimized-route-conditions">
            {summary.conditions}
          </Text>
        </View>
      </View>
      {summary.advice.map(({ kind, actionLabel, ...words }) => (
        <Banner
          key={kind}
          {...words}
          action={{
            label: actionLabel,
            onPress: () => onPressAdvice(kind),
            testID: `optimized-route-${kind}-action`,
          }}
          testID={`optimized-route-${kind}`}
        />
      ))}
    </View>
  );
}
