import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { useColors, type Color } from '../config';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: Color;
}

export const Icon = memo(function Icon({
  glyph: Shape,
  size = 20,
  color = 'ink',
}: IconProps): ReactElement {
  const colors = useColors();
  return <Shape size={size} color={colors[color]} aria-hidden />;
});
