import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { useColors, type Color } from '../config';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: Color;
}

/** A browser would squeeze it beside a long text. */
const RIGID = { flexShrink: 0 };

export const Icon = memo(function Icon({
  glyph: Shape,
  size = 20,
  color = 'ink',
}: IconProps): ReactElement {
  const colors = useColors();
  return <Shape size={size} color={colors[color]} style={RIGID} aria-hidden />;
});
