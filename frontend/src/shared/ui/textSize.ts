import { useWindowDimensions } from 'react-native';

/** Text follows the system's size up to this, which fixed-height rows allow for. */
export const MAX_FONT_SCALE = 2;
const MAX_GROWTH = 12;
const LARGE_SCALE = 1.3;

/** Headings grow less than small print, as in the systems' own apps. */
export function maxScaleOf(fontSize: number): number {
  return Math.min(MAX_FONT_SCALE, 1 + MAX_GROWTH / fontSize);
}

/** With large text, what stood side by side is stacked. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_SCALE;
}
