import type { ReactElement } from 'react';
import { shadows, type Color } from '../config';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  color?: Color;
  /** A disc, for use over the map. */
  floating?: boolean;
  disabled?: boolean;
  repeats?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  floating = false,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      {...rest}
      className={`size-touch items-center justify-center rounded-full ${floating ? 'border border-hairline bg-surface' : ''}`}
      style={floating ? shadows.floating : undefined}
    >
      <Icon glyph={icon} size={22} color={rest.disabled ? 'outline' : color} />
    </Touchable>
  );
}
