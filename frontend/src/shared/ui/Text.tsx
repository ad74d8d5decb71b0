import type { ReactElement } from 'react';
import {
  StyleSheet,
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

// A browser turns these into classes once, and would convert an inline style on every render.
const VARIANTS = StyleSheet.create({ ...typeScale });
const INKS = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }])
  )
);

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
      style={[VARIANTS[variant], INKS[color], style]}
      {...rest}
    />
  );
}
