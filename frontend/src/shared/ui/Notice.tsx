import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  kind: 'empty' | 'error';
  icon: Glyph;
  title: string;
  message: string;
  /** The first is the main one. */
  actions?: { label: string; onPress: () => void; testID?: string }[];
  testID?: string;
}

/** Stands in for content that is missing or failed, and says what to do next. */
export function Notice({
  kind,
  icon,
  title,
  message,
  actions = [],
  testID,
}: NoticeProps): ReactElement {
  return (
    <View
      testID={testID}
      className={`items-center gap-2 rounded-card px-6 py-8 ${kind === 'empty' ? 'border-[1.5px] border-dashed border-outline' : ''}`}
    >
      <View className="mb-2 size-[72px] items-center justify-center rounded-full bg-accent-tint">
        <Icon glyph={icon} size={32} color="accent" />
      </View>
      <Text variant="button" role="heading" className="text-center">
        {title}
      </Text>
      <Text variant="label" className="mb-2 text-center">
        {message}
      </Text>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          variant={index === 0 ? 'primary' : 'outline'}
          className="min-w-[200px]"
          {...action}
        />
      ))}
    </View>
  );
}
