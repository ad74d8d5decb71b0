import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { colors, typeScale, type Color } from '../config';

export type TextVariant = keyof typeof typeScale;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Color;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, Color>> = {
  body: 'body',
  label: 'secondary',
  caption: 'secondary',
};

/** Text follows the system's size up to this, which fixed-height rows allow for. */
export const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'ink',
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typeScale[variant], { color: colors[color] }, style]}
      {...rest}
    />
  );
}
