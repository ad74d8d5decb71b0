import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../config';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  lines?: number;
  testID?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  lines = 1,
  testID,
}: BadgeProps): ReactElement {
  const colors = useColors();
  const { fill, ink } = TONES[tone];
  return (
    <View
      className={`shrink px-2 py-0.5 ${lines > 1 ? 'rounded-card' : 'rounded-full'}`}
      style={{ backgroundColor: colors[fill] }}
    >
      <Text variant="badge" color={ink} numberOfLines={lines} testID={testID}>
        {label}
      </Text>
    </View>
  );
}
