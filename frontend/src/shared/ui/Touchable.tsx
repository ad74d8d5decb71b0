import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything tappable that is not a button: a row, a card or a chip. */
export function Touchable({
  className = '',
  ...rest
}: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${className}`}
      {...rest}
    />
  );
}
