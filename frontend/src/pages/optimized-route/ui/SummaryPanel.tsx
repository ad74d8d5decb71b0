import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/shared/ui/Banner';
import { Text } from '@/shared/ui/Text';
import type { Advice } from '../model/advice';
import type { Summary } from '../model/summary';

interface SummaryPanelProps {
  summary: Summary;
  onPressAdvice: (advice: Advice) => void;
  children?: ReactNode;
}

export function SummaryPanel({
  summary,
  onPressAdvice,
  children,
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
          {summary.loads.map((text) => (
            <Text key={text} variant="caption" testID="optimized-route-load">
              {text}
            </Text>
          ))}
          <Text variant="caption" testID="optimized-route-conditions">
            {summary.conditions}
          </Text>
        </View>
      </View>
      {children}
      {summary.advice.map(
        ({ kind, actionLabel, tone, title, message }, index) => (
          <Banner
            key={kind}
            tone={tone}
            title={title}
            message={message}
            action={{
              label: actionLabel,
              onPress: () => onPressAdvice(summary.advice[index]),
              testID: `optimized-route-${kind}-action`,
            }}
            testID={`optimized-route-${kind}`}
          />
        )
      )}
    </View>
  );
}
