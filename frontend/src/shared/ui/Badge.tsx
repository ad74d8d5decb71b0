import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../config';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  testID?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  testID,
}: BadgeProps): ReactElement {
  const { fill, ink } = TONES[tone];
  return (
    <View
      className="shrink rounded-full px-2 py-0.5"
      style={{ backgroundColor: colors[fill] }}
    >
      <Text variant="badge" color={ink} numberOfLines={1} testID={testID}>
        {label}
      </Text>
    </View>
  );
}
