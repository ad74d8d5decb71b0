import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useColors, typeScale, type Color } from '../config';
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

export { MAX_FONT_SCALE } from './textSize';

export function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'ink',
  style,
  ...rest
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScaleOf(typeScale[variant].fontSize)}
      style={[typeScale[variant], { color: colors[color] }, style]}
      {...rest}
    />
  );
}
