import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { acceptTap } from './DoubleTapShield';

interface TouchableProps extends PressableProps {
  /** For a control that brings nothing up, so that every tap counts. */
  repeats?: boolean;
}

/** Anything tappable: a button, a row, a card or a chip. A double tap presses it once. */
export function Touchable({
  className = '',
  role = 'button',
  repeats = role === 'checkbox',
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      className={`active:opacity-60 ${className}`}
      onPress={(event) => {
        if (repeats || acceptTap(event)) onPress?.(event);
      }}
      {...rest}
    />
  );
}
