// Metro gives these to the icons in the place of react-native-svg, whose shapes are each a component.
import { createElement, type ReactElement, type SVGProps } from 'react';

export function Svg({
  testID,
  ...props
}: SVGProps<SVGSVGElement> & { testID?: string }): ReactElement {
  return createElement('svg', { ...props, 'data-testid': testID });
}

export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
