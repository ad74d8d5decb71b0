import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { acceptTap } from './DoubleTapShield';

/** Anything tappable: a button, a row, a card or a chip. A double tap presses it once. */
export function Touchable({
  className = '',
  onPress,
  ...rest
}: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${className}`}
      onPress={(event) => {
        // A tick brings nothing up, and may be taken back at once.
        if (rest.role === 'checkbox' || acceptTap(event)) onPress?.(event);
      }}
      {...rest}
    />
  );
}
