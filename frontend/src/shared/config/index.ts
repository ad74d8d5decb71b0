export { SchemeContext, useColors, useScheme } from './scheme';
export {
  fonts,
  palettes,
  radii,
  routeColor,
  shadows,
  sizes,
  typeScale,
  type Color,
  type Palette,
  type Scheme,
} from './tokens';
