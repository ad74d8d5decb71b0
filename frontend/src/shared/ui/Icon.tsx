import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { colors, type Color } from '../config';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: Color;
}

export function Icon({
  glyph: Shape,
  size = 20,
  color = 'ink',
}: IconProps): ReactElement {
  return <Shape size={size} color={colors[color]} aria-hidden />;
}
