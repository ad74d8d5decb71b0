import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({
  className = '',
  onPress,
  ...rest
}: CardProps): ReactElement {
  const look = `rounded-card border border-hairline bg-surface p-4 ${className}`;
  return onPress ? (
    <Touchable className={look} onPress={() => onPress()} {...rest} />
  ) : (
    <View className={look} {...rest} />
  );
}
