import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { colors, typeScale, type Color } from '../config';
import { maxScaleOf } from './textSize';

type TextVariant = keyof typeof typeScale;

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

export { MAX_FONT_SCALE } from './textSize';

export function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'ink',
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={maxScaleOf(typeScale[variant].fontSize)}
      style={[VARIANTS[variant], INKS[color], style]}
      {...rest}
    />
  );
}
