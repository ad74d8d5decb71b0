import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../config';
import { Button } from './Button';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  action?: {
    label: string;
    onPress: () => void;
    busy?: boolean;
    testID?: string;
  };
  testID?: string;
}

/** A partial failure or a hint. The content around it stays. */
export function Banner({
  title,
  message,
  tone = 'danger',
  action,
  testID,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { fill, ink } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      testID={testID}
      className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-control p-3"
      style={{ backgroundColor: colors[fill] }}
    >
      <View className="grow basis-44 gap-0.5">
        <Text variant="strong" color={ink}>
          {title}
        </Text>
        {message ? (
          <Text variant="label" color="body">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button compact variant="outline" {...action} />}
    </View>
  );
}
